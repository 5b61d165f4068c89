import { Panel, Text } from '@wingline/design';

import { Leave } from '../components/frame/Leave';
import { Screen } from '../components/frame/Screen';
import { ChatEditor } from '../matches/ChatEditor';
import type { ScreenProps } from '../routes';
import { useMatch } from '../state';

export function EditChatScreen({ route }: ScreenProps<'EditChat'>) {
  const match = useMatch(route.params.matchId);
  if (!match) return <Leave />;
  return (
    <Screen title={match.name} person={{ detail: 'Edit the chat' }}>
      <Text color="muted">
        Tap a message or its sender to change it. Changes are saved as you go.
      </Text>
      <Panel>
        <ChatEditor match={match} />
      </Panel>
    </Screen>
  );
}
