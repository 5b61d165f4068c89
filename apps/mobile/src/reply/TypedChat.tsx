import { Banner, Button, layout, Panel, TextField } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { FIELD_CAPACITY } from '../components/chat/MessageRow';
import { MessageRows } from '../components/chat/MessageRows';
import { useDraft, type DraftForm } from '../forms';
import { isBulkPaste, splitEdit } from './fieldEdits';
import { PasteNotes } from './PasteNotes';
import { withRows } from './pasting';
import type { Pasting } from './usePaste';
import { endsWithMe } from './validation';

interface TypedChatProps {
  form: DraftForm;
  pasting: Pasting;
}

function PasteBox({
  form,
  pasting,
  open,
  onDone,
}: TypedChatProps & { open: boolean; onDone: () => void }) {
  const pendingText = useDraft(form, draft => draft.pendingText);
  if (!open && pendingText === '') return null;

  function add(text: string) {
    onDone();
    form.update({ pendingText: '' });
    void (text.trim() ? pasting.addFromField(text) : pasting.addFromClipboard());
  }

  return (
    <>
      <TextField
        multiline
        autoFocus={open}
        label="Paste box"
        maxLength={FIELD_CAPACITY}
        placeholder="Paste messages from any app, or type one on each line"
        value={pendingText}
        onChangeText={text =>
          isBulkPaste(pendingText, text) ? add(text) : form.update({ pendingText: text })
        }
      />
      <View style={layout.wrap}>
        <Button
          look="soft"
          label={pendingText.trim() ? 'Add to chat' : 'Paste from clipboard'}
          onPress={() => add(pendingText)}
          style={layout.share}
        />
        <Button
          look="secondary"
          label="Open an export"
          onPress={() => void pasting.addFromFile().then(onDone)}
          style={layout.share}
        />
      </View>
    </>
  );
}

function Rows({ form, pasting, onPasteBox }: TypedChatProps & { onPasteBox: () => void }) {
  const { forget, addFromField, reading } = pasting;

  function takePaste(index: number, text: string): boolean {
    const { messages } = form.state.getState();
    const row = messages[index];
    if (!row || !isBulkPaste(row.text, text)) return false;
    const { pasted, kept } = splitEdit(row.text, text);
    form.update({
      messages: messages.map(other => (other === row ? { ...row, text: kept } : other)),
    });
    void addFromField(pasted, { index, sender: row.sender });
    return true;
  }

  return (
    <MessageRows
      rows={useDraft(form, draft => draft.messages)}
      takePaste={takePaste}
      editRows={edit => {
        forget();
        form.update(draft => withRows(draft, edit(draft.messages)));
      }}
    >
      <Button
        look="link"
        icon="clipboard-outline"
        label={reading ? 'Reading…' : 'Paste a chat'}
        disabled={reading}
        onPress={onPasteBox}
      />
    </MessageRows>
  );
}

export function TypedChat(props: TypedChatProps) {
  const [boxOpen, setBoxOpen] = useState(false);
  const isFollowUp = useDraft(props.form, draft => endsWithMe(draft.messages) && !draft.ownMessage);
  return (
    <>
      <Panel>
        <PasteNotes {...props} />
        <Rows {...props} onPasteBox={() => setBoxOpen(open => !open)} />
        <PasteBox {...props} open={boxOpen} onDone={() => setBoxOpen(false)} />
      </Panel>
      {isFollowUp && (
        <Banner
          look="warning"
          title="The last message is yours"
          detail="You'll get a follow-up to it. If they wrote it, switch it to Them."
        />
      )}
    </>
  );
}
