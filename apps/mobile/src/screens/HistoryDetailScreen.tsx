import { Button, layout, Text } from '@wingline/design';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { Leave } from '../components/frame/Leave';
import { Screen } from '../components/frame/Screen';
import { useOpenForm, useQuickReply } from '../forms';
import { prefillForReuse, saveSessionChange, shownTitle, useKeptScreenshots } from '../history';
import { SavedBatch } from '../history/SavedBatch';
import { SavedChatTools } from '../history/SavedChatTools';
import { SessionInputPanel } from '../history/SessionInputPanel';
import { AgeMark } from '../matches/AgeMark';
import { MatchPicker } from '../matches/MatchPicker';
import { Warning } from '../results/Warnings';
import type { ScreenProps } from '../routes';
import { fullDateLabel, kindLabel, toneLabel, withInput } from '../sessions';
import { useMatch, useServices, useSession } from '../state';
import type { Session } from '../storage';

function SessionPage({ session }: { session: Session }) {
  const services = useServices();
  const openForm = useOpenForm();
  const quick = useQuickReply(session.matchId);
  const match = useMatch(session.matchId);
  const screenshots = useKeptScreenshots(session);
  // Earlier sets are below the fold, so they are drawn once the screen is up.
  const drawn = useDeferredValue(Infinity, 1);
  const batches = session.batches.slice(-drawn).reverse();
  const [newest] = batches;

  const footer = (
    <>
      {session.suggestions.some(line => line.sent) && (
        <Button
          icon="chatbubbles-outline"
          label="Continue this chat"
          onPress={() => quick.carryOn(session)}
        />
      )}
      <Button
        look="secondary"
        icon="repeat"
        label="Reuse input"
        onPress={() => openForm(prefillForReuse(session, screenshots))}
      />
    </>
  );

  return (
    <Screen
      title={`Saved ${kindLabel(session).toLowerCase()}`}
      actions={<SavedChatTools session={session} />}
      footer={footer}
    >
      <View style={layout.tight}>
        <Text role="heading" variant="heading">
          {shownTitle(session)}
        </Text>
        <Text variant="meta" color="muted">
          {`${toneLabel(session.tone)} · ${fullDateLabel(session.createdAt)}`}
        </Text>
      </View>
      <SessionInputPanel session={session} screenshots={screenshots} />
      {session.kind !== 'bio' && (
        <MatchPicker
          matchId={session.matchId}
          suggestedName={session.theirName}
          onChange={matchId =>
            void saveSessionChange(services, session.id, latest => withInput(latest, { matchId }))
          }
        />
      )}
      {newest?.caution && <Warning caution={newest.caution} reason={newest.reason} />}
      {match?.underage ? (
        <AgeMark match={match} />
      ) : (
        batches.map(batch => <SavedBatch key={batch.number} session={session} batch={batch} />)
      )}
    </Screen>
  );
}

export function HistoryDetailScreen({ route }: ScreenProps<'HistoryDetail'>) {
  const session = useSession(route.params.sessionId);
  return session ? <SessionPage session={session} /> : <Leave />;
}
