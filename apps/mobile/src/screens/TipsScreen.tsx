import { IconTile, layout, Panel, Row, Text, usePaints, type IconName } from '@wingline/design';
import { View } from 'react-native';

import { HeadingLine } from '../components/frame/Header';
import { TabScreen } from '../components/frame/Screen';
import { useAppNavigation } from '../routes';
import { TIP_CATEGORIES, type TipCategory } from '../tips';

const ICONS: Record<TipCategory['id'], IconName> = {
  openers: 'flash-outline',
  conversation: 'chatbubbles-outline',
  asking: 'cafe-outline',
  profile: 'person-outline',
  confidence: 'heart-outline',
};

export function TipsScreen() {
  const navigation = useAppNavigation();
  return (
    <TabScreen>
      <View>
        <HeadingLine>
          <Text role="heading" variant="title">
            Tips
          </Text>
        </HeadingLine>
        <Text color="muted">Short reads with examples. They work offline.</Text>
      </View>
      <View style={layout.tight}>
        <Panel flush style={usePaints().edge.accent}>
          <Row
            label="Practice"
            detail="Try a hard moment on an AI first"
            leading={<IconTile name="barbell-outline" large />}
            onPress={() => navigation.navigate('Scenes')}
          />
        </Panel>
        {TIP_CATEGORIES.map(category => (
          <Panel key={category.id} flush>
            <Row
              label={category.title}
              detail={category.summary}
              leading={<IconTile name={ICONS[category.id]} large />}
              onPress={() => navigation.navigate('TipCategory', { categoryId: category.id })}
            />
          </Panel>
        ))}
      </View>
    </TabScreen>
  );
}
