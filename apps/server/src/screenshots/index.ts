import { findLanguages } from './languages';
import { createModelReader } from './model-reader';
import { createOcrReader, createScanPool } from './ocr-reader';
import type { ScreenshotReader } from './reader';

export { decodeImages } from './images';
export type { Reading, ScreenshotReader, ScreenshotSubject } from './reader';

export interface ScreenshotReaderOptions {
  kind: 'model' | 'ocr';
  languages?: string[];
  languageDir?: string;
}

export function createScreenshotReader(options: ScreenshotReaderOptions): ScreenshotReader {
  if (options.kind === 'model') return createModelReader();
  return createOcrReader(createScanPool(findLanguages(options.languages, options.languageDir)));
}
