import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { messagesIn, rowsShown } from './support/reading';

const WEEKEND = 'what are you up to this weekend?';
const NOTICE = 'Suggestions are written by AI; review before sending';
const EMPTY = 'Nothing saved yet — generate your first reply.';

test('acceptance 1: first launch shows the notice, then Home and an empty History', async ({
  freshApp: app,
  page,
}) => {
  await page.goto(app.url);
  await expect(app.heading(NOTICE)).toBeVisible();
  await app.tap('Accept');
  for (const card of ['Reply to a chat', 'Opener / pickup line', 'Profile bio', 'Tips']) {
    await expect(app.button(card)).toBeVisible();
  }
  await app.goTo('History');
  await expect(app.text(EMPTY)).toBeVisible();

  await page.reload();
  await expect(app.button('Settings')).toBeVisible();
  expect(app.requests).toEqual([]);
});

test('acceptance 2: a typed reply gives three cards and one titled session', async ({ app }) => {
  await app.typeReply(WEEKEND);
  await expect(app.chip('Confident')).toBeChecked();
  await app.chip('Funny').click();
  await app.generate();

  await expect(app.cards).toHaveCount(3);
  for (const line of await app.lines.allInnerTexts()) expect(line).toMatch(/^.{1,200}$/u);
  expect(app.requests).toMatchObject([
    { kind: 'reply', tone: 'funny', messages: [{ sender: 'them', text: WEEKEND }] },
  ]);
  await app.goTo('History');
  await expect(app.sessions).toHaveAccessibleName(/^Reply, what are you up to this weekend\?/);
});

test('acceptance 3: a screenshot is read, and not kept', async ({ app, page }) => {
  await app.open('Reply to a chat');
  await app.pick('chat.png');
  await app.generate();
  await expect(app.cards).toHaveCount(3);
  await app.tap(/^What I read/);
  expect(await rowsShown(app)).toEqual(messagesIn('chat.png'));

  await app.openLatestSession();
  await expect(app.text('Sounds like a fair deal')).toBeVisible();
  await expect(page.getByRole('img', { name: /screenshot/ })).toHaveCount(0);
  expect(await rowsInStorage(page, 'wingline-images')).toEqual([]);
  expect(String(await rowsInStorage(page, 'wingline'))).not.toContain('/9j/');
});

test('acceptance 4: a landscape switches to Type mode and saves nothing', async ({ app }) => {
  await app.open('Reply to a chat');
  await app.pick('landscape.png');
  await app.tap('Generate');
  await expect(
    app.text("Couldn't find a conversation in this image — try Type mode")
  ).toBeVisible();
  await expect(app.tab('Type')).toHaveAttribute('aria-selected', 'true');
  await app.goTo('History');
  await expect(app.text(EMPTY)).toBeVisible();
});

test('acceptance 5: Copy puts card 2 on the clipboard, with a toast', async ({ app, page }) => {
  await app.reply(WEEKEND);
  await app.tap('Copy', app.cards.nth(1));
  await expect(page.getByRole('status')).toContainText('Copied');
  await expect(app.lines.nth(1)).toHaveText(await app.clipboard());
});

test('acceptance 6: six regenerations leave five batches', async ({ app }) => {
  await app.reply(WEEKEND);
  for (let round = 0; round < 6; round += 1) await app.generate('Regenerate');
  await app.openLatestSession();
  await expect(app.heading(/^Set/)).toContainText(['7', '6', '5', '4', '3']);
  await expect(app.cards).toHaveCount(15);
});

test('acceptance 7: a classy pickup line is saved as an opener', async ({ app }) => {
  await app.open('Opener / pickup line');
  await app.tab('Pickup line').click();
  await app.chip('Classy').click();
  await app.field('Situation').fill('coffee shop');
  await app.generate();
  await expect(app.cards).toHaveCount(3);

  await app.goTo('History');
  await app.chip('Replies').click();
  await expect(app.sessions).toHaveCount(0);
  await app.chip('Openers').click();
  await expect(app.sessions).toHaveAccessibleName(/^Pickup line, coffee shop/);
});

test('acceptance 8: a bio needs an interest', async ({ app }) => {
  await app.open('Profile bio');
  await expect(app.button('Generate')).toBeDisabled();
  await expect(app.text('Add at least one interest')).toBeVisible();
  await app.field('Interests').fill('cooking');
  await app.field('Interests').press('Enter');
  await expect(app.button('Remove cooking')).toBeVisible();
  await expect(app.button('Generate')).toBeEnabled();
});

test('acceptance 9: offline, Generate is off and Tips and History open', async ({
  app,
  context,
}) => {
  await app.reply(WEEKEND);
  await context.setOffline(true);
  await app.typeReply('still there?');
  await expect(app.text("You're offline")).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();

  await app.goTo('Tips');
  await app.tap('Openers');
  await app.page.getByTestId('article-row').first().click();
  await expect(app.text(/min read/)).toBeVisible();
  await app.openLatestSession();
  await expect(app.cards).toHaveCount(3);

  await context.setOffline(false);
  await app.open('Reply to a chat');
  await expect(app.button('Generate')).toBeEnabled();
});

test('acceptance 10: a swiped session is gone everywhere, also after a restart', async ({
  app,
  page,
}) => {
  await app.reply('this one stays');
  await app.reply(WEEKEND);
  await app.stars.first().click();
  await app.goTo('History');
  await app.chip('Favourites').click();
  await expect(app.sessions).toHaveCount(1);
  await app.chip('All').click();
  await expect(app.sessions.first()).toContainText('this weekend');
  await app.swipe(app.sessions.first());
  await app.answer('Delete');

  for (const restart of [false, true]) {
    if (restart) await page.reload();
    await app.goTo('History');
    await expect(app.sessions).toHaveText([/this one stays/]);
    await app.chip('Favourites').click();
    await expect(app.sessions).toHaveCount(0);
  }
});

test('acceptance 11: a 429 names the wait and keeps the input', async ({ app }) => {
  const now = Date.now();
  await app.page.clock.setFixedTime(now);
  await app.setServer({ behaviour: 'rate-limit' });
  await app.typeReply(WEEKEND);
  await app.tap('Generate');
  await expect(app.text('Slow down — try again in 40 s')).toBeVisible();
  await expect(app.button('Retry')).toBeDisabled();
  await app.page.clock.setFixedTime(now + 15_000);
  await expect(app.text('Slow down — try again in 25 s')).toBeVisible();
  await app.tap('Edit input');
  await expect(app.field('Message 1')).toHaveValue(WEEKEND);
});

test('acceptance 12: Clear all empties History and deletes stored images', async ({
  app,
  page,
}) => {
  await app.open('Settings');
  await app.toggle('Keep screenshots in history').click();
  await app.open('Reply to a chat');
  await app.pick('chat.png');
  await app.generate();
  await app.openLatestSession();
  await expect(page.getByRole('img', { name: /screenshot/ })).toHaveCount(1);
  expect(await rowsInStorage(page, 'wingline-images')).toHaveLength(1);

  await app.open('Settings');
  await app.tap('Clear all history');
  await app.answer('Clear all');
  await app.goTo('History');
  await expect(app.text(EMPTY)).toBeVisible();
  await expect.poll(() => rowsInStorage(page, 'wingline-images')).toEqual([]);
});
