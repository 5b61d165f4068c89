import { duration, layout, radius, size, space, useColors } from '@wingline/design';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../state';
import { CardFrame } from './CardFrame';

export function SkeletonCard() {
  const { Gradient } = useServices().device;
  const { raised: backgroundColor, shimmer, shimmerEdge } = useColors();
  const sweep = useSharedValue(-100);
  useEffect(
    () => sweep.set(withRepeat(withTiming(100, { duration: duration.shimmer }), -1)),
    [sweep]
  );
  const motion = useAnimatedStyle(
    () => ({ transform: [{ translateX: `${sweep.get()}%` }] }),
    [sweep]
  );

  return (
    <CardFrame accessible role="progressbar" aria-label="Writing a suggestion">
      <View style={[styles.line, { backgroundColor }]} />
      <View style={[styles.line, styles.short, { backgroundColor }]} />
      <View style={[styles.button, { backgroundColor }]} />
      <Animated.View style={[StyleSheet.absoluteFill, motion]}>
        <Gradient colors={[shimmerEdge, shimmer, shimmerEdge]} style={layout.fill} />
      </Animated.View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  line: { height: space.lg, marginTop: space.xs, borderRadius: radius.full },
  short: { width: '60%', marginTop: 0 },
  button: { width: 2 * size.touch, height: size.touch, borderRadius: radius.field },
});
