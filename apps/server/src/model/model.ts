import { ServiceError } from '../service-error';

/** Sent in this order: what is the same for every request comes first, so that it is cached. */
export interface Prompt {
  instructions: string;
  /** JPEGs. */
  images: readonly Buffer[];
  input: string;
  /** The JSON Schema of the answer. */
  schema: Record<string, unknown>;
  maxTokens: number;
}

export interface LanguageModel {
  /**
   * The answer, piece by piece. Throws a `ModelRefusal`, a `ServiceError`, or the signal's reason.
   * Leaving the loop early cancels the call.
   */
  stream(prompt: Prompt, signal: AbortSignal): AsyncIterable<string>;
}

/** The provider's own safety system turned the prompt down. */
export class ModelRefusal extends Error {
  override name = 'ModelRefusal';
}

/** A failure that a second try may not meet, such as a dropped connection. */
export class TransientModelError extends ServiceError {
  constructor(hint: string, cause?: unknown) {
    super('model_failed', 'The model failed to answer.', { hint, cause });
  }
}
