import { z } from 'zod';

import { LIMITS } from './limits';
import { CAUTIONS, SENDERS } from './vocabulary';

export const NDJSON = 'application/x-ndjson';

// A value that a newer server adds must not break an installed app.
const caution = z.enum(CAUTIONS).optional().catch(undefined);

export const messageSchema = z.object({ sender: z.enum(SENDERS), text: z.string() });

export const coachSchema = z.object({ note: z.string(), tipId: z.string() });
export type Coach = z.infer<typeof coachSchema>;

export const generationResponseSchema = z.object({
  suggestions: z.array(z.string()).max(LIMITS.suggestions),
  /** What was read from the images, for display. Null for typed input. */
  transcript: z.string().nullable(),
  requestId: z.string(),
  refused: z.boolean().optional(),
  noConversation: z.boolean().optional(),
  /** The chat in the images alone, within the caps. */
  messages: z.array(messageSchema).optional(),
  profileText: z.string().optional(),
  coach: coachSchema.optional(),
  caution,
  /** Generations this install has left in its hour. */
  remaining: z.number().optional(),
});
export type GenerationResponse = z.infer<typeof generationResponseSchema>;

/** A line of a streamed answer. The last line is a `GenerationResponse` or an `ErrorResponse`. */
export const suggestionLineSchema = z.object({ suggestion: z.string(), caution });
export type SuggestionLine = z.infer<typeof suggestionLineSchema>;

export const ERROR_STATUS = {
  invalid_request: 400,
  not_found: 404,
  request_timeout: 408,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  model_failed: 502,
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
  })
  .partial();
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
