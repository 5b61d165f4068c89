/** Stamps are recognised by shape and never parsed, so date order and calendar do not matter. */

import { CLOCK, DAY, DAY_AND_CLOCK, DAY_WORD, maskCalendar } from './wording/calendar';

export interface Stamp {
  text: string;
  start: number;
  /** `full` is a day, a month, a year and a time. `dated` is a time with less of a date. */
  gives: 'day' | 'time' | 'dated' | 'full';
}

const LONGEST_HEADING = 160;
const MOST_WORDS = 7;

// Arabic, Persian, the Indic scripts, Thai, Lao, Burmese, Khmer and full width.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯๐-๙໐-໙၀-၉០-៩０-９]/g;
const WORD = /[^\d\s.,،、，:：/()（）+-]+/g;
const ANY_CLOCK = /(^|\D)\d{1,2}(?:[:：]| ?h ?)\d\d(?::\d\d(?:\.\d{3})?| min \d\d s)?(?!\d)/;
// Tried second, and from the right, since 04.01.27 is a date of the same shape.
const DOTTED_CLOCK = /^(.*[^\d.]|)\d{1,2}\.\d\d(?:\.\d\d)?(?![\d.])/;
const FULL_DATE = new RegExp(
  String.raw`^(?:${DAY_WORD},? |[^\s -~]{1,6} ?)?(?: \D{0,9})?(?:\d{1,4}[./年년-] ?\d\d?[./月월-] ?\d|(?:\d\d?\D{3,20}|[^\d\s]{3,10} \d\d?,? )\d{4}|\d\d?[/-]\D{3,5}[/-]\d\d)`
);

function whatItGives(stamp: string): Stamp['gives'] | null {
  const date = stamp.replace(ANY_CLOCK.test(stamp) ? ANY_CLOCK : DOTTED_CLOCK, '$1 ');
  if (date === stamp || (date.match(WORD)?.length ?? 0) > MOST_WORDS) return null;
  if (FULL_DATE.test(date) && !ANY_CLOCK.test(date)) return 'full';
  return /\d/.test(date) || ENDS_IN_DAY.test(date.split(/[ ,]/)[0] ?? '') ? 'dated' : 'time';
}

// Where punctuation shows its end, a stamp may hold words of any language. A bare one may not.
const FENCED = /^(?:[^:,\t[(]|:\d|,[ \d]){4,56}?(?= [-–] )/;
const BRACKETED = /(?<=\[)(?=[^\]]{0,20}\d)[^\]]{4,56}(?=\])|^[^\t]{4,16}(?=\t\D)/;
const BARE = new RegExp(`(?<!\\d)(?:${DAY_AND_CLOCK}|${CLOCK})`, 'i');
const ENDS_IN_DAY = new RegExp(`(?<!\\S)${DAY}(?=[-—–= ]{0,40}$)`, 'i');

/** The first stamp on a line. */
export function stampIn(line: string): Stamp | null {
  const text = maskCalendar(line.slice(0, LONGEST_HEADING).replace(OTHER_DIGITS, '0'));
  const find = (pattern: RegExp, judge = whatItGives) => {
    const found = pattern.exec(text);
    const gives = found && judge(found[0]);
    return gives && { text: found[0], start: found.index, gives };
  };
  if (!/\d/.test(text)) return find(ENDS_IN_DAY, () => 'day');
  const fenced = find(FENCED);
  if (fenced?.gives === 'full') return fenced;
  const [bracketed, bare] = [find(BRACKETED), find(BARE)];
  if (bare && (!bracketed || (bare.start === 0 && bracketed.start > 0))) return bare;
  return bracketed ?? find(ENDS_IN_DAY, () => 'day');
}

/** The numbers and separators of a stamp, which are the same throughout one export. */
export const patternOf = (stamp = '') =>
  stamp.replace(/\d+/g, '0').replace(WORD, '').replace(/\s/g, '');

/** An export gives the whole date, and gives it first. Copying from the screen does not. */
export const isExported = ({ gives, text }: Stamp) =>
  gives === 'full' && !/^\D{0,8}\d\d?[:.]\d\d(?![\d.])/.test(text);

export const hasSeconds = (stamp = '') => /.{6}\d[:.]\d\d[:.]\d\d(?!\d)/.test(stamp);

/** People arrange to meet at round times, so a minute such as 7:02 was written by an app. */
export const hasOddMinute = (stamp = '') => /\d[:.h][0-5][1-46-9](?![\d.])/.test(stamp);

/** Whether one clock time is under ten minutes after another, as in a run of messages. */
export function followsClosely(earlier = '', later = ''): boolean {
  const [from = NaN, to = NaN] = [earlier, later].map(stamp => {
    const [, hours, minutes] = /(\d\d?)[:.h](\d\d)(?![\d.])/.exec(stamp) ?? [];
    return (Number(hours) % 12) * 60 + Number(minutes);
  });
  return (to - from + 720) % 720 < 10;
}
