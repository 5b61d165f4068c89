import { expect, it } from 'vitest';

import { createAppLock } from '../../src/state/appLock';

function setUp(result = 'unlocked') {
  const clock = { seconds: 0 };
  const lock = createAppLock({
    lock: { unlock: async () => result },
    isOn: () => true,
    now: () => new Date(clock.seconds * 1000),
  });
  return { lock, clock };
}

it.each([
  ['unlocked', false],
  ['unavailable', false],
  ['cancelled', true],
  ['failed', true],
])('starts locked, and after "%s" locked is %s', async (result, locked) => {
  const { lock } = setUp(result);
  expect(lock.state.getState().locked).toBe(true);
  await lock.unlock();
  expect(lock.state.getState().locked).toBe(locked);
});

it('covers the app in the switcher and locks it in the background', async () => {
  const { lock } = setUp();
  await lock.unlock();
  lock.onAppState('inactive');
  expect(lock.state.getState()).toEqual({ locked: false, away: true });
  lock.onAppState('background');
  lock.onAppState('active');
  expect(lock.state.getState()).toEqual({ locked: true, away: false });
});

it.each([
  [20, false],
  [61, true],
])('after %i s in a picker, locked is %s', async (seconds, locked) => {
  const { lock, clock } = setUp();
  await lock.unlock();
  await lock.runErrand(async () => lock.onAppState('background'));
  clock.seconds = seconds;
  lock.onAppState('active');
  expect(lock.state.getState().locked).toBe(locked);
});
