import { detectAll } from 'tinyld/light';

export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  pt: 'Portuguese',
} as const;
export type Language = keyof typeof LANGUAGE_NAMES;

const SAMPLE_CHARS = { least: 20, most: 200 };

// tinyld scores languages it does not know below this, and near each other.
const LEAST_SCORE = 0.08;
const LEAST_LEAD = 1.8;

const isLanguage = (code: string): code is Language => code in LANGUAGE_NAMES;

/** The language that `text` ends in. Undefined when unsure: naming the wrong one misleads a model. */
export function detectLanguage(text: string): Language | undefined {
  const sample = text.trim().slice(-SAMPLE_CHARS.most);
  if (sample.length < SAMPLE_CHARS.least) return undefined;
  const [best, next] = detectAll(sample);
  const needed = Math.max(LEAST_SCORE, (next?.accuracy ?? 0) * LEAST_LEAD);
  if (!best || best.accuracy < needed) return undefined;
  return isLanguage(best.lang) ? best.lang : undefined;
}
