import { senderLabel } from '@wingline/contracts';
import { Icon, layout, Panel, space, Text, usePaints } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '../components/chat/Bubble';
import type { Example } from './example';

const LOOKS = {
  weak: { label: 'Weak:', icon: 'close-circle-outline', tint: 'muted', ink: 'muted' },
  tempting: { label: 'Tempting:', icon: 'pause-circle-outline', tint: 'muted', ink: 'muted' },
  better: { label: 'Better:', icon: 'checkmark-circle', tint: 'accent', ink: 'text' },
} as const;

function Attempt({ look, text }: { look: keyof typeof LOOKS; text: string }) {
  const { fill, edge } = usePaints();
  const { label, icon, tint, ink } = LOOKS[look];
  const unsent = look !== 'better' && [styles.dashed, fill.surface];
  return (
    <View accessible role="group" aria-label={`${label} ${text}`} style={styles.attempt}>
      <View style={styles.label}>
        <Icon name={icon} color={tint} size="xs" />
        <Text variant="meta" color={tint}>
          {label}
        </Text>
      </View>
      <Bubble sender="me" style={[styles.bubble, edge[tint], unsent]}>
        <Text color={ink}>{text}</Text>
      </Bubble>
    </View>
  );
}

/** Two ways to answer the same moment. They stack, since a phone is too narrow for two columns. */
export function Comparison({ caption, them, weak, tempting, better }: Example) {
  return (
    <Panel>
      {!!caption && (
        <Text variant="meta" color="muted" centered>
          {caption}
        </Text>
      )}
      {!!them && (
        <Bubble
          accessible
          role="group"
          aria-label={`${senderLabel('them')}: ${them}`}
          sender="them"
          style={styles.bubble}
        >
          <Text>{them}</Text>
        </Bubble>
      )}
      {!!weak && <Attempt look="weak" text={weak} />}
      {!!tempting && <Attempt look="tempting" text={tempting} />}
      {!!better && <Attempt look="better" text={better} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  attempt: { gap: space.xs },
  label: { ...layout.row, gap: space.xs, alignSelf: 'flex-end' },
  bubble: { maxWidth: '90%', paddingHorizontal: space.md, paddingVertical: space.sm },
  dashed: { borderStyle: 'dashed' },
});
