import type { Sender } from '@wingline/contracts';
import { useState } from 'react';

import { FIELD_CAPACITY } from '../components/chat/MessageRow';
import { FILE_PROBLEMS, type DraftForm } from '../forms';
import { readPaste, readPlainLines, type Paste } from '../paste';
import { useServices } from '../state';
import { addPaste, completePaste, type PastedChat } from './pasting';

const NEARLY_FULL = FIELD_CAPACITY * 0.95;

/** The latest paste, kept so that it can be read another way. */
interface LastPaste {
  text: string;
  sender?: Sender;
  before: PastedChat;
  paste: Paste;
  /** Older messages that did not fit. */
  cut: number;
}

/** Turns pasted text into rows of the form. */
export function usePaste(form: DraftForm) {
  const { device, store, appLock, feedback } = useServices();
  const [reading, setReading] = useState(false);
  const [last, setLast] = useState<LastPaste | null>(null);

  async function read(
    from: Pick<LastPaste, 'text' | 'sender'> & Partial<LastPaste>,
    as: Paste | Promise<Paste>
  ) {
    setReading(true);
    const paste = await as;
    setReading(false);
    if (paste.messages.length + paste.leftOut.length === 0)
      return feedback.warn('There were no messages to paste');
    const draft = form.state.getState();
    const before = from.before ?? draft;
    const matchName = store.state.getState().matches.find(({ id }) => id === draft.matchId)?.name;
    const { chat, cut } = addPaste(before, paste, { matchName, sender: from.sender });
    form.update(chat);
    setLast({ ...from, before, paste, cut });
  }

  const add = (text: string, sender?: Sender) => read({ text, sender }, readPaste(text));
  const readClipboard = () => device.readClipboard().catch(() => '');

  /** A field cuts a very long paste short, so the rest is read from the clipboard. */
  async function addFromField(text: string, sender?: Sender) {
    const whole = text.length < NEARLY_FULL ? text : completePaste(text, await readClipboard());
    if (whole !== null) return add(whole, sender);
    feedback.warn('That is too long for the field. Copy it, then use Paste from clipboard.');
  }

  async function addFromFile() {
    const file = await appLock.runErrand(() => device.documents.openChat());
    if (file?.problem) feedback.warn(FILE_PROBLEMS[file.problem]);
    else if (file) await add(file.text ?? '');
  }

  return {
    reading,
    last,
    add,
    addFromField,
    addFromFile,
    addFromClipboard: () => readClipboard().then(add),
    readAsPlainLines: (again: LastPaste) => read(again, readPlainLines(again.text)),
    readWithoutNames: (again: LastPaste) => read(again, readPaste(again.text, { names: false })),
    /** Reading it again would undo the user's own edits. */
    forget: () => setLast(null),
  };
}

export type Pasting = ReturnType<typeof usePaste>;
