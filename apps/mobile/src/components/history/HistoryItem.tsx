import { Icon, layout, size, space, Text, useColors } from '@wingline/design';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { confirmDeleteSession, timeLabel } from '../../history';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../state';
import type { Session } from '../../storage';
import { CopyButton } from '../results/CopyButton';
import { SessionRow } from './SessionRow';

interface HistoryItemProps {
  session: Session;
  showsFavourites: boolean;
}

export const HistoryItem = memo(function HistoryItem({
  session,
  showsFavourites,
}: HistoryItemProps) {
  const services = useServices();
  const navigation = useAppNavigation();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also counts as a press.
  const [swiping, setSwiping] = useState(false);

  const open = () => swiping || navigation.navigate('HistoryDetail', { sessionId: session.id });
  const askToDelete = () =>
    void confirmDeleteSession(services, session).then(deleted => {
      swipeable.current?.[deleted ? 'reset' : 'close']();
      if (deleted) setSwiping(false);
    });

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={askToDelete}
      onSwipeableClose={() => setSwiping(false)}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, swiping && { backgroundColor: colors.danger }]}>
          {swiping && (
            <>
              <Icon name="trash-outline" color="onAccent" />
              <Text variant="meta" color="onAccent">
                Delete
              </Text>
            </>
          )}
        </View>
      )}
    >
      <View style={{ backgroundColor: colors.surface }}>
        <SessionRow
          session={session}
          when={timeLabel(session.createdAt)}
          showsLine={!showsFavourites}
          onPress={open}
          onDelete={askToDelete}
        />
        {session.suggestions.map(
          line =>
            showsFavourites &&
            line.favourite && (
              <View key={line.id} style={styles.favourite}>
                <Text style={layout.fill}>{line.text}</Text>
                <CopyButton text={line.text} />
              </View>
            )
        )}
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  action: {
    width: size.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  favourite: { ...layout.row, gap: space.md, padding: space.md, paddingTop: 0 },
});
