import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

import { LIMITS } from '@wingline/contracts';

import { readChatFile } from '../../src/native/chatFile';
import { listZip, unzipEntry } from '../../src/native/zip';
import { streamedZipOf, zipOf } from './fakes/zips';

const CHAT = '07/01/2027, 21:04 - Zoë: café? ☕️\r\n07/01/2027, 21:05 - سام: أكيد 👩‍❤️‍👩';
const noise = length => createHash('shake256', { outputLength: length }).update('seed').digest();
const ATTACHMENTS = {
  'IMG-20270107-WA0001.jpg': noise(50_000),
  'Plans.docx': zipOf({ 'word/document.xml': noise(40_000) }),
  'Zoë.vcf': 'BEGIN:VCARD',
  'recipe.txt': 'Two eggs',
};

const read = (content, name = 'export') => {
  const bytes = Buffer.from(content);
  return readChatFile({ name, size: bytes.length }, async () => bytes);
};

test.each([CHAT, `\ufeff${CHAT}\n`])('a text file comes through whole', async file => {
  expect(await read(file)).toEqual({ text: CHAT, imageUris: [] });
});

describe.each([
  ['deflated', zipOf],
  ['stored', files => zipOf(files, { level: 0 })],
  ['streamed', streamedZipOf],
])('in a %s zip', (_, zip) => {
  test.each([
    ['_chat.txt', 'WhatsApp Chat - Zoë.zip'],
    ['WhatsApp Chat with Zoë.txt', 'renamed.zip'],
    ['Chat de WhatsApp con Zoë.txt', 'no extension'],
    ['دردشة في واتساب مع سام.txt', 'دردشة في واتساب مع سام.zip'],
  ])('%s is found among attachments', async (chat, name) => {
    expect((await read(zip({ ...ATTACHMENTS, [chat]: CHAT }), name)).text).toBe(CHAT);
    expect((await read(zip({ [chat]: CHAT, ...ATTACHMENTS }), name)).text).toBe(CHAT);
  });

  test('the only text file is the chat, also when a Mac zipped its folder', async () => {
    const files = { '__MACOSX/Zoë/._talk.txt': '\0', 'Zoë/talk.txt': CHAT };
    expect((await read(zip(files))).text).toBe(CHAT);
  });

  test('a long chat comes through whole', async () => {
    const long = `${noise(300_000).toString('hex')}\n${CHAT}`;
    expect((await read(zip({ '_chat.txt': long }))).text === long).toBe(true);
  });

  test('damage to any one byte never changes the chat', async () => {
    const intact = zip({ '_chat.txt': CHAT });
    // The first four bytes are what marks it as a zip.
    for (let position = 4; position < intact.length; position++) {
      const damaged = Buffer.from(intact);
      damaged[position] ^= 0x10;
      const { text, problem } = await read(damaged);
      expect([CHAT, 'unreadable', 'tooLarge']).toContain(text ?? problem);
    }
  });
});

test.each([
  ['an empty file', ''],
  ['a photo', noise(5000)],
  ['a zip with no text', zipOf({ 'Zoë.vcf': 'BEGIN:VCARD' })],
  ['a zip with an empty chat', zipOf({ '_chat.txt': '' })],
  ['a zip where either of two files could be the chat', zipOf({ 'a.txt': CHAT, 'b.txt': CHAT })],
  ['half a zip', zipOf({ '_chat.txt': CHAT }).subarray(0, 90)],
])('%s is unreadable', async (_, file) => {
  expect(await read(file)).toEqual({ text: null, imageUris: [], problem: 'unreadable' });
});

test('the limit holds for a file and for the chat inside it, but not for attachments', async () => {
  const atLimit = 'a'.repeat(LIMITS.chatFileBytes);
  expect((await read(atLimit)).text.length).toBe(LIMITS.chatFileBytes);
  expect((await read(`${atLimit}a`)).problem).toBe('tooLarge');
  expect((await read(zipOf({ '_chat.txt': `${atLimit}a` }))).problem).toBe('tooLarge');
  expect((await read(zipOf({ 'scan.bmp': `${atLimit}a`, '_chat.txt': CHAT }))).text).toBe(CHAT);
});

test('inflating stops when an entry outgrows its listed size', () => {
  const zip = zipOf({ '_chat.txt': 'a'.repeat(1_000_000) });
  const understated = { ...listZip(zip)[0], originalSize: 100 };
  expect(() => unzipEntry(zip, understated)).toThrow('larger than listed');
});
