import { Reserved, size, space, Text, usePaints } from '@wingline/design';
import { StyleSheet } from 'react-native';

import { MessageBubble } from '../components/chat/ChatBubbles';
import { isUnread } from '../sessions';
import { chatUpTo, type Match } from '../storage';
import type { ResultsView } from './resultsView';

// The line before the last is shown while the two leave the cards in sight.
const ROOM_FOR_TWO = 90;
const MOST_LINES = 6;
const TWO_LINES = { sender: 'them', text: '.\n.' } as const;

interface LastLinesProps {
  view: ResultsView;
  match: Match | undefined;
  cameLate: boolean;
}

/** The end of the chat. While it may arrive after the cards, its height is fixed so that they stay put. */
export function LastLines({ view: { session, batch, number }, match, cameLate }: LastLinesProps) {
  const { edge } = usePaints();
  const isAwaited = isUnread(session);
  const chat =
    match && !isAwaited && !session.messages[0] ? chatUpTo(match, session) : session.messages;
  const [previous, last] = [chat.at(-2), chat.at(-1)];
  const theirs = chat.findLast(({ sender }) => sender === 'them');
  const meaning = !!batch?.translation?.lastMessage && (
    <Text variant="detail" color="muted" style={[styles.meaning, edge.line]}>
      {batch.translation.lastMessage}
    </Text>
  );

  if (isAwaited || cameLate) {
    const text =
      number === undefined
        ? 'Reading the chat…'
        : "The chat's words didn't come. Regenerate to read it again.";
    return (
      <Reserved like={<MessageBubble message={TWO_LINES}>{meaning}</MessageBubble>}>
        <MessageBubble
          message={(meaning && theirs) || (last ?? { sender: 'them', text })}
          mostLines={2}
          style={isAwaited && [styles.outlined, edge.line]}
        >
          {meaning}
        </MessageBubble>
      </Reserved>
    );
  }
  if (!last) return null;

  const fits = previous && previous.text.length + last.text.length <= ROOM_FOR_TWO;
  const before = meaning ? theirs !== last && theirs : fits && previous;
  return [...(before ? [before] : []), last].map((message, at) => (
    <MessageBubble key={at} message={message} mostLines={MOST_LINES}>
      {message === theirs && meaning}
    </MessageBubble>
  ));
}

/** What the user asked to have checked or worded, drawn as a message that has not been sent. */
export function OwnWords({ text }: { text: string | null }) {
  const { edge } = usePaints();
  return (
    !!text && (
      <MessageBubble message={{ sender: 'me', text }} style={[styles.outlined, edge.muted]} />
    )
  );
}

const styles = StyleSheet.create({
  meaning: { marginTop: space.sm, paddingTop: space.sm, borderTopWidth: size.line },
  outlined: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
