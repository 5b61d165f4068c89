import { Banner, Button } from '@wingline/design';
import { useEffect, type ReactNode } from 'react';

import { FailureNotice } from '../components/FailureNotice';
import { FORM_ROUTES, useAppNavigation } from '../routes';
import type { Session } from '../storage';
import { AgeStop } from './AgeStop';
import { useResults, useResultsState } from './useResults';
import { WhatIRead } from './WhatIRead';

/** What went wrong with the last request. A screenshot with nothing in it leads to the form. */
export function ResultsFailure(props: { alone?: boolean; children?: ReactNode }) {
  const navigation = useAppNavigation();
  const { start, submission } = useResults();
  const { kind, matchId } = submission.input;
  const call = useResultsState(state => state.call);

  useEffect(() => {
    const response = call.status === 'failed' ? call.failure.details.response : undefined;
    if (!response?.noConversation) return;
    const setback = response.unreadScript ? 'unreadScript' : 'nothingFound';
    navigation.popTo(FORM_ROUTES[kind], { setback, matchId }, { merge: true });
  }, [navigation, call, kind, matchId]);

  return <FailureNotice {...props} call={call} onRetry={start} />;
}

export function FailureAlone({ session }: { session: Session }) {
  const navigation = useAppNavigation();
  const isCorrected = useResultsState(state => state.corrections !== null);
  const ageStop = useResultsState(state => state.ageStop);
  const cameFromForm = navigation
    .getState()
    .routes.some(({ name }) => name === FORM_ROUTES[session.kind]);
  return (
    <>
      {isCorrected && <WhatIRead session={session} />}
      <ResultsFailure alone>
        {ageStop && <AgeStop {...ageStop} />}
        <Button
          label={cameFromForm ? 'Edit input' : 'Go back'}
          look="secondary"
          onPress={navigation.goBack}
        />
      </ResultsFailure>
    </>
  );
}

export function UnsavedNotice() {
  const { saveAgain } = useResults();
  const advice = useResultsState(state => state.saveAdvice);
  if (!advice) return null;
  return (
    <Banner
      look="danger"
      title="Couldn't save to History"
      detail={`You can still copy from here. ${advice}`}
    >
      <Button label="Save again" onPress={() => void saveAgain()} />
    </Banner>
  );
}
