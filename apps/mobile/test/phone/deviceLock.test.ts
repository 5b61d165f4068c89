import { createDeviceLock } from '../../src/native/phone/deviceLock';
import { security } from './fakes/screenLock';

const lock = createDeviceLock();

test.each([
  ['unlocked', 'unlocked'],
  ['cancelled', 'cancelled'],
  ['failed', 'failed'],
  ['something new', 'failed'],
  [null, 'failed'],
  [new Error('unavailable'), 'failed'],
])('the answer %s is %s, and the next try asks again', async (answer, result) => {
  security.answer = answer;
  expect(await lock.unlock()).toBe(result);
  security.answer = 'unlocked';
  expect(await lock.unlock()).toBe('unlocked');
  expect(security.prompts).toBe(2);
});

test('is unavailable only while the phone has no screen lock', async () => {
  Object.assign(security, { hasScreenLock: false, answer: 'cancelled' });
  expect(await lock.unlock()).toBe('unavailable');
  security.hasScreenLock = true;
  expect(await lock.unlock()).toBe('cancelled');
});

test('a double tap shows one prompt', async () => {
  expect(await Promise.all([lock.unlock(), lock.unlock()])).toEqual(['unlocked', 'unlocked']);
  expect(security.prompts).toBe(1);
});

test('hides and shows the app switcher preview', () => {
  lock.hideInAppSwitcher(true);
  expect(security.previewHidden).toBe(true);
  lock.hideInAppSwitcher(false);
  expect(security.previewHidden).toBe(false);
});
