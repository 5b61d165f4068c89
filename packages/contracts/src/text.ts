import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Longer than any emoji. Without it, a letter under a pile of accents would count as one.
const UNITS_PER_CHARACTER = 16;

const weigh = (grapheme: string) => Math.ceil(grapheme.length / UNITS_PER_CHARACTER);

/** Counts characters as a reader does: an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  let count = 0;
  for (const grapheme of splitGraphemes(text)) count += weigh(grapheme);
  return count;
}

/** The longest start of `text` within `max` characters. Never splits an emoji. */
export function takeCharacters(text: string, max: number): string {
  if (text.length <= max) return text;
  let count = 0;
  let end = 0;
  for (const grapheme of splitGraphemes(text)) {
    count += weigh(grapheme);
    if (count > max) break;
    end += grapheme.length;
  }
  return text.slice(0, end);
}

/** Stops reading at `max`, so a huge text is turned down at once. */
export function fitsIn(text: string, max: number): boolean {
  return takeCharacters(text, max).length === text.length;
}

// Unicode gives these no decomposition.
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Whether there is nothing to see: only spaces and invisible marks. */
export const isBlank = (text: string) => !/[^\s\p{Cf}]/u.test(text);

/** For comparing and searching: no case, accents or curly apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(HAS_PLAIN_FORM, letter => PLAIN_FORMS[letter] ?? letter);
}

/** Folded words with "." between sentences and "," between clauses, less what is in quotes. */
export function spokenWords(text: string): string {
  return foldText(text)
    .replace(/["“][^"“”]*["”]/g, ' quote ')
    .replace(/['\p{Cf}]/gu, '')
    .replace(/(?<=\d)[.,:](?=\d)/g, 'x')
    .replace(/[^\p{L}\p{N}%°]+/gu, gap =>
      /[.!?\n]/.test(gap) ? '. ' : gap.includes(',') ? ', ' : ' '
    )
    .trim();
}
