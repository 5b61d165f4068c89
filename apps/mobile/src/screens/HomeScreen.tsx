import { Button, IconButton, layout, Panel, Text } from '@wingline/design';
import { View } from 'react-native';

import { Brand } from '../components/frame/Brand';
import { TabHeader, TabScreen } from '../components/frame/Screen';
import { SessionGroup } from '../components/history/SessionGroup';
import { HomeCards } from '../components/HomeCards';
import { useAppNavigation } from '../navigation/routes';
import { useStoredList } from '../state';
import { RECENT_SESSIONS } from '../storage';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const recent = useStoredList(state => state.sessions.slice(0, RECENT_SESSIONS));

  return (
    <TabScreen>
      <View>
        <TabHeader>
          <Brand />
          <IconButton
            label="Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
        <Text role="heading" variant="title">
          {'What do you want\nto say?'}
        </Text>
      </View>
      <HomeCards />
      <View>
        <TabHeader>
          <Text role="heading" variant="heading" style={layout.fill}>
            Recent
          </Text>
          {recent.length > 0 && (
            <Button
              look="link"
              label="See all"
              onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
            />
          )}
        </TabHeader>
        {recent.length > 0 ? (
          <SessionGroup sessions={recent} />
        ) : (
          <Panel>
            <Text color="muted">
              Add a chat, pick a tone and copy the reply you like. Your last three will wait here.
            </Text>
          </Panel>
        )}
      </View>
    </TabScreen>
  );
}
