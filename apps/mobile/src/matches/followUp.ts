import { differenceInDays } from 'date-fns/differenceInDays';

import type { Match, Session } from '../storage';
import { daysWaiting, LONG_WAIT_DAYS } from './standing';

/** A line that was sent, or that was copied and may have been. */
const takenLine = ({ suggestions, copiedLineId }: Session) =>
  suggestions.find(line => line.sent || line.id === copiedLineId);

/** Whether the chat ends on a line of this session that restarted it, ended it or answered no one. */
function endsOnLastWord({ chat, chatAt }: Match, session: Session): boolean {
  const line = takenLine(session);
  const isAtEnd = line?.sent
    ? chat.at(-1)?.sources.includes(session.id)
    : session.createdAt > (chatAt ?? '');
  const goal = session.batches.find(({ number }) => number === line?.batch)?.goal;
  const answered = chat.at(line?.sent ? -2 : -1);
  return !!isAtEnd && (goal === 'revive' || goal === 'letDown' || answered?.sender === 'me');
}

/** Whether the chat ends on two messages of the user's, a day or more apart. */
function wroteAgain({ chat, chatAt, filed }: Match): boolean {
  const earlier = chat.at(-2);
  const seen = earlier?.sender === 'me' && filed.find(({ id }) => earlier.sources.includes(id));
  return !!seen && !!chatAt && differenceInDays(chatAt, seen.createdAt) >= 1;
}

/** A long wait is offered one follow-up, then letting go. `sessions` are the match's, newest first. */
export function longWaitOffer(match: Match, sessions: readonly Session[], now: Date) {
  if (daysWaiting(match, now) < LONG_WAIT_DAYS) return null;
  const session = sessions.find(takenLine);
  if (!session || !endsOnLastWord(match, session)) return wroteAgain(match) ? 'letGo' : 'followUp';
  // They have had no time to answer a line that was only just copied.
  const isFresh = session.copiedLineId && differenceInDays(now, session.createdAt) < LONG_WAIT_DAYS;
  return isFresh ? null : 'letGo';
}
