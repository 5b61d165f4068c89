import { enclose } from '../geometry';
import { confidenceOf, countLetters, textOf, type Line, type Word } from '../page';
import { median, perCharacter, ratio } from '../statistics';
import { couldBeClock, isStamp } from './app-wording';
import { mendLookAlikes } from './spelling';

/** A line, or the part of one that is set in one style. */
export interface Run extends Line {
  text: string;
  confidence: number;
  size: number;
  contrast: number;
}

/** Icons and emoji read as a character or two, with less confidence than this. */
const SCRAP = { longest: 2, confidence: 0.6 };
/** Ratios between a short word and the rest of its line. */
const SAME_STYLE = 0.85;
const TALLEST_LETTER = 1.3;
const SURE_SYMBOL = 0.9;
const LONGEST_STAMP_WORDS = 4;
/** Shares of the size and contrast of the text before it. */
const STAMP = { size: 0.88, contrast: 0.8 };
const UNREAD_STAMP = { size: 0.85, contrast: 0.7, longest: 12 };

function toRun(line: Line, words: Word[]): Run {
  return {
    ...line,
    ...enclose(words),
    words,
    text: mendLookAlikes(textOf(words)),
    confidence: confidenceOf(words),
    size: median(perCharacter(words, word => word.size)),
    contrast: median(perCharacter(words, word => word.contrast)),
  };
}

const STRAY_SYMBOLS = /^[€@*®©™°§¢¥«»~^_=<>{}\\]+$/;
const PLAIN_STROKE = /^[|Iia?!]$/;
const TWO_LETTERS = /^\p{L}\p{Ll}$/u;

/** Confidence says little about so short a word, so its likeness to the longer ones comes first. */
function isScrap({ text, confidence, size, contrast }: Word, prose: Run): boolean {
  if (text.length > SCRAP.longest) return false;
  if (prose.words.length > 0) {
    if (text.length === 1 && text !== 'a' && size > prose.size * TALLEST_LETTER) return true;
    const likeness = Math.min(ratio(size, prose.size), ratio(contrast, prose.contrast));
    if (TWO_LETTERS.test(text) && likeness > SAME_STYLE) return false;
  }
  return confidence < SCRAP.confidence && !PLAIN_STROKE.test(text);
}

function isTrailingStamp(tail: Run, head: Run): boolean {
  const [size, contrast] = [tail.size / head.size, tail.contrast / head.contrast];
  if (isStamp(tail.text)) return size < STAMP.size || contrast < STAMP.contrast;
  if (couldBeClock(tail.text)) return size < UNREAD_STAMP.size;
  return (
    tail.text.length <= UNREAD_STAMP.longest &&
    size < UNREAD_STAMP.size &&
    contrast < UNREAD_STAMP.contrast
  );
}

/** Trims what icons left at either end, and parts a line from a time set small at its end. */
export function runsOf(line: Line): Run[] {
  const prose = toRun(
    line,
    line.words.filter(word => word.text.length > SCRAP.longest)
  );
  const isText = (word: Word) => !isScrap(word, prose);
  const words = line.words
    .slice(line.words.findIndex(isText), line.words.findLastIndex(isText) + 1)
    .filter(word => !STRAY_SYMBOLS.test(word.text) || word.confidence > SURE_SYMBOL);
  if (countLetters(textOf(words)) === 0) return [];
  for (let cut = Math.max(1, words.length - LONGEST_STAMP_WORDS); cut < words.length; cut += 1) {
    const [head, tail] = [toRun(line, words.slice(0, cut)), toRun(line, words.slice(cut))];
    const opening = toRun(line, words.slice(cut, cut + 1));
    if (isTrailingStamp(tail, head) && isTrailingStamp(opening, head)) return [head, tail];
  }
  return [toRun(line, words)];
}
