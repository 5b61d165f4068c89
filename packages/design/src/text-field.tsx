import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GrowingInput, Input, type InputProps } from './growing-input';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme-provider';
import { radius, size, space } from './tokens';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  /** Shown in the field in place of the label above it. */
  icon?: IconName;
  /** Drawn as a chat app's box, with no label above it. */
  round?: boolean;
  counter?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({ icon, round, counter, error, trailing, ...input }: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const Control = input.multiline ? GrowingInput : Input;
  const borderColor = error ? colors.danger : focused ? colors.accent : colors.line;
  useAnnouncement(error);

  return (
    <View style={layout.tight}>
      {!icon && !round && (
        <View style={layout.row}>
          <Text variant="label" color="muted" style={layout.fill}>
            {input.label}
          </Text>
          <Text variant="meta" color={error ? 'danger' : 'muted'}>
            {counter}
          </Text>
        </View>
      )}
      <View
        style={[
          styles.box,
          icon && styles.inset,
          round && styles.round,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        {icon && <Icon name={icon} size="sm" />}
        <View style={layout.fill}>
          <Control {...input} onFocus={() => setFocused(true)} onBlur={() => setFocused(false)} />
        </View>
        {trailing}
      </View>
      {!!error && (
        <Text role="alert" variant="meta" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: size.line,
  },
  round: { borderRadius: radius.sheet, paddingHorizontal: space.xs },
  inset: { paddingStart: space.md },
});
