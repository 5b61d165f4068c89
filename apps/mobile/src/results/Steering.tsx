import { GOALS, type Goal } from '@wingline/contracts';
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
import type { Batch } from '../storage';
import { useResults } from './useResults';

/** A quiet control above the chat that opens something. */
export function Unfolder(props: TouchableProps) {
  return (
    <Touchable {...props} style={styles.unfolder}>
      <Text variant="detail" color="muted" style={layout.shrink}>
        {props.label}
      </Text>
      <Icon name={props['aria-expanded'] ? 'chevron-up' : 'chevron-down'} size="xs" />
    </Touchable>
  );
}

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

interface GoalPickerProps {
  goal: Goal;
  disabled: boolean;
  onChoose: (goal: Goal) => void;
}

export function GoalPicker({ goal, disabled, onChoose }: GoalPickerProps) {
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

const styles = StyleSheet.create({
  unfolder: { ...layout.row, gap: space.xs, maxWidth: '100%' },
  pager: { ...layout.row, justifyContent: 'center' },
});
