export * from './rows';
export * from './prefillForShare';
export * from './usePaste';
export * from './validation';
