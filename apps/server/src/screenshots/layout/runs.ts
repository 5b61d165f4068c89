import { enclose, gapAcross } from '../geometry';
import { confidenceOf, countLetters, textOf, type Line, type Word } from '../page';
import { median, perCharacter, quantile } from '../statistics';
import { mendLookAlikes } from './spelling';
import { CLOCK } from './wording';

/** A line, or the part of one that is set in one type. */
export type Run = Line & Word;
export type Type = Pick<Word, 'size' | 'strength'>;

/** A symbol or two, unless with a number. */
const STRAY_SYMBOLS = /^(?!.\d|\d€)(?=.{1,2}$|\W{3}$).*[£€@*®©™°§¢¥«»~^_=>{}\\/“”"+]/;
const SHORT_WORD = /^(?:[|Iia]|[?!]+|\p{L}\p{Ll}|[:;].)$/u;

export function typeOf(parts: Word[]): Type {
  const all = (key: keyof Type) => perCharacter(parts, part => part[key]);
  return { size: median(all('size')), strength: quantile(all('strength'), 0.75) };
}
export const isSmaller = (type: Type, than: Type, by = 0.88) => type.size < than.size * by;
export const isFainter = (type: Type, than: Type, by = 0.8) => type.strength < than.strength * by;
export const isLegible = ({ confidence }: Word) => confidence >= 0.6;
export const isSure = ({ confidence }: Word) => confidence >= 0.75;

/** Leaves out the odd character or two that an icon or an emoji reads as. */
function toRuns(line: Line, all: Word[]): Run[] {
  const isTall = (word: Word) => word.text.length === 1 && isSmaller(typeOf(all), word, 0.7);
  const isText = (word: Word) =>
    word.text.length > 2 || ((isLegible(word) || SHORT_WORD.test(word.text)) && !isTall(word));
  const clean = all.filter(word => word.confidence > 0.9 || !STRAY_SYMBOLS.test(word.text));
  const words = clean.slice(clean.findIndex(isText), clean.findLastIndex(isText) + 1);
  const [text, confidence] = [mendLookAlikes(textOf(words)), confidenceOf(words)];
  return text ? [{ ...line, ...enclose(words), ...typeOf(words), words, text, confidence }] : [];
}

/** Parts a line from a time that is set apart at one end, and drops the ticks beyond that. */
export function runsOf(line: Line): Run[] {
  for (const [at, word] of [...line.words.entries()].reverse()) {
    const halves = [line.words.slice(0, at), line.words.slice(at + 1)];
    const prose = halves.find((half, side) => {
      if (!/\d\d/.test(word.text) || countLetters(textOf(halves[1 - side] ?? [])) > 6) return false;
      const isSpaced = CLOCK.test(word.text) && gapAcross(word, enclose(half)) > word.size / 2;
      return isSmaller(word, typeOf(half), isSpaced || isFainter(word, typeOf(half)) ? 0.93 : 0.76);
    });
    if (prose) return [...toRuns(line, prose), ...toRuns(line, [word])];
  }
  return toRuns(line, line.words);
}
