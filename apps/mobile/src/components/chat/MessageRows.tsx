import { LIMITS, senderLabel } from '@wingline/contracts';
import {
  GrowingInput,
  Icon,
  IconButton,
  layout,
  size,
  space,
  Text,
  Touchable,
} from '@wingline/design';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_CAPACITY, flipSender, isBulkPaste, type ChatRow } from '../../reply';
import { Bubble } from './Bubble';
import { LatestMessages } from './LatestMessages';

export type EditRows = (edit: (rows: ChatRow[]) => ChatRow[]) => void;

interface RowEditing {
  editRows: EditRows;
  /** Takes a whole chat that was pasted into one row. */
  onPaste?: (text: string) => void;
}

interface MessageRowProps extends RowEditing {
  row: ChatRow;
  index: number;
  autoFocus: boolean;
}

const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { row, index, autoFocus, editRows, onPaste } = props;
  const [focused, setFocused] = useState(false);
  const name = `message ${index + 1}`;
  const ink = row.sender === 'me' ? 'accent' : 'muted';
  const replaceWith = (...rows: ChatRow[]) =>
    editRows(all => [...all.slice(0, index), ...rows, ...all.slice(index + 1)]);

  function onChangeText(text: string) {
    const isChat =
      row.text || row.sender === 'me'
        ? text.length - row.text.length > LIMITS.chatChars
        : isBulkPaste('', text);
    if (!onPaste || !isChat) return replaceWith({ ...row, text });
    replaceWith({ ...row, text: '' });
    onPaste(text);
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={`${senderLabel(row.sender)}: switch the sender of ${name}`}
        onPress={() => replaceWith(flipSender(row))}
        style={styles.sender}
      >
        <Text variant="meta" color={ink}>
          {senderLabel(row.sender)}
        </Text>
        <Icon name="swap-horizontal" size="xs" color={ink} />
      </Touchable>
      <View style={layout.fill}>
        <Bubble sender={row.sender} focused={focused} style={(focused || !row.text) && styles.wide}>
          <GrowingInput
            label={`Message ${index + 1}`}
            placeholder={row.sender === 'me' ? 'What you wrote' : 'What they wrote'}
            autoFocus={autoFocus}
            maxLength={FIELD_CAPACITY}
            value={row.text}
            onChangeText={onChangeText}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
        </Bubble>
      </View>
      <IconButton label={`Remove ${name}`} icon="close" onPress={() => replaceWith()} />
    </View>
  );
});

interface MessageRowsProps extends RowEditing {
  rows: readonly ChatRow[];
  /** A row that was just added, which takes the keyboard. */
  newRow?: ChatRow;
}

export function MessageRows({ rows, newRow, ...editing }: MessageRowsProps) {
  return (
    <LatestMessages
      rows={rows}
      renderRow={(row, index) => (
        <MessageRow key={index} {...editing} row={row} index={index} autoFocus={row === newRow} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.md },
  sender: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minWidth: size.sender },
  wide: { alignSelf: 'stretch' },
});
