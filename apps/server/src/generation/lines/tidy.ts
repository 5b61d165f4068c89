import { TONES } from '@wingline/contracts';

const LABELS = ['option', 'reply', 'suggestion', 'message', 'opener', 'bio', ...TONES];
// German and its neighbours write "the first of May" as "1. Mai".
const AFTER_ORDINAL =
  '(?:januar|februar|märz|april|ma[ij]|ju[nl]i|august|\\w+[em]mber|oktober|advent|date(?! night)|stock|platz|liga|runde|versuch|fc)\\b';
const NUMBERING = `\\(?[1-9](?:[):]|\\.(?! ${AFTER_ORDINAL})) `;
// In "Me: one episode. Also me: …" the label is the joke.
const OWN_LABEL = 'me:(?!.*(?:also me|[.!?…] (?:you|my \\w+|me\\b[^:.]{0,20})):) ?';
const LEADING_MARKS = new RegExp(
  `^(?:${NUMBERING}|[-*•>] |${OWN_LABEL}|(?:${LABELS.join('|')})(?: #?\\d)?: ?)+`,
  'i'
);
const WRAPPING_QUOTES = /^["“„«] ?([^"“”„«»]*?) ?["”“»]$|^['‘]((?:[^'‘’]|\b['’]\b)*)['’]$/;

const DAY = '\\b(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\\b';
const RANGE_DASH = new RegExp(
  `(?<=\\d(?: ?[ap]m|h)?) ?[–—] ?(?=\\d)|(?<=${DAY}) ?[–—] ?(?=${DAY})`,
  'gi'
);
// "Mo–Fr", "London–Paris".
const JOINING_DASH = /(?<=\p{Lu}\p{L}*)–(?=\p{L})/gu;
const OTHER_SCRIPT = /(?!\p{Script=Latin})\p{L}/u;

/** Elsewhere these marks are grammar: a dash is Russian for "is", and ";" ends a Greek question. */
function withCommas(text: string): string {
  if (OTHER_SCRIPT.test(text)) return text;
  return text
    .replace(/(?<=^|[,.!?:]) ?(?:[–—]|--)+ ?| ?(?:[–—]|--)+$/g, ' ')
    .replace(/ ?(?:[–—]|--)+ ?|(?<=\p{L}); /gu, ', ');
}

const unlabel = (text: string) => text.replace(LEADING_MARKS, '');

/** Removes the marks of machine text that can go without changing what a line says. */
export function tidy(line: string): string {
  const flat = line
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\*\*|`/g, '')
    .trim();
  const bare = unlabel(unlabel(flat).replace(WRAPPING_QUOTES, '$1$2'))
    .replace(/(?: #\p{L}[\p{L}\p{N}]*)+$/u, '')
    .replace(RANGE_DASH, '-')
    .replace(JOINING_DASH, '-');
  return withCommas(bare).replace(/!{2,}/g, '!').trim();
}
