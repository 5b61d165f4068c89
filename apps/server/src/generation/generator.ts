import type { GenerationRequest, GenerationResponse, SuggestionLine } from '@wingline/contracts';

import { ServiceError } from '../service-error';

export type TextRequest = Omit<GenerationRequest, 'imageBase64' | 'moreImagesBase64'>;

export interface GenerationJob {
  request: TextRequest;
  /** The uploaded images in order, as `decodeImages` returns them. */
  images: Buffer[];
  /** Aborts when the client leaves. */
  signal: AbortSignal;
  /** The part of the deadline that receiving the request has already used. */
  spentMs?: number;
  /** Called before each call to the model. */
  onModelCall?: () => void;
  /** Called with each suggestion once it has passed every check. */
  onSuggestion?: (line: SuggestionLine) => void;
}

export type GenerationOutcome = Omit<GenerationResponse, 'requestId' | 'remaining'>;

/** The model did answer, and nothing of it passed the checks. */
export class UnusableAnswer extends ServiceError {}

/** Settles within one deadline. Rejects with a `ServiceError` when we fail. */
export type Generate = (job: GenerationJob) => Promise<GenerationOutcome>;
