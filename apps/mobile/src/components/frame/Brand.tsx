import { Icon, layout, Text } from '@wingline/design';
import { View } from 'react-native';

export function Brand() {
  return (
    <View style={[layout.row, layout.fill]}>
      <Icon name="chatbubble-ellipses" color="accent" size="lg" />
      <Text variant="heading">Wingline</Text>
    </View>
  );
}
