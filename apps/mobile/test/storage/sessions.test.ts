import { inspect } from 'node:util';
import { describe, expect, test } from 'vitest';

import { buildSession, starred } from '../support';
import {
  failOnce,
  holdAnswer,
  jpeg,
  phoneKeepingScreenshots,
  phoneWith,
  renamed,
  stateOf,
  titlesOf,
} from './helpers';

const SHOTS = [[jpeg('top'), jpeg('foot')], [jpeg('second')]];

describe('sessions', () => {
  test('quick taps each build on the last, and stamp the time', async () => {
    const session = buildSession();
    const { phone, store } = await phoneWith({ sessions: [session] });
    phone.passDays(1);
    await Promise.all(
      [0, 1, 2].map(at => store.updateSession(session.id, one => starred(one, at)))
    );
    const [stored] = stateOf(await phone.open()).sessions;
    expect(stored.suggestions.map(one => one.favourite)).toEqual([true, true, true]);
    expect(stored).toMatchObject({
      createdAt: session.createdAt,
      updatedAt: phone.now().toISOString(),
    });
  });

  test('a failed write rejects, shows nothing and does not block the next', async () => {
    const session = buildSession({ title: 'first' });
    const { phone, store } = await phoneWith({ sessions: [session] });
    failOnce(phone.keyValue, 'setMany');
    await expect(store.updateSession(session.id, renamed('lost'))).rejects.toThrow('device failed');
    expect(titlesOf(store)).toEqual(['first']);
    await store.updateSession(session.id, renamed('second'));
    expect(titlesOf(store)).toEqual(['second']);
  });

  test('a record that would not open again is refused', async () => {
    const session = buildSession();
    const { phone, store } = await phoneKeepingScreenshots({ sessions: [session] });
    const before = phone.contents();
    await expect(store.updateSession(session.id, renamed(undefined))).rejects.toThrow('title');
    await expect(store.createSession(buildSession({ id: '../up' }), SHOTS)).rejects.toThrow('GUID');
    expect(phone.contents()).toEqual(before);
  });

  test('the error for a refused record holds none of its text', async () => {
    const { store } = await phoneWith();
    const bad = buildSession({
      tone: 'private',
      messages: [{ sender: 'private', text: 'private' }],
    });
    const error = await store.createSession(bad, []).catch(reason => reason);
    expect(error.message).toContain('sender');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('private');
  });

  test('a late response does not bring back a deleted session', async () => {
    const session = buildSession();
    const { phone, store } = await phoneWith({ sessions: [session] });
    const [, late] = await Promise.all([
      store.deleteSession(session.id),
      store.updateSession(session.id, starred),
    ]);
    expect(late).toBeNull();
    expect(titlesOf(await phone.load())).toEqual([]);
  });

  test('saving a session twice keeps the first, with its changes', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    const session = buildSession();
    await store.createSession(session, SHOTS);
    const changed = await store.updateSession(session.id, starred);
    expect(await store.createSession(session, SHOTS)).toBe(changed);
    expect(phone.imageFolder.files.size).toBe(3);
  });
});

describe('screenshots', () => {
  test('are not kept by default', async () => {
    const { phone, store } = await phoneWith();
    const saved = await store.createSession(
      buildSession({ imageUri: 'file:///cache/a.jpg' }),
      SHOTS
    );
    expect(saved).toMatchObject({ imageUri: null, imageFiles: [] });
    expect(phone.imageFolder.files.size).toBe(0);
  });

  test('are kept in order, and no update can detach them', async () => {
    const { store } = await phoneKeepingScreenshots();
    const { id, imageFiles } = await store.createSession(buildSession(), SHOTS);
    const updated = await store.updateSession(id, () => buildSession());
    expect(updated).toMatchObject({ id, imageFiles, imageUri: imageFiles[0][0] });
    expect(await store.readScreenshots(updated)).toEqual(SHOTS);
  });

  test('a missing file is left out', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    const saved = await store.createSession(buildSession(), SHOTS);
    phone.imageFolder.files.delete(saved.imageFiles[1][0]);
    expect(await store.readScreenshots(saved)).toEqual([SHOTS[0]]);
  });

  test.each([
    ['imageFolder', 'write', 2],
    ['keyValue', 'setMany', 0],
  ])('a failure of %s.%s leaves no file', async (part, method, after) => {
    const { phone, store } = await phoneKeepingScreenshots();
    const before = phone.contents();
    failOnce(phone[part], method, after);
    await expect(store.createSession(buildSession(), SHOTS)).rejects.toThrow('device failed');
    expect(phone.contents()).toEqual(before);
  });

  test('deleting them all reaches sessions not yet loaded, and owns up to a file left', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    await Promise.all([1, 2, 3, 4].map(() => store.createSession(buildSession(), SHOTS)));
    const reopened = await phone.open();
    failOnce(phone.imageFolder, 'remove');
    await expect(reopened.deleteScreenshots()).rejects.toThrow('could not be deleted');
    expect(phone.imageFolder.files.size).toBe(1);
    await reopened.deleteScreenshots();
    expect(phone.imageFolder.files.size).toBe(0);
    expect(stateOf(await phone.load()).sessions.map(one => one.imageUri)).toEqual(
      Array(4).fill(null)
    );
  });

  test('a file that outlived its session goes at the next launch', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    const { id } = await store.createSession(buildSession(), SHOTS);
    failOnce(phone.imageFolder, 'remove');
    await store.deleteSession(id);
    expect(phone.imageFolder.files.size).toBe(1);
    await phone.load();
    expect(phone.imageFolder.files.size).toBe(0);
  });

  test('the sweep spares the files of a session that is being saved', async () => {
    const { phone } = await phoneKeepingScreenshots();
    const store = await phone.open();
    const write = holdAnswer(phone.imageFolder, 'write');
    const saved = new Promise(resolve => {
      const stop = store.state.subscribe(() => {
        stop();
        resolve(store.createSession(buildSession(), SHOTS));
      });
    });
    const { list } = phone.imageFolder;
    phone.imageFolder.list = () => write.reached.then(list);
    const loading = store.loadHistory();
    setTimeout(write.release);
    await loading;
    expect(await store.readScreenshots(await saved)).toEqual(SHOTS);
  });
});
