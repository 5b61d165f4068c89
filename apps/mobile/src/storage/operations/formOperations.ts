import { draftKey, practiceKey, profileKey } from '../keys';
import { blankPractice, blankProfile } from '../records/coaching';
import type { Store } from '../store';
import { currentMatchId } from './matchLinks';
import type { StoreParts } from './storeParts';

/** Settings, drafts, practices and profiles: the records with fixed keys, which every launch reads. */
export function formOperations(parts: StoreParts) {
  const { mirror, writer, successors, inTurn, now } = parts;
  return {
    updateSettings: change =>
      inTurn(() => {
        const settings = mirror.settings();
        const record = { ...settings, ...change, installId: settings.installId };
        return writer.commit([{ type: 'settings', record }]);
      }),

    saveDraft: (kind, draft) =>
      inTurn(async () => {
        if (draft) {
          const matchId = await currentMatchId(parts, draft.matchId);
          // A form that is still open must not put a deleted match's text back.
          if (!matchId && successors.get(draft.matchId ?? '') === null) return;
          const record = { ...draft, kind, matchId };
          await writer.commit([{ type: 'draft', record, keptAt: now().getTime() }]);
        } else if (mirror.entry('draft', draftKey(kind))) {
          await writer.commit([draftKey(kind)]);
        }
      }),

    updatePractice: (scene, change) =>
      inTurn(async () => {
        const stored = mirror.entry('practice', practiceKey(scene))?.record ?? null;
        const changed = change(stored ?? blankPractice(scene));
        if (changed === stored) return;
        const record = changed && { ...changed, scene, updatedAt: now().toISOString() };
        await writer.commit([record ? { type: 'practice', record } : practiceKey(scene)]);
      }),

    updateProfile: (app, change) =>
      inTurn(async () => {
        const stored = mirror.entry('profile', profileKey(app))?.record;
        const changed = change(stored ?? blankProfile(app));
        if (changed === stored) return;
        const record = { ...changed, app, updatedAt: now().toISOString() };
        await writer.commit([{ type: 'profile', record }]);
      }),
  } satisfies Partial<Store>;
}
