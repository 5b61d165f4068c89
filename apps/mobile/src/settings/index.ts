export * from './aboutMe';
export * from './historyData';
export * from './notices';
export * from './preferences';
export * from './quickWays';
