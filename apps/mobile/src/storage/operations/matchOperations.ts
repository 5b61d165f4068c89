import { removedBy } from '../filing/chatEdits';
import { combineMatches } from '../filing/combineMatches';
import { concealRemoved, removedFacts } from '../filing/facts';
import { fileSessions } from '../filing/fileSessions';
import { isIdentical } from '../filing/readings';
import { draftKey, sessionKey } from '../keys';
import type { Entry } from '../records/entries';
import { BY_USER, isByUser, type Match, matchSchema } from '../records/match';
import type { Draft, Session } from '../records/session';
import { stamped } from '../records/stamps';
import type { Store } from '../store';
import { findMatch, matchRemoval, movedDrafts } from './matchLinks';
import { filesOf } from './sessionOperations';
import type { StoreParts } from './storeParts';

/** A match that the user changed, with the fields that the store keeps brought up to date. */
function afterEdit(before: Match, changed: Match, now: Date): Match {
  const { id, createdAt, filed } = before;
  const forgotten = removedFacts(before.facts, changed.facts);
  const removedLines =
    forgotten.length > 0 ? [...before.removedLines, ...forgotten] : before.removedLines;
  const facts = forgotten.length > 0 ? concealRemoved(before.facts, changed.facts) : changed.facts;
  const match = { ...changed, id, createdAt, filed, removedLines, facts };
  if (match.chat === before.chat) return match;

  match.removedLines = removedBy({ chat: before.chat, removedLines }, match.chat);
  const [oldEnd, end] = [before.chat.at(-1), match.chat.at(-1)];
  if (!end) return { ...match, chatAt: null };
  if (match.chat.length <= before.chat.length) return match;
  const isNewEnd = isByUser(end) && !(oldEnd && isIdentical(oldEnd, end));
  if (isNewEnd && match.chatAt === before.chatAt) match.chatAt = now.toISOString();
  return { ...match, archived: match.archived && !before.archived };
}

export function matchOperations(parts: StoreParts) {
  const { mirror, reader, writer, images, successors, inTurn, now, newId, pace } = parts;

  // Not a change by the user, so it does not restart auto-delete's clock.
  const moved =
    (matchId: string | null) =>
    (session: Session): Entry => ({
      ...mirror.session(session.id),
      type: 'session',
      record: { ...session, matchId },
    });

  return {
    createMatch: ({ name, app = '', notes = '', madeByApp, underage }) =>
      inTurn(async () => {
        const [id, createdAt] = [newId(), now().toISOString()];
        const fields = { id, name, app, notes, madeByApp, underage, createdAt };
        const record = matchSchema.parse({ ...fields, updatedAt: createdAt });
        await writer.commit([{ type: 'match', record }]);
        return mirror.match(id)?.record as Match;
      }),

    updateMatch: (id, change) =>
      inTurn(async () => {
        const entry = await findMatch(parts, id);
        if (!entry) return null;
        const changed = change(entry.record);
        if (changed === entry.record) return changed;
        await writer.commit([stamped(entry, afterEdit(entry.record, changed, now()), now())]);
        return mirror.match(id)?.record ?? null;
      }),

    mergeMatches: (fromId, intoId) =>
      inTurn(async () => {
        await reader.readAll();
        const [from, into] = [await findMatch(parts, fromId), await findMatch(parts, intoId)];
        if (!from || !into || fromId === intoId) return;
        const sessions = mirror.sessionsOf(fromId);
        const sessionOf = (id: string) => mirror.session(id)?.record;
        const filed = await fileSessions(into.record, {
          file: sessions,
          unfile: [],
          sessionOf,
          pace,
        });
        // Removing a line of one's own from one chat says nothing of the other's lines.
        const removedLines = from.record.removedLines.filter(({ source }) => source !== BY_USER);
        await writer.commit([
          stamped(into, combineMatches(filed, { ...from.record, removedLines }), now()),
          ...sessions.map(moved(intoId)),
          ...movedDrafts(parts, fromId, intoId),
          ...matchRemoval(parts, fromId),
        ]);
        successors.set(fromId, intoId).delete(intoId);
      }),

    deleteMatch: (id, sessions) =>
      inTurn(async () => {
        await reader.readAll();
        if (!mirror.match(id)) return;
        const theirs = mirror.sessionsOf(id);
        // A form whose chat was recognised as theirs names no match, but shares a session's round.
        const isTheirs = ({ matchId, roundId }: Draft) =>
          matchId === id || theirs.some(session => roundId && session.roundId === roundId);
        const drafts = Object.values(mirror.state.getState().drafts).filter(isTheirs);
        const keys = [...drafts.map(({ kind }) => draftKey(kind)), ...matchRemoval(parts, id)];
        if (sessions === 'keep') {
          await writer.commit([...theirs.map(moved(null)), ...keys]);
        } else {
          await writer.erase([...theirs.map(session => sessionKey(session.id)), ...keys]);
          await images.discard(filesOf(theirs));
        }
        successors.set(id, null);
      }),
  } satisfies Partial<Store>;
}
