import { millisecondsInDay } from 'date-fns/constants';

import { blankProfile, type Profile } from './coaching';
import type { Entry } from './entries';
import { ANY_SESSION, type Match, matchSchema } from './match';
import type { Settings } from './settings';

function isSpared({ type, record }: Entry): boolean {
  if (type === 'session') return record.suggestions.some(line => line.favourite);
  return type === 'match' && record.filed.length > 0;
}

/** Whether auto-delete is due to take this record, or all of it that does not last. */
export function isExpired(entry: Entry, { autoDeleteDays }: Settings, now: Date): boolean {
  if (autoDeleteDays === null) return false;
  const changedAt = 'updatedAt' in entry.record ? Date.parse(entry.record.updatedAt) : 0;
  const dateAt =
    entry.type === 'match' && entry.record.date ? Date.parse(entry.record.date.day) : 0;
  const since = Math.max(changedAt, dateAt, entry.keptAt ?? 0) || now.getTime();
  return now.getTime() - since >= autoDeleteDays * millisecondsInDay && !isSpared(entry);
}

export function lastingPartOfMatch(match: Match): Match {
  const { id, name, app, notes, underage, archived, createdAt, updatedAt } = match;
  const lasting = { id, name, app, notes, underage, archived, createdAt, updatedAt };
  const removedLines = match.removedLines.filter(({ source }) => source === ANY_SESSION);
  return matchSchema.parse({ ...lasting, removedLines });
}

export const lastingPartOfProfile = ({ app, entries, updatedAt }: Profile): Profile => ({
  ...blankProfile(app),
  entries: entries.flatMap(({ id, prompt, text }) =>
    text ? { id, prompt, text, advice: null } : []
  ),
  updatedAt,
});
