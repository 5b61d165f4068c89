import { senderLabel, type Message } from '@wingline/contracts';
import { space, Text } from '@wingline/design';
import { StyleSheet } from 'react-native';

import { Bubble } from './Bubble';
import { LatestMessages } from './LatestMessages';

interface ChatBubblesProps {
  messages: readonly Message[];
  shownAtFirst?: number;
}

export function ChatBubbles({ messages, shownAtFirst }: ChatBubblesProps) {
  return (
    <LatestMessages
      rows={messages}
      shownAtFirst={shownAtFirst}
      renderRow={({ sender, text }, index) => (
        <Bubble
          key={index}
          accessible
          role="group"
          aria-label={`${senderLabel(sender)}: ${text}`}
          sender={sender}
          style={styles.bubble}
        >
          <Text selectable>{text}</Text>
        </Bubble>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', paddingHorizontal: space.md, paddingVertical: space.sm },
});
