import { APIError } from 'openai';

import { InlineThinkingFilter } from './inline-thinking';
import { ModelRefusal, TransientModelError } from './model';

type Content = string | { type?: string; text?: string }[] | null | undefined;

/** Servers leave out any part of this, as in a chunk that only reports usage. */
interface Chunk {
  choices?: {
    delta?: { content?: Content; refusal?: string; reasoning?: string; reasoning_content?: string };
    finish_reason?: string | null;
    error?: Chunk['error'];
  }[];
  error?: { code?: unknown; status_code?: unknown };
}

export interface Piece {
  text: string;
  /** Whether the model has been seen to think so far. */
  thought: boolean;
}

const BLOCKED = /^(?:content_filter|refusal|safety|prohibited|blocklist|sensitive|guardrail)/i;
const BROKEN = /error|insufficient/i;

/** The token cap was reached before any of the answer, which is what thinking does. */
export class ThinkingOverran extends TransientModelError {
  constructor() {
    super('The model spent its tokens on thinking. Turn that off in MODEL_EXTRA_BODY.');
  }
}

function textOf(content: Content): string {
  if (!Array.isArray(content)) return content ?? '';
  return content.map(part => (part.type === 'text' ? part.text : '')).join('');
}

/** An error in a stream carries the status that it would have had, if any, as a field. */
function toApiError(error: NonNullable<Chunk['error']>): APIError {
  const code = Number(error.status_code ?? error.code);
  const status = code >= 400 && code < 600 ? code : undefined;
  return new APIError(status, undefined, JSON.stringify(error), undefined);
}

function readChunk(event: string) {
  const chunk = JSON.parse(event) as Chunk;
  const { delta, finish_reason: ending, error = chunk.error } = chunk.choices?.[0] ?? {};
  const { content, refusal, reasoning, reasoning_content } = delta ?? {};
  if (refusal || (ending && BLOCKED.test(ending))) throw new ModelRefusal();
  const hasThinkingPart = Array.isArray(content) && content.some(part => part.type === 'thinking');
  const thought = hasThinkingPart || Boolean(reasoning || reasoning_content);
  return { text: textOf(content), thought, ending, error };
}

/** The answer in a completion's events, without any thinking. */
export async function* readCompletion(batches: AsyncIterable<string[]>): AsyncGenerator<Piece> {
  const inline = new InlineThinkingFilter();
  let thought = false;
  let hasWritten = false;
  let ending: string | null | undefined;

  for await (const events of batches) {
    let text = '';
    let error: Chunk['error'];
    for (const event of events) {
      if (ending || error || !event || event === '[DONE]') continue;
      const chunk = readChunk(event);
      ({ ending, error } = chunk);
      text += inline.push(chunk.text);
      if (ending && ending !== 'length' && !BROKEN.test(ending)) text += inline.finish();
      thought ||= chunk.thought || inline.sawThinking;
    }
    hasWritten ||= text !== '';
    if (text || thought) yield { text, thought };
    if (error) throw toApiError(error);
  }

  if (!ending || BROKEN.test(ending)) {
    throw new TransientModelError('The model server ended its stream without finishing.');
  }
  if (ending === 'length' && !hasWritten) throw new ThinkingOverran();
}
