import { GOALS, LIMITS, type Goal } from '@wingline/contracts';
import {
  Icon,
  IconButton,
  layout,
  Row,
  RowGroup,
  space,
  Text,
  Touchable,
  type TouchableProps,
} from '@wingline/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../components/frame/Sheet';
import { goalLabel } from '../sessions';
import type { ResultsView } from './resultsView';
import { useResults, useResultsState } from './useResults';

/** A quiet control above the chat that opens something. */
function Unfolder(props: TouchableProps) {
  return (
    <Touchable {...props} style={styles.unfolder}>
      <Text variant="detail" color="muted" style={layout.shrink}>
        {props.label}
      </Text>
      <Icon name={props['aria-expanded'] ? 'chevron-up' : 'chevron-down'} size="xs" />
    </Touchable>
  );
}

/** Leafs through the sets. It stands above them, so it stays put however long each one is. */
function SetPager({ view: { session, number } }: { view: ResultsView }) {
  const { dispatch } = useResults();
  const { batches } = session;
  const isArriving = number === undefined;
  const count = isArriving ? Math.min(batches.length + 1, LIMITS.batches) : batches.length;
  if (count < 2) return null;

  const at = isArriving ? count - 1 : batches.findIndex(batch => batch.number === number);
  const turnTo = (batch = 0) => ({
    disabled: isArriving || !batch,
    onPress: () => dispatch({ type: 'paged', batch }),
  });
  return (
    <View style={styles.pager}>
      <IconButton label="Earlier set" icon="chevron-back" {...turnTo(batches[at - 1]?.number)} />
      <Text aria-live="polite" variant="meta" color="muted">
        {`Set ${at + 1} of ${count}`}
      </Text>
      <IconButton label="Later set" icon="chevron-forward" {...turnTo(batches[at + 1]?.number)} />
    </View>
  );
}

interface GoalPickerProps {
  goal: Goal;
  disabled: boolean;
  onChoose: (goal: Goal) => void;
}

function GoalPicker({ goal, disabled, onChoose }: GoalPickerProps) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Unfolder
        label={`Goal: ${goalLabel(goal)}`}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="What's the goal?" onClosed={() => setChoosing(false)}>
          {close => (
            <RowGroup>
              {GOALS.map(option => (
                <Row
                  key={option}
                  label={goalLabel(option)}
                  trailing={option === goal && <Icon name="checkmark" color="accent" />}
                  onPress={() => {
                    if (option !== goal) onChoose(option);
                    close();
                  }}
                />
              ))}
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}

interface SteeringProps {
  view: ResultsView;
  canAsk: boolean;
  onGoal: (goal: Goal) => void;
}

/** The quiet controls above the chat. */
export function Steering({ view, canAsk, onGoal }: SteeringProps) {
  const { session, number, choices } = view;
  const { dispatch } = useResults();
  const showsReading = useResultsState(state => state.showsReading);
  return (
    <View style={styles.controls}>
      {session.kind === 'reply' && (
        <GoalPicker goal={choices.goal ?? 'keepGoing'} disabled={!canAsk} onChoose={onGoal} />
      )}
      {session.inputMode === 'screenshot' && (
        <Unfolder
          label="What I read"
          aria-expanded={showsReading}
          disabled={number === undefined}
          onPress={() => dispatch({ type: 'toggledReading' })}
        />
      )}
      <SetPager view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...layout.wrap,
    rowGap: 0,
    columnGap: space.lg,
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
  unfolder: { ...layout.row, gap: space.xs, maxWidth: '100%' },
  pager: { ...layout.row, gap: 0 },
});
