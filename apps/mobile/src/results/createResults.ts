import { createStore } from 'zustand/vanilla';

import type { Submission } from '../routes';
import type { Services } from '../state';
import type { Session } from '../storage';
import { resultsReducer, startingState, type ResultsEvent } from './resultsState';
import { sessionFor } from './sameForm';

/** One visit to Results: its reducer, and the way from there to its session in the store. */
export function createResults(services: Services, submission: Submission) {
  const { store, feedback } = services;
  const state = createStore(() => startingState(sessionFor(services, submission)));
  const dispatch = (event: ResultsEvent) => state.setState(now => resultsReducer(now, event));
  const stored = (id: string) => store.state.getState().sessions.find(one => one.id === id);

  /** Undefined once it has been deleted. */
  function session(): Session | undefined {
    const { unsaved, sessionId } = state.getState();
    return unsaved ?? stored(sessionId);
  }

  /** The reducer holds the session until the store has it. One with no cards is never stored. */
  async function save(whole: Session): Promise<boolean> {
    dispatch({ type: 'changed', session: whole });
    if (whole.batches.length === 0) return false;
    try {
      // Just one of these writes, also when the save before this has yet to create the session.
      await Promise.all([
        store.updateSession(whole.id, () => whole),
        !stored(whole.id) && store.createSession(whole, submission.screenshots),
      ]);
      dispatch({ type: 'saved', session: whole });
      return true;
    } catch (error) {
      dispatch({ type: 'saveFailed', advice: feedback.adviseOn(error) });
      return false;
    }
  }

  async function change(edit: (session: Session) => Session): Promise<void> {
    const current = session();
    const edited = current && edit(current);
    if (edited && edited !== current) await save(edited);
  }

  const findMatch = (id: string | null) =>
    store.state.getState().matches.find(one => one.id === id);

  return { services, submission, state, dispatch, session, save, change, findMatch };
}

export type Results = ReturnType<typeof createResults>;
