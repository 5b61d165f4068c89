import { Panel } from '@wingline/design';
import { useState } from 'react';
import { useStore } from 'zustand';

import { MessageRows } from '../components/chat/MessageRows';
import { useSaveSoon } from '../forms';
import { useServices } from '../state';
import type { Match } from '../storage';
import { startEditing } from './chatEditing';

export function ChatEditor({ match }: { match: Match }) {
  const services = useServices();
  const saver = useSaveSoon();
  const [{ rows, save }] = useState(() => startEditing(services, match));
  return (
    <Panel>
      <MessageRows
        rows={useStore(rows)}
        editRows={edit => {
          rows.setState(edit, true);
          saver.soon(save);
        }}
      />
    </Panel>
  );
}
