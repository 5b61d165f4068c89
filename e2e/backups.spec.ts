import { readFile } from 'node:fs/promises';

import { rowsInStorage, uninstall, writeStored } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { bubblesOn, person, restartWith, savedChat, starred, them } from './support/seeding';

const version1 = name => readFile(`apps/mobile/test/fixtures/version1/${name}.json`);

const importFile = (app, buffer) =>
  app.chooseFiles('Import history', { name: 'history.json', mimeType: 'application/json', buffer });

async function exportFile(app) {
  await app.open('Settings');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Export history'),
  ]);
  return readFile(await download.path());
}

async function expectVersion1History(app) {
  await app.openMatch('Zoë');
  await expect(bubblesOn(app)).toHaveText([/Pesto/, /croissant/, /remorse/, 'none whatsoever']);
  await app.goTo('History');
  await app.tap('Filters');
  await app.answer('Show 9 results');
}

test('an export carries history, drafts and About me to a new phone, but not the lock', async ({
  app,
  page,
}) => {
  const noor = person('Noor');
  await restartWith(app, noor, savedChat(noor, [them('see you saturday?')]));
  await app.typeReply('half a thought');
  await app.open('Settings');
  await app.tap('About me');
  await app.field('About you').fill('Scared of geese');
  await app.answer('Save');
  await app.toggle('App lock').click();
  const file = await exportFile(app);
  expect(String(file)).not.toMatch(/installId|appLock/);

  await uninstall(page);
  await app.launch();
  await app.open('Settings');
  await importFile(app, file);
  await expect(app.text(/^Imported: \d items added/)).toBeVisible();
  await expect(app.text('Scared of geese')).toBeVisible();
  await expect(app.toggle('App lock')).not.toBeChecked();
  await importFile(app, file);
  await expect(app.text('Your history is up to date')).toBeVisible();
  await app.goTo('History');
  await expect(app.sessions).toHaveText([/Noor.*see you saturday/]);
  await app.open('Reply to a chat');
  await expect(app.field('Message 1')).toHaveValue('half a thought');
});

test('an import brings a newer star and title to a chat that is already here', async ({ app }) => {
  const older = savedChat(null, [them('hello')], { age: 2 });
  await restartWith(app, { ...starred(older), title: 'The keeper', updatedAt: new Date() });
  const file = await exportFile(app);
  await restartWith(app, older);
  await app.open('Settings');
  await importFile(app, file);
  await expect(app.text('Imported: 1 updated')).toBeVisible();
  await app.goTo('History');
  await app.chip('Favourites').click();
  await expect(app.sessions).toHaveText([/The keeper/]);
});

test('a cut file changes nothing, and a version 1 export outlasts auto-delete', async ({
  app,
  page,
}) => {
  const file = await version1('export');
  await app.open('Settings');
  await app.chip('7 days').click();
  await app.answer('Turn on auto-delete');
  await importFile(app, file.subarray(0, -400));
  await expect(app.dialog).toContainText('incomplete or damaged');
  await app.answer('OK');
  await expect(app.toggle('Keep screenshots in history')).not.toBeChecked();

  await importFile(app, file);
  await app.answer('Import without them');
  await expect(app.text('Imported: 11 items added')).toBeVisible();
  await importFile(app, file);
  await app.answer('Keep screenshots');
  await expect(app.text('Imported: 2 updated')).toBeVisible();
  await page.reload();
  await expectVersion1History(app);
  expect(await rowsInStorage(page, 'wingline-images')).not.toEqual([]);
});

test('a version 1 phone opens whole', async ({ app, page }) => {
  // Its auto-delete is on.
  await page.clock.install({ time: '2026-03-25T12:00' });
  await writeStored(page, JSON.parse(String(await version1('phone'))).rows);
  await page.reload();
  await expectVersion1History(app);
  await app.open('Reply to a chat');
  await expect(app.field('Message 1')).toHaveValue('Saturday works');
  await app.tap(/^For Zoë/);
  await app.chip('ليلى').click();
  await app.tap('Keep it');
  await expect(app.field('What you know about them')).toHaveValue('');
  await app.open('Settings');
  await expect(app.toggle('App lock')).toBeChecked();
});
