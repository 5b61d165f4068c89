export { createGenerator, type GeneratorOptions } from './create-generator';
export type { Generate, GenerationJob, GenerationOutcome } from './generator';
