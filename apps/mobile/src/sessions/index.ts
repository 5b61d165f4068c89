export * from './batches';
export * from './dates';
export * from './labels';
export * from './languages';
export * from './lines';
export * from './requests';
export * from './rows';
export * from './sessions';
