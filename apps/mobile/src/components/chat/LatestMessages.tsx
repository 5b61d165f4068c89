import { Button, layout } from '@wingline/design';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { countOf } from '../../sessions';

const REVEALED_PER_TAP = 30;
const ROWS_IN_FIRST_FRAME = 6;

interface LatestMessagesProps {
  count: number;
  shownAtFirst?: number;
  renderRow: (index: number) => ReactNode;
}

/** The end of a chat, with the rest a tap away, so that a long one stays quick to draw. */
export function LatestMessages({ count, shownAtFirst = 12, renderRow }: LatestMessagesProps) {
  const [shown, setShown] = useState(shownAtFirst);
  const hidden = Math.max(0, count - shown);
  const drawn = Math.min(count - hidden, useDeferredValue(Infinity, ROWS_IN_FIRST_FRAME));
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
      {Array.from({ length: drawn }, (_, offset) => renderRow(hidden + offset))}
    </View>
  );
}
