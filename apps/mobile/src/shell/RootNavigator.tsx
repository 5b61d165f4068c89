import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { palettes, useScheme, type Scheme } from '@wingline/design';
import { memo, useMemo } from 'react';

import { AiNoticeScreen } from '../screens/AiNoticeScreen';
import { BioScreen } from '../screens/BioScreen';
import { HistoryDetailScreen } from '../screens/HistoryDetailScreen';
import { EditChatScreen } from '../screens/EditChatScreen';
import { MyProfileScreen } from '../screens/MyProfileScreen';
import { ScenesScreen } from '../screens/ScenesScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { LanguagesScreen } from '../screens/LanguagesScreen';
import { ShortcutsScreen } from '../screens/ShortcutsScreen';
import { MatchScreen } from '../screens/MatchScreen';
import { OpenerScreen } from '../screens/OpenerScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReplyScreen } from '../screens/ReplyScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TipArticleScreen } from '../screens/TipArticleScreen';
import { TipCategoryScreen } from '../screens/TipCategoryScreen';
import type { Routes } from '../routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

function navigationTheme(scheme: Scheme) {
  const { accent, background, surface, text, line, danger } = palettes[scheme];
  const colors = {
    primary: accent,
    background,
    card: surface,
    text,
    border: line,
    notification: danger,
  };
  return { ...DefaultTheme, dark: scheme === 'dark', colors };
}

export const RootNavigator = memo(function RootNavigator() {
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, statusBarStyle: scheme === 'dark' ? 'light' : 'dark' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Reply" component={ReplyScreen} />
        <Stack.Screen name="Opener" component={OpenerScreen} />
        <Stack.Screen name="Bio" component={BioScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
        <Stack.Screen name="Match" component={MatchScreen} />
        <Stack.Screen name="EditChat" component={EditChatScreen} />
        <Stack.Screen name="MyProfile" component={MyProfileScreen} />
        <Stack.Screen name="Scenes" component={ScenesScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="TipCategory" component={TipCategoryScreen} />
        <Stack.Screen name="TipArticle" component={TipArticleScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Languages" component={LanguagesScreen} />
        <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
        <Stack.Screen name="AiNotice" component={AiNoticeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
