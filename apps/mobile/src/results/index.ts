export * from './generationRun';
export * from './useCorrections';
export * from './useGeneration';
