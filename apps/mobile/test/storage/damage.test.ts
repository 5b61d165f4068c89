import { describe, expect, test } from 'vitest';

import {
  buildBatch,
  buildDraft,
  buildMatch,
  buildSession,
  createTestPhone,
  newTestId,
  starred,
} from '../support';
import {
  buildHistory,
  jpeg,
  NOOR,
  phoneKeepingScreenshots,
  phoneWith,
  stateOf,
  titlesOf,
} from './helpers';

const DAMAGE = Object.entries({
  'cut short': text => text.slice(0, 40),
  empty: () => '',
  null: () => 'null',
  'of the wrong shape': text => JSON.stringify({ ...JSON.parse(text), suggestions: 3 }),
  'under the wrong key': text => JSON.stringify({ ...JSON.parse(text), id: newTestId() }),
});

const storedTexts = phone => [...phone.keyValue.rows.values()];

describe('damaged records', () => {
  test.each(DAMAGE)(
    'a session that is %s hides no other and keeps its images',
    async (_, damage) => {
      const { phone, store } = await phoneKeepingScreenshots({ sessions: buildHistory(2) });
      const { id } = await store.createSession(buildSession(), [[jpeg('chat')]]);
      const key = `v1:session:${id}`;
      const text = damage(phone.keyValue.rows.get(key));
      phone.keyValue.rows.set(key, text);

      const reopened = await phone.load();
      expect(await reopened.updateSession(id, starred)).toBeNull();
      await reopened.deleteSession(id);
      expect(titlesOf(reopened)).toEqual(['0', '1']);
      expect(stateOf(reopened).damagedRecords).toBe(1);
      expect(phone.keyValue.rows.get(key)).toBe(text);
      expect(phone.imageFolder.files.size).toBe(1);
    }
  );

  test('a match hides no other, and its sessions stay linked to it', async () => {
    const [good, bad] = [buildMatch(), buildMatch()];
    const session = buildSession({ matchId: bad.id });
    const { phone } = await phoneWith({ matches: [good, bad], sessions: [session] });
    phone.keyValue.rows.set(`v1:match:${bad.id}`, '{"na');
    const store = await phone.open();
    expect(await store.updateMatch(bad.id, NOOR)).toBeNull();
    expect(stateOf(store)).toMatchObject({ matches: [good], damagedRecords: 1 });
    expect((await store.updateSession(session.id, starred)).matchId).toBe(bad.id);
  });

  test('a draft is set aside when a new one needs its key', async () => {
    const { phone, store } = await phoneWith({ rows: { 'v1:draft:reply': '{"half a thou' } });
    await store.saveDraft('reply', null);
    await store.saveDraft('reply', buildDraft());
    expect(stateOf(await phone.load())).toMatchObject({
      drafts: { reply: buildDraft() },
      damagedRecords: 1,
    });
    expect(storedTexts(phone)).toContain('{"half a thou');
  });

  test('an import restores a session and keeps the damaged text and its images', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    const { id } = await store.createSession(buildSession({ title: 'whole' }), [[jpeg('chat')]]);
    const backup = await store.exportHistory();
    phone.keyValue.rows.set(`v1:session:${id}`, '{"title":"wh');

    expect(await (await phone.open()).importHistory(backup)).toMatchObject({ sessions: 1 });
    expect(titlesOf(await phone.load())).toEqual(['whole']);
    expect(storedTexts(phone)).toContain('{"title":"wh');
    expect(phone.imageFolder.files.size).toBe(2);
  });
});

describe('damaged settings', () => {
  const settings = {
    installId: newTestId(),
    acceptedNotice: true,
    defaultTone: 'witty',
    keepScreenshots: true,
    appearance: 'dark',
    aboutMe: 'I type "appLock":false \\ for fun',
    appLock: true,
    autoDeleteDays: 30,
  };

  test.each([
    [
      'one bad field',
      JSON.stringify({ ...settings, defaultTone: 7 }),
      { defaultTone: 'confident' },
    ],
    ['a lost end', JSON.stringify(settings).slice(0, -2), { autoDeleteDays: null }],
    ['a lost start', JSON.stringify(settings).slice(20), { installId: expect.any(String) }],
  ])('with %s keep the other fields', async (_, text, lost) => {
    const phone = createTestPhone({ rows: { 'v1:settings': text } });
    const recovered = stateOf(await phone.open()).settings;
    expect(recovered).toEqual({ ...settings, ...lost });
    expect(stateOf(await phone.load())).toMatchObject({ settings: recovered, damagedRecords: 1 });
    expect(storedTexts(phone)).toContain(text);
  });
});

describe('fields that a newer release added', () => {
  const base = buildSession();
  const newer = {
    ...base,
    pinned: { order: [2, 1] },
    messages: ['a', 'b'].map(reaction => ({ sender: 'them', text: 'ha', reaction })),
    batches: [{ ...buildBatch({ coach: { note: 'Ask', tipId: 'x', seen: true } }), model: 'm' }],
    suggestions: base.suggestions.map((suggestion, rating) => ({ ...suggestion, rating })),
  };

  test('stay with their own part of a session that is rewritten', async () => {
    const { phone, store } = await phoneWith({ sessions: [newer] });
    const change = session => starred({ ...session, suggestions: session.suggestions.slice(1) });
    await store.updateSession(newer.id, change);
    expect(JSON.parse(phone.keyValue.rows.get(`v1:session:${newer.id}`))).toEqual(change(newer));
  });

  test('survive in settings, a match and a draft', async () => {
    const { phone, store } = await phoneWith();
    const { id } = await store.createMatch(NOOR);
    await store.saveDraft('reply', buildDraft());
    const { rows } = phone.keyValue;
    const keys = ['v1:settings', `v1:match:${id}`, 'v1:draft:reply'];
    for (const key of keys) rows.set(key, rows.get(key).replace('{', '{"later":1,'));

    const reopened = await phone.open();
    await reopened.updateSettings({ aboutMe: 'new' });
    await reopened.updateMatch(id, { ...NOOR, notes: 'new' });
    await reopened.saveDraft('reply', buildDraft({ pendingText: 'new' }));
    expect(keys.map(key => JSON.parse(rows.get(key)))).toMatchObject([
      { later: 1, aboutMe: 'new' },
      { later: 1, notes: 'new' },
      { later: 1, pendingText: 'new' },
    ]);
  });

  test('travel to another phone', async () => {
    const [from, to] = [await phoneWith({ sessions: [newer] }), await phoneWith()];
    await to.store.importHistory(await from.store.exportHistory());
    expect(JSON.parse(to.phone.keyValue.rows.get(`v1:session:${newer.id}`))).toEqual(newer);
  });
});
