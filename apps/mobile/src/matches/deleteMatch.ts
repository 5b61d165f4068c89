import { countOf, sessionsWith } from '../sessions';
import type { Services } from '../state';
import type { Match } from '../storage';

const WITH_SESSIONS = 'Delete match and sessions';

export async function confirmDeleteMatch({ store, feedback }: Services, match: Match) {
  await store.loadHistory();
  const { length } = sessionsWith(store.state.getState().sessions, match.id);
  const answer = await feedback.ask({
    title: `Delete ${match.name}?`,
    detail: length
      ? `You have ${countOf(length, 'session')} with them. A session you keep will still hold the messages and notes it was made from.`
      : 'Their notes will be removed from this phone.',
    answers: length ? [WITH_SESSIONS, 'Delete match only'] : ['Delete'],
  });
  if (answer === null) return false;
  const sessions = answer === WITH_SESSIONS ? 'delete' : 'keep';
  return feedback.saved(store.deleteMatch(match.id, sessions), 'Match deleted');
}
