import { expect, it } from 'vitest';

import { failureFrom } from '../../src/api';
import { wordFailure } from '../../src/calls';

it.each([
  [1800, 'Slow down — try again in 30 min'],
  [91, 'Slow down — try again in 2 min'],
  [90, 'Slow down — try again in 90 s'],
  [0, 'You can try again now'],
])('with %i s left, a limit reads "%s"', (wait, title) => {
  expect(wordFailure(failureFrom(429, { retryAfter: 1800 }), wait).title).toBe(title);
});

it.each([
  ['install', /^You've used your 30/],
  ['address', /^Many people on this network/],
  ['total', /^Wingline has reached its own limit/],
  [undefined, /^Everything you entered/],
])('the %s limit gives its own reason', (limit, reason) => {
  expect(wordFailure(failureFrom(429, { retryAfter: 40, limit }), 40).detail).toMatch(reason);
});
