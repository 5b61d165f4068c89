import { foldText } from '../text';
import { type Message, PLACEHOLDERS } from '../vocabulary';

/** A message reduced to what two readings of it have in common. */
export interface Wording {
  /** Folded, with a space between each. Empty for a message of emoji or punctuation. */
  words: string;
  /** Equal for readings that differ only in case, spacing, punctuation, emoji or look-alike letters. */
  key: string;
  /** How much it says, in letters. */
  weight: number;
  /** Its numbers and how many negations it has, which no misreading or small edit may change. */
  claims: string;
}

const NEGATIONS = new Set(
  foldText(
    `no not never nor none nothing nobody cannot cant wont dont doesnt didnt isnt arent wasnt werent
    aint havent hasnt hadnt couldnt wouldnt shouldnt ne pas jamais non não nunca nicht kein keine
    keinen nie niet geen inte ikke nem nu değil tidak không не нет ні δεν לא لا لن لم مش नहीं
    不 没 沒 别 안 못`
  ).split(/\s+/)
);
const FROM_TWO = 'two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORDS = new Map(FROM_TWO.map((word, index) => [word, String(index + 2)]));
const NUMBER = /^[\p{N}一二三四五六七八九十]/u;
const DAY = /day$|^tomorrow$|^tonight$/;
// A digit or a Chinese or Japanese character says about as much as a short word.
const DENSE_CHARACTER = /[\d\u3040-\u9fff]/g;

/** A number, a negation or a day: change one and it is another message. */
export const isDecisiveWord = (word: string) =>
  NEGATIONS.has(word) || NUMBER.test(word) || DAY.test(word);

export function claimsOf(words: readonly string[]): string {
  // A lone 1 is often a misread I.
  const numbers = words.filter(word => word !== '1' && NUMBER.test(word));
  return `${numbers.join(' ')}/${words.filter(word => NEGATIONS.has(word)).length}`;
}

const asLetter = (digit: string) => (digit === '0' ? 'o' : 'l');

/** Folded words without punctuation. Each number, and each Chinese or Japanese character, is one. */
export function foldWords(text: string): string[] {
  const words = foldText(text)
    .replace(/'|\ufe0f/g, '')
    .replaceAll('|', 'l')
    .replace(/(?<=[a-z])[01](?=[a-z])/g, asLetter)
    .replace(/\d+|[\u3040-\u9fff]/g, ' $& ')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return (words ?? []).map(word => NUMBER_WORDS.get(word) ?? word);
}

/** A word with look-alike letters made the same and stretched ones ("sooo") cut to one. */
export const shapeOf = (word: string) =>
  word
    .replaceAll('rn', 'm')
    .replaceAll('i', 'l')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/[01]/g, asLetter);

export function readWording(text: string): Wording {
  const list = foldWords(text.replaceAll(PLACEHOLDERS.emoji, ' '));
  const words = list.join(' ');
  const isPlaceholder = Object.values<string>(PLACEHOLDERS).includes(text);
  const dense = words.match(DENSE_CHARACTER)?.length ?? 0;
  return {
    words,
    key: (shapeOf(words) || text).replace(/\s|\ufe0f/g, ''),
    weight: isPlaceholder ? 0 : list.join('').length + 3 * dense,
    claims: claimsOf(list),
  };
}

const wordings = new WeakMap<Message, Wording>();

/** Remembered for as long as the message is, since a stored chat is compared again and again. */
export function wordingIn(message: Message): Wording {
  let wording = wordings.get(message);
  if (!wording) wordings.set(message, (wording = readWording(message.text)));
  return wording;
}
