import { Panel, space, Text } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { ChatBubbles } from '../components/chat/ChatBubbles';
import { ScreenshotStrip } from '../components/form/ScreenshotStrip';
import { bioLengthLabel } from '../sessions';
import type { Screenshot, Session } from '../storage';

function fieldsOf(session: Session) {
  return Object.entries({
    [session.kind === 'opener' ? 'Situation' : 'What you know about them']: session.context,
    'From their profile': session.profileText,
    Interests: session.interests.join(', '),
    'Looking for': session.lookingFor,
    Length: session.bioLength && bioLengthLabel(session.bioLength),
    'Your bio before': session.currentBio,
    'Profile prompt': session.profilePrompt,
    'You were writing': session.pendingText.trim(),
  }).filter(([, value]) => value);
}

interface SessionInputPanelProps {
  session: Session;
  screenshots: readonly Screenshot[];
}

export function SessionInputPanel({ session, screenshots }: SessionInputPanelProps) {
  const fields = fieldsOf(session);
  if (fields.length + session.messages.length + screenshots.length === 0) return null;
  return (
    <Panel>
      {screenshots.length > 0 && <ScreenshotStrip items={screenshots} />}
      {session.messages.length > 0 && <ChatBubbles messages={session.messages} />}
      {fields.map(([label, value]) => (
        <View key={label} style={styles.field}>
          <Text variant="meta" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
