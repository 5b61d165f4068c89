import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Appear, layout, radius, size, space, useColors } from '@wingline/design';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTapShield } from './useTapShield';

// The library's own parts announce themselves as sliders and can't ask before closing.

export function SheetBackdrop({ onPress }: { onPress: () => void }) {
  const shield = useTapShield('open', { atFirstToo: true });
  return (
    <Appear aria-hidden style={[styles.backdrop, { backgroundColor: useColors().scrim }]}>
      <Pressable tabIndex={-1} onPress={onPress} style={layout.fill} />
      {shield}
    </Appear>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { background: backgroundColor, line: borderColor } = useColors();
  return <View style={[style, styles.ground, { backgroundColor, borderColor }]} />;
}

export function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useColors().line }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: -space.xs, right: 0, bottom: 0, left: 0 },
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: size.line,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: space.xxl,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.full,
  },
});
