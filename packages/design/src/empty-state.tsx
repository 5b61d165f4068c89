import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconName } from './icon';
import { Text } from './text';
import { size, space } from './tokens';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Something went wrong, so the title is announced. */
  alert?: boolean;
  /** What is announced, if not the title. */
  spoken?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  detail,
  alert,
  spoken = title,
  children,
}: EmptyStateProps) {
  useAnnouncement(alert ? spoken : undefined);
  return (
    <View style={styles.state}>
      <IconTile name={icon} large />
      <Text role={alert ? 'alert' : undefined} variant="subheading" centered>
        {title}
      </Text>
      {!!detail && (
        <Text color="muted" centered>
          {detail}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  actions: { minWidth: '60%', gap: space.sm, paddingTop: space.sm },
});
