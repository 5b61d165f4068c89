import { useAnnouncement } from '@wingline/design';

import { useCanAsk } from '../calls';
import { FooterNotes } from '../components/form/FooterNotes';
import { Leave } from '../components/frame/Leave';
import { Screen } from '../components/frame/Screen';
import { Conversation } from '../results/Conversation';
import { NextButton } from '../results/NextButton';
import { ResultsFooter } from '../results/ResultsFooter';
import type { ResultsView } from '../results/resultsView';
import { FailureAlone, ResultsFailure } from '../results/Setbacks';
import { resultsTitle, useHeading } from '../results/useHeading';
import {
  ResultsContext,
  useNewResults,
  useResultsState,
  useResultsView,
} from '../results/useResults';
import type { ScreenProps } from '../routes';
import { readingProblem } from '../sessions';
import { useOnline } from '../state';

function ResultsPage({ view }: { view: ResultsView }) {
  const { session, batch, number } = view;
  const call = useResultsState(state => state.call);
  const problem = useResultsState(
    ({ corrections }) => corrections && readingProblem(corrections.now)
  );
  const canAsk = useCanAsk(call) && !problem;
  const online = useOnline();
  useAnnouncement(call.status === 'idle' ? `${resultsTitle(session)} are ready` : undefined);

  const failed = call.status === 'failed';
  const isFirst = session.batches.length === 0;
  const footer = <ResultsFooter view={view} problem={problem} canAsk={canAsk} />;

  return (
    <Screen
      chat
      {...useHeading(view)}
      actions={session.kind !== 'bio' && <NextButton view={view} />}
      notice={failed && batch && <ResultsFailure />}
      footer={failed && isFirst ? !online && <FooterNotes /> : footer}
      scrolls={{ to: 'top', when: !isFirst && number === undefined }}
    >
      {failed && !batch ? (
        <FailureAlone session={session} />
      ) : (
        <Conversation view={view} canAsk={canAsk} />
      )}
    </Screen>
  );
}

function ResultsUnlessDeleted() {
  const view = useResultsView();
  return view ? <ResultsPage view={view} /> : <Leave />;
}

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  return (
    <ResultsContext value={useNewResults(route.params)}>
      <ResultsUnlessDeleted />
    </ResultsContext>
  );
}
