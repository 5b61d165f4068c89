import { createDeviceLock } from '../../src/native/phone/deviceLock';
import { security } from './fakes/keychain';

const lock = createDeviceLock();

async function attempt(promptError = null) {
  Object.assign(security, { promptError, prompts: 0 });
  return { result: await lock.unlock(), prompts: security.prompts };
}

test('asks once each time, the first time too', async () => {
  expect(await attempt()).toEqual({ result: 'unlocked', prompts: 1 });
  expect(await attempt()).toEqual({ result: 'unlocked', prompts: 1 });
});

test.each(['E_AUTH_CANCELED', 'E_AUTH_ERROR', 'E_BIOMETRIC_LOCKOUT'])(
  '%s denies without a second prompt, and the next try can succeed',
  async code => {
    await attempt();
    expect(await attempt(code)).toEqual({ result: 'denied', prompts: 1 });
    expect(await attempt()).toEqual({ result: 'unlocked', prompts: 1 });
  }
);

test('a failing keystore does not open the app', async () => {
  await attempt();
  expect((await attempt('E_INTERNAL_ERROR')).result).toBe('denied');
});

test('is unavailable once the passcode is removed', async () => {
  await attempt();
  security.removePasscode();
  expect(await attempt()).toEqual({ result: 'unavailable', prompts: 0 });
});

describe.each([
  [
    'the passcode is removed and set again',
    () => {
      security.removePasscode();
      security.hasPasscode = true;
    },
  ],
  ['fingerprints change', security.changeFingerprints],
])('after %s', (_, change) => {
  beforeEach(async () => {
    await attempt();
    change();
  });

  test('the owner gets in', async () => {
    expect(await attempt()).toEqual({ result: 'unlocked', prompts: 1 });
  });

  test('nobody else does', async () => {
    expect(await attempt('E_AUTH_CANCELED')).toEqual({ result: 'denied', prompts: 1 });
  });
});

test('an item that can never be read is replaced for the next try', async () => {
  await attempt();
  security.spoilItem();
  expect((await attempt()).result).toBe('denied');
  expect(await attempt()).toEqual({ result: 'unlocked', prompts: 1 });
});

test('where the passcode cannot be asked for, a fingerprint is needed', async () => {
  security.beforeAndroid11 = true;
  expect(await attempt()).toEqual({ result: 'unlocked', prompts: 1 });
  security.hasFingerprint = false;
  expect(await attempt()).toEqual({ result: 'unavailable', prompts: 0 });
});

test('hides and shows the app switcher preview', () => {
  lock.hideInAppSwitcher(true);
  expect(security.previewHidden).toBe(true);
  lock.hideInAppSwitcher(false);
  expect(security.previewHidden).toBe(false);
});
