export * from './rowText';
export * from './search';
export * from './sessionActions';
export * from './useHistory';
export * from './useKeptScreenshots';
