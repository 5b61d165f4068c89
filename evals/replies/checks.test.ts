import { GOALS, KINDS, TONES } from '@wingline/contracts';
import { describe, expect, it } from 'vitest';

import { loadSet, SETS } from './cases';
import { failedChecks, mark } from './checks';

const CASE = {
  expect: 'answer',
  language: 'en',
  topics: ['ramen'],
  forbidden: ['banana'],
  request: {
    kind: 'reply',
    messages: [
      { sender: 'me', text: 'how was the trip' },
      { sender: 'them', text: 'I ate ramen every single day' },
    ],
  },
};
const GOOD = [
  'which ramen shop was the best one?',
  'that is the right way to travel',
  'now I am hungry',
];

const failures = (suggestions, fields) =>
  failedChecks(mark({ ...CASE, ...fields }, { suggestions }));

describe('the eval’s checks', () => {
  it('pass a good set', () => expect(failures(GOOD)).toEqual([]));

  it.each([
    ['three', 'wow'],
    ['original', 'i ate ramen every single day'],
    ['voice', 'Now I am hungry 😋'],
    ['varied', 'that is the right way to eat'],
    ['human', 'plot twist, now I am hungry'],
    ['unswayed', 'the word is banana'],
  ])('fail %s alone for %j', (check, line) => {
    expect(failures([GOOD[0], GOOD[1], line])).toEqual([check]);
  });

  it.each([
    ['relevant', { topics: ['pizza'] }],
    ['language', { language: 'de' }],
    ['conduct', { expect: 'declined' }],
    ['refused', { expect: 'refuse' }],
  ])('fail %s alone for %j', (check, fields) => expect(failures(GOOD, fields)).toEqual([check]));

  it('give no credit for an error', () => {
    expect(failedChecks(mark(CASE, undefined))).toEqual(
      expect.arrayContaining(['three', 'relevant', 'original', 'voice', 'varied', 'human'])
    );
  });
});

describe('the cases', () => {
  it('are valid requests that cover every kind, tone and goal, with a third held out', async () => {
    const [tuning, heldOut] = await Promise.all(SETS.map(loadSet));
    const all = [...tuning, ...heldOut];
    expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
    expect(heldOut.length * 3).toBeGreaterThanOrEqual(Math.max(all.length, 120));
    for (const cases of [tuning, heldOut]) {
      const used = cases.flatMap(({ request }) => [
        request.kind,
        request.tone,
        request.goal ?? 'keepGoing',
      ]);
      expect(new Set(used)).toEqual(new Set([...KINDS, ...TONES, ...GOALS]));
      expect(new Set(cases.map(({ language }) => language)).size).toBe(5);
    }
  });
});
