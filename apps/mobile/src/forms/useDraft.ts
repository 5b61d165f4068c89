import type { Kind } from '@wingline/contracts';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '../state';
import type { Draft } from '../storage';
import { blankDraft, textOf } from './drafts';

export interface DraftForm {
  draft: Draft;
  /** Returns the draft as changed. */
  update(change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)): Draft;
}

/** A form's state. Every change to its text is stored, so it outlives the screen and the app. */
export function useDraft(kind: Kind, prefilled?: Draft): DraftForm {
  const { store, feedback, refusedRounds, newId } = useServices();
  const [draft, setDraft] = useState<Draft>(() => {
    const { drafts, settings } = store.state.getState();
    const start = prefilled ?? drafts[kind] ?? blankDraft(kind, settings.defaultTone);
    return { ...start, roundId: start.roundId ?? newId() };
  });
  const latest = useRef(draft);

  const update = useCallback<DraftForm['update']>(
    change => {
      const before = latest.current;
      const next = { ...before, ...(typeof change === 'function' ? change(before) : change) };
      latest.current = next;
      setDraft(next);

      const text = textOf(next);
      if (!text) refusedRounds.delete(next.roundId);
      // Choosing a tone must not store again text that was just answered.
      const isStored = store.state.getState().drafts[kind]?.roundId === next.roundId;
      if ((isStored || text !== textOf(before)) && !refusedRounds.has(next.roundId)) {
        void feedback.saved(store.saveDraft(kind, text ? next : null));
      }
      return next;
    },
    [feedback, kind, refusedRounds, store]
  );

  return { draft, update };
}
