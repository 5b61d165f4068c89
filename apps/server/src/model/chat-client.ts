import { createParser } from 'eventsource-parser';
import OpenAI from 'openai';

import { ServiceError } from '../service-error';

const MAX_ERROR_BYTES = 16 * 1024;
// Each token comes in a few hundred bytes of wrapping, and a model may think for thousands.
const MAX_STREAM_BYTES = 4 * 1024 * 1024;

export interface CallOptions {
  signal: AbortSignal;
  /** After an outage or a rate limit, with a pause between. None by default. */
  maxRetries?: number;
}

/** The client would read an error's body without end, and drop one in any shape but its own. */
const fetchWithShortErrors: typeof fetch = async (url, init) => {
  // A redirect could lead a chat to an address that the operator never approved.
  const response = await fetch(url, { ...init, redirect: 'manual' });
  if (response.ok) return response;
  let said = Buffer.alloc(0);
  for await (const bytes of response.body ?? []) {
    said = Buffer.concat([said, bytes]);
    if (said.length >= MAX_ERROR_BYTES) break;
  }
  const error = { message: said.toString('utf8', 0, MAX_ERROR_BYTES) };
  const { status, headers } = response;
  return new Response(JSON.stringify({ error }), { status, headers });
};

// The client's own reader has no limit, and takes quadratic time over a line that never ends.
async function* readEvents(body: AsyncIterable<Uint8Array> | null): AsyncGenerator<string[]> {
  const events: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => events.push(data) });
  const decoder = new TextDecoder();
  let size = 0;
  for await (const bytes of body ?? []) {
    size += bytes.length;
    if (size > MAX_STREAM_BYTES) {
      const hint = `The model server sent over ${MAX_STREAM_BYTES} bytes. Check MODEL_BASE_URL.`;
      throw new ServiceError('model_failed', 'The model failed to answer.', { hint });
    }
    parser.feed(decoder.decode(bytes, { stream: true }));
    yield events.splice(0);
  }
  // Some servers leave out the blank line after their last event.
  parser.feed('\n\n');
  yield events;
}

/** Posts a chat completion, and gives its events in batches, as they come off the network. */
export function createChatClient(baseUrl: string, apiKey: string | undefined) {
  // The client would take an empty address to mean its maker's own.
  if (!baseUrl) throw new Error('A model needs a base URL.');

  // Every option is given, or the client would fill it from the environment.
  const client = new OpenAI({
    baseURL: baseUrl,
    // It insists on a key; the null header keeps this one from being sent.
    apiKey: apiKey || 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    maxRetries: 0,
    // Its log quotes prompts and answers.
    logLevel: 'off',
    fetch: fetchWithShortErrors,
  });

  return async (body: object, options: CallOptions) => {
    const response = await client.post('/chat/completions', { ...options, body }).asResponse();
    return readEvents(response.body);
  };
}
