import { describe, expect, test, vi } from 'vitest';

import { buildDraft, buildMatch, buildSession, createTestPhone, starred } from '../support';
import {
  buildHistory,
  exportOf,
  failOnce,
  holdAnswer,
  phoneWith,
  renamed,
  stateOf,
  titlesOf,
} from './helpers';

describe('opening', () => {
  test('a new install has private defaults and keeps its ID', async () => {
    const phone = createTestPhone();
    const { settings } = stateOf(await phone.open());
    expect(settings).toMatchObject({
      acceptedNotice: false,
      defaultTone: 'confident',
      keepScreenshots: false,
      autoDeleteDays: null,
    });
    expect(stateOf(await phone.open()).settings).toEqual(settings);
  });

  test.each([3, 400])('reads the same keys in two calls with %i sessions', async count => {
    const match = buildMatch();
    const { phone, store } = await phoneWith({ sessions: buildHistory(count), matches: [match] });
    await store.saveDraft('reply', buildDraft());
    const [getMany, getAllKeys, setMany] = ['getMany', 'getAllKeys', 'setMany'].map(method =>
      vi.spyOn(phone.keyValue, method)
    );

    const opened = await phone.open();
    expect(titlesOf(opened)).toEqual(['0', '1', '2']);
    expect(stateOf(opened)).toMatchObject({
      history: 'loading',
      matches: [match],
      drafts: { reply: buildDraft() },
    });
    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([15, 4]);
    expect(getAllKeys).not.toHaveBeenCalled();
    expect(setMany).not.toHaveBeenCalled();
  });

  test('a failed read of settings rejects and resets nothing', async () => {
    const { phone, store } = await phoneWith();
    await store.updateSettings({ appLock: true });
    failOnce(phone.keyValue, 'getMany');
    await expect(phone.open()).rejects.toThrow('device failed');
    expect(stateOf(await phone.load())).toEqual(stateOf(store));
  });

  test('a full phone opens, and stores its install ID with the first change', async () => {
    const phone = createTestPhone();
    failOnce(phone.keyValue, 'setMany');
    const store = await phone.open();
    const { installId } = stateOf(store).settings;
    await store.updateSettings({ acceptedNotice: true });
    expect(stateOf(await phone.open()).settings.installId).toBe(installId);
  });

  test.each(['', '[1', '{"sessionIds":["gone"],"matchIds":["gone"]}'])(
    'the launch hint %j repairs itself',
    async hint => {
      const { phone } = await phoneWith({ sessions: buildHistory(5), matches: [buildMatch()] });
      phone.keyValue.rows.set('v1:launch', hint);
      expect(stateOf(await phone.load())).toMatchObject({
        sessions: { length: 5 },
        damagedRecords: 0,
      });
      const reopened = await phone.open();
      expect(titlesOf(reopened)).toEqual(['0', '1', '2']);
      expect(stateOf(reopened).matches).toHaveLength(1);
    }
  );
});

describe('loading history', () => {
  test('sorts by time, however precisely it is written', async () => {
    const times = ['00:00Z', '00:00.500Z', '00:01Z'];
    const sessions = times.map(title =>
      buildSession({ title, createdAt: `2026-03-01T10:${title}` })
    );
    expect(titlesOf((await phoneWith({ sessions })).store)).toEqual(times.reverse());
  });

  test('lets the screen draw as time passes, and redraws it once', async () => {
    const { phone } = await phoneWith({ sessions: buildHistory(20) });
    const store = await phone.open();
    const events = [];
    let time = Date.now();
    const clock = vi.spyOn(Date, 'now').mockImplementation(() => (time += 5));
    setTimeout(() => events.push('frame'));
    store.state.subscribe(state => events.push(state.history));
    await store.loadHistory();
    clock.mockRestore();
    expect(events).toEqual(['frame', 'loaded']);
  });

  test('holds up no write, and undoes none', async () => {
    const sessions = buildHistory(5);
    const { phone } = await phoneWith({ sessions });
    const store = await phone.open();
    const read = holdAnswer(phone.keyValue, 'getMany');
    const loading = store.loadHistory();
    await read.reached;

    await store.deleteSession(sessions[3].id);
    await store.updateSession(sessions[4].id, renamed('renamed'));
    await store.createSession(buildSession({ title: 'new' }), []);
    read.release();
    await loading;
    expect(titlesOf(store)).toEqual(['new', '0', '1', '2', 'renamed']);
  });

  test('can be tried again after it fails', async () => {
    const { phone } = await phoneWith({ sessions: buildHistory(5) });
    failOnce(phone.keyValue, 'getAllKeys');
    const store = await phone.load();
    expect(stateOf(store).history).toBe('failed');
    const retry = store.loadHistory();
    expect(stateOf(store).history).toBe('loading');
    await retry;
    expect(stateOf(store)).toMatchObject({ history: 'loaded', sessions: { length: 5 } });
  });

  test('an unreadable row is not damage, hides no other and keeps its images', async () => {
    const sessions = buildHistory(6);
    sessions[1].imageFiles = [['kept.jpg']];
    const { phone } = await phoneWith({ sessions, files: { 'kept.jpg': 'AAAA' } });
    const { getMany } = phone.keyValue;
    phone.keyValue.getMany = keys =>
      keys.includes(`v1:session:${sessions[1].id}`)
        ? Promise.reject(new Error('I/O'))
        : getMany(keys);

    const store = await phone.load();
    expect(stateOf(store)).toMatchObject({ history: 'failed', damagedRecords: 0 });
    expect(titlesOf(store)).toEqual(['0', '2', '3', '4', '5']);
    expect(phone.imageFolder.files.size).toBe(1);
    await expect(exportOf(store)).rejects.toThrow('could not be read');
  });

  test('a favourite rewrites one key and leaves other records as they were', async () => {
    const { phone, store } = await phoneWith({ sessions: buildHistory(200) });
    const before = stateOf(store);
    const setMany = vi.spyOn(phone.keyValue, 'setMany');
    const saved = await store.updateSession(before.sessions[90].id, starred);

    const after = stateOf(store);
    expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
      `v1:session:${saved.id}`,
    ]);
    expect(after.sessions.filter((session, at) => session !== before.sessions[at])).toEqual([
      saved,
    ]);
    for (const part of ['settings', 'matches', 'drafts']) expect(after[part]).toBe(before[part]);
  });
});
