export * from './rows';
export * from './shareIntake';
export * from './useCorrections';
export * from './usePaste';
export * from './validation';
