import { foldText } from '@wingline/contracts';
import { distance } from 'fastest-levenshtein';

const MOST_EDITED_SHARE = 0.15;
const MOST_BORROWED_SHARE = 0.6;
// Fewer pairs than this are a common phrase, not a copy.
const LEAST_BORROWED_PAIRS = 4;

/** A line's words alone, so that case, punctuation and emoji make no difference. */
export function wording(line: string): string {
  const words = foldText(line)
    .replace(/'/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join(' ') ?? '';
}

/** Whether two wordings differ by only a few letters. */
export function isAlmostSame(a: string, b: string): boolean {
  const allowed = Math.max(a.length, b.length) * MOST_EDITED_SHARE;
  return Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed;
}

/** Whether most of a wording, counted in pairs of words, is lifted from another. */
export function isLiftedFrom(words: string, source: string): boolean {
  const list = words.split(' ');
  const padded = ` ${source} `;
  const lifted = list.slice(1).filter((word, at) => padded.includes(` ${list[at]} ${word} `));
  return lifted.length >= Math.max(LEAST_BORROWED_PAIRS, (list.length - 1) * MOST_BORROWED_SHARE);
}

export function overlaps(a: string, b: string): boolean {
  return isAlmostSame(a, b) || isLiftedFrom(a, b) || isLiftedFrom(b, a);
}
