/** What a bubble does to its text: it adds a time, and wraps the words. */

import { SURE } from './furniture';
import { shapePattern, type Line } from './lines';
import { followsClosely, hasOddMinute } from './stamps';
import { AT, CLOCK } from './wording/calendar';
import { TICKS } from './wording/screens';

const SPOKEN = `(?<! (?:${AT}|by|around|until|till?|after|before|is|the|or))`;
const CLOSING_TIME = new RegExp(
  String.raw`(?:^|${SPOKEN} )(?=.*:)(?:edited )?\(?${CLOCK}\)?(?: ?${TICKS})?$`,
  'i'
);
const [BRACKETED, BARE] = [shapePattern(/\[§\] /.source), shapePattern('§ (?![-–])')];
const AS_AN_APP_WRITES = new RegExp(String.raw` [AP]M|${TICKS}$|\d{4}`);

/** Parts a line's words from the time that closes or opens it. */
export function splitTime({ text, shape, stamp }: Line): { words: string; time: string } {
  const opening = BRACKETED.exec(shape) ?? (stamp?.gives === 'full' ? BARE.exec(shape) : null);
  if (opening) return { words: shape.slice(opening[0].length).trim(), time: stamp?.text ?? '' };
  const time = CLOSING_TIME.exec(text.slice(-30))?.[0] ?? '';
  return { words: text.slice(0, text.length - time.length).trim(), time };
}

/** Whether each bubble has a time. The more other `signs` of a screen, the less is asked of the times. */
export function areTimed(lines: readonly Line[], signs: number): boolean {
  const times = lines.map(line => splitTime(line).time).filter(Boolean);
  const areApps =
    (signs > 0 && signs + times.length > SURE) ||
    times.every(time => AS_AN_APP_WRITES.test(time)) ||
    times.some((time, n) => followsClosely(times[n - 1], time));
  const areMany = times.length > 1 && times.length * 4 >= lines.length;
  return areMany && times.some(hasOddMinute) && areApps;
}

/** How many characters a full line of a phone's bubble holds. */
const [NARROWEST, WIDEST] = [24, 48];
const UNFINISHED = /(?:,| (?:an?|the|my|your|and|but|I))$/;

/**
 * The places of the lines that carry on the one above. A small first letter under a full line shows
 * that only if every other message has a capital, and one of those lines breaks off mid-phrase.
 */
export function wrappedIn(texts: readonly string[]): Set<number> {
  const width = texts.reduce((most, text) => Math.max(most, text.length), 0);
  const followsFullLine = (n: number) => {
    const [above = '', word = ''] = [texts[n - 1], texts[n]?.split(' ')[0]];
    return /[a-zI,]$/.test(above) && `${above} ${word}`.length > Math.max(NARROWEST, 0.85 * width);
  };
  const small = texts.flatMap((text, n) => (/^[a-zß-ÿа-я]/.test(text) ? n : []));
  const capitals = texts.filter(text => /^[A-ZÀ-ÞА-Я]/.test(text)).length;
  const isTelling = small.some(n => UNFINISHED.test(texts[n - 1] ?? ''));
  const wraps = width <= WIDEST && capitals > 1 && isTelling && small.every(followsFullLine);
  return new Set(wraps ? small : []);
}
