import {
  countCharacters,
  entryLimit,
  fitsIn,
  foldWords,
  isSameMessage,
  LIMITS,
  PROFILE_LENGTHS,
  type ProfileApp,
  type ProfileEntry,
  type ReviewedEntry,
} from '@wingline/contracts';

import { capitalise, countOf } from '../sessions';
import type { Profile } from '../storage';

export type Entry = Profile['entries'][number];

export const appLabel = (app: ProfileApp) => (app === 'other' ? 'your profile' : capitalise(app));

export const isBio = (app: ProfileApp, prompt: string) => !prompt && !!PROFILE_LENGTHS[app].bio;

export function lengthProblem(app: ProfileApp, { prompt, text }: ProfileEntry): string | null {
  const excess = countCharacters(text) - entryLimit(app, prompt);
  return excess > 0 ? `${countOf(excess, 'character')} too long for ${appLabel(app)}` : null;
}

/** Why these entries can't all go into one review, or null. */
export function reviewProblem(entries: readonly ProfileEntry[]): string | null {
  if (entries.filter(({ text }) => text).length > LIMITS.profileEntries)
    return `A review takes up to ${LIMITS.profileEntries} entries. Remove some first.`;
  const fits = ({ prompt, text }: ProfileEntry) =>
    fitsIn(prompt, LIMITS.profilePromptChars) && fitsIn(text, LIMITS.currentBioChars);
  return entries.every(fits) ? null : 'Shorten the longest entry first.';
}

const hasSamePrompt = (a: ProfileEntry, b: ProfileEntry) =>
  foldWords(a.prompt).join() === foldWords(b.prompt).join();
const hasSameText = (a: ProfileEntry, b: ProfileEntry) =>
  !!a.text && (a.text === b.text || isSameMessage(a.text, b.text));

/** Ways in which two entries are one, surest first. One written from answers has no text yet. */
const LIKENESSES: ((a: ProfileEntry, b: ProfileEntry) => boolean)[] = [
  (a, b) => hasSamePrompt(a, b) && hasSameText(a, b),
  hasSameText,
  (a, b) => hasSamePrompt(a, b) && !(a.text && b.text),
];

/** Advice joins the entry that it is about, and new entries are added. No stored words are replaced. */
export function withAdvice(
  stored: readonly Entry[],
  reviewed: ReviewedEntry[],
  newId: () => string
) {
  const unplaced = new Set(reviewed);
  const placed = new Map<Entry, ReviewedEntry>();
  for (const areOne of LIKENESSES) {
    for (const entry of stored.filter(one => !placed.has(one))) {
      const found = [...unplaced].find(other => areOne(entry, other));
      if (found && unplaced.delete(found)) placed.set(entry, found);
    }
  }

  const toEntry = (
    { prompt, text, fault, reason, rewrite }: ReviewedEntry,
    own?: Entry
  ): Entry => ({
    id: own?.id ?? newId(),
    prompt: own?.prompt || prompt,
    text: own?.text || text,
    advice: { fault: fault ?? null, reason, rewrites: rewrite ? [rewrite] : [] },
  });
  return [
    ...stored.map(entry => {
      const found = placed.get(entry);
      return found ? toEntry(found, entry) : entry;
    }),
    ...[...unplaced].map(found => toEntry(found)),
  ];
}

/** The review still holds for words that were only corrected. */
export function edited(entry: Entry, words: ProfileEntry): Entry {
  if (words.text === entry.text) return { ...entry, ...words };
  return { id: entry.id, ...words, advice: hasSameText(entry, words) ? entry.advice : null };
}

export function rewritten({ id, prompt, text, advice }: Entry, rewrite: string): Entry {
  return { id, prompt, text: rewrite, advice: null, before: { text, advice } };
}

export const undone = ({ before, ...entry }: Entry): Entry => ({ ...entry, ...before });
