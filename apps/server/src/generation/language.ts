import { detect } from 'tinyld/light';

export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  pt: 'Portuguese',
} as const;
export type Language = keyof typeof LANGUAGE_NAMES;

const words = (list: string) => new Set(list.split(' '));

// A message is too short for statistics alone, so a language's commonest words must agree.
const COMMON_WORDS: Record<Language, Set<string>> = {
  en: words('the you your and what how that with this have are for it my is i of not to'),
  es: words(
    'el la los las de del al no que qué y en un una es con por para pero mi tu te le se lo muy cómo hola tal estoy quiero'
  ),
  fr: words(
    'le la les de des du et un une je j tu est pas que qui pour avec mais mon ma en elle il toi moi quoi ça'
  ),
  de: words(
    'der die das und ich du ist nicht ein eine mit den wie zu für habe bin mir dir mich dich sie auch'
  ),
  pt: words(
    'o os de da que e é em um uma não com para pra mas eu você meu minha sua ela ele foi como bem'
  ),
};

const SAMPLE_CHARS = 160;
const LEAST_ENGLISH_SHARE = 0.15;

const isLanguage = (code: string): code is Language => code in LANGUAGE_NAMES;

function readsAs(language: Language, text: string, leastShare = 0): boolean {
  const all = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const common = all.filter(word => COMMON_WORDS[language].has(word));
  return new Set(common).size >= 2 && common.length >= all.length * leastShare;
}

export function isPlainlyEnglish(text: string): boolean {
  return readsAs('en', text, LEAST_ENGLISH_SHARE);
}

/** The language that `text` ends in. Undefined when unsure: naming the wrong one misleads a model. */
export function detectLanguage(text: string): Language | undefined {
  const sample = text.slice(-SAMPLE_CHARS);
  if (isPlainlyEnglish(sample)) return 'en';
  const guess = detect(sample);
  return isLanguage(guess) && readsAs(guess, sample) ? guess : undefined;
}
