import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Panel } from './panel';
import { Text } from './text';
import { useColors } from './theme-provider';
import { radius, size, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  detail?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A chevron unless given. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function Row(props: RowProps) {
  const { label, detail, value, icon, leading, trailing, destructive, ...rest } = props;
  return (
    <Touchable
      {...rest}
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      style={styles.row}
    >
      {leading}
      {icon && <Icon name={icon} size="sm" color={destructive ? 'danger' : 'muted'} />}
      <View style={styles.middle}>
        <View style={layout.lead}>
          <Text variant="strong" color={destructive ? 'danger' : 'text'}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined ? <Icon name="chevron-forward" size="sm" /> : trailing}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ on, onChange, ...rest }: SwitchRowProps) {
  const colors = useColors();
  const track = on
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.raised, borderColor: colors.muted };
  return (
    <Row
      {...rest}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, track, on && styles.trackOn]}>
          <View style={[styles.thumb, { backgroundColor: on ? colors.onAccent : colors.muted }]} />
        </View>
      }
    />
  );
}

interface DisclosureProps extends Pick<RowProps, 'label' | 'value' | 'icon'> {
  startsOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({ startsOpen = false, children, ...rest }: DisclosureProps) {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Panel flush>
      <Row
        {...rest}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" />}
      />
      {open && <View style={styles.disclosed}>{children}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.md,
    minHeight: size.action,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
  },
  // A value with no room beside the label goes under it.
  middle: { ...layout.wrap, ...layout.fill, alignItems: 'center', rowGap: 0 },
  track: {
    width: size.touch,
    padding: space.xs,
    borderWidth: size.line,
    borderRadius: radius.full,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: space.lg, height: space.lg, borderRadius: radius.full },
  disclosed: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
