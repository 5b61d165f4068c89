import { isDiskFull } from '../../src/native/diskFull';
import { createImageFolder } from '../../src/native/phone/imageFolder';
import { disk, folders } from './fakes/disk';

const images = createImageFolder();
const FOLDER = `${folders.documents}/screenshots`;
const JPEG = '/9j/4AAQ';

test('a fresh install has no images, and nothing to remove', async () => {
  expect(await images.list()).toEqual([]);
  expect(await images.read('a.jpg')).toBeNull();
  await expect(images.remove('a.jpg')).resolves.toBeUndefined();
});

test('keeps an image as bytes, by name, out of backups', async () => {
  await images.write('a.jpg', JPEG);
  expect(await images.list()).toEqual(['a.jpg']);
  expect(await images.read('a.jpg')).toBe(JPEG);
  expect(disk.read(`${FOLDER}/a.jpg`).toString('hex')).toMatch(/^ffd8/);
  expect([...disk.excludedFromBackup]).toEqual([FOLDER]);
});

test('removes only the named image', async () => {
  await images.write('a.jpg', JPEG);
  await images.write('b.jpg', JPEG);
  await images.remove('a.jpg');
  expect(await images.list()).toEqual(['b.jpg']);
});

test('rejects when an image could not be removed', async () => {
  await images.write('a.jpg', JPEG);
  disk.undeletable.add(`${FOLDER}/a.jpg`);
  await expect(images.remove('a.jpg')).rejects.toThrow('EPERM');
});

test('a full disk is recognised, and leaves no half-written image', async () => {
  disk.full = true;
  expect(await images.write('a.jpg', JPEG).catch(isDiskFull)).toBe(true);
  expect(await images.list()).toEqual([]);
});
