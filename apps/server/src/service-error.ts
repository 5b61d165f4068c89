import type { ErrorCode, LimitName } from '@wingline/contracts';

import { traceError } from './error-trace';

interface ServiceErrorDetails {
  /** For the log alone: what the operator should check. */
  hint?: string;
  retryAfter?: number;
  limit?: LimitName;
}

/**
 * A failure with an answer for the client. Its message and hint are our own words, and it keeps
 * only the trace of its cause, so it never holds a user's text or what an upstream server said.
 */
export class ServiceError extends Error {
  override name = 'ServiceError';
  readonly details: ServiceErrorDetails;

  constructor(
    readonly code: ErrorCode,
    message: string,
    { cause, ...details }: ServiceErrorDetails & ErrorOptions = {}
  ) {
    super(message, { cause: traceError(cause) });
    this.details = details;
  }
}

export const toServiceError = (cause: unknown) =>
  cause instanceof ServiceError
    ? cause
    : new ServiceError('internal', 'Something went wrong.', { cause });
