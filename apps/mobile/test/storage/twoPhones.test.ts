import { expect, test } from 'vitest';

import { linesOf, SENTENCES } from '../../../../packages/contracts/test/chat-windows';
import { editChat, editFacts, factsOf, reportKey } from '../../src/storage';
import { buildBatch, buildDraft, buildSession, buildSuggestion, starred } from '../support';
import {
  buildHistory,
  exportOf,
  failOnce,
  importInto,
  phoneWith,
  renamed,
  round,
  stateOf,
  titlesOf,
  withLine,
} from './helpers';

const [A, B, C, D] = SENTENCES;
const UP_TO_DATE = { status: 'imported', added: 0, updated: 0 };

/** Imports, checks that doing so again changes nothing, and returns the state after a restart. */
async function send(from, to) {
  const file = await exportOf(from.store);
  await importInto(to.store, file);
  const before = to.phone.contents();
  const reopened = await to.phone.load();
  expect(await importInto(reopened, file)).toEqual(UP_TO_DATE);
  expect(to.phone.contents()).toEqual(before);
  return stateOf(reopened);
}

/** Two phones with the same match and session, a day after it was copied. */
async function twoPhones() {
  const [here, there] = [await phoneWith(), await phoneWith()];
  const { id: matchId } = await here.store.createMatch({ name: 'Noor', notes: 'Climbs' });
  const session = buildSession({
    matchId,
    messages: round([A, 'junk', B]).messages,
    facts: ['Bakes', 'Sings'],
  });
  await here.store.createSession(session, []);
  await send(here, there);
  for (const { phone } of [here, there]) phone.passDays(1);
  return [here, there].map(one => ({
    ...one,
    add: lines => one.store.createSession(round(lines, null, { matchId }), []),
    session: change => one.store.updateSession(session.id, change),
    match: fields => one.store.updateMatch(matchId, match => ({ ...match, ...fields(match) })),
  }));
}

const regenerated = text => session => ({
  ...session,
  batches: [...session.batches, buildBatch({ number: 2 })],
  suggestions: [...session.suggestions, buildSuggestion({ batch: 2, text })],
});

test('stars, titles, edits and batches made on either phone all arrive', async () => {
  const [here, there] = await twoPhones();
  for (const change of [renamed('Theirs'), starred, regenerated('There')])
    await there.session(change);
  here.phone.passDays(1);
  await here.session(withLine({ text: 'Edited', edited: true }));
  await here.session(regenerated('Here'));

  const [session] = (await send(there, here)).sessions;
  expect(session).toMatchObject({
    title: 'Theirs',
    batches: [1, 2, 3].map(number => ({ number })),
  });
  expect(session.suggestions).toMatchObject([
    { text: 'Edited', favourite: true },
    {},
    {},
    { text: 'Here', batch: 2 },
    { text: 'There', batch: 3 },
  ]);
});

test('an old backup undoes nothing', async () => {
  const [here] = await twoPhones();
  await here.session(starred);
  const backup = await exportOf(here.store);
  await here.session(withLine({ favourite: false }));
  await here.session(({ suggestions, ...session }) => ({
    ...session,
    suggestions: suggestions.slice(0, 2),
    reported: [reportKey(suggestions[2].text)],
  }));
  await here.match(({ chat, facts }) => ({
    notes: 'Swims',
    chat: editChat(chat, chat.slice(1)),
    facts: editFacts(facts, 'Bakes', null),
  }));
  expect(await importInto(here.store, backup)).toEqual(UP_TO_DATE);
});

test('chats and facts changed on both phones end up the same on both', async () => {
  const [here, there] = await twoPhones();
  await here.add([C]);
  await here.match(({ chat, facts }) => ({
    chat: editChat(chat, chat.with(0, { ...chat[0], text: 'Mended' })),
    facts: editFacts(facts, null, 'Rows'),
  }));
  await there.match(({ chat, facts }) => ({
    chat: editChat(chat, [chat[0], chat[2], { sender: 'me', text: 'Mine' }]),
    facts: editFacts(facts, 'Bakes', null),
  }));
  await there.add([D]);
  for (const { matches } of [await send(there, here), await send(here, there)]) {
    expect(linesOf(matches[0].chat)).toEqual(['Mended', B, '>Mine', C, D]);
    expect(factsOf(matches[0])).toEqual(['Sings', 'Rows']);
  }
});

test('newer notes replace the ones they were written over, and join any others', async () => {
  const [here, there] = await twoPhones();
  await there.match(() => ({ notes: 'Swims' }));
  expect((await send(there, here)).matches[0].notes).toBe('Swims');
  await there.match(() => ({ notes: 'Dives' }));
  await here.match(() => ({ notes: 'Runs' }));
  expect((await send(there, here)).matches[0].notes).toBe('Runs\nDives');
});

test('preferences and forms fill only what is empty, and nothing is switched on', async () => {
  const [here, there] = await twoPhones();
  const switches = {
    appLock: true,
    acceptedNotice: true,
    keepScreenshots: true,
    autoDeleteDays: 7,
  };
  await there.store.updateSettings({ ...switches, aboutMe: 'Theirs', defaultTone: 'witty' });
  await here.store.updateSettings({ aboutMe: 'Mine' });
  for (const [{ store }, text, kinds] of [
    [here, 'Mine', ['reply']],
    [there, 'Theirs', ['reply', 'bio']],
  ]) {
    for (const kind of kinds) await store.saveDraft(kind, buildDraft({ context: text }));
    await store.updatePractice('scam', one => ({ ...one, turns: [{ sender: 'me', text }] }));
    const entries = kinds.map(prompt => ({ id: prompt + text, prompt, text, advice: null }));
    await store.updateProfile('hinge', one => ({ ...one, entries }));
  }
  const { settings } = stateOf(here.store);
  expect(await exportOf(there.store)).not.toMatch(/installId|appLock|acceptedNotice/);
  expect(await send(there, here)).toMatchObject({
    settings: { ...settings, defaultTone: 'witty' },
    drafts: { reply: { context: 'Mine' }, bio: { context: 'Theirs' } },
    practices: { scam: { turns: [{ text: 'Mine' }] } },
    profiles: { hinge: { entries: [{ text: 'Mine' }, { text: 'Theirs' }] } },
  });
});

test('auto-delete counts from the import', async () => {
  const [from, to] = [await phoneWith({ sessions: buildHistory(1) }), await phoneWith()];
  await to.store.updateSettings({ autoDeleteDays: 7 });
  to.phone.passDays(100);
  expect((await send(from, to)).sessions).toHaveLength(1);
  to.phone.passDays(7);
  expect(titlesOf(await to.phone.load())).toEqual([]);
});

test('a large import that fails halfway leaves matches true, and can be finished', async () => {
  const [here, there] = await twoPhones();
  for (let count = 0; count < 250; count += 1) await there.add([`message ${count}`]);
  failOnce(here.phone.keyValue, 'setMany', 1);
  await expect(send(there, here)).rejects.toThrow('device failed');
  const { sessions, matches } = stateOf(here.store);
  expect(new Set(matches[0].chat.flatMap(line => line.sources))).toEqual(
    new Set(sessions.map(({ id }) => id))
  );
  expect((await send(there, here)).matches[0].chat).toEqual(stateOf(there.store).matches[0].chat);
});

test('a profile answer that is newer in the file replaces the one here, which Undo keeps', async () => {
  const [old, fresh] = [await phoneWith(), await phoneWith()];
  const write = ({ store }, text) =>
    store.updateProfile('hinge', profile => ({
      ...profile,
      entries: [{ id: text, prompt: 'Sunday', text, advice: null }],
    }));
  await write(old, 'Chilling');
  fresh.phone.passDays(1);
  await write(fresh, 'Sanding a chair');

  await importInto(fresh.store, await exportOf(old.store));
  await importInto(old.store, await exportOf(fresh.store));
  expect(stateOf(old.store).profiles.hinge.entries).toMatchObject([
    { text: 'Sanding a chair', before: { text: 'Chilling' } },
  ]);
});
