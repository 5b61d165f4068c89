import type { Write } from '../disk/recordWriter';
import { filesAlike } from '../filing/fileSessions';
import { reconcile } from '../filing/reconcile';
import { matchKey, sessionKey } from '../keys';
import { findMatch, matchRemoval, mayExist, movedDrafts } from '../operations/matchLinks';
import type { StoreParts } from '../operations/storeParts';
import { type Entry, keyOf } from '../records/entries';
import { isExpired } from '../records/expiry';
import { isAbandoned } from '../records/match';
import { isEqual } from '../records/stamps';
import type { ExportFile } from './exportFile';
import { type Form, mergeForm } from './mergeForms';
import { mergeMatch } from './mergeMatch';
import { mergeSession } from './mergeSession';

type SessionEntry = Entry<'session'>;

/**
 * What an import must write, in groups that each need one transaction. A match goes with the
 * sessions whose messages changed. Any other difference between the two is mended at launch.
 */
export async function planImport(parts: StoreParts, file: ExportFile, gainsImages: Set<string>) {
  const { mirror, now, pace } = parts;
  const groups: Write[][] = [];
  const abandoned = new Set<string>();
  const isDue = (entry: Entry) => isExpired(entry, mirror.settings(), now());

  function linked<Given extends Entry<'session' | 'draft'>>(entry: Given): Given {
    const id = entry.record.matchId ?? '';
    const slot = file.entries.get(matchKey(id)) ?? mirror.get(matchKey(id));
    if (!id || (slot && slot.type !== 'absent' && !abandoned.has(id))) return entry;
    return { ...entry, record: { ...entry.record, matchId: null } };
  }

  const changed = new Map<string, SessionEntry>();
  for (const theirs of file.entries.values()) {
    if (theirs.type !== 'session') continue;
    const { id } = theirs.record;
    const mine = mirror.session(id);
    const merged = mine ? mergeSession(mine, linked(theirs)) : linked(theirs);
    if (merged !== mine || gainsImages.has(id) || isDue(merged)) changed.set(id, merged);
    await pace();
  }

  const byMatch = new Map<string, SessionEntry[]>(mirror.matches().map(({ id }) => [id, []]));
  for (const { type, record } of file.entries.values())
    if (type === 'match') byMatch.set(record.id, []);
  const unchanged = mirror.entries('session').filter(({ record }) => !changed.has(record.id));
  for (const entry of [...unchanged, ...changed.values()])
    byMatch.get(entry.record.matchId ?? '')?.push(entry);

  for (const [id, sessions] of byMatch) {
    await pace();
    const mine = await findMatch(parts, id);
    const theirs = file.entries.get(matchKey(id)) as Entry<'match'> | undefined;
    const base = (mine ?? theirs) as Entry<'match'>;
    const refiled: SessionEntry[] = [];
    for (const entry of sessions) {
      const filed = (mine ? mirror : file.entries).get(sessionKey(entry.record.id));
      if (filed?.type === 'session' && !filesAlike(filed.record, entry.record)) refiled.push(entry);
    }
    const refiledIds = new Set(refiled.map(({ record }) => record.id));
    const record = await reconcile(base.record, sessions, {
      hasChanged: session => refiledIds.has(session.id),
      mayExist: other => mayExist(parts, other),
      pace,
    });
    const filed = record === base.record ? base : { ...base, record };
    const merged = mine && theirs ? mergeMatch(filed, theirs) : filed;
    if (filed !== base && isAbandoned(merged.record)) abandoned.add(id);
    else if (merged !== mine) {
      groups.push([merged, ...refiled.filter(entry => changed.delete(entry.record.id))]);
    }
  }
  for (const entry of changed.values()) groups.push([entry]);
  for (const id of abandoned) {
    if (mirror.match(id))
      groups.push([...movedDrafts(parts, id, null), ...matchRemoval(parts, id)]);
  }

  for (const entry of file.entries.values()) {
    if (entry.type !== 'draft' && entry.type !== 'practice' && entry.type !== 'profile') continue;
    const theirs = entry.type === 'draft' ? linked(entry) : entry;
    const mine: Form | undefined = mirror.entry(theirs.type, keyOf(theirs));
    const merged = mine ? mergeForm(mine, theirs) : theirs;
    if (!isEqual(mine?.record, merged.record)) groups.push([merged]);
  }
  return groups;
}
