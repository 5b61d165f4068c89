import { foldText, overlapsClearly } from '@wingline/contracts';

import type { Match, SessionInput } from '../storage';

export type Recognition =
  /** The user said who it is, or its messages carry on a stored chat. */
  | { is: 'chosen' | 'continued'; matchId: string }
  | { is: 'new'; name: string }
  /** `differs` when it seems not to be the person that the user said. */
  | { is: 'unsure'; name: string | null; matchIds: string[]; differs: boolean }
  | { is: 'unknown' };

const wordsIn = (name: string): string[] => foldText(name).match(/[\p{L}\p{M}]+/gu) ?? [];

/** "Sam" agrees with "Sam 🧗" and with "Tall Sam", as people relabel their contacts. */
export function namesAgree(a: string, b: string): boolean {
  const [fewer = [], more = []] = [wordsIn(a), wordsIn(b)].sort((x, y) => x.length - y.length);
  return fewer.length > 0 && (fewer[0] === more[0] || fewer.every(word => more.includes(word)));
}

type Seen = Pick<SessionInput, 'matchId' | 'theirName' | 'messages'>;

/** Who a chat is with. Only its messages can settle that; a name alone leads to a question. */
export function recognise(
  { matchId, theirName: name, messages }: Seen,
  matches: readonly Match[]
): Recognition {
  const chosen = matches.find(({ id }) => id === matchId);
  const continued = matches.filter(match => overlapsClearly(match.chat, messages));
  const namesakes = matches.filter(match => name && namesAgree(match.name, name));
  const unsure = (...candidates: Match[]): Recognition => {
    const matchIds = [...new Set(candidates.map(({ id }) => id))];
    return { is: 'unsure', name, matchIds, differs: chosen !== undefined };
  };

  if (chosen) {
    const fits =
      continued.length > 0 ? continued.includes(chosen) : !name || namesakes.includes(chosen);
    return fits ? { is: 'chosen', matchId: chosen.id } : unsure(...continued, ...namesakes, chosen);
  }
  const [only, ...others] = continued;
  if (only && others.length === 0) return { is: 'continued', matchId: only.id };
  if (only || namesakes.length > 0) return unsure(...continued, ...namesakes);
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
