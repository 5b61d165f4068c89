import { replaceEqualDeep } from '@tanstack/react-query';

import type { KeyValueStore } from '../../native/persistence';
import { setAsideKey } from '../keys';
import { chunksOf, type Pace } from '../pace';
import { checked, type Entry, keyOf, MAX_ROW_CHARS, toText } from '../records/entries';
import type { LaunchHint } from './launchHint';
import type { Mirror } from './mirror';
import { toPages } from './pages';
import { ABSENT, REMOVED, REMOVED_TEXT, type Slot } from './slots';

// Before Android 12, SQLite refuses a statement that names more than 999 keys.
const KEYS_PER_REMOVAL = 500;

/** A record to store, or a key to remove. */
export type Write = Entry | string;

interface Row {
  key: string;
  slot: Slot;
  text: string;
}

interface WriterOptions {
  keyValue: KeyValueStore;
  mirror: Mirror;
  hint: LaunchHint;
  newId: () => string;
  pace: Pace;
}

const isRemoval = (write: Write) => typeof write === 'string';
const removal = (key: string): Row => ({ key, slot: REMOVED, text: REMOVED_TEXT });

function toRow(stored: Entry, slot: Slot): Row {
  const text = toText(stored);
  if (text.length > MAX_ROW_CHARS) throw new Error(`This ${stored.type} is too long to store.`);
  return { key: keyOf(stored), slot, text };
}

export type RecordWriter = ReturnType<typeof createRecordWriter>;

/** Changes records, and shows a change only once it is stored. */
export function createRecordWriter({ keyValue, mirror, hint, newId, pace }: WriterOptions) {
  async function matchRows(match: Entry<'match'>): Promise<Row[]> {
    const { id, chat, facts, filed, removedLines } = match.record;
    const { head, pages } = await toPages(match, mirror.pagesOf(id), pace);
    const stored = checked(head);
    const lists = { chat, facts, filed, removedLines };
    const before = { ...mirror.match(id)?.record, ...lists };
    const record = { ...replaceEqualDeep(before, { ...stored.record, ...lists }) };
    const rows = [toRow(stored, { ...stored, record })];

    const unused = new Set(mirror.pageKeysOf(id).filter(key => mirror.entry('page', key)));
    for (const page of pages) {
      unused.delete(keyOf(page));
      if (mirror.get(keyOf(page)) === page) continue;
      rows.push(toRow(checked(page), page));
      await pace();
    }
    return [...rows, ...[...unused].map(removal)];
  }

  async function rowsFor(write: Write): Promise<Row[]> {
    if (isRemoval(write)) return [removal(write)];
    if (write.type === 'match') return matchRows(write);
    const entry = checked(write);
    // The unchanged parts of a record keep their identity, so that only what changed is redrawn.
    return [toRow(entry, replaceEqualDeep(mirror.get(keyOf(entry)), entry))];
  }

  function setAside({ key, slot }: Row): Row[] {
    const old = mirror.get(key);
    if (old?.type !== 'damaged' || slot === REMOVED) return [];
    return [{ key: setAsideKey(key, newId()), slot: old, text: old.text }];
  }

  /** In the order given. A long list takes several transactions. */
  async function removeKeys(keys: string[]) {
    for (const chunk of chunksOf(keys, KEYS_PER_REMOVAL)) {
      await keyValue.removeMany(chunk);
      for (const key of chunk) mirror.set(key, ABSENT);
    }
  }

  /** Makes all of the writes or none, without showing them. */
  async function store(writes: readonly Write[]) {
    if (writes.length <= KEYS_PER_REMOVAL && writes.every(isRemoval))
      return removeKeys([...writes]);
    const rows: Row[] = [];
    for (const write of writes) {
      if (rows.length > 0) await pace();
      for (const row of await rowsFor(write)) rows.push(row, ...setAside(row));
    }
    await keyValue.setMany(Object.fromEntries(rows.map(({ key, text }) => [key, text])));
    for (const { key, slot } of rows) mirror.set(key, slot);
    // Their text has gone. If the keys stay, the next launch removes them.
    await removeKeys(rows.filter(row => row.slot === REMOVED).map(row => row.key)).catch(() => {});
  }

  /** For records that the next launch can work out again: if they cannot be stored, memory has them. */
  const storeOrHold = (entries: readonly Entry[]) =>
    store(entries).catch(() => entries.forEach(entry => mirror.set(keyOf(entry), entry)));

  async function show() {
    mirror.publish();
    await hint.refresh();
  }

  return {
    store,
    storeOrHold,
    removeKeys,
    show,
    commit: (writes: readonly Write[]) => store(writes).then(show),

    /** Commits a deletion. If a full disk takes no write, the keys go first, to make room. */
    erase: (writes: readonly Write[]) =>
      store(writes)
        .catch(async () => {
          await removeKeys(writes.filter(isRemoval));
          await storeOrHold(writes.filter(write => typeof write !== 'string'));
        })
        .finally(show),
  };
}
