import { Button, Section, Text } from '@wingline/design';

import { SuggestionCard } from '../components/suggestions/SuggestionCard';
import { goalLabel, linesOf, toneLabel } from '../sessions';
import { useServices } from '../state';
import type { Batch, Session, Suggestion } from '../storage';
import { saveLineChange } from './sessionActions';

interface SavedLineProps {
  line: Suggestion;
  answer: string;
  sendable: boolean;
}

function SavedLine({ line, answer, sendable }: SavedLineProps) {
  const services = useServices();
  return (
    <SuggestionCard
      card={line}
      answer={answer}
      onChange={change => saveLineChange(services, line, change)}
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
}

export function SavedBatch({ session, batch }: { session: Session; batch: Batch }) {
  const { number, tone, goal, intent, check, answer } = batch;
  const title = [`Set ${number}`, toneLabel(tone), goal && goalLabel(goal)]
    .filter(Boolean)
    .join(' · ');
  const asked = check
    ? `You wrote “${check.message}” ${check.reason}`
    : intent && `You wanted to say “${intent}”`;
  return (
    <Section title={title}>
      {!!asked && <Text color="muted">{asked}</Text>}
      {linesOf(session, number).map(line => (
        <SavedLine key={line.id} line={line} answer={answer} sendable={session.kind !== 'bio'} />
      ))}
    </Section>
  );
}
