import { fitsIn, LIMITS } from '@wingline/contracts';
import { Button, RoundButton } from '@wingline/design';
import { Keyboard } from 'react-native';

import { FooterNotes } from '../components/form/FooterNotes';
import { MessageBox } from '../components/form/MessageBox';
import { TonePicker } from '../components/form/TonePicker';
import { useKeptText } from '../forms';
import type { ResultsView } from './resultsView';
import { UnsavedNotice } from './Setbacks';
import { useResults, useResultsState } from './useResults';

interface ResultsFooterProps {
  view: ResultsView;
  problem: string | null;
  canAsk: boolean;
}

export function ResultsFooter({ view, problem, canAsk }: ResultsFooterProps) {
  const { session, batch, choices } = view;
  const results = useResults();
  const { start, change } = results;
  // Under a warning, the replies are plain whatever the tone.
  const offersTones = useResultsState(state => !state.refused) && !batch?.caution;
  const { text, type, submit } = useKeptText(session.pendingText, typed =>
    change(latest => ({ ...latest, pendingText: typed }))
  );
  const isReply = session.kind === 'reply';
  // Its text is stored with the cards, so until the first one there is nowhere to keep it.
  const isOpen = session.batches.length > 0 || batch !== undefined;
  const hasText = text.trim() !== '';
  const fitsIntent = fitsIn(text, LIMITS.intentChars);
  const max = isReply ? LIMITS.messageChars : LIMITS.intentChars;
  const onlyChecks = isReply && !fitsIntent && fitsIn(text, max);

  function send(as: 'intent' | 'ownMessage') {
    Keyboard.dismiss();
    void submit(async words => {
      const wasAnswered = await start({
        choices: { ...choices, intent: null, ownMessage: null, [as]: words },
      });
      // An answer that gave no call on a message has not recorded it, so it stays in the box.
      return wasAnswered && results.session()?.pendingText.trim() !== words;
    });
  }

  return (
    <>
      <UnsavedNotice />
      <FooterNotes
        problem={
          onlyChecks ? `Shorten it to ${LIMITS.intentChars} characters to have it worded` : problem
        }
      />
      {hasText && isReply ? (
        <Button
          look="soft"
          icon="checkmark-done-outline"
          label="Check my message"
          disabled={!canAsk || !fitsIn(text, max)}
          onPress={() => send('ownMessage')}
        />
      ) : (
        offersTones && (
          <TonePicker
            scrolls
            disabled={!canAsk}
            value={choices.tone}
            onChange={tone => void start({ choices: { ...choices, tone } })}
          />
        )
      )}
      <MessageBox
        label="What you want to say"
        placeholder={isOpen ? "Say it your way, I'll word it" : 'Writing…'}
        readOnly={!isOpen}
        max={max}
        value={text}
        onChangeText={type}
      >
        {hasText ? (
          <RoundButton
            label="Word it for me"
            icon="arrow-up"
            disabled={!canAsk || !fitsIntent}
            onPress={() => send('intent')}
          />
        ) : (
          <RoundButton
            quiet
            label="Regenerate"
            icon="refresh"
            disabled={!canAsk}
            onPress={() => void start({ choices })}
          />
        )}
      </MessageBox>
    </>
  );
}
