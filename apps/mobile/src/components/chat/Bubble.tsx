import type { Sender } from '@wingline/contracts';
import { radius, size, useColors } from '@wingline/design';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface BubbleProps extends ViewProps {
  sender: Sender;
  focused?: boolean;
}

export function Bubble({ sender, focused, style, ...rest }: BubbleProps) {
  const colors = useColors();
  const backgroundColor = sender === 'me' ? colors.accentSoft : colors.raised;
  const borderColor = focused ? colors.accent : backgroundColor;
  return (
    <View
      {...rest}
      style={[styles.bubble, styles[sender], { backgroundColor, borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', borderRadius: radius.bubble, borderWidth: size.line },
  them: { alignSelf: 'flex-start', borderBottomStartRadius: radius.tail },
  me: { alignSelf: 'flex-end', borderBottomEndRadius: radius.tail },
});
