import { StyleSheet } from 'react-native';

import { Button } from './button';
import type { ChoiceProps } from './chip';
import type { IconName } from './icon';
import { Panel } from './panel';
import { space } from './tokens';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  iconOf: (option: Value) => IconName;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, titleOf, iconOf, value, onChange } = props;
  // Near-equal shares that a label in large text can outgrow.
  const minWidth = `${80 / options.length}%` as const;
  return (
    <Panel flush role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Button
          key={String(option)}
          role="tab"
          aria-selected={option === value}
          label={titleOf(option)}
          icon={iconOf(option)}
          look={option === value ? 'soft' : 'quiet'}
          onPress={() => onChange(option)}
          style={[styles.segment, { minWidth }]}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  segment: { flexGrow: 1, paddingHorizontal: space.sm },
});
