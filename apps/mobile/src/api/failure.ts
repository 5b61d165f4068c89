import type { ErrorResponse, GenerationResponse, LimitName } from '@wingline/contracts';

export type FailureReason =
  | 'timeout'
  | 'connection'
  | 'rateLimited'
  | 'busy'
  | 'tooLarge'
  | 'badInput'
  | 'screenshotsUnavailable'
  | 'tooLong'
  | 'server'
  | 'refused'
  | 'noConversation'
  | 'noProfile';

interface FailureDetails {
  /** Seconds. */
  retryAfter?: number;
  limit?: LimitName;
  /** For a refusal, or a screenshot with nothing in it. */
  response?: Partial<GenerationResponse>;
  /** For the device's log, which takes only these fields. */
  cause?: { name: string; code?: string };
}

export class GenerationFailure extends Error {
  override readonly name = 'GenerationFailure';

  constructor(
    readonly reason: FailureReason,
    readonly details: FailureDetails = {}
  ) {
    super(reason, { cause: details.cause });
  }
}

// For a 429 from a proxy, which may name no wait.
const USUAL_WAIT_SECONDS = 60;

const BY_CODE: Record<string, FailureReason> = {
  busy: 'busy',
  model_timeout: 'timeout',
  too_long: 'tooLong',
  screenshots_unavailable: 'screenshotsUnavailable',
};

const BY_STATUS: Record<number, FailureReason> = {
  400: 'badInput',
  408: 'timeout',
  413: 'tooLarge',
  415: 'badInput',
  429: 'rateLimited',
  504: 'timeout',
};

export function failureFrom(
  status: number,
  { error, retryAfter, limit, requestId }: ErrorResponse
) {
  return new GenerationFailure(BY_STATUS[status] ?? BY_CODE[error?.code ?? ''] ?? 'server', {
    retryAfter: retryAfter ?? (status === 429 ? USUAL_WAIT_SECONDS : undefined),
    limit,
    cause: { name: `HTTP ${status}`, code: [error?.code, requestId].filter(Boolean).join(' ') },
  });
}
