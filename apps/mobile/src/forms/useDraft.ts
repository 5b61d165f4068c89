import type { Kind } from '@wingline/contracts';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useServices, type Services } from '../state';
import type { Draft } from '../storage';
import { blankDraft, hasText, worthKeeping } from './drafts';

/** A form's state. Every change is stored, so it outlives the screen and the app. */
export function createDraftForm(
  { store, feedback, newId }: Services,
  kind: Kind,
  prefilled?: Draft
) {
  const { drafts, settings } = store.state.getState();
  const start = prefilled ?? drafts[kind] ?? blankDraft(kind, settings.defaultTone);
  // Choices alone carry over to the next chat, which is no second attempt at the last one.
  const roundId = (hasText(start) && start.roundId) || newId();
  const state = createStore<Draft>(() => ({ ...start, roundId }));

  function update(change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)): void {
    state.setState(change);
    void feedback.saved(
      store.saveDraft(kind, worthKeeping(state.getState(), settings.defaultTone))
    );
  }
  return { state, update };
}

export type DraftForm = ReturnType<typeof createDraftForm>;

export function useDraftForm(kind: Kind, prefilled?: Draft): DraftForm {
  const services = useServices();
  return useState(() => createDraftForm(services, kind, prefilled))[0];
}

/** One part of a draft, so that a keystroke redraws only the field that it is in. */
export function useDraft<Part>(form: DraftForm, select: (draft: Draft) => Part): Part {
  return useStore(form.state, select);
}
