import { useMemo } from 'react';

import { sessionsWith, threadOf } from '../sessions';
import { useStored, useStoredList } from '../state';

export function useMatch(matchId: string | null) {
  return useStored(state => state.matches.find(match => match.id === matchId));
}

/** A match's sessions, oldest first, and the chat that they add up to. */
export function useChatSoFar(matchId: string | null) {
  const sessions = useStoredList(state => sessionsWith(state.sessions, matchId));
  return { sessions, thread: useMemo(() => threadOf(sessions), [sessions]) };
}
