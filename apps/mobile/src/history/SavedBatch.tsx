import { Button, Section } from '@wingline/design';
import { memo } from 'react';

import { linesOf, toneLabel } from '../sessions';
import { saveLineChange } from './index';
import { useServices } from '../state';
import type { Batch, Session, Suggestion } from '../storage';
import { SuggestionCard } from '../components/suggestions/SuggestionCard';

const SavedLine = memo(function SavedLine({
  line,
  sendable,
}: {
  line: Suggestion;
  sendable: boolean;
}) {
  const services = useServices();
  return (
    <SuggestionCard
      position={line.position}
      text={line.text}
      line={line}
      onChange={(_, change) => saveLineChange(services, line, change)}
    >
      {sendable && (
        <Button
          role="checkbox"
          aria-checked={line.sent}
          label="I sent this"
          look={line.sent ? 'link' : 'quiet'}
          icon={line.sent ? 'checkmark-circle' : 'paper-plane-outline'}
          onPress={() => void saveLineChange(services, line, { sent: !line.sent })}
        />
      )}
    </SuggestionCard>
  );
});

export function SavedBatch({ session, batch }: { session: Session; batch: Batch }) {
  return (
    <Section title={`Batch ${batch.number} · ${toneLabel(batch.tone)}`}>
      {linesOf(session, batch.number).map(line => (
        <SavedLine key={line.id} line={line} sendable={session.kind !== 'bio'} />
      ))}
    </Section>
  );
}
