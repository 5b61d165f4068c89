import { setImmediate as settled } from 'node:timers/promises';

import { LIMITS } from '@wingline/contracts';

import { createPhotoSource } from '../../src/native/phone/photoSource';
import { createShareInbox } from '../../src/native/phone/shareInbox';
import { disk, folders } from './fakes/disk';
import { imageFile } from './fakes/images';
import { closeInbox, lentFile, share, sharedImage } from './fakes/shares';
import { streamedZipOf } from './fakes/zips';

const CHAT = 'Sam: 100% yes & 1+1=2? #fun 👩‍❤️‍👩\nMe: مرحبا';
const CAPTION = 'Chat history is attached as "WhatsApp Chat with Sam" file to this email.';
const AS_TEXT = { text: CHAT, imageUris: [] };
const UNREADABLE = { text: null, imageUris: [], problem: 'unreadable' };

const chatFile = () => lentFile('WhatsApp Chat with Sam.txt', 'text/plain', CHAT);
const contactCard = () => lentFile('Sam.vcf', 'text/x-vcard', 'BEGIN:VCARD');
const photo = () => lentFile('IMG-WA0001.jpg', 'image/jpeg', imageFile(800, 600));

/** What a subscriber gets when these shares launch the app. */
async function launchWith(...shares) {
  shares.forEach(share);
  const received = [];
  createShareInbox().subscribe(shared => received.push(shared));
  await settled();
  closeInbox();
  return received;
}

beforeEach(closeInbox);
afterEach(() => expect(disk.contents()).toEqual([]));

test('shares wait in order for a listener, and each arrives once', async () => {
  const texts = [];
  share({ text: 'launch' });
  const inbox = createShareInbox();
  [{ files: [chatFile()] }, { text: 'hey' }, { text: 'hey' }].forEach(share);
  await settled();

  inbox.subscribe(({ text }) => texts.push(text))();
  share({ text: 'later' });
  await settled();
  expect(texts).toEqual(['launch', CHAT, 'hey', 'hey']);

  inbox.subscribe(({ text }) => texts.push(text));
  expect(texts.slice(4)).toEqual(['later']);
});

test('images keep their order, lose their caption and outlast a sweep', async () => {
  const photos = createPhotoSource();
  const files = [300, 100, 200].map(width => sharedImage(imageFile(width, 900)));
  const [{ text, imageUris }] = await launchWith({ text: 'Sent from my gallery', files });
  await photos.sweep();

  const opened = await Promise.all(imageUris.map(photos.open));
  expect(opened.map(({ width }) => width)).toEqual([300, 100, 200]);
  expect(text).toBeNull();
  await photos.sweep();
});

describe('an exported chat', () => {
  const zip = streamedZipOf({ 'WhatsApp Chat with Sam.txt': CHAT });
  const notes = () => lentFile('notes.txt', 'text/plain', 'Two eggs');

  test.each([
    ['as a .txt', () => [chatFile()]],
    ['as a .zip with no extension', () => [lentFile('Sam', 'application/zip', zip)]],
    ['as a .zip with no type', () => [lentFile('Sam.zip', '*/*', zip)]],
    ['with no name or size', () => [{ ...chatFile(), name: undefined, size: undefined }]],
    ['among its attachments', () => [photo(), contactCard(), notes(), chatFile()]],
  ])('arrives as text %s', async (_, files) => {
    expect(await launchWith({ text: CAPTION, files: files() })).toEqual([AS_TEXT]);
  });

  test('past the limit is not opened, or only copied if its size was not given', async () => {
    const file = lentFile('Sam.txt', 'text/plain', 'a'.repeat(LIMITS.chatFileBytes + 1));
    expect(await launchWith({ files: [file] })).toMatchObject([{ problem: 'tooLarge' }]);
    expect([...disk.opened]).toEqual([]);

    const files = [{ ...file, size: null }];
    expect(await launchWith({ files })).toMatchObject([{ problem: 'tooLarge' }]);
    expect([...disk.opened]).toEqual([file.uri]);
  });

  test('whose grant has lapsed is reported, and the next share still arrives', async () => {
    const files = [chatFile()];
    disk.granted.clear();
    expect(await launchWith({ text: CAPTION, files }, { text: CHAT })).toEqual([
      UNREADABLE,
      AS_TEXT,
    ]);
  });
});

test.each([
  ['attachments with no chat', () => ({ text: CAPTION, files: [photo(), contactCard()] })],
  ['nothing', () => ({})],
  ['blank text', () => ({ text: ' \n', files: [] })],
  ['a file that the sender did not lend', () => ({ files: [{ ...photo(), granted: false }] })],
])('sharing %s is reported as unreadable', async (_, incoming) => {
  expect(await launchWith(incoming())).toEqual([UNREADABLE]);
});

test.each([
  `file://${folders.documents}/screenshots/a.jpg`,
  `${folders.documents}/screenshots/a.jpg`,
  'https://example.com/a.png',
  'content://app.wingline.imagepickerprovider/cacheDir/a.jpg',
  'content://0@app.wingline.imagepickerprovider/cacheDir/a.jpg',
  'content://app%2Ewingline.imagepickerprovider/cacheDir/a.jpg',
])('a sender cannot name %s', async uri => {
  const shares = [photo(), chatFile()].map(file => ({ files: [{ ...file, uri }] }));
  expect(await launchWith(...shares)).toEqual([UNREADABLE, UNREADABLE]);
  expect([...disk.opened]).toEqual([]);
});

describe('a link', () => {
  test('brings its text whole, and never a file', async () => {
    const image = encodeURIComponent(photo().uri);
    const link = `wingline://share?text=${encodeURIComponent(CHAT)}&image=${image}`;
    expect(await launchWith({ link })).toEqual([AS_TEXT]);
  });

  test('keeps what follows an equals sign', async () => {
    expect(await launchWith({ link: 'wingline://share?from=x&text=pizza+=+love' })).toEqual([
      { text: 'pizza = love', imageUris: [] },
    ]);
  });

  test.each([
    'wingline://share',
    'wingline://share?image=content://media/external/images/media/7',
    'wingline://share?text=%20%0A',
    'wingline://share?text',
    'wingline://share?text=100%',
    'wingline://settings?text=hi',
    'https://example.com/wingline://share?text=hi',
  ])('%s only opens the app', async link => {
    expect(await launchWith({ link })).toEqual([]);
  });
});
