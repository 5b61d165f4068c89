import { LIMITS } from '@wingline/contracts';
import { useCallback, useState } from 'react';

import { countOf } from '../sessions';
import { type DraftForm } from '../forms';
import { useServices } from '../state';
import { readPaste } from '../paste';
import { appendPaste } from './rows';

/** A text field freezes laying out more than this, so a longer paste is read from the clipboard. */
export const FIELD_CAPACITY = 30_000;
const COMPARED_CHARS = 200;

function describeLeftOut(count: number): string | null {
  if (count === 0) return null;
  const leftOut = countOf(count, 'older message was', 'older messages were');
  return `${leftOut} left out to fit ${countOf(LIMITS.chatChars, 'character')}`;
}

/** Completes a full field's text from the paste that filled it. Null if that was other text. */
export function completePaste(cut: string, clipboard: string): string | null {
  const [field = '', copied = ''] = [cut, clipboard].map(text => text.replace(/\r\n?/g, '\n'));
  const start =
    copied.length > COMPARED_CHARS ? field.indexOf(copied.slice(0, COMPARED_CHARS)) : -1;
  return start < 0 ? null : field.slice(0, start) + copied;
}

/** Turns pasted text into rows of the form. */
export function usePaste(update: DraftForm['update']) {
  const { device } = useServices();
  const [reading, setReading] = useState(false);
  const [note, setNote] = useState<string | null>(null);

  const add = useCallback(
    async (text: string) => {
      setReading(true);
      const { messages: pasted } = await readPaste(text);
      setReading(false);
      if (pasted.length === 0) return setNote('There were no messages to paste');
      update(draft => {
        const { messages, leftOut } = appendPaste(draft.messages, pasted);
        setNote(describeLeftOut(leftOut));
        return { messages, pendingText: '' };
      });
    },
    [update]
  );

  const readClipboard = useCallback(() => device.readClipboard().catch(() => ''), [device]);

  const addFromField = useCallback(
    async (text: string) => {
      const whole =
        text.length < FIELD_CAPACITY - COMPARED_CHARS
          ? text
          : completePaste(text, await readClipboard());
      if (whole === null)
        setNote('That is too long for the field. Copy it, then use Paste from clipboard.');
      else await add(whole);
    },
    [add, readClipboard]
  );

  return { add, addFromField, addFromClipboard: () => readClipboard().then(add), reading, note };
}

export type Paste = ReturnType<typeof usePaste>;

/** Whether one edit put several lines, or a very long one, into a field. */
export function isBulkPaste(before: string, after: string): boolean {
  const added = after.length - before.length;
  const countLines = (text: string) => text.trim().split(/[\r\n]+/).length;
  return added > LIMITS.messageChars || countLines(after) - countLines(before) > (before ? 1 : 0);
}
