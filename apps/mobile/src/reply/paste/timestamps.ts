/**
 * Timestamps are recognised by shape and never parsed, so the order of day and month, the calendar
 * and the words for months and times of day do not matter.
 */

const LONGEST_STAMP = 56;
const MOST_WORDS = 7;

// Arabic, Persian, the Indic scripts, Thai, Lao, Burmese, Khmer and full width.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯๐-๙໐-໙၀-၉០-៩０-９]/g;
const NUMBER = /\d+/g;
const WORD = /[^\d\s.,،、，:：/()（）+-]+/g;

const CLOCK = /(^|\D)\d{1,2}(?:[:：]| ?h ?)\d\d(?::\d\d(?:\.\d{3})?| min \d\d s)?(?!\d)/;
// Tried second, and from the right, since 04.01.27 is a date of the same shape.
const DOTTED_CLOCK = /^(.*[^\d.]|)\d{1,2}\.\d\d(?:\.\d\d)?(?![\d.])/;
const OPENS_WITH_NUMBER = /^(?:[^\s -~]{1,6} ?)?\d/;

/** A `full` stamp has a day, a month, a year and a time, and does not read as a sentence. */
export type StampKind = 'full' | 'dated' | 'time';

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;
const withPlainDigits = (text: string) => text.replace(OTHER_DIGITS, '0');

export function stampKind(text: string): StampKind | null {
  if (text === '' || text.length > LONGEST_STAMP) return null;
  const stamp = withPlainDigits(text);
  const clock = [CLOCK, DOTTED_CLOCK].find(pattern => pattern.test(stamp));
  if (!clock) return null;
  const date = stamp.replace(clock, '$1 ');
  const numbers = count(date, NUMBER);
  const words = count(date, WORD);
  if (words > MOST_WORDS) return null;
  if (numbers === 0) return 'time';
  const isFull = numbers === 3 && words <= 4 && OPENS_WITH_NUMBER.test(stamp) && !CLOCK.test(date);
  return isFull ? 'full' : 'dated';
}

/** A time with nothing beside it but, perhaps, AM or its like. */
export function isClockTime(text: string): boolean {
  return stampKind(text) === 'time' && count(withPlainDigits(text), WORD) <= 2;
}

/** A date with its year, and perhaps its weekday. */
export function isDate(text: string): boolean {
  if (text.length > LONGEST_STAMP) return false;
  const date = withPlainDigits(text);
  const numbers = count(date, NUMBER);
  const hasYear = numbers === 3 || (numbers === 2 && /\d{4}/.test(date));
  return hasYear && count(date, WORD) <= 4 && !CLOCK.test(date);
}

/** The numbers and separators of a stamp, which are the same throughout one export. */
export function stampShape(text: string): string {
  return withPlainDigits(text).replace(NUMBER, '0').replace(WORD, '').replace(/\s/g, '');
}
