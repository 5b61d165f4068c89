import { Button, Disclosure, Text } from '@wingline/design';

import { countOf } from '../sessions';
import { flipSender } from '../reply';
import type { Corrections } from './useCorrections';
import type { Session } from '../storage';
import { MessageRows } from '../components/chat/MessageRows';

interface WhatIReadProps {
  session: Session;
  corrections: Corrections;
}

export function WhatIRead({ session, corrections: { rows, editRows, undo } }: WhatIReadProps) {
  if (session.kind !== 'reply') {
    return (
      <Disclosure label="What I read" icon="scan-outline" value="Their profile">
        <Text selectable>{session.profileText}</Text>
      </Disclosure>
    );
  }
  return (
    <Disclosure label="What I read" icon="scan-outline" value={countOf(rows.length, 'message')}>
      <Text variant="detail" color="muted">
        Tap a line or its sender to fix it, then regenerate.
      </Text>
      <MessageRows rows={rows} editRows={editRows} />
      <Button
        look="soft"
        icon="swap-horizontal"
        label="Swap all sides"
        onPress={() => editRows(all => all.map(flipSender))}
      />
      {undo && (
        <Button look="quiet" icon="arrow-undo-outline" label="Undo my changes" onPress={undo} />
      )}
    </Disclosure>
  );
}
