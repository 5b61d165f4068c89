import { fitsIn, LIMITS } from '@wingline/contracts';
import { Button, Chip, RoundButton } from '@wingline/design';

import { FooterNotes } from '../components/form/FooterNotes';
import { MessageBox } from '../components/form/MessageBox';
import { useKeptText } from '../forms';
import { useServices } from '../state';
import type { Practice } from '../storage';
import type { PracticeAsk } from './practise';

interface PracticeFooterProps {
  practice: Practice;
  canAsk: boolean;
  /** What is being written. */
  note: string | null;
  onAsk: (ask: PracticeAsk) => Promise<boolean>;
}

export function PracticeFooter({ practice, canAsk, note, onAsk }: PracticeFooterProps) {
  const { store, feedback } = useServices();
  const { text, type, submit } = useKeptText(practice.pendingText, pendingText =>
    feedback.saved(store.updatePractice(practice.scene, latest => ({ ...latest, pendingText })))
  );
  const hasText = text.trim() !== '';

  return (
    <>
      <FooterNotes problem={note} />
      {!hasText &&
        practice.ideas.map(idea => <Chip key={idea} label={idea} onPress={() => type(idea)} />)}
      <MessageBox
        label="Your reply"
        placeholder="Your reply"
        max={LIMITS.messageChars}
        value={text}
        onChangeText={type}
      >
        {!hasText && (
          <Button
            look="link"
            label="Stuck"
            disabled={!canAsk}
            onPress={() => void onAsk({ step: 'ideas' })}
          />
        )}
        <RoundButton
          label="Send"
          icon="arrow-up"
          disabled={!canAsk || !hasText || !fitsIn(text, LIMITS.messageChars)}
          onPress={() => void submit(words => onAsk({ step: 'turn', text: words }))}
        />
      </MessageBox>
    </>
  );
}
