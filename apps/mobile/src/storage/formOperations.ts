import { draftKey } from './keys';
import { hasLostMatch, unassignedDraft } from './matchLinks';
import type { Store } from './store';
import type { StoreParts } from './storeParts';

/** Settings and drafts: the records with one fixed key each, which every launch reads. */
export function formOperations({ mirror, reader, writer, inTurn }: StoreParts) {
  return {
    updateSettings: change =>
      inTurn(() => {
        const settings = mirror.settings();
        const record = { ...settings, ...change, installId: settings.installId };
        return writer.put([{ type: 'settings', record }]);
      }),

    saveDraft: (kind, draft) =>
      inTurn(async () => {
        if (draft) {
          const linked = (await hasLostMatch(draft, reader)) ? unassignedDraft(draft) : draft;
          await writer.put([{ type: 'draft', record: { ...linked, kind } }]);
        } else if (mirror.get(draftKey(kind))?.type === 'draft') {
          await writer.remove([draftKey(kind)]);
        }
      }),
  } satisfies Partial<Store>;
}
