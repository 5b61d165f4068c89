import fc from 'fast-check';
import { expect, test } from 'vitest';

import { stateOf } from '../helpers';
import { createOperations, isDue } from './operations';
import { createUnreliableDevice } from './unreliableDevice';
import {
  compareFiling,
  createStartingPhone,
  DAMAGED_IMAGE,
  describeWorld,
  EXPORT_FILE,
  inspect,
} from './world';

const OFTEN = ['createSession', 'rename', 'deleteSession', 'loadHistory', 'saveDraft'];
const DELETE_EVERY_IMAGE = ['deleteScreenshots', 'clearAll'];
const OTHERS = [
  ...['favourite', 'assign', 'createMatch', 'updateMatch', 'deleteMatch'],
  ...['clearDraft', 'keepScreenshots', 'autoDelete', 'deleteExpired'],
  ...['correct', 'markSent', 'mergeMatches', 'practise', 'editProfile'],
  ...['importHistory', 'exportHistory'],
];

const call = fc.record({
  name: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...OFTEN) },
    { weight: 17, arbitrary: fc.constantFrom(...OTHERS) },
    { weight: 1, arbitrary: fc.constantFrom(...DELETE_EVERY_IMAGE) }
  ),
  target: fc.nat(59),
  kind: fc.constantFrom('reply', 'opener'),
  flag: fc.boolean(),
  days: fc.constantFrom(7, 30, null),
});

/** Calls that are made together, without waiting for each other. */
const burst = fc.record({
  restartFirst: fc.boolean(),
  daysPassed: fc.constantFrom(0, 0, 4, 20),
  calls: fc.array(call, { minLength: 1, maxLength: 4 }),
  delays: fc.array(fc.constantFrom(0, 1, 5, 30, 200), { minLength: 1, maxLength: 7 }),
  fault: fc.option(
    fc.record({ atCall: fc.nat(9), kind: fc.constantFrom('fail', 'killBefore', 'killAfter') })
  ),
});

const distinct = worlds => [...new Map(worlds.map(one => [describeWorld(one), one])).values()];

const dueIn = (world, now) =>
  [...world.sessions, ...world.forms].filter(record => isDue(record, world, now));
const without = (world, due) => ({
  ...world,
  sessions: world.sessions.filter(one => one !== due),
  forms: world.forms.filter(one => one !== due),
});
const withAnyExpired = (world, now) =>
  dueIn(world, now).reduce(
    (worlds, due) => worlds.flatMap(one => [one, without(one, due)]),
    [world]
  );

function expectToAgree(matches, world) {
  for (const match of matches) {
    const { held, due } = compareFiling(match, world);
    expect(held).toEqual(due);
  }
}

function possibleWorlds(start, outcomes, now) {
  let expiring = false;
  return outcomes.reduce(
    (worlds, { operation: { done, halfDone, expires }, status }) => {
      expiring ||= expires;
      const next = worlds.flatMap(world => {
        if (status === 'confirmed') return [done(world)];
        return [world, halfDone?.(world) ?? world, status === 'unknown' ? done(world) : world];
      });
      return distinct(expiring ? next.flatMap(world => withAnyExpired(world, now)) : next);
    },
    [start]
  );
}

function expectScreenToMatchPhone(state, { world, toWorld }) {
  const shown = toWorld(state);
  if (state.history === 'loaded') expectToAgree(state.matches, world);
  if (state.history === 'loaded') return expect(describeWorld(shown)).toBe(describeWorld(world));
  expect(world.sessions).toEqual(expect.arrayContaining(shown.sessions));
  expect(world.matches).toEqual(expect.arrayContaining(shown.matches));
}

async function settle(operation, { store, device }) {
  const status = await operation.run(store).then(
    () => 'confirmed',
    error => {
      if (!device.failedMethod) throw error;
      return 'rejected';
    }
  );
  return { operation, status: device.killed ? 'unknown' : status };
}

async function play(bursts, faultsSeen) {
  const phone = createStartingPhone();
  const matchNames = new Map(EXPORT_FILE.matches.map(({ id, name }) => [id, name]));
  const sessionIds = new Set();
  let before = inspect(phone);
  let app;

  for (const [step, { restartFirst, daysPassed, calls, ...plan }] of bursts.entries()) {
    phone.passDays(daysPassed);
    const now = phone.now().toISOString();
    if (!app || app.device.killed || restartFirst) {
      const device = createUnreliableDevice(phone);
      app = { device, store: null, gone: {} };
    }
    app.device.follow(plan);
    app.store ??= await phone.open(app.device.storage).catch(() => null);

    for (const { id, name } of before.records.matches) matchNames.set(id, name);
    for (const { id } of before.records.sessions) sessionIds.add(id);
    // An import takes its turn only once it has read its file.
    const inOrder = calls.toSorted(
      (a, b) => (a.name === 'importHistory') - (b.name === 'importHistory')
    );
    const known = [...matchNames].map(([id, name]) => ({ id, name }));
    const operations = (app.store ? inOrder : []).map(({ name, target, ...choices }, index) => {
      const operation = createOperations({
        ...{ ...choices, now, matchNames, label: `${step}.${index}` },
        sessionId: [...sessionIds][target % sessionIds.size],
        match: known[target % known.length],
        other: known[(target + 1) % known.length],
      })[name];
      if (operation.newSessionId) sessionIds.add(operation.newSessionId);
      return operation;
    });
    const outcomes = await Promise.all(operations.map(operation => settle(operation, app)));

    const after = inspect(phone);
    const { killed, failedMethod } = app.device;
    if (failedMethod) faultsSeen.add(`${plan.fault.kind} ${failedMethod}`);
    else expect(app.store).not.toBeNull();
    const worlds = possibleWorlds({ ...before.world, gone: app.gone }, outcomes, now);
    const found = worlds.find(world => describeWorld(world) === describeWorld(after.world));
    expect(describeWorld(after.world)).toBe(describeWorld(found ?? worlds.at(-1)));
    app.gone = found.gone;
    // A match that is still in format 1 has no chat yet.
    expectToAgree(
      after.records.matches.filter(match => match.filed),
      after.world
    );
    expect(after.records.pages).toHaveLength(
      after.records.matches.flatMap(match => match.pages ?? []).length
    );
    if (app.store && !killed) expectScreenToMatchPhone(stateOf(app.store), after);
    if (!killed && failedMethod !== 'remove' && failedMethod !== 'list') {
      expect(before.orphans).toEqual(expect.arrayContaining(after.orphans));
    }
    before = after;
  }

  const state = stateOf(await phone.load());
  const end = inspect(phone);
  const now = phone.now().toISOString();
  expect(describeWorld(end.world)).toBe(
    describeWorld(dueIn(before.world, now).reduce(without, before.world))
  );
  expect(state).toMatchObject({ history: 'loaded', damagedRecords: end.world.damaged.length });
  expectScreenToMatchPhone(state, end);
  expect(end.orphans).toEqual([]);
  expect([...phone.keyValue.rows.values()]).not.toContain('"removed"');
  if (!bursts.some(({ calls }) => calls.some(({ name }) => DELETE_EVERY_IMAGE.includes(name)))) {
    expect(phone.imageFolder.files.has(DAMAGED_IMAGE)).toBe(true);
  }
}

test('random overlapping calls, failures and restarts lose no confirmed write and leave no orphan', async () => {
  const faultsSeen = new Set();
  const sequence = fc.noBias(fc.array(burst, { minLength: 1, maxLength: 8 }));
  await fc.assert(
    fc.asyncProperty(sequence, bursts => play(bursts, faultsSeen)),
    { seed: 20260314, numRuns: 1000, endOnFailure: true }
  );
  // Each kind of fault struck each of the eight storage and file methods.
  expect(faultsSeen.size).toBe(3 * 8);
}, 180_000);
