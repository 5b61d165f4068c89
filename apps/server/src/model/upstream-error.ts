import { APIConnectionError, APIError } from 'openai';

import { ServiceError } from '../service-error';
import { ModelRefusal, TransientModelError, type Prompt } from './model';

// Servers agree on no status or code for these, only on a handful of words.
const BLOCKS_CONTENT =
  /content[ _-]?(?:filter|polic|management|exists risk|violat)|(?:prohibited|inappropriate|unsafe)[ _]content|(?:input|prompt|content|request) was flagged|flagged_input|usage polic|safety (?:system|filter|reason)|moderation|guardrail|prompt injection/gi;
const REJECTS_IMAGES = /image|vision|multi-?modal|content.{0,20} must be a string/i;
const BLOCKS_ACCOUNT = /suspended|terminated|deactivated|revoked/gi;

const REJECTIONS = [400, 404, 413, 415, 422, 501];
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH'];
const FAILED = 'The model failed to answer.';

/** No connection was made, so the call cost nothing. */
export class ModelUnreachable extends ServiceError {
  constructor(cause: unknown) {
    const hint = 'The model server cannot be reached. Check MODEL_BASE_URL, and that it is up.';
    super('model_failed', FAILED, { hint, cause });
  }
}

/** The server would not take the request in this form. Another form may do. */
export class RequestRejected extends ServiceError {
  constructor(
    /** The field at fault, if the server named just one of those that we can do without. */
    readonly field: string | undefined,
    ...failure: ConstructorParameters<typeof ServiceError>
  ) {
    super(...failure);
  }
}

/** A prompt, and the optional fields that went with it. */
interface Sent {
  prompt: Prompt;
  fields: { name: string }[];
}

function blamedField(said: string, fields: Sent['fields']): string | undefined {
  const words = said.split(/\W+/);
  const named = fields.filter(({ name }) => words.includes(name));
  return named.length === 1 ? named[0]?.name : undefined;
}

/** Words that the server only quotes from the prompt say nothing about why it failed. */
function isBlock(said: string, { instructions, input }: Prompt): boolean {
  const isOwn = (words: string) => !input.includes(words) && !instructions.includes(words);
  const says = (pattern: RegExp) => said.match(pattern)?.some(isOwn) ?? false;
  return says(BLOCKS_CONTENT) && !says(BLOCKS_ACCOUNT);
}

function translateAnswer(cause: APIError, { prompt, fields }: Sent): ServiceError | ModelRefusal {
  const { status = 500, message: said } = cause;
  if (isBlock(said, prompt) && [undefined, 400, 403, 422, 451].includes(cause.status)) {
    return new ModelRefusal();
  }

  const answered = `The model server answered ${status}.`;
  const advise = (advice: string) => ({ hint: `${answered} ${advice}`, cause });
  if (status === 401 || status === 403 || (status === 400 && /api[ _-]?key/i.test(said))) {
    return new ServiceError('model_failed', FAILED, advise('Check MODEL_API_KEY.'));
  }
  if ([402, 429, 503, 529].includes(status)) {
    const details = advise('Check its load, quota and billing.');
    return new ServiceError('unavailable', 'The model is unavailable right now.', details);
  }
  const field = blamedField(said, fields);
  const sentImages = prompt.images.length > 0;
  if (sentImages && (status === 415 || REJECTS_IMAGES.test(said))) {
    const message = 'This server cannot read screenshots.';
    const details = advise('It rejects images: use a vision model, or set SCREENSHOT_READER=ocr.');
    return new RequestRejected(field, 'screenshots_unavailable', message, details);
  }
  if (!REJECTIONS.includes(status) && !(status === 500 && field)) {
    return status >= 500 || status === 408
      ? new TransientModelError(answered, cause)
      : new ServiceError('model_failed', FAILED, advise('Check MODEL_BASE_URL.'));
  }
  const advice =
    status === 404
      ? 'Check MODEL_BASE_URL and MODEL_NAME.'
      : 'Check MODEL_NAME, MODEL_TEMPERATURE, MODEL_MAX_TOKENS_FIELD and MODEL_EXTRA_BODY' +
        (sentImages ? ', or set SCREENSHOT_READER=ocr if the model takes no images.' : '.');
  return new RequestRejected(field, 'model_failed', FAILED, advise(advice));
}

/** Our own error for a failed call. What the server said may quote the prompt or the key. */
export function translateUpstreamError(error: unknown, sent: Sent): ServiceError | ModelRefusal {
  if (error instanceof ServiceError || error instanceof ModelRefusal) return error;
  if (error instanceof APIConnectionError) {
    const { cause: system } = (error.cause ?? {}) as { cause?: NodeJS.ErrnoException };
    if (NEVER_CONNECTED.includes(String(system?.code))) return new ModelUnreachable(error);
    return new TransientModelError('The model server gave no answer. Check MODEL_BASE_URL.', error);
  }
  if (error instanceof APIError) return translateAnswer(error as APIError, sent);
  return new TransientModelError('The model server broke off its answer.', error);
}
