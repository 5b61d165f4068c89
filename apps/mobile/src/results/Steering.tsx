import { GOALS, type Goal } from '@wingline/contracts';
import { Chip, Icon, IconButton, layout, Row, RowGroup, Text } from '@wingline/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../components/frame/Sheet';
import { goalLabel } from '../sessions';
import type { Batch } from '../storage';
import { useResults } from './useResults';

/** Leafs through the sets that have been written. */
export function SetPager({ batches, shown }: { batches: readonly Batch[]; shown: number }) {
  const { dispatch } = useResults();
  const at = batches.findIndex(({ number }) => number === shown);
  const turnTo = (batch: Batch | undefined) => ({
    disabled: !batch,
    onPress: () => batch && dispatch({ type: 'paged', batch: batch.number }),
  });
  return (
    <View style={styles.pager}>
      <IconButton label="Earlier set" icon="chevron-back" {...turnTo(batches[at - 1])} />
      <Text
        aria-live="polite"
        variant="meta"
        color="muted"
      >{`Set ${at + 1} of ${batches.length}`}</Text>
      <IconButton label="Later set" icon="chevron-forward" {...turnTo(batches[at + 1])} />
    </View>
  );
}

interface GoalChipsProps {
  goal: Goal;
  disabled: boolean;
  onChoose: (goal: Goal) => void;
}

export function GoalChips({ goal, disabled, onChoose }: GoalChipsProps) {
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={layout.wrap}>
      <Chip
        label={`Goal, ${goalLabel(goal)}`}
        title={goalLabel(goal)}
        icon="flag-outline"
        trailingIcon="chevron-down"
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {goal === 'keepGoing' && (
        <Chip
          label={goalLabel('newTopic')}
          disabled={disabled}
          onPress={() => onChoose('newTopic')}
        />
      )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { ...layout.row, justifyContent: 'center' },
});
