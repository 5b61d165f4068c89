import type { Kind, ProfileApp, Scene } from '@wingline/contracts';

// Formats 1 and 2 share these keys, so a record never exists in two places.

export const SETTINGS_KEY = 'v1:settings';
export const LAUNCH_HINT_KEY = 'v1:launch';

export const draftKey = (kind: Kind) => `v1:draft:${kind}`;
export const practiceKey = (scene: Scene) => `v1:practice:${scene}`;
export const profileKey = (app: ProfileApp) => `v1:profile:${app}`;
export const sessionKey = (id: string) => `v1:session:${id}`;
export const matchKey = (id: string) => `v1:match:${id}`;
export const pageKey = (matchId: string, number: number) => `v1:page:${matchId}:${number}`;

/** Where damaged text moves when a good record needs its key. */
export const setAsideKey = (key: string, copyId: string) => `v1:damaged:${copyId}:${key}`;

/** What Clear all removes. */
export const isHistoryKey = (key: string) =>
  /^v1:(session|match|page|draft|practice|profile|damaged):/.test(key);

export const typeInKey = (key: string) => key.split(':')[1];
export const idInKey = (key: string) => key.split(':')[2] ?? '';
