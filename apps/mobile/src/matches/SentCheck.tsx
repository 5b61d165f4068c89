import { LIMITS } from '@wingline/contracts';
import { Button, duration, layout, Panel, space, Text } from '@wingline/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../components/Avatar';
import { MessageBubble } from '../components/chat/ChatBubbles';
import { TextEditor } from '../components/form/TextEditor';
import { Sheet } from '../components/frame/Sheet';
import { changeLine, rewordedTo } from '../sessions';
import { useMatch, useServices, useStored } from '../state';
import { wordingOf, type Session } from '../storage';

/** Asks about the last line that was copied for this match, or for anyone. */
export function SentCheck({ matchId }: { matchId?: string }) {
  const { store, feedback } = useServices();
  const session = useStored(({ sessions, matches }) =>
    sessions.find(
      one =>
        one.copiedLineId &&
        one.matchId === (matchId ?? one.matchId) &&
        matches.some(({ id, underage, archived }) => id === one.matchId && !underage && !archived)
    )
  );
  const match = useMatch(session?.matchId);
  const [editingId, setEditingId] = useState<string | null>(null);
  const [resting, setResting] = useState(false);
  const line = session?.suggestions.find(({ id }) => id === session.copiedLineId);
  if (!session || !match || !line) return null;

  const copied = wordingOf(session, line);
  const change = (edit: (latest: Session) => Session) => {
    // The next question takes this one's place, and a double tap must not answer it too.
    setResting(true);
    setTimeout(() => setResting(false), duration.slow);
    return feedback.saved(store.updateSession(session.id, edit));
  };
  const answer = { disabled: resting, style: styles.answer };
  const sent = (text: string) =>
    change(latest =>
      changeLine(latest, line.id, { ...(text !== copied && rewordedTo(text)), sent: true })
    );

  return (
    <Panel role="group" aria-label="Did you send this?">
      <View style={layout.row}>
        <Avatar small name={match.name} />
        <Text variant="strong" style={layout.fill}>{`Did you send this to ${match.name}?`}</Text>
      </View>
      <MessageBubble message={{ sender: 'me', text: copied }} />
      <View style={layout.wrap}>
        <Button label="Yes" onPress={() => void sent(copied)} {...answer} />
        <Button
          look="secondary"
          label="Changed it"
          onPress={() => setEditingId(line.id)}
          {...answer}
        />
        <Button
          look="secondary"
          label="No"
          onPress={() => void change(latest => ({ ...latest, copiedLineId: null }))}
          {...answer}
        />
      </View>
      {editingId === line.id && (
        <Sheet title="What did you send?" onClosed={() => setEditingId(null)}>
          <TextEditor
            multiline
            label="Your message"
            initial={copied}
            max={LIMITS.suggestionChars}
            onSave={sent}
          />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  answer: { ...layout.share, minWidth: '25%', paddingHorizontal: space.sm },
});
