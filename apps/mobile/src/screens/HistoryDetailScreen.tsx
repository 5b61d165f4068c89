import { Button, layout, Text } from '@wingline/design';
import { View } from 'react-native';

import { Screen } from '../components/frame/Screen';
import { SavedBatch } from '../components/history/SavedBatch';
import { SessionActions } from '../components/history/SessionActions';
import { SessionInputPanel } from '../components/history/SessionInputPanel';
import { ContinueButton } from '../components/matches/ContinueButton';
import { CautionBanner } from '../components/results/Advice';
import { kindLabel, toneLabel } from '../generation';
import { fullDateLabel, prefillForReuse, useKeptScreenshots } from '../history';
import { Leave } from '../navigation/Leave';
import type { ScreenProps } from '../navigation/routes';
import { useOpenForm } from '../navigation/useOpenForm';
import { useStored } from '../state';
import type { Session } from '../storage';

function SessionPage({ session }: { session: Session }) {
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
    <Screen title={`Saved ${kindLabel(session).toLowerCase()}`} footer={footer}>
      <View style={layout.tight}>
        <Text role="heading" variant="heading">
          {session.title}
        </Text>
        <Text variant="meta" color="muted">
          {`${toneLabel(session.tone)} · ${fullDateLabel(session.createdAt)}`}
        </Text>
      </View>
      <SessionInputPanel session={session} screenshots={screenshots} />
      {caution && <CautionBanner caution={caution} />}
      {[...session.batches].reverse().map(batch => (
        <SavedBatch key={batch.number} session={session} batch={batch} />
      ))}
      <SessionActions session={session} />
    </Screen>
  );
}

export function HistoryDetailScreen({ route }: ScreenProps<'HistoryDetail'>) {
  const session = useStored(state =>
    state.sessions.find(({ id }) => id === route.params.sessionId)
  );
  return session ? <SessionPage session={session} /> : <Leave />;
}
