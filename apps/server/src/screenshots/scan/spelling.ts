import type { Word } from '../page';

/** In sans-serif type a capital I, a small L and a bar are one shape, and spaces are narrow. */
const LOOK_ALIKES: [RegExp, string][] = [
  [/(?<=^|\s)[|lI1[]?['’][lI|1]{1,3}(?=\s|$)/g, "I'll"],
  [/(?<=^|\s)[|l1[](?=['’](?:m|d|ve)\b)/g, 'I'],
  [/(?<=^|\s)[|l](?=\s|$)/g, 'I'],
  [/(?<=^|\s)[|l](?=(?:t|t['’]s|f|s|n)(?:\s|$))/g, 'I'],
  [/(?<=\p{Ll})\|/gu, 'l'],
  [/\|(?=\p{L})/gu, 'I'],
  [/\bI(?=mf?ao|ol\b|mk\b)/g, 'l'],
  [/^‘(?=[A-Z][^'’]*$)/g, ''],
  [/(?<=\bI['’](?:m|ve|ll)|n['’]t)(?!ma\b)(?=[a-z]{2})/g, ' '],
  [/[‘’]/g, "'"],
];

/** Corrects the characters that Tesseract confuses, in the words of one line. */
export function mendLookAlikes(words: Word[]): Word[] {
  // Not joined by spaces, since a correction may add one.
  const line = words.map(word => word.text).join('\n');
  const texts = LOOK_ALIKES.reduce((text, mend) => text.replace(...mend), line).split('\n');
  return words.map((word, at) => ({ ...word, text: texts[at] ?? word.text }));
}
