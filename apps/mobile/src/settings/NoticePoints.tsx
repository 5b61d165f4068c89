import { IconTile, space, Text } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import type { NoticePoint } from './index';

export function NoticePoints({ title, points }: { title: string; points: NoticePoint[] }) {
  return (
    <View style={styles.points}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {points.map(point => (
        <View key={point.title} style={styles.point}>
          <IconTile name={point.icon} />
          <View style={styles.words}>
            <Text variant="strong">{point.title}</Text>
            <Text color="muted">{point.detail}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: space.xl, paddingTop: space.sm },
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
