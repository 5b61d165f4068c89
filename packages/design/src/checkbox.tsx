import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}

export function Checkbox({ on, onChange, ...rest }: CheckboxProps) {
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={layout.row}
    >
      <Icon name={on ? 'checkbox' : 'square-outline'} color={on ? 'accent' : 'muted'} />
      <Text color="muted" style={layout.shrink}>
        {rest.label}
      </Text>
    </Touchable>
  );
}
