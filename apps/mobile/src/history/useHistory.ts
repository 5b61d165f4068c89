import { duration } from '@wingline/design';
import { useEffect, useState } from 'react';

import { useStoredOnScreen } from '../components/frame/useStoredOnScreen';
import type { Session } from '../storage';
import { filterSessions, NO_FILTER, searchableText, type HistoryFilter } from './search';

const SESSIONS_PER_SLICE = 100;

/** Folds the text ahead of time, a slice at a go, so that the first keystroke has nothing to do. */
function useSearchWarmUp(sessions: readonly Session[]) {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const foldFrom = (start: number) => {
      if (start >= sessions.length) return;
      timer = setTimeout(
        () => {
          sessions.slice(start, start + SESSIONS_PER_SLICE).forEach(searchableText);
          foldFrom(start + SESSIONS_PER_SLICE);
        },
        start === 0 ? duration.base : 0
      );
    };
    foldFrom(0);
    return () => clearTimeout(timer);
  }, [sessions]);
}

export function useHistory(sessions: readonly Session[]) {
  const matches = useStoredOnScreen('matches');
  const [filter, setFilter] = useState(NO_FILTER);
  const narrow = (change: Partial<HistoryFilter>) => setFilter(last => ({ ...last, ...change }));
  if (filter.matchId && !matches.some(({ id }) => id === filter.matchId)) narrow({ matchId: null });

  useSearchWarmUp(sessions);
  const found = filterSessions(sessions, matches, filter);
  return { filter, narrow, found, isEmpty: sessions.length === 0 };
}
