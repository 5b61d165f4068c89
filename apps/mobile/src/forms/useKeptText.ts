import { useState } from 'react';

import { useSaveSoon } from './useSaveSoon';

/** Text that shows as it is typed, and is stored a moment later. */
export function useKeptText(stored: string, save: (text: string) => unknown) {
  const saver = useSaveSoon();
  const [text, setText] = useState(stored);
  const [lastStored, setLastStored] = useState(stored);
  if (stored !== lastStored) {
    setLastStored(stored);
    // The store empties it once it has been answered.
    if (stored === '' && text === lastStored) setText('');
  }

  function type(next: string) {
    setText(next);
    saver.soon(() => save(next));
  }

  /** Empties the field for as long as `send` takes, and puts the text back if that fails. */
  async function submit(send: (text: string) => Promise<boolean>) {
    saver.flush();
    setText('');
    if (!(await send(text.trim()))) setText(since => [text, since].filter(Boolean).join(' '));
  }

  return { text, type, submit };
}
