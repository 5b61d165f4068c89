import { duration, Icon, size, space, Text, usePaints } from '@wingline/design';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface SwipeToDeleteProps {
  /** Resolves to whether the row was deleted. */
  onDelete: () => Promise<boolean>;
  /** With a mouse, the end of a swipe also counts as a press, so the row is told of one. */
  children: (swiping: boolean) => ReactNode;
}

const WIDTH = size.swipeAction;

// A gesture is slow to set up, so the row reaches it through context and it is set up only once.
const RowContext = createContext<SwipeToDeleteProps | null>(null);

type Phase = 'still' | 'dragging' | 'open' | 'closing';

function Row({ phase, onSettled }: { phase: Phase; onSettled: (deleted: boolean) => void }) {
  const row = useContext(RowContext);
  const ask = useEffectEvent(() => row?.onDelete().then(onSettled));
  useEffect(() => {
    if (phase === 'open') void ask();
  }, [phase]);
  return row?.children(phase !== 'still');
}

function Track() {
  const { fill } = usePaints();
  const [phase, setPhase] = useState<Phase>('still');
  const offset = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }), [offset]);

  useEffect(() => {
    if (phase !== 'closing') return;
    offset.set(withTiming(0, { duration: duration.base }));
    const timer = setTimeout(() => setPhase('still'), duration.base);
    return () => clearTimeout(timer);
  }, [offset, phase]);

  const pan = Gesture.Pan()
    .activeOffsetX(-space.md)
    .failOffsetY([-space.md, space.md])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setPhase, 'dragging');
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.max(-WIDTH, Math.min(0, translationX)));
    })
    .onEnd(({ translationX }, finished) => {
      'worklet';
      const opens = finished && translationX < -WIDTH / 2;
      if (opens) offset.set(withTiming(-WIDTH));
      scheduleOnRN(setPhase, opens ? 'open' : 'closing');
    });

  function settle(deleted: boolean) {
    // The next row takes a deleted one's place, and must not be seen sliding in.
    if (deleted) offset.set(0);
    setPhase('closing');
  }

  return (
    <View>
      {phase !== 'still' && (
        <View aria-hidden style={[styles.action, fill.danger]}>
          <Icon name="trash-outline" color="onAccent" />
          <Text variant="meta" color="onAccent">
            Delete
          </Text>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[fill.surface, motion]}>
          <Row phase={phase} onSettled={settle} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

export function SwipeToDelete(props: SwipeToDeleteProps) {
  return (
    <RowContext value={props}>
      <Track />
    </RowContext>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
