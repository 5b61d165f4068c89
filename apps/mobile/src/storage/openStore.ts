import { KINDS } from '@wingline/contracts';
import pLimit from 'p-limit';

import { decode } from './entries';
import { formOperations } from './formOperations';
import { historyOperations } from './historyOperations';
import { createKeptImages } from './keptImages';
import { draftKey, LAUNCH_HINT_KEY, SETTINGS_KEY } from './keys';
import { createLaunchHint } from './launchHint';
import { matchOperations } from './matchOperations';
import { createMirror } from './mirror';
import { createRecordReader } from './recordReader';
import { createRecordWriter } from './recordWriter';
import { sessionOperations } from './sessionOperations';
import { recoverSettings } from './settingsRecovery';
import type { Store } from './store';
import type { StoreOptions, StoreParts } from './storeParts';
import { transferOperations } from './transferOperations';

const FIXED_KEYS = [SETTINGS_KEY, ...KINDS.map(draftKey)];

/**
 * Reads what Home needs in two calls, however long the history is. Rejects, having changed nothing,
 * if settings cannot be read: going on without them would replace the install ID and drop the lock.
 */
export async function openStore(options: StoreOptions): Promise<Store> {
  const { keyValue, imageFolder, now, newId } = options;
  const texts = await keyValue.getMany([...FIXED_KEYS, LAUNCH_HINT_KEY]);
  const stored = decode(SETTINGS_KEY, texts[SETTINGS_KEY]);
  const isWhole = stored.type === 'settings';
  const settings = isWhole ? stored.record : recoverSettings(texts[SETTINGS_KEY] ?? '', newId());

  const mirror = createMirror(settings, now);
  const hint = createLaunchHint(keyValue, mirror, texts[LAUNCH_HINT_KEY]);
  const reader = createRecordReader(keyValue, mirror);
  for (const key of FIXED_KEYS) mirror.set(key, decode(key, texts[key]));
  await reader.readWhatCanBe(hint.keys);
  mirror.publish();

  const parts: StoreParts = {
    ...options,
    mirror,
    hint,
    reader,
    writer: createRecordWriter({ keyValue, mirror, hint, newId }),
    images: createKeptImages(imageFolder, newId),
    inTurn: pLimit(1),
  };
  const store: Store = {
    state: mirror.state,
    ...formOperations(parts),
    ...sessionOperations(parts),
    ...matchOperations(parts),
    ...historyOperations(parts),
    ...transferOperations(parts),
  };
  // A full phone must still open. The next change of settings stores them all.
  if (!isWhole) await store.updateSettings({}).catch(() => undefined);
  return store;
}
