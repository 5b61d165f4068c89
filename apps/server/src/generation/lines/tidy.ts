import { TONES } from '@wingline/contracts';

const LABELS = ['me', 'option', 'reply', 'suggestion', 'message', 'opener', 'bio', ...TONES];
const LEADING_MARKS = new RegExp(
  `^(?:\\(?[1-9][.):] |[-*•>] |(?:${LABELS.join('|')})(?: #?\\d)?: ?)+`,
  'i'
);
const WRAPPING_QUOTES = /^["“„«] ?([^"“”„«»]*?) ?["”“»]$|^['‘]((?:[^'‘’]|\b['’]\b)*)['’]$/;

const unlabel = (text: string) => text.replace(LEADING_MARKS, '');

/** Removes the marks of machine text that can go without changing what a line says. */
export function tidy(line: string): string {
  const flat = line
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\*\*|`/g, '')
    .trim();
  return unlabel(unlabel(flat).replace(WRAPPING_QUOTES, '$1$2'))
    .replace(/(?: #\p{L}[\p{L}\p{N}]*)+$/u, '')
    .replace(/(?<=\d) ?[–—] ?(?=\d)/g, '-')
    .replace(/(?<=^|[,.!?:]) ?(?:[–—]|--)+ ?| ?(?:[–—]|--)+$/g, ' ')
    .replace(/ ?(?:[–—]|--)+ ?|(?<=\p{L}); /gu, ', ')
    .replace(/!{2,}/g, '!')
    .trim();
}
