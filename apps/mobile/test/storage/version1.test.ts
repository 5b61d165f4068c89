import { expect, test } from 'vitest';

import { linesOf } from '../../../../packages/contracts/test/chat-windows';
import exportFile from '../fixtures/version1/export.json';
import stored from '../fixtures/version1/phone.json';
import { buildMatch, createTestPhone, newTestId } from '../support';
import {
  importInto,
  inFormat1,
  phoneKeepingScreenshots,
  phoneWith,
  round,
  stateOf,
  storedText,
} from './helpers';

// The fixtures are what users have on their phones. If a test here fails, change the code.

function storedRecord(key) {
  const { continuesChat, ...record } = JSON.parse(stored.rows[`v1:${key}`]);
  return record;
}

async function expectWholeHistory(store) {
  const { sessions, matches, damagedRecords } = stateOf(store);
  expect([sessions.length, matches.length, damagedRecords]).toEqual([9, 2, 0]);
  expect(matches).toMatchObject(exportFile.matches);
  expect(matches[0].profile.text).toContain('night trains');
  expect(matches[1].chatAt).toBe('2026-03-17T12:00:00.000Z');
  expect(linesOf(matches[1].chat)).toEqual([
    '>How is Pesto?',
    'he stole a whole croissant 🥐',
    '>Any sign of remorse at all?',
    'none whatsoever',
  ]);
  expect(sessions.map(({ batches }) => batches[0].goal)).toEqual(sessions.map(({ goal }) => goal));
  expect(sessions).toMatchObject(
    exportFile.sessions.map(
      ({ session: { imageFiles, imageUri, continuesChat, ...fields } }) => fields
    )
  );
  expect(await Promise.all(sessions.map(store.readScreenshots))).toEqual(
    exportFile.sessions.map(({ screenshots }) => screenshots)
  );
}

test('a version 1 phone opens whole', async () => {
  const store = await createTestPhone(stored).load();
  await expectWholeHistory(store);
  expect(stateOf(store)).toMatchObject({
    settings: storedRecord('settings'),
    sessions: exportFile.sessions.map(({ session }) => storedRecord(`session:${session.id}`)),
    drafts: {
      reply: storedRecord('draft:reply'),
      opener: storedRecord('draft:opener'),
      bio: storedRecord('draft:bio'),
    },
  });
});

test('the upgrade rewrites only matches, once', async () => {
  const phone = createTestPhone(stored);
  await (await phone.open()).updateSettings({ autoDeleteDays: null });
  const before = phone.contents().rows;
  await phone.load();
  const after = phone.contents();
  expect(Object.keys(after.rows).filter(key => after.rows[key] !== before[key])).toEqual(
    Object.keys(before).filter(key => key.includes(':match:'))
  );
  await phone.load();
  expect(phone.contents()).toEqual(after);
});

test('a full version 1 phone opens whole, and what is deleted on it stays deleted', async () => {
  const phone = createTestPhone(stored);
  const setMany = () => Promise.reject(new Error('disk is full'));
  const store = await phone.open({ keyValue: { ...phone.keyValue, setMany } });
  await store.loadHistory();
  await expectWholeHistory(store);
  await store.deleteSession(stateOf(store).sessions.at(-1).id);
  expect(stateOf(await phone.load())).toEqual(stateOf(store));
  expect(storedText(phone)).not.toContain('stole');
});

const SAME_FORM = { roundId: newTestId() };
const next = (lines, sent?) => round(lines, sent, { continuesChat: true });
const shot = lines => round(lines, null, { ...SAME_FORM, inputMode: 'screenshot' });

// prettier-ignore
test.each([
  [[round([], 'hello'), next(['hi'])], ['>hello', 'hi']],
  [[round(['a', 'b'], 'c'), next(['b', '>c', 'd'])], ['a', 'b', '>c', 'd']],
  [[round(['haha'], 'joke'), next(['haha'])], ['haha', '>joke', 'haha']],
  [[round(['ok', '>x', 'y']), next(['ok', 'z'])], ['ok', '>x', 'y', 'ok', 'z']],
  [[round(['a'], 'draft'), next(['a', '>final', 'b'])], ['a', '>final', 'b']],
  [[round(['a'], 's'), round(['a', 'b'])], ['a', '>s', 'b']],
  [[round(['a'], 's', SAME_FORM), next(['b']), round(['a'], null, SAME_FORM)], ['a', '>s', 'b']],
  [[round(['tuesday?'], null, SAME_FORM), round(['thursday?'], 's', SAME_FORM)], ['thursday?', '>s']],
  [[round(['a'], 's', SAME_FORM), round(['b'], null, SAME_FORM)], ['a', '>s', 'b']],
  [[shot(['a']), shot(['b'])], ['a', 'b']],
  [[round(['a', 'ok'], 's', SAME_FORM), round(['ok'], null, { ...SAME_FORM, continuesChat: true })], ['a', 'ok', '>s', 'ok']],
])('a match has the chat that 1.0 showed, case %#', async (rounds, expected) => {
  const match = buildMatch();
  const sessions = rounds.map(session => inFormat1({ ...session, matchId: match.id }));
  const { store } = await phoneWith({ sessions, matches: [inFormat1(match)] });
  expect(linesOf(stateOf(store).matches[0].chat)).toEqual(expected);
});

test("a chat that moves leaves its match's notes behind, and keeps typed context", async () => {
  const [from, to] = [buildMatch(), buildMatch()];
  const sessions = [from.notes, 'Met at the quiz', `${from.notes}\nTall`].map(context =>
    inFormat1(round(['hi'], null, { matchId: from.id, context }))
  );
  const { store } = await phoneWith({ sessions, matches: [inFormat1(from), inFormat1(to)] });
  const move = ({ id }) => store.updateSession(id, session => ({ ...session, matchId: to.id }));
  const moved = await Promise.all(sessions.map(move));
  expect(moved.map(({ context }) => context)).toEqual([null, 'Met at the quiz', 'Tall']);
});

test('a version 1 export imports whole', async () => {
  const { phone, store } = await phoneKeepingScreenshots();
  await importInto(store, JSON.stringify(exportFile));
  await expectWholeHistory(await phone.load());
});
