import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { duration } from '@wingline/design';
import { useEffect } from 'react';

import type { TabRoutes } from '../routes';
import { useStored } from '../state';

const SLOW_TABS = ['History', 'Matches'] as const;

/** Mounts the tabs with long lists while the user rests on Home, so a tap has only to show one. */
export function usePreloadedTabs(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const isWorthIt = useStored(
    ({ history, sessions }) => history === 'loaded' && sessions.length > 0
  );
  useEffect(() => {
    if (!isWorthIt) return;
    const timers = SLOW_TABS.map((tab, at) =>
      setTimeout(() => navigation.isFocused() && navigation.preload(tab), (at + 1) * duration.slow)
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [isWorthIt, navigation]);
}
