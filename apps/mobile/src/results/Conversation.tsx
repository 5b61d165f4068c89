import type { Goal } from '@wingline/contracts';
import { Button } from '@wingline/design';

import { AgeMark } from '../matches/AgeMark';
import { goalLabel, type BatchDetails } from '../sessions';
import { useMatch } from '../state';
import { CoachRead } from './CoachRead';
import { Filing } from './Filing';
import { LastLines, OwnWords } from './LastLines';
import { Question } from './Question';
import { ResultCards } from './ResultCards';
import type { ResultsView } from './resultsView';
import { Steering } from './Steering';
import { useResults, useResultsState } from './useResults';
import { CheckResult, Warning } from './Warnings';
import { ReadingDoubts, WhatIRead } from './WhatIRead';

/** Not a goodbye, a warning or anything else that the user has a purpose for. */
const isSmallTalk = ({ goal, caution, check, intent }: BatchDetails) =>
  (goal ?? 'keepGoing') === 'keepGoing' && !caution && !check && !intent;

interface ConversationProps {
  view: ResultsView;
  canAsk: boolean;
}

/** Top to bottom in the order that things arrive, so that nothing moves under a finger. */
export function Conversation({ view, canAsk }: ConversationProps) {
  const { session, batch, number, choices } = view;
  const { start, dismissCaution } = useResults();
  const showsReading = useResultsState(state => state.showsReading);
  const cameLate = useResultsState(state => !!state.reading.cameLate);
  const match = useMatch(session.matchId);
  if (match?.underage) return <AgeMark match={match} />;

  const again = () => void start({ choices });
  const aimFor = (goal: Goal) =>
    void start({ choices: { ...choices, goal, intent: null, ownMessage: null } });

  const { caution, check, question } = batch ?? {};
  const isReply = session.kind === 'reply';
  const doubts = session.inputMode === 'screenshot' && <ReadingDoubts session={session} />;

  return (
    <>
      <Steering view={view} canAsk={canAsk} onGoal={aimFor} />
      {!cameLate && doubts}
      {showsReading && <WhatIRead session={session} />}
      {isReply && !showsReading && <LastLines view={view} match={match} cameLate={cameLate} />}
      <OwnWords
        text={batch ? (check?.message ?? batch.intent) : (choices.ownMessage ?? choices.intent)}
      />
      {caution && (
        <Warning
          caution={caution}
          reason={batch?.reason ?? null}
          disabled={!canAsk}
          onDismiss={() => void dismissCaution(caution, { choices })}
        />
      )}
      {check && <CheckResult check={check} />}
      {!!question && (
        <Question
          key={question}
          question={question}
          view={view}
          canAsk={canAsk}
          onRewrite={again}
        />
      )}
      <ResultCards view={view} canAsk={canAsk} />
      {batch && number !== undefined && (
        <>
          {cameLate && doubts}
          {session.kind !== 'bio' && <Filing view={view} canAsk={canAsk} onRedo={again} />}
          {batch.coach && <CoachRead coach={batch.coach} underWarning={!!caution} />}
          {isReply && isSmallTalk({ ...batch, goal: choices.goal }) && (
            <Button
              look="secondary"
              icon="shuffle"
              label={goalLabel('newTopic')}
              disabled={!canAsk}
              onPress={() => aimFor('newTopic')}
            />
          )}
        </>
      )}
    </>
  );
}
