import { parseJson } from '@wingline/contracts';
import { z } from 'zod';

import { draftKey, matchKey, sessionKey, SETTINGS_KEY, typeInKey } from './keys';
import { withNewerFields } from './newerFields';
import { draftSchema, matchSchema, sessionSchema, settingsSchema } from './records';

const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('settings'), record: settingsSchema }),
  z.object({ type: z.literal('draft'), record: draftSchema }),
  z.object({ type: z.literal('match'), record: matchSchema }),
  z.object({ type: z.literal('session'), record: sessionSchema }),
]);
export type Entry = z.infer<typeof entrySchema>;

// Compiling the schemas would cost a launch more than it saves on the few records it reads.
const WITHOUT_COMPILING = { jitless: true };

/** Throws for a record that would not open again, and drops a caller's stray fields. */
export const checked = (entry: Entry) => entrySchema.parse(entry, WITHOUT_COMPILING);

const toEntry = (type: string | undefined, record: unknown) =>
  entrySchema.safeParse({ type, record }, WITHOUT_COMPILING).data;

export const ABSENT = { type: 'absent' } as const;
const DAMAGED = { type: 'damaged' } as const;

/** What a key holds. */
export type Slot = Entry | typeof ABSENT | typeof DAMAGED;

export function keyOf({ type, record }: Entry): string {
  switch (type) {
    case 'settings':
      return SETTINGS_KEY;
    case 'draft':
      return draftKey(record.kind);
    case 'match':
      return matchKey(record.id);
    case 'session':
      return sessionKey(record.id);
  }
}

export function decode(key: string, text: string | null | undefined): Slot {
  if (text == null) return ABSENT;
  const entry = toEntry(typeInKey(key), parseJson(text));
  return entry && keyOf(entry) === key ? entry : DAMAGED;
}

/** A record's JSON, with the fields that a newer release put in its `earlier` JSON. */
export function encode({ type, record }: Entry, earlier: unknown): unknown {
  if (earlier === undefined) return record;
  return withNewerFields(record, toEntry(type, earlier)?.record, earlier);
}
