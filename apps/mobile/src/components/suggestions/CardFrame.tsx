import { Panel, radius, space, usePaints } from '@wingline/design';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

// On a narrower phone, the card's actions need the whole width.
const ROOM_TO_INDENT = 370;

/** A panel in the shape of the user's own bubble. */
export function CardFrame({ prominent, ...rest }: ViewProps & { prominent?: boolean }) {
  const { edge } = usePaints();
  const isIndented = useWindowDimensions().width >= ROOM_TO_INDENT;
  return (
    <Panel
      {...rest}
      style={[styles.card, isIndented && styles.indented, prominent && edge.accent]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.bubble,
    borderBottomEndRadius: radius.tail,
  },
  indented: { marginStart: space.xl },
});
