import { expect, it } from 'vitest';

import { enclose, grow, type Box } from '../../src/screenshots/geometry';
import { readChat } from '../../src/screenshots/layout';
import type { Line, Word } from '../../src/screenshots/page';

const SCREEN = { left: 0, top: 0, right: 640, bottom: 1280 };
const PADDING = 20;

type Styles = Record<string, Partial<Word>>;

/** A line in a bubble of its own. `styles` sets single words apart. */
function bubble(text: string, left: number, top: number, styles: Styles = {}): Line {
  let edge = left;
  const words = text.split(' ').map(part => {
    const word = { text: part, size: 28, confidence: 0.95, contrast: 230, ...styles[part] };
    const right = edge + (part.length * word.size) / 2;
    const box = { left: edge, top, right, bottom: top + word.size };
    edge = right + word.size / 2;
    return { ...word, ...box };
  });
  return { ...enclose(words), words, ground: [230, 0, 0], surface: grow(enclose(words), PADDING) };
}

const bare = (line: Line): Line => ({ ...line, ground: [255, 0, 0], surface: SCREEN });
const together = (...lines: Line[]) =>
  lines.map(line => ({ ...line, surface: grow(enclose(lines), PADDING) }));
const read = (lines: Line[], icons: Box[] = []) =>
  readChat([{ width: SCREEN.right, height: SCREEN.bottom, lines, icons }]).map(
    ({ sender, text }) => `${sender}: ${text}`
  );

const OPENING = [
  bubble('Are you free on Friday?', 40, 200),
  bubble('I think I might be', 348, 300),
];

it.each<[string, Line[], string[]]>([
  [
    'a time that lost its colon',
    [bubble('Not yet 1419', 40, 400, { 1419: { size: 21 } })],
    ['them: Not yet'],
  ],
  [
    'a full name in slightly smaller type',
    together(
      bubble('Ada Byron', 40, 400, { Ada: { size: 25 }, Byron: { size: 25 } }),
      bubble('Then I will book it', 40, 434)
    ),
    ['them: Then I will book it'],
  ],
  ['a number in full size', [bubble('Room 1419', 40, 400)], ['them: Room 1419']],
  [
    'an emoji read as a letter',
    [bubble('congrats i', 40, 400, { i: { size: 38 } })],
    ['them: congrats'],
  ],
  [
    'a short word read with doubt',
    [bubble('It works', 40, 400, { It: { confidence: 0.5 } })],
    ['them: It works'],
  ],
  [
    'the count of a reaction',
    [bubble('Lovely', 40, 400), bubble('12', 40, 456, { 12: { size: 22 } })],
    ['them: Lovely'],
  ],
  ['a number as an answer', [bubble('12', 40, 400)], ['them: 12']],
  ['an attached file', [bubble('menu.pdf', 40, 400)], []],
  [
    'a name with no text below it',
    [
      ...together(bubble('Maya', 40, 400, { Maya: { contrast: 120 } }), bubble('Look', 40, 436)),
      bubble('Maya', 40, 560),
    ],
    ['them: Look'],
  ],
])('makes sense of %s', (_, lines, expected) => {
  expect(read([...OPENING, ...lines])).toEqual([
    'them: Are you free on Friday?',
    'me: I think I might be',
    ...expected,
  ]);
});

it('takes the side of a centred bubble from an avatar in pieces', () => {
  const halves = [385, 420].map(top => ({ left: 560, top, right: 630, bottom: top + 35 }));
  const centred = bubble('Shall we try that ramen bar?', 124, 400);
  expect(read([bubble('Dinner?', 40, 300), centred], halves)).toEqual([
    'them: Dinner?',
    'me: Shall we try that ramen bar?',
  ]);
});

it('goes by the names above bubbles that are all on the left', () => {
  const label = (name: string, top: number) =>
    bare(bubble(`${name} 14:13`, 100, top, { '14:13': { size: 18 } }));
  expect(
    read([
      label('Taylor', 200),
      bubble('Are you free on Friday?', 120, 260),
      label('me', 360),
      bubble('I think I might be', 120, 420),
    ])
  ).toEqual(['them: Are you free on Friday?', 'me: I think I might be']);
});
