import fc from 'fast-check';

export const SEEDED = { seed: 1280, numRuns: 200 };

export const FAMILY = '👨‍👩‍👧‍👦';

/** Each is one character to a reader, and none joins onto its neighbour. */
export const CHARACTERS = [
  'a',
  'Z',
  '7',
  'é',
  'e\u0301',
  '日',
  'ل',
  '😀',
  '👍🏽',
  '🇵🇹',
  '❤️',
  FAMILY,
];

export const characters = maxLength =>
  fc.array(fc.constantFrom(...CHARACTERS, ' ', '\n'), { maxLength, size: 'max' });

export const them = text => ({ sender: 'them', text });
export const me = text => ({ sender: 'me', text });
