import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useColors } from './theme-provider';
import { radius, space } from './tokens';
import { useAnnouncement } from './use-announcement';

const LOOKS = {
  info: { ink: 'accent', fill: 'accentSoft', icon: 'information-circle' },
  warning: { ink: 'warning', fill: 'warningSoft', icon: 'warning' },
  danger: { ink: 'danger', fill: 'dangerSoft', icon: 'alert-circle' },
} as const;

interface BannerProps {
  look: keyof typeof LOOKS;
  title: string;
  detail?: string;
  icon?: IconName;
  /** What a screen reader is told, if not the title. */
  spoken?: string;
  /** What the user can do about it. */
  children?: ReactNode;
}

export function Banner({ look, title, detail, icon, spoken = title, children }: BannerProps) {
  const { ink, fill, icon: usualIcon } = LOOKS[look];
  useAnnouncement(spoken);
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[fill] }]}>
      <Icon name={icon ?? usualIcon} color={ink} size="sm" />
      <View style={styles.words}>
        <Text role="alert" variant="label" color={ink}>
          {title}
        </Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.row },
  words: { flex: 1, gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
});
