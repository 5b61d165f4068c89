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
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QuickButtons } from '../components/QuickButtons';
import { useQuickReply } from '../forms';
import { KIND_ICONS } from '../history/SessionRow';
import { useAppNavigation } from '../routes';

// On a narrower phone, the cards keep to their rows only with less padding.
const ROOMY_WIDTH = 350;
const useNarrowStyle = () => useWindowDimensions().width < ROOMY_WIDTH && styles.narrow;

interface SmallCardProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

function SmallCard({ icon, title, onPress }: SmallCardProps) {
  const narrow = useNarrowStyle();
  return (
    <Touchable
      label={title.replace('\n', ' ')}
      onPress={onPress}
      style={[styles.small, !narrow && styles.third]}
    >
      <Panel style={[styles.smallPanel, narrow]}>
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
      <View style={[styles.main, usePaints().fill.accent, useNarrowStyle()]}>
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
  small: { flexGrow: 1, borderRadius: radius.panel },
  third: { minWidth: '31%' },
  narrow: { paddingHorizontal: space.sm },
  smallPanel: { flexGrow: 1, gap: space.sm, padding: space.md },
});
