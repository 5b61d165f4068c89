import { expect, test } from 'vitest';

import { addInterests, bioProblem, typeInterests } from '../../src/profile/interests';

const EMPTY = { interests: [], pendingText: '' };

test.each([
  'hiking, live music, dogs',
  'hiking,live music,dogs,',
  'I love hiking, live music, and dogs',
  'Interests: hiking; live music; dogs',
  'Things I like:\r\n- hiking\r\n-live music\r\n* dogs\r\n',
  '• hiking • live music • dogs',
  '1. hiking\n2) live music\n(3) dogs',
  '1. hiking 2. live music 3. dogs',
  'hiking | live music / dogs',
  'hiking/live music/dogs',
  'hiking. live music. dogs.',
  'hiking\tlive\u00a0music\tdogs',
  'hiking   live music   dogs',
  '🏔️ hiking 🎸 live music 🐕‍🦺 dogs',
  '#hiking #live music#dogs',
  '“hiking”, "live music", dogs, Hiking',
  'hiking、live music，dogs',
  'hiking・live music ● dogs',
  'hiking + live music + dogs',
  '◦ hiking\n→ live music\u2028✓ dogs',
  'a) hiking\n2.live music\n3 - dogs',
  '1️⃣ hiking 2️⃣ live music 3️⃣ dogs',
  '- [x] hiking\n- [ ] **live music**\n- [ ] dogs',
  '["hiking", "live music", \'dogs\']',
  'Hobbies - hiking, live music, dogs...',
  'I’m into hiking, live music, dogs, etc.',
])('the pasted list %j gives three interests', text => {
  expect(typeInterests(EMPTY, text)).toEqual({
    ...EMPTY,
    interests: ['hiking', 'live music', 'dogs'],
  });
});

// prettier-ignore
test.each([
  'AC/DC', 'R&B', 'C#', 'Node.js', 'Dr. Who', 'sci-fi', 'rock and roll', '5-a-side', '90s hip hop',
  'films (horror, mostly)', '1,000-piece puzzles', 'Star Wars: Andor', 'hiking 🏔️', '🐶',
  '2.5D games', '10-pin bowling', "'90s films",
])('%j stays whole, typed or pasted', interest => {
  const typed = [...`${interest}\n`].reduce(
    (fields, key) => typeInterests(fields, fields.pendingText + key),
    EMPTY
  );
  expect(typed.interests).toEqual([interest]);
  expect(typeInterests(EMPTY, `${interest}, tea`).interests).toEqual([interest, 'tea']);
});

test.each([
  ['fish and chips', ['fish and chips']],
  ['playing Dungeons and Dragons', ['playing Dungeons and Dragons']],
  ['and black and white films', ['black and white films']],
  ['sea swimming and jazz.', ['sea swimming', 'jazz']],
])('a list that ends in %j', (end, items) => {
  expect(typeInterests(EMPTY, `hiking, ${end}`).interests).toEqual(['hiking', ...items]);
});

test('interests that are too long or too many stay in the field, to be edited', () => {
  const long = 'x'.repeat(31);
  const fields = addInterests(['Café'], `cafe, ${long}, jazz`);
  expect(fields).toEqual({ interests: ['Café', 'jazz'], pendingText: long });
  expect(bioProblem(fields)).toBe('Keep each interest to 30 characters');

  const two = addInterests([], `${long}, y${long}`);
  expect(typeInterests(two, two.pendingText.slice(1)).interests).toEqual([]);

  const crowded = addInterests([], [...'abcdefghijkl'].join());
  expect(crowded.pendingText).toBe('k, l');
  expect(bioProblem(crowded)).toBe('A bio takes up to 10 interests');
});

test('only a new bio needs an interest', () => {
  expect(bioProblem(EMPTY)).toBe('Add at least one interest');
  expect(bioProblem({ ...EMPTY, currentBio: 'Hi.' })).toBeNull();
});
