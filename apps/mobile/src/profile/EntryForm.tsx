import { entryLimit, fitsIn, LIMITS, type ProfileApp } from '@wingline/contracts';
import { Button, layout } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { LimitedField } from '../components/form/LimitedField';
import { useSheet, useUnsavedGuard } from '../components/frame/sheetContext';
import { copyLine } from '../components/suggestions/CopyControl';
import { useServices } from '../state';
import { edited, isBio, lengthProblem, type Entry } from './entries';
import { changeEntry, changeProfile } from './reviewing';

/** The body of a sheet that adds, corrects or removes a bio or an answer. */
export function EntryForm({ app, entry }: { app: ProfileApp; entry: Entry }) {
  const services = useServices();
  const sheet = useSheet();
  const initial = entry.text || (entry.advice?.rewrites[0] ?? '');
  const [prompt, setPrompt] = useState(entry.prompt);
  const [text, setText] = useState(initial);
  useUnsavedGuard(prompt !== entry.prompt || text !== initial);

  const words = { prompt: prompt.trim(), text: text.trim() };
  const valid =
    words.text && !lengthProblem(app, words) && fitsIn(prompt, LIMITS.profilePromptChars);

  async function save() {
    const next = edited(entry, words);
    const saved = await changeProfile(services, app, ({ entries }) => ({
      entries: entries.some(({ id }) => id === next.id)
        ? entries.map(other => (other.id === next.id ? next : other))
        : [...entries, next],
    }));
    if (saved) sheet?.close();
  }

  async function remove() {
    const answer = await services.feedback.ask({
      title: 'Remove this from your profile?',
      answers: ['Remove'],
    });
    if (answer && (await changeEntry(services, app, entry.id, () => null))) sheet?.close();
  }

  return (
    <>
      <LimitedField
        label="Prompt"
        placeholder={isBio(app, '') ? 'Leave empty for your bio' : 'A life goal of mine'}
        max={LIMITS.profilePromptChars}
        value={prompt}
        onChangeText={setPrompt}
      />
      <LimitedField
        multiline
        label={isBio(app, words.prompt) ? 'Your bio' : 'Your answer'}
        max={entryLimit(app, words.prompt)}
        value={text}
        onChangeText={setText}
      />
      {!!initial && (
        <View style={layout.wrap}>
          <Button
            look="soft"
            icon="copy-outline"
            label="Copy"
            disabled={!words.text}
            onPress={() => copyLine(services, words.text)}
            style={layout.share}
          />
          <Button
            look="secondary"
            icon="trash-outline"
            label="Remove"
            onPress={() => void remove()}
            style={layout.share}
          />
        </View>
      )}
      <Button large label="Save" disabled={!valid} onPress={() => void save()} />
    </>
  );
}
