import {
  Icon,
  IconTile,
  layout,
  Panel,
  radius,
  space,
  Text,
  Touchable,
  useColors,
  type IconName,
} from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../routes';
import { KIND_ICONS } from '../history/SessionRow';

interface SmallCardProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function SmallCard({ icon, title, detail, onPress }: SmallCardProps) {
  return (
    <Touchable
      label={title.replace('\n', ' ')}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.small}
    >
      <Panel style={styles.smallPanel}>
        <IconTile name={icon} />
        <Text variant="label" style={styles.smallTitle}>
          {title}
        </Text>
        <Text variant="meta" color="muted">
          {detail}
        </Text>
      </Panel>
    </Touchable>
  );
}

export function HomeCards() {
  const navigation = useAppNavigation();
  return (
    <View style={layout.tight}>
      <Touchable
        label="Reply to a chat"
        onPress={() => navigation.navigate('Reply')}
        style={[styles.main, { backgroundColor: useColors().accent }]}
      >
        <View style={styles.mainWords}>
          <Text variant="heading" color="onAccent">
            Reply to a chat
          </Text>
          <Text color="onAccent">From a screenshot or pasted text</Text>
        </View>
        <Icon name="chatbubbles" color="onAccent" size="xl" />
      </Touchable>
      <View style={styles.row}>
        <SmallCard
          icon={KIND_ICONS.opener}
          title={'Opener /\npickup line'}
          detail="Break the ice"
          onPress={() => navigation.navigate('Opener')}
        />
        <SmallCard
          icon={KIND_ICONS.bio}
          title="Profile bio"
          detail="Stand out"
          onPress={() => navigation.navigate('Bio')}
        />
        <SmallCard
          icon="bulb-outline"
          title="Tips"
          detail="Short reads"
          onPress={() => navigation.navigate('Tabs', { screen: 'Tips' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    ...layout.row,
    padding: space.gutter,
    paddingVertical: space.xl,
    borderRadius: radius.panel,
  },
  mainWords: { flex: 1, gap: space.xs },
  row: { ...layout.wrap, alignItems: 'stretch' },
  small: { flexGrow: 1, minWidth: '31%', borderRadius: radius.panel },
  smallPanel: { flexGrow: 1, gap: space.sm, padding: space.md },
  smallTitle: { flexGrow: 1 },
});
