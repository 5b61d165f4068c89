import { replaceEqualDeep } from '@tanstack/react-query';
import { parseJson } from '@wingline/contracts';

import type { KeyValueStore } from '../native';
import { inChunks } from './chunks';
import { ABSENT, checked, decode, encode, type Entry, keyOf, type Slot } from './entries';
import { setAsideKey } from './keys';
import type { LaunchHint } from './launchHint';
import type { Mirror } from './mirror';

// Before Android 12, SQLite refuses a statement that names more than 999 keys.
const KEYS_PER_REMOVAL = 500;

/** `source` is the JSON that an imported record was read from. */
export type Write = Entry & { source?: unknown };

interface WriterOptions {
  keyValue: KeyValueStore;
  mirror: Mirror;
  hint: LaunchHint;
  newId: () => string;
}

export type RecordWriter = ReturnType<typeof createRecordWriter>;

/** Changes records, and shows a change only once it is stored. */
export function createRecordWriter({ keyValue, mirror, hint, newId }: WriterOptions) {
  async function show(changes: { key: string; slot: Slot }[]) {
    // The unchanged parts of a record keep their identity, so that only what changed is redrawn.
    for (const { key, slot } of changes) mirror.set(key, replaceEqualDeep(mirror.get(key), slot));
    mirror.publish();
    await hint.refresh();
  }

  function rowsFor(write: Write, storedText?: string | null) {
    const entry = checked(write);
    const key = keyOf(entry);
    const json = encode(entry, write.source ?? parseJson(storedText));
    const row = { key, slot: entry, text: JSON.stringify(json) };
    const stored = decode(key, storedText);
    if (storedText == null || stored.type !== 'damaged') return [row];
    return [row, { key: setAsideKey(key, newId()), slot: stored, text: storedText }];
  }

  async function removeTogether(keys: string[]) {
    await keyValue.removeMany(keys);
    await show(keys.map(key => ({ key, slot: ABSENT })));
  }

  return {
    /** Stores all of the records or none. */
    async put(writes: Write[]) {
      if (writes.length === 0) return;
      const rows: { key: string; slot: Slot; text: string }[] = [];
      await inChunks(writes, async chunk => {
        const stored = await keyValue.getMany(chunk.map(keyOf));
        rows.push(...chunk.flatMap(write => rowsFor(write, stored[keyOf(write)])));
      });
      await keyValue.setMany(Object.fromEntries(rows.map(({ key, text }) => [key, text])));
      await show(rows);
    },

    /** Removes keys in the order given. A long list takes several transactions. */
    remove: (keys: string[]) => inChunks(keys, removeTogether, KEYS_PER_REMOVAL),
  };
}
