import { enclose, gapAcross } from '../geometry';
import { confidenceOf, countLetters, textOf, type Line, type Word } from '../page';
import { median, perCharacter, quantile } from '../statistics';
import { CLOCK } from './wording';

export type Run = Line & Word; // A line, or the part of one that is set in one type.
export type Type = Pick<Word, 'size' | 'strength'>;

const SMALLER = { slightly: 0.93, clearly: 0.88, much: 0.8, far: 0.72 }; // `slightly` is one pixel.
const FAINTER = { slightly: 0.92, clearly: 0.8, far: 0.72 }; // White on a colour is `slightly`.
export const CONFIDENCE = { junk: 0.45, legible: 0.6, sure: 0.75, certain: 0.9 };
export const LONGEST_SCRAP = 7; // The letters that a misread time and its ticks come to.
const STRAY_SYMBOLS = /^(?!.\d|\d€)(?=.{1,2}$|\W{3}$).*[£€@*®©™°§¢¥«»~^_=>{}\\/“”"+]/;
const TEXT = /...|^(?:[Iia]|[?!]+|\p{L}\p{Ll}|[:;].)$/u; // Three characters, or a short word.

export function typeOf(parts: Word[]): Type {
  const all = (key: keyof Type) => perCharacter(parts, part => part[key]);
  return { size: median(all('size')), strength: quantile(all('strength'), 0.75) };
}
export const isSmaller = (type: Type, than: Type, by: keyof typeof SMALLER = 'clearly') =>
  type.size < than.size * SMALLER[by];
export const isFainter = (type: Type, than: Type, by: keyof typeof FAINTER = 'clearly') =>
  type.strength < than.strength * FAINTER[by];
export const isLegible = (text: Pick<Word, 'confidence'>) => text.confidence >= CONFIDENCE.legible;
export const isSure = ({ confidence }: Word) => confidence >= CONFIDENCE.sure;

/** Leaves out the odd character or two that an icon or an emoji reads as. */
function toRuns(line: Line, all: Word[]): Run[] {
  const isTall = (word: Word) => word.text.length === 1 && isSmaller(typeOf(all), word, 'far');
  const isText = (word: Word) => (isLegible(word) || TEXT.test(word.text)) && !isTall(word);
  const clean = all.filter(w => w.confidence > CONFIDENCE.certain || !STRAY_SYMBOLS.test(w.text));
  const words = clean.slice(clean.findIndex(isText), clean.findLastIndex(isText) + 1);
  const [text, confidence] = [textOf(words), confidenceOf(words)];
  return text ? [{ ...line, ...enclose(words), ...typeOf(words), words, text, confidence }] : [];
}

/** Parts a line from a time in other type at either end, and drops the ticks beyond that. */
export function runsOf(line: Line): Run[] {
  for (const [at, word] of [...line.words.entries()].reverse()) {
    const halves = [line.words.slice(0, at), line.words.slice(at + 1)];
    for (const [prose = [], past = []] of [halves, halves.toReversed()]) {
      if (!/\d\d/.test(word.text) || countLetters(textOf(past)) >= LONGEST_SCRAP) continue;
      const isSpaced = CLOCK.test(word.text) && gapAcross(word, enclose(prose)) > word.size / 2;
      const by = isSpaced || isFainter(word, typeOf(prose)) ? 'slightly' : 'far';
      if (isSmaller(word, typeOf(prose), by)) return [prose, [word]].flatMap(w => toRuns(line, w));
    }
  }
  return toRuns(line, line.words);
}
