import { BLANK, LIMITS, REWRITES, type Rewrite } from '@wingline/contracts';
import { Banner, Button, Chip, layout } from '@wingline/design';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { View } from 'react-native';

import { useCall, useCanAsk } from '../calls';
import { FailureNotice } from '../components/FailureNotice';
import { FooterNotes } from '../components/form/FooterNotes';
import { TextEditor } from '../components/form/TextEditor';
import { copyLine } from '../components/suggestions/CopyControl';
import { capitalise, rewordedTo, type Card, type Choices } from '../sessions';
import type { ResultsHandle } from './actions';
import { askForLine } from './askModel';

// A sheet is drawn outside the screen, where the screen's context does not reach.
interface LineEditorProps {
  results: ResultsHandle;
  card: Card;
  /** With any blank filled. */
  wording: string;
  choices: Choices;
}

interface RewriteToolsProps extends Pick<LineEditorProps, 'results' | 'choices'> {
  text: string;
  setText: Dispatch<SetStateAction<string>>;
}

function RewriteTools({ results, choices, text, setText }: RewriteToolsProps) {
  const [last, setLast] = useState<{ from: string; to: string } | null>(null);
  const { call, start } = useCall(async (rewrite: { text: string; change: Rewrite }, send) => {
    // The line itself says what the user means by now.
    const plain = { ...choices, intent: null, ownMessage: null };
    const response = await askForLine(results, send, { choices: plain, rewrite, avoid: undefined });
    const to = response?.suggestions[0] ?? rewrite.text;
    setLast({ from: rewrite.text, to });
    setText(current => (current === rewrite.text ? to : current));
  });
  const canAsk = useCanAsk(call);

  return (
    <>
      <View style={layout.wrap}>
        {REWRITES.map(change => (
          <Chip
            key={change}
            label={capitalise(change)}
            icon={
              call.status === 'running' && call.ask.change === change
                ? 'hourglass-outline'
                : 'sparkles-outline'
            }
            disabled={!canAsk || !text}
            onPress={() => void start({ text, change })}
          />
        ))}
        {last?.to === text && last.from !== text && (
          <Chip label="Undo" icon="arrow-undo-outline" onPress={() => setText(last.from)} />
        )}
      </View>
      {last?.to === text && last.from === text && (
        <Banner look="info" title="That's as short as it gets" />
      )}
      {last && last.to !== text && last.to !== last.from && (
        <Banner look="info" title="The rewrite" detail={last.to}>
          <Button
            label="Use this"
            onPress={() => {
              setLast({ from: text, to: last.to });
              setText(last.to);
            }}
          />
        </Banner>
      )}
      <FailureNotice call={call} onRetry={({ change }) => start({ text, change })} />
      <FooterNotes problem={call.status === 'running' ? 'Rewriting…' : null} />
    </>
  );
}

export function LineEditor({ results, card, wording, choices }: LineEditorProps) {
  async function saveAndCopy(text: string) {
    if (text.includes(BLANK)) {
      results.services.feedback.warn('Fill in the blank first');
      return false;
    }
    copyLine(results.services, text);
    await results.changeCard(card, { ...(text !== wording && rewordedTo(text)), copied: true });
    return true;
  }

  return (
    <TextEditor
      multiline
      label="Your version"
      initial={wording}
      max={LIMITS.suggestionChars}
      saveLabel="Save and copy"
      onSave={saveAndCopy}
      tools={(text, setText) => (
        <RewriteTools results={results} choices={choices} text={text} setText={setText} />
      )}
    />
  );
}
