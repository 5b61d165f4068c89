import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout } from './layout';
import { Text } from './text';
import { usePaints } from './paints';
import { radius, size, space } from './tokens';

/** `flush` drops the padding, for children that reach the edges. */
export function Panel({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const { fill, edge } = usePaints();
  return (
    <View
      {...rest}
      style={[styles.panel, !flush && styles.padded, fill.surface, edge.line, style]}
    />
  );
}

/** A panel of rows with a line between each. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { fill } = usePaints();
  return (
    <Panel flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, fill.line]} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={layout.tight}>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, borderWidth: size.line, overflow: 'hidden' },
  divider: { height: size.line },
  padded: { padding: space.lg, gap: space.md },
});
