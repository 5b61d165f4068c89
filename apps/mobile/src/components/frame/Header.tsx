import { IconButton, layout, size, space, Text, Touchable } from '@wingline/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../routes';
import { Avatar } from '../Avatar';

export interface HeaderProps {
  title: string;
  /** Makes it a person's header, with their avatar. */
  person?: { detail: string; onPress?: () => void };
  actions?: ReactNode;
}

function Person({ name, detail, onPress }: { name: string } & NonNullable<HeaderProps['person']>) {
  const words = (
    <>
      <Avatar name={name} />
      <View style={layout.fill}>
        <Text role="heading" variant="subheading" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.person}>{words}</View>;
  return (
    <Touchable label={`${name}, ${detail}`} onPress={onPress} style={styles.person}>
      {words}
    </Touchable>
  );
}

export function Header({ title, person, actions }: HeaderProps) {
  const navigation = useAppNavigation();
  // Equal sides centre the title, until an action needs more room.
  const side = !person && styles.side;
  const room = [styles.room, !person && { minWidth: size.touch * (actions ? 2 : 1) }];
  return (
    <View style={[styles.bar, styles.inset]}>
      <View style={side}>
        <View style={room}>
          <IconButton label="Back" icon="chevron-back" color="text" onPress={navigation.goBack} />
        </View>
      </View>
      {person ? (
        <Person name={title} {...person} />
      ) : (
        <Text role="heading" variant="subheading" centered style={layout.shrink}>
          {title}
        </Text>
      )}
      <View style={side}>
        <View style={[room, styles.end]}>{actions}</View>
      </View>
    </View>
  );
}

/** Lines a labelled button in the header up with the gutter. */
export const headerButton = { marginEnd: space.md };

/** A heading inside the gutter, with any icon buttons lined up on its edge. */
export function HeadingLine({ actions, children }: { actions?: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.bar}>
      {children}
      {!!actions && <View style={styles.hanging}>{actions}</View>}
    </View>
  );
}

/** The top of a tab whose list scrolls beneath it. */
export function TabTitle({
  title,
  actions,
  children,
}: Omit<HeaderProps, 'person'> & { children?: ReactNode }) {
  return (
    <View style={styles.tab}>
      <HeadingLine actions={actions}>
        <Text role="heading" variant="title" style={layout.fill}>
          {title}
        </Text>
      </HeadingLine>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.header },
  tab: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  inset: { paddingHorizontal: space.sm },
  side: { flexGrow: 1 },
  room: { flexDirection: 'row' },
  person: { ...layout.row, ...layout.fill, marginEnd: space.sm },
  // A right-to-left name stays beside its avatar.
  name: { textAlign: 'left' },
  end: { justifyContent: 'flex-end' },
  hanging: { flexDirection: 'row', marginEnd: -space.md },
});
