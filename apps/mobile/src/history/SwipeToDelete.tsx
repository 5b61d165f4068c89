import { Icon, size, space, Text, usePaints } from '@wingline/design';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

interface SwipeToDeleteProps {
  /** Resolves to whether the row was deleted. */
  onDelete: () => Promise<boolean>;
  /** With a mouse, the end of a swipe also counts as a press, so the row is told of one. */
  children: (swiping: boolean) => ReactNode;
}

// Swipeable is slow to render, so the row reaches it through context and it need not render again.
const RowContext = createContext<SwipeToDeleteProps['children']>(() => null);

function RowSlot({ swiping }: { swiping: boolean }) {
  return useContext(RowContext)(swiping);
}

const Track = memo(function Track({ latest }: { latest: RefObject<() => Promise<boolean>> }) {
  const { fill } = usePaints();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);

  async function settle() {
    const deleted = await latest.current();
    swipeable.current?.[deleted ? 'reset' : 'close']();
    setSwiping(false);
  }

  const action = (
    <View aria-hidden style={[styles.action, swiping && fill.danger]}>
      {swiping && <Icon name="trash-outline" color="onAccent" />}
      {swiping && (
        <Text variant="meta" color="onAccent">
          Delete
        </Text>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      childrenContainerStyle={fill.surface}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={() => void settle()}
      onSwipeableClose={() => setSwiping(false)}
      renderRightActions={() => action}
    >
      <RowSlot swiping={swiping} />
    </Swipeable>
  );
});

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const latest = useRef(onDelete);
  useEffect(() => {
    latest.current = onDelete;
  });
  return (
    <RowContext value={children}>
      <Track latest={latest} />
    </RowContext>
  );
}

const styles = StyleSheet.create({
  action: {
    width: size.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
