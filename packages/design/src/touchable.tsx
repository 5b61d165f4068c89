import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePaints } from './paints';
import { opacity, size } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader calls this control. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps) {
  const { focusRing } = usePaints();
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        focusRing,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
