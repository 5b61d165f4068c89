import { useRef, useState } from 'react';

import { useSaveSoon } from './useSaveSoon';

/** Text that shows as it is typed, and is stored a moment later. */
export function useKeptText(stored: string, save: (text: string) => unknown) {
  const saver = useSaveSoon();
  // A ref, because the second tap of a double tap can land before the field has emptied.
  const sending = useRef<{ typedSince: string }>(null);
  const [text, setText] = useState(stored);
  const [lastStored, setLastStored] = useState(stored);
  if (stored !== lastStored) {
    setLastStored(stored);
    // The store empties it once it has been answered.
    if (stored === '' && text === lastStored) setText('');
  }

  function type(next: string) {
    if (sending.current) sending.current.typedSince = next;
    setText(next);
    saver.soon(() => save(next));
  }

  /** Empties the field for as long as `send` takes, and puts the text back if that fails. */
  async function submit(send: (text: string) => Promise<boolean>) {
    if (sending.current) return;
    sending.current = { typedSince: '' };
    saver.flush();
    setText('');
    const wasAnswered = await send(text.trim());
    const { typedSince } = sending.current;
    sending.current = null;
    if (wasAnswered) return;
    if (typedSince) type(`${text} ${typedSince}`);
    else setText(text);
  }

  return { text, type, submit };
}
