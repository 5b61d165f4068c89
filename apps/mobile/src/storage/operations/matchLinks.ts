import type { Write } from '../disk/recordWriter';
import { filesAlike, fileSessions } from '../filing/fileSessions';
import { reconcile } from '../filing/reconcile';
import { draftKey, matchKey, sessionKey } from '../keys';
import type { Entry } from '../records/entries';
import { isAbandoned } from '../records/match';
import type { Session } from '../records/session';
import type { StoreParts } from './storeParts';

// Everything here must be called in turn.

/** Whether a session that the mirror lacks is damaged or unread, and not gone. */
export function mayExist({ mirror, reader }: StoreParts, id: string): boolean {
  const slot = mirror.get(sessionKey(id));
  return slot ? slot.type === 'damaged' : !reader.isComplete();
}

/**
 * A match, whole and in agreement with its sessions. The first call after a launch checks that,
 * which is also how a match from format 1 gets its chat.
 */
export async function findMatch(parts: StoreParts, id: string) {
  const { mirror, reader, writer, reconciled, pace } = parts;
  await reader.readAll().catch(error => {
    // An unreadable row elsewhere must not stop work on this match.
    if (!reader.isListed() || !mirror.get(matchKey(id)) || mirror.match(id)?.partial) throw error;
  });
  const entry = mirror.match(id);
  if (!entry || reconciled.has(id)) return entry;

  const isComplete = reader.isComplete();
  const sessions = mirror.sessionsOf(id).flatMap(session => mirror.session(session.id) ?? []);
  const options = { mayExist: (other: string) => mayExist(parts, other), pace };
  const record = await reconcile(entry.record, sessions, options);
  if (record !== entry.record) await writer.storeOrHold([{ ...entry, record }]);
  if (isComplete) reconciled.add(id);
  return mirror.match(id);
}

/** The match that `id` stands for now. A damaged one has not gone: an import may restore it. */
export async function currentMatchId(parts: StoreParts, id: string | null): Promise<string | null> {
  if (id === null || (await parts.reader.find(matchKey(id))).type !== 'absent') return id;
  const successor = parts.successors.get(id);
  return successor ? currentMatchId(parts, successor) : null;
}

export const matchRemoval = ({ mirror }: StoreParts, id: string) => [
  ...mirror.pageKeysOf(id),
  matchKey(id),
];

export const movedDrafts = ({ mirror }: StoreParts, fromId: string, matchId: string | null) =>
  mirror.draftsFor(fromId).map((draft): Entry => ({
    ...mirror.entry('draft', draftKey(draft.kind)),
    type: 'draft',
    record: { ...draft, matchId },
  }));

interface SessionChange {
  before?: Session;
  after?: Session;
}

/** What must be written to matches together with these changes to their sessions. */
export async function matchWrites(parts: StoreParts, all: SessionChange[]): Promise<Write[]> {
  const changes = all.filter(({ before, after }) => !filesAlike(before, after));
  const latest = new Map(changes.map(({ before, after }) => [(after ?? before)?.id, after]));
  const sessionOf = (id: string) =>
    latest.has(id) ? latest.get(id) : parts.mirror.session(id)?.record;
  const isMove = changes.some(({ before, after }) => before && before.matchId !== after?.matchId);
  const writes: Write[] = [];

  for (const id of new Set(
    changes.flatMap(({ before, after }) => [before?.matchId, after?.matchId])
  )) {
    const entry = id && (await findMatch(parts, id));
    if (!entry) continue;
    const left = changes.filter(({ after }) => after?.matchId !== id);
    const match = await fileSessions(entry.record, {
      file: changes.flatMap(({ after }) => (after?.matchId === id ? after : [])),
      unfile: left.flatMap(({ before }) => (before?.matchId === id ? before.id : [])),
      at: isMove ? undefined : parts.now().toISOString(),
      sessionOf,
      pace: parts.pace,
    });
    const isDeleted = ({ source }: { source: string }) => latest.has(source) && !latest.get(source);
    const { removedLines } = match;
    const record = removedLines.some(isDeleted)
      ? { ...match, removedLines: removedLines.filter(mark => !isDeleted(mark)) }
      : match;
    if (isAbandoned(record))
      writes.push(...movedDrafts(parts, id, null), ...matchRemoval(parts, id));
    else writes.push({ ...entry, record });
  }
  return writes;
}
