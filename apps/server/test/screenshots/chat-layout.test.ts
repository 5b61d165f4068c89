import { showsMinor } from '@wingline/contracts';
import { describe, expect, it } from 'vitest';

import { enclose, grow } from '../../src/screenshots/geometry';
import { readChat, readProfile } from '../../src/screenshots/layout';

const box = (left, top, right, bottom) => ({ left, top, right, bottom });
const SCREEN = box(0, 0, 100, 216);
const PADDING = 3;
const GREY = { size: 2.8, strength: 0.55 };

/** A line in a bubble of its own. `styles` sets single words apart, or `all` of them. */
function bubble(text, left, top, styles = {}) {
  let edge = left;
  const words = text.split(' ').map(part => {
    const word = {
      text: part,
      size: 4,
      confidence: 0.95,
      strength: 1,
      ...styles.all,
      ...styles[part],
    };
    const place = box(edge, top, edge + (part.length * word.size) / 2, top + word.size);
    edge = place.right + (styles.space ?? 1);
    return { ...word, ...place };
  });
  return {
    ...enclose(words),
    words,
    ground: [230, 0, 0],
    isOnPage: false,
    surface: grow(enclose(words), PADDING),
  };
}

const own = (text, top, styles) => ({
  ...bubble(text, 94 - bubble(text, 0, 0, styles).right, top, styles),
  ground: [110, 70, -60],
});
const bare = line => ({ ...line, ground: [255, 0, 0], isOnPage: true, surface: SCREEN });
const together = (...lines) =>
  lines.map(line => ({ ...line, surface: grow(enclose(lines), PADDING) }));
const figure = (place, variety) => ({ ...place, variety, fill: 0.8, isColourful: true });
const page = (lines, more) => ({ height: SCREEN.bottom, lines, figures: [], icons: [], ...more });
const rowsOf = ({ messages = [] }) => messages.map(({ sender, text }) => `${sender}: ${text}`);

const CLOCK = bare(bubble('9:41', 8, 5));
const OPENING = [bubble('Are you free on Friday?', 17, 50), own('I think I might be', 65)];
const OPENING_ROWS = ['them: Are you free on Friday?', 'me: I think I might be'];
const readAfterOpening = (lines, more) => readChat([page([CLOCK, ...OPENING, ...lines], more)]);

it.each([
  [
    'a time that lost its colon',
    [bubble('Not yet 1419', 17, 90, { 1419: GREY })],
    ['them: Not yet'],
  ],
  ['a number in full size', [bubble('Room 1419', 17, 90)], ['them: Room 1419']],
  ['a number as an answer', [bubble('12', 17, 90)], ['them: 12']],
  ['a day as an answer', [bubble('Saturday', 17, 90)], ['them: Saturday']],
  ['a day between messages', [bare(bubble('Saturday', 44, 90, { all: GREY }))], []],
  [
    'a name in the bubble',
    together(
      bubble('Ada Byron', 17, 90, { all: { strength: 0.6 } }),
      bubble('Then I will book it', 17, 95)
    ),
    ['them: Then I will book it'],
  ],
  [
    'an emoji read as a letter',
    [bubble('congrats i', 17, 90, { i: { size: 6 } })],
    ['them: congrats'],
  ],
  [
    'a short word read with doubt',
    [bubble('It works', 17, 90, { It: { confidence: 0.5 } })],
    ['them: It works'],
  ],
  [
    'the count of a reaction',
    [bubble('Lovely', 17, 90), bubble('12', 27, 100, { 12: { size: 3.2 } })],
    ['them: Lovely'],
  ],
  [
    'paragraphs',
    together(bubble('Sorry.', 17, 90), bubble('Long week.', 17, 101)),
    ['them: Sorry. Long week.'],
  ],
  [
    'a wide bubble behind an avatar',
    [bubble('Only if we can go before noon, though', 17, 90)],
    ['them: Only if we can go before noon, though'],
  ],
  [
    'unsent text beside "Send"',
    [bubble('Are we still on for it', 6, 200), bare(own('Send', 200))],
    [],
  ],
  ['the message "Send"', [own('Send', 190)], ['me: Send']],
  ['quick replies', [bubble('Sounds good', 40, 90), bubble('Not today', 75, 90)], []],
  ['a message worded like a notice', [own('I liked your photo', 90)], ['me: I liked your photo']],
  [
    'a message worded like a hint',
    [own('Send a message first', 200)],
    ['me: Send a message first'],
  ],
])('makes sense of %s', (_, lines, expected) => {
  expect(rowsOf(readAfterOpening(lines))).toEqual([...OPENING_ROWS, ...expected]);
});

it.each([
  ['a photo', [figure(box(47, 90, 97, 130), 0.9)], [], ['me: [photo]']],
  [
    'an emoji beside an avatar',
    [figure(box(3, 92, 12, 101), 0.9), figure(box(14, 90, 25, 101), 0.5)],
    [],
    ['them: [emoji]'],
  ],
  [
    'a voice note',
    [{ ...figure(box(14, 87, 70, 97), 0.2), hasWaveform: true }],
    [bubble('lllIIllIlIlllIIlIllIl 0:17', 17, 90, { all: { confidence: 0.1 }, '0:17': GREY })],
    ['them: [voice note]'],
  ],
  ['the avatar of a header with no name', [figure(box(14, 12, 24, 22), 0.9)], [], []],
  [
    'a shape within a photo',
    [figure(box(47, 90, 97, 130), 0.9), figure(box(83, 100, 95, 112), 0.5)],
    [],
    ['me: [photo]'],
  ],
  [
    'a grey emoji between messages',
    [{ ...figure(box(14, 90, 25, 101), 0.3), isColourful: false }],
    [own('Rude', 110)],
    ['them: [emoji]', 'me: Rude'],
  ],
  [
    'the dots of someone typing',
    [{ ...figure(box(14, 90, 29, 99), 0.1), isColourful: false }],
    [],
    [],
  ],
  ['an avatar alone', [figure(box(3, 92, 12, 101), 0.9)], [], []],
  ['a button by a field with no hint', [figure(box(88, 198, 98, 208), 0.3)], [], []],
])('gives the placeholder, if any, for %s', (_, figures, lines, expected) => {
  expect(rowsOf(readAfterOpening(lines, { figures }))).toEqual([...OPENING_ROWS, ...expected]);
});

it('keeps a doubtful message, and marks only that one', () => {
  const { messages } = readAfterOpening([bubble('NOT!!!', 17, 90, { all: { confidence: 0.1 } })]);
  expect(messages.slice(1)).toStrictEqual([
    { sender: 'me', text: 'I think I might be' },
    { sender: 'them', text: 'NOT!!!', doubtful: true },
  ]);
});

it('names the cause for one message in another script, and keeps the rest', () => {
  const reading = readAfterOpening([
    bubble('DOIN INYN DYNN NID', 17, 90, { all: { confidence: 0.2 } }),
  ]);
  expect(reading.unreadScript).toBe(true);
  expect(rowsOf(reading)).toEqual(OPENING_ROWS);
});

it('does not take the time in a cropped bubble for a clock', () => {
  const cropped = together(own('and no wifi either', 2), own('8:14', 7, { all: GREY }));
  const reading = readChat([page([...cropped, ...OPENING], { icons: [box(3, 6, 8, 11)] })]);
  expect(rowsOf(reading)).toEqual(['me: and no wifi either', ...OPENING_ROWS]);
});

it('leaves out a banner with a button under the header', () => {
  const banner = [bubble('Did you and Maya meet?', 6, 30), bubble('Yes', 85, 30)];
  expect(rowsOf(readAfterOpening([bare(bubble('Maya', 22, 16)), ...banner]))).toEqual(OPENING_ROWS);
});

it.each([
  ['filled', lines => together(...lines)],
  ['on the page', lines => lines.map(bare)],
])('keeps only the comment on a long answer whose card is %s', (_, asCard) => {
  const label = bubble('I go crazy for', 10, 30, { all: { size: 3.2 } });
  const answer = [37, 43, 49, 55, 61, 67, 73, 79].map(top =>
    bubble('long walks and warm bread', 10, top, { all: { size: 5.3 } })
  );
  const reading = readChat([
    page([...asCard([label, ...answer]), bubble('Which bakery is the best?', 7, 92)]),
  ]);
  expect(rowsOf(reading)).toEqual(['them: Which bakery is the best?']);
});

it('reads a crop of one short message', () => {
  expect(rowsOf(readChat([page([bubble('Hi', 6, 6)], { height: 16 })]))).toEqual(['them: Hi']);
});

it('knows a right-to-left crop by its receipt', () => {
  const sent = { ...bubble('I can do ham', 6, 25), ground: [110, 70, -60] };
  const receipt = bare(bubble('Delivered', 3, 34, { all: GREY }));
  const reading = readChat([page([bubble('Bring ham', 64, 10), sent, receipt], { height: 40 })]);
  expect(rowsOf(reading)).toEqual(['them: Bring ham', 'me: I can do ham']);
});

describe('the name', () => {
  it.each([
    ['Maya', 'Maya'],
    ['Ana Ruiz', 'Ana Ruiz'],
    ['lsla', 'Isla'],
    ['lan', 'Ian'],
    ['Chat', undefined],
    ['Online', undefined],
    ['Messages', undefined],
    ['Active now', undefined],
    ['+1 (415) 555-0132', undefined],
  ])('in the title "%s" is %s', (title, name) => {
    expect(readAfterOpening([bare(bubble(title, 22, 16))]).name).toBe(name);
  });

  it('is never a short first message', () => {
    const reading = readChat([page([CLOCK, bubble('Hello', 17, 35), own('Hi there', 50)])]);
    expect(reading.name).toBeUndefined();
    expect(rowsOf(reading)).toEqual(['them: Hello', 'me: Hi there']);
  });
});

it('shows the age check an age that stands in a row of chips', () => {
  const { text } = readProfile([
    page([bare(bubble('Kim', 5, 16)), bubble('17 Woman Leeds', 17, 90, { space: 3 })]),
  ]);
  expect(text).toBe('Kim\n17\nWoman Leeds');
  expect(showsMinor({ profileText: text })).toBe(true);
});
