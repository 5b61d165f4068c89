import { Button, IconButton, layout, Panel, Section, Text } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { ChatBubbles } from '../components/chat/ChatBubbles';
import { Screen } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { SessionGroup } from '../history/SessionGroup';
import { Avatar } from '../components/Avatar';
import { MatchForm } from '../matches/MatchForm';
import { countOf } from '../sessions';
import { confirmDeleteMatch, continueWithMatch, useChatSoFar, useMatch } from '../matches';
import { Leave } from '../components/frame/Leave';
import type { ScreenProps } from '../routes';
import { useOpenForm } from '../forms/useOpenForm';
import { useServices, useStored } from '../state';
import type { Match } from '../storage';

const SESSIONS_PER_PAGE = 10;

function MatchPage({ match }: { match: Match }) {
  const services = useServices();
  const openForm = useOpenForm();
  const defaultTone = useStored(state => state.settings.defaultTone);
  const { sessions, thread } = useChatSoFar(match.id);
  const [editing, setEditing] = useState(false);
  const [shown, setShown] = useState(SESSIONS_PER_PAGE);

  const actions = (
    <>
      <IconButton icon="create-outline" label="Edit match" onPress={() => setEditing(true)} />
      <IconButton
        icon="trash-outline"
        label="Delete match"
        onPress={() => void confirmDeleteMatch(services, match)}
      />
    </>
  );
  const footer = (
    <Button
      large
      icon="chatbubbles"
      label={thread.length > 0 ? 'Continue this chat' : 'Reply to a chat'}
      onPress={() => openForm(continueWithMatch(match, sessions.at(-1)?.tone ?? defaultTone))}
    />
  );

  return (
    <Screen title="Match" actions={actions} footer={footer}>
      <View style={layout.row}>
        <Avatar name={match.name} />
        <View style={layout.fill}>
          <Text role="heading" variant="heading">
            {match.name}
          </Text>
          {!!match.app && (
            <Text variant="meta" color="muted">
              {match.app}
            </Text>
          )}
        </View>
      </View>
      <Section title="Notes">
        <Panel>
          <Text color={match.notes ? 'text' : 'muted'}>
            {match.notes || 'Nothing yet. Notes fill in what you know each time you write to them.'}
          </Text>
        </Panel>
      </Section>
      {thread.length > 0 && (
        <Section title="The chat so far">
          <Panel>
            <ChatBubbles messages={thread} />
          </Panel>
        </Section>
      )}
      {sessions.length > 0 && (
        <Section title={countOf(sessions.length, 'session')}>
          <SessionGroup sessions={sessions.slice(-shown).reverse()} />
          {sessions.length > shown && (
            <Button
              look="link"
              label="Show older"
              onPress={() => setShown(shown + SESSIONS_PER_PAGE)}
            />
          )}
        </Section>
      )}
      {editing && (
        <Sheet title="Edit match" onClosed={() => setEditing(false)}>
          <MatchForm match={match} />
        </Sheet>
      )}
    </Screen>
  );
}

export function MatchScreen({ route }: ScreenProps<'Match'>) {
  const match = useMatch(route.params.matchId);
  return match ? <MatchPage match={match} /> : <Leave />;
}
