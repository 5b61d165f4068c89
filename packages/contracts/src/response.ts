import { z } from 'zod';

import { LIMITS } from './limits';
import { CAUTIONS, CHECK_CALLS, INTEREST_LEVELS, SENDERS } from './vocabulary';

export const NDJSON = 'application/x-ndjson';

// A value that a newer server adds must not break an installed app.
const caution = z.enum(CAUTIONS).optional().catch(undefined);

export const messageSchema = z.object({ sender: z.enum(SENDERS), text: z.string() });
export const readMessageSchema = messageSchema.extend({ doubtful: z.boolean().optional() });

/**
 * The read of a chat. On a practice turn, `note` is the hint and `interest` the partner's warmth.
 * In practice feedback, `note` is what worked and `next` the one thing to try.
 */
export const coachSchema = z.object({
  note: z.string(),
  tipId: z.string(),
  next: z.string().optional(),
  interest: z.enum(INTEREST_LEVELS).optional().catch(undefined),
});
export type Coach = z.infer<typeof coachSchema>;

export const checkSchema = z.object({ call: z.enum(CHECK_CALLS), reason: z.string() });
export type Check = z.infer<typeof checkSchema>;

const translationSchema = z.object({
  /** The chat's language tag. */
  language: z.string(),
  lastMessage: z.string(),
  /** One for each suggestion, in the same order. Empty where the model gave none. */
  suggestions: z.array(z.string()),
});
export type Translation = z.infer<typeof translationSchema>;

const matchDetailsSchema = z
  .object({ name: z.string(), app: z.string(), facts: z.array(z.string()) })
  .partial();
export type MatchDetails = z.infer<typeof matchDetailsSchema>;

const reviewedEntrySchema = z.object({
  /** Empty for the bio. */
  prompt: z.string(),
  /** As sent or read. Empty for an entry written from `interview`. */
  text: z.string(),
  /** The fault in a word or two, such as "Too general". Absent for one to keep. */
  fault: z.string().optional(),
  reason: z.string(),
  rewrite: z.string().optional(),
});
export type ReviewedEntry = z.infer<typeof reviewedEntrySchema>;

export const reviewSchema = z.object({
  entries: z.array(reviewedEntrySchema),
  photoNotes: z.array(z.string()),
  /** The screenshots were read by OCR, which sees no photos. */
  wordsOnly: z.boolean(),
  /** What the profile says of the user, to offer for About me. */
  facts: z.array(z.string()),
});
export type Review = z.infer<typeof reviewSchema>;

/** What sits above the cards. In a stream, as much as is known rides on the first line. */
const leadSchema = z.object({
  caution,
  /** Why, for a caution or a refusal. */
  reason: z.string().optional(),
  /** A fact to ask the user for. Only then may a suggestion hold one `BLANK`. */
  question: z.string().optional(),
  check: checkSchema.optional().catch(undefined),
  translation: translationSchema.optional(),
  /** The chat in the images alone, within the caps. */
  messages: z.array(readMessageSchema).optional(),
  match: matchDetailsSchema.optional(),
  /** Some of the images' text is in a script that the OCR has no language for. */
  unreadScript: z.boolean().optional(),
});
export type Lead = z.infer<typeof leadSchema>;

export const generationResponseSchema = leadSchema.extend({
  /**
   * One for a rewrite, a review (what to change first), a practice turn (the partner's message) and
   * practice feedback (a line that shows the thing to try).
   */
  suggestions: z.array(z.string()).max(LIMITS.suggestions),
  /** What was read from the images, for display. Null for typed input. */
  transcript: z.string().nullable(),
  requestId: z.string(),
  /** It can end a stream that has sent suggestions, which are then withdrawn. */
  refused: z.boolean().optional(),
  /** The refusal is because someone seems to be under 18. */
  underage: z.boolean().optional(),
  noConversation: z.boolean().optional(),
  profileText: z.string().optional(),
  coach: coachSchema.optional(),
  review: reviewSchema.optional(),
  /** The line could not be made shorter, so the suggestion is the line as it was. */
  alreadyShortest: z.boolean().optional(),
  /** Generations this install has left in its hour. */
  remaining: z.number().optional(),
});
export type GenerationResponse = z.infer<typeof generationResponseSchema>;

/** A line of a streamed answer. The last line is a `GenerationResponse` or an `ErrorResponse`. */
export const suggestionLineSchema = leadSchema.extend({ suggestion: z.string() });
export type SuggestionLine = z.infer<typeof suggestionLineSchema>;

export const LIMIT_NAMES = ['install', 'address', 'total'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

export const ERROR_STATUS = {
  invalid_request: 400,
  not_found: 404,
  request_timeout: 408,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  model_failed: 502,
  too_long: 502,
  screenshots_unavailable: 502,
  unavailable: 503,
  busy: 503,
  model_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z
  .object({
    error: z.object({ code: z.string(), message: z.string() }).optional().catch(undefined),
    requestId: z.string(),
    /** Seconds. */
    retryAfter: z.number(),
    /** Whose hour is used up, on a 429. */
    limit: z.enum(LIMIT_NAMES).optional().catch(undefined),
  })
  .partial();
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
