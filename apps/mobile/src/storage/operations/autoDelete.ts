import type { Write } from '../disk/recordWriter';
import { chunksOf } from '../pace';
import { type Entry, keyOf } from '../records/entries';
import { isExpired, lastingPartOfMatch, lastingPartOfProfile } from '../records/expiry';
import { isEqual } from '../records/stamps';
import { findMatch, matchRemoval, movedDrafts } from './matchLinks';
import { removeSessions } from './sessionOperations';
import type { StoreParts } from './storeParts';

const SESSIONS_PER_TURN = 100;

const cutTo = <Given extends Entry>(entry: Given, record: Given['record']): Write[] =>
  isEqual(entry.record, record) ? [] : [{ ...entry, record } as Entry];

export async function deleteExpired(parts: StoreParts): Promise<void> {
  const { mirror, reader, writer, inTurn, now, pace } = parts;
  const isDue = <Given extends Entry>(entry?: Given): entry is Given =>
    !!entry && isExpired(entry, mirror.settings(), now());
  const erase = (writes: Write[]) => (writes.length > 0 ? writer.erase(writes) : Promise.resolve());

  function expireForm(entry: Entry<'draft' | 'practice' | 'profile'>): Write[] {
    // A draft from format 1 has no time, so its period starts now.
    if (entry.type === 'draft' && !entry.keptAt) return [{ ...entry, keptAt: now().getTime() }];
    if (!isExpired(entry, mirror.settings(), now())) return [];
    return entry.type === 'profile'
      ? cutTo(entry, lastingPartOfProfile(entry.record))
      : [keyOf(entry)];
  }

  async function expireMatch(id: string): Promise<Write[]> {
    const entry = await findMatch(parts, id);
    if (!isDue(entry)) return [];
    if (entry.record.madeByApp)
      return [...movedDrafts(parts, id, null), ...matchRemoval(parts, id)];
    return cutTo(entry, lastingPartOfMatch(entry.record));
  }

  // Asked in turn, so that a change of setting still in the queue counts.
  if (await inTurn(async () => mirror.settings().autoDeleteDays === null)) return;
  await reader.readAll();
  const due = mirror.sessions().filter(({ id }) => isDue(mirror.session(id)));
  for (const chunk of chunksOf(due, SESSIONS_PER_TURN)) {
    await pace();
    // Other writes run between chunks, and one may star a session that was due.
    await inTurn(() => {
      const stillDue = chunk.map(({ id }) => mirror.session(id)).filter(isDue);
      return removeSessions(
        parts,
        stillDue.map(entry => entry.record)
      );
    });
  }
  await inTurn(() => erase(mirror.entries('draft', 'practice', 'profile').flatMap(expireForm)));
  for (const { id } of mirror.matches()) await inTurn(() => expireMatch(id).then(erase));
}
