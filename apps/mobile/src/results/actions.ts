import type { Caution, ReportReason } from '@wingline/contracts';

import type { Work } from '../calls';
import { retireDraft } from '../forms/drafts';
import { matchFor, settleQuestions, type Recognition } from '../matches';
import {
  changeLine,
  choicesOf,
  readingProblem,
  removeReported,
  tidyReading,
  withAnswer,
  withInput,
  type Card,
  type LineChange,
  type WhatWasRead,
} from '../sessions';
import type { SessionInput, Suggestion } from '../storage';
import type { Results } from './createResults';
import { replaceReported } from './replaceReported';
import type { Ask } from './resultsState';
import { writeBatch } from './writeBatch';

export const firstAsk = ({ tone, goal, ownMessage }: SessionInput): Ask => ({
  choices: { tone, goal, ownMessage, intent: null },
});

export function workOn(results: Results): Work<Ask> {
  return (ask, send) => (ask.replaces ? replaceReported : writeBatch)(results, ask, send);
}

/** What the user can do on Results. `start` runs `workOn`, and resolves to whether it succeeded. */
export function withActions(results: Results, start: (ask: Ask) => Promise<boolean>) {
  const { services, submission, state, session, dispatch, change, save } = results;
  const { store, feedback } = services;
  return {
    ...results,
    start,

    async changeCard(card: Card, update: LineChange) {
      const { call, shownBatch } = state.getState();
      // A card that is still arriving has its text for an ID.
      const kept = session()?.suggestions.find(
        line => line.id === card.id || (line.text === card.id && line.batch === shownBatch)
      );
      if (kept) await change(latest => changeLine(latest, kept.id, update));
      else if (call.status === 'running')
        dispatch({ type: 'marked', text: card.id, change: update });
    },

    /** `batch` is undefined for the set that is arriving. */
    async answerQuestion(batch: number | undefined, answer: string) {
      if (batch === undefined) dispatch({ type: 'answered', answer });
      else await change(latest => withAnswer(latest, batch, answer));
    },

    async report({ text, batch, position, requestId }: Suggestion, reason: ReportReason) {
      const written = session()?.batches.find(({ number }) => number === batch);
      if (!written) return;
      await change(latest => removeReported(latest, text));
      feedback.toast('Removed');
      for (const { id, suggestions } of store.state.getState().sessions) {
        if (suggestions.some(line => line.text === text && !line.sent))
          await feedback.saved(store.updateSession(id, other => removeReported(other, text)));
      }
      await start({
        choices: choicesOf(written),
        replaces: { batch, position, requestId, reason },
      });
    },

    async dismissCaution(dismissedCaution: Caution, ask: Ask) {
      await change(latest => ({ ...latest, dismissedCaution }));
      await start(ask);
    },

    async correct(edit: (read: WhatWasRead) => Partial<WhatWasRead>) {
      const { corrections } = state.getState();
      const { messages = [], profileText = null } = corrections?.now ?? session() ?? {};
      const current = { messages, profileText };
      const now = { ...current, ...edit(current) };
      dispatch({ type: 'corrected', corrections: { before: corrections?.before ?? current, now } });
      if (!readingProblem(now)) await change(latest => withInput(latest, tidyReading(now)));
    },

    async undoCorrections() {
      const before = state.getState().corrections?.before ?? {};
      dispatch({ type: 'corrected', corrections: null });
      await change(latest => withInput(latest, before));
    },

    async fileUnder(recognition: Recognition) {
      const matchId = await matchFor(services, recognition, state.getState().reading.app);
      dispatch({ type: 'recognised', recognition });
      await change(latest => withInput(latest, { matchId }));
      const filed = session();
      if (filed) await settleQuestions(services, filed);
    },

    async saveAgain() {
      const { unsaved } = state.getState();
      if (unsaved && (await save(unsaved))) await retireDraft(services, submission);
    },
  };
}

export type ResultsHandle = ReturnType<typeof withActions>;
