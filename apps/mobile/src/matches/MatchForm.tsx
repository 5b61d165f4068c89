import { fitsIn, LIMITS } from '@wingline/contracts';
import { Button } from '@wingline/design';
import { useRef, useState } from 'react';

import { useServices } from '../state';
import type { Match } from '../storage';
import { LimitedField } from '../components/form/LimitedField';
import { useSheet, useUnsavedGuard } from '../components/frame/sheetContext';

const FIELDS = [
  {
    name: 'name',
    label: 'Name',
    max: LIMITS.matchNameChars,
    placeholder: 'Their name or a nickname',
  },
  {
    name: 'app',
    label: 'App',
    max: LIMITS.matchAppChars,
    placeholder: 'Optional: Hinge, WhatsApp',
  },
  {
    name: 'notes',
    label: 'Notes',
    max: LIMITS.contextChars,
    placeholder: 'Optional: loves hiking',
  },
] as const;

interface MatchFormProps {
  /** Creates a match if absent. */
  match?: Match;
  suggestedNotes?: string;
  onSaved?: (match: Match) => void;
}

/** The body of a sheet that creates or edits a match. */
export function MatchForm({ match, suggestedNotes = '', onSaved }: MatchFormProps) {
  const { store, feedback } = useServices();
  const sheet = useSheet();
  const [initial] = useState(match ?? { name: '', app: '', notes: suggestedNotes });
  const [values, setValues] = useState(initial);
  const saving = useRef(false);
  useUnsavedGuard(FIELDS.some(({ name }) => values[name] !== initial[name]));

  async function save() {
    if (saving.current) return;
    saving.current = true;
    const fields = { name: values.name.trim(), app: values.app.trim(), notes: values.notes.trim() };
    const write = match ? store.updateMatch(match.id, fields) : store.createMatch(fields);
    if (await feedback.saved(write.then(saved => saved && onSaved?.(saved)))) sheet?.close();
    else saving.current = false;
  }

  const valid = values.name.trim() && FIELDS.every(({ name, max }) => fitsIn(values[name], max));
  return (
    <>
      {FIELDS.map(({ name, ...field }) => (
        <LimitedField
          key={name}
          {...field}
          multiline={name === 'notes'}
          autoCapitalize={name === 'notes' ? 'sentences' : 'words'}
          value={values[name]}
          onChangeText={text => setValues({ ...values, [name]: text })}
        />
      ))}
      <Button large label="Save" disabled={!valid} onPress={() => void save()} />
    </>
  );
}
