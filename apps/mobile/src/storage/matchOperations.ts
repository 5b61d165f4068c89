import { matchKey } from './keys';
import { unassigned, unassignedDraft } from './matchLinks';
import type { Match } from './records';
import type { Write } from './recordWriter';
import { removeSessions, sessionWrite } from './sessionOperations';
import type { Store } from './store';
import type { StoreParts } from './storeParts';

export function matchOperations(parts: StoreParts) {
  const { mirror, reader, writer, inTurn, now, newId } = parts;

  async function find(id: string) {
    const slot = await reader.find(matchKey(id));
    return slot.type === 'match' ? slot.record : null;
  }

  async function put(match: Omit<Match, 'updatedAt'>) {
    await writer.put([{ type: 'match', record: { ...match, updatedAt: now().toISOString() } }]);
    return (await find(match.id)) as Match;
  }

  return {
    createMatch: fields =>
      inTurn(() => put({ ...fields, id: newId(), createdAt: now().toISOString() })),

    updateMatch: (id, fields) =>
      inTurn(async () => {
        const match = await find(id);
        return match && put({ ...fields, id, createdAt: match.createdAt });
      }),

    deleteMatch: (id, sessions) =>
      inTurn(async () => {
        await reader.readAll();
        if (!(await find(id))) return;
        const drafts = mirror.drafts().filter(draft => draft.matchId === id);
        const theirs = mirror.sessions().filter(session => session.matchId === id);
        const [kept, deleted] = sessions === 'keep' ? [theirs, []] : [[], theirs];

        // The match goes last, so an interruption leaves nothing pointing at a missing one.
        await writer.put([
          ...drafts.map((draft): Write => ({ type: 'draft', record: unassignedDraft(draft) })),
          ...kept.map(session => sessionWrite(unassigned(session), now())),
        ]);
        await removeSessions(parts, deleted, [matchKey(id)]);
      }),
  } satisfies Partial<Store>;
}
