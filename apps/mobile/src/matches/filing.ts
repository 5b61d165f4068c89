import { isSameMessage, LIMITS, takeCharacters } from '@wingline/contracts';

import { changeLine, sessionsWith } from '../sessions';
import type { Services } from '../state';
import { wordingOf, type Match, type Session } from '../storage';
import { matchIdIn, matchIdsIn, type Recognition } from './recognise';
import { awaitsDateNews } from './standing';

export function changeMatch(
  { store, feedback }: Services,
  id: string,
  change: (match: Match) => Partial<Match>
) {
  return feedback.saved(store.updateMatch(id, match => ({ ...match, ...change(match) })));
}

/** The match to file a chat under, made first if it is new. Null until that is known. */
export async function matchFor({ store, feedback }: Services, recognition: Recognition, app = '') {
  if (recognition.is !== 'new') return matchIdIn(recognition);
  const name = takeCharacters(recognition.name, LIMITS.matchNameChars);
  // The replies are worth showing even if the match can't be stored.
  const match = await store.createMatch({ name, app, madeByApp: true }).catch(feedback.report);
  return match?.id ?? null;
}

/** Marks whoever a refused chat is with. On a name alone that is a new match, never a namesake. */
export async function markUnderage(services: Services, recognition: Recognition) {
  const ids = matchIdsIn(recognition);
  const { matches } = services.store.state.getState();
  const marked = matches.find(({ id, underage }) => underage && ids.includes(id));
  if (marked) return marked.id;

  const name = 'name' in recognition ? recognition.name : null;
  const matchId = name ? await matchFor(services, { is: 'new', name }) : ids[0];
  if (matchId) await changeMatch(services, matchId, () => ({ underage: true }));
  return matchId ?? null;
}

/** What a later look at the chat says about the line that was copied from an earlier one. */
function settledBy(earlier: Session, { messages }: Pick<Session, 'messages'>): Session {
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

export const settleDate = (services: Services, id: string) =>
  changeMatch(services, id, ({ date }) => ({ date: date && { ...date, followedUp: true } }));

/** Answers "Did you send this?" and "How did it go?" wherever a new session shows what happened. */
export async function settleQuestions(services: Services, session: Session): Promise<void> {
  const { store, feedback, now } = services;
  const { sessions, matches } = store.state.getState();
  const match = matches.find(({ id }) => id === session.matchId);
  if (!match) return;
  for (const { id, copiedLineId } of sessionsWith(sessions, match.id)) {
    if (!copiedLineId || id === session.id) continue;
    await store.updateSession(id, earlier => settledBy(earlier, session)).catch(feedback.report);
  }
  const { batches } = sessions.find(({ id }) => id === session.id) ?? session;
  const followsUp = batches.some(({ goal }) => goal === 'afterDate' || goal === 'letDown');
  if (followsUp && awaitsDateNews(match, now())) await settleDate(services, match.id);
}
