import { describe, expect, it } from 'vitest';

import { readPaste } from '../../src/paste';
import { addPaste } from '../../src/reply/pasting';
import { BAKING, chat, CLIMBING, openApp, READERS } from './scriptedApp';

const SCHOOL = chat('got my year 10 mocks tomorrow');

async function refuseForAge(app, name, messages, matchId = null) {
  const results = app.openForm({ matchId }).send('image');
  await app.refuse({ underage: true, messages, match: { name } });
  return results;
}

describe.each(READERS)('after a refusal for age, a screenshot read by %s', reader => {
  async function withMarkedSam() {
    const app = await openApp(reader);
    const sam = await app.meet('Sam', CLIMBING);
    await refuseForAge(app, 'Sam', [...CLIMBING, ...SCHOOL]);
    return { app, sam };
  }

  it.each([
    ['their name', { match: { name: 'Sam' }, messages: BAKING }],
    ['their chat', { messages: [...CLIMBING, ...BAKING] }],
  ])('that shows %s never shows a card', async (_, read) => {
    const { app, sam } = await withMarkedSam();
    const results = app.openForm().send('image');
    const stream = await app.begin(read, 3);
    expect(results.texts()).toEqual([null, null, null]);
    await stream.finish();

    expect(results.texts()).toEqual([]);
    expect(results.now().ageStop.matchId).toBe(sam);
    expect(app.onDisk()).not.toMatch(/year 10|sourdough/);
  });

  it('that is cut short shows no card either', async () => {
    const { app } = await withMarkedSam();
    const results = app.openForm().send('image');
    await (await app.begin({ match: { name: 'Sam' }, messages: BAKING }, 3)).fail('connection');
    expect(results.texts()).toEqual([]);
    expect(app.stored().sessions).toHaveLength(1);
  });

  it('of anyone else is answered as soon as that is known', async () => {
    const { app } = await withMarkedSam();
    const results = app.openForm().send('image');
    const stream = await app.begin({ match: { name: 'Noor' }, messages: BAKING });
    expect(results.texts()[0]).toBe(reader === 'ocr' ? 'Card 1 of answer 3' : null);
    await stream.finish();
    expect(results.texts()).toHaveLength(3);
  });

  it('of a namesake is answered once the user has ruled the marked one out', async () => {
    const { app, sam } = await withMarkedSam();
    const results = await app.screenshot('Sam', BAKING);
    expect(results.now().ageStop.mayBeAnother).toBe(true);
    results.dispatch({ type: 'ruledOut', matchId: sam });
    results.regenerate();
    await app.answer({ match: { name: 'Sam' }, messages: BAKING });
    expect(app.stored().matches).toMatchObject([
      { underage: false, chat: BAKING },
      { underage: true },
    ]);
  });

  it('under that match is not even sent', async () => {
    const { app, sam } = await withMarkedSam();
    const results = app.openForm({ matchId: sam }).send('image');
    await app.settle();
    expect(results.now().ageStop).toEqual({ matchId: sam, mayBeAnother: false });
    expect(app.requests).toHaveLength(2);
  });
});

it('marks one new match on a name alone, however often it is tried', async () => {
  const app = await openApp();
  await app.meet('Sam', CLIMBING);
  await refuseForAge(app, 'Sam', SCHOOL);
  await refuseForAge(app, 'Sam', SCHOOL);
  expect(app.stored().matches).toMatchObject([{ underage: true, chat: [] }, { underage: false }]);
});

it('marks the match whose chat it is, not the one that it was picked under', async () => {
  const app = await openApp();
  const sam = await app.meet('Sam', CLIMBING);
  const noor = await app.meet('Noor', BAKING);
  await refuseForAge(app, undefined, [...CLIMBING, ...SCHOOL], noor);
  expect(app.stored().matches.filter(({ underage }) => underage)).toMatchObject([{ id: sam }]);
});

it('marks the match when the replacement for a report is refused for age', async () => {
  const app = await openApp();
  const results = await app.screenshot('Sam', SCHOOL);
  void results.report(results.view().cards[0], 'sexual');
  await app.refuse({ underage: true });
  expect(results.texts()).toEqual([]);
  expect(app.stored().matches).toMatchObject([{ underage: true }]);
});

it('refuses on the phone when an age comes before 120 pasted lines', async () => {
  const app = await openApp();
  const lines = Array.from(
    { length: 120 },
    (_, at) => `and then there was thing ${at}, which was a long story`
  );
  const text = ["i'm 16 btw", ...lines].map(line => `[09/03, 18:02] Kit: ${line}`).join('\n');
  const form = app.openForm({ messages: chat('') });
  const pasted = addPaste(form.state.getState(), await readPaste(text), { matchName: 'Kit' });
  expect(pasted.cut).toBeGreaterThan(30);
  form.update(pasted.chat);
  const results = form.send();
  await app.settle();

  expect(results.now().refused).toBe(true);
  expect(app.requests).toEqual([]);
  expect(app.stored().matches).toMatchObject([{ name: 'Kit', underage: true }]);
  expect(app.onDisk()).not.toMatch(/16 btw|long story/);
});
