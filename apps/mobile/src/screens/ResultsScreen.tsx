import { useAnnouncement } from '@wingline/design';
import { useEffect } from 'react';

import { useCanAsk } from '../calls';
import { FooterNotes } from '../components/form/FooterNotes';
import { Screen } from '../components/frame/Screen';
import { AgeMark } from '../matches/AgeMark';
import { Conversation } from '../results/Conversation';
import { describeChat } from '../results/heading';
import { NextButton } from '../results/NextButton';
import { ResultsFooter } from '../results/ResultsFooter';
import { viewOf } from '../results/resultsView';
import { ResultsFailure, UnsavedNotice } from '../results/Setbacks';
import {
  ResultsContext,
  useNewResults,
  useResultsState,
  useShownSession,
} from '../results/useResults';
import { correctionProblem, WhatIRead } from '../results/WhatIRead';
import type { ScreenProps } from '../routes';
import { kindLabel } from '../sessions';
import { useMatch, useNow, useOnline } from '../state';
import { Leave } from '../components/frame/Leave';

function ResultsPage({ route, navigation }: ScreenProps<'Results'>) {
  const { input } = route.params;
  const state = useResultsState(all => all);
  const { call, refused, corrections } = state;
  const session = useShownSession();
  const match = useMatch((session ?? input).matchId);
  const now = useNow();
  const online = useOnline();
  const view = viewOf(state, input, session);
  const problem = corrections && correctionProblem(corrections.now);
  const canAsk = useCanAsk(call) && !problem;

  const failure = call.status === 'failed' ? call.failure : null;
  useEffect(() => {
    if (failure?.reason !== 'noConversation') return;
    const setback = failure.details.response?.unreadScript ? 'unreadScript' : 'noConversation';
    navigation.popTo('Reply', { setback, matchId: input.matchId }, { merge: true });
  }, [navigation, failure, input.matchId]);

  const title = input.kind === 'reply' ? 'Your replies' : `Your ${kindLabel(input).toLowerCase()}s`;
  useAnnouncement(call.status === 'idle' ? `${title} are ready` : undefined);
  if (call.status === 'idle' && !session) return <Leave />;

  const name = match?.name ?? view.theirName;
  const onPress = match && (() => navigation.navigate('Match', { matchId: match.id }));
  const hasNoCards = !!failure && (refused || !session);
  const footer =
    failure && !session ? (
      !online && <FooterNotes />
    ) : (
      <>
        <UnsavedNotice />
        <ResultsFooter
          choices={view.choices}
          pendingText={session?.pendingText ?? ''}
          offersTones={!view.batch?.caution && !hasNoCards}
          problem={problem}
          canAsk={canAsk}
        />
      </>
    );

  return (
    <Screen
      chat
      title={name ?? title}
      person={name ? { detail: describeChat(view, match, now), onPress } : undefined}
      actions={input.kind !== 'bio' && <NextButton session={session} />}
      notice={failure && !hasNoCards && <ResultsFailure alone={false} />}
      footer={footer}
      scrolls={{ to: 'top', when: session && view.number === undefined }}
    >
      {hasNoCards ? (
        <>
          {corrections && <WhatIRead read={session} last={undefined} />}
          <ResultsFailure alone />
        </>
      ) : match?.underage ? (
        <AgeMark match={match} />
      ) : (
        <Conversation view={view} session={session} match={match} canAsk={canAsk} />
      )}
    </Screen>
  );
}

export function ResultsScreen(props: ScreenProps<'Results'>) {
  return (
    <ResultsContext value={useNewResults(props.route.params)}>
      <ResultsPage {...props} />
    </ResultsContext>
  );
}
