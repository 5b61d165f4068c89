export type * from './device';
export type * from './persistence';
export type * from './photos';
