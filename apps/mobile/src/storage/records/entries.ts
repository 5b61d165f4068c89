import { z } from 'zod';

import {
  draftKey,
  matchKey,
  pageKey,
  practiceKey,
  profileKey,
  sessionKey,
  SETTINGS_KEY,
} from '../keys';
import { practiceSchema, profileSchema } from './coaching';
import { id } from './fields';
import { matchListsSchema, matchSchema } from './match';
import { draftSchema, sessionSchema } from './session';
import { settingsSchema } from './settings';

const SCHEMAS = {
  settings: settingsSchema,
  draft: draftSchema,
  practice: practiceSchema,
  profile: profileSchema,
  session: sessionSchema,
  match: matchSchema,
  /** A run of older items from one of a match's lists. */
  page: matchListsSchema.extend({ matchId: id, number: z.int() }),
};
export type EntryType = keyof typeof SCHEMAS;

/** What the store notes beside a record's own fields, and screens never see. */
const notesSchema = z.object({
  /** When each field last changed, in milliseconds. An import uses them to tell which side is newer. */
  stamps: z.record(z.string(), z.number()).optional(),
  /** When it was imported, or a draft saved. Auto-delete counts from here if that is later. */
  keptAt: z.number().optional(),
  /** The numbers of a match's pages, in order. */
  pages: z.array(z.int()).optional(),
});

export type Entry<Type extends EntryType = EntryType> = {
  [Each in Type]: z.infer<typeof notesSchema> & {
    type: Each;
    record: z.infer<(typeof SCHEMAS)[Each]>;
    /** A match whose pages have not been joined on yet. */
    partial?: boolean;
    /** A format 1 session whose first message may repeat the one answered before it. */
    mayRepeat?: boolean;
  };
}[Type];

// Android cannot read back a row over 2 MB, and a character takes up to three bytes.
export const MAX_ROW_CHARS = 500_000;

// Compiling the schemas would cost a launch more than it saves on the few records it reads.
const RECORDS_BEFORE_COMPILING = 300;
let recordsChecked = 0;
const goodRecords = new WeakSet<object>();

/** Throws for a record that would not open again, and drops a caller's stray fields. */
export function checked<Given extends Entry>(entry: Given): Given {
  if (goodRecords.has(entry.record)) return entry;
  recordsChecked += 1;
  const jitless = recordsChecked < RECORDS_BEFORE_COMPILING;
  const record = SCHEMAS[entry.type].parse(entry.record, { jitless });
  goodRecords.add(record);
  return { ...entry, record };
}

/** Fills in the fields that format 1 lacked and that no default can give. */
function fromFormat1(entry: Entry, continuesChat: unknown): Entry {
  if (entry.type === 'draft') {
    const myRow = entry.record.messages.find(row => row.sender === 'me' && row.speaker);
    return { ...entry, record: { ...entry.record, mySpeaker: myRow?.speaker ?? null } };
  }
  if (entry.type !== 'session') return entry;
  const { goal, batches, inputMode } = entry.record;
  const record = { ...entry.record, batches: batches.map(batch => ({ ...batch, goal })) };
  return { ...entry, record, mayRepeat: !continuesChat || inputMode !== 'text' };
}

/** Reads a record of either format, from a row or an export. Throws if it is not a good one. */
export function fromJson<Type extends EntryType>(type: Type, json: unknown): Entry<Type> {
  const notes = notesSchema.parse(json, { jitless: true });
  const entry = checked({ ...notes, type, record: json, partial: !!notes.pages?.length } as Entry);
  const { continuesChat } = json as { continuesChat?: unknown };
  return (continuesChat === undefined ? entry : fromFormat1(entry, continuesChat)) as Entry<Type>;
}

export const toText = ({ record, stamps, keptAt, pages }: Entry) =>
  JSON.stringify({ ...record, stamps, keptAt, pages });

export function keyOf({ type, record }: Entry): string {
  switch (type) {
    case 'settings':
      return SETTINGS_KEY;
    case 'draft':
      return draftKey(record.kind);
    case 'practice':
      return practiceKey(record.scene);
    case 'profile':
      return profileKey(record.app);
    case 'session':
      return sessionKey(record.id);
    case 'match':
      return matchKey(record.id);
    case 'page':
      return pageKey(record.matchId, record.number);
  }
}
