import type { ReadMessage } from '@wingline/contracts';
import { Button, layout, space } from '@wingline/design';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_ROW, flipSender } from '../../sessions';
import { LatestMessages } from './LatestMessages';
import { MessageRow } from './MessageRow';

const Row = memo(MessageRow);

interface MessageRowsProps {
  rows: readonly ReadMessage[];
  /** Rows keep any other fields that they have. */
  editRows: (edit: (rows: readonly ReadMessage[]) => ReadMessage[]) => void;
  /** Offered each change of text first, and returns true if it took it as a pasted chat. */
  takePaste?: (index: number, text: string) => boolean;
  /** More links beside Add message. */
  children?: ReactNode;
}

/** A chat that can be changed: words, sides, and which messages it has. */
export function MessageRows({ rows, editRows, takePaste, children }: MessageRowsProps) {
  const [added, setAdded] = useState<ReadMessage>();

  function change(index: number, row: ReadMessage | null) {
    if (row && takePaste?.(index, row.text)) return;
    editRows(all => all.flatMap((other, at) => (at === index ? (row ?? []) : other)));
  }

  function add() {
    const row = { ...EMPTY_ROW };
    setAdded(row);
    editRows(all => [...all, row]);
  }

  return (
    <>
      <LatestMessages
        count={rows.length}
        renderRow={index =>
          rows[index] && (
            <Row
              key={index}
              row={rows[index]}
              index={index}
              autoFocus={rows[index] === added}
              onChange={change}
            />
          )
        }
      />
      <View style={styles.actions}>
        <Button look="link" icon="add" label="Add message" onPress={add} />
        {children}
        {rows.length > 1 && (
          <Button
            look="link"
            icon="swap-horizontal"
            label="Swap all sides"
            onPress={() => editRows(all => all.map(flipSender))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { ...layout.wrap, rowGap: 0, columnGap: space.gutter, marginVertical: -space.xs },
});
