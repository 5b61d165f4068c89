import {
  foldText,
  LIMITS,
  takeCharacters,
  type GenerationResponse,
  type ProfileApp,
} from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Send } from '../calls';
import { imagesOf } from '../sessions';
import type { Services } from '../state';
import { blankProfile, type Profile, type Screenshot } from '../storage';

export type Entry = Profile['entries'][number];

export type ReviewAsk =
  { from: 'entries' | 'paste' | 'answers' } | { from: 'screenshots'; screenshots: Screenshot[] };

export const QUESTIONS = [
  'What do you do with your days?',
  'What did you do last weekend?',
  'What could you talk about for an hour?',
  'What do your friends tease you about?',
  'Who are you hoping to meet?',
];

export function changeProfile(
  { store, feedback }: Services,
  app: ProfileApp,
  change: (profile: Profile) => Partial<Profile>
) {
  return feedback.saved(store.updateProfile(app, profile => ({ ...profile, ...change(profile) })));
}

export function changeEntry(
  services: Services,
  app: ProfileApp,
  id: string,
  change: (entry: Entry) => Entry | null
) {
  return changeProfile(services, app, ({ entries }) => ({
    entries: entries.flatMap(entry => (entry.id === id ? (change(entry) ?? []) : entry)),
  }));
}

function sourceOf({ entries, pastedText, answers }: Profile, ask: ReviewAsk) {
  const written = (all: { prompt: string; text: string }[]) =>
    all
      .flatMap(({ prompt, text }) => (text.trim() ? { prompt, text } : []))
      .slice(0, LIMITS.profileEntries);
  switch (ask.from) {
    case 'screenshots':
      return imagesOf(ask.screenshots);
    case 'paste':
      return { profileText: pastedText };
    case 'answers':
      return {
        interview: written(QUESTIONS.map((prompt, at) => ({ prompt, text: answers[at] ?? '' }))),
      };
    case 'entries':
      return { entries: written(entries) };
  }
}

const keyOf = ({ prompt, text }: Omit<Entry, 'id' | 'advice'>) =>
  foldText(text || prompt).replace(/[^\p{L}\p{N}]/gu, '');

/** Advice joins the entry that it is about, and new entries are added. No stored words are replaced. */
export function withReview(
  profile: Profile,
  { review, suggestions }: GenerationResponse,
  newId: () => string
) {
  const { entries: reviewed = [], photoNotes = [], wordsOnly = false, facts = [] } = review ?? {};
  const entries = [...profile.entries];
  for (const { prompt, text, fault = null, reason, rewrite } of reviewed) {
    const advice = { fault, reason, rewrites: rewrite ? [rewrite] : [] };
    const at = entries.findIndex(entry => keyOf(entry) === keyOf({ prompt, text }));
    const stored = entries[at];
    if (stored) entries[at] = { ...stored, advice };
    else entries.push({ id: newId(), prompt, text, advice });
  }
  return { entries, review: { first: suggestions[0] ?? '', photoNotes, wordsOnly, facts } };
}

export async function reviewProfile(
  services: Services,
  app: ProfileApp,
  ask: ReviewAsk,
  send: Send
) {
  const { profiles, settings } = services.store.state.getState();
  const { aboutMe, defaultTone: tone } = settings;
  const used = ask.from === 'paste' ? { pastedText: '' } : {};
  const response = await send(
    {
      kind: 'review',
      profileApp: app,
      tone,
      aboutMe,
      ...sourceOf(profiles[app] ?? blankProfile(app), ask),
    },
    () => changeProfile(services, app, () => (ask.from === 'answers' ? { answers: [] } : used))
  );
  const { entries = [], photoNotes = [] } = response.review ?? {};
  if (entries.length + photoNotes.length === 0) throw new GenerationFailure('server');
  await changeProfile(services, app, profile => ({
    ...used,
    ...withReview(profile, response, services.newId),
  }));
}

/** Two further rewrites, with the rest of the profile as the facts to draw on. */
export async function writeTwoMore(services: Services, profile: Profile, entry: Entry, send: Send) {
  const { aboutMe, defaultTone: tone } = services.store.state.getState().settings;
  const shown = entry.advice?.rewrites ?? [];
  const own = entry.text || shown[0];
  const others = [
    ...profile.entries.filter(other => other !== entry).map(({ text }) => text),
    ...profile.answers,
  ];
  const rest = takeCharacters(others.filter(Boolean).join('\n'), LIMITS.currentBioChars);
  const { suggestions } = await send({
    ...{ kind: 'bio', bioLength: 'medium', profileApp: profile.app, tone, aboutMe },
    ...(entry.prompt
      ? { profilePrompt: entry.prompt, currentAnswer: own, currentBio: rest }
      : { currentBio: own }),
    avoid: shown.slice(-LIMITS.avoidedLines),
  });
  await changeEntry(services, profile.app, entry.id, latest => ({
    ...latest,
    advice: latest.advice && { ...latest.advice, rewrites: [...shown, ...suggestions.slice(0, 2)] },
  }));
}
