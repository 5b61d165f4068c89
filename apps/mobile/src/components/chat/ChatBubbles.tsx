import { senderLabel, type Message } from '@wingline/contracts';
import { space, Text } from '@wingline/design';
import { Platform, StyleSheet, type ViewProps } from 'react-native';

import { Bubble } from './Bubble';
import { LatestMessages } from './LatestMessages';

interface MessageBubbleProps extends ViewProps {
  message: Message;
  mostLines?: number;
}

export function MessageBubble({
  message: { sender, text },
  mostLines,
  style,
  children,
}: MessageBubbleProps) {
  // Android cuts selectable text short without an ellipsis.
  const selectable = !mostLines || Platform.OS !== 'android';
  return (
    <Bubble
      accessible={!children}
      role="group"
      aria-label={`${senderLabel(sender)}: ${text}`}
      sender={sender}
      style={[styles.bubble, style]}
    >
      <Text selectable={selectable} numberOfLines={mostLines}>
        {text}
      </Text>
      {children}
    </Bubble>
  );
}

interface ChatBubblesProps {
  messages: readonly Message[];
  shownAtFirst?: number;
}

export function ChatBubbles({ messages, shownAtFirst }: ChatBubblesProps) {
  return (
    <LatestMessages
      count={messages.length}
      shownAtFirst={shownAtFirst}
      renderRow={index =>
        messages[index] && <MessageBubble key={index} message={messages[index]} />
      }
    />
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', paddingHorizontal: space.md, paddingVertical: space.sm },
});
