import { Button, layout } from '@wingline/design';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { countOf } from '../../sessions';

const REVEALED_PER_TAP = 30;

interface LatestMessagesProps<Row> {
  rows: readonly Row[];
  shownAtFirst?: number;
  renderRow: (row: Row, index: number) => ReactNode;
}

/** The end of a chat, with the rest a tap away, so that a long one stays quick to draw. */
export function LatestMessages<Row>({
  rows,
  shownAtFirst = 12,
  renderRow,
}: LatestMessagesProps<Row>) {
  const [shown, setShown] = useState(shownAtFirst);
  const hidden = Math.max(0, rows.length - shown);
  return (
    <View style={layout.tight}>
      {hidden > 0 && (
        <Button
          look="quiet"
          icon="chevron-up"
          label={countOf(hidden, 'earlier message')}
          onPress={() => setShown(shown + REVEALED_PER_TAP)}
        />
      )}
      {rows.slice(hidden).map((row, offset) => renderRow(row, hidden + offset))}
    </View>
  );
}
