import { isSameMessage, type Message } from '@wingline/contracts';

import { BY_USER, type ChatLine, isByUser, type Match } from '../records/match';
import { isEqual } from '../records/stamps';
import { hashOf, isIdentical, lineOf, messageOf, readingsOf } from './readings';

type Row = Message & Partial<ChatLine>;
type Chat = Pick<Match, 'chat' | 'removedLines'>;

const ownLine = (message: Message): ChatLine => ({ ...messageOf(message), sources: [BY_USER] });

/** The line that each row was made from: one with its sources, and as like it as can be. */
function findOrigins(chat: readonly ChatLine[], rows: readonly Row[]): (ChatLine | undefined)[] {
  const unclaimed = new Map<string, ChatLine[]>();
  for (const line of chat) {
    const key = line.sources.join();
    if (!unclaimed.get(key)?.push(line)) unclaimed.set(key, [line]);
  }
  const origins: (ChatLine | undefined)[] = [];
  const tests: ((line: ChatLine, row: Row) => boolean)[] = [
    (line, row) => line.sources === row.sources,
    isIdentical,
    (line, row) => isSameMessage(line.text, row.text),
    () => true,
  ];
  for (const test of tests) {
    rows.forEach((row, index) => {
      const lines = origins[index] ? [] : (unclaimed.get(row.sources?.join() ?? '') ?? []);
      const at = lines.findIndex(line => test(line, row));
      if (at >= 0) [origins[index]] = lines.splice(at, 1);
    });
  }
  return origins;
}

/** The chat as the user left it. Rows carry their line's fields, and a row without any is new. */
export function editChat(chat: ChatLine[], rows: Row[]): ChatLine[] {
  const origins = findOrigins(chat, rows);
  const kept = new Set(origins);
  const afterRemoved = new Set(chat.filter((_, at) => at > 0 && !kept.has(chat[at - 1])));
  return rows.map((row, index) => {
    const origin = origins[index];
    if (!origin) return ownLine(row);
    let line = origin;
    if (!isIdentical(origin, row)) {
      const isOwn = origin.sources.every(source => source === BY_USER);
      line = isOwn ? ownLine(row) : lineOf(readingsOf(origin), row);
    }
    const gapBefore = origin.gapBefore || afterRemoved.has(origin);
    return gapBefore && !line.gapBefore ? { ...line, gapBefore } : line;
  });
}

const marksOf = (line: ChatLine) =>
  readingsOf(line).map(reading => ({ source: reading.source, hash: hashOf(reading) }));
const nameOf = ({ source, hash }: Match['removedLines'][number]) => source + hash;

/** `removedLines`, with the lines that an edit to `chat` has taken out. */
export function removedBy(before: Chat, chat: readonly ChatLine[]): Match['removedLines'] {
  const [old, current] = [new Set(before.chat), new Set(chat)];
  const remade = chat
    .filter(line => !old.has(line))
    .flatMap(marksOf)
    .map(nameOf);
  const gone = before.chat
    .filter(line => !current.has(line))
    .flatMap(marksOf)
    .filter(mark => {
      const at = remade.indexOf(nameOf(mark));
      if (at >= 0) remade.splice(at, 1);
      return at < 0;
    });
  return gone.length > 0 ? [...before.removedLines, ...gone] : before.removedLines;
}

/** Names each reading of each line, in a way that holds in any copy of the chat. */
function nameLines(chat: readonly ChatLine[]): string[][] {
  const seen = new Map<string, number>();
  return chat.map(line =>
    marksOf(line)
      .map(nameOf)
      .map(name => {
        seen.set(name, (seen.get(name) ?? 0) + 1);
        return `${name} ${seen.get(name)}`;
      })
  );
}

/** Carries over the lines that the user added, changed or removed in another copy of the chat. */
export function withChatEdits(mine: Chat, other: Chat, isNewer: boolean): Chat {
  const known = new Set(mine.removedLines.map(nameOf));
  const removals = other.removedLines.filter(mark => !known.has(nameOf(mark)));
  const { chat, removedLines } = mine;
  if (removals.length === 0 && !other.chat.some(line => line.edited || isByUser(line))) {
    return { chat, removedLines };
  }

  const places = new Map(
    nameLines(chat).flatMap((names, at) => names.map(name => [name, at] as const))
  );
  const found = nameLines(other.chat).map(
    names => names.flatMap(name => places.get(name) ?? [])[0]
  );
  const [shared, removed] = [new Set(found), new Set(removals.map(nameOf))];
  const isRemoved = (line: ChatLine) => marksOf(line).some(mark => removed.has(nameOf(mark)));
  // Each line here, then the lines added after it. The first group is for those that precede all.
  const groups = [
    [],
    ...chat.map((line, at) => (!shared.has(at) && isRemoved(line) ? [] : [line])),
  ];

  let group = found.find(at => at !== undefined) ?? chat.length;
  other.chat.forEach((line, index) => {
    const at = found[index];
    const [twin] = groups[(at ?? group) + 1] ?? [];
    if (twin && at !== undefined) {
      group = at + 1;
      if (line.edited && (isNewer || !twin.edited))
        groups[group]?.splice(0, 1, { ...twin, ...lineOf(readingsOf(twin), line) });
    } else if (twin?.sender === line.sender && isSameMessage(twin.text, line.text)) {
      group += 1;
    } else if (isByUser(line) && !known.has(BY_USER + hashOf(line))) {
      groups[group]?.push(ownLine(line));
    }
  });
  return { chat: groups.flat(), removedLines: [...removedLines, ...removals] };
}

/** Makes the edit from `before` to `after` in a chat that may have gained or lost lines meanwhile. */
export function withEdit(chat: ChatLine[], before: ChatLine[], after: ChatLine[]): ChatLine[] {
  if (isEqual(chat, before)) return after;
  const removedLines = removedBy({ chat: before, removedLines: [] }, after);
  return withChatEdits({ chat, removedLines: [] }, { chat: after, removedLines }, true).chat;
}
