import { expect, it } from 'vitest';

import { HINT, isStamp } from '../../src/screenshots/layout/wording';
import { textOf } from '../../src/screenshots/page';
import { mendLookAlikes } from '../../src/screenshots/scan/spelling';

it.each([
  ['Today 9:41 PM', true],
  ['Read 20:42', true],
  ['Aug 30, 2016', true],
  ['5 minutes ago', true],
  ['8:24PM vv', true],
  ['see you at 7:30', false],
  ['I sent it', false],
  ['Ok', false],
])('"%s" is only a stamp: %s', (text, expected) => {
  expect(isStamp({ text })).toBe(expected);
});

it.each([
  ['Type a message...', true],
  ['iMessage', true],
  ['Escribe un mensaje', true],
  ['Send me the address', false],
  ['Double tap to like a message', false],
])('grey "%s" is the hint of a field: %s', (text, expected) => {
  expect(HINT.test(text)).toBe(expected);
});

it.each([
  ['| know, and | agree', 'I know, and I agree'],
  ["l'm sure I'l go", "I'm sure I'll go"],
  ["lt's all well", "It's all well"],
  ["I'min, don'tgo", "I'm in, don't go"],
  ["I'mma go", "I'mma go"],
  ['Imao Imagine', 'lmao Imagine'],
  ["l'hiver", "l'hiver"],
])('mends "%s"', (read, mended) => {
  expect(textOf(mendLookAlikes(read.split(' ').map(text => ({ text }))))).toBe(mended);
});
