import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export const timeLabel = (instant: string) => format(instant, 'h:mm aaa');

export const fullDateLabel = (instant: string) =>
  `${format(instant, 'd MMM yyyy')}, ${timeLabel(instant)}`;

export function dayLabel(instant: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return format(instant, 'EEEE');
  return format(instant, isSameYear(instant, now) ? 'd MMMM' : 'd MMMM yyyy');
}

export function recencyLabel(instant: string, now: Date): string {
  const minutesAgo = differenceInMinutes(now, instant);
  if (minutesAgo === 0) return 'Just now';
  if (minutesAgo > 0 && minutesAgo < 60) return `${minutesAgo} min ago`;
  return differenceInCalendarDays(now, instant) === 0 ? timeLabel(instant) : dayLabel(instant, now);
}
