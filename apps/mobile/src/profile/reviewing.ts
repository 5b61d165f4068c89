import { LIMITS, takeCharacters, type ProfileApp, type ProfileEntry } from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Send } from '../calls';
import { imagesOf } from '../sessions';
import type { Services } from '../state';
import { blankProfile, type Profile, type Screenshot } from '../storage';
import { withAdvice, type Entry } from './entries';

export type ReviewAsk = { app: ProfileApp } & (
  { from: 'entries' | 'paste' | 'answers' } | { from: 'screenshots'; screenshots: Screenshot[] }
);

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
  const written = (all: ProfileEntry[]) =>
    all.flatMap(({ prompt, text }) => (text.trim() ? { prompt, text } : []));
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

export async function reviewProfile(services: Services, ask: ReviewAsk, send: Send) {
  const { app, from } = ask;
  const { profiles, settings } = services.store.state.getState();
  const { aboutMe, defaultTone: tone } = settings;
  const sent = profiles[app] ?? blankProfile(app);
  const unsentPaste = ({ pastedText }: Profile) =>
    from === 'paste' && pastedText === sent.pastedText ? '' : pastedText;

  const { review, suggestions } = await send(
    { kind: 'review', profileApp: app, tone, aboutMe, ...sourceOf(sent, ask) },
    () =>
      changeProfile(services, app, profile =>
        from === 'answers' ? { answers: [] } : { pastedText: unsentPaste(profile) }
      )
  );
  if (!review || (from === 'answers' && review.entries.length === 0))
    throw new GenerationFailure('server');

  await changeProfile(services, app, profile => {
    // Only screenshots show the photos, so a review of words alone leaves their notes.
    const { photoNotes, wordsOnly } = (from !== 'screenshots' && profile.review) || review;
    return {
      pastedText: review.entries[0] ? unsentPaste(profile) : profile.pastedText,
      entries: withAdvice(profile.entries, review.entries, services.newId),
      review: { first: suggestions[0] ?? '', photoNotes, wordsOnly, facts: review.facts },
    };
  });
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
    advice: latest.advice && {
      ...latest.advice,
      rewrites: [...new Set([...shown, ...suggestions.slice(0, 2)])],
    },
  }));
}
