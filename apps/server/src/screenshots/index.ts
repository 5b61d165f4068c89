import { findLanguages } from './languages';
import { createModelReader } from './model-reader';
import { createOcrReader, createScanPool } from './ocr-reader';
import type { ScreenshotReader } from './reader';

export { decodeImages } from './images';
export type { Reading, ScreenshotReader, ScreenshotSubject } from './reader';

export interface ScreenshotReaderOptions {
  kind: 'model' | 'ocr';
  /** Tesseract's codes. The first is tried first. */
  languages?: string[];
  /** Holds `CODE.traineddata` for each language that is not bundled. */
  languageDir?: string;
}

export function createScreenshotReader(options: ScreenshotReaderOptions): ScreenshotReader {
  if (options.kind === 'model') return createModelReader();
  return createOcrReader(createScanPool(findLanguages(options.languages, options.languageDir)));
}
