import { Icon, IconTile, space, Text } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import type { NoticePoint } from './notices';

interface NoticePointsProps {
  title: string;
  points: NoticePoint[];
  /** It shares its screen. */
  compact?: boolean;
}

export function NoticePoints({ title, points, compact }: NoticePointsProps) {
  return (
    <View style={[styles.points, compact && styles.compact]}>
      <Text role="heading" variant={compact ? 'subheading' : 'title'}>
        {title}
      </Text>
      {points.map(point => (
        <View key={point.title} style={styles.point}>
          {compact ? (
            <Icon name={point.icon} color="accent" size="sm" />
          ) : (
            <IconTile name={point.icon} />
          )}
          <View style={styles.words}>
            <Text variant={compact ? 'label' : 'strong'}>{point.title}</Text>
            <Text variant={compact ? 'detail' : 'body'} color="muted">
              {point.detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: space.xl, paddingTop: space.sm },
  compact: { gap: space.md },
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
