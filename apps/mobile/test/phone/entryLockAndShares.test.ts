import { act } from '@testing-library/react-native';

import { app, QUESTION, SIGNS } from './driver';
import { disk } from './fakes/disk';
import { imageFile, imagesIn } from './fakes/images';
import { requests } from './fakes/networking';
import { security } from './fakes/screenLock';
import { lentFile, share, sharedImage } from './fakes/shares';
import { system } from './fakes/system';
import { streamedZipOf } from './fakes/zips';

const CHAT = `[07/01/2027, 21:04:11] Alex: hey\n[07/01/2027, 21:05:40] Sam: ${QUESTION}`;

jest.useFakeTimers();

const moveApp = state => act(async () => system.moveApp(state));

function shareScreenshots() {
  share({ files: ['first', 'second'].map(name => sharedImage(imageFile(1080, 2400, { name }))) });
}

async function expectNothingSent() {
  // Long enough for the sweep that follows launch.
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(requests).toEqual([]);
}

async function expectScreenshotsSent() {
  const request = await app.requestForShare();
  expect(imagesIn(request)).toMatchObject([{ name: 'first' }, { name: 'second' }]);
  await app.receiveAnswer(request);
  expect(disk.contents()).toEqual([]);
}

test('screenshots that launch the app wait for the notice', async () => {
  shareScreenshots();
  await app.launch();
  await expectNothingSent();
  await app.acceptNotice();
  await expectScreenshotsSent();
});

test.each([
  ['text', () => ({ text: CHAT })],
  ['a link', () => ({ link: `wingline://share?text=${encodeURIComponent(CHAT)}` })],
  [
    'a zip',
    () => ({ files: [lentFile('Sam.zip', 'application/zip', streamedZipOf({ 'Sam.txt': CHAT }))] }),
  ],
])('a chat shared as %s is shown, and not sent', async (_, incoming) => {
  await app.openHome();
  await act(async () => share(incoming()));

  expect(await app.message(2)).toHaveDisplayValue(QUESTION);
  await expectNothingSent();
  expect(disk.contents()).toEqual([]);
});

describe('with the app lock on', () => {
  beforeEach(async () => {
    // The harder case: asking sends the app to the background, which must not lock it again.
    security.beforeAndroid11 = true;
    await app.openHome();
    await app.switchLockOn();
    security.answer = 'cancelled';
  });

  test('leaving hides the app until its owner unlocks it, and a failure says so', async () => {
    expect(security.previewHidden).toBe(true);
    await moveApp('background');
    await moveApp('active');
    await app.sees(SIGNS.locked);
    app.doesNotSee(SIGNS.unlockFailed);

    security.answer = 'failed';
    await app.unlock();
    await app.sees(SIGNS.unlockFailed);
    app.doesNotSee(SIGNS.settings);

    security.answer = 'unlocked';
    await app.unlock();
    await app.sees(SIGNS.settings);
  });

  test('the app starts locked, and opens once the phone has no screen lock', async () => {
    await app.restart();
    await app.sees(SIGNS.locked);
    app.doesNotSee(SIGNS.home);

    security.hasScreenLock = false;
    await app.unlock();
    await app.sees(SIGNS.home);
  });

  test('screenshots shared to the running app wait for the lock', async () => {
    await moveApp('background');
    await act(async () => shareScreenshots());
    await moveApp('active');
    await expectNothingSent();

    security.answer = 'unlocked';
    await app.unlock();
    await expectScreenshotsSent();
  });
});
