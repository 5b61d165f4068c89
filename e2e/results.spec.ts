import { expect, test } from './support/fixtures';
import { doubleTap } from './support/seeding';

const MESSAGE = 'I finally tried that ramen place';

test('a double tap sends one request', async ({ app }) => {
  const tapTwice = name =>
    app.button(name).evaluate(button => {
      button.click();
      button.click();
    });
  await app.setServer({ delayMs: 300 });
  await app.typeReply(MESSAGE);
  await tapTwice('Generate');
  await expect(app.button('Regenerate')).toBeEnabled();
  await Promise.all([app.page.waitForResponse('**/generate'), tapTwice('Regenerate')]);
  await expect(app.button('Regenerate')).toBeEnabled();
  expect(app.requests).toHaveLength(2);
});

test('More like this, a new tone and a new topic each send the same chat', async ({ app }) => {
  await app.reply(MESSAGE);
  const first = await app.lines.allInnerTexts();
  await app.generate('More like this', app.cards.nth(2));
  await app.chip('Witty').click();
  await expect(app.text('Set 3 of 3')).toBeVisible();
  await expect(app.button('Regenerate')).toBeEnabled();
  await app.generate('Start a new topic');

  const { messages } = app.requests[0];
  expect(app.requests.slice(1)).toMatchObject([
    { messages, likeThis: first[2], avoid: first },
    { messages, tone: 'witty' },
    { messages, goal: 'newTopic' },
  ]);
  await app.openLatestSession();
  await expect(app.heading(/^Set/)).toContainText(['Witty', 'Witty', 'Confident', 'Confident']);
});

test('a goal and About me travel with the request, and the coach links to a tip', async ({
  app,
}) => {
  await app.open('Settings');
  await app.tap('About me');
  await app.field('About you').fill('Night-shift nurse');
  await app.answer('Save');
  await app.chip('Flirty').click();
  await app.typeReply(MESSAGE);
  await app.tap(/^Goal/);
  await app.chip('Ask them out').click();
  await app.generate();
  expect(app.requests[0]).toMatchObject({
    goal: 'askOut',
    aboutMe: 'Night-shift nurse',
    tone: 'flirty',
  });

  await app.tap(/^Read: /, app.page.getByRole('note'));
  await expect(app.text(/min read/)).toBeVisible();
});

test('a card is rewritten, edited and copied, and closing asks before losing the edit', async ({
  app,
}) => {
  await app.reply(MESSAGE);
  const original = await app.lines.first().innerText();
  await app.tap('More options', app.cards.first());
  await app.tap('Edit');
  await app.tap('Softer');
  await expect(app.field('Your version')).not.toHaveValue(original);
  expect(app.requests[1].rewrite).toEqual({ text: original, change: 'softer' });

  await app.field('Your version').fill('my own words');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save and copy');
  await expect(app.lines.first()).toHaveText('my own words');
  expect(await app.clipboard()).toBe('my own words');
  await app.openLatestSession();
  await expect(app.lines.first()).toHaveText('my own words');
});

test('a report replaces the card and never carries its text', async ({ app }) => {
  await app.reply(MESSAGE);
  const [first, reported, third] = await app.lines.allInnerTexts();
  await app.tap('More options', app.cards.nth(1));
  await app.tap('Report');
  await app.generate('Pushy or manipulative');

  expect(app.requests[1].report).toEqual({ requestId: expect.any(String), reason: 'pushy' });
  expect(JSON.stringify(app.requests[1])).not.toContain(reported);
  await expect(app.lines).toHaveText([first, /./, third]);
  await expect(app.lines.nth(1)).not.toHaveText(reported);
});

test('a double tap on Report chooses no reason', async ({ app }) => {
  await app.reply(MESSAGE);
  await app.tap('More options', app.cards.first());
  await doubleTap(app, app.button('Report'));
  await app.answer('Close');
  expect(app.requests).toHaveLength(1);
});

test('a request for money shows a scam warning', async ({ app }) => {
  await app.replyTo('Chris');
  await expect(app.text('This could be a scam')).toBeVisible();
});

test('when all five batches hold a favourite, the next opens a new session', async ({ app }) => {
  await app.reply(MESSAGE);
  for (let batch = 0; batch < 5; batch += 1) {
    await app.stars.first().click();
    await app.generate('Regenerate');
  }
  await app.goTo('History');
  await expect(app.sessions).toHaveCount(2);
  await app.chip('Favourites').click();
  await expect(app.button('Copy')).toHaveCount(5);
});

test('the generations left show once five or fewer remain, for that hour only', async ({
  app,
  request,
}) => {
  await app.reply(MESSAGE);
  for (let used = 1; used < 23; used += 1)
    await request.post(`${app.url}generate`, { data: app.requests[0] });
  await app.generate('Regenerate');
  await expect(app.text(/left this hour/)).toBeHidden();
  await app.generate('Regenerate');
  await expect(app.text('5 generations left this hour')).toBeVisible();
  await app.page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await expect(app.text(/left this hour/)).toBeHidden();
});
