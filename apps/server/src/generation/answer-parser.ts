import { JSONParser } from '@streamparser/json';
import { fitChat, LIMITS, messageSchema, takeCharacters } from '@wingline/contracts';
import { z } from 'zod';

import type { Reading } from '../screenshots/reader';
import { VERDICTS, type Verdict } from './prompt/answer-schema';

export type AnswerPart =
  { reading: Reading } | { verdict: Verdict } | { suggestion: string; position: number };

const PATHS = ['$.*', '$.suggestions.*'];
// Far more than any answer we ask for, thinking included. Stops a model that never does.
const MOST_CHARS = 100_000;

const JSON_START = /[{[]\s*"/;
const PROSE_REFUSAL = /^.{0,60}\bI (?:can['’]?t|cannot|won['’]t) (?:help|assist|comply)/is;
const NOTHING: AnswerPart = { reading: { found: 'nothing' } };

const chatSchema = z.array(messageSchema);

function readChat(value: unknown): AnswerPart | undefined {
  const chat = chatSchema.safeParse(value);
  if (!chat.success) return undefined;
  const { messages } = fitChat(chat.data);
  return messages.length ? { reading: { found: 'chat', messages } } : NOTHING;
}

function toPart(key: string | number | undefined, value: unknown): AnswerPart | undefined {
  if (key === 'messages') return readChat(value);
  if (typeof value !== 'string') return undefined;
  if (typeof key === 'number') return { suggestion: value, position: key };
  if (key === 'shows') return value === 'other' ? NOTHING : undefined;
  if (key === 'profile') {
    const text = takeCharacters(value.trim(), LIMITS.profileTextChars);
    return text ? { reading: { found: 'profile', text } } : NOTHING;
  }
  const verdict = VERDICTS.find(name => value.toLowerCase().startsWith(name));
  return key === 'verdict' && verdict ? { verdict } : undefined;
}

/** Where the JSON starts, past any thinking, prose or code fence; -1 if it has not yet. */
function findJsonStart(text: string): number {
  const from = text.includes('<think>') ? text.indexOf('</think>') : 0;
  const at = from < 0 ? -1 : text.slice(from).search(JSON_START);
  return at < 0 ? -1 : from + at;
}

async function* partsAsWritten(pieces: AsyncIterable<string>): AsyncGenerator<AnswerPart> {
  const parts: AnswerPart[] = [];
  let isOver = false;
  const parser = new JSONParser({ paths: PATHS });
  parser.onValue = ({ key, value }) => {
    const part = toPart(key, value);
    if (part) parts.push(part);
  };
  // What was whole before a syntax error or a closing fence still counts.
  parser.onError = parser.onEnd = () => (isOver = true);

  let preamble: string | undefined = '';
  let received = 0;
  for await (let piece of pieces) {
    received += piece.length;
    if (received > MOST_CHARS) return;
    if (preamble !== undefined) {
      preamble += piece;
      const start = piece.includes('"') ? findJsonStart(preamble) : -1;
      if (start < 0) continue;
      piece = preamble.slice(start);
      preamble = undefined;
    }
    if (!isOver) parser.write(piece);
    if (parts.length) yield* parts.splice(0);
  }
  if (preamble && PROSE_REFUSAL.test(preamble)) yield { verdict: 'refuse' };
}

/**
 * The parts of a model's answer, each as soon as it is whole. Suggestions wait for the verdict and
 * the reading, since a server that does not enforce the schema may send the keys in any order.
 */
export async function* parseAnswer(
  pieces: AsyncIterable<string>,
  expectsReading: boolean
): AsyncGenerator<AnswerPart> {
  const waiting: AnswerPart[] = [];
  let needsReading = expectsReading;
  let needsVerdict = true;
  for await (const part of partsAsWritten(pieces)) {
    if ('suggestion' in part) waiting.push(part);
    else if ('verdict' in part) {
      needsVerdict = false;
      if (part.verdict === 'refuse') yield part;
      else waiting.unshift(part);
    } else if (needsReading) {
      needsReading = false;
      yield part;
    }
    if (!needsReading && !needsVerdict) yield* waiting.splice(0);
  }
  // Without the text of a screenshot, there was nothing for the safety checks to run on.
  if (!needsReading) yield* waiting;
}
