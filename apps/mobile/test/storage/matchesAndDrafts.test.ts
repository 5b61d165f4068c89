import { describe, expect, test } from 'vitest';

import { editFacts, factsOf } from '../../src/storage';
import { buildDraft, buildMatch, buildSession } from '../support';
import { buildHistory, failOnce, NOOR, phoneWith, stateOf, titlesOf } from './helpers';

async function twoMatches(count = 6) {
  const [noor, sam] = [buildMatch(NOOR), buildMatch({ name: 'Sam', notes: 'Quiz host' })];
  const sessions = buildHistory(count).map((session, at) => ({
    ...session,
    matchId: at % 2 ? noor.id : sam.id,
  }));
  const { phone, store } = await phoneWith({ sessions, matches: [noor, sam] });
  const draftFor = ({ id, notes }) => buildDraft({ matchId: id, context: notes });
  await store.saveDraft('reply', draftFor(noor));
  await store.saveDraft('opener', draftFor(sam));
  return { phone, store: await phone.open(), noor, sam, draftFor };
}

describe('matches', () => {
  test('are listed newest first, and an edit keeps its place', async () => {
    const { phone, store } = await phoneWith();
    const noor = await store.createMatch(NOOR);
    phone.passDays(1);
    const sam = await store.createMatch({ ...NOOR, name: 'Sam' });
    await store.updateMatch(noor.id, match => ({ ...match, notes: 'Moved' }));
    expect(stateOf(await phone.open()).matches).toEqual([
      sam,
      { ...noor, notes: 'Moved', updatedAt: sam.createdAt },
    ]);
  });

  test('deleting one can keep its sessions, unassigned', async () => {
    const { phone, store, noor, sam } = await twoMatches(4);
    await store.deleteMatch(noor.id, 'keep');
    const [theirs, freed] = [{ matchId: sam.id }, { matchId: null }];
    expect(stateOf(await phone.load())).toMatchObject({
      matches: [{ id: sam.id }],
      sessions: [theirs, freed, theirs, freed],
    });
  });

  test('deleting one can take its sessions, and takes its drafts', async () => {
    const { phone, store, noor, sam, draftFor } = await twoMatches();
    await store.deleteMatch(noor.id, 'delete');
    expect(JSON.stringify(phone.contents())).not.toMatch(new RegExp(`${noor.id}|${noor.notes}`));
    const reopened = await phone.load();
    expect(titlesOf(reopened)).toEqual(['0', '2', '4']);
    expect(stateOf(reopened).drafts).toEqual({
      opener: { ...draftFor(sam), kind: 'opener' },
    });
  });

  test('deleting one takes a draft of the chat that was recognised as theirs', async () => {
    const { store, noor } = await twoMatches();
    const roundId = crypto.randomUUID();
    await store.createSession(buildSession({ matchId: noor.id, roundId }), []);
    await store.saveDraft('reply', buildDraft({ matchId: null, roundId }));
    await store.deleteMatch(noor.id, 'delete');
    expect(Object.keys(stateOf(store).drafts)).toEqual(['opener']);
  });

  test('a fact that the user wrote and then removed leaves no words behind', async () => {
    const { phone, store, noor } = await twoMatches();
    const edit = (from, to) =>
      store.updateMatch(noor.id, match => ({ ...match, facts: editFacts(match.facts, from, to) }));
    await edit(null, 'In therapy');
    await edit('In therapy', null);
    expect(JSON.stringify(phone.contents())).not.toContain('therapy');
    expect(factsOf(await edit(null, 'In therapy'))).toEqual(['In therapy']);
  });

  test.each([
    ['deleting one', (store, match) => store.deleteMatch(match.id, 'delete')],
    ['Clear all', store => store.clearAll()],
  ])('%s, interrupted on a full disk, leaves no session without its match', async (_, remove) => {
    const { phone, store, noor } = await twoMatches(1100);
    // Storage lists keys in any order.
    phone.keyValue.getAllKeys = async () => [...phone.keyValue.rows.keys()].sort();
    failOnce(phone.keyValue, 'setMany');
    failOnce(phone.keyValue, 'removeMany', 1);
    await expect(remove(store, noor)).rejects.toThrow('device failed');
    const { sessions, matches } = stateOf(await phone.load());
    expect(sessions.length).toBeLessThan(1100);
    expect(matches).toHaveLength(2);
  });

  test('a late session for a deleted one is stored unassigned, and a late draft dropped', async () => {
    const { store, noor, draftFor } = await twoMatches();
    const [, session, , match] = await Promise.all([
      store.deleteMatch(noor.id, 'keep'),
      store.createSession(buildSession({ matchId: noor.id }), []),
      store.saveDraft('reply', draftFor(noor)),
      store.updateMatch(noor.id, NOOR),
    ]);
    expect(session).toMatchObject({ matchId: null });
    expect(stateOf(store).drafts.reply).toBeUndefined();
    expect(match).toBeNull();
  });
});

describe('drafts', () => {
  test('survive a restart until they are cleared', async () => {
    const { phone, store } = await phoneWith();
    const bio = buildDraft({ kind: 'bio', pendingText: 'kaya' });
    await Promise.all([
      store.saveDraft('bio', bio),
      store.saveDraft('reply', buildDraft()),
      store.saveDraft('reply', null),
    ]);
    expect(stateOf(await phone.open()).drafts).toEqual({ bio });
  });

  test('never hold an image, even when the form passes one', async () => {
    const { phone, store } = await phoneWith();
    await store.saveDraft('reply', { ...buildDraft(), screenshots: [['AAAA']] });
    expect(phone.keyValue.rows.get('v1:draft:reply')).not.toContain('AAAA');
  });
});
