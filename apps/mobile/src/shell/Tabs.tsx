import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Icon, size, typography, useColors } from '@wingline/design';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MatchesScreen } from '../screens/MatchesScreen';
import { TipsScreen } from '../screens/TipsScreen';
import type { TabRoutes } from '../routes';
import { useIncomingShares } from './useIncomingShares';
import { usePreloadedTabs } from './usePreloadedTabs';

const Tab = createBottomTabNavigator<TabRoutes>();

const withIcon = (name: 'home' | 'people' | 'bulb' | 'time'): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? name : `${name}-outline`} color={focused ? 'accent' : 'muted'} />
  ),
});

function HomeTab() {
  usePreloadedTabs();
  return <HomeScreen />;
}

export function Tabs() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  useIncomingShares();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.meta,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: size.tabBar + bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeTab} options={withIcon('home')} />
      <Tab.Screen name="Matches" component={MatchesScreen} options={withIcon('people')} />
      <Tab.Screen name="Tips" component={TipsScreen} options={withIcon('bulb')} />
      <Tab.Screen name="History" component={HistoryScreen} options={withIcon('time')} />
    </Tab.Navigator>
  );
}
