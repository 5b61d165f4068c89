import { useIsFocused } from '@react-navigation/native';
import { Text } from '@wingline/design';
import { ActivityIndicator } from 'react-native';

import { Leave } from '../components/frame/Leave';
import { Screen } from '../components/frame/Screen';
import { ChatEditor } from '../matches/ChatEditor';
import type { ScreenProps } from '../routes';
import { useMatch, useStored } from '../state';

export function EditChatScreen({ route }: ScreenProps<'EditChat'>) {
  const match = useMatch(route.params.matchId);
  const loading = useStored(state => state.history === 'loading');
  // A share can open over this screen and add lines, so the editor starts afresh on return.
  const visit = String(useIsFocused());
  if (!match) return <Leave />;
  return (
    <Screen title={match.name} person={{ detail: 'Edit the chat' }}>
      <Text color="muted">
        Tap a message or its sender to change it. Changes are saved as you go.
      </Text>
      {loading ? (
        <ActivityIndicator aria-label="Loading the chat" />
      ) : (
        <ChatEditor key={visit} match={match} />
      )}
    </Screen>
  );
}
