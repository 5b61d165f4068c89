import { JSONParser } from '@streamparser/json';

import { answerSchema, type Answer } from './answer';

const OBJECT_START = /\{\s{0,40}"/;
// Prose before the JSON, from a server that enforces no format.
const MOST_PREAMBLE_CHARS = 4000;
const PROSE_REFUSAL = /^.{0,60}\bI (?:can['’]?t|cannot|won['’]t) (?:help(?! but)|assist|comply)/is;

/** Yields the answer so far each time another part of it is whole. */
export async function* readAnswer(pieces: AsyncIterable<string>): AsyncGenerator<Answer> {
  const written = new Map<unknown, unknown>();
  const verdicts: unknown[] = [];
  const suggestions: unknown[] = [];
  let isNew = false;
  let isOver = false;
  let preamble: string | undefined = '';

  const parser = new JSONParser({ paths: ['$.*', '$.*.*'] });
  parser.onValue = ({ key, value, stack }) => {
    const isItem = stack.length > 1;
    const name = String(isItem ? stack.at(-1)?.key : key).toLowerCase();
    if (name === 'suggestions' && (isItem || typeof value === 'string')) suggestions.push(value);
    else if (isItem) return;
    else if (name === 'verdict') verdicts.push(value);
    else written.set(name, value);
    isNew = true;
  };
  // What was whole before a syntax error or a closing fence still counts.
  parser.onError = parser.onEnd = () => (isOver = true);

  for await (let piece of pieces) {
    if (preamble !== undefined) {
      preamble += piece;
      const start: number = preamble.search(OBJECT_START);
      if (start < 0 && preamble.length > MOST_PREAMBLE_CHARS) break;
      if (start < 0) continue;
      [piece, preamble] = [preamble.slice(start), undefined];
    }
    if (!isOver) parser.write(piece);
    if (isNew) yield answerSchema.parse({ ...Object.fromEntries(written), verdicts, suggestions });
    isNew = false;
  }
  if (preamble && PROSE_REFUSAL.test(preamble)) yield { verdict: 'refuse' };
}
