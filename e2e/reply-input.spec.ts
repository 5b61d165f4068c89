import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { me, rowsShown, them } from './support/reading';

test('rows can be added, switched and removed', async ({ app }) => {
  await app.typeReply('one');
  for (const text of ['two', 'three']) {
    await app.tap('Add message');
    await app.page.keyboard.type(text);
  }
  await app.tap(/switch the sender of message 2/);
  await app.tap('Remove message 1');
  expect(await rowsShown(app)).toEqual([me('two'), them('three')]);
});

test('text over a limit is kept, pointed out and not sent', async ({ app }) => {
  await app.typeReply('hi');
  await app.field('What you know about them').fill('👩‍👩‍👧'.repeat(302));
  await expect(app.text('2 characters too long')).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();
});

test('half-written text survives a restart, without its image, until it is answered', async ({
  app,
  page,
}) => {
  await app.typeReply('half a thought');
  await app.tab('Screenshot').click();
  await app.pick('chat.png');
  await expect(app.button('Remove screenshot 1')).toBeVisible();
  await page.reload();

  await app.open('Reply to a chat');
  await expect(app.text('Add a screenshot of the chat')).toBeVisible();
  await app.tab('Type').click();
  await expect(app.field('Message 1')).toHaveValue('half a thought');
  await app.generate();
  await app.open('Reply to a chat');
  await app.tab('Type').click();
  await expect(app.field('Message 1')).toHaveValue('');
});

test('refused input stays on screen and out of storage, until it is edited', async ({
  app,
  page,
}) => {
  await app.typeReply("I'm 15 years old btw");
  await app.tap('Generate');
  await expect(app.text("This request can't be helped with")).toBeVisible();
  await app.tap('Edit input');
  await expect(app.field('Message 1')).toHaveValue("I'm 15 years old btw");
  expect(String(await rowsInStorage(page, 'wingline'))).not.toContain('years old');

  await app.field('Message 1').fill("I'm 35 years old btw");
  await expect
    .poll(async () => String(await rowsInStorage(page, 'wingline')))
    .toContain('35 years');
});

test('changing the match keeps the typed context, and Home then starts with no match', async ({
  app,
}) => {
  await app.typeReply('');
  await app.field('What you know about them').fill('has a beagle');
  await app.createMatch('Noor', 'Bakes');
  await app.createMatch('Sam', 'Climbs');
  await app.field('Message 1').fill('walkies?');
  await app.generate();
  expect(app.requests).toMatchObject([{ context: 'has a beagle', notes: 'Climbs' }]);
  await app.open('Reply to a chat');
  await expect(app.button(/^Who is this/)).toBeVisible();
});

test('denied photo access explains how to allow it and offers Type mode', async ({ app }) => {
  await app.usePanel('Photo access denied');
  await app.open('Reply to a chat');
  await app.tap('Add from gallery');
  await expect(app.text(/open your phone's Settings/)).toBeVisible();
  await app.tap('Use Type mode');
  await expect(app.field('Message 1')).toBeVisible();
});

test('a share opens Reply prefilled, and asks before replacing a draft', async ({ app }) => {
  await app.typeReply('do not lose me');
  await app.goTo('Home');
  await app.usePanel('Share copied text');
  await app.answer('Cancel');
  await app.open('Reply to a chat');
  await expect(app.field('Message 1')).toHaveValue('do not lose me');

  await app.usePanel('Share copied text');
  await app.answer('Replace');
  await expect(app.field('Message 2')).toHaveValue('his name is Gerald');
});

test('a share closes a sheet that was left open', async ({ app, page }) => {
  await app.goTo('Matches');
  await app.tap('New match');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.usePanel('Share copied text');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.field('Message 2')).toHaveValue('his name is Gerald');
});

test('a bio takes pasted, tapped and unfinished interests, and a prompt', async ({ app }) => {
  await app.open('Profile bio');
  await app.field('Interests').fill('Jazz, jazz; old maps\nsea swimming');
  await app.tap('Add hiking');
  await app.field('Interests').fill('pottery');
  await app.tab('Medium').click();
  await app.tap('Start from a bio or prompt');
  await app.field('A profile prompt to answer').fill('A perfect Sunday');
  await app.generate();
  expect(app.requests[0]).toMatchObject({
    interests: ['Jazz', 'old maps', 'sea swimming', 'hiking', 'pottery'],
    bioLength: 'medium',
    profilePrompt: 'A perfect Sunday',
  });
});
