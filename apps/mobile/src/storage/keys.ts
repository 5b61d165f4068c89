import type { Kind } from '@wingline/contracts';

export const SETTINGS_KEY = 'v1:settings';
export const LAUNCH_HINT_KEY = 'v1:launch';

export const draftKey = (kind: Kind) => `v1:draft:${kind}`;
export const matchKey = (id: string) => `v1:match:${id}`;
export const sessionKey = (id: string) => `v1:session:${id}`;

/** Where damaged text moves when a good record needs its key. */
export const setAsideKey = (key: string, copyId: string) => `v1:damaged:${copyId}:${key}`;

/** What Clear all removes. */
export const isHistoryKey = (key: string) => /^v1:(session|match|draft|damaged):/.test(key);

export const typeInKey = (key: string) => key.split(':')[1];
export const isMatchKey = (key: string) => typeInKey(key) === 'match';
