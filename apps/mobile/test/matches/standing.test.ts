import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';

import { chat, SENTENCES } from '../../../../packages/contracts/test/chat-windows';
import { parseTime, whenLabel } from '../../src/matches/date/plannedDate';
import { longWaitOffer } from '../../src/matches/followUp';
import { awaitsDateNews, byStanding } from '../../src/matches/standing';
import { phoneWith, round, stateOf } from '../storage/helpers';
import { buildBatch, buildMatch, TEST_TIME } from '../support';

const [A, B, C, D] = SENTENCES;
const day = count => addDays(TEST_TIME, count).toISOString();
const on = (count, lines, sent?, goal = null) =>
  round(lines, sent, { createdAt: day(count), batches: [buildBatch({ goal })] });
const copied = (session, isAsked = true) => ({
  ...session,
  suggestions: [{ ...session.suggestions[0], copied: true }],
  copiedLineId: isAsked ? session.suggestions[0].id : null,
});

test.each([
  ['it is the user’s turn', [on(0, [A])], null],
  ['the wait is short', [on(8, [A], B)], null],
  ['a reply went unanswered', [on(0, [A], B)], 'followUp'],
  ['two lines went together', [on(0, [A], B), on(0, [A, `>${B}`, `>${C}`])], 'followUp'],
  ['a follow-up was only just copied', [on(0, [A], B), copied(on(10, []))], null],
  ['it was copied but not sent', [on(0, [A], B), copied(on(5, []), false)], 'followUp'],
  ['it was copied days ago', [on(0, [A], B), copied(on(5, []))], 'letGo'],
  ['it was sent, and more were looked at', [on(0, [A], B), on(5, [], C), on(9, [])], 'letGo'],
  ['the user wrote their own', [on(0, [A], B), on(5, [A, `>${B}`, `>${C}`])], 'letGo'],
  ['the user said no', [on(0, [A], B, 'letDown')], 'letGo'],
  ['an earlier follow-up was answered', [on(0, [A], B, 'revive'), on(2, [C, `>${D}`])], 'followUp'],
])('the offer for a wait when %s', async (_, rounds, offer) => {
  const match = buildMatch();
  const sessions = rounds.map(session => ({ ...session, matchId: match.id }));
  const state = stateOf((await phoneWith({ matches: [match], sessions })).store);
  expect(longWaitOffer(state.matches[0], state.sessions, new Date(day(10)))).toBe(offer);
});

test('matches are ordered by standing, then by the latest message or the soonest date', () => {
  const dated = when => ({ date: { day: when, time: '19:00', place: '', followedUp: false } });
  const expected = [
    ['Your turn', { chat: chat(A), chatAt: day(0) }],
    ['Your turn', { chat: chat(`>${A}`), chatAt: day(-3), ...dated('2026-03-12') }],
    ['Date planned', { chatAt: day(-2), ...dated('2026-03-16') }],
    ['Date planned', { chatAt: day(0), ...dated('2026-03-20') }],
    ['Waiting on them', { chat: chat(`>${A}`) }],
    ['On hold', { underage: true, ...dated('2026-03-16') }],
    ['Archived', { archived: true }],
  ].map(([standing, fields]) => ({ standing, match: buildMatch(fields) }));
  const reversed = expected.map(({ match }) => match).reverse();
  expect(byStanding(reversed, new Date(TEST_TIME))).toMatchObject(expected);
});

// prettier-ignore
test.each([
  ['7', '19:00'], ['7:30 PM', '19:30'], ['19h30', '19:30'], ['730', '19:30'], ['10', '10:00'],
  ['09.15', '09:15'], ['12 a.m.', '00:00'], ['12pm', '12:00'], ['24:00', null], ['13pm', null], ['', null],
])('the time "%s" is %s', (typed, time) => expect(parseTime(typed)).toBe(time));

test.each([
  ['2026-03-14', '13:00', 'Today, 1:00 pm'],
  ['2026-03-14', '19:30', 'Tonight, 7:30 pm'],
  ['2026-03-15', null, 'Tomorrow'],
  ['2026-03-20', null, 'Friday'],
  ['2026-03-21', null, 'Sat 21 Mar'],
])('a date on %s at %s reads "%s"', (date, time, label) => {
  expect(whenLabel({ day: date, time }, new Date('2026-03-14T09:00'))).toBe(label);
});

test('a late date is not asked about until it must be over', () => {
  const date = { day: '2026-03-14', time: '22:00', place: '', followedUp: false };
  const [during, after] = [new Date('2026-03-15T00:20'), new Date('2026-03-15T07:00')];
  expect(whenLabel(date, during)).toBe('Tonight, 10:00 pm');
  expect([during, after].map(now => awaitsDateNews(buildMatch({ date }), now))).toEqual([
    false,
    true,
  ]);
});
