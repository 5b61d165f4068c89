import type { ErrorResponse } from '@wingline/contracts';

export type FailureReason =
  | 'timeout'
  | 'connection'
  | 'rateLimited'
  | 'tooLarge'
  | 'badInput'
  | 'screenshotsUnavailable'
  | 'server'
  | 'refused'
  | 'noConversation'
  | 'noProfile';

export class GenerationFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    /** Seconds. */
    readonly retryAfter = 0
  ) {
    super(reason);
  }
}

// For a 429 from a proxy, which may name no wait.
const USUAL_WAIT_SECONDS = 60;

export function failureFrom(status: number, { error, retryAfter }: ErrorResponse) {
  if (status === 429) {
    return new GenerationFailure('rateLimited', Math.ceil(retryAfter ?? USUAL_WAIT_SECONDS));
  }
  if (status === 413) return new GenerationFailure('tooLarge');
  if (status === 400 || status === 415) return new GenerationFailure('badInput');
  if (status === 408 || status === 504 || error?.code === 'model_timeout') {
    return new GenerationFailure('timeout');
  }
  return new GenerationFailure(
    error?.code === 'screenshots_unavailable' ? 'screenshotsUnavailable' : 'server'
  );
}
