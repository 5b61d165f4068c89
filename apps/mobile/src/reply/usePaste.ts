import { LIMITS } from '@wingline/contracts';
import { useCallback, useState } from 'react';

import { countOf, type DraftForm } from '../generation';
import { readPaste } from './paste';
import { appendPaste } from './rows';

function describeLeftOut(count: number): string | null {
  if (count === 0) return null;
  const leftOut = countOf(count, 'older message was', 'older messages were');
  return `${leftOut} left out to fit ${countOf(LIMITS.chatChars, 'character')}`;
}

/** Turns pasted text into rows of the form. */
export function usePaste(update: DraftForm['update']) {
  const [reading, setReading] = useState(false);
  const [note, setNote] = useState<string | null>(null);

  const add = useCallback(
    (text: string) => {
      setReading(true);
      void readPaste(text).then(pasted => {
        setReading(false);
        if (pasted.length === 0) return setNote('There were no messages in that text');
        update(draft => {
          const { messages, leftOut } = appendPaste(draft.messages, pasted);
          setNote(describeLeftOut(leftOut));
          return { messages, pendingText: '' };
        });
      });
    },
    [update]
  );

  return { add, reading, note };
}

export type Paste = ReturnType<typeof usePaste>;

/** Whether one edit put several lines, or a very long one, into a field. */
export function isBulkPaste(before: string, after: string): boolean {
  const added = after.length - before.length;
  const countLines = (text: string) => text.trim().split(/[\r\n]+/).length;
  return added > LIMITS.messageChars || countLines(after) - countLines(before) > (before ? 1 : 0);
}
