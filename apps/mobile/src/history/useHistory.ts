import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useStored } from '../state';
import type { Session } from '../storage';
import { filterSessions, NO_FILTER, searchableText, type HistoryFilter } from './search';

const SESSIONS_PER_SLICE = 100;

/** Folds the text ahead of time, a slice at a go, so that the first keystroke has nothing to do. */
function useSearchWarmUp(sessions: readonly Session[]) {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const foldFrom = (start: number) => {
      if (start >= sessions.length) return;
      timer = setTimeout(() => {
        sessions.slice(start, start + SESSIONS_PER_SLICE).forEach(searchableText);
        foldFrom(start + SESSIONS_PER_SLICE);
      }, 0);
    };
    foldFrom(0);
    return () => clearTimeout(timer);
  }, [sessions]);
}

export function useHistory(sessions: readonly Session[]) {
  const matches = useStored(state => state.matches);
  const [filter, setFilter] = useState(NO_FILTER);
  const narrow = (change: Partial<HistoryFilter>) => setFilter(last => ({ ...last, ...change }));
  if (filter.matchId && !matches.some(({ id }) => id === filter.matchId)) narrow({ matchId: null });

  useSearchWarmUp(sessions);
  // Typing is echoed first and the list follows. A chip is quicker without that detour.
  const { shelf, tone, matchId } = filter;
  const query = useDeferredValue(filter.query);
  const applied = useMemo(() => ({ query, shelf, tone, matchId }), [query, shelf, tone, matchId]);
  const found = useMemo(
    () => filterSessions(sessions, matches, applied),
    [sessions, matches, applied]
  );
  return { filter, narrow, found, applied, isEmpty: sessions.length === 0 };
}
