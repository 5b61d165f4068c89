import { foldText } from '@wingline/contracts';
import { distance } from 'fastest-levenshtein';

const MOST_EDITED_SHARE = 0.15;
const MOST_LIFTED_SHARE = 0.6;
// Fewer pairs than this are a common phrase, not a copy.
const LEAST_LIFTED_PAIRS = 3;

/** A line's words alone, so that case, punctuation and emoji make no difference. */
export interface Wording {
  /** For a line with no words, such as a lone emoji, the line itself. */
  words: string;
  /** Each word with the next. */
  pairs: ReadonlySet<string>;
}

export function wording(line: string): Wording {
  const words: string[] =
    foldText(line)
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const pairs = new Set(words.slice(1).map((word, at) => `${words[at]} ${word}`));
  return { words: words.join(' ') || line, pairs };
}

/** Whether two lines differ by only a few letters. */
function isAlmostSame({ words: a }: Wording, { words: b }: Wording): boolean {
  const allowed = Math.max(a.length, b.length) * MOST_EDITED_SHARE;
  return Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed;
}

const numbersIn = ({ words }: Wording) => words.match(/\d+/g)?.join();

/** Whether a line adds nothing to another. "Drinks at 7?" and "Drinks at 9?" are two offers. */
export function isRepeat(a: Wording, b: Wording): boolean {
  return isAlmostSame(a, b) && numbersIn(a) === numbersIn(b);
}

export function isLiftedFrom({ pairs }: Wording, source: Wording): boolean {
  let lifted = 0;
  for (const pair of pairs) if (source.pairs.has(pair)) lifted += 1;
  return lifted >= Math.max(LEAST_LIFTED_PAIRS, pairs.size * MOST_LIFTED_SHARE);
}

/** Whether most of either line is in the other. */
export function overlaps(a: Wording, b: Wording): boolean {
  return isAlmostSame(a, b) || isLiftedFrom(a, b) || isLiftedFrom(b, a);
}

/** Whether a line says `source`, or a part of it, back. A word or two, as in "Front row?", is fine. */
export function echoes(line: Wording, source: Wording): boolean {
  const isPart = line.pairs.size > 1 && source.words.includes(line.words);
  return isPart || isAlmostSame(line, source) || isLiftedFrom(line, source);
}
