import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { countCharacters, fitsIn, foldText, takeCharacters } from '../src';
import { CHARACTERS, characters, FAMILY, SEEDED } from './samples';

describe('counting and cutting', () => {
  test.each([...CHARACTERS, '👩🏽‍❤️‍💋‍👨🏿', '1️⃣', '\r\n'])('%j is one character', character => {
    expect(countCharacters(character)).toBe(1);
  });

  test('a pile of accents cannot pass as one character', () => {
    const pile = `a${'\u0301'.repeat(1599)}`;
    expect(countCharacters(pile)).toBe(100);
    expect(fitsIn(pile, 99)).toBe(false);
  });

  test('a cut keeps an emoji whole', () => {
    expect(takeCharacters(`hi${FAMILY}!`, 3)).toBe(`hi${FAMILY}`);
    expect(takeCharacters(FAMILY, 0)).toBe('');
  });

  test('text is counted and cut by the characters it was made from', () => {
    fc.assert(
      fc.property(characters(40), fc.nat(45), (parts, max) => {
        expect(countCharacters(parts.join(''))).toBe(parts.length);
        expect(takeCharacters(parts.join(''), max)).toBe(parts.slice(0, max).join(''));
      }),
      SEEDED
    );
  });

  test('counting, cutting and fitting agree on any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.nat(12), (text, max) => {
        const start = takeCharacters(text, max);
        expect(text.startsWith(start)).toBe(true);
        expect(countCharacters(start)).toBeLessThanOrEqual(max);
        expect(fitsIn(text, max)).toBe(countCharacters(text) <= max);
      }),
      SEEDED
    );
  });
});

describe('foldText', () => {
  test.each([
    ['Café ZOË', 'cafe zoe'],
    ['it’s ‘on’', "it's 'on'"],
    ['İstanbul', 'istanbul'],
    ['Ｈｉ ﬁve', 'hi five'],
    ['日本 😀', '日本 😀'],
  ])('%s becomes %s', (text, folded) => {
    expect(foldText(text)).toBe(folded);
  });

  test('gives one result however the text was composed, and twice is as once', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
      SEEDED
    );
  });
});

test('letters with no decomposition fold too', () => {
  expect(foldText('Søren, Łódź, Straße')).toBe('soren, lodz, strasse');
});
