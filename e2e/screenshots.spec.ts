import sharp from 'sharp';

import { sample } from './support/app';
import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { messagesIn, rowsShown } from './support/reading';

const imagesOf = request =>
  Promise.all(
    [request.imageBase64, ...(request.moreImagesBase64 ?? [])].map(image =>
      sharp(Buffer.from(image, 'base64')).metadata()
    )
  );

test('a corrected reading is what is sent again, kept and reused', async ({ app }) => {
  await app.open('Reply to a chat');
  const buffer = await sharp(sample('chat.png')).resize({ height: 2532 }).webp().toBuffer();
  await app.chooseFiles('Add from files', { name: 'chat.webp', mimeType: 'image/webp', buffer });
  await app.generate();
  expect(await imagesOf(app.requests[0])).toMatchObject([{ format: 'jpeg', height: 1280 }]);

  await app.tap(/^What I read/);
  await app.tap('Swap all sides');
  await app.tap(/switch the sender of message 10/);
  await app.field('Message 10').fill('Tacos, mostly');
  await app.tap('Remove message 1');
  const corrected = await rowsShown(app);
  expect(corrected).toHaveLength(9);
  expect(corrected[0]).toEqual({ ...messagesIn('chat.png')[1], sender: 'them' });

  await app.generate('Regenerate');
  expect(app.requests[1].messages).toEqual(corrected);
  expect(app.requests[1].imageBase64).toBeUndefined();

  await app.openLatestSession();
  await expect(app.heading('Tacos, mostly')).toBeVisible();
  await app.tap('Reuse input');
  await expect.poll(() => rowsShown(app)).toEqual(corrected);
});

test('two screenshots, put in order, join without their overlap', async ({ app }) => {
  await app.open('Reply to a chat');
  await app.pick('chat-continued.png', 'chat.png');
  await app.tap('Move screenshot 2 earlier');
  await app.generate();
  await app.tap(/^What I read/);
  expect(await rowsShown(app)).toEqual([
    ...messagesIn('chat.png'),
    ...messagesIn('chat-continued.png').slice(4),
  ]);
  expect(app.requests).toHaveLength(1);
});

test('a tall capture travels in readable pieces', async ({ app }) => {
  await app.open('Reply to a chat');
  await app.pick('chat-tall.png');
  await app.generate();

  const pieces = await imagesOf(app.requests[0]);
  expect(pieces.length).toBeGreaterThan(1);
  for (const piece of pieces) expect(piece.height).toBeLessThanOrEqual(1280);
  await app.tap(/^What I read/);
  const senders = messages => messages.map(message => message.sender);
  expect(senders(await rowsShown(app))).toEqual(senders(messagesIn('chat-tall.png')));
});

test('an opener is written from a profile, and regenerated from its text', async ({ app }) => {
  await app.open('Opener / pickup line');
  await app.pick('profile.png');
  await app.generate();
  await app.generate('Regenerate');
  const { profileText, imageBase64 } = app.requests[1];
  expect(imageBase64).toBeUndefined();
  expect(profileText.length).toBeGreaterThan(40);
  await app.tap(/^What I read/);
  await expect(app.field('Their profile')).toHaveValue(profileText);
});

test('a file that is not an image is named as the cause', async ({ app }) => {
  await app.open('Reply to a chat');
  await app.chooseFiles('Add from files', {
    name: 'chat.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await expect(app.text(/Choose a JPEG, PNG or WebP image/)).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();
});

test('a kept screenshot is reused, and switching keeping off offers to delete it', async ({
  app,
  page,
}) => {
  await app.open('Settings');
  await app.toggle('Keep screenshots in history').click();
  await app.usePanel('Share a chat screenshot');
  await expect(app.button('Regenerate')).toBeEnabled({ timeout: 30_000 });
  await app.openLatestSession();
  await expect(page.getByRole('img', { name: /screenshot/ })).toHaveCount(1);
  await app.tap('Reuse input');
  await expect(app.button('Remove screenshot 1')).toBeVisible();

  await app.open('Settings');
  await app.toggle('Keep screenshots in history').click();
  await app.answer('Delete screenshots');
  await expect.poll(() => rowsInStorage(page, 'wingline-images')).toEqual([]);
  await app.goTo('History');
  await expect(app.sessions).toHaveCount(1);
});

test('a photo with no chat in it does not stay selected', async ({ app }) => {
  await app.setServer({ behaviour: 'no-chat' });
  await app.chooseFiles('Screenshot', sample('landscape.png'));
  await app.tab('Screenshot').click();
  await app.pick('landscape.png');
  await app.tap('Generate');
  await expect(app.field('Message 1')).toBeVisible();
  await expect(app.text("Couldn't find a conversation")).toBeVisible();
  await app.tab('Screenshot').click();
  await expect(app.text('Add a screenshot of the chat')).toBeVisible();
});

test('a photo with no profile in it does not stay selected', async ({ app }) => {
  await app.open('Opener / pickup line');
  await app.field('Situation').fill('likes hills');
  await app.pick('landscape.png');
  await app.tap('Generate');
  await expect(app.text("Couldn't find a profile")).toBeVisible();
  await expect(app.field('Situation')).toHaveValue('likes hills');
  await expect(app.button('Remove screenshot 1')).toBeHidden();
});
