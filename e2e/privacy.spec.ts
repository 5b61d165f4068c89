import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('the app contacts no address but its own API', async ({ app, page }) => {
  const calls = new Set();
  page.on('request', request => {
    const isBundled =
      /^(data|blob):/.test(request.url()) || request.url().startsWith(`${app.url}assets/`);
    if (!isBundled) calls.add(`${request.method()} ${request.url()}`);
  });
  await page.clock.install();
  await page.reload();
  await app.reply(
    'look: https://example.com/me.png ![me](https://example.com/me.png) <img src="//example.com">'
  );
  await app.tap(/^Read: /);
  await app.openLatestSession();
  await app.open('Settings');
  await app.tap('Privacy');
  // Long enough for any reachability poll.
  await page.clock.fastForward('05:00');

  // The others are the preview's own: its page and its dev panel.
  expect(calls).toEqual(
    new Set([`POST ${app.url}generate`, `GET ${app.url}`, `GET ${app.url}stand-in`])
  );
});

test('an export restores history once, and a bad file says why it cannot', async ({
  app,
  page,
}) => {
  await app.typeReply('see you saturday?');
  await app.createMatch('Noor', 'climbs');
  await app.generate();
  await app.open('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export history')]);
  const buffer = await readFile(await download.path());
  expect(String(buffer)).not.toContain(app.requests[0].installId);
  await app.tap('Clear all history');
  await app.answer('Clear all');

  const file = { name: 'history.json', mimeType: 'application/json', buffer };
  await app.chooseFiles('Import history', { ...file, buffer: buffer.subarray(0, 400) });
  await expect(app.dialog).toContainText('incomplete or damaged');
  await app.answer('OK');
  await app.chooseFiles('Import history', file);
  await expect(app.text('Imported 1 session and 1 match')).toBeVisible();
  await app.chooseFiles('Import history', file);
  await expect(app.text('Your history is up to date')).toBeVisible();
  await app.goTo('History');
  await expect(app.sessions).toHaveText([/see you saturday.*Noor/]);
});

test('the lock covers the app, keeps its state, and opens if the passcode is removed', async ({
  app,
}) => {
  await app.open('Settings');
  await app.toggle('App lock').click();
  await expect(app.toggle('App lock')).toBeChecked();
  await app.typeReply('a secret');

  await app.setUnlocking('Fails');
  await app.setVisibility('hidden');
  await expect(app.text('Wingline is locked')).toBeVisible();
  await app.setVisibility('visible');
  await expect(app.text("Couldn't confirm that it's you.")).toBeVisible();
  await expect(app.field('Message 1')).toHaveCount(0);

  await app.setUnlocking('No passcode set');
  await app.tap('Unlock');
  await expect(app.field('Message 1')).toHaveValue('a secret');
});

test('the lock cannot be switched on without a passcode', async ({ app }) => {
  await app.setUnlocking('No passcode set');
  await app.open('Settings');
  await app.toggle('App lock').click();
  await expect(app.text('Set a passcode or fingerprint on this phone first.')).toBeVisible();
  await expect(app.toggle('App lock')).not.toBeChecked();
});
