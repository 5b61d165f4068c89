import { fitChat, type Tone } from '@wingline/contracts';

import { blankDraft, EMPTY_ROW, threadOf, type Prefill } from '../generation';
import type { Draft, Match, Session } from '../storage';

/** What changes in a form when it is given a match. Nothing of the previous match is left in it. */
export function switchMatch(draft: Draft, match: Match | null): Partial<Draft> {
  const matchId = match?.id ?? null;
  if (matchId === draft.matchId) return {};
  const notes = match?.notes ?? '';
  const typed = draft.matchId ? '' : (draft.context?.trim() ?? '');
  const context = notes.includes(typed) ? notes : `${notes}\n${typed}`.trim();
  return { matchId, context, continuesChat: false };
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
