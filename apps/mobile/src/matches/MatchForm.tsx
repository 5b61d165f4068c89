import { fitsIn, LIMITS } from '@wingline/contracts';
import { Button } from '@wingline/design';
import { useRef, useState } from 'react';

import { LimitedField } from '../components/form/LimitedField';
import { useSheet, useUnsavedGuard } from '../components/frame/sheetContext';
import { useServices } from '../state';
import { BY_USER, type Match } from '../storage';

const FIELDS = [
  {
    name: 'name',
    label: 'Name',
    max: LIMITS.matchNameChars,
    placeholder: 'Their name or a nickname',
    autoCapitalize: 'words',
  },
  {
    name: 'app',
    label: 'App',
    max: LIMITS.matchAppChars,
    placeholder: 'Optional: Hinge, WhatsApp',
    autoCapitalize: 'words',
  },
  {
    name: 'notes',
    label: 'Notes',
    max: LIMITS.contextChars,
    placeholder: 'Optional: loves hiking',
    multiline: true,
  },
  {
    name: 'profile',
    label: 'Their profile',
    max: LIMITS.profileTextChars,
    placeholder: 'Optional: paste their bio',
    multiline: true,
  },
] as const;

function withProfile({ profile }: Match, text: string): Match['profile'] {
  if (text === profile?.text) return profile;
  return text ? { text, sources: [BY_USER] } : null;
}

interface MatchFormProps {
  /** Creates a match if absent. */
  match?: Match;
  suggestedName?: string | null;
  onSaved?: (id: string) => void;
}

/** The body of a sheet that creates or edits a match. */
export function MatchForm({ match, suggestedName, onSaved }: MatchFormProps) {
  const { store, feedback } = useServices();
  const sheet = useSheet();
  const [initial] = useState({
    name: suggestedName ?? '',
    app: '',
    notes: '',
    ...match,
    profile: match?.profile?.text ?? '',
  });
  const [values, setValues] = useState(initial);
  const saving = useRef(false);
  useUnsavedGuard(FIELDS.some(({ name }) => values[name] !== initial[name]));

  async function save() {
    if (saving.current) return;
    saving.current = true;
    const fields = { name: values.name.trim(), app: values.app.trim(), notes: values.notes.trim() };
    const write = match
      ? store.updateMatch(match.id, latest => ({
          ...latest,
          ...fields,
          profile: withProfile(latest, values.profile.trim()),
        }))
      : store.createMatch(fields);
    if (await feedback.saved(write.then(saved => saved && onSaved?.(saved.id)))) sheet?.close();
    else saving.current = false;
  }

  const valid = values.name.trim() && FIELDS.every(({ name, max }) => fitsIn(values[name], max));
  return (
    <>
      {FIELDS.filter(({ name }) => match || name !== 'profile').map(({ name, ...field }) => (
        <LimitedField
          key={name}
          {...field}
          value={values[name]}
          onChangeText={text => setValues({ ...values, [name]: text })}
        />
      ))}
      <Button large label="Save" disabled={!valid} onPress={() => void save()} />
    </>
  );
}
