import { typeInKey } from '../keys';
import { type Entry, type EntryType, fromJson, keyOf } from '../records/entries';

/** Storage cannot write and remove in one transaction, so a key is first overwritten with this. */
export const REMOVED_TEXT = '"removed"';

export const ABSENT = { type: 'absent' } as const;
/** Absent, though the key itself has yet to be removed. */
export const REMOVED = { type: 'absent' } as const;

/** What a key holds. */
export type Slot = Entry | typeof ABSENT | { type: 'damaged'; text: string };

export function decode(key: string, text: string | null | undefined): Slot {
  if (text == null) return ABSENT;
  if (text === REMOVED_TEXT) return REMOVED;
  try {
    const entry = fromJson(typeInKey(key) as EntryType, JSON.parse(text));
    if (keyOf(entry) === key) return entry;
  } catch {
    // Whatever is wrong with it, its text is kept.
  }
  return { type: 'damaged', text };
}
