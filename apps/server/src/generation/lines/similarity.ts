import { foldText } from '@wingline/contracts';
import { distance } from 'fastest-levenshtein';

const MOST_EDITED_SHARE = 0.2;
const LEAST_SHARED_WORDS = 0.8;

/** A line's words alone, so that case, punctuation and emoji make no difference. */
export function wording(line: string): string {
  const words = foldText(line)
    .replace(/'/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join(' ') ?? '';
}

/** Whether two wordings differ by only a few letters, or by little more than their order. */
export function isNearDuplicate(a: string, b: string): boolean {
  if (distance(a, b) <= Math.max(a.length, b.length) * MOST_EDITED_SHARE) return true;
  const [first, second] = [new Set(a.split(' ')), new Set(b.split(' '))];
  const shared = [...first].filter(word => second.has(word)).length;
  return shared / (first.size + second.size - shared) >= LEAST_SHARED_WORDS;
}
