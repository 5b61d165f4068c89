import type { OcrWorker } from '../src/screenshots';

/** The OCR worker for whatever runs without a build. A thread needs its own TypeScript loader. */
export const sourceWorker: OcrWorker = {
  filename: new URL('../src/screenshots/ocr-worker.ts', import.meta.url).href,
  execArgv: ['--import', 'tsx'],
};
