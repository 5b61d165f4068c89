import type { ComponentType } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './text';
import { useColors, useScheme } from './theme-provider';
import { size, space, typography } from './tokens';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  /** Takes the place of `TextInput`, as a bottom sheet requires. */
  as?: ComponentType<TextInputProps>;
  /** Past this a growing input scrolls instead. */
  mostLines?: number;
}

/** A borderless input. Its container shows focus. */
export function Input({ label, as: Component = TextInput, style, ...rest }: InputProps) {
  const colors = useColors();
  return (
    <Component
      {...rest}
      aria-label={label}
      keyboardAppearance={useScheme()}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[styles.text, styles.input, { color: colors.text }, style]}
    />
  );
}

/** An unseen copy of the text sizes the input, so that it hugs its content in both directions. */
export function GrowingInput({ mostLines, ...props }: InputProps) {
  return (
    <View>
      <Text aria-hidden numberOfLines={mostLines} style={[styles.text, styles.sizer]}>
        {`${props.value || (props.placeholder ?? '')}\u00a0`}
      </Text>
      <Input {...props} multiline style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { ...typography.body, minHeight: size.touch, padding: space.md, paddingTop: space.md },
  input: { minWidth: 0, verticalAlign: 'top', outlineStyle: 'solid', outlineWidth: 0 },
  sizer: { opacity: 0 },
});
