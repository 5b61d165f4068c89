import { Button, layout } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { headerButton } from '../components/frame/Header';
import { Sheet } from '../components/frame/Sheet';
import { QuickButtons } from '../components/QuickButtons';
import { useQuickReply } from '../forms';
import { useMatch } from '../state';
import type { Session } from '../storage';

/** The next screenshot or paste, from the same person unless the user says otherwise. */
export function NextButton({ session }: { session: Session | undefined }) {
  const [from, setFrom] = useState<'them' | 'anyone' | null>(null);
  const match = useMatch(from === 'anyone' ? null : session?.matchId);
  const quick = useQuickReply(match?.id);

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
      <Button
        look="soft"
        icon="add"
        label="Next"
        onPress={() => setFrom('them')}
        style={headerButton}
      />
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
