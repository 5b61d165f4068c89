import { Button, layout, space } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '../state';

interface QuickButtonsProps {
  onScreenshot: () => void;
  onPaste: () => void;
  /** Drawn on the accent colour. */
  onAccent?: boolean;
}

export function QuickButtons({ onScreenshot, onPaste, onAccent }: QuickButtonsProps) {
  return (
    <View style={layout.wrap}>
      <Button
        large
        label="Screenshot"
        accessibilityHint="Picking one sends it for replies"
        icon="image-outline"
        look={onAccent ? 'inverse' : 'primary'}
        disabled={!useOnline()}
        onPress={onScreenshot}
        style={styles.half}
      />
      <Button
        large
        label="Paste"
        icon="clipboard-outline"
        look={onAccent ? 'outline' : 'secondary'}
        onPress={onPaste}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '40%', paddingHorizontal: space.sm },
});
