import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme-provider';
import type { ColorName } from './themes';
import { typography, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
