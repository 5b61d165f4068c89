import type { Kind } from '@wingline/contracts';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '../../state';
import type { Draft } from '../../storage';
import { blankDraft, textOf } from './drafts';

export interface DraftForm {
  draft: Draft;
  /** Returns the draft as changed. */
  update(change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)): Draft;
}

/** A form's state. Every change to its text is stored, so it outlives the screen and the app. */
export function useDraft(kind: Kind, prefilled?: Draft): DraftForm {
  const { store, feedback } = useServices();
  const [draft, setDraft] = useState(() => {
    const { drafts, settings } = store.state.getState();
    return prefilled ?? drafts[kind] ?? blankDraft(kind, settings.defaultTone);
  });
  const latest = useRef(draft);

  const update = useCallback<DraftForm['update']>(
    change => {
      const before = latest.current;
      const next = { ...before, ...(typeof change === 'function' ? change(before) : change) };
      latest.current = next;
      setDraft(next);

      // Choosing a tone must not store again text that was just answered or refused.
      const text = textOf(next);
      if (text !== textOf(before) || store.state.getState().drafts[kind]) {
        void feedback.saved(store.saveDraft(kind, text ? next : null));
      }
      return next;
    },
    [feedback, kind, store]
  );

  return { draft, update };
}
