export * from './failureMessages';
export * from './useAllowanceNote';
export * from './useCountdown';
export * from './useRequest';
