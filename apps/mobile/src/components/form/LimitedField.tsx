import { countCharacters } from '@wingline/contracts';
import { TextField, type TextFieldProps } from '@wingline/design';

import { countOf } from '../../sessions';
import { FIELD_LIMITS, useDraft, type DraftForm, type DraftTextField } from '../../forms';
import { useServices } from '../../state';
import { useSheet } from '../frame/sheetContext';

// A paste this many times the limit went into the wrong field, and would stall the screen.
const HOPELESS = 20;

export function LimitedField({ max, onChangeText, ...rest }: TextFieldProps & { max: number }) {
  const { device, feedback } = useServices();
  const count = countCharacters(rest.value);
  return (
    <TextField
      {...rest}
      as={useSheet() ? device.SheetTextInput : undefined}
      counter={`${count}/${max}`}
      error={count > max ? `${countOf(count - max, 'character')} too long` : rest.error}
      onChangeText={text =>
        text.length > max * HOPELESS
          ? feedback.warn(`That is too long to paste here. The limit is ${max} characters.`)
          : onChangeText?.(text)
      }
    />
  );
}

interface DraftFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder'> {
  form: DraftForm;
  field: DraftTextField;
}

export function DraftField({ form, field, ...rest }: DraftFieldProps) {
  return (
    <LimitedField
      {...rest}
      multiline
      max={FIELD_LIMITS[field]}
      value={useDraft(form, draft => draft[field] ?? '')}
      onChangeText={text => form.update({ [field]: text })}
    />
  );
}
