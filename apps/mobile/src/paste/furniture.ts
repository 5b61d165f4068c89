/** Furniture is what an app draws around and among messages: stamps, receipts, hints and notices. */

import { shapePattern, type Line } from './lines';
import { isCapitalised } from './speakers';
import { hasOddMinute } from './stamps';
import { AT, CLOCK, WEEKDAYS } from './wording/calendar';
import { STOCK_MESSAGE } from './wording/exports';
import { MATCHED, RECEIPT, SCREEN_NOTICE, TYPING_HINT } from './wording/screens';

// A line's weight runs from 0, for what people often type, to SURE, for what only an app writes.
const LIKELY = 2;
export const SURE = 3;
type Kind = 'notice' | 'hint' | 'receipt' | 'stamp' | 'weekday' | 'clock';

const LONE_STAMP = shapePattern('[-—–=•·[ ]{0,40}[§¤][-—–=•·\\] ]{0,40}$');
/** A weekday, a day, a month and a time in a language with no list: `sob., 2 sty, 21:03`. */
const UNLISTED_STAMP = shapePattern(/\S{2,4}[.,] \d\d?\.? \S{3,6} (?:\S{1,3} )?§$/.source);
const PLAN = new RegExp(`^${WEEKDAYS}(?:,? (?:${AT} )?${CLOCK})?$`, 'i');

export const isLoneStamp = (line: Line) => LONE_STAMP.test(line.shape);

export const matchNamedIn = ({ text }: Line) =>
  MATCHED.exec(text)
    ?.slice(1)
    .find(name => name && isCapitalised(name));

/** What a line would be if an app wrote it. */
export function furnitureOf(line?: Line): { kind: Kind; weight: number } | null {
  if (!line) return null;
  const { text, stamp, shape } = line;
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
  if (UNLISTED_STAMP.test(shape) && hasOddMinute(text)) return { kind: 'stamp', weight: LIKELY };
  if (RECEIPT.test(shape)) {
    return {
      kind: 'receipt',
      weight: hasTime ? SURE : Number(/Delivered|^[A-Z].* ago/.test(text)) * LIKELY,
    };
  }
  if (TYPING_HINT.test(text)) return { kind: 'hint', weight: LIKELY };
  if (matchNamedIn(line)) return { kind: 'notice', weight: SURE };
  const isNotice = SCREEN_NOTICE.test(text) || STOCK_MESSAGE.test(text);
  return isNotice ? { kind: 'notice', weight: LIKELY } : null;
}
