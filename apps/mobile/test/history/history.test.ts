import { expect, it } from 'vitest';

import { rowDetail } from '../../src/history/rowText';
import { filterSessions, NO_FILTER } from '../../src/history/search';
import { dayLabel, recencyLabel, startSession } from '../../src/sessions';
import { buildBatch, buildInput, buildSession, newTestId, starred } from '../support';

const sessions = [
  buildSession({ title: 'A', messages: [{ sender: 'them', text: 'I’m in São Paulo' }] }),
  starred(buildSession({ title: 'B', kind: 'bio', interests: ['crème brûlée'] })),
  buildSession({
    title: 'C (.*)',
    batches: [buildBatch({ tone: 'witty' }), buildBatch({ number: 2 })],
  }),
];

it.each([
  [{ query: "  PAULO i'm sao " }, 'A'],
  [{ query: 'creme' }, 'B'],
  [{ query: 'line 3 batch' }, 'ABC'],
  [{ query: '.*' }, 'C'],
  [{ shelf: 'favourites' }, 'B'],
  [{ shelf: 'reply', tone: 'witty' }, 'C'],
  [{ shelf: 'bio', query: 'paulo' }, ''],
])('the filter %j finds "%s"', (filter, expected) => {
  const found = filterSessions(sessions, [], { ...NO_FILTER, ...filter });
  expect(found.map(session => session.title[0]).join('')).toBe(expected);
});

it.each([
  ['2026-01-09T00:09:40', 'Today', 'Now'],
  ['2026-01-08T23:50:00', 'Yesterday', '20 min'],
  ['2026-01-05T12:00:00', 'Monday', '4 d'],
  ['2026-01-02T12:00:00', '2 January', '2 Jan'],
  ['2025-12-24T12:00:00', '24 December 2025', '24 Dec'],
])('%s is under %s and reads as %s', (local, day, recency) => {
  const [instant, now] = [new Date(local).toISOString(), new Date('2026-01-09T00:10:00')];
  expect([dayLabel(instant, now), recencyLabel(instant, now)]).toEqual([day, recency]);
});

it.each([
  ['', 'I once missed a flight because of an extraordinarily good…'],
  ['LISBON', '…sandwich in Lisbon'],
])('a row searched for "%s" is cut between words', (query, detail) => {
  const text = 'I once missed a flight because of an extraordinarily good sandwich in Lisbon';
  const session = startSession(
    buildInput({ messages: [{ sender: 'them', text }] }),
    newTestId(),
    new Date()
  );
  expect(rowDetail(session, query, 60)).toBe(detail);
});
