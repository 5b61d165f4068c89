import { describe, expect, test } from 'vitest';
import { rowsOf } from './rowsOf';

const LRM = '\u200e';
const android = rest => `14/03/2026, 21:41 - ${rest}`;
const iphone = rest => `[14/03/2026, 21:41:07] ${rest}`;
const HELLO = ['Noor', 'hello'];

describe('timestamps', () => {
  const LOCALES =
    `af am ar ar-EG bg bn ca cs da de el en-CA en-GB en-IN en-US en-ZA es es-CO es-MX et
    fa fi fil fr fr-CA gu he hi hr hu id it ja kk kn ko lt lv mk ml mr ms my nb ne nl pa pl pt pt-PT
    ro ru sk sl sq sr sv sw ta te th tr uk ur uz vi zh zh-TW`.split(/\s+/);

  test.each(LOCALES)('are read as %s writes them', async locale => {
    const when = new Date(2026, 2, 14, 21, 41, 7);
    const date = when.toLocaleDateString(locale, { dateStyle: 'short' });
    for (const clock of [
      { hour12: false },
      { hour12: true },
      { hour12: true, dayPeriod: 'short' },
    ]) {
      const options = { hour: 'numeric', minute: '2-digit', ...clock };
      const time = when.toLocaleTimeString(locale, options);
      const exact = when.toLocaleTimeString(locale, { ...options, second: '2-digit' });
      for (const stamp of [`${date}, ${time} -`, `${date} ${time} -`, `[${date}, ${exact}]`]) {
        expect(await rowsOf(`${stamp} Kit left`, `${stamp} Noor: hello`), stamp).toEqual([HELLO]);
      }
      expect(await rowsOf(`[${time}, ${date}] Noor: hello`)).toEqual([HELLO]);
    }
  });

  test.each([
    '14.3.2026 klo 21.41 -',
    '14/03/2026 à 21:41 -',
    'Mar 14, 2026, 9:41 PM -',
    '21h41 14/03/2026 -',
    '3/14/26, 9:41:07 PM:',
    '14/03/26 9:41:07 p. m.:',
    '14.03.26, 9:41:07 nachm.:',
    '14.03.26 21:41:07:',
    '[14/03, 9:41 pm]',
    '\u200f١٤\u200f/٣\u200f/٢٠٢٦، ٩:٤١ م -',
  ])('a single message after %s is read', async stamp => {
    expect(await rowsOf(`${stamp} Noor: hello - again`)).toEqual([['Noor', 'hello - again']]);
  });

  test('an old export without years is known by its turns', async () => {
    const lines = ['Kit joined', 'Noor: a', 'Kit: b', 'Noor: c'].map(
      rest => `9:41pm, Mar 14 - ${rest}`
    );
    expect(await rowsOf(...lines)).toEqual([
      ['Noor', 'a'],
      ['Kit', 'b'],
      ['Noor', 'c'],
    ]);
  });
});

test.each([
  ['\u202a+44\u00a07700\u00a0900123\u202c', '+44 7700 900123'],
  ['~\u202fNoor', 'Noor'],
  ['Noor (Hinge) 🌻', 'Noor (Hinge) 🌻'],
  ['Noor :)', 'Noor :)'],
  ['Kit "the bike" Jones', 'Kit "the bike" Jones'],
  [`Kit 6'2"`, `Kit 6'2"`],
  ['Kit - work', 'Kit - work'],
  ['Zoé ', 'Zoé'],
  ['\u200b', null],
])('the name %j is read as %j', async (name, speaker) => {
  expect(await rowsOf(android(`${name}: note: hi`))).toEqual([[speaker, 'note: hi']]);
  expect(await rowsOf(iphone(`${name}: note: hi`))).toEqual([[speaker, 'note: hi']]);
});

test.each([
  ...[
    'Kit added Noor',
    'Kit created group "Trip: day one"',
    'Kit hat die Gruppe „Reise: Tag eins“ erstellt',
    'Kit changed the group description to: bring boots',
    'Kit: <Media omitted>',
    'Kit: <Video note omitted>',
    'Kit: <View once voice message omitted>',
    'Kit: <Medien ausgeschlossen>',
    'Kit: <Médias omis>',
    'Kit: <Multimedia omitido>',
    'Kit: <Arquivo de mídia oculto>',
    'Kit: <Без медиафайлов>',
    'Kit: <تم استبعاد الوسائط>',
    'Kit: <メディアなし>',
    'Kit: This message was deleted',
    'Kit: Se eliminó este mensaje.',
    'Kit: Missed video call',
    'Kit: null',
    'Kit: ',
    'Kit: location: https://maps.google.com/?q=51.5,-0.12',
    'Kit: live location shared',
    'Kit: PTT-20260314-WA0002.opus (liitetiedosto)',
    'Kit: Jo Baker.vcf (file attached)',
    'Kit: menu.pdf (file attached)\nmenu.pdf',
  ].map(android),
  ...[
    `Walkers: ${LRM}Kit added you`,
    `Walkers: ${LRM}Kit changed the group name to “Pub?”`,
    `Kit: ${LRM}kuva jätetty pois`,
    `Kit: ${LRM}Voice call, ${LRM}12 min`,
    `Kit: ${LRM}Location: https://maps.google.com/?q=51.5,-0.12`,
    `Kit: menu.pdf • ${LRM}3 pages ${LRM}document omitted`,
    `Kit: menu.pdf • ${LRM}3 pages ${LRM}<attached: 00000012-menu.pdf>`,
    'Kit: <Anhang: 00000012-PHOTO-2026-03-14-21-41-07.jpg>',
    'Kit: sticker omitted',
    'Kit: Missed voice call, Tap to call back',
    'Kit: Kit is a contact.',
    'Kit: Noor added Kit',
    "Walkers: Kit Jones changed this group's icon",
    'Kit: Messages and calls are end-to-end encrypted. Only people in this chat can read them.',
  ].map(iphone),
])('%j is dropped', async line => {
  const stamp = line.startsWith('[') ? iphone : android;
  expect(await rowsOf(stamp('Noor: hello'), line)).toEqual([HELLO]);
});

test.each([
  android('Kit: the view <This message was edited>'),
  android('Kit: the view <Diese Nachricht wurde bearbeitet.>'),
  android('Kit: <Media omitted>\nthe view'),
  android('Kit: IMG-20260314-WA0001.jpg (file attached)\nthe view'),
  iphone(`Kit: the view ${LRM}<Ez az üzenet szerkesztve lett>`),
  LRM + iphone(`Kit: the view ${LRM}image omitted`),
  LRM + iphone(`Kit: the view\n${LRM}Bild weggelassen`),
  iphone('Kit: the view <attached: 00000012-PHOTO-2026-03-14-21-41-07.jpg>'),
])('only the typed words of %j are kept', async line => {
  expect(await rowsOf(line)).toEqual([['Kit', 'the view']]);
});

test.each([
  '<3',
  '<kisses 😘>',
  '<embarrassing photo omitted>',
  'I was sober <edited for legal reasons>',
  'it just says <Media omitted> here',
  'this message was deleted',
  'This message was deleted? What did it say',
  'Video call',
  'Missed voice call, sorry!',
  'Messages and calls are end-to-end encrypted, so tell me everything',
  "Who changed this group's icon",
  'I added you',
  'location: https://example.com/the-pub',
  'try bank.com (joint account)',
  'menu.pdf',
  '[Photo]',
  'POLL:',
  'plan\n\n7:30 - dinner: Luigi\n9:00 - film',
  'she said\n[14/03, 20:00] Jo: go for it\n[20:01, 14/03/2026] Jo: really',
  'tickets say\n2026-05-02 19:30 - doors open',
])('%j is kept as typed', async text => {
  expect(await rowsOf(android(`Kit: ${text}`))).toEqual([['Kit', text]]);
  expect(await rowsOf(iphone(`Kit: ${text}`))).toEqual([['Kit', text]]);
});

test.each(['שלום', '@Noor look', 'Hello! Is this Noor?', 'join us https://example.com'])(
  'a direction mark before %j does not make it a notice',
  async text => {
    expect(await rowsOf(iphone(`Kit: ${LRM}${text}`))).toEqual([['Kit', text]]);
  }
);

test('a placeholder in an unlisted language is known by its repeats', async () => {
  const photo = android('Kit: <Faili halijajumuishwa>');
  expect(await rowsOf(photo, android('Noor: hello'), photo)).toEqual([HELLO]);
});

test('a poll keeps its question and options', async () => {
  const poll = mark =>
    `Kit: ${mark}POLL:\nWhere?\n${mark}OPTION: Pub (2 votes)\n${mark}OPTION: Park (0 votes)`;
  expect(await rowsOf(android(poll('')))).toEqual([['Kit', 'Where?\nPub\nPark']]);
  expect(await rowsOf(iphone(poll(LRM)))).toEqual([['Kit', 'Where?\nPub\nPark']]);
});

test('a paste that starts mid-message keeps the fragment, with no speaker', async () => {
  expect(await rowsOf('and then it rained', android('Noor: hello'))).toEqual([
    [null, 'and then it rained'],
    HELLO,
  ]);
});

test('exports from two phones can be pasted together', async () => {
  expect(await rowsOf(android('Noor: hello'), iphone('Noor: hello'))).toEqual([HELLO, HELLO]);
});

test("a fragment shaped like another app's heading does not decide the format", async () => {
  expect(await rowsOf('pub — 7:30', android('Noor: hello'))).toEqual([[null, 'pub — 7:30'], HELLO]);
});
