import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import {
  chat,
  chatInWindows,
  linesOf,
  SENTENCES,
} from '../../../../packages/contracts/test/chat-windows';
import { BY_USER, chatUpTo, editChat, editFacts, factsOf } from '../../src/storage';
import { buildBatch, buildDraft, buildInput, newTestId, starred } from '../support';
import { exportOf, importInto, phoneWith, round, stateOf, storedText, withLine } from './helpers';

const [A, B, C, D, E] = SENTENCES;
const shot = (lines, sent?, fields?) => round(lines, sent, { inputMode: 'screenshot', ...fields });
const corrected =
  (...lines) =>
  session => ({ ...session, messages: chat(...lines) });

async function matchWith(sessions, fields = {}) {
  const { phone, store } = await phoneWith();
  const { id } = await store.createMatch({ name: 'Noor', ...fields });
  const file = session => store.createSession({ ...session, matchId: id }, []);
  for (const session of sessions) await file(session);
  const match = () => stateOf(store).matches.find(one => one.id === id);
  const change = fields => store.updateMatch(id, one => ({ ...one, ...fields(one) }));
  const edit = rows => change(one => ({ chat: editChat(one.chat, rows(one.chat)) }));
  return { phone, store, id, file, match, change, edit, lines: () => linesOf(match().chat) };
}

describe('a chat', () => {
  const form = { roundId: newTestId() };
  const joke = round(['haha'], B);

  // prettier-ignore
  test.each([
    ['a screenshot that starts earlier', [shot([B, C]), shot([A, B, C, D])], [A, B, C, D]],
    ['a tweaked sent line', [shot([A], B), shot([`>haha ${B}`, C])], [A, `>haha ${B}`, C]],
    ['a sent line with a word changed', [shot([A], B), shot([`>${B.replace('lawyer', 'vet')}`, C])], [A, `>${B.replace('lawyer', 'vet')}`, C]],
    ['something else sent instead', [shot(['hey'], B), shot(['hey', `>${D}`, C])], ['hey', `>${D}`, C]],
    ['half of a line sent', [shot([A], `So good. ${D}`), shot([A, '>So good.', C])], [A, '>So good.', C]],
    ['a sent line cut by the edge', [shot([A], B), shot(['>is he pleading guilty', C])], [A, `>${B}`, C]],
    ['a message typed loosely', [round(['wat r u doing this wknd']), shot([A, 'What are you doing this weekend?', C])], [A, 'What are you doing this weekend?', C]],
    ['rounds that were not marked', [round([A]), round(['haha']), round([C]), shot([A, `>${B}`, 'haha', `>${D}`, C])], [A, `>${B}`, 'haha', `>${D}`, C]],
    ['a plain paste', [shot([A], B), round([A, B, C])], [A, `>${B}`, C]],
    ['a lone haha after a sent line', [round(['haha'], B), round(['haha'], B)], ['haha', `>${B}`, 'haha', `>${B}`]],
    ['a reused input', [joke, round([C]), round(['haha'], null, { basedOn: joke.id })], ['haha', `>${B}`, C]],
    ['a form sent again', [round(['haha'], B, form), round(['haha'], null, form)], ['haha', `>${B}`]],
    ['the next round from the same form', [round(['haha'], B, form), shot([`>${B}`, 'haha'], null, form)], ['haha', `>${B}`, 'haha']],
    ['a form typed again', [shot([A]), round([B, C], null, form), round([D], null, form)], [A, D]],
  ])('is right after %s', async (_, sessions, expected) => {
    const { phone, store, lines, match } = await matchWith(sessions);
    expect(lines()).toEqual(expected);
    expect(stateOf(await phone.load()).matches).toEqual([match()]);
    await store.deleteSession(sessions.at(-1).id);
    expect(lines()).toEqual((await matchWith(sessions.slice(0, -1))).lines());
  });

  test('is rebuilt from any overlapping windows, in any order, and goes with them', async () => {
    const property = fc.asyncProperty(chatInWindows, async ({ lines: expected, windows }) => {
      const sessions = windows.map(window => shot(window));
      const { store, lines, match } = await matchWith(sessions);
      expect(lines()).toEqual(expected);
      for (const session of sessions) {
        expect(chatUpTo(match(), session).slice(-session.messages.length)).toEqual(
          session.messages
        );
        await store.deleteSession(session.id);
      }
      expect(match()).toMatchObject({ chat: [], chatAt: null });
    });
    await fc.assert(property, { seed: 1280, numRuns: 100 });
  });

  test('keeps a shared line, and its order, when the first session is deleted', async () => {
    const sessions = [shot([A, B]), shot([B, C])];
    const { phone, store, file, lines } = await matchWith(sessions);
    await store.deleteSession(sessions[0].id);
    expect(lines()).toEqual([B, C]);
    expect(storedText(phone)).not.toContain(A);
    await file(shot([A, B, C, D]));
    expect(lines()).toEqual([A, B, C, D]);
  });

  test('takes corrections and a late sent line in place', async () => {
    const batches = [buildBatch({ answer: 'Leeds $&' })];
    const sessions = [round([], 'hello'), shot(['at 7'], null, { batches }), shot([C])];
    const { store, lines } = await matchWith(sessions);
    const update = change => store.updateSession(sessions[1].id, change);
    await update(withLine({ text: 'From ___', sent: true }));
    await update(corrected('at 8'));
    await update(corrected('at 8', 'ok?'));
    expect(lines()).toEqual(['>hello', 'at 8', 'ok?', '>From Leeds $&', C]);
    await update(withLine({ sent: false }));
    await store.updateSession(sessions[0].id, withLine({ text: 'hi' }));
    expect(lines()).toEqual(['>hi', 'at 8', 'ok?', C]);
  });

  test("keeps the user's edits through later screenshots and refiling", async () => {
    const first = shot([A, 'Delivered', B]);
    const { store, id, file, edit, lines, match } = await matchWith([first]);
    await edit(([a, , b]) => [a, { ...b, text: 'Mended' }, { sender: 'me', text: 'Mine' }]);
    expect(match().chat.map(line => line.sources)).toEqual([[first.id], [first.id], [BY_USER]]);
    await file(shot([B, '>Mine', C]));
    await store.updateSession(first.id, corrected(D, A, 'Delivered', B));
    for (const matchId of [null, id])
      await store.updateSession(first.id, one => ({ ...one, matchId }));
    expect(lines()).toEqual([D, A, 'Mended', '>Mine', C]);
  });

  test('gives an input only what it answers', async () => {
    const sessions = [round([A], B), round([], 'still there?'), round([C], D), round([E])];
    const { match } = await matchWith(sessions);
    const upTo = input => linesOf(chatUpTo(match(), input));
    const whole = [A, `>${B}`, '>still there?', C, `>${D}`, E];
    expect(sessions.map(upTo)).toEqual([1, 2, 4, 6].map(count => whole.slice(0, count)));
    expect(upTo(buildInput({ messages: [] }))).toEqual(whole);
    expect(upTo(buildInput({ messages: chat(E, 'new') }))).toEqual([...whole, 'new']);
    expect(upTo(buildInput({ messages: chat(A), basedOn: sessions[0].id }))).toEqual([A]);
    expect(upTo(corrected('mended')(sessions[2]))).toEqual([...whole.slice(0, 3), 'mended']);
  });

  test('is stored in small rows, of which a launch reads one and a round writes few', async () => {
    const long = at => round([`${at} ${'word '.repeat(90)}`], `answer ${at}`, { facts: [`${at}`] });
    const { phone, store, file, match } = await matchWith(
      Array.from({ length: 400 }, (_, at) => long(at + 2))
    );
    const setMany = vi.spyOn(phone.keyValue, 'setMany');
    await file(long(999));
    expect(Object.keys(setMany.mock.calls[0][0]).length).toBeLessThanOrEqual(5);
    expect(Math.max(...[...phone.keyValue.rows.values()].map(row => row.length))).toBeLessThan(
      32_000
    );

    const reopened = await phone.open();
    expect(stateOf(reopened).matches[0].chat.length).toBeLessThan(10);
    expect(await reopened.updateMatch(match().id, one => ({ ...one }))).toEqual(match());
    const other = await phoneWith();
    await importInto(other.store, await exportOf(store));
    expect(stateOf(await other.phone.load()).matches).toEqual([match()]);
    expect(match().chat).toHaveLength(802);
  });
});

describe('a match', () => {
  test('is untouched by a star, and leaves the archive with a new line', async () => {
    const session = round([A]);
    const { phone, store, change, match } = await matchWith([session]);
    const archived = await change(() => ({ archived: true }));
    phone.passDays(1);
    await store.updateSession(session.id, starred);
    expect(match()).toBe(archived);
    await store.updateSession(session.id, withLine({ sent: true }));
    expect(match()).toMatchObject({ archived: false, chatAt: phone.now().toISOString() });
  });

  test('notes a fact once, never brings back a removed one, and forgets with the source', async () => {
    const noting = (...facts) => round([], null, { facts });
    const sessions = [
      noting('Sister visiting Friday', 'Loves hiking', 'Has a dog'),
      noting('Her sister visits on Friday', 'Hates spicy food', 'Loves spicy food'),
    ];
    const { store, file, change, match } = await matchWith(sessions);
    await change(({ facts }) => ({ facts: editFacts(facts, 'Loves hiking', null) }));
    await change(({ facts }) => ({ facts: editFacts(facts, 'Has a dog', 'Has a cat') }));
    await file(noting('She likes to hike', 'has a dog', 'Sister visiting Sunday'));
    await store.deleteSession(sessions[1].id);
    expect(factsOf(match())).toEqual([
      'Sister visiting Friday',
      'Has a cat',
      'Sister visiting Sunday',
    ]);
  });

  test('keeps a fact removed, but not its text, once the chat that it came from has gone', async () => {
    const first = round([], null, { facts: ['Loves hiking'] });
    const { phone, store, id, change } = await matchWith([first]);
    await change(({ facts }) => ({ facts: editFacts(facts, 'Loves hiking', null) }));
    await store.deleteSession(first.id);
    expect(storedText(phone)).not.toMatch(/hik/i);

    const other = (await phoneWith()).store;
    await importInto(other, await exportOf(store));
    for (const each of [await phone.load(), other]) {
      const facts = ['She likes to hike', 'Has a cat'];
      await each.createSession(round([], null, { matchId: id, facts }), []);
      expect(factsOf(stateOf(each).matches[0])).toEqual(['Has a cat']);
      await each.updateMatch(id, one => ({
        ...one,
        facts: editFacts(one.facts, null, 'Loves hiking'),
      }));
      expect(factsOf(stateOf(each).matches[0])).toEqual(['Has a cat', 'Loves hiking']);
    }
  });

  test("has the newest opener's profile, and date help while it has a session", async () => {
    const sessions = ['Old', 'New'].map(profileText =>
      round([], null, { kind: 'opener', profileText })
    );
    const { store, change, match } = await matchWith(sessions);
    await change(() => ({ dateHelp: { ideas: ['Pottery'], questions: [] } }));
    expect(match().profile.text).toBe('New');
    await store.deleteSession(sessions[1].id);
    expect(match()).toMatchObject({ profile: { text: 'Old' }, dateHelp: { ideas: ['Pottery'] } });
    await store.deleteSession(sessions[0].id);
    expect(match()).toMatchObject({ profile: null, dateHelp: { ideas: [] } });
  });

  test.each([
    [{ madeByApp: true }, 0],
    [{ madeByApp: true, notes: 'Climbs' }, 1],
    [{ madeByApp: true, underage: true }, 1],
    [{}, 1],
  ])('made as %j leaves %i after Undo, and its draft', async (fields, left) => {
    const session = round([A]);
    const { phone, store, id } = await matchWith([session], fields);
    await store.saveDraft('reply', buildDraft({ matchId: id }));
    await store.updateSession(session.id, one => ({ ...one, matchId: null }));
    expect(stateOf(await phone.load())).toMatchObject({
      matches: { length: left },
      drafts: { reply: { matchId: left ? id : null } },
    });
  });

  test('merged into another loses nothing', async () => {
    const dated = day => ({ date: { day, time: null, place: 'Park', followedUp: false } });
    const { phone, store, id, edit, change } = await matchWith(
      [shot([A, 'junk', B], null, { facts: ['Bakes'] })],
      { notes: 'Tall', underage: true }
    );
    await edit(([a, , b]) => [{ ...a, text: 'Mended' }, { sender: 'me', text: 'Mine' }, b]);
    await change(({ facts }) => ({
      ...dated('2026-03-20'),
      facts: editFacts(facts, null, 'Rows'),
    }));
    const into = await store.createMatch({ name: 'Noor K', notes: 'Funny' });
    await store.updateMatch(into.id, one => ({ ...one, ...dated('2026-03-25') }));
    await store.createSession(shot([B, C], null, { matchId: into.id }), []);

    await store.mergeMatches(id, into.id);
    await store.createSession(shot([D], null, { matchId: id }), []);
    const [merged] = stateOf(await phone.load()).matches;
    expect(linesOf(merged.chat)).toEqual(['Mended', '>Mine', B, C, D]);
    expect(factsOf(merged)).toEqual(['Bakes', 'Rows']);
    expect(merged).toMatchObject({
      ...dated('2026-03-25'),
      underage: true,
      notes: 'Funny\nTall\nDate: 2026-03-20 Park',
    });
    expect(storedText(phone)).not.toContain(id);
  });
});
