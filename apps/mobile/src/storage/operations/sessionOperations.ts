import { withImageFiles } from '../disk/keptImages';
import { sessionKey } from '../keys';
import { checked, type Entry } from '../records/entries';
import { withoutNotes } from '../records/match';
import type { Screenshot, Session } from '../records/session';
import { stamped } from '../records/stamps';
import type { Store } from '../store';
import { currentMatchId, matchWrites } from './matchLinks';
import type { StoreParts } from './storeParts';

export const filesOf = (sessions: readonly Session[]) =>
  sessions.flatMap(session => session.imageFiles.flat());

/** Removes sessions and their part of each match, then their images. */
export async function removeSessions(parts: StoreParts, sessions: Session[]) {
  const matches = await matchWrites(
    parts,
    sessions.map(before => ({ before }))
  );
  await parts.writer.erase([...sessions.map(({ id }) => sessionKey(id)), ...matches]);
  await parts.images.discard(filesOf(sessions));
}

export function sessionOperations(parts: StoreParts) {
  const { mirror, reader, writer, images, inTurn, now } = parts;

  async function find(id: string) {
    await reader.find(sessionKey(id));
    return mirror.session(id);
  }

  async function put(entry: Entry<'session'>, before?: Session) {
    const after = { ...entry.record, matchId: await currentMatchId(parts, entry.record.matchId) };
    const left = before?.matchId !== after.matchId && mirror.match(before?.matchId ?? '');
    if (left) after.context = withoutNotes(after.context, left.record);
    await writer.commit([
      { ...entry, record: after },
      ...(await matchWrites(parts, [{ before, after }])),
    ]);
  }

  async function add(given: Session, screenshots: readonly Screenshot[]) {
    // Checked before its ID becomes part of a file name.
    const { record } = checked({
      type: 'session',
      record: { ...given, updatedAt: now().toISOString() },
    });
    // A repeated save must not undo what has happened to the session since.
    if (!(await find(record.id))) {
      const kept = mirror.settings().keepScreenshots ? screenshots : [];
      await images.saveWith(async attach =>
        put({ type: 'session', record: await attach(record, kept) })
      );
    }
    return mirror.session(record.id)?.record as Session;
  }

  return {
    createSession: (session, screenshots) => inTurn(() => add(session, screenshots)),

    updateSession: (id, change) =>
      inTurn(async () => {
        const entry = await find(id);
        if (!entry) return null;
        const changed = change(entry.record);
        if (changed === entry.record) return changed;
        const record = withImageFiles({ ...changed, id }, entry.record.imageFiles);
        await put(stamped(entry, record, now()), entry.record);
        return mirror.session(id)?.record ?? null;
      }),

    deleteSession: id =>
      inTurn(async () => {
        const entry = await find(id);
        if (entry) await removeSessions(parts, [entry.record]);
      }),

    readScreenshots: images.read,

    deleteScreenshots: () =>
      inTurn(async () => {
        await reader.readAll();
        const owners = mirror
          .entries('session')
          .filter(({ record }) => record.imageFiles.length > 0);
        await writer.commit(
          owners.map(entry => ({ ...entry, record: withImageFiles(entry.record, []) }))
        );
        await images.removeAll();
      }),
  } satisfies Partial<Store>;
}
