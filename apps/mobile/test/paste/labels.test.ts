import { expect, test } from 'vitest';
import { senderNamed } from '../../src/paste';
import { rowsOf } from './rowsOf';

test.each([
  ['Me', 'me'],
  [' ME ', 'me'],
  ['Moi', 'me'],
  ['them', 'them'],
  ['Her', 'them'],
  ['My match', 'them'],
  ['You', null],
  ['Ella', null],
  ['Mel', null],
])('the label %j means %j', (label, sender) => {
  expect(senderNamed(label)).toBe(sender);
});

test.each([
  ['Them: hi', ['Them']],
  ['me:hi\nher:hi', ['me', 'her']],
  ['noor: hi\nme: hi', ['noor', 'me']],
  ['Noor: hi\nKit: hi', ['Noor', 'Kit']],
  ['noor: hi\nkit_92: hi\nNoor: hi', ['noor', 'kit_92', 'noor']],
  ['Ben Price: hi\nAna de Sousa: hi\nBen Price: hi', ['Ben Price', 'Ana de Sousa', 'Ben Price']],
  ['+44 7700 900123: hi\nMe: hi', ['+44 7700 900123', 'Me']],
  ['小明：hi\n我：hi', ['小明', '我']],
  ['Sam (18:03): hi\nAlex (18:04): hi', ['Sam', 'Alex']],
  ['18:03 Sam: hi\n18:04 Alex: hi\n18:05 Sam: hi', ['Sam', 'Alex', 'Sam']],
  ['6:03 PM Sam: hi\n6:04 PM Alex: hi', ['Sam', 'Alex']],
  ['Sarah, 28: hi\nMe: hi\nSarah, 28: hi', ['Sarah, 28', 'Me', 'Sarah, 28']],
  ['Paris: hi\nKit: hi', ['Paris', 'Kit']],
  ['Zoé : hi\nMoi : hi', ['Zoé', 'Moi']],
])('%j has the speakers %j', async (paste, speakers) => {
  expect(await rowsOf(paste)).toEqual(speakers.map(speaker => [speaker, 'hi']));
});

test('a line without a speaker continues the message above it', async () => {
  expect(await rowsOf('Them: best film?', 'Me: easy', 'Mission: Impossible', 'PS: hi')).toEqual([
    ['Them', 'best film?'],
    ['Me', 'easy\nMission: Impossible\nPS: hi'],
  ]);
});

test.each([
  ['Me', 'Them'],
  ['Noor', 'Kit'],
])('%s and %s need no space after the colon', async (one, other) => {
  const rows = [
    [one, 'hi'],
    [other, '2 mins'],
    [one, 'I know'],
    [other, 'k'],
    [one, 'plan: pub'],
  ];
  expect(await rowsOf(...rows.map(row => row.join(':')))).toEqual(rows);
});

test.each([
  "two options\nItalian: Luigi's\nThai: Bangkok house",
  'pick one\nBowling: loud\nKaraoke: louder',
])('the list in %j stays in its message', async text => {
  expect(await rowsOf(`Them: ${text}`)).toEqual([['Them', text]]);
  expect(await rowsOf('Me: so?', `Kit: ${text}`)).toEqual([
    ['Me', 'so?'],
    ['Kit', text],
  ]);
});

test('a labelled chat may start mid-message', async () => {
  expect(await rowsOf('in the end', 'Noor: oh no', 'Kit: yes', 'Noor: ha')).toEqual([
    [null, 'in the end'],
    ['Noor', 'oh no'],
    ['Kit', 'yes'],
    ['Noor', 'ha'],
  ]);
});

test.each([
  ['Telegram on Android', 'Noor:\nhi\n\nquiz tonight?\n\nKit:\nyes'],
  ['Discord', 'Noor — 9:41 PM\nhi\n[9:42 PM]\nquiz tonight?\nKit — 9:43 PM\nyes'],
])('in %s, one name covers a run of messages', async (_, paste) => {
  expect(await rowsOf(paste)).toEqual([
    ['Noor', 'hi'],
    ['Noor', 'quiz tonight?'],
    ['Kit', 'yes'],
  ]);
});
