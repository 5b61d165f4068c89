import { Button, layout, Text } from '@wingline/design';
import { View } from 'react-native';

import { Screen } from '../components/frame/Screen';
import { SavedBatch } from '../history/SavedBatch';
import { SessionActions } from '../history/SessionActions';
import { SessionInputPanel } from '../history/SessionInputPanel';
import { ContinueButton } from '../matches/ContinueButton';
import { MatchPicker } from '../matches/MatchPicker';
import { CautionBanner } from '../results/Advice';
import { kindLabel, toneLabel } from '../sessions';
import { fullDateLabel, prefillForReuse, saveSessionChange, useKeptScreenshots } from '../history';
import { assignSession } from '../matches';
import { Leave } from '../components/frame/Leave';
import type { ScreenProps } from '../routes';
import { useOpenForm } from '../forms/useOpenForm';
import { useServices, useStored } from '../state';
import type { Session } from '../storage';

function SessionPage({ session }: { session: Session }) {
  const services = useServices();
  const openForm = useOpenForm();
  const screenshots = useKeptScreenshots(session);
  const caution = session.batches.at(-1)?.caution;

  const footer = (
    <>
      <ContinueButton session={session} />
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
      actions={<SessionActions session={session} />}
      footer={footer}
    >
      <View style={layout.tight}>
        <Text role="heading" variant="heading">
          {session.title}
        </Text>
        <Text variant="meta" color="muted">
          {`${toneLabel(session.tone)} · ${fullDateLabel(session.createdAt)}`}
        </Text>
      </View>
      <SessionInputPanel session={session} screenshots={screenshots} />
      {session.kind !== 'bio' && (
        <MatchPicker
          input={session}
          onChange={match =>
            void saveSessionChange(services, session, assignSession(session, match))
          }
        />
      )}
      {caution && <CautionBanner caution={caution} />}
      {[...session.batches].reverse().map(batch => (
        <SavedBatch key={batch.number} session={session} batch={batch} />
      ))}
    </Screen>
  );
}

export function HistoryDetailScreen({ route }: ScreenProps<'HistoryDetail'>) {
  const session = useStored(state =>
    state.sessions.find(({ id }) => id === route.params.sessionId)
  );
  return session ? <SessionPage session={session} /> : <Leave />;
}
