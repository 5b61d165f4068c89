import {
  Icon,
  IconTile,
  layout,
  Panel,
  radius,
  space,
  Text,
  Touchable,
  usePaints,
  type IconName,
} from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { QuickButtons } from '../components/QuickButtons';
import { useQuickReply } from '../forms';
import { useAppNavigation } from '../routes';
import { KIND_ICONS } from '../history/SessionRow';

interface SmallCardProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

function SmallCard({ icon, title, onPress }: SmallCardProps) {
  return (
    <Touchable label={title.replace('\n', ' ')} onPress={onPress} style={styles.small}>
      <Panel style={styles.smallPanel}>
        <IconTile name={icon} />
        <Text variant="label">{title}</Text>
      </Panel>
    </Touchable>
  );
}

export function HomeCards() {
  const navigation = useAppNavigation();
  const quick = useQuickReply();
  return (
    <View style={layout.tight}>
      <View style={[styles.main, usePaints().fill.accent]}>
        <Touchable
          label="Reply to a chat"
          onPress={() => navigation.navigate('Reply')}
          style={layout.row}
        >
          <Text variant="heading" color="onAccent" style={layout.fill}>
            Reply to a chat
          </Text>
          <Icon name="chevron-forward" color="onAccent" />
        </Touchable>
        <QuickButtons onAccent onScreenshot={quick.screenshot} onPaste={quick.paste} />
      </View>
      <View style={styles.row}>
        <SmallCard
          icon={KIND_ICONS.opener}
          title={'Opener /\npickup line'}
          onPress={() => navigation.navigate('Opener')}
        />
        <SmallCard
          icon={KIND_ICONS.bio}
          title="Profile bio"
          onPress={() => navigation.navigate('Bio')}
        />
        <SmallCard
          icon="bulb-outline"
          title="Tips"
          onPress={() => navigation.navigate('Tabs', { screen: 'Tips' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: { gap: space.sm, padding: space.lg, paddingTop: space.sm, borderRadius: radius.panel },
  row: { ...layout.wrap, alignItems: 'stretch' },
  small: { flexGrow: 1, minWidth: '31%', borderRadius: radius.panel },
  smallPanel: { flexGrow: 1, gap: space.sm, padding: space.md },
});
