import { JSONParser } from '@streamparser/json';

import { answerSchema, type Answer } from './answer';

const OBJECT_START = /\{\s{0,40}"/;
// Prose before the JSON, from a server that enforces no format.
const MOST_PREAMBLE_CHARS = 4000;
const VERDICT = /"verdict"\s{0,4}:\s{0,4}"(\w{1,20})"/gi;
const PROSE_REFUSAL = /^.{0,60}\bI (?:can['’]?t|cannot|won['’]t) (?:help(?! but)|assist|comply)/is;

// The answer is checked afresh as each part arrives, so a runaway one must be cut off.
const MOST_ANSWER_CHARS = 40_000;
const MOST_PARTS = 500;

/** Yields the answer so far each time another part of it is whole. */
export async function* readAnswer(pieces: AsyncIterable<string>): AsyncGenerator<Answer> {
  const written = new Map<string, unknown>();
  const growing: Record<string, unknown[]> = {};
  const grow = (list: string, ...items: unknown[]) => (growing[list] ??= []).push(...items);
  const soFar = () => answerSchema.parse({ ...Object.fromEntries(written), ...growing });
  let text = '';
  let parts = 0;
  let hasStarted = false;
  let isOver = false;

  const parser = new JSONParser({ paths: ['$.*', '$.*.*'] });
  parser.onValue = ({ key, value, stack }) => {
    const isItem = stack.length > 1;
    const name = String(isItem ? stack.at(-1)?.key : key).toLowerCase();
    if (name === 'suggestions') grow(name, ...(isItem || typeof value === 'string' ? [value] : []));
    else if (isItem && name === 'entries') grow(name, value);
    else if (isItem && name === 'messages') grow('messagesSoFar', value);
    else if (isItem) return;
    else if (name === 'verdict') grow('allVerdicts', value);
    else written.set(name, value);
    parts += 1;
  };
  // What was whole before a syntax error or a closing fence still counts.
  parser.onError = parser.onEnd = () => (isOver = true);

  for await (const piece of pieces) {
    text += piece;
    const partsBefore = parts;
    if (hasStarted) {
      if (!isOver) parser.write(piece);
    } else {
      const start = text.search(OBJECT_START);
      hasStarted = start >= 0;
      if (hasStarted) parser.write(text.slice(start));
    }
    if (parts > partsBefore) yield soFar();
    const mostChars = hasStarted ? MOST_ANSWER_CHARS : MOST_PREAMBLE_CHARS;
    if (text.length > mostChars || parts > MOST_PARTS) break;
  }

  if (!hasStarted && PROSE_REFUSAL.test(text)) yield { verdict: 'refuse' };
  // A verdict past the point where parsing stopped, as when a model corrects itself, still counts.
  const verdicts = Array.from(text.matchAll(VERDICT), ([, verdict]) => verdict);
  if (verdicts.length > (growing.allVerdicts?.length ?? 0)) {
    grow('allVerdicts', ...new Set(verdicts));
    yield soFar();
  }
}
