import { createPhoneDevice } from '../../src/native/phone';
import { sqliteError } from './fakes/database';
import { disk, onAndroid } from './fakes/disk';
import { system } from './fakes/system';

const device = createPhoneDevice();
const TEXT = 'Meeting Zoë at 7 ☕️\n100% & more';

test('copied text reads back whole', async () => {
  device.copyText(TEXT);
  expect(await device.readClipboard()).toBe(TEXT);
});

test.each([
  [null, ''],
  [{ image: 'Screenshot.png' }, ''],
  [{ text: 'null and void' }, 'null and void'],
  [{ text: 'null' }, onAndroid ? '' : 'null'],
])('the clip %j reads as %j', async (clip, text) => {
  system.clip = clip;
  expect(await device.readClipboard()).toBe(text);
});

test.each([false, true])('text reaches the share sheet (closed unused: %s)', async closes => {
  system.closesShareSheet = closes;
  await expect(device.shareText(TEXT)).resolves.toBeUndefined();
  expect(system.sharedOut).toEqual([TEXT]);
});

test.each([
  ['de', 'de'],
  ['zh-Hant-TW', 'zh-Hant-TW'],
  ['es-419', 'es-419'],
  ['ar-EG-u-fw-mon-ms-metric-mu-celsius-nu-latn', 'ar-EG'],
])('the language %s is %s', (language, tag) => {
  system.language = language;
  expect(device.language()).toBe(tag);
});

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the appearance %s is applied, and kept for the next launch', (appearance, colorScheme) => {
  system.colorScheme = null;
  device.setAppearance(appearance);
  expect(system).toMatchObject({ colorScheme, rememberedAppearance: appearance });
});

test('an error goes to the log', () => {
  const log = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const error = new Error('Saving failed');
  device.reportError(error);
  expect(log).toHaveBeenCalledWith(error);
});

describe('a full disk', () => {
  test('is recognised in what the store throws, however deep the cause', async () => {
    disk.full = true;
    const cause = await device.keyValue.setMany({ key: 'value' }).catch(error => error);
    expect(device.isDiskFull(cause)).toBe(true);
    expect(device.isDiskFull(new Error('a', { cause: new Error('b', { cause }) }))).toBe(true);
  });

  test.each([
    { code: 'NSCocoaErrorDomain:640', message: 'Das Volume hat nicht genügend Speicherplatz.' },
    { name: 'QuotaExceededError', message: '' },
  ])('is recognised in %j', error => {
    expect(device.isDiskFull(error)).toBe(true);
  });

  const circular = new Error('Its own cause');
  circular.cause = circular;

  test.each([
    sqliteError('database disk image is malformed (code 11 SQLITE_CORRUPT)'),
    sqliteError('disk I/O error (code 522 SQLITE_IOERR_SHORT_READ)'),
    new Error("ENOENT: no such file or directory, open 'a.jpg'"),
    circular,
    null,
    undefined,
  ])('is not blamed for %s', error => {
    expect(device.isDiskFull(error)).toBe(false);
  });
});
