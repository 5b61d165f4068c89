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
          style={styles.segment}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: space.xs },
  segment: { flex: 1, paddingHorizontal: space.xs },
});
