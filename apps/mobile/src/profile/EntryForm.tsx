import { entryLimit, fitsIn, LIMITS, PROFILE_LENGTHS, type ProfileApp } from '@wingline/contracts';
import { Button } from '@wingline/design';
import { useState } from 'react';

import { LimitedField } from '../components/form/LimitedField';
import { TextEditor } from '../components/form/TextEditor';
import { useSheet } from '../components/frame/sheetContext';
import { copyLine } from '../components/suggestions/CopyButton';
import { useServices } from '../state';
import { changeEntry, changeProfile, type Entry } from './reviewing';

/** The body of a sheet that adds, corrects or removes a bio or an answer. */
export function EntryForm({ app, entry }: { app: ProfileApp; entry: Entry | null }) {
  const services = useServices();
  const sheet = useSheet();
  const [id] = useState(entry?.id ?? services.newId);
  const [typedPrompt, setPrompt] = useState(entry?.prompt ?? '');
  const prompt = typedPrompt.trim();

  async function save(text: string) {
    if (!fitsIn(prompt, LIMITS.profilePromptChars)) return false;
    const saved = { id, prompt, text, advice: text === entry?.text ? entry.advice : null };
    return changeProfile(services, app, ({ entries }) => ({
      entries: entries.some(other => other.id === id)
        ? entries.map(other => (other.id === id ? saved : other))
        : [...entries, saved],
    }));
  }

  async function remove() {
    const answer = await services.feedback.ask({
      title: 'Remove this from your profile?',
      answers: ['Remove'],
    });
    if (answer && (await changeEntry(services, app, id, () => null))) sheet?.close();
  }

  return (
    <>
      <LimitedField
        label="Prompt"
        placeholder={PROFILE_LENGTHS[app].bio ? 'Leave empty for your bio' : 'A life goal of mine'}
        max={LIMITS.profilePromptChars}
        value={typedPrompt}
        onChangeText={setPrompt}
      />
      <TextEditor
        multiline
        label={prompt || !PROFILE_LENGTHS[app].bio ? 'Your answer' : 'Your bio'}
        initial={entry?.text ?? ''}
        max={entryLimit(app, prompt)}
        onSave={save}
        tools={text =>
          entry && (
            <Button
              look="soft"
              icon="copy-outline"
              label="Copy"
              disabled={!text}
              onPress={() => copyLine(services, text)}
            />
          )
        }
      />
      {entry && (
        <Button look="quiet" icon="trash-outline" label="Remove" onPress={() => void remove()} />
      )}
    </>
  );
}
