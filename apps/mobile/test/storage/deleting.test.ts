import { describe, expect, test } from 'vitest';

import { buildDraft, buildMatch, buildSession, starred } from '../support';
import {
  buildHistory,
  holdAnswer,
  jpeg,
  phoneKeepingScreenshots,
  phoneWith,
  renamed,
  stateOf,
  titlesOf,
} from './helpers';

describe('auto-delete', () => {
  test('is off by default', async () => {
    const { phone } = await phoneWith({ sessions: buildHistory(1) });
    phone.passDays(1000);
    expect(titlesOf(await phone.load())).toEqual(['0']);
  });

  test.each([7, 30])('counts %i days from the last change, and spares favourites', async days => {
    const { phone, store } = await phoneKeepingScreenshots();
    await store.updateSettings({ autoDeleteDays: days });
    await store.createSession(buildSession({ title: 'idle' }), [[jpeg('idle')]]);
    await store.createSession(starred(buildSession({ title: 'starred' })), []);
    const { id } = await store.createSession(buildSession(), []);

    phone.passDays(days - 1);
    await store.updateSession(id, renamed('changed'));
    await store.deleteExpired();
    expect(titlesOf(store)).toEqual(['changed', 'starred', 'idle']);
    phone.passDays(1);
    await store.deleteExpired();
    expect(titlesOf(store)).toEqual(['changed', 'starred']);
    expect(phone.imageFolder.files.size).toBe(0);
  });

  test('never shows an expired session during a launch', async () => {
    const { phone, store } = await phoneWith({ sessions: buildHistory(120) });
    await store.updateSettings({ autoDeleteDays: 7 });
    phone.passDays(8);
    const reopened = await phone.open();
    const shown = titlesOf(reopened);
    reopened.state.subscribe(() => shown.push(...titlesOf(reopened)));
    await reopened.loadHistory();
    expect(shown).toEqual([]);
    expect([...phone.keyValue.rows.keys()].sort()).toEqual(['v1:launch', 'v1:settings']);
  });

  test('spares a session that is starred while it runs', async () => {
    const sessions = buildHistory(60);
    const { phone, store } = await phoneWith({ sessions });
    await store.updateSettings({ autoDeleteDays: 7 });
    phone.passDays(8);
    const removal = holdAnswer(phone.keyValue, 'removeMany');
    const deleting = store.deleteExpired();
    await removal.reached;
    const starring = store.updateSession(sessions[59].id, starred);
    removal.release();
    await Promise.all([deleting, starring]);
    expect(titlesOf(await phone.load())).toEqual(['59']);
  });
});

test('Clear all removes a long history, damaged records included, and keeps settings', async () => {
  const { phone, store } = await phoneKeepingScreenshots({
    sessions: buildHistory(1100),
    matches: [buildMatch()],
    rows: { 'v1:session:a': '{', 'v1:match:b': '{', 'v1:draft:bio': '{', 'v1:draft:reply': '{' },
  });
  await store.saveDraft('reply', buildDraft());
  await store.createSession(buildSession(), [[jpeg('chat')]]);
  const { settings } = stateOf(store);

  await store.clearAll();
  expect(stateOf(store)).toEqual({
    settings,
    sessions: [],
    history: 'loaded',
    matches: [],
    drafts: {},
    damagedRecords: 0,
  });
  expect(phone.contents()).toEqual({
    rows: {
      'v1:settings': JSON.stringify(settings),
      'v1:launch': '{"sessionIds":[],"matchIds":[]}',
    },
    files: {},
  });
});
