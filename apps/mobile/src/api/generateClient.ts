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
import axios, { type AxiosError, type AxiosProgressEvent } from 'axios';

import { failureFrom, GenerationFailure } from './failure';

export interface GenerateOptions {
  signal: AbortSignal;
  /** Called with every suggestion received so far. */
  onLines?: (lines: SuggestionLine[]) => void;
}

/** Resolves with at least one suggestion, or rejects with a `GenerationFailure`. */
export type GenerateClient = (
  request: GenerationRequest,
  options: GenerateOptions
) => Promise<GenerationResponse>;

const textSoFar = ({ event }: AxiosProgressEvent) =>
  (event as { target?: { responseText?: string } } | undefined)?.target?.responseText ?? '';

const linesIn = (text: string): SuggestionLine[] =>
  text.split('\n').flatMap(line => suggestionLineSchema.safeParse(parseJson(line)).data ?? []);

function readAnswer(request: GenerationRequest, status: number, body: string): GenerationResponse {
  const lastLine = parseJson(body) ?? parseJson(body.trimEnd().split('\n').pop());
  const problem = errorResponseSchema.safeParse(lastLine).data ?? {};
  if (status !== 200 || problem.error) throw failureFrom(status, problem);

  const response = generationResponseSchema.safeParse(lastLine).data;
  if (!response) throw new GenerationFailure('connection', { cause: 'The answer was cut off.' });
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

    const { status, data } = await http
      .post<string>('/generate', request, {
        signal: call.signal,
        onDownloadProgress: progress =>
          call.signal.aborted || onLines?.(linesIn(textSoFar(progress))),
      })
      // Axios's own error holds the request, and so the chat.
      .catch(({ code }: AxiosError) => {
        const timedOut = call.signal.aborted && !signal.aborted;
        throw new GenerationFailure(timedOut ? 'timeout' : 'connection', { cause: { code } });
      })
      .finally(() => {
        clearTimeout(timer);
        signal.removeEventListener('abort', stop);
        // Progress is throttled, so an event can trail the end of the call.
        stop();
      });
    return readAnswer(request, status, data);
  };
}
