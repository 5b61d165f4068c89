import { isSameMessage, LIMITS, takeCharacters } from '@wingline/contracts';

import { changeLine, sessionsWith } from '../sessions';
import type { Services } from '../state';
import { wordingOf, type Match, type Session } from '../storage';
import type { Recognition } from './recognise';

export function changeMatch(
  { store, feedback }: Services,
  id: string,
  change: (match: Match) => Partial<Match>
) {
  return feedback.saved(store.updateMatch(id, match => ({ ...match, ...change(match) })));
}

/** The match to file a chat under, made first if it is new. Null until that is known. */
export async function matchFor({ store, feedback }: Services, recognition: Recognition, app = '') {
  if (recognition.is !== 'new') return 'matchId' in recognition ? recognition.matchId : null;
  const name = takeCharacters(recognition.name, LIMITS.matchNameChars);
  // The replies are worth showing even if the match can't be stored.
  const match = await store.createMatch({ name, app, madeByApp: true }).catch(feedback.report);
  return match?.id ?? null;
}

/** Marks whoever a refused chat is with. In doubt that is a new match, never a namesake. */
export async function markUnderage(
  services: Services,
  recognition: Recognition
): Promise<Recognition> {
  const name = recognition.is === 'unsure' ? recognition.name : null;
  const matchId = await matchFor(services, name ? { is: 'new', name } : recognition);
  if (!matchId) return recognition;
  await changeMatch(services, matchId, () => ({ underage: true }));
  return { is: 'chosen', matchId };
}

/** What a later look at the chat says about the line that was copied from an earlier one. */
export function settledBy(earlier: Session, { messages }: Pick<Session, 'messages'>): Session {
  const answered = earlier.messages.at(-1)?.text;
  const at = messages.findLastIndex(
    ({ text }) => answered !== undefined && isSameMessage(text, answered)
  );
  const since = messages.slice(at + 1);
  const sent = earlier.suggestions.find(
    line =>
      line.copied &&
      since.some(
        ({ sender, text }) => sender === 'me' && isSameMessage(text, wordingOf(earlier, line))
      )
  );
  if (sent) return changeLine(earlier, sent.id, { sent: true });
  const sentAnother = at >= 0 && since.some(({ sender }) => sender === 'me');
  return sentAnother ? { ...earlier, copiedLineId: null } : earlier;
}

/** Answers "Did you send this?" wherever a new session shows what happened. */
export async function settleSentLines(
  { store, feedback }: Services,
  session: Session
): Promise<void> {
  if (!session.matchId) return;
  for (const { id, copiedLineId } of sessionsWith(
    store.state.getState().sessions,
    session.matchId
  )) {
    if (!copiedLineId || id === session.id) continue;
    await store.updateSession(id, earlier => settledBy(earlier, session)).catch(feedback.report);
  }
}
