import { Button, layout } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { headerButton } from '../components/frame/Header';
import { Sheet } from '../components/frame/Sheet';
import { QuickButtons } from '../components/QuickButtons';
import { retireDraft, useQuickReply } from '../forms';
import { useMatch } from '../state';
import type { ResultsView } from './resultsView';
import { useResults } from './useResults';

/** The next screenshot or paste, from the same person unless the user says otherwise. */
export function NextButton({ view: { session, batch } }: { view: ResultsView }) {
  const { services, submission } = useResults();
  const [from, setFrom] = useState<'them' | 'anyone' | null>(null);
  const match = useMatch(from === 'anyone' ? null : session.matchId);
  const quick = useQuickReply(match?.id);

  function open() {
    // Cards that are still arriving will be saved, so their form is no longer unfinished.
    if (batch) void retireDraft(services, submission);
    setFrom('them');
  }

  const choices = (close: () => void) => {
    const then = (go: () => void) => () => {
      close();
      go();
    };
    return (
      <View style={layout.tight}>
        <QuickButtons onScreenshot={then(quick.screenshot)} onPaste={then(quick.paste)} />
        <Button
          look="link"
          label="Type their answer"
          onPress={then(() => quick.carryOn(session))}
        />
        {match && (
          <Button look="quiet" label="It's someone else" onPress={() => setFrom('anyone')} />
        )}
      </View>
    );
  };

  return (
    <>
      <Button look="soft" icon="add" label="Next" onPress={open} style={headerButton} />
      {from && (
        <Sheet
          title={match ? `Next from ${match.name}` : 'Next chat'}
          onClosed={() => setFrom(null)}
        >
          {choices}
        </Sheet>
      )}
    </>
  );
}
