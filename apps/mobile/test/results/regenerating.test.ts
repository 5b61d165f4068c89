import { describe, expect, it } from 'vitest';

import { chat, CLIMBING, openApp } from './scriptedApp';

async function answered(fields = {}, answer = {}) {
  const app = await openApp();
  const form = app.openForm({ messages: CLIMBING, ...fields });
  const results = form.send();
  await app.answer(answer);
  return { app, form, results };
}

it('records the goal and tone of each batch, and a failed change is still wanted', async () => {
  const { app, results } = await answered({ goal: 'letDown' });
  results.regenerate({ tone: 'classy' });
  await app.fail('connection');
  expect(results.texts()).toHaveLength(3);
  void results.start(results.now().call.ask);
  await app.answer();
  results.regenerate({ goal: 'askOut' });
  await app.answer();

  const asked = [
    { tone: 'confident', goal: 'letDown' },
    { tone: 'classy', goal: 'letDown' },
    { tone: 'classy', goal: 'askOut' },
  ];
  expect(app.requests).toMatchObject([asked[0], asked[1], asked[1], asked[2]]);
  expect(results.session()).toMatchObject({ ...asked[2], batches: asked });
  results.dispatch({ type: 'paged', batch: 1 });
  expect(results.view().choices).toMatchObject(asked[0]);
});

it.each([
  ['report', results => void results.report(results.view().cards[0], 'pushy')],
  ['regeneration', results => results.regenerate()],
])('a failed %s of an earlier set does not turn a goodbye into flirting', async (_, act) => {
  const { app, results } = await answered();
  results.regenerate({ tone: 'classy', goal: 'letDown' });
  await app.answer();
  results.dispatch({ type: 'paged', batch: 1 });
  act(results);
  await app.fail('connection');
  results.dispatch({ type: 'paged', batch: 2 });
  expect(results.view().choices).toMatchObject({ tone: 'classy', goal: 'letDown' });
});

it('keeps a copied line through any number of regenerations', async () => {
  const { app, results } = await answered();
  await results.changeCard(results.view().cards[0], { copied: true });
  for (let round = 0; round < 6; round += 1) {
    results.regenerate();
    await app.answer();
  }
  expect(results.session().batches.map(({ number }) => number)).toEqual([1, 4, 5, 6, 7]);
});

it("opens a new session when every batch holds a favourite, and the match's chat stays single", async () => {
  const app = await openApp();
  const results = await app.screenshot('Sam', CLIMBING);
  for (let round = 0; round < 5; round += 1) {
    await results.changeCard(results.view().cards[0], { favourite: true });
    results.regenerate();
    await app.answer();
  }
  expect(app.stored().sessions.map(({ batches }) => batches.length)).toEqual([1, 5]);
  expect(results.texts()[0]).toBe('Card 1 of answer 6');
  expect(app.chatOf(results.session().matchId)).toEqual(CLIMBING);
});

it('sends the answer to a question with the next request, without the name in it', async () => {
  const { app, results } = await answered(
    {},
    { question: "Tom asked what you do. What's your job?" }
  );
  await results.answerQuestion(1, 'furniture restorer');
  results.regenerate();
  await app.answer();
  expect(app.requests[1].intent).toBe("What's your job? furniture restorer");
});

describe('a reported line', () => {
  const suggestions = ['kind', 'Pushy line!', 'fine'];

  it.each(['connection', 'rateLimited'])('goes for good when the report meets %s', async reason => {
    const { app, form, results } = await answered({}, { suggestions });
    void results.report(results.view().cards[1], 'pushy');
    expect(results.texts()).toEqual(['kind', 'fine']);
    await app.fail(reason);

    results.regenerate();
    const stream = await app.begin({ suggestions: ['pushy line', 'new'] }, 2);
    expect(results.texts()).toEqual(['new', null, null]);
    await stream.finish();
    form.update({ messages: chat('something else') });
    const next = form.send();
    await app.answer({ suggestions });

    expect(next.texts()).toEqual(['kind', 'fine']);
    expect(app.onDisk() + JSON.stringify(app.requests)).not.toMatch(/pushy line/i);
  });

  it('leaves the rest of History too, and comes back in no other chat', async () => {
    const { app } = await answered({}, { suggestions });
    const results = app.openForm({ messages: chat('hello') }).send();
    await app.answer({ suggestions });
    void results.report(results.view().cards[1], 'pushy');
    await app.answer();
    app.openForm({ messages: chat('good morning') }).send();
    await app.answer({ suggestions });
    expect(app.stored().sessions).toHaveLength(3);
    expect(app.onDisk()).not.toMatch(/pushy line/i);
  });

  it('is replaced in the tone of its set, and each meaning stays with its card', async () => {
    const translated = (...texts) => ({
      suggestions: texts,
      translation: {
        language: 'es',
        lastMessage: 'hi',
        suggestions: texts.map(text => `means ${text}`),
      },
    });
    const { app, results } = await answered();
    results.regenerate({ tone: 'witty' });
    await app.answer(translated('uno', 'dos', 'tres'));
    void results.report(results.view().cards[0], 'other');
    await app.answer(translated('uno', 'soy ___', 'cuatro'));

    expect(app.requests[2]).toMatchObject({ tone: 'witty', report: { reason: 'other' } });
    expect(results.view().cards).toMatchObject(
      ['cuatro', 'dos', 'tres'].map(text => ({ text, meaning: `means ${text}` }))
    );
  });
});

describe('Back, then Generate', () => {
  it('adds to the same session, with what was changed beside the chat', async () => {
    const { app, form } = await answered();
    form.update({ tone: 'funny', context: 'afraid of heights' });
    form.send();
    await app.answer();
    expect(app.requests[1]).toMatchObject({ tone: 'funny', context: 'afraid of heights' });
    expect(app.stored().sessions).toMatchObject([
      { context: 'afraid of heights', batches: [{}, {}] },
    ]);
    expect(app.stored().drafts).toEqual({});
  });

  it('tells apart chats that differ only outside the Latin alphabet', async () => {
    const { app, form } = await answered({ messages: chat('\u4e00') });
    form.update({ messages: chat('\u4f00') });
    form.send();
    await app.answer();
    expect(app.stored().sessions).toHaveLength(2);
  });
});

describe('a correction to What I read', () => {
  const fixed = chat('taped four of them');
  async function corrected() {
    const app = await openApp();
    const form = app.openForm();
    const results = form.send('image');
    await app.answer({ messages: CLIMBING });
    await results.correct(() => ({ messages: [...fixed, ...chat('')] }));
    return { app, form, results };
  }

  it('outlasts Back, then Generate', async () => {
    const { app, form } = await corrected();
    form.send('image');
    await app.answer();
    expect(app.requests[1].messages).toEqual(fixed);
    expect(app.requests[1].imageBase64).toBeUndefined();
    expect(app.stored().sessions).toMatchObject([{ messages: fixed }]);
  });

  it('leaves storage on a refusal, but is still what the next request sends', async () => {
    const { app, results } = await corrected();
    results.regenerate({ ownMessage: 'or else' });
    await app.refuse();
    expect(app.onDisk()).not.toContain('taped four');
    results.regenerate();
    await app.answer();
    expect(app.requests[2].messages).toEqual(fixed);
    expect(results.session().messages).toEqual(fixed);
  });

  it('can be undone', async () => {
    const { app, results } = await corrected();
    await results.undoCorrections();
    expect(app.stored().sessions).toMatchObject([{ messages: CLIMBING, title: CLIMBING[2].text }]);
  });
});
