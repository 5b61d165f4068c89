import hash from '@emotion/hash';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Entry } from './entries';
import type { Match } from './match';
import type { Session } from './session';

type Stamped = Entry<'session' | 'match'>;
type Fields = Record<string, unknown>;

/** The stamp that stands for every field without one: `updatedAt` before the first stamped change. */
const UNCHANGED_SINCE = '*';
const FORMER_NOTES_KEPT = 50;

export const isEqual = (a: unknown, b: unknown) => replaceEqualDeep(a, b) === a;

/** Stamped when a match's notes are replaced, so that an import knows an old copy of them. */
export const formerNotes = (notes: string) => `notes:${hash(notes)}`;

/** What two phones can change separately in a session, in the groups that change together. */
export function sessionFields(session: Session) {
  const { title, matchId, context, messages, transcript, profileText, sourceHash } = session;
  const { tone, goal, theirName, facts, dismissedCaution, pendingText, copiedLineId } = session;
  return {
    ...{ title, matchId, context, tone, goal, theirName, facts },
    ...{ dismissedCaution, pendingText, copiedLineId },
    input: { messages, transcript, profileText, sourceHash },
    sent: session.suggestions.find(line => line.sent)?.id,
  };
}

export function matchFields({ name, app, profile, date, dateHelp, archived, underage }: Match) {
  return { name, app, profile, date, dateHelp, archived, underage };
}

function fieldsOf({ type, record }: Stamped): Fields {
  if (type === 'match') return { ...matchFields(record), chat: record.chat, facts: record.facts };
  const fields: Fields = sessionFields(record);
  for (const { id, favourite, text } of record.suggestions) {
    Object.assign(fields, { [`${id}:favourite`]: favourite, [`${id}:text`]: text });
  }
  return fields;
}

/** The entry after a change by the user, with the time on the record and on each changed field. */
export function stamped<Given extends Stamped>(entry: Given, record: Given['record'], now: Date) {
  const next: Given = { ...entry, record: { ...record, updatedAt: now.toISOString() } };
  const [before, after] = [fieldsOf(entry), fieldsOf(next)];
  const earlier = Object.entries(entry.stamps ?? {});
  const stamps: Record<string, number> = Object.fromEntries([
    [UNCHANGED_SINCE, Date.parse(entry.record.updatedAt)],
    ...earlier.filter(([name]) => name in after || name === UNCHANGED_SINCE),
    ...earlier.filter(([name]) => name.startsWith('notes:')).slice(-FORMER_NOTES_KEPT),
  ]);
  for (const name of Object.keys(after)) {
    if (!(name in before) || isEqual(before[name], after[name])) continue;
    // Later than the last even if the clock was set back.
    stamps[name] = Math.max(now.getTime(), (stamps[name] ?? 0) + 1);
  }
  if ('notes' in entry.record && 'notes' in record && entry.record.notes !== record.notes) {
    stamps[formerNotes(entry.record.notes)] = now.getTime();
  }
  return { ...next, stamps };
}

const isEmpty = (value: unknown): boolean =>
  typeof value === 'object' && value !== null ? Object.values(value).every(isEmpty) : !value;

/** Chooses, field by field, between this phone's copy of a record and another. */
export function compareCopies(mine: Stamped, theirs: Stamped) {
  const updated = ({ record }: Stamped) => Date.parse(record.updatedAt);
  const since = (entry: Stamped) => entry.stamps?.[UNCHANGED_SINCE] ?? updated(entry);
  /** Above 0 if their field changed later, below if ours did, and 0 if the stamps cannot tell. */
  const lead = (name: string) => (theirs.stamps?.[name] ?? 0) - (mine.stamps?.[name] ?? 0);
  const recordLead = since(theirs) - since(mine) || updated(theirs) - updated(mine);

  /** The later change. Failing that, something rather than nothing, then the newer record. */
  function pick<Value>(name: string, ours: Value, other: Value): Value {
    const fuller = Number(isEmpty(ours)) - Number(isEmpty(other));
    return (lead(name) || fuller || recordLead) > 0 ? other : ours;
  }

  const stamps = { ...mine.stamps };
  for (const [name, time] of Object.entries(theirs.stamps ?? {})) {
    if (lead(name) > 0) stamps[name] = time;
  }
  return {
    lead,
    pick,
    pickEach: <Group extends Fields>(ours: Group, other: Group) =>
      Object.fromEntries(
        Object.keys(ours).map(name => [name, pick(name, ours[name], other[name])])
      ) as Group,
    stamps: { ...stamps, [UNCHANGED_SINCE]: Math.max(since(mine), since(theirs)) },
    updatedAt: (updated(theirs) > updated(mine) ? theirs : mine).record.updatedAt,
  };
}
