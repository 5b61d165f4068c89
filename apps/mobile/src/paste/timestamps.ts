/**
 * Timestamps are recognised by shape and never parsed, so the order of day and month, the calendar
 * and the words for months and times of day do not matter.
 */

const LONGEST_STAMP = 56;
const MOST_WORDS = 7;

// Arabic, Persian, the Indic scripts, Thai, Lao, Burmese, Khmer and full width.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯๐-๙໐-໙၀-၉០-៩０-９]/g;
const WORD = /[^\d\s.,،、，:：/()（）+-]+/g;

const CLOCK = /(^|\D)\d{1,2}(?:[:：]| ?h ?)\d\d(?::\d\d(?:\.\d{3})?| min \d\d s)?(?!\d)/;
// Tried second, and from the right, since 04.01.27 is a date of the same shape.
const DOTTED_CLOCK = /^(.*[^\d.]|)\d{1,2}\.\d\d(?:\.\d\d)?(?![\d.])/;

const NUMERIC_DATE = String.raw`\d{1,4}[./年년-] ?\d\d?[./月월-] ?\d{1,4}`;
const WORDED_DATE = String.raw`(?:\d\d?\D{3,20}|[^\d\s]{3,10} \d\d?,? )\d{4}|\d\d?[/-]\D{3,5}[/-]\d\d`;
const HAS_DATE = new RegExp(`${NUMERIC_DATE}|${WORDED_DATE}`);
// What comes before the date of a full stamp is at most AM or its like.
const OPENS_WITH_DATE = new RegExp(
  String.raw`^(?:[^\s -~]{1,6} ?)?(?: \D{0,9})?(?:${HAS_DATE.source})`
);

/** A `full` stamp has a day, a month, a year and a time, and does not read as a sentence. */
export type StampKind = 'full' | 'dated' | 'time';

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;
const withPlainDigits = (text: string) => text.replace(OTHER_DIGITS, '0');

export function stampKind(text: string): StampKind | null {
  if (text === '' || text.length > LONGEST_STAMP) return null;
  const stamp = withPlainDigits(text);
  const clock = CLOCK.test(stamp) ? CLOCK : DOTTED_CLOCK;
  const date = stamp.replace(clock, '$1 ');
  if (date === stamp || count(date, WORD) > MOST_WORDS) return null;
  if (OPENS_WITH_DATE.test(date) && !CLOCK.test(date)) return 'full';
  return /\d/.test(date) ? 'dated' : 'time';
}

export function opensWithClock(stamp: string): boolean {
  return /^\D{0,8}\d\d?[:.]\d\d(?![\d.])/.test(withPlainDigits(stamp));
}

/** A time with nothing beside it but, perhaps, AM or its like. */
export function isClockTime(text: string): boolean {
  return stampKind(text) === 'time' && count(withPlainDigits(text), WORD) <= 2;
}

export function hasDate(text: string): boolean {
  return HAS_DATE.test(withPlainDigits(text));
}

/** A date with its year, and perhaps its weekday. */
export function isDate(text: string): boolean {
  if (text.length > LONGEST_STAMP) return false;
  const date = withPlainDigits(text);
  return hasDate(date) && count(date, WORD) <= 4 && !CLOCK.test(date) && !/["?!]/.test(date);
}

/** The numbers and separators of a stamp, which are the same throughout one export. */
export function stampShape(text: string): string {
  return withPlainDigits(text).replace(/\d+/g, '0').replace(WORD, '').replace(/\s/g, '');
}
