import type { Prefill } from '../routes';
import { changeLine, EMPTY_ROW, inputOf, type LineChange } from '../sessions';
import type { Services } from '../state';
import type { Screenshot, Session, Suggestion } from '../storage';
import { shownTitle } from './rowText';

/** With no kept screenshot, a chat comes back as rows and a profile as its text. */
export function prefillForReuse(session: Session, screenshots: readonly Screenshot[]): Prefill {
  const draft = {
    ...inputOf(session),
    inputMode: null,
    roundId: null,
    basedOn: session.id,
    mySpeaker: null,
    pendingText: '',
  };
  if (session.kind !== 'reply') return { draft, screenshots };
  const inputMode = screenshots.length > 0 ? 'screenshot' : 'text';
  const messages = inputMode === 'text' && session.messages[0] ? session.messages : [EMPTY_ROW];
  return { draft: { ...draft, messages, inputMode }, screenshots };
}

export async function confirmDeleteSession({ store, feedback }: Services, session: Session) {
  const answer = await feedback.ask({
    title: 'Delete this from History?',
    detail: `“${shownTitle(session)}” and its suggestions will be removed from this phone.`,
    answers: ['Delete'],
  });
  return answer !== null && feedback.saved(store.deleteSession(session.id), 'Deleted');
}

export const saveSessionChange = (
  { store, feedback }: Services,
  id: string,
  edit: (session: Session) => Session
) => feedback.saved(store.updateSession(id, edit));

export const saveLineChange = (services: Services, line: Suggestion, change: LineChange) =>
  saveSessionChange(services, line.sessionId, session => changeLine(session, line.id, change));
