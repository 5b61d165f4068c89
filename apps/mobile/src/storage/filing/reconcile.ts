import type { Pace } from '../pace';
import type { Entry } from '../records/entries';
import { oldestFirst } from '../records/fields';
import type { Match } from '../records/match';
import type { Session } from '../records/session';
import { fileSessions } from './fileSessions';
import { isIdentical } from './readings';

interface Options {
  /** Whether a filed session differs from the version that was filed. */
  hasChanged?(session: Session): boolean;
  /** Whether a session that is not among the given ones may still exist, damaged or unread. */
  mayExist(id: string): boolean;
  pace: Pace;
}

/** Format 1 had no `basedOn`: an input that began with the message last answered repeated it. */
function withBase({ record, mayRepeat }: Entry<'session'>, previous?: Session): Session {
  const [first, answered] = [record.messages[0], previous?.messages.at(-1)];
  if (!mayRepeat || !previous || !first || !answered || !isIdentical(first, answered))
    return record;
  return { ...record, basedOn: previous.id };
}

/** The match, holding exactly these sessions. It is the same object if it already does. */
export function reconcile(match: Match, sessions: readonly Entry<'session'>[], options: Options) {
  const { hasChanged, mayExist, pace } = options;
  const byId = new Map(sessions.map(({ record }) => [record.id, record]));
  const filed = new Set(match.filed.map(({ id }) => id));
  const due = sessions
    .filter(({ record }) => !filed.has(record.id) || hasChanged?.(record))
    .sort((a, b) => oldestFirst(a.record, b.record));
  return fileSessions(match, {
    file: due.map((entry, at) => withBase(entry, due[at - 1]?.record)),
    unfile: [...filed].filter(id => !byId.has(id) && !mayExist(id)),
    sessionOf: id => byId.get(id),
    pace,
  });
}
