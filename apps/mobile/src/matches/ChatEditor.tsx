import { isBlank, type ReadMessage } from '@wingline/contracts';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { MessageRows } from '../components/chat/MessageRows';
import { useSaveSoon } from '../forms';
import { useServices } from '../state';
import { editChat, type Match } from '../storage';
import { changeMatch } from './filing';

export function ChatEditor({ match: { id, chat } }: { match: Match }) {
  const services = useServices();
  const saver = useSaveSoon();
  // Its own rows, since one that is empty for a moment must not vanish from under the cursor.
  const [rows] = useState(() => createStore<readonly ReadMessage[]>(() => chat));

  function editRows(edit: (rows: readonly ReadMessage[]) => ReadMessage[]) {
    rows.setState(edit, true);
    saver.soon(() => {
      const filled = rows.getState().filter(row => !isBlank(row.text));
      return changeMatch(services, id, latest => ({ chat: editChat(latest.chat, filled) }));
    });
  }

  return <MessageRows rows={useStore(rows)} editRows={editRows} />;
}
