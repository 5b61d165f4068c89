import { Button } from '@wingline/design';

import { continueSession, useMatch } from './index';
import { useOpenForm } from '../forms/useOpenForm';
import type { Session } from '../storage';

/** Appears once one of the session's lines is marked as sent. */
export function ContinueButton({ session }: { session: Session }) {
  const match = useMatch(session.matchId);
  const openForm = useOpenForm();
  if (!session.suggestions.some(line => line.sent)) return null;
  return (
    <Button
      icon="chatbubbles-outline"
      label="Continue this chat"
      onPress={() => openForm(continueSession(session, match))}
    />
  );
}
