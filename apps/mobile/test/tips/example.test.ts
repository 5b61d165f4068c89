import { expect, test } from 'vitest';
import { readExample } from '../../src/tips/example';

test('each labelled line becomes a part of the example', () => {
  expect(readExample('Caption: Monday\nThem: hi\nWeak: hey\nBetter: How was Lisbon?')).toEqual({
    caption: 'Monday',
    them: 'hi',
    weak: 'hey',
    better: 'How was Lisbon?',
  });
});

test('a label counts only at the start of a line', () => {
  expect(readExample('Weak: Better: late\nBetter: Them: 1, me: 0')).toEqual({
    weak: 'Better: late',
    better: 'Them: 1, me: 0',
  });
});
