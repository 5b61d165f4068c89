import { Icon, layout, Panel, Text, usePaints } from '@wingline/design';
import { View } from 'react-native';

export function Takeaway({ text }: { text: string }) {
  const { edge } = usePaints();
  return (
    <Panel style={[layout.tight, edge.accent]}>
      <View style={layout.row}>
        <Icon name="bulb-outline" color="accent" size="sm" />
        <Text variant="label" color="accent">
          Takeaway
        </Text>
      </View>
      <Text variant="suggestion">{text}</Text>
    </Panel>
  );
}
