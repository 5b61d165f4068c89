import {
  BIO_LENGTHS,
  CAUTIONS,
  coachSchema,
  GOALS,
  KINDS,
  messageSchema,
  OPENER_KINDS,
  TONES,
} from '@wingline/contracts';
import { z } from 'zod';

// No length caps here: a record must still open after a limit changes.

const id = z.guid();
const instant = z.iso.datetime();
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
  createdAt: instant,
});
export type Batch = z.infer<typeof batchSchema>;

export const inputSchema = z.object({
  kind: z.enum(KINDS),
  tone: z.enum(TONES),
  inputMode: inputMode.nullable(),
  /** This session's own messages. Earlier ones stay with the sessions they came from. */
  messages: z.array(messageSchema),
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
  /** The messages follow on from the match's earlier sessions. */
  continuesChat: z.boolean(),
  /** Shared by the sessions that one form produced, which are attempts at the same message. */
  roundId: id.nullable().default(null),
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
  createdAt: instant,
  updatedAt: instant,
});
export type Session = z.infer<typeof sessionSchema>;

export const draftSchema = inputSchema.extend({
  /** A pasted row keeps the name it came under, so the user can say which one is theirs. */
  messages: z.array(messageSchema.extend({ speaker: z.string().optional() })),
  /** Text in the paste box or the interest field that has not been added yet. */
  pendingText: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export const matchSchema = z.object({
  id,
  name: z.string(),
  app: z.string(),
  notes: z.string(),
  createdAt: instant,
  updatedAt: instant,
});
export type Match = z.infer<typeof matchSchema>;

export const settingsSchema = z.object({
  installId: id,
  acceptedNotice: z.boolean(),
  defaultTone: z.enum(TONES),
  keepScreenshots: z.boolean(),
  appearance: z.enum(['system', 'dark', 'light']),
  aboutMe: z.string(),
  appLock: z.boolean(),
  autoDeleteDays: z.literal([7, 30]).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A screenshot in memory: one base64 JPEG, or the overlapping pieces of a tall capture. */
export type Screenshot = string[];
