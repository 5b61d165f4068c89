import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useCaller } from '../calls';
import type { Submission } from '../routes';
import { useServices, useSession, useStored } from '../state';
import { firstAsk, withActions, workOn, type ResultsHandle } from './actions';
import { createResults } from './createResults';
import type { ResultsState } from './resultsState';
import { viewOf, type ResultsView } from './resultsView';

/** Starts generating when it mounts. */
export function useNewResults(submission: Submission): ResultsHandle {
  const services = useServices();
  const first = firstAsk(submission.input);
  const [results] = useState(() => {
    const created = createResults(services, submission);
    created.dispatch({ type: 'started', ask: first });
    return created;
  });
  const start = useCaller(results.dispatch, workOn(results));
  const begin = useEffectEvent(() => void start(first));
  useEffect(() => begin(), []);
  return withActions(results, start);
}

export const ResultsContext = createContext<ResultsHandle | null>(null);

export function useResults(): ResultsHandle {
  const results = useContext(ResultsContext);
  if (!results) throw new Error('useResults needs a ResultsContext above it');
  return results;
}

export function useResultsState<Part>(select: (state: ResultsState) => Part): Part {
  return useStore(useResults().state, select);
}

/** Undefined once the session has been deleted. */
export function useResultsView(): ResultsView | undefined {
  const state = useStore(useResults().state);
  const stored = useSession(state.sessionId);
  const matches = useStored(({ matches }) => matches);
  const session = state.unsaved ?? stored;
  return session && viewOf(state, session, matches);
}
