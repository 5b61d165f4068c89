export * from './deleteMatch';
export * from './drafts';
export * from './useMatch';
