import { REPORT_REASONS, type ReportReason } from '@wingline/contracts';
import { Row, RowGroup, Text } from '@wingline/design';
import { useState } from 'react';

import type { Generation } from './useGeneration';
import { useOnline } from '../state';
import type { Suggestion } from '../storage';
import { Sheet } from '../components/frame/Sheet';
import { LineEditor } from './LineEditor';

const TITLES = { menu: 'This suggestion', edit: 'Make it yours', report: 'Report this suggestion' };

const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive or hateful',
  sexual: 'Too sexual',
  pushy: 'Pushy or manipulative',
  other: 'Something else',
};

interface LineSheetProps {
  generation: Generation;
  line: Suggestion;
  onClosed: () => void;
}

export function LineSheet({ generation, line, onClosed }: LineSheetProps) {
  const { run, session, busy, start } = generation;
  const online = useOnline();
  const [page, setPage] = useState<keyof typeof TITLES>('menu');

  const menu = (close: () => void) => (
    <>
      <Text color="muted">{line.text}</Text>
      <RowGroup>
        <Row
          icon="create-outline"
          label="Edit"
          detail="Or make it shorter, bolder or softer"
          onPress={() => setPage('edit')}
        />
        {session?.kind !== 'bio' && (
          <Row
            icon="paper-plane-outline"
            label={line.sent ? "I didn't send this" : 'I sent this'}
            detail={line.sent ? undefined : 'Carry on from here when they answer'}
            trailing={null}
            onPress={() => {
              void run.editLine(line.id, { sent: !line.sent });
              close();
            }}
          />
        )}
        <Row
          destructive
          icon="flag-outline"
          label="Report"
          disabled={busy || !online}
          onPress={() => setPage('report')}
        />
      </RowGroup>
    </>
  );

  const report = (close: () => void) => (
    <>
      <Text color="muted">
        We'll count the reason and replace the card. Its text isn't sent.
        {(line.favourite || line.sent) && ' It will no longer be starred or marked as sent.'}
      </Text>
      <RowGroup>
        {REPORT_REASONS.map(reason => (
          <Row
            key={reason}
            label={REASON_LABELS[reason]}
            trailing={null}
            onPress={() => {
              start({ reported: line, reason });
              close();
            }}
          />
        ))}
      </RowGroup>
    </>
  );

  return (
    <Sheet title={TITLES[page]} onClosed={onClosed}>
      {{ menu, report, edit: <LineEditor run={run} line={line} /> }[page]}
    </Sheet>
  );
}
