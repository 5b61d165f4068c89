import { messageSchema } from '@wingline/contracts';
import { z } from 'zod';

import { id, instant, listOf, orNull } from './fields';

/** The source of whatever the user wrote. Every other source is a session's ID. */
export const BY_USER: string = 'user';

/** Stands for the source in the hash of a removed fact, which no session may bring back. */
export const ANY_SESSION = 'any';

const sources = z.array(z.string());

/** How a source knew of a line. `edge` is the first or last row of a screenshot, which may be cut. */
const basis = z.enum(['doubtful', 'sent', 'typed', 'edge', 'read', 'corrected']);
export type Basis = z.infer<typeof basis>;

const chatLineSchema = messageSchema.extend({
  sources,
  /** One for each source. `as` is its wording, where that is not the line's. */
  readings: z.array(z.object({ basis, as: messageSchema.optional() })).optional(),
  /** The text and sender are the user's own correction. */
  edited: z.boolean().optional(),
  /** Unknown messages may lie between this line and the one before. */
  gapBefore: z.boolean().optional(),
});
export type ChatLine = z.infer<typeof chatLineSchema>;

const factSchema = z.object({ text: z.string(), sources, removed: z.boolean() });
export type Fact = z.infer<typeof factSchema>;

const dateSchema = z.object({
  /** yyyy-MM-dd, in local time. */
  day: z.string(),
  /** HH:mm. */
  time: z.string().nullable(),
  place: z.string(),
  followedUp: z.boolean(),
});
export type PlannedDate = z.infer<typeof dateSchema>;

/** The parts of a match that grow without limit. */
export const matchListsSchema = z.object({
  chat: listOf(chatLineSchema),
  facts: listOf(factSchema),
  /** The sessions that the chat and facts were made from. The store keeps this. */
  filed: listOf(
    z.object({ id, roundId: id.nullable(), createdAt: instant, theirName: z.string().optional() })
  ),
  /** Hashes of the chat lines and facts that the user removed. The store keeps this. */
  removedLines: listOf(z.object({ source: z.string(), hash: z.string() })),
});

export const matchSchema = matchListsSchema.extend({
  id,
  name: z.string(),
  app: z.string(),
  notes: z.string(),
  /** When the chat last gained a line at its end. */
  chatAt: orNull(instant),
  profile: orNull(z.object({ text: z.string(), sources })),
  date: orNull(dateSchema),
  dateHelp: z.object({ ideas: listOf(z.string()), questions: listOf(z.string()) }).prefault({}),
  archived: z.boolean().default(false),
  underage: z.boolean().default(false),
  madeByApp: z.boolean().default(false),
  createdAt: instant,
  /** The user's last change. Filing a session is not one. */
  updatedAt: instant,
});
export type Match = z.infer<typeof matchSchema>;

export const isByUser = (item: { sources: string[] } | null) => !!item?.sources.includes(BY_USER);

/** A match that the app made, with no session left and nothing of the user's in it. */
export const isAbandoned = (match: Match) =>
  match.madeByApp &&
  match.filed.length === 0 &&
  !(match.notes.trim() || match.date || match.underage || isByUser(match.profile)) &&
  ![...match.chat, ...match.facts.filter(fact => !fact.removed)].some(isByUser);

/** Format 1 copied a match's notes into the context, and they must not pass to another match. */
export function withoutNotes(context: string | null, { notes }: Match): string | null {
  const noted = new Set(notes.split('\n').flatMap(line => line.trim() || []));
  const typed = context?.split('\n').filter(line => !noted.has(line.trim()));
  return typed?.join('\n') || null;
}
