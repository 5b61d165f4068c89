import { isIdentical } from '../filing/readings';
import type { Practice, Profile } from '../records/coaching';
import type { Entry } from '../records/entries';
import type { Draft } from '../records/session';
import { DEFAULT_SETTINGS, type Preferences, type Settings } from '../records/settings';
import { isEqual } from '../records/stamps';

// Here the file fills what this phone has left empty, and discards nothing.

export type Form = Entry<'draft' | 'practice' | 'profile'>;

export function mergePreferences(settings: Settings, preferences?: Preferences): Settings {
  const isUnset = (name: keyof Preferences) => isEqual(settings[name], DEFAULT_SETTINGS[name]);
  const taken = Object.entries(preferences ?? {}).filter(([name]) =>
    isUnset(name as keyof Preferences)
  );
  return { ...settings, ...Object.fromEntries(taken) };
}

function holdsText({ messages, interests, ...draft }: Draft): boolean {
  const { context, profileText, lookingFor, currentBio, profilePrompt, ownMessage } = draft;
  const fields = [context, profileText, lookingFor, currentBio, profilePrompt, ownMessage];
  const texts = [...messages.map(row => row.text), ...interests, ...fields, draft.pendingText];
  return texts.some(text => text?.trim());
}

function mergePractice(mine: Practice, theirs: Practice): Practice {
  const length = ({ turns, feedback }: Practice) => turns.length + (feedback ? 1 : 0);
  const continues = mine.turns.every(
    (turn, at) => theirs.turns[at] && isIdentical(turn, theirs.turns[at])
  );
  if (!continues || length(theirs) <= length(mine)) return mine;
  return { ...theirs, pendingText: mine.pendingText || theirs.pendingText };
}

function mergeProfile(mine: Profile, theirs: Profile): Profile {
  const entries = [...mine.entries];
  const ids = new Set(theirs.entries.map(({ id }) => id));
  for (const entry of theirs.entries) {
    const twin =
      entries.find(({ id }) => id === entry.id) ??
      entries.find(({ id, prompt }) => !ids.has(id) && prompt === entry.prompt);
    if (!twin) entries.push(entry);
    if (!twin || !entry.text || entry.text === twin.text) continue;
    const { text, advice } = twin;
    // Newer words take the entry's place, and Undo brings back this phone's.
    if (!text || theirs.updatedAt > mine.updatedAt)
      entries[entries.indexOf(twin)] = text ? { ...entry, before: { text, advice } } : entry;
  }
  const longer = mine.answers.length < theirs.answers.length ? theirs.answers : mine.answers;
  return {
    ...mine,
    entries,
    review: mine.review ?? theirs.review,
    pastedText: mine.pastedText || theirs.pastedText,
    answers: longer.map((_, at) => mine.answers[at] || theirs.answers[at] || ''),
  };
}

export function mergeForm(mine: Form, theirs: Form): Form {
  if (mine.type === 'practice' && theirs.type === 'practice') {
    return { ...mine, record: mergePractice(mine.record, theirs.record) };
  }
  if (mine.type === 'profile' && theirs.type === 'profile') {
    return { ...mine, record: mergeProfile(mine.record, theirs.record) };
  }
  const hasText = (form: Form) => form.type === 'draft' && holdsText(form.record);
  return hasText(theirs) && !hasText(mine) ? theirs : mine;
}
