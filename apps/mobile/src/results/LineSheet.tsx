import { BLANK, REPORT_REASONS, type ReportReason } from '@wingline/contracts';
import { Row, RowGroup, Text } from '@wingline/design';
import { useState } from 'react';

import { Sheet } from '../components/frame/Sheet';
import type { Card } from '../sessions';
import { LineEditor } from './LineEditor';
import type { ResultsView } from './resultsView';
import { useResults } from './useResults';

const TITLES = { menu: 'This suggestion', edit: 'Make it yours', report: 'Report this suggestion' };

const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive or hateful',
  sexual: 'Too sexual',
  pushy: 'Pushy or manipulative',
  other: 'Something else',
};

interface LineSheetProps {
  card: Card;
  view: ResultsView;
  onClosed: () => void;
}

export function LineSheet({ card, view: { session, batch, choices }, onClosed }: LineSheetProps) {
  const results = useResults();
  const saved = session.suggestions.find(({ id }) => id === card.id);
  const wording = card.text.split(BLANK).join(batch?.answer.trim() || BLANK);
  const [page, setPage] = useState<keyof typeof TITLES>('menu');
  // As it was when the sheet opened, so that a double tap does not undo itself.
  const [wasSent] = useState(card.sent);

  const menu = (close: () => void) => (
    <>
      <Text color="muted">{wording}</Text>
      <RowGroup>
        <Row
          icon="create-outline"
          label="Edit"
          detail="Or make it shorter, bolder or softer"
          onPress={() => setPage('edit')}
        />
        {results.submission.input.kind !== 'bio' && (
          <Row
            icon="paper-plane-outline"
            label={wasSent ? "I didn't send this" : 'I sent this'}
            detail={wasSent ? undefined : 'Carry on from here when they answer'}
            trailing={null}
            disabled={wording.includes(BLANK)}
            onPress={() => {
              void results.changeCard(card, { sent: !wasSent });
              close();
            }}
          />
        )}
        <Row
          destructive
          icon="flag-outline"
          label="Report"
          disabled={!saved}
          onPress={() => setPage('report')}
        />
      </RowGroup>
    </>
  );

  const report = (close: () => void) => (
    <>
      <Text color="muted">
        The card goes for good, and we'll write another. Only the reason is sent.
        {(card.favourite || card.sent) && ' It will no longer be starred or marked as sent.'}
      </Text>
      <RowGroup>
        {REPORT_REASONS.map(reason => (
          <Row
            key={reason}
            label={REASON_LABELS[reason]}
            trailing={null}
            onPress={() => {
              if (saved) void results.report(saved, reason);
              close();
            }}
          />
        ))}
      </RowGroup>
    </>
  );

  const edit = () => (
    <LineEditor results={results} card={card} wording={wording} choices={choices} />
  );

  return (
    <Sheet title={TITLES[page]} onClosed={onClosed}>
      {{ menu, report, edit }[page]}
    </Sheet>
  );
}
