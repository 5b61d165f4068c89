import { Banner, Button } from '@wingline/design';

import { FailureNotice } from '../components/FailureNotice';
import { matchIdsIn } from '../matches';
import { useAppNavigation } from '../routes';
import { useStored } from '../state';
import { useResults, useResultsState } from './useResults';

/** What went wrong with the last request, and what can be done about it. */
export function ResultsFailure({ alone }: { alone: boolean }) {
  const navigation = useAppNavigation();
  const { start, dispatch } = useResults();
  const call = useResultsState(state => state.call);
  const recognition = useResultsState(state => state.recognition);
  const ids = recognition ? matchIdsIn(recognition) : [];
  const marked = useStored(state =>
    state.matches.find(match => match.underage && ids.includes(match.id))
  );
  if (call.status !== 'failed') return null;

  const cameFromForm = navigation
    .getState()
    .routes.some(({ name }) => ['Reply', 'Opener', 'Bio'].includes(name));
  return (
    <FailureNotice call={call} alone={alone} onRetry={start}>
      {alone && (
        <>
          {marked && (
            <Button
              look="soft"
              label={`Open ${marked.name}`}
              onPress={() => navigation.navigate('Match', { matchId: marked.id })}
            />
          )}
          {marked && recognition?.is === 'unsure' && (
            <Button
              look="secondary"
              label={`This is a different ${marked.name}`}
              onPress={() => {
                dispatch({ type: 'ruledOut', matchId: marked.id });
                void start(call.ask);
              }}
            />
          )}
          <Button
            label={cameFromForm ? 'Edit input' : 'Go back'}
            look="secondary"
            onPress={navigation.goBack}
          />
        </>
      )}
    </FailureNotice>
  );
}

export function UnsavedNotice() {
  const { save } = useResults();
  const unsaved = useResultsState(state => state.unsaved);
  return (
    unsaved && (
      <Banner
        look="danger"
        title="Couldn't save to History"
        detail={`You can still copy from here. ${unsaved.advice}`}
      >
        <Button label="Save again" onPress={() => void save(unsaved.session)} />
      </Banner>
    )
  );
}
