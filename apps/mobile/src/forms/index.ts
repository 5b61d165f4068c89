export * from './drafts';
export * from './fields';
export * from './screenshots';
export * from './useDraft';
export * from './useOpenForm';
export * from './useScreenshots';
