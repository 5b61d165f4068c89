import { RowGroup } from '@wingline/design';

import { useAppNavigation } from '../routes';
import { recencyLabel } from '../sessions';
import { useNow } from '../state';
import type { Session } from '../storage';
import { SessionRow } from './SessionRow';

/** A few sessions in one panel. */
export function SessionGroup({ sessions }: { sessions: readonly Session[] }) {
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <RowGroup>
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          when={recencyLabel(session.createdAt, now)}
          onPress={() => navigation.navigate('HistoryDetail', { sessionId: session.id })}
        />
      ))}
    </RowGroup>
  );
}
