import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePaints } from './paints';
import { useColors } from './theme-provider';
import type { ColorName } from './themes';
import { iconSize, radius, size } from './tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSize;
}

export const Icon = memo(function Icon({ name, color = 'muted', size = 'md' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={iconSize[size]} color={useColors()[color]} />;
});

export const IconTile = memo(function IconTile({
  name,
  large,
}: {
  name: IconName;
  large?: boolean;
}) {
  return (
    <View style={[styles.tile, large && styles.large, usePaints().fill.accentSoft]}>
      <Icon name={name} color="accent" size={large ? 'lg' : 'sm'} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: size.hero, height: size.hero, borderRadius: radius.bubble },
});
