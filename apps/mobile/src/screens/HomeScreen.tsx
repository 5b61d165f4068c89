import { Button, IconButton, layout, Panel, Text } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { Brand } from '../components/frame/Brand';
import { HeadingLine } from '../components/frame/Header';
import { TabScreen } from '../components/frame/Screen';
import { SessionGroup } from '../history/SessionGroup';
import { HomeCards } from '../home/HomeCards';
import { useAppNavigation } from '../routes';
import { useStoredOnScreen } from '../components/frame/useStoredOnScreen';
import { Today } from '../home/Today';
import { FooterNotes } from '../components/form/FooterNotes';
import { useServices } from '../state';
import { RECENT_SESSIONS } from '../storage';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const recent = useStoredOnScreen('sessions').slice(0, RECENT_SESSIONS);
  const { newId } = useServices();

  const actions = (
    <IconButton
      label="Settings"
      icon="settings-outline"
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <TabScreen>
      <View>
        <HeadingLine actions={actions}>
          <Brand />
        </HeadingLine>
        <Text role="heading" variant="title" style={styles.question}>
          What do you want to&nbsp;say?
        </Text>
      </View>
      <FooterNotes />
      <View>
        <View style={layout.tight}>
          <HomeCards />
          <Today />
        </View>
        <HeadingLine>
          <Text role="heading" variant="heading" style={layout.fill}>
            Recent
          </Text>
          {recent.length > 0 && (
            <Button
              look="link"
              label="See all"
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'History', params: { visit: newId() } })
              }
            />
          )}
        </HeadingLine>
        {recent.length > 0 ? (
          <SessionGroup sessions={recent} />
        ) : (
          <Panel>
            <Text color="muted">
              Pick a screenshot of a chat and copy the reply you like. Your last three will wait
              here.
            </Text>
          </Panel>
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  question: { maxWidth: '90%' },
});
