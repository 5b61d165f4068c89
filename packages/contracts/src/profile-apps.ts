export const PROFILE_APPS = ['hinge', 'tinder', 'bumble', 'other'] as const;
export type ProfileApp = (typeof PROFILE_APPS)[number];

/** A bio, whose `prompt` is empty, or the answer to a prompt. */
export interface ProfileEntry {
  prompt: string;
  text: string;
}

/**
 * In characters. Null where the app has no bio. The lengths are those that users of each app
 * report, except for an answer on Tinder or Bumble, which is an estimate.
 */
export const PROFILE_LENGTHS: Record<ProfileApp, { bio: number | null; answer: number }> = {
  hinge: { bio: null, answer: 150 },
  tinder: { bio: 500, answer: 150 },
  bumble: { bio: 300, answer: 160 },
  other: { bio: 500, answer: 300 },
};

export function entryLimit(app: ProfileApp, prompt: string | null | undefined): number {
  const { bio, answer } = PROFILE_LENGTHS[app];
  return prompt ? answer : (bio ?? answer);
}
