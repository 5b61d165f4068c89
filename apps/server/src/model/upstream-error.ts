import { APIConnectionError, APIError } from 'openai';

import { ServiceError } from '../service-error';
import { ModelRefusal, TransientModelError } from './model';

// Servers agree on no status for this: llama.cpp answers 500, others 400, 404 or 422.
const REJECTS_IMAGES = /image|vision|multi-?modal|content.{0,20} must be a string/i;

const misconfigured = (hint: string) =>
  new ServiceError('model_failed', 'The model failed to answer.', { hint });

/** Keeps only the status of an upstream failure, since its text may quote the prompt or the key. */
export function translateUpstreamError(
  error: unknown,
  sentImages: boolean
): ServiceError | ModelRefusal {
  if (error instanceof APIError && error.code === 'content_filter') return new ModelRefusal();
  if (error instanceof APIConnectionError) {
    return new TransientModelError('The model server gave no answer. Check MODEL_BASE_URL.');
  }
  if (!(error instanceof APIError) || typeof error.status !== 'number') {
    return new TransientModelError('The model server broke off its answer.');
  }

  const { status } = error;
  const answered = `The model server answered ${status}.`;
  if (status === 401 || status === 403) return misconfigured(`${answered} Check MODEL_API_KEY.`);
  if (status === 402 || status === 429 || status === 503) {
    return new ServiceError('unavailable', 'The model is unavailable right now.', {
      hint: `${answered} Check its load, quota and billing.`,
    });
  }
  if (sentImages && (status === 415 || REJECTS_IMAGES.test(error.message))) {
    return new ServiceError('screenshots_unavailable', 'This server cannot read screenshots.', {
      hint: `${answered} It rejects images: use a vision model, or set SCREENSHOT_READER=ocr.`,
    });
  }
  if (status >= 500) return new TransientModelError(answered);
  if (status === 404) return misconfigured(`${answered} Check MODEL_BASE_URL and MODEL_NAME.`);
  return misconfigured(
    `${answered} Check MODEL_NAME, MODEL_TEMPERATURE, MODEL_MAX_TOKENS_FIELD and MODEL_EXTRA_BODY` +
      (sentImages ? ', or set SCREENSHOT_READER=ocr if the model takes no images.' : '.')
  );
}
