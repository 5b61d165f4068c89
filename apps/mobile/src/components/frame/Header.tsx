import { IconButton, layout, size, space, Text } from '@wingline/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../routes';

export function Header({ title, actions }: { title: string; actions?: ReactNode }) {
  const navigation = useAppNavigation();
  const side = [styles.side, { flexBasis: size.touch * (actions ? 2 : 1) }];
  return (
    <View style={[styles.bar, styles.inset]}>
      <View style={side}>
        <IconButton label="Back" icon="chevron-back" color="text" onPress={navigation.goBack} />
      </View>
      <Text role="heading" variant="subheading" centered style={layout.shrink}>
        {title}
      </Text>
      <View style={[side, styles.end]}>{actions}</View>
    </View>
  );
}

/** A heading inside the gutter, with any icon buttons lined up on its edge. */
export function TitleBar({ actions, children }: { actions?: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.bar}>
      {children}
      {!!actions && <View style={styles.hanging}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.header },
  inset: { paddingHorizontal: space.sm },
  side: { flexDirection: 'row', flexGrow: 1 },
  end: { justifyContent: 'flex-end' },
  hanging: { flexDirection: 'row', marginEnd: -space.md },
});
