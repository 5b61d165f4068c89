import { randomUUID } from 'node:crypto';

import { readStored, writeStored } from './support/browser-storage';
import { expect, test } from './support/fixtures';

const daysAgo = days => new Date(Date.now() - days * 86_400_000).toISOString();

/** Generates one session, then restarts with these variations of it in its place. */
async function restartWith(app, variations) {
  await app.reply('any plans for Saturday?');
  const records = await readStored(app.page, 'wingline');
  const original = JSON.parse(records.find(record => record.includes('"batches"')));
  const rows = variations.map(({ age = 0, starred = false, ...fields }, index) => {
    const id = index === 0 ? original.id : randomUUID();
    const suggestions = [
      { ...original.suggestions[0], sessionId: id, text: 'A market', favourite: starred },
    ];
    const times = { createdAt: daysAgo(age), updatedAt: daysAgo(age) };
    return [
      `v1:session:${id}`,
      JSON.stringify({ ...original, ...fields, ...times, id, suggestions }),
    ];
  });
  await writeStored(app.page, Object.fromEntries(rows));
  await app.page.reload();
  await app.goTo('History');
}

test('search ignores case and accents, and finding nothing has its own state', async ({ app }) => {
  await restartWith(app, [{ context: 'runs a Café' }, {}]);
  await expect(app.sessions).toHaveCount(2);
  await app.search.fill('CAFE');
  await expect(app.sessions).toHaveCount(1);
  await app.search.fill('zeppelin');
  await expect(app.text('No results')).toBeVisible();
  await app.tap('Clear search and filters');
  await expect(app.sessions).toHaveCount(2);
});

test('a long history is grouped by day and drawn only in part', async ({ app }) => {
  await restartWith(
    app,
    Array.from({ length: 300 }, (_, days) => ({ title: `${days} days`, age: days }))
  );
  await expect(app.sessions.first()).toHaveAccessibleName(/^0 days/);
  await expect(app.heading('Today')).toBeVisible();
  await expect(app.heading('Yesterday')).toBeVisible();
  await app.sessions.first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 900);
    await expect(app.button(/^60 days/)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await app.sessions.count()).toBeLessThan(50);

  await app.search.fill('1');
  await expect(app.button(/^1 days/)).toBeInViewport();
});

test('a starred line is copied from the list', async ({ app }) => {
  await restartWith(app, [{ starred: true }]);
  await app.chip('Favourites').click();
  await app.tap('Copy');
  expect(await app.clipboard()).toBe('A market');
});

test('a swipe that is cancelled keeps the session, which can then be renamed', async ({
  app,
  page,
}) => {
  await restartWith(app, [{}]);
  await app.swipe(app.sessions);
  await app.answer('Cancel');
  await app.sessions.click();
  await app.tap('Rename');
  await app.field('Title').clear();
  await app.field('Title').pressSequentially('The market one');
  await app.answer('Save');
  await page.reload();
  await expect(app.sessions).toHaveText([/The market one/]);
});

test('a damaged record is reported, left alone and hides nothing', async ({ app, page }) => {
  await writeStored(page, { [`v1:session:${randomUUID()}`]: '{"title":"half a rec' });
  await restartWith(app, [{}]);
  await expect(app.text("1 saved item couldn't be opened")).toBeVisible();
  await expect(app.sessions).toHaveCount(1);
  expect(await readStored(page, 'wingline')).toContain('{"title":"half a rec');
});

test('auto-delete asks first and spares favourites', async ({ app }) => {
  await restartWith(app, [
    { title: 'new', age: 1 },
    { title: 'old', age: 8 },
    { title: 'loved', age: 9, starred: true },
  ]);
  await expect(app.sessions).toHaveCount(3);
  await app.open('Settings');
  await app.chip('7 days').click();
  await app.answer('Turn on auto-delete');
  await app.goTo('History');
  await expect(app.sessions).toHaveText([/new/, /loved/]);
});
