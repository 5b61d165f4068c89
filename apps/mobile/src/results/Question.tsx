import { fitsIn } from '@wingline/contracts';
import { Callout, Checkbox, RoundButton } from '@wingline/design';
import { useState } from 'react';

import { MessageBox } from '../components/form/MessageBox';
import { withAnswer } from '../sessions';
import { rememberAnswer } from '../settings';
import { useServices } from '../state';
import { bareQuestion } from './resultsView';
import { useResults } from './useResults';

const ANSWER_CHARS = 100;

interface QuestionProps {
  question: string;
  answer: string;
  /** Undefined until the batch is saved. */
  batch: number | undefined;
  canAsk: boolean;
  onRewrite: () => void;
}

export function Question({ question, answer, batch, canAsk, onRewrite }: QuestionProps) {
  const services = useServices();
  const { dispatch, change } = useResults();
  const [remembers, setRemembers] = useState(false);

  async function remember(on: boolean, text: string) {
    setRemembers(on);
    if (!(await rememberAnswer(services, bareQuestion(question), on ? text : '')))
      setRemembers(false);
  }

  function type(text: string) {
    dispatch({ type: 'answered', answer: text });
    if (batch !== undefined) void change(session => withAnswer(session, batch, text));
    if (remembers) void remember(true, text);
  }

  return (
    <Callout title={question}>
      <MessageBox
        label="Your answer"
        placeholder="Your answer fills the blanks"
        multiline={false}
        autoCapitalize="none"
        max={ANSWER_CHARS}
        value={answer}
        onChangeText={type}
      >
        <RoundButton
          label="Write new replies with this answer"
          icon="arrow-up"
          disabled={!canAsk || !answer.trim() || !fitsIn(answer, ANSWER_CHARS)}
          onPress={onRewrite}
        />
      </MessageBox>
      <Checkbox
        label="Remember this in About me"
        on={remembers}
        onChange={on => void remember(on, answer)}
      />
    </Callout>
  );
}
