import { createPhotoSource } from '../../src/native/phone/photoSource';
import { disk, folders } from './fakes/disk';
import { decodeImage, imageFile, ImageResizer, RNCImageEditor } from './fakes/images';
import { pickers } from './fakes/pickers';

const photos = createPhotoSource();
const UPLOAD = { maxSide: 1280, quality: 0.7 };
const SHARED = 'content://media/external/images/media/7';

async function pickAndOpen(file, origin = 'gallery') {
  pickers.chosen = [file];
  const { uris } = await photos.pick(origin, 1);
  return photos.open(uris[0]);
}

describe.each(['gallery', 'files'])('from the %s', origin => {
  test('a screenshot becomes a 1,280 px JPEG at quality 70, and no copy remains', async () => {
    const photo = await pickAndOpen(imageFile(1080, 2400, { gps: 'home' }), origin);
    const jpeg = decodeImage(await photo.toJpeg(UPLOAD));
    expect(jpeg).toEqual({ width: 576, height: 1280, format: 'JPEG', quality: 70 });

    expect(disk.contents()).not.toEqual([]);
    await photos.sweep();
    expect(disk.contents()).toEqual([]);
  });

  test('cancelling is not an error', async () => {
    expect(await photos.pick(origin, 4)).toEqual({ status: 'cancelled' });
  });

  test('files keep the picker’s order, and those past the limit are left out and swept', async () => {
    pickers.chosen = [300, 100, 200].map(width => imageFile(width, 900));
    const { uris } = await photos.pick(origin, 2);
    const opened = await Promise.all(uris.map(uri => photos.open(uri)));
    expect(opened.map(photo => photo.width)).toEqual([300, 100]);

    await photos.sweep();
    expect(disk.contents()).toEqual([]);
  });

  test('a picker that fails rejects, and leaves nothing', async () => {
    pickers.failure = 'others';
    await expect(pickAndOpen(imageFile(10, 10), origin)).rejects.toThrow(/others|not be read/);
    await photos.sweep();
    expect(disk.contents()).toEqual([]);
  });

  test('a file that is not an image rejects', async () => {
    await expect(pickAndOpen('%PDF-1.7', origin)).rejects.toThrow(/not an image|JSON/);
  });
});

test('refused access is reported as denied', async () => {
  pickers.failure = 'permission';
  expect(await photos.pick('gallery', 1)).toEqual({ status: 'denied' });
});

test('a small image is not enlarged', async () => {
  const photo = await pickAndOpen(imageFile(320, 640));
  expect(decodeImage(await photo.toJpeg(UPLOAD))).toMatchObject({ width: 320, height: 640 });
});

test('a band of a tall capture is cut at full size and loses its location', async () => {
  const photo = await pickAndOpen(imageFile(1080, 21000, { gps: 'home' }));
  expect(photo).toMatchObject({ width: 1080, height: 21000 });

  const piece = decodeImage(await photo.toJpeg({ ...UPLOAD, band: { top: 4000, height: 2160 } }));
  expect(piece).toEqual({ top: 4000, width: 640, height: 1280, format: 'JPEG', quality: 70 });
  await photos.sweep();
  expect(disk.contents()).toEqual([]);
});

test('a shared image stays readable after its grant lapses, until the sweep', async () => {
  disk.granted.set(SHARED, imageFile(720, 1280));
  const photo = await photos.open(SHARED);
  disk.granted.clear();
  expect(decodeImage(await photo.toJpeg(UPLOAD)).width).toBe(720);

  await expect(photos.open(SHARED)).rejects.toThrow('ENOENT');
  await photos.sweep();
  expect(disk.contents()).toEqual([]);
});

test('the sweep finds what a crash left halfway through cropping and resizing', async () => {
  disk.granted.set(SHARED, imageFile(1080, 9000));
  const size = { width: 1080, height: 2000 };
  const { uri } = await RNCImageEditor.cropImage(SHARED, { offset: { y: 0 }, size });
  await ImageResizer.createResizedImage(uri, 1280, 1280, 'JPEG', 70);

  await photos.sweep();
  expect(disk.contents()).toEqual([]);
});

test('the sweep spares kept screenshots and what the system keeps in the caches', async () => {
  disk.write(`${folders.documents}/screenshots/0b0e7c0e-6f0a-4c57-9d55-0a3f4c1b2d3e.jpg`, 'kept');
  disk.write(`${folders.caches}/http-cache/journal`, 'in use');
  const before = disk.contents();

  await photos.sweep();
  expect(disk.contents()).toEqual(before);
});
