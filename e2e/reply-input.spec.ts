import { readStored } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { rowsShown } from './support/reading';

const them = text => ({ sender: 'them', text });
const me = text => ({ sender: 'me', text });

test('plain lines become rows, all from Them', async ({ app }) => {
  await app.typeReply('');
  await app.paste('hey you\n\nfun fact: I juggle\nfree at 7:30?');
  await expect
    .poll(() => rowsShown(app))
    .toEqual(['hey you', 'fun fact: I juggle', 'free at 7:30?'].map(them));
});

test('one tap sets the sides of a pasted export', async ({ app }) => {
  await app.typeReply('');
  await app.paste('3/9/26, 6:02 PM - Noor: coffee?\n3/9/26, 6:03 PM - Jules: always');
  await app.chip('Jules').click();
  expect(await rowsShown(app)).toEqual([them('coffee?'), me('always')]);

  await expect(app.text('The last message is yours')).toBeVisible();
  await app.generate();
  expect(app.requests[0].messages).toEqual([them('coffee?'), me('always')]);
});

test('a long export keeps the newest messages and says how many were left out', async ({ app }) => {
  const texts = Array.from({ length: 5000 }, (_, index) => `message ${index}`.padEnd(40, '!'));
  await app.typeReply('');
  await app.paste(texts.join('\n'));
  await expect(app.text('4,900 older messages were left out')).toBeVisible();
  await app.generate();
  expect(app.requests[0].messages).toEqual(texts.slice(4900).map(them));
});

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

test('refused input stays on screen and out of storage', async ({ app, page }) => {
  await app.typeReply("I'm 15 years old btw");
  await app.tap('Generate');
  await expect(app.text("This request can't be helped with")).toBeVisible();
  await app.tap('Edit input');
  await app.chip('Witty').click();
  await app.field('What you know about them').fill('likes maths');
  await expect(app.field('Message 1')).toHaveValue("I'm 15 years old btw");
  expect(String(await readStored(page, 'wingline'))).not.toContain('years old');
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
