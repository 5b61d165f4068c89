import { describe, expect, test } from 'vitest';

import { BY_USER, editChat, editFacts } from '../../src/storage';
import { buildDraft, buildMatch, buildSession, starred } from '../support';
import {
  buildHistory,
  holdAnswer,
  jpeg,
  phoneKeepingScreenshots,
  phoneWith,
  renamed,
  round,
  storedText,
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

  test('clean-ups do not restart its clock', async () => {
    const { phone, store } = await phoneKeepingScreenshots();
    await store.updateSettings({ autoDeleteDays: 7 });
    const { id: matchId } = await store.createMatch({ name: 'Noor' });
    await store.createSession(buildSession({ matchId }), [[jpeg('chat')]]);
    phone.passDays(6);
    await store.deleteScreenshots();
    await store.deleteMatch(matchId, 'keep');
    phone.passDays(1);
    expect(titlesOf(await phone.load())).toEqual([]);
  });

  test('takes everything else that is stale, but for what the user keeps on purpose', async () => {
    const { phone, store } = await phoneWith();
    await store.updateSettings({ autoDeleteDays: 7 });
    const people = [
      ['made by the app', true, '2026-03-14'],
      ['has a later date', true, '2026-03-20'],
      ['made by the user', false, '2026-03-14'],
    ];
    for (const [name, madeByApp, day] of people) {
      const { id } = await store.createMatch({ name, madeByApp, notes: 'Climbs', underage: true });
      await store.createSession(round(['stale'], null, { matchId: id, facts: ['stale'] }), []);
      const text = day > '2026-03-14' ? 'fresh' : 'stale too';
      await store.updateMatch(id, match => ({
        ...match,
        chat: editChat(match.chat, [...match.chat, { sender: 'me', text }]),
        facts: editFacts(match.facts, null, text),
        profile: { text, sources: [BY_USER] },
        date: { day, time: null, place: text, followedUp: false },
        dateHelp: { ideas: ['stale'], questions: [] },
      }));
    }
    await store.saveDraft('reply', buildDraft({ context: 'stale' }));
    await store.updatePractice('scam', practice => ({ ...practice, pendingText: 'stale' }));
    const advice = { fault: null, reason: 'stale', rewrites: [] };
    const entries = [{ id: '1', prompt: '', text: 'My bio', advice }];
    await store.updateProfile('tinder', profile => ({ ...profile, entries, answers: ['stale'] }));

    phone.passDays(6);
    expect(stateOf(await phone.load())).toEqual(stateOf(store));
    phone.passDays(1);
    expect(stateOf(await phone.load())).toMatchObject({
      matches: [
        { name: 'made by the user', notes: 'Climbs', underage: true },
        { name: 'has a later date', chat: [{ text: 'fresh' }] },
      ],
      profiles: { tinder: { entries: [{ text: 'My bio' }] } },
    });
    expect(storedText(phone)).not.toContain('stale');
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
    const sessions = buildHistory(160);
    const { phone, store } = await phoneWith({ sessions });
    await store.updateSettings({ autoDeleteDays: 7 });
    phone.passDays(8);
    const removal = holdAnswer(phone.keyValue, 'removeMany');
    const deleting = store.deleteExpired();
    await removal.reached;
    const starring = store.updateSession(sessions[159].id, starred);
    removal.release();
    await Promise.all([deleting, starring]);
    expect(titlesOf(await phone.load())).toEqual(['159']);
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
  await store.updatePractice('scam', practice => practice);
  await store.updateProfile('hinge', profile => profile);
  const { settings } = stateOf(store);

  await store.clearAll();
  expect(stateOf(store)).toEqual({
    settings,
    sessions: [],
    history: 'loaded',
    matches: [],
    drafts: {},
    practices: {},
    profiles: {},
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
