import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePaints } from './paints';
import type { ColorName } from './themes';
import { typography, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps) {
  const { ink } = usePaints();
  return (
    <NativeText
      {...rest}
      style={[styles[variant], ink[color], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
