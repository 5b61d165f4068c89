import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme-provider';
import { radius, size, space } from './tokens';

/** `flush` drops the padding, for children that reach the edges. */
export function Panel({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const colors = useColors();
  return (
    <View
      {...rest}
      style={[
        styles.panel,
        !flush && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.line },
        style,
      ]}
    />
  );
}

/** A panel of rows with a line between each. */
export function RowGroup({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <Panel flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={{ height: size.line, backgroundColor: colors.line }} />}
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
  padded: { padding: space.lg, gap: space.md },
});
