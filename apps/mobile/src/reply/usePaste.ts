import { useState } from 'react';

import { FIELD_CAPACITY } from '../components/chat/MessageRow';
import { FILE_PROBLEMS, type DraftForm } from '../forms';
import { readPaste, readPlainLines, type Paste } from '../paste';
import { useServices } from '../state';
import { completePaste } from './fieldEdits';
import { addPaste, type PastedChat, type PasteTarget } from './pasting';

const NEARLY_FULL = FIELD_CAPACITY * 0.95;

const READERS = {
  chat: (text: string) => readPaste(text),
  withoutNames: (text: string) => readPaste(text, { names: false }),
  plainLines: async (text: string) => readPlainLines(text),
};

interface PasteSource {
  text: string;
  into?: PasteTarget;
  /** The rows as they were, when a paste is read again. */
  before?: PastedChat;
}

/** The latest paste, kept so that it can be read another way. */
export interface LastPaste extends PasteSource {
  readAs: keyof typeof READERS;
  paste: Paste;
  /** Whether a line that was kept lost a part, such as its time. */
  wasTrimmed: boolean;
  /** Older messages that did not fit. */
  cut: number;
}

const differsFromItsLines = (text: string, { messages }: Paste) =>
  readPlainLines(text.slice(0, FIELD_CAPACITY)).messages.some(
    (line, at) => !messages[at]?.text.startsWith(line.text)
  );

/** Turns pasted text into rows of the form. */
export function usePaste(form: DraftForm) {
  const { device, store, appLock, feedback } = useServices();
  const [reading, setReading] = useState(false);
  const [last, setLast] = useState<LastPaste | null>(null);

  async function read({ text, into, before }: PasteSource, readAs: LastPaste['readAs']) {
    setReading(true);
    const paste = await READERS[readAs](text);
    setReading(false);
    if (paste.messages.length + paste.leftOut.length === 0)
      return feedback.warn('There were no messages to paste');

    const draft = form.state.getState();
    const matchName = store.state.getState().matches.find(({ id }) => id === draft.matchId)?.name;
    const { chat, cut } = addPaste(before ?? draft, paste, { matchName, into });
    form.update(chat);
    const wasTrimmed = !paste.namesAreGuessed && differsFromItsLines(text, paste);
    setLast({ text, into, before: before ?? draft, readAs, paste, wasTrimmed, cut });
  }

  const add = (text: string, into?: PasteTarget) => read({ text, into }, 'chat');
  const readClipboard = async () => (await device.readClipboard().catch(feedback.report)) ?? '';

  /** A field cuts a very long paste short, so the rest is read from the clipboard. */
  async function addFromField(text: string, into?: PasteTarget) {
    const whole = text.length < NEARLY_FULL ? text : completePaste(text, await readClipboard());
    if (whole !== null) return add(whole, into);
    feedback.warn('That is too long for the field. Copy it, then use Paste from clipboard.');
  }

  async function addFromFile() {
    const file = await appLock.runErrand(() => device.documents.openChat()).catch(feedback.report);
    if (file === null) return;
    if (file && !file.problem) await add(file.text ?? '');
    else feedback.warn(FILE_PROBLEMS[file?.problem ?? 'unreadable']);
  }

  return {
    reading,
    last,
    add,
    addFromField,
    addFromFile,
    addFromClipboard: () => readClipboard().then(add),
    readAgain: read,
    /** Reading it again would undo the user's own edits. */
    forget: () => setLast(null),
  };
}

export type Pasting = ReturnType<typeof usePaste>;
