import { KINDS, PROFILE_APPS, SCENES } from '@wingline/contracts';
import pLimit from 'p-limit';

import { exportHistory } from './backup/exportHistory';
import { importHistory } from './backup/importHistory';
import { createKeptImages } from './disk/keptImages';
import { createLaunchHint } from './disk/launchHint';
import { createMirror } from './disk/mirror';
import { createRecordReader } from './disk/recordReader';
import { createRecordWriter } from './disk/recordWriter';
import { decode, type Slot } from './disk/slots';
import { draftKey, LAUNCH_HINT_KEY, practiceKey, profileKey, SETTINGS_KEY } from './keys';
import { formOperations } from './operations/formOperations';
import { historyOperations } from './operations/historyOperations';
import { matchOperations } from './operations/matchOperations';
import { sessionOperations } from './operations/sessionOperations';
import type { StoreParts } from './operations/storeParts';
import { createPace } from './pace';
import { DEFAULT_SETTINGS, recoverSettings, type Settings } from './records/settings';
import type { Store, StoreOptions } from './store';

const FIXED_KEYS = [
  SETTINGS_KEY,
  ...KINDS.map(draftKey),
  ...SCENES.map(practiceKey),
  ...PROFILE_APPS.map(profileKey),
];

function settingsIn(slot: Slot, newId: () => string): Settings {
  if (slot.type === 'settings') return slot.record;
  if (slot.type === 'damaged') return recoverSettings(slot.text, newId());
  return { ...DEFAULT_SETTINGS, installId: newId() };
}

/**
 * Reads only what Home needs, however long the history is. Rejects, having changed nothing, if
 * settings cannot be read: going on without them would replace the install ID and drop the lock.
 */
export async function openStore(options: StoreOptions): Promise<Store> {
  const { keyValue, imageFolder, now, newId } = options;
  const texts = await keyValue.getMany([...FIXED_KEYS, LAUNCH_HINT_KEY]);
  const stored = decode(SETTINGS_KEY, texts[SETTINGS_KEY]);

  const pace = createPace();
  const mirror = createMirror(settingsIn(stored, newId), now);
  const hint = createLaunchHint(keyValue, mirror, texts[LAUNCH_HINT_KEY]);
  const reader = createRecordReader(keyValue, mirror, pace);
  for (const key of FIXED_KEYS) mirror.set(key, decode(key, texts[key]));
  await reader.readWhatCanBe(hint.keys);
  mirror.publish();

  const parts: StoreParts = {
    ...options,
    mirror,
    hint,
    reader,
    pace,
    writer: createRecordWriter({ keyValue, mirror, hint, newId, pace }),
    images: createKeptImages(imageFolder, newId, pace),
    reconciled: new Set(),
    successors: new Map(),
    inTurn: pLimit(1),
  };
  const store: Store = {
    state: mirror.state,
    ...formOperations(parts),
    ...sessionOperations(parts),
    ...matchOperations(parts),
    ...historyOperations(parts),
    exportHistory: given => exportHistory(parts, given),
    importHistory: (text, given) => importHistory(parts, text, given),
  };
  // A full phone must still open. The next change of settings stores them all.
  if (stored.type !== 'settings') await store.updateSettings({}).catch(() => undefined);
  return store;
}
