import hash from '@emotion/hash';
import {
  BIO_LENGTHS,
  BLANK,
  CAUTIONS,
  checkSchema,
  coachSchema,
  foldWords,
  GOALS,
  KINDS,
  OPENER_KINDS,
  readMessageSchema,
  TONES,
} from '@wingline/contracts';
import { z } from 'zod';

import { id, instant, listOf, orNull, text } from './fields';

const inputMode = z.enum(['screenshot', 'text']);

const suggestionSchema = z.object({
  id,
  sessionId: id,
  batch: z.int(),
  position: z.int(),
  text: z.string(),
  favourite: z.boolean(),
  edited: z.boolean(),
  /** The user marked this as the line they sent. */
  sent: z.boolean(),
  copied: z.boolean().default(false),
  /** What it says, in the user's language. */
  meaning: orNull(z.string()),
  /** The response that wrote it, for reporting. */
  requestId: z.string(),
  createdAt: instant,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const batchSchema = z.object({
  number: z.int(),
  tone: z.enum(TONES),
  coach: coachSchema.nullable(),
  caution: z.enum(CAUTIONS).nullable(),
  goal: orNull(z.enum(GOALS)),
  intent: orNull(z.string()),
  reason: orNull(z.string()),
  question: orNull(z.string()),
  /** What the user typed for `question`. */
  answer: text,
  check: orNull(checkSchema.extend({ message: z.string() })),
  translation: orNull(z.object({ language: z.string(), lastMessage: z.string() })),
  createdAt: instant,
});
export type Batch = z.infer<typeof batchSchema>;

export const inputSchema = z.object({
  kind: z.enum(KINDS),
  tone: z.enum(TONES),
  inputMode: inputMode.nullable(),
  /** This session's own messages. Earlier ones are in the match's chat. */
  messages: z.array(readMessageSchema),
  context: z.string().nullable(),
  goal: z.enum(GOALS).nullable(),
  openerKind: z.enum(OPENER_KINDS).nullable(),
  profileText: z.string().nullable(),
  interests: z.array(z.string()),
  lookingFor: z.string().nullable(),
  bioLength: z.enum(BIO_LENGTHS).nullable(),
  currentBio: z.string().nullable(),
  profilePrompt: z.string().nullable(),
  matchId: id.nullable(),
  /** Shared by the sessions that one form produced, which are attempts at the same message. */
  roundId: orNull(id),
  /** A message of the user's own, to be checked. */
  ownMessage: orNull(z.string()),
  /** From the chat's header or a paste's speaker. */
  theirName: orNull(z.string()),
  /** The session whose input this one repeats. */
  basedOn: orNull(id),
});
export type SessionInput = z.infer<typeof inputSchema>;

export const sessionSchema = inputSchema.extend({
  id,
  title: z.string(),
  /** The name of the first file in `imageFiles`. */
  imageUri: z.string().nullable(),
  /** The file names of each kept screenshot: one, or the pieces of a tall capture. */
  imageFiles: z.array(z.array(z.string())),
  transcript: z.string().nullable(),
  /** Oldest first. */
  batches: z.array(batchSchema),
  suggestions: z.array(suggestionSchema),
  /** A hash of the input, a space, and a hash of the form's match. Empty in format 1. */
  sourceHash: text,
  /** What the model noted of the match. */
  facts: listOf(z.string()),
  /** The `reportKey` of each reported line. */
  reported: listOf(z.string()),
  dismissedCaution: orNull(z.enum(CAUTIONS)),
  /** Unsent text in the box on Results. */
  pendingText: text,
  /** The line that "Did you send this?" has yet to ask about. */
  copiedLineId: orNull(z.string()),
  createdAt: instant,
  updatedAt: instant,
});
export type Session = z.infer<typeof sessionSchema>;

export const draftSchema = inputSchema.extend({
  /** A pasted row keeps the name it came under, so the user can say which one is theirs. */
  messages: z.array(readMessageSchema.extend({ speaker: z.string().optional() })),
  /** The answer to "Which one is you?": null if unanswered, empty for neither. */
  mySpeaker: orNull(z.string()),
  /** Text in the paste box or the interest field that has not been added yet. */
  pendingText: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

/** A screenshot in memory: one base64 JPEG, or the overlapping pieces of a tall capture. */
export type Screenshot = string[];

/** Recognises a reported line without keeping its text. */
export const reportKey = (line: string): string => hash(foldWords(line).join(' ') || line.trim());

/** A line as it would be sent, with its batch's answer in each blank. */
export function wordingOf(
  { batches }: Pick<Session, 'batches'>,
  line: Pick<Suggestion, 'batch' | 'text'>
): string {
  const answer = batches.find(batch => batch.number === line.batch)?.answer.trim();
  return answer ? line.text.split(BLANK).join(answer) : line.text;
}
