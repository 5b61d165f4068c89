export * from './call';
export * from './failureMessages';
export * from './send';
export * from './useAllowanceNote';
export * from './useCall';
export * from './useWait';
