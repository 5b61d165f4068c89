import { findLanguages } from './languages';
import { createModelReader } from './model-reader';
import { createOcrReader, createScanPool, type OcrWorker } from './ocr-reader';
import type { ScreenshotReader } from './reader';

export { decodeImages } from './images';
export type { OcrWorker };

export interface ScreenshotReaderOptions {
  kind: 'model' | 'ocr';
  /** Tesseract's codes. The first is tried first. */
  languages?: string[];
  /** Holds `CODE.traineddata` for each language that is not bundled. */
  languageDir?: string;
}

export function createScreenshotReader(
  options: { kind: 'model' } | (ScreenshotReaderOptions & { worker: OcrWorker })
): ScreenshotReader {
  if (options.kind === 'model') return createModelReader();
  const languages = findLanguages(options.languages, options.languageDir);
  return createOcrReader(createScanPool(options.worker, languages));
}
