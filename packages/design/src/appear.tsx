import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { duration, space } from './tokens';

/** Fades and lifts its children in. Reanimated skips the motion if the system asks for less. */
export function Appear({ style, ...rest }: ViewProps) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: duration.base })), [shown]);
  const motion = useAnimatedStyle(
    () => ({ opacity: shown.get(), transform: [{ translateY: (1 - shown.get()) * space.xs }] }),
    [shown]
  );
  return <Animated.View {...rest} style={[style, motion]} />;
}
