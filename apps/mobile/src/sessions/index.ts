export * from './labels';
export * from './requests';
export * from './sessions';
export * from './thread';
