import { takeCharacters } from '@wingline/contracts';
import { radius, size, Text, useColors } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: useColors().accentSoft }]}>
      <Text variant="subheading" color="accent" allowFontScaling={false}>
        {takeCharacters(name, 1).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
