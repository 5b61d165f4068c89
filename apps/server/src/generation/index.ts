export { createGenerator, type GeneratorOptions } from './create-generator';
export {
  UnusableAnswer,
  type Generate,
  type GenerationJob,
  type GenerationOutcome,
} from './generator';
