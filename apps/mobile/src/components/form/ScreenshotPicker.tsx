import { LIMITS } from '@wingline/contracts';
import { Banner, Button, IconTile, layout, Panel, space, Text, useColors } from '@wingline/design';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { PHOTOS_DENIED, type Screenshots } from '../../forms';
import { ScreenshotStrip } from './ScreenshotStrip';

interface ScreenshotPickerProps {
  screenshots: Screenshots;
  /** Shown above the buttons until something is picked. */
  invitation?: string;
  onTypeInstead?: () => void;
}

export function ScreenshotPicker({
  screenshots,
  invitation,
  onTypeInstead,
}: ScreenshotPickerProps) {
  const { items, room, preparing, denied, problem, pick } = screenshots;
  const { accent } = useColors();
  const button = { look: 'soft', disabled: preparing, style: styles.button } as const;
  return (
    <>
      {denied && (
        <Banner look="warning" title="Wingline can't open your photos" detail={PHOTOS_DENIED}>
          <Button label="Open Settings" onPress={() => void Linking.openSettings()} />
          {onTypeInstead && (
            <Button label="Use Type mode" look="secondary" onPress={onTypeInstead} />
          )}
        </Banner>
      )}
      {problem && <Banner look="danger" title={problem} />}
      <Panel>
        {items.length > 0 && <ScreenshotStrip items={items} editor={screenshots} />}
        {items.length === 0 && invitation && (
          <View style={styles.invitation}>
            <IconTile name="scan-outline" large />
            <Text variant="subheading" centered>
              {invitation}
            </Text>
            <Text variant="detail" color="muted" centered>
              {`Up to ${LIMITS.screenshots} of one chat.`}
            </Text>
          </View>
        )}
        {preparing && <ActivityIndicator aria-label="Preparing the screenshot" color={accent} />}
        {room > 0 && (
          <View style={layout.wrap}>
            <Button
              {...button}
              label="Add from gallery"
              title="Gallery"
              icon={items.length > 0 ? 'add' : 'images-outline'}
              onPress={() => pick('gallery')}
            />
            <Button
              {...button}
              label="Add from files"
              title="Files"
              icon={items.length > 0 ? 'add' : 'folder-outline'}
              onPress={() => pick('files')}
            />
          </View>
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
