export * from './failure';
export * from './generateClient';
