import type { ReadMessage } from '@wingline/contracts';
import { Reserved, size, space, Text, usePaints } from '@wingline/design';
import { StyleSheet } from 'react-native';

import { MessageBubble } from '../components/chat/ChatBubbles';
import type { BatchDetails, Choices } from '../sessions';

// The line before the last is shown while the two leave the cards in sight.
const ROOM_FOR_TWO = 90;
const MOST_LINES = 6;
const READING = { sender: 'them', text: 'Reading the chat…' } as const;
const TWO_LINES = { sender: 'them', text: '.\n.' } as const;

interface LastLinesProps {
  messages: readonly ReadMessage[];
  /** The chat is still to come, or came after the cards, so it keeps to a fixed height. */
  late: boolean;
  translation: BatchDetails['translation'] | undefined;
}

export function LastLines({ messages, late, translation }: LastLinesProps) {
  const { edge } = usePaints();
  const said = messages.filter(message => message.text.trim());
  const [previous, last = late ? READING : undefined] = [said.at(-2), said.at(-1)];
  if (!last) return null;

  const meaning = !!translation?.lastMessage && (
    <Text variant="detail" color="muted" style={[styles.meaning, edge.line]}>
      {translation.lastMessage}
    </Text>
  );
  const theirs = said.findLast(({ sender }) => sender === 'them') ?? READING;
  if (late) {
    return (
      <Reserved like={<MessageBubble message={TWO_LINES}>{meaning}</MessageBubble>}>
        <MessageBubble message={meaning ? theirs : last} mostLines={2}>
          {meaning}
        </MessageBubble>
      </Reserved>
    );
  }

  const fits = previous && previous.text.length + last.text.length <= ROOM_FOR_TWO;
  const before = meaning ? theirs !== last && theirs : fits && previous;
  return [...(before ? [before] : []), last].map((message, at) => (
    <MessageBubble key={at} message={message} mostLines={MOST_LINES}>
      {message === theirs && meaning}
    </MessageBubble>
  ));
}

/** What the user asked to have checked or worded, drawn as a message that has not been sent. */
export function OwnWords({ choices: { ownMessage, intent } }: { choices: Choices }) {
  const { fill, edge } = usePaints();
  const text = ownMessage ?? intent;
  return (
    !!text && (
      <MessageBubble
        message={{ sender: 'me', text }}
        style={[styles.unsent, fill.background, edge.muted]}
      />
    )
  );
}

const styles = StyleSheet.create({
  meaning: { marginTop: space.sm, paddingTop: space.sm, borderTopWidth: size.line },
  unsent: { borderStyle: 'dashed' },
});
