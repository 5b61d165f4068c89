import { setImmediate } from 'node:timers/promises';

import { describe, expect, it, vi } from 'vitest';

import { diskFullError } from '../support';
import { CLIMBING, openApp, READERS } from './scriptedApp';

const READ = { messages: CLIMBING, match: { name: 'Sam' } };

describe.each(READERS)('a screenshot read by %s', reader => {
  it('keeps what the user did to a card and the box before the answer ended', async () => {
    const app = await openApp(reader);
    const results = app.openForm().send('image');
    const stream = await app.begin({ ...READ, question: 'Do you climb?' });
    await results.change(session => ({ ...session, pendingText: 'ask about the tape' }));
    await results.changeCard(results.view().cards[0], { copied: true });
    await results.answerQuestion(results.view().number, 'badly');
    expect(app.stored().sessions).toEqual([]);

    await stream.finish();
    const [{ suggestions, copiedLineId, ...session }] = app.stored().sessions;
    expect(suggestions.map(line => line.copied)).toEqual([true, false, false]);
    expect(copiedLineId).toBe(suggestions[0].id);
    expect(session).toMatchObject({
      pendingText: 'ask about the tape',
      batches: [{ answer: 'badly' }],
    });
    expect(app.chatOf(session.matchId)).toEqual(CLIMBING);
  });

  it.each(['connection', 'timeout', 'server'])(
    'saves the cards shown before a %s fault',
    async reason => {
      const app = await openApp(reader);
      const results = app.openForm().send('image');
      await (await app.begin(READ, 2)).fail(reason);
      expect(results.texts()).toEqual(['Card 1 of answer 1', 'Card 2 of answer 1']);
      expect(app.stored().sessions[0].suggestions).toHaveLength(2);
      expect(app.device.outside.log).toHaveLength(1);

      results.regenerate();
      await app.answer(READ);
      expect(app.requests[1].imageBase64).toBe(reader === 'model' ? 'image' : undefined);
      expect(app.stored().sessions).toMatchObject([{ title: CLIMBING[2].text }]);
      expect(app.stored().matches).toMatchObject([{ name: 'Sam', chat: CLIMBING }]);
    }
  );

  it('withdraws its cards when the answer ends refused', async () => {
    const app = await openApp(reader);
    const results = app.openForm({ context: 'met at the wall' }).send('image');
    const stream = await app.begin(READ, 3);
    await results.changeCard(results.view().cards[0], { favourite: true });
    await stream.fail('refused', { response: { ...READ, underage: true } });

    expect(results.texts()).toEqual([]);
    expect(app.onDisk()).not.toMatch(/Card 1|bouldering|the wall/);
  });

  it('can replace a reported card of an answer that was cut', async () => {
    const app = await openApp(reader);
    const results = app.openForm().send('image');
    await (await app.begin(READ)).fail('connection');
    void results.report(results.view().cards[0], 'pushy');
    await app.answer();
    expect(results.texts()).toEqual(['Card 1 of answer 2']);
  });
});

it('keeps a star that is tapped while the cards are being stored', async () => {
  const app = await openApp();
  const results = app.openForm({ messages: CLIMBING }).send();
  const stream = await app.begin({}, 3);
  const [, arriving] = results.view().cards;
  await app.flush();

  const { setMany } = app.device.keyValue;
  let starring;
  vi.spyOn(app.device.keyValue, 'setMany').mockImplementationOnce(async rows => {
    starring = results.changeCard(arriving, { favourite: true });
    await setImmediate();
    await setMany(rows);
  });
  await stream.finish();
  await starring;
  expect(app.stored().sessions[0].suggestions.map(line => line.favourite)).toEqual([
    false,
    true,
    false,
  ]);
});

it('does not bring back a session that was deleted while its cards arrived', async () => {
  const app = await openApp();
  const results = await app.screenshot('Sam', CLIMBING);
  results.regenerate();
  const stream = await app.begin();
  await app.services.store.deleteSession(results.session().id);
  await stream.finish();
  expect(app.stored()).toMatchObject({ sessions: [], matches: [] });
});

it('keeps a title that was changed while its cards arrived', async () => {
  const app = await openApp();
  const results = await app.screenshot('Sam', CLIMBING);
  results.regenerate();
  const stream = await app.begin();
  await app.services.store.updateSession(results.session().id, old => ({ ...old, title: 'Mine' }));
  await stream.finish();
  expect(app.stored().sessions).toMatchObject([{ title: 'Mine', batches: [{}, {}] }]);
});

it('holds the cards and the draft through a full disk, until they are saved again', async () => {
  const app = await openApp();
  const results = app.openForm({ messages: CLIMBING }).send();
  await app.flush();
  const disk = vi.spyOn(app.device.keyValue, 'setMany').mockRejectedValue(diskFullError());
  await app.answer();
  await results.changeCard(results.view().cards[2], { favourite: true });
  expect(results.now().saveAdvice).toMatch(/^Free up some space/);
  expect(app.stored().drafts.reply.messages).toEqual(CLIMBING);

  disk.mockRestore();
  await results.saveAgain();
  expect(app.stored().sessions[0].suggestions[2].favourite).toBe(true);
  expect(app.stored().drafts).toEqual({});
  expect(results.now()).toMatchObject({ unsaved: null, saveAdvice: null });
});

it('leaves no earlier cards after a refusal, even when the next request fails', async () => {
  const app = await openApp();
  const results = await app.screenshot('Sam', CLIMBING);
  await results.change(session => ({ ...session, pendingText: 'or else' }));
  results.regenerate({ ownMessage: 'or else' });
  await app.refuse();
  expect(results.texts()).toEqual([]);
  expect(app.onDisk()).not.toContain('or else');

  results.regenerate();
  await app.fail('connection');
  expect(app.requests[2].draft).toBeUndefined();
  expect(results.texts()).toEqual([]);
});
