import { createModelReader } from './model-reader';
import type { ScreenshotReader } from './reader';

export { decodeImages } from './images';
export type { Reading, ScreenshotReader, ScreenshotSubject } from './reader';

export interface ScreenshotReaderOptions {
  kind: 'model' | 'ocr';
  languages?: string[];
  languageDir?: string;
}

export function createScreenshotReader({ kind }: ScreenshotReaderOptions): ScreenshotReader {
  if (kind === 'ocr') throw new Error('SCREENSHOT_READER=ocr is not built yet');
  return createModelReader();
}
