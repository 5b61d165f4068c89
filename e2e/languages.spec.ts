import { expect, test } from './support/fixtures';

test.use({ locale: 'de-DE' });

test("requests carry the phone's language until Settings says otherwise", async ({ app, page }) => {
  await app.reply('hello');
  await app.open('Settings');
  await app.tap('Languages, German');
  await app.tap('My language');
  await app.answer('French');
  for (const name of ['Danish', 'Dutch']) {
    await app.tap('Add a language');
    await expect(app.dialog).toContainText(name);
    await expect(app.dialog).not.toContainText('French');
    await app.answer(name);
  }
  await app.tap('Remove Dutch');
  await expect(app.button(/^Remove/)).toHaveCount(1);
  await page.reload();
  await app.reply('hello again');
  expect(app.requests).toMatchObject([
    { language: 'de-DE' },
    { language: 'fr', spokenLanguages: ['da'] },
  ]);
});
