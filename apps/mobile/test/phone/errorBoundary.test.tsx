import { app, SIGNS } from './driver';

let mockIsBroken = true;
jest.mock('../../src/settings/WorkedExample', () => ({
  WorkedExample() {
    if (mockIsBroken) throw new Error('crash');
    return null;
  },
}));

jest.useFakeTimers();

test('a screen that crashes gives way to one that can try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.launch();
  await app.sees(SIGNS.crashed);
  mockIsBroken = false;
  await app.tryAgain();
  await app.sees(SIGNS.notice);
});
