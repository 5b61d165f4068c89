import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { usePaints } from './paints';
import { radius, size, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  title?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
}

export function Chip({ title, icon, trailingIcon, selected, ...rest }: ChipProps) {
  const { fill, edge } = usePaints();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      {...rest}
      style={[styles.chip, selected ? [fill.accent, edge.accent] : [fill.surface, edge.line]]}
    >
      {icon && <Icon name={icon} color="accent" size="sm" />}
      <Text variant="label" color={ink} style={layout.shrink}>
        {title ?? rest.label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={ink} size="sm" />}
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  titleOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
}

type ChoiceChipProps<Value> = ChipProps & { option: Value } & Pick<ChoiceProps<Value>, 'onChange'>;

// Its own component, so that only the chips whose state changed are drawn again.
function Choice<Value>({ label, option, selected, disabled, onChange }: ChoiceChipProps<Value>) {
  return (
    <Chip
      role="radio"
      label={label}
      aria-checked={selected}
      selected={selected}
      disabled={disabled}
      onPress={() => onChange(option)}
    />
  );
}

/** One choice among several. `scrolls` keeps the chips on one line, out to the screen's edges. */
export function ChipGroup<Value>(
  props: ChoiceProps<Value> & { scrolls?: boolean; disabled?: boolean }
) {
  const { label, options, titleOf, value, onChange, scrolls, disabled } = props;
  const scroller = useRef<ScrollView>(null);
  // Only the first choice needs bringing into view: any later one is under the user's finger.
  const [startsLate] = useState(options.indexOf(value) >= options.length / 2);

  const chips = (
    <View role="radiogroup" aria-label={label} style={scrolls ? styles.line : layout.wrap}>
      {options.map(option => (
        <Choice
          key={String(option)}
          label={titleOf(option)}
          option={option}
          selected={option === value}
          disabled={disabled}
          onChange={onChange}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={disabled ? 0 : undefined}
      onContentSizeChange={startsLate ? () => scroller.current?.scrollToEnd() : undefined}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    borderWidth: size.line,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
});
