import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export const timeLabel = (instant: string | Date) => format(instant, 'h:mm aaa');

export const fullDateLabel = (instant: string) =>
  `${format(instant, 'd MMM yyyy')}, ${timeLabel(instant)}`;

export function dayLabel(instant: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return format(instant, 'EEEE');
  return format(instant, isSameYear(instant, now) ? 'd MMMM' : 'd MMMM yyyy');
}

/** How long ago, in as few characters as a row has room for. */
export function recencyLabel(instant: string, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  const days = differenceInCalendarDays(now, instant);
  if (minutes < 1) return 'Now';
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h`;
  return days < 7 ? `${days} d` : format(instant, 'd MMM');
}
