import { useIsFocused } from '@react-navigation/native';
import { RowGroup } from '@wingline/design';

import { recencyLabel } from './index';
import { useAppNavigation } from '../routes';
import { useServices } from '../state';
import type { Session } from '../storage';
import { SessionRow } from './SessionRow';

/** A few sessions in one panel. */
export function SessionGroup({ sessions }: { sessions: readonly Session[] }) {
  const navigation = useAppNavigation();
  const { now } = useServices();
  // Draws again on each return to the screen, so that "Just now" doesn't linger.
  useIsFocused();
  return (
    <RowGroup>
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          when={recencyLabel(session.createdAt, now())}
          onPress={() => navigation.navigate('HistoryDetail', { sessionId: session.id })}
        />
      ))}
    </RowGroup>
  );
}
