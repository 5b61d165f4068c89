import { isByUser, type Match, type PlannedDate } from '../records/match';
import { withChatEdits } from './chatEdits';
import { withFactEdits } from './facts';

/** Both notes, without repeating a line. */
export function joinNotes(mine: string, other: string): string {
  if (other.includes(mine)) return other;
  const lines = new Set(mine.split('\n').map(line => line.trim()));
  const added = other.split('\n').filter(line => line.trim() && !lines.has(line.trim()));
  return mine.includes(other) ? mine : [mine, ...added].join('\n');
}

const union = (a: string[], b: string[]) => [...new Set([...a, ...b])];
const describe = ({ day, time, place }: PlannedDate) =>
  ['Date:', day, time, place].filter(Boolean).join(' ');

/** Adds what the user wrote under `from` to `into`, which already has its sessions. */
export function combineMatches(into: Match, from: Match): Match {
  // A match holds one date, so the earlier of two goes into the notes.
  const [date = null, earlier] = [into.date, from.date]
    .filter(one => one !== null)
    .sort((a, b) => b.day.localeCompare(a.day));
  const dateNote = earlier && date && describe(earlier) !== describe(date) ? describe(earlier) : '';
  const typed = [into.profile, from.profile].flatMap(one => (one && isByUser(one) ? one : []));
  return {
    ...into,
    ...withChatEdits(into, from, false),
    facts: withFactEdits(into.facts, from.facts, false),
    app: into.app || from.app,
    notes: [into.notes, from.notes, dateNote].reduce(joinNotes),
    date,
    dateHelp: {
      ideas: union(into.dateHelp.ideas, from.dateHelp.ideas),
      questions: union(into.dateHelp.questions, from.dateHelp.questions),
    },
    profile: typed[0]
      ? { ...typed[0], text: typed.map(one => one.text).reduce(joinNotes) }
      : into.profile,
    chatAt: (from.chatAt ?? '') > (into.chatAt ?? '') ? from.chatAt : into.chatAt,
    archived: into.archived && from.archived,
    underage: into.underage || from.underage,
    madeByApp: into.madeByApp && from.madeByApp,
  };
}
