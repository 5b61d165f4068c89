import {
  errorResponseSchema,
  generationResponseSchema,
  LIMITS,
  NDJSON,
  parseJson,
  suggestionLineSchema,
  type GenerationRequest,
  type GenerationResponse,
  type SuggestionLine,
} from '@wingline/contracts';
import axios, { type AxiosError } from 'axios';

import { failureFrom, GenerationFailure } from './failure';

interface GenerateOptions {
  signal: AbortSignal;
  /** Called with every suggestion received so far. */
  onLines?: (lines: SuggestionLine[]) => void;
}

/** Resolves with at least one suggestion, or rejects with a `GenerationFailure`. */
export type GenerateClient = (
  request: GenerationRequest,
  options: GenerateOptions
) => Promise<GenerationResponse>;

/** The XMLHttpRequest under a call. */
interface Transport {
  responseText: string;
  addEventListener(type: 'progress', listener: () => void): void;
}

const linesIn = (text: string): SuggestionLine[] =>
  text.split('\n').flatMap(line => suggestionLineSchema.safeParse(parseJson(line)).data ?? []);

function readAnswer(request: GenerationRequest, status: number, body: string): GenerationResponse {
  const lastLine = parseJson(body) ?? parseJson(body.trimEnd().split('\n').pop());
  const problem = errorResponseSchema.safeParse(lastLine).data ?? {};
  if (status !== 200 || problem.error) throw failureFrom(status, problem);

  const response = generationResponseSchema.safeParse(lastLine).data;
  if (!response) throw new GenerationFailure('connection', { cause: { name: 'IncompleteAnswer' } });
  if (response.refused) throw new GenerationFailure('refused', { response });
  if (response.noConversation) {
    throw new GenerationFailure(request.kind === 'reply' ? 'noConversation' : 'noProfile', {
      response,
    });
  }
  if (response.suggestions.length === 0) throw new GenerationFailure('server');
  return response;
}

export function createGenerateClient(baseURL: string): GenerateClient {
  const http = axios.create({
    baseURL,
    headers: { Accept: NDJSON },
    responseType: 'text',
    validateStatus: null,
  });

  return async (request, { signal, onLines }) => {
    // Our own timer, because Android reports axios's timeout as a network error.
    const call = new AbortController();
    const stop = () => call.abort();
    const timer = setTimeout(stop, LIMITS.clientTimeoutMs);
    signal.addEventListener('abort', stop);
    if (signal.aborted) stop();

    let transport: Transport | undefined;
    const passOn = (text = '') => onLines?.(linesIn(text));

    // Axios reports progress only three times a second, which would hold cards back.
    function follow({ event }: { event?: { target?: Transport } }) {
      if (transport) return;
      transport = event?.target;
      transport?.addEventListener('progress', () => passOn(transport?.responseText));
      passOn(transport?.responseText);
    }

    const { status, data } = await http
      .post<string>('/generate', request, {
        signal: call.signal,
        onDownloadProgress: follow,
      })
      // Axios's own error holds the request, and so the chat.
      .catch(({ name, code }: AxiosError) => {
        const timedOut = call.signal.aborted && !signal.aborted;
        throw new GenerationFailure(timedOut ? 'timeout' : 'connection', { cause: { name, code } });
      })
      .finally(() => {
        clearTimeout(timer);
        signal.removeEventListener('abort', stop);
      });
    try {
      return readAnswer(request, status, data);
    } catch (failure) {
      // Cards can come in the same packet as the fault that ends their stream.
      if (!(failure as GenerationFailure).details.response) passOn(data);
      throw failure;
    }
  };
}
