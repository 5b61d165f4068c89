import { foldText, type Tone } from '@wingline/contracts';

import { wordingOf, type Match, type Session } from '../storage';

export const SHELVES = ['all', 'reply', 'opener', 'bio', 'favourites'] as const;
type Shelf = (typeof SHELVES)[number];

const SHELF_LABELS: Record<Shelf, string> = {
  all: 'All',
  reply: 'Replies',
  opener: 'Openers',
  bio: 'Bios',
  favourites: 'Favourites',
};
export const shelfLabel = (shelf: Shelf) => SHELF_LABELS[shelf];

export interface HistoryFilter {
  query: string;
  shelf: Shelf;
  tone: Tone | null;
  matchId: string | null;
}

export const NO_FILTER: HistoryFilter = { query: '', shelf: 'all', tone: null, matchId: null };

export const wordsOf = (query: string) => foldText(query).split(/\s+/).filter(Boolean);

export function textsOf(session: Session): string[] {
  const { title, context, profileText, lookingFor, currentBio, profilePrompt } = session;
  return [
    ...session.messages.map(message => message.text),
    ...session.suggestions.map(line => wordingOf(session, line)),
    ...session.batches.map(batch => batch.check?.message ?? batch.intent),
    ...[context, profileText, lookingFor, currentBio, profilePrompt, ...session.interests, title],
  ].filter(text => text !== null);
}

// Keyed by the record, so that an edited session is folded again and a deleted one forgotten.
const foldedTexts = new WeakMap<Session, string>();

export function searchableText(session: Session): string {
  let text = foldedTexts.get(session);
  if (text === undefined) {
    text = foldText([...textsOf(session), session.matchId ? '' : session.theirName].join('\n'));
    foldedTexts.set(session, text);
  }
  return text;
}

export const hasFavourite = (session: Session) => session.suggestions.some(line => line.favourite);

function isOnShelf(session: Session, shelf: Shelf): boolean {
  return shelf === 'favourites' ? hasFavourite(session) : shelf === 'all' || session.kind === shelf;
}

/** The sessions that pass every filter and hold every word of the query. */
export function filterSessions(
  sessions: readonly Session[],
  matches: readonly Match[],
  { query, shelf, tone, matchId }: HistoryFilter
): Session[] {
  const words = wordsOf(query);
  const names = new Map<string | null, string>(matches.map(({ id, name }) => [id, foldText(name)]));
  return sessions.filter(
    session =>
      isOnShelf(session, shelf) &&
      (!matchId || session.matchId === matchId) &&
      (!tone || session.batches.some(batch => batch.tone === tone)) &&
      words.every(
        word => searchableText(session).includes(word) || names.get(session.matchId)?.includes(word)
      )
  );
}
