import { Button, IconButton, layout, radius, size, space, Text, useColors } from '@wingline/design';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Screenshots } from '../../forms';
import type { Screenshot } from '../../storage';

const Thumbnail = memo(function Thumbnail(props: { pieces: Screenshot; label: string }) {
  const { raised, line } = useColors();
  return (
    <Image
      accessible
      accessibilityLabel={props.label}
      source={{ uri: `data:image/jpeg;base64,${props.pieces.at(-1)}` }}
      resizeMode="contain"
      style={[styles.image, { backgroundColor: raised, borderColor: line }]}
    />
  );
});

interface ScreenshotStripProps {
  items: readonly Screenshot[];
  editor?: Pick<Screenshots, 'remove' | 'moveEarlier'>;
}

export function ScreenshotStrip({ items, editor }: ScreenshotStripProps) {
  const { accent } = useColors();
  return (
    <View style={styles.strip}>
      {items.map((pieces, index) => {
        const name = `screenshot ${index + 1}`;
        const marks = [items.length > 1 && index + 1, pieces.length > 1 && 'Long capture'];
        const badge = marks.filter(Boolean).join(' · ');
        return (
          <View key={index} style={styles.item}>
            <Thumbnail pieces={pieces} label={`Preview of ${name}`} />
            {!!badge && (
              <Text
                variant="meta"
                color="onAccent"
                style={[styles.badge, { backgroundColor: accent }]}
              >
                {badge}
              </Text>
            )}
            {editor && (
              <View style={styles.actions}>
                {index > 0 && (
                  <IconButton
                    label={`Move ${name} earlier`}
                    icon="arrow-back"
                    onPress={() => editor.moveEarlier(index)}
                  />
                )}
                <Button
                  look="quiet"
                  label={`Remove ${name}`}
                  title="Remove"
                  onPress={() => editor.remove(index)}
                />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...layout.wrap, alignItems: 'flex-start', justifyContent: 'center' },
  item: { width: '47%', maxWidth: size.thumbnail },
  image: { width: '100%', aspectRatio: 9 / 16, borderRadius: radius.field, borderWidth: size.line },
  badge: {
    position: 'absolute',
    top: space.xs,
    start: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.row,
    overflow: 'hidden',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
