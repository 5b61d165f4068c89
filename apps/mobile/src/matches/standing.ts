import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { linesOf } from '../sessions';
import type { Match, Session } from '../storage';
import { daysUntil } from './date/plannedDate';

export const LONG_WAIT_DAYS = 3;

export const STANDINGS = [
  'Your turn',
  'Date planned',
  'Waiting on them',
  'On hold',
  'Archived',
] as const;
export type Standing = (typeof STANDINGS)[number];

export const awaitsDateNews = ({ date, archived, underage }: Match, now: Date) =>
  !!date && !date.followedUp && !archived && !underage && daysUntil(date, now) < 0;

export function standingOf(match: Match, now: Date): Standing {
  if (match.archived) return 'Archived';
  if (match.underage) return 'On hold';
  if (match.date && daysUntil(match.date, now) >= 0) return 'Date planned';
  const wroteLast = match.chat.at(-1)?.sender === 'me' && !awaitsDateNews(match, now);
  return wroteLast ? 'Waiting on them' : 'Your turn';
}

export function daysWaiting(match: Match, now: Date): number {
  if (!match.chatAt || standingOf(match, now) !== 'Waiting on them') return 0;
  const sinceDate = match.date ? -daysUntil(match.date, now) : Infinity;
  return Math.min(differenceInCalendarDays(now, match.chatAt), sinceDate);
}

/** Whether the user has already taken a line to restart this chat. `sessions` are the match's. */
export function hasFollowedUp(match: Match, [newest]: readonly Session[]): boolean {
  const taken = newest?.batches.filter(({ number }) =>
    linesOf(newest, number).some(line => line.copied || line.sent)
  );
  const answeredNoOne =
    newest?.kind === 'reply' && (newest.messages.at(-1) ?? match.chat.at(-2))?.sender === 'me';
  return !!taken?.some(({ goal }) => goal === 'revive' || goal === 'letDown' || answeredNoOne);
}

export const describeMatch = ({ app, createdAt }: Match) =>
  [app, `since ${format(createdAt, 'd MMM')}`].filter(Boolean).join(' · ');
