import { JSONParser } from '@streamparser/json';

import type { Reading } from '../screenshots/reader';
import { readingBeforeLoop, toReading } from './model-reading';
import { VERDICTS, type Verdict } from './prompt/answer-schema';

export type AnswerPart =
  { reading: Reading } | { verdict: Verdict } | { suggestion: string; position: number };

const PATHS = ['$.*', '$.messages.*', '$.suggestions.*'];
// Far more than any answer we ask for, thinking included. Stops a model that never does.
const MOST_CHARS = 100_000;

const OPENING_OBJECT = /^\s*(?:```\w*\s*)?(\{\s*".*)/s;
const OUR_OBJECT = /\{(?=\s*")[^{}]*?"(?:shows|messages|profile|verdict|suggestions)"\s*:.*/s;
const BARE_LIST = /(?:^|[:\n]) *(\[\s*".*)/s;
const PROSE_REFUSAL = /^.{0,60}\bI (?:can['’]?t|cannot|won['’]t) (?:help(?! but)|assist|comply)/is;

function toPart(key: string | number | undefined, value: unknown): AnswerPart | undefined {
  const reading = typeof key === 'string' && toReading(key, value);
  if (reading) return { reading };
  if (typeof value !== 'string') return undefined;
  if (typeof key === 'number') return { suggestion: value, position: key };
  const verdict = VERDICTS.find(name => value.toLowerCase().startsWith(name));
  return key === 'verdict' && verdict ? { verdict } : undefined;
}

/** Some chat templates write the opening tag themselves, so only the closing one arrives. */
function afterThinking(text: string): string {
  const answer = text.split('</think>').at(-1) ?? '';
  return answer.includes('<think>') ? '' : answer;
}

/**
 * The answer from where its JSON starts. JSON that opens the answer is passed on as it comes. After
 * prose it may be a draft inside untagged thinking, which only the end of the answer can tell.
 */
async function* fromJsonStart(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let held: string | undefined = '';
  let received = 0;
  for await (const piece of pieces) {
    received += piece.length;
    if (received > MOST_CHARS) return;
    if (held === undefined) {
      yield piece;
      continue;
    }
    held += piece;
    const json = piece.includes('"') && OPENING_OBJECT.exec(afterThinking(held))?.[1];
    if (!json) continue;
    held = undefined;
    yield json;
  }
  const answer = afterThinking(held ?? '');
  const json = OUR_OBJECT.exec(answer)?.[0] ?? BARE_LIST.exec(answer)?.[1];
  if (json) yield json;
  else if (PROSE_REFUSAL.test(answer)) yield JSON.stringify({ verdict: 'refuse' });
}

async function* partsAsWritten(pieces: AsyncIterable<string>): AsyncGenerator<AnswerPart> {
  const parts: AnswerPart[] = [];
  let isOver = false;
  let looped: Reading | undefined;
  const parser = new JSONParser({ paths: PATHS });
  parser.onValue = ({ key, value, parent, stack }) => {
    const isMessage = stack.at(-1)?.key === 'messages';
    if (isMessage) looped ??= readingBeforeLoop(parent);
    const part = isMessage ? undefined : toPart(key, value);
    if (part) parts.push(part);
  };
  // What was whole before a syntax error or a closing fence still counts.
  parser.onError = parser.onEnd = () => (isOver = true);

  for await (const piece of fromJsonStart(pieces)) {
    if (!isOver) parser.write(piece);
    if (looped) {
      yield { reading: looped };
      return;
    }
    if (parts.length) yield* parts.splice(0);
  }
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
