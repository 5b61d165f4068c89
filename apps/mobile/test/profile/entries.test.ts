import { expect, test } from 'vitest';

import { edited, lengthProblem, reviewProblem, withAdvice } from '../../src/profile/entries';

const entryOf = line => ({ prompt: line.split('=')[0], text: line.split('=')[1] });

// prettier-ignore
test.each([
  ['one answer under two prompts', [], ['Food=Pizza', 'Vice=Pizza'], ['Food=Pizza 0', 'Vice=Pizza 1']],
  ['the same, in another order', ['Food=Pizza', 'Vice=Pizza'], ['Vice=Pizza', 'Food=Pizza'], ['Food=Pizza 1', 'Vice=Pizza 0']],
  ['answers that are only emoji', ['Food=🍕'], ['Pet=🐶', 'Food=🍕'], ['Food=🍕 1', 'Pet=🐶 0']],
  ['a misreading that was corrected', ['Goal=To travel the world'], ['Goa1=To travel the worid'], ['Goal=To travel the world 0']],
  ['a bio written from answers', ['=Hi there'], ['='], ['=Hi there 0']],
  ['other words under a stored prompt', ['Goal=Run far'], ['Goal=Own a goat'], ['Goal=Run far -', 'Goal=Own a goat 0']],
])('a review of %s puts each piece of advice on its entry', (_, stored, reviewed, expected) => {
  const advised = reviewed.map((line, at) => ({ ...entryOf(line), reason: `${at}` }));
  const entries = withAdvice(stored.map(entryOf), advised, () => 'new');
  expect(entries.map(one => `${one.prompt}=${one.text} ${one.advice?.reason ?? '-'}`)).toEqual(expected);
});

test('advice goes once the words are new', () => {
  const entry = { ...entryOf('Goal=To travel the world'), advice: { reason: 'Vague' } };
  expect(edited(entry, entryOf('Goal=Own a goat')).advice).toBeNull();
});

test("an entry is measured by its app's lengths", () => {
  const bio = { prompt: '', text: 'x'.repeat(301) };
  expect(lengthProblem('tinder', bio)).toBeNull();
  expect(lengthProblem('bumble', bio)).toBe('1 character too long for Bumble');
});

test('a profile that one review cannot hold says why', () => {
  expect(reviewProblem(Array(8).fill(entryOf('a=b')))).toBeNull();
  expect(reviewProblem(Array(9).fill(entryOf('a=b')))).toMatch('up to 8');
  expect(reviewProblem([entryOf(`=${'x'.repeat(501)}`)])).toMatch('Shorten');
});
