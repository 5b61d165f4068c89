import { BLANK } from '@wingline/contracts';
import { Button, Section, Text } from '@wingline/design';

import { LimitedField } from '../components/form/LimitedField';
import { SuggestionCard } from '../components/suggestions/SuggestionCard';
import { useKeptText } from '../forms';
import { ANSWER_CHARS, goalLabel, linesOf, toneLabel, withAnswer } from '../sessions';
import { useServices } from '../state';
import type { Batch, Session, Suggestion } from '../storage';
import { saveLineChange, saveSessionChange } from './sessionActions';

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
          disabled={!line.sent && !answer.trim() && line.text.includes(BLANK)}
          onPress={() => void saveLineChange(services, line, { sent: !line.sent })}
        />
      )}
    </SuggestionCard>
  );
}

export function SavedBatch({ session, batch }: { session: Session; batch: Batch }) {
  const { number, tone, goal, intent, check, question } = batch;
  const services = useServices();
  const { text: answer, type } = useKeptText(batch.answer, typed =>
    saveSessionChange(services, session.id, latest => withAnswer(latest, number, typed))
  );
  const title = [`Set ${number}`, toneLabel(tone), goal && goalLabel(goal)]
    .filter(Boolean)
    .join(' · ');
  const asked = check
    ? `You wrote “${check.message}” ${check.reason}`
    : intent && `You wanted to say “${intent}”`;
  return (
    <Section title={title}>
      {!!asked && <Text color="muted">{asked}</Text>}
      {!!question && (
        <LimitedField
          label={question}
          placeholder="Your answer fills the blanks"
          autoCapitalize="none"
          max={ANSWER_CHARS}
          value={answer}
          onChangeText={type}
        />
      )}
      {linesOf(session, number).map(line => (
        <SavedLine key={line.id} line={line} answer={answer} sendable={session.kind !== 'bio'} />
      ))}
    </Section>
  );
}
