import { describe, expect, it } from 'vitest';

import { chosenAs } from '../../src/matches';
import { BAKING, chat, CLIMBING, openApp, READERS } from './scriptedApp';

const LATER = chat('>worth it though?', 'completely. going again in spring');

describe.each(READERS)('a screenshot read by %s', reader => {
  it('with a new name makes a match, which Undo removes for good', async () => {
    const app = await openApp(reader);
    const form = app.openForm();
    const results = form.send('image');
    await app.answer({
      messages: CLIMBING,
      match: { name: 'Sam', app: 'Hinge', facts: ['Climbs'] },
    });
    expect(app.stored().matches).toMatchObject([
      { name: 'Sam', app: 'Hinge', facts: [{ text: 'Climbs' }] },
    ]);

    await results.fileUnder(chosenAs(null));
    results.regenerate();
    await app.answer();
    form.send('image');
    await app.answer();
    expect(app.stored()).toMatchObject({ matches: [], sessions: [{ matchId: null }] });
  });

  it('that overlaps a stored chat joins it, and is redone with its memory alone', async () => {
    const app = await openApp(reader);
    const sam = await app.meet('Sam', CLIMBING, ['Climbs']);
    await app.meet('Noor', BAKING, ['Bakes']);
    const results = await app.screenshot(undefined, [...CLIMBING, ...LATER]);
    expect(app.chatOf(sam)).toEqual([...CLIMBING, ...LATER]);
    expect(app.lastRequest()).not.toMatch(/Climbs|Bakes/);

    results.regenerate();
    await app.answer();
    expect(app.requests.at(-1)).toMatchObject({ facts: ['Climbs'], avoid: { length: 3 } });
    expect(app.lastRequest()).not.toMatch(/Bakes|sourdough|Noor/);
    expect(results.now().memoryUsed).toEqual({ 1: null, 2: sam });
  });

  it('of a second Sam is filed nowhere until the user says', async () => {
    const app = await openApp(reader);
    const sam = await app.meet('Sam', CLIMBING, ['Climbs']);
    const results = await app.screenshot('Sam', BAKING);
    results.regenerate();
    await app.answer();
    expect(results.now().recognition).toMatchObject({ is: 'unsure', matchIds: [sam] });
    expect(app.lastRequest()).not.toMatch(/Climbs|bouldering/);

    await results.fileUnder({ is: 'new', name: 'Sam' });
    expect(app.stored().matches).toMatchObject([
      { chat: BAKING, app: 'Hinge' },
      { chat: CLIMBING },
    ]);
  });

  describe("under a match, that reads as someone else's,", () => {
    async function noorUnderSam() {
      const app = await openApp(reader);
      const sam = await app.meet('Sam', CLIMBING, ['Climbs']);
      const results = app.openForm({ matchId: sam }).send('image');
      const stream = await app.begin({
        messages: BAKING,
        match: { name: 'Noor', facts: ['Climbs'] },
      });
      expect(results.texts()[0]).toBe(reader === 'ocr' ? null : 'Card 1 of answer 2');
      void stream.finish();
      const question = await app.question();
      expect(app.onDisk()).not.toMatch(/sourdough|of answer 2/);
      return { app, sam, results, question };
    }

    it("is written again with nothing of that match's, and the first cards are never kept", async () => {
      const { app, sam, results, question } = await noorUnderSam();
      question.settle(null);
      await app.fail('connection');
      expect(results.texts()).toEqual([]);
      results.regenerate();
      await app.answer();

      expect(JSON.stringify(app.requests.slice(2))).not.toMatch(/Climbs|bouldering|Card|image/);
      expect(app.stored().matches[0]).toMatchObject({ name: 'Noor', chat: BAKING, facts: [] });
      expect(app.chatOf(sam)).toEqual(CLIMBING);
      expect(app.onDisk()).not.toContain('of answer 2');
    });

    it('keeps its cards if the user says that it is that match after all', async () => {
      const { app, sam, results, question } = await noorUnderSam();
      question.settle(question.answers[0]);
      await app.settle();
      expect(results.texts()[0]).toBe('Card 1 of answer 2');
      expect(app.chatOf(sam)).toEqual([...CLIMBING, ...BAKING]);
    });

    it('does not take the place of the right one that the form held before', async () => {
      const app = await openApp(reader);
      const { id } = await app.services.store.createMatch({ name: 'Sam' });
      const form = app.openForm({ matchId: id });
      form.send('right');
      await app.answer({ messages: CLIMBING });
      form.send('wrong');
      void app.answer({ messages: BAKING, match: { name: 'Noor' } });
      (await app.question()).settle(null);
      await app.answer();
      expect(app.chatOf(id)).toEqual(CLIMBING);
    });
  });

  it("leaves a match's chat and facts once it is replaced on the form", async () => {
    const app = await openApp(reader);
    const sam = await app.meet('Sam', CLIMBING);
    const form = app.openForm({ matchId: sam });
    form.send('wrong');
    await app.answer({ messages: BAKING, match: { facts: ['Bakes'] } });
    form.send('right');
    await app.answer({ messages: LATER });

    expect(app.lastRequest()).not.toMatch(/Bakes|sourdough/);
    expect(app.stored().matches).toMatchObject([{ chat: [...CLIMBING, ...LATER], facts: [] }]);
  });

  it.each([
    ['the copied line', 'Card 1 of answer 1', true],
    ['another line', 'hope the tape was worth it', false],
  ])('that shows %s answers "Did you send this?"', async (_, text, sent) => {
    const app = await openApp(reader);
    const first = await app.screenshot('Sam', CLIMBING);
    await first.changeCard(first.view().cards[0], { copied: true });
    const whole = [...CLIMBING, ...chat(`>${text}`, 'ha, absolutely')];
    await app.screenshot('Sam', whole);

    expect(first.session()).toMatchObject({ copiedLineId: null, suggestions: [{ sent }, {}, {}] });
    expect(app.chatOf(first.session().matchId)).toEqual(whole);
  });

  it('and the next one, sent before the first has ended, make one match', async () => {
    const app = await openApp(reader);
    app.openForm().send('first');
    const slow = await app.begin({ messages: CLIMBING, match: { name: 'Sam' } }, 3);
    await app.screenshot('Sam', [...CLIMBING, ...LATER]);
    await slow.finish();
    expect(app.stored().matches).toMatchObject([{ chat: [...CLIMBING, ...LATER] }]);
  });
});

it('sends the memory of a match that a paste carries on, from the first request', async () => {
  const app = await openApp();
  await app.meet('Sam', CLIMBING, ['Climbs']);
  app.openForm({ messages: [...CLIMBING, ...LATER] }).send();
  await app.answer();
  expect(app.requests[1]).toMatchObject({ facts: ['Climbs'], messages: [...CLIMBING, ...LATER] });
});

describe('a form that is sent again', () => {
  it("with another person's screenshot leaves the first person's chat alone", async () => {
    const app = await openApp();
    const form = app.openForm();
    form.send('first');
    await app.answer({ messages: CLIMBING, match: { name: 'Sam' } });
    form.send('second');
    await app.answer({ messages: BAKING, match: { name: 'Noor' } });
    expect(app.stored().matches).toMatchObject([{ chat: BAKING }, { chat: CLIMBING }]);
  });

  it('with a typo mended stays with the match that it made, and asks nothing', async () => {
    const app = await openApp();
    const form = app.openForm({ messages: chat('how was yuor weekend'), theirName: 'Sam' });
    form.send();
    await app.answer();
    form.update({ messages: chat('how was your weekend') });
    form.send();
    await app.answer();

    const { matches, sessions } = app.stored();
    expect(matches).toMatchObject([{ chat: chat('how was your weekend') }]);
    expect(sessions.map(({ matchId }) => matchId)).toEqual([matches[0].id, matches[0].id]);
  });

  it.each(['someone else', 'no one'])("for %s sends nothing of the first match's", async whom => {
    const app = await openApp();
    const sam = await app.meet('Sam', CLIMBING);
    const noor = await app.services.store.createMatch({ name: 'Noor' });
    const form = app.openForm({ messages: BAKING, matchId: sam, context: 'rents a flat' });
    form.send();
    await app.answer({ match: { facts: ['Climbs'] } });
    const matchId = whom === 'no one' ? null : noor.id;
    form.update({ matchId });
    const results = form.send();
    await app.answer();
    results.regenerate();
    await app.answer();

    expect(JSON.stringify(app.requests.slice(2))).not.toMatch(/Climbs|bouldering|of answer 2/);
    expect(results.session()).toMatchObject({ matchId, context: 'rents a flat' });
    expect(app.chatOf(sam)).toEqual(CLIMBING);
    expect(app.stored().sessions).toHaveLength(2);
  });

  it('for an opener to a second match leaves the sent one with the first', async () => {
    const app = await openApp();
    const [sam, noor] = await Promise.all(
      ['Sam', 'Noor'].map(name => app.services.store.createMatch({ name }))
    );
    const form = app.openForm({ context: 'likes hiking', matchId: sam.id }, 'opener');
    const results = form.send();
    await app.answer();
    await results.changeCard(results.view().cards[0], { sent: true });
    form.update({ matchId: noor.id });
    form.send();
    await app.answer();
    expect([app.chatOf(sam.id), app.chatOf(noor.id)]).toEqual([chat('>Card 1 of answer 1'), []]);
  });

  it('takes the notes as they are now', async () => {
    const app = await openApp();
    const { id } = await app.services.store.createMatch({ name: 'Sam', notes: 'Has a cat' });
    const form = app.openForm({ messages: CLIMBING, matchId: id, context: 'met at the wall' });
    await app.services.store.updateMatch(id, match => ({ ...match, notes: 'Has a dog' }));
    form.send();
    await app.answer();
    expect(app.requests).toMatchObject([{ notes: 'Has a dog', context: 'met at the wall' }]);
  });
});
