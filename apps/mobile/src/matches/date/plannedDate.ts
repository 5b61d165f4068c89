import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { timeLabel } from '../../sessions';
import type { Match, PlannedDate } from '../../storage';

const EVENING_HOUR = 17;
const CHECK_IN_HOURS = 3;
const LONGEST_HOURS = 6;
// Without am or pm, "7" is the evening and "10" the morning.
const EARLIEST_HOUR = 10;

type When = Pick<PlannedDate, 'day' | 'time'>;

export const startOf = ({ day, time }: When) => parseISO(`${day}T${time ?? '00:00'}`);

/** A date that runs past midnight is still tonight's. */
export function daysUntil(date: When, now: Date): number {
  const start = startOf(date);
  const mayBeOn = start <= now && now < addHours(start, LONGEST_HOURS);
  return mayBeOn ? 0 : differenceInCalendarDays(start, now);
}

export const upcomingDate = ({ date }: Match, now: Date) =>
  date && daysUntil(date, now) >= 0 ? date : null;

export function whenLabel(date: When, now: Date): string {
  const start = startOf(date);
  const days = daysUntil(date, now);
  const today = start.getHours() >= EVENING_HOUR ? 'Tonight' : 'Today';
  const day =
    [today, 'Tomorrow'][days] ?? format(start, days > 0 && days < 7 ? 'EEEE' : 'EEE d MMM');
  return date.time ? `${day}, ${timeLabel(start)}` : day;
}

/** "7:30pm", "19.30" or "7", as HH:mm. Null if it is no time. */
export function parseTime(typed: string): string | null {
  const [, hourText, minutes = '00', half] =
    /^(\d\d?)(?:[:.h]?([0-5]\d)|h)?(?:([ap])\.?m?\.?)?$/.exec(
      typed.toLowerCase().replace(/\s/g, '')
    ) ?? [];
  const written = Number(hourText);
  if (!hourText || written > (half ? 12 : 23)) return null;
  const isAfternoon = half ? half === 'p' : written < EARLIEST_HOUR && !hourText.startsWith('0');
  const hour = half || isAfternoon ? (written % 12) + (isAfternoon ? 12 : 0) : written;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export function messageForFriend({ name, app }: Match, date: PlannedDate): string {
  const start = startOf(date);
  const checkIn = timeLabel(addHours(start, CHECK_IN_HOURS));
  return [
    "I'm going on a date.",
    `Who: ${name}${app ? `, from ${app}` : ''}`,
    `Where: ${date.place || "I'll let you know"}`,
    `When: ${format(start, 'EEEE d MMMM')}, ${timeLabel(start)}`,
    `I'll check in by ${checkIn}. If you haven't heard from me, please call.`,
  ].join('\n');
}
