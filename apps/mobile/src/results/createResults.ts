import hash from '@emotion/hash';
import { createStore } from 'zustand/vanilla';

import { retireDraft } from '../forms';
import type { Submission } from '../routes';
import type { Services } from '../state';
import type { Session } from '../storage';
import { resultsReducer, startingState, type ResultsEvent } from './resultsState';

/** The same for the same chat, profile or interests, whatever was chosen beside them. */
function hashSource({ input, screenshots }: Submission): string {
  if (screenshots.length > 0) return screenshots.flat().map(hash).join();
  const { tone, goal, matchId, ownMessage, ...source } = input;
  return hash(encodeURI(JSON.stringify(input.kind === 'reply' ? input.messages : source)));
}

/** One visit to Results: its reducer, and the way from there to its session in the store. */
export function createResults(services: Services, submission: Submission) {
  const { store, feedback } = services;
  const sourceHash = hashSource(submission);
  const find = (test: (session: Session) => boolean) => store.state.getState().sessions.find(test);

  // Generating again from the same form carries on where it left off.
  const earlier = find(
    session => session.roundId === submission.input.roundId && session.sourceHash === sourceHash
  );
  const state = createStore(() => startingState(earlier?.id ?? null));
  const dispatch = (event: ResultsEvent) => state.setState(now => resultsReducer(now, event));

  function session(): Session | undefined {
    const { unsaved, sessionId } = state.getState();
    return unsaved?.session ?? find(({ id }) => id === sessionId);
  }

  /** A write that fails leaves its session in the reducer, so that the cards stay on screen. */
  async function keep(wanted: Session, write: Promise<unknown>): Promise<void> {
    try {
      await write;
      dispatch({ type: 'saved', sessionId: wanted.id });
    } catch (error) {
      return dispatch({ type: 'saveFailed', session: wanted, advice: feedback.adviseOn(error) });
    }
    void retireDraft(services, submission);
  }

  function save(whole: Session): Promise<void> {
    const write = find(({ id }) => id === whole.id)
      ? store.updateSession(whole.id, () => whole)
      : store.createSession(whole, submission.screenshots);
    return keep(whole, write);
  }

  async function change(edit: (session: Session) => Session): Promise<void> {
    const current = session();
    if (!current) return;
    if (state.getState().unsaved) return save(edit(current));
    return keep(edit(current), store.updateSession(current.id, edit));
  }

  return { services, submission, sourceHash, state, dispatch, session, save, change };
}

export type Results = ReturnType<typeof createResults>;
