import { takeCharacters } from '@wingline/contracts';
import { radius, size, Text, tints } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

const tintFor = (name: string) =>
  tints[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % tints.length];

export function Avatar({ name, small }: { name: string; small?: boolean }) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, small && styles.small, { backgroundColor: tintFor(name) }]}
    >
      <Text variant={small ? 'label' : 'subheading'} color="onTint" allowFontScaling={false}>
        {takeCharacters(name, 1).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.tile,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  small: { width: size.badge },
});
