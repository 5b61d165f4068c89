import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { usePaints } from './paints';
import type { ColorName } from './themes';
import { radius, size, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'raised', ink: 'text' },
  soft: { fill: 'accentSoft', ink: 'accent' },
  danger: { fill: 'danger', ink: 'onAccent' },
  /** For use on the accent colour. */
  inverse: { fill: 'background', ink: 'text' },
  outline: { fill: 'accent', ink: 'onAccent' },
  link: { fill: null, ink: 'accent' },
  quiet: { fill: null, ink: 'muted' },
} as const;
const UNAVAILABLE = { fill: 'line', ink: 'text' } as const;

interface ButtonProps extends TouchableProps {
  /** The visible text, where it is shorter than the label. */
  title?: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  large?: boolean;
}

export function Button({ title, icon, look = 'primary', large, style, ...rest }: ButtonProps) {
  const paints = usePaints();
  const { fill, ink } = rest.disabled && look === 'primary' ? UNAVAILABLE : LOOKS[look];
  return (
    <Touchable
      {...rest}
      style={[
        styles.button,
        fill && [paints.fill[fill], styles.filled],
        look === 'outline' && [paints.edge.onAccent, styles.outlined],
        large && styles.large,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={ink} size="sm" />}
      <Text variant={large ? 'action' : 'label'} color={ink} style={layout.shrink}>
        {title ?? rest.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, color, style, ...rest }: IconButtonProps) {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** The button beside a box of text. */
export function RoundButton({
  icon,
  quiet,
  ...rest
}: TouchableProps & { icon: IconName; quiet?: boolean }) {
  const { fill, ink } = LOOKS[quiet ? 'secondary' : 'primary'];
  return (
    <IconButton {...rest} icon={icon} color={ink} style={[styles.round, usePaints().fill[fill]]} />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  filled: { paddingHorizontal: space.md },
  outlined: { borderWidth: size.line },
  round: { borderRadius: radius.full },
  large: { minHeight: size.action, borderRadius: radius.row },
});
