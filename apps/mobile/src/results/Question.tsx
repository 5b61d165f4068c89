import { fitsIn } from '@wingline/contracts';
import { Callout, Checkbox, RoundButton } from '@wingline/design';
import { useState } from 'react';

import { MessageBox } from '../components/form/MessageBox';
import { ANSWER_CHARS } from '../sessions';
import { rememberAnswer } from '../settings';
import { useServices } from '../state';
import { bareQuestion, type ResultsView } from './resultsView';
import { useResults } from './useResults';

interface QuestionProps {
  question: string;
  view: ResultsView;
  canAsk: boolean;
  onRewrite: () => void;
}

export function Question({ question, view, canAsk, onRewrite }: QuestionProps) {
  const services = useServices();
  const { answerQuestion } = useResults();
  const answer = view.batch?.answer ?? '';
  const [remembers, setRemembers] = useState(false);

  async function remember(on: boolean, text: string) {
    setRemembers(on);
    if (!(await rememberAnswer(services, bareQuestion(question), on ? text : '')))
      setRemembers(false);
  }

  function type(text: string) {
    void answerQuestion(view.number, text);
    if (remembers) void remember(true, text);
  }

  return (
    <Callout title={question}>
      <MessageBox
        label="Your answer"
        placeholder="Your answer"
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
