import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { countOverlap, joinChats } from '../src';
import { me, SEEDED, them } from './samples';

describe('countOverlap', () => {
  test.each([
    ['See you at the café!', 'see you at the cafe'],
    ['that was fun 😀', 'that was fun'],
    [
      'I finally finished the puzzle that has covered my table since Christmas',
      'I finaIly finished the puzzle that has covered my table since Christmas',
    ],
    ['😀', '😀'],
  ])('reads %j and %j as one message', (first, second) => {
    expect(countOverlap([them(first)], [them(second)])).toBe(1);
  });

  test.each([
    ['shall we meet by the station at 7', 'shall we meet by the station at 8'],
    ['yes', 'yet'],
    ['I can make it on Friday', "I can't make it on Friday"],
    ['दिल', 'दाल'],
    ['😀', '😢'],
  ])('reads %j and %j as two', (first, second) => {
    expect(countOverlap([them(first)], [them(second)])).toBe(0);
  });

  test('tells the senders apart', () => {
    expect(countOverlap([them('hi')], [me('hi')])).toBe(0);
  });

  test('takes the longest overlap', () => {
    const laughs = [them('ha'), me('ha'), them('ha')];
    expect(countOverlap([me('joke'), ...laughs], [...laughs, me('anyway')])).toBe(3);
  });
});

describe('joinChats', () => {
  test('keeps a line that is repeated away from the seam', () => {
    const [earlier, later] = [
      [them('haha'), me('right?')],
      [them('haha'), me('so')],
    ];
    expect(joinChats(earlier, later)).toEqual([...earlier, ...later]);
  });

  test('rebuilds a chat from any two parts that cover it', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(them, me)), fc.nat(10), fc.nat(10), (senders, a, b) => {
        const chat = senders.map((say, index) => say(`message ${index}`));
        expect(joinChats(chat.slice(0, Math.max(a, b)), chat.slice(Math.min(a, b)))).toEqual(chat);
      }),
      SEEDED
    );
  });

  test('starts with the earlier part and ends with the later, however repetitive', () => {
    const chat = fc.array(fc.constantFrom(them('ha'), me('ha'), them('ok')));
    fc.assert(
      fc.property(chat, chat, (earlier, later) => {
        const joined = joinChats(earlier, later);
        expect(joined.slice(0, earlier.length)).toEqual(earlier);
        expect(joined.slice(joined.length - later.length)).toEqual(later);
        expect(joinChats(joined, later)).toEqual(joined);
      }),
      SEEDED
    );
  });
});
