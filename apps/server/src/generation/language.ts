import { detectAll } from 'tinyld/light';

export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  pt: 'Portuguese',
} as const;
export type Language = keyof typeof LANGUAGE_NAMES;

const SAMPLE_CHARS = { least: 24, most: 200 };

const isLanguage = (code: string): code is Language => code in LANGUAGE_NAMES;

/** The language that `text` ends in. Undefined when unsure: naming the wrong one misleads a model. */
export function detectLanguage(text: string): Language | undefined {
  const sample = text.trim().slice(-SAMPLE_CHARS.most);
  if (sample.length < SAMPLE_CHARS.least) return undefined;
  const [best, next] = detectAll(sample);
  if (!best || (next && best.accuracy < next.accuracy * 2)) return undefined;
  return isLanguage(best.lang) ? best.lang : undefined;
}
