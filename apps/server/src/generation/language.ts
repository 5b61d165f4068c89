import { detectAll } from 'tinyld/light';

export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  pt: 'Portuguese',
} as const;
export type Language = keyof typeof LANGUAGE_NAMES;

const SAMPLE_CHARS = { least: 16, most: 160 };
// tinyld scores languages it does not know below this, and near each other.
const LEAST_SCORE = 0.08;
const LEAST_LEAD = 1.8;

const ENGLISH_WORDS =
  /(?<![^\s"(])(?:the|you|your|and|what|how|that|with|this|have|are|for|it|my|is|i|of|not)(?![^\s'’.,!?])/gi;
const LEAST_ENGLISH_SHARE = 0.15;

const isLanguage = (code: string): code is Language => code in LANGUAGE_NAMES;

/** Works on a line too short for `detectLanguage`, at a fraction of its cost. */
export function isPlainlyEnglish(text: string): boolean {
  const found = text.match(ENGLISH_WORDS)?.length ?? 0;
  return found >= Math.max(2, text.split(' ').length * LEAST_ENGLISH_SHARE);
}

/** The language that `text` ends in. Undefined when unsure: naming the wrong one misleads a model. */
export function detectLanguage(text: string): Language | undefined {
  const sample = text.trim().slice(-SAMPLE_CHARS.most);
  if (sample.length < SAMPLE_CHARS.least) return undefined;
  if (isPlainlyEnglish(sample)) return 'en';
  const [best, next] = detectAll(sample);
  const needed = Math.max(LEAST_SCORE, (next?.accuracy ?? 0) * LEAST_LEAD);
  return best && best.accuracy >= needed && isLanguage(best.lang) ? best.lang : undefined;
}
