import { describe, expect, test } from 'vitest';

import exportFile from '../fixtures/version1/export.json';
import stored from '../fixtures/version1/phone.json';
import { buildSession, createTestPhone, TEST_TIME } from '../support';
import {
  exportOf,
  failOnce,
  importInto,
  phoneKeepingScreenshots,
  phoneWith,
  stateOf,
} from './helpers';

const FILE = JSON.stringify(exportFile);
const CONTENTS = {
  ...exportFile,
  version: 2,
  exportedAt: TEST_TIME,
  sessions: exportFile.sessions.map(({ session: { continuesChat, ...session }, screenshots }) => ({
    session,
    screenshots,
  })),
};
const EVERYTHING = { status: 'imported', added: 11, updated: 0 };

/** `last` is the entry of the session that has screenshots. */
function edited(edit) {
  const file = JSON.parse(FILE);
  edit(file, file.sessions.at(-1));
  return JSON.stringify(file);
}

describe('export', () => {
  test('holds all history before it is loaded, and no install ID or file name', async () => {
    const store = await createTestPhone(stored).open();
    const text = await exportOf(store);
    expect(JSON.parse(text)).toMatchObject(CONTENTS);
    expect(text).not.toContain(stateOf(store).settings.installId);
    expect(text).not.toContain('.jpg');
  });

  test('leaves out the screenshots that do not fit, and never the text', async () => {
    const { store } = await phoneKeepingScreenshots();
    for (const pieces of [26, 1]) {
      await store.createSession(buildSession(), [Array(pieces).fill('A'.repeat(4_000_000))]);
    }
    const [pieces, shares] = [[], []];
    const options = { append: async text => pieces.push(text), onProgress: at => shares.push(at) };
    expect(await store.exportHistory(options)).toEqual({ screenshotsLeftOut: 1 });
    expect(shares).toEqual([...shares.slice(0, -1).sort(), 1]);
    const other = await phoneKeepingScreenshots();
    expect(await importInto(other.store, pieces.join(''))).toMatchObject({ added: 2 });
    expect(other.phone.imageFolder.files.size).toBe(1);
  });
});

describe('import', () => {
  test.each([
    ['as exported', FILE],
    ['with a BOM', `\uFEFF${FILE}`],
    ['with tabs and CRLF', `${JSON.stringify(exportFile, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['with its keys sorted', JSON.stringify(Object.fromEntries(Object.entries(exportFile).sort()))],
    ['with a session listed twice', edited((file, last) => file.sessions.push(last))],
  ])('a file %s arrives whole, and once', async (_, text) => {
    const { phone, store } = await phoneKeepingScreenshots();
    expect(await importInto(store, text)).toEqual(EVERYTHING);
    expect(JSON.parse(await exportOf(store))).toMatchObject(CONTENTS);
    expect(phone.imageFolder.files.size).toBe(3);

    const before = phone.contents();
    const again = await importInto(await phone.open(), text);
    expect(again).toEqual({ status: 'imported', added: 0, updated: 0 });
    expect(phone.contents()).toEqual(before);
  });

  test('writes no image while Keep screenshots is off', async () => {
    const { phone, store } = await phoneWith();
    expect(await importInto(store, FILE)).toEqual(EVERYTHING);
    expect(phone.imageFolder.files.size).toBe(0);
  });

  test('asks before keeping screenshots, and adds them to sessions that it already has', async () => {
    const { phone, store } = await phoneWith();
    await importInto(store, FILE);
    expect(stateOf(store).settings.keepScreenshots).toBe(false);
    expect(await importInto(store, FILE, true)).toMatchObject({ added: 0, updated: 2 });
    expect(stateOf(store).settings.keepScreenshots).toBe(true);
    expect(phone.imageFolder.files.size).toBe(3);
  });

  test('takes no file name from the file', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    const names = { imageUri: '../theirs.jpg', imageFiles: [['../theirs.jpg']] };
    const text = edited(file =>
      file.sessions.forEach(({ session }) => Object.assign(session, names))
    );
    expect(await importInto(store, text)).toEqual(EVERYTHING);
    expect(JSON.stringify(phone.contents())).not.toContain('theirs.jpg');
  });

  test('unassigns a session whose match is nowhere', async () => {
    const { store } = await phoneWith();
    await importInto(
      store,
      edited(file => (file.matches = []))
    );
    expect(stateOf(store).sessions.map(session => session.matchId)).toEqual(Array(9).fill(null));
  });

  test.each([
    ['imageFolder', 'write', 2],
    ['keyValue', 'setMany', 0],
  ])('adds nothing if %s.%s fails', async (part, method, after) => {
    const { phone, store } = await phoneWith();
    const before = [phone.contents(), stateOf(store)];
    failOnce(phone[part], method, after);
    await expect(importInto(store, FILE, true)).rejects.toThrow('device failed');
    expect([phone.contents(), stateOf(store)]).toEqual(before);
  });

  const [FOREIGN, DAMAGED] = ['not a Wingline export', 'incomplete or damaged'];
  const nested = `{"deep":${'['.repeat(300_000)}${']'.repeat(300_000)},"kind"`;

  test.each([
    ['an empty file', () => '', FOREIGN],
    ['prose', () => 'Dear diary', FOREIGN],
    ['null', () => 'null', FOREIGN],
    ['the JSON of another app', () => '{"version":1,"sessions":[],"matches":[]}', FOREIGN],
    ['half a file', () => FILE.slice(0, FILE.length / 2), DAMAGED],
    ['two files in one', () => FILE + FILE, DAMAGED],
    ['a file with no version', () => edited(file => delete file.version), DAMAGED],
    ['one bad match', () => edited(file => file.matches.push(null)), DAMAGED],
    ['one bad date', () => edited((_, last) => (last.session.createdAt = 'today')), DAMAGED],
    ['a path for an ID', () => edited((_, last) => (last.session.id = '../up')), DAMAGED],
    ['a bad image', () => edited((_, last) => (last.screenshots = [['not base64']])), DAMAGED],
    [
      'a flood of images',
      () => edited((_, last) => last.screenshots.push(Array(200).fill('AAAA'))),
      DAMAGED,
    ],
    [
      'a record too long to read back',
      () => edited((_, last) => (last.session.title = 'a'.repeat(600_000))),
      DAMAGED,
    ],
    ['endless nesting', () => FILE.replace('{"kind"', nested), DAMAGED],
    ['a newer version', () => '{"format":"wingline-history","version":3}', 'update the app'],
    ['an oversized file', () => FILE.padEnd(100_000_001), 'too large'],
  ])('turns down %s, changing nothing', async (_, text, reason) => {
    const { phone, store } = await phoneWith({ sessions: [buildSession()] });
    const before = [phone.contents(), stateOf(store)];
    expect(await importInto(store, text(), true)).toEqual({
      status: 'rejected',
      reason: expect.stringContaining(reason),
    });
    expect([phone.contents(), stateOf(store)]).toEqual(before);
  });
});
