import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

export interface Language {
  /** Tesseract's name for it. */
  code: string;
  file: string;
  isBundled: boolean;
}

const BUNDLED_LANGUAGES = ['eng', 'spa', 'fra', 'deu', 'por', 'ita'];

function findLanguage(code: string, folder?: string): Language {
  const isBundled = BUNDLED_LANGUAGES.includes(code);
  const supplied =
    folder &&
    ['traineddata', 'traineddata.gz']
      .map(ending => resolve(folder, `${code}.${ending}`))
      .find(existsSync);
  if (supplied) return { code, isBundled, file: supplied };
  if (!isBundled) {
    throw new Error(
      `OCR_LANGUAGES names ${code}, so OCR_LANGUAGE_DIR must hold ${code}.traineddata`
    );
  }
  const file = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`
  );
  return { code, isBundled, file };
}

/** Throws when a language has no file, so that the mistake shows at start-up. */
export function findLanguages(codes?: string[], folder?: string): Language[] {
  return (codes?.length ? codes : BUNDLED_LANGUAGES).map(code => findLanguage(code, folder));
}
