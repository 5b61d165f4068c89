export * from './historyData';
export * from './notices';
export * from './preferences';
