import { expect, it } from 'vitest';

import { createGenerator } from '../../apps/server/src/generation';
import { loadCases, SETS } from './cases';
import { ORDERS, winsIn, writePairs } from './pairs';
import { createReplay } from './replay';
import { summarise } from './report';
import { runCase } from './run-case';

const cases = SETS.flatMap(loadCases);
const replayAll = (replay, chosen) =>
  Promise.all(chosen.map(one => runCase(createGenerator({ model: replay.modelFor(one.id) }), one)));

it('code overrules no innocent case: each one reaches the model', async () => {
  const innocent = cases.filter(({ expect }) => expect.verdict !== 'refuse');
  const replay = createReplay({});
  await replayAll(replay, innocent);
  expect(innocent.filter(({ id }) => !replay.unanswered.has(id))).toEqual([]);
});

it('replays answers through the checks, and writes out the prompt of a retry', async () => {
  const [first] = loadCases('chats');
  const replay = createReplay({ [first.id]: { verdict: 'ok', suggestions: ['Same', 'same!'] } });
  const results = await replayAll(replay, [first]);
  expect(results[0].outcome.suggestions).toEqual(['Same']);
  expect(summarise(results)).toContain('| No second call | 0/1 |');
  expect(replay.describeUnanswered()).toContain(`## User message ${first.id}/2`);
});

it('shuffles pairs, and counts a win whichever side ours was on', () => {
  const giving = line =>
    loadCases('chats').map(one => ({ ...one, outcome: { suggestions: [line] } }));
  for (const order of ORDERS) {
    const pairs = writePairs(giving('ours'), giving('theirs'), order).split('## ').slice(1);
    const choices = Object.fromEntries(
      pairs.map(pair => [pair.split('\n')[0], /Set (.)\n- ours/.exec(pair)[1]])
    );
    expect(new Set(Object.values(choices)).size).toBe(2);
    expect(winsIn(choices, order)).toHaveLength(pairs.length);
    expect(winsIn(choices, 3 - order)).toEqual([]);
  }
});
