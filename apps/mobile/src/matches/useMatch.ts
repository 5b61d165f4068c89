import { useMemo } from 'react';

import { roundsWith, threadOf } from '../generation';
import { useStored, useStoredList } from '../state';

export function useMatch(matchId: string | null) {
  return useStored(state => state.matches.find(match => match.id === matchId));
}

/** A match's sessions, oldest first, and the chat that they add up to. */
export function useChatSoFar(matchId: string | null) {
  const rounds = useStoredList(state => roundsWith(state.sessions, matchId));
  return { rounds, thread: useMemo(() => threadOf(rounds), [rounds]) };
}
