import { expect, test } from 'vitest';

import { SENTENCES } from '../../../../packages/contracts/test/chat-windows';
import { namesAgree, recognise } from '../../src/matches/recognise';
import { phoneWith, round, stateOf } from '../storage/helpers';

const [A, B, C, D] = SENTENCES;
const USUAL = ['is that your dog in the second picture?', ">yes that's Biscuit, he runs the house"];

// prettier-ignore
test.each([
  ['Sam', 'SAM 🧗', true], ['Sam', 'Tall Sam', true], ['Sam J.', 'Sam Jones', true], ['🌸', '🌸', true],
  ['Sam Jones', 'Sam Smith', false], ['Hinge Sam', 'Hinge Priya', false], ['Sam', 'Samira', false],
  ['J', 'Jo', false], ['🌸', 'Sam', false],
])('whether %s and %s agree is %s', (a, b, agree) => {
  expect([namesAgree(a, b), namesAgree(b, a)]).toEqual([agree, agree]);
});

// prettier-ignore
test.each([
  ['the same name and words', 'Sam', ['Sam', USUAL], ['Sam', USUAL], 'continued', 'chosen'],
  ['the same words and no name', 'Sam', ['Sam', USUAL], [null, USUAL], 'continued', 'chosen'],
  ['a usual exchange under another name', 'Sam', [null, USUAL], ['Priya', USUAL], 'unsure', 'unsure'],
  ['one script under two names', 'Sam', ['Sam', [A, `>${B}`, C]], ['Priya', [A, `>${B}`, C]], 'unsure', 'unsure'],
  ['the first header of a nicknamed match', 'Climber', [null, [A, `>${B}`, C]], ['Priya', [A, `>${B}`, C]], 'continued', 'chosen'],
  ['more of a nicknamed match', 'Climber', ['Priya', USUAL], ['Priya', USUAL], 'continued', 'chosen'],
  ['new words of a nicknamed match', 'Climber', ['Priya', USUAL], ['Priya', [D]], 'unsure', 'chosen'],
  ['a stranger', 'Sam', ['Sam', USUAL], ['Priya', [D]], 'new', 'unsure'],
])('recognises %s', async (_, name, before, now, fromHome, underMatch) => {
  const { phone, store } = await phoneWith();
  const { id } = await store.createMatch({ name });
  const headed = ([theirName, lines], matchId) => round(lines, null, { theirName, matchId });
  await store.createSession(headed(before, id), []);
  const { matches } = stateOf(await phone.load());
  expect(recognise(headed(now, null), matches).is).toBe(fromHome);
  expect(recognise(headed(now, id), matches).is).toBe(underMatch);
});

test('a marked chat is recognised under another name', async () => {
  const { store } = await phoneWith();
  const { id } = await store.createMatch({ name: 'Sam', underage: true });
  const lines = [A, `>${B}`, C];
  await store.createSession(round(lines, null, { theirName: 'Sam', matchId: id }), []);
  const renamed = round(lines, null, { theirName: 'Jo' });
  expect(recognise(renamed, stateOf(store).matches)).toEqual({ is: 'continued', matchId: id });
});

test('a line that was copied helps to recognise the next screenshot', async () => {
  const { store } = await phoneWith();
  const { id } = await store.createMatch({ name: 'Sam' });
  const first = round([USUAL[0]], null, { matchId: id });
  const line = Object.assign(first.suggestions[0], { text: USUAL[1].slice(1), copied: true });
  await store.createSession({ ...first, copiedLineId: line.id }, []);
  const { matches, sessions } = stateOf(store);
  const next = theirName => round([...USUAL, D], null, { theirName });
  expect(recognise(next('Sam'), matches).is).toBe('unsure');
  expect(recognise(next('Sam'), matches, sessions).is).toBe('continued');
  expect(recognise(next('Priya'), matches, sessions).is).toBe('unsure');
});
