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

interface SectionProps {
  title: string;
  /** A link at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={layout.tight}>
      <View style={layout.row}>
        <Text role="heading" variant="label" color="muted" style={layout.fill}>
          {title}
        </Text>
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

interface GroupItemProps {
  /** Only the first row of a group has one. */
  heading: string | false;
  last: boolean;
  children: ReactNode;
}

/** One row's part of a panel, for a list that draws its rows one at a time. */
export function GroupItem({ heading, last, children }: GroupItemProps) {
  const { fill, edge } = usePaints();
  return (
    <>
      {!!heading && (
        <Text role="heading" variant="label" color="muted" style={styles.heading}>
          {heading}
        </Text>
      )}
      <View
        style={[
          styles.item,
          !!heading && styles.first,
          last && styles.last,
          fill.surface,
          edge.line,
        ]}
      >
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, borderWidth: size.line, overflow: 'hidden' },
  action: { marginVertical: -space.sm },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  item: { borderWidth: size.line, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: size.line,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  last: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
  divider: { height: size.line },
  padded: { padding: space.lg, gap: space.md },
});
