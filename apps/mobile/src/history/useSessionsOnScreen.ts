import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../state';
import type { Session } from '../storage';

/** Every session. A hidden screen keeps its last list, so a save elsewhere doesn't redraw it. */
export function useSessionsOnScreen(limit?: number): readonly Session[] {
  const { state } = useServices().store;
  const navigation = useNavigation();
  const [sessions, setSessions] = useState(() => state.getState().sessions.slice(0, limit));

  useEffect(() => {
    function refresh() {
      if (!navigation.isFocused()) return;
      const latest = state.getState().sessions.slice(0, limit);
      const isSame = (shown: Session[]) =>
        shown.length === latest.length && shown.every((session, at) => session === latest[at]);
      setSessions(shown => (isSame(shown) ? shown : latest));
    }
    refresh();
    const stops = [state.subscribe(refresh), navigation.addListener('focus', refresh)];
    return () => stops.forEach(stop => stop());
  }, [limit, navigation, state]);

  return sessions;
}
