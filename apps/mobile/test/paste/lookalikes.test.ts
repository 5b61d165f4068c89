import { expect, test } from 'vitest';
import { LAYOUTS } from './layouts';
import { rowsOf } from './rowsOf';

test.each([
  'Noor: hello',
  '7:30\nor 8:00\n8:30',
  '19:30 works for me\n20:00 works too\n21:00 is late',
  'fun fact: I can juggle\nfun fact: badly',
  'fun fact: I can juggle\nnote: badly',
  '19:30 Bowling: lane four\n21:00 Karaoke: upstairs',
  'Bowling (19:30): lane four\nKaraoke (21:00): upstairs',
  'Nice:)\nCute:D',
  'Pros: tall\nCons: snores',
  'Plan A: pub\nPlan B: other pub',
  'Saturday: busy\nSunday: free',
  'https://example.com/a:b\nhttps://example.com/c',
  'spotify:track:abc\nspotify:track:def',
  '7:30 - dinner: Luigi\n9:00 - film: Alien',
  'see you on 14/3/26 at 7:30 - note: bring wine',
  '14/03/2026, 19:30 - doors open',
  '2026-03-14: dentist\n2026-03-15: you',
  'Dinner — 7:30 PM\nsee you there',
  'Bowling — 7:30 PM\nKaraoke — 9:00 PM',
  'ok — see you at 7:30\ncannot wait',
  'see you today at 7:30\nor not',
  'hello\nmy favourite is\nMission: Impossible\nobviously',
  'I got there at [about 7:30] honestly: never again',
  '[0:42] is the best bit\nlisten to the drums',
  'nice :)\nvery nice :D',
  '👩🏽‍❤️‍💋‍👩🏻 1️⃣ 🏴󠁧󠁢󠁳󠁣󠁴󠁿\nمی\u200cخواهم',
])('%j is left as plain lines', async paste => {
  expect(await rowsOf(paste)).toEqual(paste.split('\n').map(line => [null, line]));
});

test.each([
  ['Telegram', '[ insert joke here ]'],
  ['Telegram', '[sighs]\nfine'],
  ['Discord', 'how about\nbowling — 7:30 PM'],
  ['Discord', 'ok — see you at 7:30\nbring socks'],
  ['Discord', 'see you Today at 7:30 PM\nbring socks'],
  ['Discord', '— and another thing'],
  ['Discord', 'pub — 7:30\nbring a pen'],
  ['Name: text', 'pub — 7:30'],
  ['LINE', '"quoted"'],
  ['LINE', 'Photo'],
  ['LINE', 'free on\n\n14/03/2026'],
  ['Signal', 'From: me\nTo: you'],
])('in %s, %j is kept as typed', async (app, text) => {
  const write = LAYOUTS[app];
  expect(await rowsOf(write('Kit', text) + write('Noor', 'ha'))).toEqual([
    ['Kit', text],
    ['Noor', 'ha'],
  ]);
});

test('in LINE on a computer, a line that opens with a time stays in its message', async () => {
  expect(await rowsOf('2026.03.14 Saturday', '18:03 Kit hmm', '19:30 works')).toEqual([
    ['Kit', 'hmm\n19:30 works'],
  ]);
});
