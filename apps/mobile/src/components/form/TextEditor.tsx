import { fitsIn } from '@wingline/contracts';
import { Button, type TextFieldProps } from '@wingline/design';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';

import { useSheet, useUnsavedGuard } from '../frame/sheetContext';
import { LimitedField } from './LimitedField';

interface TextEditorProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'multiline'> {
  initial: string;
  max: number;
  optional?: boolean;
  saveLabel?: string;
  /** Resolves to false if the text was not saved, which keeps the sheet open. */
  onSave: (text: string) => Promise<boolean>;
  tools?: (text: string, setText: Dispatch<SetStateAction<string>>) => ReactNode;
}

/** The body of a sheet that edits one piece of text. */
export function TextEditor(props: TextEditorProps) {
  const { initial, optional, saveLabel = 'Save', onSave, tools, ...field } = props;
  const sheet = useSheet();
  const [text, setText] = useState(initial);
  useUnsavedGuard(text !== initial);

  const valid = fitsIn(text, field.max) && (optional || text.trim() !== '');
  const save = () => valid && void onSave(text.trim()).then(saved => saved && sheet?.close());
  return (
    <>
      <LimitedField
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : save}
      />
      {tools?.(valid ? text : '', setText)}
      <Button large label={saveLabel} disabled={!valid} onPress={save} />
    </>
  );
}
