import type { ReportReason } from '@wingline/contracts';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useCaller } from '../calls';
import type { Submission } from '../routes';
import { changeLine, choicesOf, removeReported, type Card, type LineChange } from '../sessions';
import { useServices, useSession } from '../state';
import type { Suggestion } from '../storage';
import { createResults, type Results } from './createResults';
import { replaceReported } from './replaceReported';
import type { Ask, ResultsState } from './resultsState';
import { writeBatch } from './writeBatch';

/** What the user can do on Results. */
export function withActions(results: Results, start: (ask: Ask) => Promise<boolean>) {
  const { services, session, dispatch, change } = results;
  return {
    ...results,
    start,

    changeCard(card: Card, update: LineChange) {
      // A card that is still arriving has its text for an ID.
      const saved = session()?.suggestions.find(({ id }) => id === card.id);
      if (saved) return change(latest => changeLine(latest, saved.id, update));
      dispatch({ type: 'marked', text: card.id, change: update });
    },

    async report({ text, batch, position, requestId }: Suggestion, reason: ReportReason) {
      const written = session()?.batches.find(({ number }) => number === batch);
      await change(latest => removeReported(latest, text));
      services.feedback.toast('Removed');
      if (written)
        await start({
          choices: choicesOf(written),
          replaces: { batch, position, requestId, reason },
        });
    },
  };
}

export type ResultsHandle = ReturnType<typeof withActions>;

/** Starts generating when it mounts. */
export function useNewResults(submission: Submission): ResultsHandle {
  const services = useServices();
  const { tone, goal, ownMessage } = submission.input;
  const first = { choices: { tone, goal, ownMessage, intent: null } };
  const [results] = useState(() => {
    const created = createResults(services, submission);
    created.dispatch({ type: 'started', ask: first });
    return created;
  });
  const start = useCaller<Ask>(results.dispatch, (ask, send) =>
    (ask.replaces ? replaceReported : writeBatch)(results, ask, send)
  );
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

export function useShownSession() {
  const stored = useSession(useResultsState(state => state.sessionId));
  return useResultsState(state => state.unsaved?.session) ?? stored;
}
