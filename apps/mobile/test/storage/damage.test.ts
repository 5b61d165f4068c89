import { describe, expect, test } from 'vitest';

import {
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
  exportOf,
  importInto,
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
    expect(await store.updateMatch(bad.id, () => good)).toBeNull();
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
    const backup = await exportOf(store);
    phone.keyValue.rows.set(`v1:session:${id}`, '{"title":"wh');

    expect(await importInto(await phone.open(), backup)).toMatchObject({ added: 1 });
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
    language: 'pt-BR',
    spokenLanguages: ['en', 'es'],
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

test.each(['', 'null', '{"appLock":fal', '{"appLock":0,"aboutMe":"\\"appLock\\":false"}'])(
  'the lock is on if settings read %j',
  async text => {
    const phone = createTestPhone({ rows: { 'v1:settings': text } });
    expect(stateOf(await phone.open()).settings.appLock).toBe(true);
    expect(stateOf(await phone.open()).settings.appLock).toBe(true);
  }
);
