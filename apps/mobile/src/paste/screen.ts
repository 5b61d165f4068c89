/** Text selected from a screenshot or a window holds the app's furniture among the messages. */

import { sampleOf, shapePattern, type Line } from './lines';
import { AGE, isCapitalised, readsAsName, senderNamed } from './speakers';
import { followsClosely, hasOddMinute } from './stamps';
import { AT, CLOCK, WEEKDAYS } from './wording/calendar';
import * as wording from './wording/screens';

// A line's weight runs from 0, for what people often type, to SURE, for what only an app writes.
const [LIKELY, SURE] = [2, 3];
type Kind = 'notice' | 'hint' | 'receipt' | 'stamp' | 'weekday' | 'clock';

const LONE_STAMP = shapePattern('[-—–=•·[ ]{0,40}[§¤][-—–=•·\\] ]{0,40}$');
const PLAN = new RegExp(`^${WEEKDAYS}(?:,? (?:${AT} )?${CLOCK})?$`, 'i');

export const isLoneStamp = (line: Line) => LONE_STAMP.test(line.shape);
const matchNamedIn = ({ text }: Line) => wording.MATCHED.exec(text)?.slice(1).find(isCapitalised);

/** What a line would be if an app wrote it. */
export function furnitureOf(line?: Line): { kind: Kind; weight: number } | null {
  if (!line) return null;
  const { text, stamp } = line;
  const hasTime = stamp && stamp.gives !== 'day';
  if (isLoneStamp(line)) {
    if (stamp?.gives === 'time') return { kind: 'clock', weight: 0 };
    if (hasTime && hasOddMinute(text)) return { kind: 'stamp', weight: SURE };
    if (PLAN.test(text)) return { kind: 'weekday', weight: 0 };
    return {
      kind: 'stamp',
      weight: hasTime && isCapitalised(text.charAt(0)) ? LIKELY + Number(/ [AP]M$/.test(text)) : 0,
    };
  }
  if (wording.RECEIPT.test(line.shape)) {
    return {
      kind: 'receipt',
      weight: hasTime ? SURE : Number(/Delivered|^[A-Z].* ago/.test(text)) * LIKELY,
    };
  }
  if (wording.TYPING_HINT.test(text)) return { kind: 'hint', weight: LIKELY };
  if (matchNamedIn(line)) return { kind: 'notice', weight: SURE };
  return wording.SCREEN_NOTICE.test(text) ? { kind: 'notice', weight: LIKELY } : null;
}

const [LONGEST_HEADER, LONGEST_FOOTER] = [14, 50];
const BETWEEN_ARROWS = /^(?:[<‹←〈] ?(?:\d{1,3} )?)?(.{0,60}?)(?: ?[>›〉])?$/;
const INITIALS_OR_HANDLE = /^[A-Z]{1,2}$|^@?[a-z\d]{1,20}[._][a-z\d._]{1,20}$/;

/** The status bar, name and tabs that open a screen. A name counts only beside other furniture. */
export function headerOf(lines: readonly Line[]): { end: number; title: string | null } {
  let end = 0;
  let title: string | null = null;
  for (const { index, text } of lines.slice(0, LONGEST_HEADER)) {
    const kind = furnitureOf(lines[index])?.kind;
    if (kind === 'receipt' || (kind === 'clock' && title)) break;
    if (kind && kind !== 'clock') return { end: title || end ? index : 0, title };
    const name = BETWEEN_ARROWS.exec(text)?.[1] ?? '';
    const isChrome = kind === 'clock' || wording.CHROME.test(text.replace(/^\d\d?:\d\d /, ''));
    if (!isChrome && !INITIALS_OR_HANDLE.test(text) && name !== title) {
      const isName = [name, name.split(/[ ,]/)[0] ?? ''].every(readsAsName) && isCapitalised(name);
      if (title || !isName || senderNamed(name)) break;
      title = name.replace(AGE, '');
    }
    if (isChrome || end > 0 || name !== text) end = index + 1;
  }
  return { end, title: end > 0 ? title : null };
}

/** Where the typing box starts, with its buttons or the keyboard. */
function footerStart(lines: readonly Line[]): number {
  const hints = lines.slice(-LONGEST_FOOTER).filter(line => furnitureOf(line)?.kind === 'hint');
  const hint = hints.pop()?.index || lines.length;
  const below = lines.slice(hint + 1).map(line => line.text);
  const isKeyboard = below.filter(text => wording.KEYBOARD.test(text)).length > 1;
  const belongs = (text: string) =>
    wording.CHROME.test(text) || (isKeyboard && !/[a-z]{3} [a-z]{3}/.test(text));
  return below.every(belongs) ? hint - Number(lines[hint - 1]?.text === 'GIF') : lines.length;
}

const SPOKEN = `(?<! (?:${AT}|by|around|until|till?|after|before|is|the|or))`;
const BUBBLE_TIME = new RegExp(`(?:^|${SPOKEN} )(?=.*:)${CLOCK}(?: ?${wording.TICKS})?$`, 'i');
const bubbleTimeOf = ({ text }: Line) => BUBBLE_TIME.exec(text.slice(-30))?.[0] ?? '';

/** Gives what a person wrote on each line, which is all of it unless the paste is a screen's. */
export function withoutFurniture(lines: readonly Line[]) {
  const { end, title } = headerOf(lines);
  const sample = sampleOf(lines);
  const times = sample.map(bubbleTimeOf).filter(Boolean);
  const timesBubbles =
    times.length * 4 >= sample.length - end &&
    times.some(hasOddMinute) &&
    times.some((time, n) => followsClosely(times[n - 1], time));

  // A line such as "Sent" can tip the balance, but such lines never add up to a screen.
  const found = sample.slice(end).flatMap(line => furnitureOf(line) ?? []);
  const tips = found.some(({ kind, weight }) => !weight && kind !== 'clock' && kind !== 'weekday');
  const evidence = found.reduce(
    (sum, { weight }) => sum + weight,
    title ? end - 1 : Math.sign(end)
  );
  if (!timesBubbles && evidence + Number(tips) < SURE) {
    return { title: null, typedIn: (line: Line) => line.text };
  }

  const footer = footerStart(lines);
  const timesDays = sample.some(line => isLoneStamp(line) && furnitureOf(line)?.weight === SURE);
  const typedIn = (line: Line) => {
    const { index, text, stamp } = line;
    if (index < end || index >= footer) return '';
    const kind = furnitureOf(line)?.kind;
    if (!kind) return timesBubbles ? text.slice(0, text.length - bubbleTimeOf(line).length) : text;
    // "7:30" and "Friday" are messages unless this screen writes its own stamps that way.
    const isDay = stamp?.gives === 'day' && kind !== 'receipt' && kind !== 'notice';
    if (isDay && (timesDays || /^[\d/-]{3,5}$|^[a-z]\D*$/.test(text))) return text;
    if ((kind !== 'clock' && kind !== 'weekday') || hasOddMinute(text)) return '';
    if (timesBubbles) return furnitureOf(lines[index + 1])?.kind === 'clock' ? text : '';
    if (isDay) return lines[index - 1]?.text.endsWith('?') ? text : '';
    return (kind === 'clock' ? /[^M]$/ : / at |^[a-z]/).test(text) ? text : '';
  };
  return { title: title ?? sample.map(matchNamedIn).find(Boolean) ?? null, typedIn };
}
