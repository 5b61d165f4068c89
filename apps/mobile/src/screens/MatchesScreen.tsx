import { EmptyState, IconButton } from '@wingline/design';
import { useState } from 'react';

import { TabTitle } from '../components/frame/Header';
import { Page } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { useStoredOnScreen } from '../components/frame/useStoredOnScreen';
import { QuickButtons } from '../components/QuickButtons';
import { useQuickReply } from '../forms';
import { MatchForm } from '../matches/MatchForm';
import { MatchList } from '../matches/MatchList';

export function MatchesScreen() {
  const matches = useStoredOnScreen('matches');
  const quick = useQuickReply();
  const [adding, setAdding] = useState(false);

  return (
    <Page>
      <TabTitle
        title="Matches"
        actions={<IconButton label="New match" icon="add" onPress={() => setAdding(true)} />}
      />
      {matches.length > 0 ? (
        <MatchList matches={matches} />
      ) : (
        <EmptyState
          icon="people-outline"
          title="No matches yet"
          detail="Reply to a screenshot, and the person in it appears here with their chat."
        >
          <QuickButtons onScreenshot={quick.screenshot} onPaste={quick.paste} />
        </EmptyState>
      )}
      {adding && (
        <Sheet title="New match" onClosed={() => setAdding(false)}>
          <MatchForm />
        </Sheet>
      )}
    </Page>
  );
}
