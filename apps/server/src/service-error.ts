import type { ErrorCode } from '@wingline/contracts';

interface ServiceErrorDetails {
  /** For the log alone: what the operator should check. */
  hint?: string;
  retryAfter?: number;
}

/**
 * A failure with an answer for the client. Its message and hint are our own words: they never hold
 * a user's text or anything an upstream server said, so both are safe to log.
 */
export class ServiceError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ServiceErrorDetails = {}
  ) {
    super(message);
    this.name = 'ServiceError';
  }
}
