import { LIMITS } from '@wingline/contracts';

import { isDiskFull } from '../../src/native/diskFull';
import { createDocuments } from '../../src/native/phone/documents';
import { createPhotoSource } from '../../src/native/phone/photoSource';
import { disk } from './fakes/disk';
import { imageFile } from './fakes/images';
import { pickers } from './fakes/pickers';
import { sharedImage } from './fakes/shares';
import { zipOf } from './fakes/zips';

const documents = createDocuments();
const photos = createPhotoSource();
const SLICES = ['{"title":', '"café ☕️ مرحبا 👩‍❤️‍👩"', '}'];
const TEXT = SLICES.join('');

const saveSlices = (afterEachSlice = () => {}) =>
  documents.save('my history.json', async append => {
    for (const slice of SLICES) {
      await append(slice);
      await afterEachSlice();
    }
  });

afterEach(() => expect(disk.files()).toEqual([]));

describe('saving', () => {
  test('joins the slices under the given name, whatever is swept meanwhile', async () => {
    expect(await saveSlices(photos.sweep)).toBe(true);
    expect(pickers.saved).toEqual([{ name: 'my history.json', text: TEXT }]);
  });

  test('leaves alone a screenshot that is being prepared', async () => {
    const photo = await photos.open(sharedImage(imageFile(720, 1280)).uri);
    await saveSlices();
    await expect(photo.toJpeg({ maxSide: 1280, quality: 0.7 })).resolves.toBeTruthy();
    await photos.sweep();
  });

  test('is false when cancelled', async () => {
    pickers.agreesToSave = false;
    expect(await saveSlices()).toBe(false);
  });

  test('rejects when the picker resolves with an error', async () => {
    pickers.failure = 'No data was copied';
    await expect(saveSlices()).rejects.toThrow('No data was copied');
  });

  test('offers nothing when the writer fails halfway', async () => {
    const error = new Error('A record could not be read');
    await expect(saveSlices(() => Promise.reject(error))).rejects.toBe(error);
    expect(pickers.saved).toEqual([]);
  });

  test('offers nothing when the disk fills halfway, and tells why', async () => {
    expect(await saveSlices(() => (disk.full = true)).catch(isDiskFull)).toBe(true);
    expect(pickers.saved).toEqual([]);
  });
});

describe('opening', () => {
  test('reads a picked file as text', async () => {
    pickers.chosen = [TEXT];
    expect(await documents.open()).toBe(TEXT);
  });

  test.each([
    ['.txt', TEXT],
    ['.zip', zipOf({ '_chat.txt': TEXT })],
  ])('reads a chat from a %s', async (_, file) => {
    pickers.chosen = [file];
    expect(await documents.openChat()).toEqual({ text: TEXT, imageUris: [] });
  });

  test('refuses a chat past the limit without reading it', async () => {
    pickers.chosen = ['a'.repeat(LIMITS.chatFileBytes + 1)];
    expect((await documents.openChat()).problem).toBe('tooLarge');
    expect([...disk.opened]).toEqual([]);
  });

  test('is null when cancelled', async () => {
    expect(await documents.open()).toBeNull();
    expect(await documents.openChat()).toBeNull();
  });

  test('never takes a failure for a cancel', async () => {
    pickers.failure = 'The provider has gone';
    await expect(documents.open()).rejects.toThrow('The provider has gone');
    expect((await documents.openChat()).problem).toBe('unreadable');
  });
});
