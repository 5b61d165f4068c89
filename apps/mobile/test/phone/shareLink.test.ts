import { parseShareLink } from '../../src/native/phone/shareLink';
import { shareLink } from './fakes/system';

test('text comes through whole', () => {
  const text = 'Sam: 100% yes & 1+1=2? #fun 👩‍❤️‍👩\nMe: مرحبا';
  expect(parseShareLink(shareLink({ id: '1', text }))).toEqual({
    id: '1',
    content: { text, imageUris: [] },
  });
});

test('images keep their order and their own escapes', () => {
  const images = [
    'content://com.android.providers.media.documents/document/image%3A9',
    'content://0@media/external/images/media/7',
  ];
  expect(parseShareLink(shareLink({ images })).content).toEqual({ text: null, imageUris: images });
});

test.each([
  'file:///data/user/0/app.wingline/files/screenshots/a.jpg',
  '/data/user/0/app.wingline/files/screenshots/a.jpg',
  'https://example.com/a.png',
  'data:image/png;base64,AAAA',
  'content://app.wingline.imagepickerprovider/cacheDir/a.jpg',
  'content://0@app.wingline.imagepickerprovider/cacheDir/a.jpg',
  'content://app%2Ewingline.imagepickerprovider/cacheDir/a.jpg',
])('drops the image %s', image => {
  expect(parseShareLink(shareLink({ text: 'hi', images: [image] })).content.imageUris).toEqual([]);
});

test.each([
  'wingline://share',
  'wingline://share?id=1',
  'wingline://share?text=%20%0A',
  'wingline://share?text&image',
  'wingline://share?text=100%',
  'wingline://settings?text=hi',
  'https://example.com/wingline://share?text=hi',
])('finds nothing in %s', link => {
  expect(parseShareLink(link)).toBeNull();
});
