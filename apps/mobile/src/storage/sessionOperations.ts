import { withImageFiles } from './keptImages';
import { sessionKey } from './keys';
import { hasLostMatch, unassigned } from './matchLinks';
import { type Screenshot, type Session, sessionSchema } from './records';
import type { Store } from './store';
import type { StoreParts } from './storeParts';

/** Removes the sessions, then `otherKeys`, then the sessions' images. */
export async function removeSessions(
  { writer, images }: StoreParts,
  sessions: Session[],
  otherKeys: string[] = []
) {
  await writer.remove([...sessions.map(session => sessionKey(session.id)), ...otherKeys]);
  await images.discard(sessions.flatMap(session => session.imageFiles.flat()));
}

export function sessionWrite(session: Session, now: Date) {
  return { type: 'session', record: { ...session, updatedAt: now.toISOString() } } as const;
}

export function sessionOperations(parts: StoreParts) {
  const { mirror, reader, writer, images, inTurn, now } = parts;

  async function find(id: string) {
    const slot = await reader.find(sessionKey(id));
    return slot.type === 'session' ? slot.record : null;
  }

  async function put(session: Session) {
    const linked = (await hasLostMatch(session, reader)) ? unassigned(session) : session;
    await writer.put([sessionWrite(linked, now())]);
  }

  async function add(given: Session, getScreenshots: () => Promise<readonly Screenshot[]>) {
    // Checked before its ID becomes part of a file name.
    const session = sessionSchema.parse(given);
    // A repeated save must not undo what has happened to the session since.
    if (!(await find(session.id))) {
      const screenshots = mirror.settings().keepScreenshots ? await getScreenshots() : [];
      await images.saveWith(async attach => put(await attach(session, screenshots)));
    }
    return (await find(session.id)) as Session;
  }

  return {
    createSession: (session, screenshots) => inTurn(() => add(session, async () => screenshots)),

    updateSession: (id, change) =>
      inTurn(async () => {
        const session = await find(id);
        if (!session) return null;
        const changed = change(session);
        if (changed !== session) await put(withImageFiles({ ...changed, id }, session.imageFiles));
        return find(id);
      }),

    branchSession: (id, branch) =>
      inTurn(async () => {
        const source = await find(id);
        return source && add(branch(source), () => images.read(source));
      }),

    deleteSession: id =>
      inTurn(async () => {
        const session = await find(id);
        if (session) await removeSessions(parts, [session]);
      }),

    readScreenshots: images.read,

    deleteScreenshots: () =>
      inTurn(async () => {
        await reader.readAll();
        const owners = mirror.sessions().filter(session => session.imageFiles.length > 0);
        await writer.put(owners.map(session => sessionWrite(withImageFiles(session, []), now())));
        await images.removeAll();
      }),
  } satisfies Partial<Store>;
}
