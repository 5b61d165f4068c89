import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { Match } from '../storage';
import { daysUntil, startOf, upcomingDate } from './date/plannedDate';

export const LONG_WAIT_DAYS = 3;

const STANDINGS = ['Your turn', 'Date planned', 'Waiting on them', 'On hold', 'Archived'] as const;
export type Standing = (typeof STANDINGS)[number];

export const awaitsDateNews = ({ date, archived, underage }: Match, now: Date) =>
  !!date && !date.followedUp && !archived && !underage && daysUntil(date, now) < 0;

function standingOf(match: Match, now: Date): Standing {
  if (match.archived) return 'Archived';
  if (match.underage) return 'On hold';
  if (upcomingDate(match, now)) return 'Date planned';
  const wroteLast = match.chat.at(-1)?.sender === 'me' && !awaitsDateNews(match, now);
  return wroteLast ? 'Waiting on them' : 'Your turn';
}

/** In the order of the Matches tab: by standing, then the soonest date or the latest message. */
export function byStanding(matches: readonly Match[], now: Date) {
  return matches
    .map(match => {
      const standing = standingOf(match, now);
      const date = standing === 'Date planned' && match.date;
      const rank = date ? startOf(date).getTime() : -Date.parse(match.chatAt ?? match.createdAt);
      return { match, standing, rank };
    })
    .sort(
      (a, b) => STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing) || a.rank - b.rank
    );
}

export function daysWaiting(match: Match, now: Date): number {
  if (!match.chatAt || standingOf(match, now) !== 'Waiting on them') return 0;
  const sinceDate = match.date ? -daysUntil(match.date, now) : Infinity;
  return Math.min(differenceInCalendarDays(now, match.chatAt), sinceDate);
}

export const lastLineOf = ({ chat }: Match): string => {
  const last = chat.at(-1);
  return last ? `${last.sender === 'me' ? 'You: ' : ''}${last.text}` : 'No messages yet';
};

export const describeMatch = ({ app, createdAt }: Match) =>
  [app, `since ${format(createdAt, 'd MMM')}`].filter(Boolean).join(' · ');
