import { describe, expect, it } from 'vitest';

import { isComposerHint, isStamp } from '../../src/screenshots/layout/app-wording';
import { joinPages } from '../../src/screenshots/layout/join-pages';
import { mendLookAlikes } from '../../src/screenshots/layout/spelling';

describe('joining pages', () => {
  /** Each text is a bubble, with a slash between its rows. */
  const page = (...bubbles) =>
    bubbles.flatMap(bubble =>
      bubble.split('/').map((text, index) => ({ sender: 'them', text, startsMessage: index === 0 }))
    );
  const join = (...pages) => joinPages(pages).map(({ text }) => text);

  it('mends a bubble that neither page shows whole', () => {
    expect(
      join(
        page('Hi', 'I went to/the coast/last week'),
        page('the coast/last week/with my dog', 'You?')
      )
    ).toEqual(['Hi', 'I went to the coast last week with my dog', 'You?']);
  });

  it('takes a row that an edge garbled from the other page', () => {
    expect(
      join(
        page('Lunch?', 'Sure thing', 'Where shall we go', 'Tbe nld mlll'),
        page('Suie tning', 'Where shall we go', 'The old mill', 'Great')
      )
    ).toEqual(['Lunch?', 'Sure thing', 'Where shall we go', 'The old mill', 'Great']);
  });

  it('bears a message that one page missed', () => {
    expect(
      join(
        page('Lunch?', 'Sure thing', 'Ok', 'Where shall we go', 'The old mill'),
        page('Sure thing', 'Where shall we go', 'The old mill', 'Great')
      )
    ).toEqual(['Lunch?', 'Sure thing', 'Ok', 'Where shall we go', 'The old mill', 'Great']);
  });

  it('keeps a line that is repeated away from the seam', () => {
    expect(join(page('haha', 'Lunch?', 'Sure thing'), page('haha', 'Where shall we go'))).toEqual([
      'haha',
      'Lunch?',
      'Sure thing',
      'haha',
      'Where shall we go',
    ]);
  });

  it('reads the same screenshot twice as once', () => {
    expect(join(page('Hi', 'Lunch?'), page('Hi', 'Lunch?'))).toEqual(['Hi', 'Lunch?']);
  });
});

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
  expect(isStamp(text)).toBe(expected);
});

it.each([
  ['Type a message...', true],
  ['iMessage', true],
  ['Escribe un mensaje', true],
  ['Send me the address', false],
  ['I got your message', false],
])('"%s" is the hint of a field: %s', (text, expected) => {
  expect(isComposerHint(text)).toBe(expected);
});

it.each([
  ['| know, and | agree', 'I know, and I agree'],
  ["l'm sure I'l go", "I'm sure I'll go"],
  ["lt's all well", "It's all well"],
  ["l'hiver", "l'hiver"],
])('mends "%s"', (read, mended) => {
  expect(mendLookAlikes(read)).toBe(mended);
});
