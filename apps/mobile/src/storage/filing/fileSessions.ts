import type { Pace } from '../pace';
import { oldestFirst } from '../records/fields';
import { isByUser, type Match } from '../records/match';
import { type Session, wordingOf } from '../records/session';
import { isEqual } from '../records/stamps';
import { fileFacts, withoutSources } from './facts';
import { fileMessages, isSent } from './fileMessages';
import { type OpenChat, openChat, type Placed } from './openChat';
import { hashOf, lineOf, type Reading, readingsOf } from './readings';

interface Filing {
  /** Sessions that are new to the match, or have changed. */
  file: readonly Session[];
  /** The IDs of sessions that have left it. */
  unfile: readonly string[];
  /** A session as it will be once this is stored. */
  sessionOf(id: string): Session | undefined;
  /** When new lines arrived, if not when their session was made. */
  at?: string;
  pace: Pace;
}

const sentIn = (session: Session) =>
  session.suggestions.filter(line => line.sent).map(line => wordingOf(session, line));
const profileIn = (session?: Session) =>
  (session?.kind === 'opener' && session.profileText) || null;

/** Whether two versions of a session give their match the same. */
export function filesAlike(a: Session | undefined, b: Session | undefined): boolean {
  const partOf = (of: Session) => [
    of.matchId,
    of.theirName,
    of.messages,
    sentIn(of),
    of.facts,
    profileIn(of),
  ];
  return a === b || (!!a && !!b && isEqual(partOf(a), partOf(b)));
}

/** Whether an earlier session had already shown what follows `line`, so that a reply comes later. */
function hadMovedOn(chat: OpenChat, line: Placed, session: Session): boolean {
  const next = chat.lineAfter(line);
  return (next ? readingsOf(next.row) : []).some(({ source, basis }) => {
    const other = chat.filed.get(source);
    return basis !== 'sent' && other && oldestFirst(other, session) < 0;
  });
}

function fileChat(chat: OpenChat, session: Session, { sessionOf }: Filing) {
  const { id, roundId, createdAt, theirName } = session;
  const wasCopiedFrom = (other: string) =>
    !!sessionOf(other)?.suggestions.some(line => line.copied);
  const { last } = fileMessages(chat, session, wasCopiedFrom);

  const sent = new Set(sentIn(session));
  let before: Placed | undefined;
  const own = chat.heldBy(id);
  for (const [index, held] of own.entries()) {
    if (!isSent(held)) continue;
    const isInPlace = own.slice(index).every(isSent);
    if (isInPlace && sent.delete(held.reading.text)) continue;
    before = chat.lineAfter(held.line);
    chat.release(held);
  }
  const rows = [...sent]
    .map((text): Reading => ({ sender: 'me', text, source: id, basis: 'sent' }))
    .filter(reading => !chat.removed.has(id + hashOf(reading)))
    .map(reading => lineOf([reading]));
  if (rows.length > 0 && last && !hadMovedOn(chat, last, session)) {
    // The last message leads the part only to give the sent line its place.
    chat.add([{ ...last.row, sources: [] }, ...rows], { anchor: { line: last, index: 0 } });
  } else if (rows.length > 0) {
    chat.add(rows, { before: before ?? chat.firstLaterThan(session) });
  }

  if (!chat.filed.has(id)) chat.rounds.set(roundId, id);
  chat.filed.set(id, { id, roundId, createdAt, ...(theirName && { theirName }) });
}

function newestProfile(match: Match, { file, unfile, sessionOf }: Filing): Match['profile'] {
  const { profile } = match;
  const source = profile?.sources[0] ?? '';
  const mayChange =
    unfile.includes(source) || file.some(one => one.id === source || profileIn(one));
  if (isByUser(profile) || !mayChange) return profile;
  const newest = match.filed
    .filter(({ id }) => profileIn(sessionOf(id)))
    .sort(oldestFirst)
    .at(-1);
  const text = newest && profileIn(sessionOf(newest.id));
  return text ? { text, sources: [newest.id] } : null;
}

// Opening a chat reads every line, so it is kept open for the match's next round.
const openChats = new WeakMap<Match['filed'], { chat: OpenChat; lines: Match['chat'] }>();

/** Brings a match's chat, facts and profile into line with sessions that came, changed or went. */
export async function fileSessions(match: Match, filing: Filing): Promise<Match> {
  const { unfile, sessionOf, pace } = filing;
  if (filing.file.length + unfile.length === 0) return match;
  const kept = openChats.get(match.filed);
  const chat = kept?.lines === match.chat ? kept.chat : openChat(match);
  openChats.delete(match.filed);

  const [file, oldEnd] = [new Set(filing.file), chat.lastLine()];
  const leftRounds = new Set(unfile.flatMap(id => chat.filed.get(id)?.roundId ?? []));
  for (const id of unfile) {
    chat.heldBy(id).reverse().forEach(chat.release);
    chat.filed.delete(id);
    await pace();
  }
  // An attempt that one of them had replaced counts again.
  for (const { id, roundId } of leftRounds.size > 0 ? chat.filed.values() : []) {
    const session = leftRounds.has(roundId ?? '') && sessionOf(id);
    if (!session) continue;
    chat.filed.delete(id);
    file.add(session);
  }

  let { chatAt } = match;
  if (chat.lastLine() !== oldEnd) {
    const source = chat.lastLine()?.row.sources[0];
    chatAt = source ? (chat.filed.get(source)?.createdAt ?? chatAt) : null;
  }
  let [facts, endedAt] = [withoutSources(match.facts, unfile), ''];
  for (const session of [...file].sort(oldestFirst)) {
    const [end, isKnown] = [chat.lastLine(), chat.filed.has(session.id)];
    fileChat(chat, session, filing);
    if (chat.lastLine() !== end) endedAt = filing.at ?? session.createdAt;
    if (isKnown || session.facts.length > 0) facts = fileFacts(facts, session, chat.removed);
    await pace();
  }

  const [lines, filed] = [chat.lines(), [...chat.filed.values()]];
  const isUnchanged =
    lines.length === match.chat.length && lines.every((line, at) => line === match.chat[at]);
  const next = { ...match, chat: isUnchanged ? match.chat : lines, filed, facts, chatAt };
  if (lines.length > match.chat.length) {
    next.archived = false;
    if (endedAt > (chatAt ?? '')) next.chatAt = endedAt;
  }
  if (filed.length === 0) next.dateHelp = { ideas: [], questions: [] };
  if (file.size === 1) openChats.set(filed, { chat, lines: next.chat });
  return { ...next, profile: newestProfile(next, filing) };
}
