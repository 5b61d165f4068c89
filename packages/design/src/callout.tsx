import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { usePaints } from './paints';
import { Panel } from './panel';
import { Text } from './text';
import { space } from './tokens';

export interface CalloutProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  color?: 'accent' | 'warning' | 'danger' | 'line';
  children?: ReactNode;
}

/** An outlined panel for something that asks for the user's attention. */
export function Callout({ title, detail, icon, color = 'accent', children }: CalloutProps) {
  return (
    <Panel role="group" aria-label={title} style={[styles.callout, usePaints().edge[color]]}>
      <View style={layout.row}>
        {icon && <Icon name={icon} size="sm" color={color === 'line' ? 'accent' : color} />}
        <Text role="heading" variant="strong" style={layout.fill}>
          {title}
        </Text>
      </View>
      {!!detail && <Text color="muted">{detail}</Text>}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  callout: { gap: space.sm, paddingVertical: space.md },
});
