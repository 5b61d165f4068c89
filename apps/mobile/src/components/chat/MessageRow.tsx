import { senderLabel, type ReadMessage } from '@wingline/contracts';
import {
  GrowingInput,
  Icon,
  IconButton,
  layout,
  size,
  space,
  Text,
  Touchable,
  usePaints,
} from '@wingline/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { flipSender } from '../../sessions';
import { Bubble } from './Bubble';

/** A text field freezes laying out more than this. */
export const FIELD_CAPACITY = 30_000;

interface MessageRowProps {
  row: ReadMessage;
  index: number;
  autoFocus: boolean;
  /** Null removes the row. */
  onChange: (index: number, row: ReadMessage | null) => void;
}

export function MessageRow({ row, index, autoFocus, onChange }: MessageRowProps) {
  const [focused, setFocused] = useState(false);
  const { edge } = usePaints();
  const name = `message ${index + 1}`;
  const ink = row.sender === 'me' ? 'accent' : 'muted';
  const checked = row.doubtful ? { ...row, doubtful: undefined } : row;

  return (
    <View style={styles.row}>
      <Touchable
        label={`${senderLabel(row.sender)}: switch the sender of ${name}`}
        onPress={() => onChange(index, flipSender(checked))}
        style={styles.sender}
      >
        <Text variant="meta" color={ink}>
          {senderLabel(row.sender)}
        </Text>
        <Icon name="swap-horizontal" size="xs" color={ink} />
      </Touchable>
      <View style={layout.fill}>
        <Bubble
          sender={row.sender}
          focused={focused}
          style={[(focused || !row.text) && styles.wide, row.doubtful && edge.warning]}
        >
          <GrowingInput
            label={`Message ${index + 1}`}
            placeholder={row.sender === 'me' ? 'What you wrote' : 'What they wrote'}
            autoFocus={autoFocus}
            maxLength={FIELD_CAPACITY}
            value={row.text}
            onChangeText={text => onChange(index, { ...checked, text })}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
        </Bubble>
        {row.doubtful && (
          <Text variant="meta" color="warning" style={row.sender === 'me' && styles.end}>
            May be misread
          </Text>
        )}
      </View>
      <IconButton label={`Remove ${name}`} icon="close" onPress={() => onChange(index, null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.md },
  sender: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minWidth: size.sender },
  wide: { alignSelf: 'stretch' },
  end: { alignSelf: 'flex-end' },
});
