import type { Goal } from '@wingline/contracts';
import { Button, layout, space } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { goalLabel } from '../sessions';
import { useStored } from '../state';
import { chatUpTo, type Match, type Session } from '../storage';
import { CoachRead } from './CoachRead';
import { Filing } from './Filing';
import { LastLines, OwnWords } from './LastLines';
import { Question } from './Question';
import { ResultCards } from './ResultCards';
import type { ResultsView } from './resultsView';
import { GoalPicker, SetPager, Unfolder } from './Steering';
import { useResults, useResultsState } from './useResults';
import { CheckResult, Warning } from './Warnings';
import { WhatIRead } from './WhatIRead';

interface ConversationProps {
  view: ResultsView;
  session: Session | undefined;
  match: Match | undefined;
  canAsk: boolean;
}

/** Top to bottom in the order that things arrive, so that nothing moves under a finger. */
export function Conversation({ session, match, canAsk, ...props }: ConversationProps) {
  const { submission, start, change, dispatch } = useResults();
  const { input } = submission;
  const showsReading = useResultsState(state => state.showsReading);
  const chatCameLate = useResultsState(state => state.chatCameLate);
  const anyMarked = useStored(state => state.matches.some(({ underage }) => underage));

  const fromScreenshot = input.inputMode === 'screenshot';
  // Until it is known who is in a screenshot, it could be someone who was marked as under 18.
  const isHeld = fromScreenshot && !session && anyMarked;
  const view = isHeld
    ? { ...props.view, cards: props.view.cards.map(() => null), batch: undefined }
    : props.view;
  const { batch, number, choices, messages } = view;
  const isWhole = session && number !== undefined;
  const again = () => void start({ choices });

  async function dismiss() {
    await change(latest => ({ ...latest, dismissedCaution: batch?.caution ?? null }));
    again();
  }

  const isReply = input.kind === 'reply';
  const goal = choices.goal ?? 'keepGoing';
  const aimFor = (chosen: Goal) =>
    void start({ choices: { ...choices, goal: chosen, intent: null, ownMessage: null } });
  const isNamed = Boolean(match ?? view.theirName ?? input.matchId);
  const filing = session && input.kind !== 'bio' && (
    <Filing session={session} canAsk={canAsk} onRedo={again} />
  );

  return (
    <>
      <View style={styles.controls}>
        {isReply && <GoalPicker goal={goal} disabled={!canAsk} onChoose={aimFor} />}
        {fromScreenshot && (
          <Unfolder
            label="What I read"
            aria-expanded={showsReading}
            disabled={!isWhole}
            onPress={() => dispatch({ type: 'toggledReading' })}
          />
        )}
      </View>
      {fromScreenshot && <WhatIRead read={isWhole ? session : undefined} last={messages.at(-1)} />}
      {isReply && !showsReading && (
        <LastLines
          messages={
            match && !fromScreenshot && !messages[0] ? chatUpTo(match, session ?? input) : messages
          }
          late={fromScreenshot && (messages[0] ? chatCameLate : !isWhole)}
          translation={batch?.translation}
        />
      )}
      <OwnWords
        choices={batch ? { ...batch, ownMessage: batch.check?.message ?? null } : choices}
      />
      {batch?.caution && (
        <Warning
          caution={batch.caution}
          reason={batch.reason}
          disabled={!canAsk}
          onDismiss={() => void dismiss()}
        />
      )}
      {batch?.check && <CheckResult check={batch.check} />}
      {!!batch?.question && (
        <Question
          question={batch.question}
          answer={batch.answer}
          batch={number}
          canAsk={canAsk}
          onRewrite={again}
        />
      )}
      <ResultCards view={view} canAsk={canAsk} />
      {isWhole && (
        <>
          {session.batches.length > 1 && <SetPager batches={session.batches} shown={number} />}
          {isNamed && filing}
          {batch?.coach && <CoachRead coach={batch.coach} underWarning={!!batch.caution} />}
          {isReply &&
            goal === 'keepGoing' &&
            !batch?.caution &&
            !batch?.check &&
            !batch?.intent && (
              <Button
                look="secondary"
                icon="shuffle"
                label={goalLabel('newTopic')}
                disabled={!canAsk}
                onPress={() => aimFor('newTopic')}
              />
            )}
          {!isNamed && filing}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...layout.wrap,
    rowGap: 0,
    columnGap: space.xl,
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
});
