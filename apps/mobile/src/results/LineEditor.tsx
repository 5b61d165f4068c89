import { LIMITS, REWRITES, type Rewrite } from '@wingline/contracts';
import { Banner, Chip, layout } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { capitalise } from '../sessions';
import { describeFailure, useRequest } from '../calls';
import { type GenerationRun } from './generationRun';
import { useOnline, useServices } from '../state';
import type { Suggestion } from '../storage';
import { FooterNotes } from '../components/form/FooterNotes';
import { TextEditor } from '../components/form/TextEditor';
import { copyLine } from '../components/suggestions/CopyButton';

interface RewriteToolsProps {
  run: GenerationRun;
  text: string;
  setText: (text: string) => void;
}

function RewriteTools({ run, text, setText }: RewriteToolsProps) {
  const online = useOnline();
  const [before, setBefore] = useState('');
  const replace = (next: string, undoTo: string) => {
    setBefore(undoTo);
    setText(next);
  };
  const { start, task, status, failure } = useRequest(
    (change: Rewrite) => run.rewrite(text, change),
    rewritten => replace(rewritten, text)
  );

  return (
    <>
      <View style={layout.wrap}>
        {REWRITES.map(change => (
          <Chip
            key={change}
            label={capitalise(change)}
            icon={
              status === 'pending' && task === change ? 'hourglass-outline' : 'sparkles-outline'
            }
            disabled={status === 'pending' || !online || !text}
            onPress={() => start(change)}
          />
        ))}
        {!!before && (
          <Chip label="Undo" icon="arrow-undo-outline" onPress={() => replace(before, '')} />
        )}
      </View>
      {failure && <Banner look="danger" title={describeFailure(failure).title} />}
      <FooterNotes problem={status === 'pending' ? 'Rewriting…' : null} />
    </>
  );
}

export function LineEditor({ run, line }: { run: GenerationRun; line: Suggestion }) {
  const services = useServices();

  async function saveAndCopy(text: string) {
    copyLine(services, text);
    if (text !== line.text) await run.editLine(line.id, { text, edited: true });
    return true;
  }

  return (
    <TextEditor
      multiline
      label="Your version"
      initial={line.text}
      max={LIMITS.suggestionChars}
      saveLabel="Save and copy"
      onSave={saveAndCopy}
      tools={(text, setText) => <RewriteTools run={run} text={text} setText={setText} />}
    />
  );
}
