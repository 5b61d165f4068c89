import {
  Banner,
  Button,
  ChipGroup,
  layout,
  Panel,
  Section,
  space,
  TextField,
} from '@wingline/design';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_ROW, type DraftForm } from '../forms';
import {
  chooseSpeaker,
  FIELD_CAPACITY,
  isBulkPaste,
  speakerChosen,
  speakersIn,
  type ChatRow,
  type Paste,
} from './index';
import { MessageRows, type EditRows } from '../components/chat/MessageRows';

interface TypedChatProps {
  form: DraftForm;
  paste: Paste;
}

export function TypedChat({ form: { draft, update }, paste }: TypedChatProps) {
  const { messages: rows, pendingText } = draft;
  const [pasting, setPasting] = useState(false);
  const [newRow, setNewRow] = useState<ChatRow>();
  const speakers = speakersIn(rows);
  const editRows = useCallback<EditRows>(
    edit => update(({ messages }) => ({ messages: edit(messages) })),
    [update]
  );

  function addRow() {
    const row = { ...EMPTY_ROW };
    setNewRow(row);
    editRows(all => [...all, row]);
  }

  function addPaste(text: string) {
    setPasting(false);
    void (text.trim() ? paste.addFromField(text) : paste.addFromClipboard());
  }

  return (
    <Panel>
      {paste.note && <Banner look="info" title={paste.note} />}
      {speakers.length > 0 && (
        <Section title="Which one is you?">
          <ChipGroup
            label="Which one is you?"
            options={speakers}
            titleOf={String}
            value={speakerChosen(rows) ?? ''}
            onChange={name => editRows(all => chooseSpeaker(all, name))}
          />
        </Section>
      )}
      <MessageRows rows={rows} newRow={newRow} editRows={editRows} onPaste={paste.addFromField} />
      <View style={styles.actions}>
        <Button look="link" icon="add" label="Add message" onPress={addRow} />
        <Button
          look="link"
          icon="clipboard-outline"
          label={paste.reading ? 'Reading…' : 'Paste a chat'}
          aria-expanded={pasting}
          disabled={paste.reading}
          onPress={() => setPasting(!pasting)}
        />
      </View>
      {(pasting || pendingText !== '') && (
        <>
          <TextField
            multiline
            autoFocus={pasting}
            label="Paste box"
            maxLength={FIELD_CAPACITY}
            placeholder="Paste messages from any app, or type one on each line"
            value={pendingText}
            onChangeText={text =>
              isBulkPaste(pendingText, text) ? addPaste(text) : update({ pendingText: text })
            }
          />
          <Button
            look="soft"
            label={pendingText.trim() ? 'Add to chat' : 'Paste from clipboard'}
            disabled={paste.reading}
            onPress={() => addPaste(pendingText)}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { ...layout.wrap, rowGap: 0, columnGap: space.gutter, marginVertical: -space.xs },
});
