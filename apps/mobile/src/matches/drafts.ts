import { fitChat, type Tone } from '@wingline/contracts';

import { blankDraft, EMPTY_ROW, type Prefill } from '../forms';
import { threadOf } from '../sessions';
import type { Match, Session, SessionInput } from '../storage';

type MatchFields = Partial<Pick<SessionInput, 'matchId' | 'context' | 'continuesChat'>>;

/** A match's notes replace the previous match's. Text typed for no one in particular is kept. */
export function switchMatch(input: SessionInput, match: Match | null): MatchFields {
  const matchId = match?.id ?? null;
  if (matchId === input.matchId) return {};
  const notes = match?.notes ?? '';
  const typed = input.matchId ? '' : (input.context?.trim() ?? '');
  const context = notes.includes(typed) ? notes : `${notes}\n${typed}`.trim();
  return { matchId, context: context || null, continuesChat: false };
}

/** A session that had no match keeps its input as it was. */
export function assignSession(session: Session, match: Match | null): MatchFields {
  return session.matchId ? switchMatch(session, match) : { matchId: match?.id ?? null };
}

/** Reply, ready for a match's answer. The chat so far is read from their sessions when sending. */
export function continueWithMatch(match: Match, tone: Tone): Prefill {
  const blank = blankDraft('reply', tone);
  return {
    draft: { ...blank, ...switchMatch(blank, match), inputMode: 'text', continuesChat: true },
  };
}

/** With no match to hold the thread, the session's own lines become the first rows. */
export function continueSession(session: Session, match: Match | undefined): Prefill {
  if (match) return continueWithMatch(match, session.tone);
  const messages = [...fitChat(threadOf([session])).messages, EMPTY_ROW];
  const { context, tone } = session;
  return { draft: { ...blankDraft('reply', tone), inputMode: 'text', messages, context } };
}
