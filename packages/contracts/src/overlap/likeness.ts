import { diffArrays } from 'diff';
import { distance } from 'fastest-levenshtein';

import { PLACEHOLDERS } from '../vocabulary';
import { claimsOf, isDecisiveWord, readWording, shapeOf, type Wording } from './wording';

export const LIKENESS = {
  different: 0,
  /** One word stands in the place of another: "pizza" and "sushi", or "great" and "lovely". */
  swapped: 1,
  /** Most words are shared: "what are you doing" and "what are you up to". */
  reworded: 2,
  /** Only typos, shorthand, misread letters, or a few words more or less. */
  close: 3,
  same: 4,
} as const;

const LETTERS_PER_MISREAD = 35;
const LETTERS_PER_LINE = 12;
export const EMOJI = /\p{So}/u;

/** "sat" for Saturday, "wknd" for weekend, "u" for you. */
function isShorthand(short: string, long: string): boolean {
  if (/^(?:u|r|ur)$/.test(short)) return long.replace(/^(?:yo|a)|e$/g, '') === short;
  if (short.length < 2 || short.length > 5 || short[0] !== long[0]) return false;
  if (short.length > 2 && long.startsWith(short)) return true;
  let at = 0;
  const isInOrder = [...short].every(letter => (at = long.indexOf(letter, at) + 1) > 0);
  return isInOrder && /^.[b-df-hj-np-tv-z]+$/.test(short);
}

// Short words, and words that start differently, are too often real pairs: cats and cars, hiking and biking.
function isTypo(short: string, long: string): boolean {
  if (short.length < 3 || short[0] !== long[0]) return false;
  const edits = distance(short, long);
  if (edits === 1) return short.length > 4 || short.length < long.length;
  return edits === 2 && [...short].sort().join('') === [...long].sort().join('');
}

function isSpeltAlike(a: string, b: string): boolean {
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  return isTypo(short, long) || isShorthand(short, long) || shapeOf(a) === shapeOf(b);
}

const isSameWord = (a: string, b: string) =>
  a === b || (isSpeltAlike(a, b) && claimsOf([a]) === claimsOf([b]));

/** Each place where the words differ by more than spelling or spacing. */
function changesBetween(a: Wording, b: Wording) {
  let change = { from: [] as string[], to: [] as string[] };
  const changes = [change];
  const steps = diffArrays(a.words.split(' '), b.words.split(' '), { comparator: isSameWord });
  for (const { added, removed, value } of steps) {
    if (removed) change.from = value;
    else if (added) change.to = value;
    else changes.push((change = { from: [], to: [] }));
  }
  return changes.filter(({ from, to }) =>
    from.length === to.length ? from.length > 0 : !isSpeltAlike(from.join(''), to.join(''))
  );
}

const standsFor = (placeholder: Wording, emoji: Wording) =>
  placeholder.key.includes(PLACEHOLDERS.emoji) &&
  (EMOJI.test(emoji.key) || emoji.key.includes(PLACEHOLDERS.emoji));

export function likenessOf(a: Wording, b: Wording): number {
  if (a.key === b.key) return LIKENESS.same;
  if (!a.words || !b.words) {
    const isEmoji = a.words === b.words && (standsFor(a, b) || standsFor(b, a));
    return isEmoji ? LIKENESS.same : LIKENESS.different;
  }
  const length = Math.max(a.key.length, b.key.length);
  if (a.claims !== b.claims || distance(a.key, b.key) > length / 2) return LIKENESS.different;

  let [added, misread, replaced, isSwap] = [0, 0, 0, false];
  for (const { from, to } of changesBetween(a, b)) {
    if ([...from, ...to].some(isDecisiveWord)) return LIKENESS.different;
    const [before, after] = [from.join(''), to.join('')];
    const [size, edits] = [Math.max(before.length, after.length), distance(before, after)];
    if (!before || !after) added += size;
    else if (edits < size / 2) misread += edits;
    else {
      replaced += size;
      isSwap ||= from.length === to.length && size > 1;
    }
  }
  if (added + misread + replaced > length / 2) return LIKENESS.different;
  if (isSwap) return LIKENESS.swapped;
  const isClose = replaced === 0 && added <= length / 3 && misread <= length / LETTERS_PER_MISREAD;
  return isClose ? LIKENESS.close : LIKENESS.reworded;
}

/** Whether `piece` is the start or the end of `whole`, as when a screenshot's edge cuts a bubble. */
export function isPieceOf(
  piece: Wording,
  whole: Wording,
  side: 'start' | 'end',
  least: number = LIKENESS.close
): boolean {
  const missing = whole.key.length - piece.key.length;
  if (!piece.words || missing <= 0) return false;
  const atStart = side === 'start';
  const shares = (key: string, letters: number) =>
    atStart ? key.startsWith(piece.key.slice(0, letters)) : key.endsWith(piece.key.slice(-letters));
  if (!shares(whole.key, 3)) return false;
  // An edge hides whole lines, so a missing "not" alone is another message.
  if (missing < LETTERS_PER_LINE && piece.claims !== whole.claims) return false;

  const [words, count] = [whole.words.split(' '), piece.words.split(' ').length];
  const shown = readWording((atStart ? words.slice(0, count) : words.slice(-count)).join(' '));
  const endsMidWord = piece.claims === shown.claims && shares(shown.key, piece.key.length);
  return endsMidWord || likenessOf(piece, shown) >= least;
}
