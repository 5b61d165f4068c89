import { isBlank, type ReadMessage } from '@wingline/contracts';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../state';
import { editChat, withEdit, type Match } from '../storage';
import { changeMatch } from './filing';

/** Holds its own rows, since one that is empty for a moment must not vanish from under the cursor. */
export function startEditing(services: Services, { id, chat: opened }: Match) {
  const rows = createStore<readonly ReadMessage[]>(() => opened);
  let saved = opened;

  async function save() {
    const filled = rows.getState().filter(row => !isBlank(row.text));
    const [before, after] = [saved, editChat(opened, filled)];
    saved = after;
    const change = ({ chat }: Match) => ({ chat: withEdit(chat, before, after) });
    if (!(await changeMatch(services, id, change))) saved = before;
  }

  return { rows, save };
}
