import { countOf, sessionsWith } from '../sessions';
import type { Services } from '../state';
import type { Match } from '../storage';

const WITH_HISTORY = 'Delete everything';

export async function confirmDeleteMatch({ store, feedback }: Services, match: Match) {
  await store.loadHistory();
  const { length } = sessionsWith(store.state.getState().sessions, match.id);
  const inHistory = ` History also holds ${countOf(length, 'item')} with their messages.`;
  const answer = await feedback.ask({
    title: `Delete ${match.name}?`,
    detail: `Their chat and what you know of them will be removed from this phone.${length ? inHistory : ''}`,
    answers: length ? [WITH_HISTORY, 'Delete, but keep History'] : ['Delete'],
  });
  if (answer === null) return false;
  const sessions = answer === WITH_HISTORY ? 'delete' : 'keep';
  return feedback.saved(store.deleteMatch(match.id, sessions), 'Match deleted');
}
