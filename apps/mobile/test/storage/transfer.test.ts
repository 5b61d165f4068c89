import { describe, expect, test } from 'vitest';

import { ExportTooLargeError, holdsScreenshots } from '../../src/storage';
import exportFile from '../fixtures/version1/export.json';
import stored from '../fixtures/version1/phone.json';
import { buildSession, createTestPhone, starred, TEST_TIME } from '../support';
import { failOnce, phoneKeepingScreenshots, phoneWith, stateOf } from './helpers';

const FILE = JSON.stringify(exportFile);
const CONTENTS = { ...exportFile, exportedAt: TEST_TIME };
const EVERYTHING = { status: 'imported', sessions: 9, matches: 2 };

/** `last` is the entry of the session that has screenshots. */
function edited(edit) {
  const file = JSON.parse(FILE);
  edit(file, file.sessions.at(-1));
  return JSON.stringify(file);
}

describe('export', () => {
  test('holds all history before it is loaded, and no install ID or file name', async () => {
    const store = await createTestPhone(stored).open();
    const text = await store.exportHistory();
    expect(JSON.parse(text)).toMatchObject(CONTENTS);
    expect(text).not.toContain(stateOf(store).settings.installId);
    expect(text).not.toContain('.jpg');
  });

  test('refuses to make a file too large to import', async () => {
    const { store } = await phoneKeepingScreenshots();
    await store.createSession(buildSession(), [Array(26).fill('A'.repeat(4_000_000))]);
    await expect(store.exportHistory()).rejects.toBeInstanceOf(ExportTooLargeError);
  });
});

describe('import', () => {
  test.each([
    ['as exported', FILE],
    ['with a BOM', `\uFEFF${FILE}`],
    ['with tabs and CRLF', `${JSON.stringify(exportFile, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['with a session listed twice', edited((file, last) => file.sessions.push(last))],
  ])('a file %s arrives whole, and once', async (_, text) => {
    const { phone, store } = await phoneKeepingScreenshots();
    expect(holdsScreenshots(text)).toBe(true);
    expect(await store.importHistory(text)).toEqual(EVERYTHING);
    expect(JSON.parse(await store.exportHistory())).toMatchObject(CONTENTS);
    expect(phone.imageFolder.files.size).toBe(3);

    const before = phone.contents();
    const again = await (await phone.open()).importHistory(text);
    expect(again).toEqual({ status: 'imported', sessions: 0, matches: 0 });
    expect(phone.contents()).toEqual(before);
  });

  test('writes no image while Keep screenshots is off', async () => {
    const { phone, store } = await phoneWith();
    expect(await store.importHistory(FILE)).toEqual(EVERYTHING);
    expect(phone.imageFolder.files.size).toBe(0);
    expect(holdsScreenshots(await store.exportHistory())).toBe(false);
  });

  test('keeps what the phone has, even where the file is more recent', async () => {
    const mine = starred({ ...exportFile.sessions[0].session, updatedAt: '2020-01-01T00:00:00Z' });
    const match = { ...exportFile.matches[0], notes: 'Mine' };
    const other = buildSession();
    const { store } = await phoneWith({ sessions: [mine, other], matches: [match] });
    expect(await store.importHistory(FILE)).toEqual({
      status: 'imported',
      sessions: 8,
      matches: 1,
    });
    const { sessions, matches } = stateOf(store);
    expect([sessions[0], sessions.at(-1), matches[0]]).toMatchObject([mine, other, match]);
  });

  test('takes no file name from the file', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    const names = { imageUri: '../theirs.jpg', imageFiles: [['../theirs.jpg']] };
    const text = edited(file =>
      file.sessions.forEach(({ session }) => Object.assign(session, names))
    );
    expect(await store.importHistory(text)).toEqual(EVERYTHING);
    expect(JSON.stringify(phone.contents())).not.toContain('theirs.jpg');
  });

  test('unassigns a session whose match is nowhere', async () => {
    const { store } = await phoneWith();
    await store.importHistory(edited(file => (file.matches = [])));
    expect(stateOf(store).sessions.map(session => session.matchId)).toEqual(Array(9).fill(null));
  });

  test.each([
    ['imageFolder', 'write', 2],
    ['keyValue', 'setMany', 0],
  ])('adds nothing if %s.%s fails', async (part, method, after) => {
    const { phone, store } = await phoneKeepingScreenshots();
    const before = [phone.contents(), stateOf(store)];
    failOnce(phone[part], method, after);
    await expect(store.importHistory(FILE)).rejects.toThrow('device failed');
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
    ['a newer version', () => '{"format":"wingline-history","version":2}', 'update the app'],
    ['an oversized file', () => FILE.padEnd(100_000_001), 'too large'],
  ])('turns down %s, changing nothing', async (_, text, reason) => {
    const { phone, store } = await phoneWith({ sessions: [buildSession()] });
    const before = [phone.contents(), stateOf(store)];
    expect(await store.importHistory(text())).toEqual({
      status: 'rejected',
      reason: expect.stringContaining(reason),
    });
    expect([phone.contents(), stateOf(store)]).toEqual(before);
  });
});
