import { foldText, isSameMessage, overlapsClearly, type Message } from '@wingline/contracts';

import { wordingOf, type Match, type Session } from '../storage';

export type Recognition =
  /** The user said who it is, or its messages carry on a stored chat. */
  | { is: 'chosen' | 'continued'; matchId: string }
  | { is: 'new'; name: string }
  /** `differs` when it seems not to be the person that the user said. */
  | { is: 'unsure'; name: string | null; matchIds: string[]; differs: boolean }
  | { is: 'unknown' };

const wordsIn = (name: string): string[] => foldText(name).match(/[\p{L}\p{M}]+/gu) ?? [];

/** One name holds the other: "Sam" and "Tall Sam 🧗", or "Sam J" and "Sam Jones". */
export function namesAgree(a: string, b: string): boolean {
  const isWithin = (short: string[], long: string[]) =>
    short.length > 0 &&
    short.every((word, at) => long.some(other => other === word || (at > 0 && other[0] === word)));
  return a === b || isWithin(wordsIn(a), wordsIn(b)) || isWithin(wordsIn(b), wordsIn(a));
}

type Seen = Pick<Session, 'id' | 'matchId' | 'theirName' | 'messages'>;

const countTheirsIn = ({ chat }: Match, messages: readonly Message[]) =>
  messages.filter(
    ({ sender, text }) => sender === 'them' && chat.some(line => isSameMessage(line.text, text))
  ).length;

/** A line that was copied is probably in their chat by now, though the user has yet to say so. */
const copiedIn = (session: Session): Message[] =>
  session.suggestions
    .filter(({ id }) => id === session.copiedLineId)
    .map(line => ({ sender: 'me', text: wordingOf(session, line) }));

/** Who a chat is with. Only its messages can settle that; a name alone leads to a question. */
export function recognise(
  seen: Seen,
  matches: readonly Match[],
  sessions: readonly Session[] = []
): Recognition {
  const { matchId, theirName: name, messages } = seen;
  /** The names above their earlier chats, which the user's own name for them need not resemble. */
  const headersOf = ({ filed }: Match) =>
    filed.flatMap(({ id, theirName }) => (id !== seen.id && theirName) || []);
  const namesakes = matches.filter(
    match =>
      name && [...new Set([match.name, ...headersOf(match)])].some(known => namesAgree(known, name))
  );
  // Two people can ask the same question, or work from one script, and get the same answer. A
  // changed name must not get a chat past the age mark, though.
  const isAnother = (match: Match) =>
    name &&
    !namesakes.includes(match) &&
    ((headersOf(match)[0] && !match.underage) || countTheirsIn(match, messages) < 2);

  const chosen = matches.find(({ id }) => id === matchId);
  const unsettled = sessions.filter(({ id, copiedLineId }) => copiedLineId && id !== seen.id);
  const overlapping = matches.filter(({ id, chat }) => {
    const last = unsettled.find(session => session.matchId === id);
    return (
      overlapsClearly(chat, messages) ||
      (last && overlapsClearly([...chat, ...copiedIn(last)], messages))
    );
  });
  const continued = overlapping.filter(match => !isAnother(match));
  const unsure = (...candidates: Match[]): Recognition => {
    const matchIds = [...new Set(candidates.map(({ id }) => id))];
    return { is: 'unsure', name, matchIds, differs: chosen !== undefined };
  };

  if (chosen) {
    const fits =
      continued.length > 0 ? continued.includes(chosen) : !name || namesakes.includes(chosen);
    return fits
      ? { is: 'chosen', matchId: chosen.id }
      : unsure(...continued, ...namesakes, ...overlapping, chosen);
  }
  const [only, ...others] = continued;
  if (only && others.length === 0) return { is: 'continued', matchId: only.id };
  if (overlapping[0] || namesakes[0]) return unsure(...continued, ...namesakes, ...overlapping);
  return name ? { is: 'new', name } : { is: 'unknown' };
}

/** The user's own word on who it is, which may be no one. */
export const chosenAs = (matchId: string | null): Recognition =>
  matchId ? { is: 'chosen', matchId } : { is: 'unknown' };

/** The stored match that it surely is. */
export const matchIdIn = (recognition: Recognition): string | null =>
  'matchId' in recognition ? recognition.matchId : null;

/** Everyone it is or may be. */
export function matchIdsIn(recognition: Recognition): string[] {
  if (recognition.is === 'unsure') return recognition.matchIds;
  return 'matchId' in recognition ? [recognition.matchId] : [];
}
