export * from './chat';
export * from './chat-overlap';
export * from './json';
export * from './limits';
export * from './request';
export * from './response';
export * from './text';
export * from './vocabulary';
