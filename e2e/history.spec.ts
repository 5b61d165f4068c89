import { randomUUID } from 'node:crypto';

import { rowsInStorage, writeStored } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { doubleTap, person, restartWith, savedChat, starred, them } from './support/seeding';

const saved = (text, fields = {}) => savedChat(null, [them(text)], fields);

async function openHistoryWith(app, ...records) {
  await restartWith(app, ...records);
  await app.goTo('History');
}

test('a row leads with the name and shows the line that a search found', async ({ app }) => {
  const zoe = person('Zoë');
  await openHistoryWith(
    app,
    saved('hello', { theirName: 'Tom' }),
    zoe,
    savedChat(zoe, [them('I run a Café'), them('you?')])
  );
  await expect(app.sessions.first()).toHaveAccessibleName(/^Zoë, you\?/);
  await app.search.fill('zoe CAFE');
  await expect(app.sessions).toHaveAccessibleName(/^Zoë, I run a Café/);
  await app.search.fill('tom');
  await expect(app.sessions).toHaveAccessibleName(/^Tom, hello/);
  await app.search.fill('zeppelin');
  await expect(app.text('No results')).toBeVisible();
  await app.tap('Clear search and filters');
  await expect(app.sessions).toHaveCount(2);
});

test('See all clears an old search and filters', async ({ app }) => {
  const zoe = person('Zoë');
  await openHistoryWith(app, saved('hello'), zoe, savedChat(zoe, [them('you?')]));
  await app.tap('Filters');
  await app.chip('Zoë').click();
  await app.answer('Show 1 result');
  await app.chip('Bios').click();
  await app.search.fill('zeppelin');
  await app.open('See all');
  await expect(app.sessions).toHaveCount(2);
});

test('a long history is grouped by day and drawn only in part', async ({ app }) => {
  await openHistoryWith(
    app,
    ...Array.from({ length: 300 }, (_, age) => saved(`${age} days`, { age }))
  );
  await expect(app.sessions.first()).toHaveAccessibleName(/^Reply, 0 days/);
  await expect(app.heading('Yesterday')).toBeVisible();
  await app.sessions.first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 900);
    await expect(app.button(/^Reply, ([6-9]\d|\d{3}) days/).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await app.sessions.count()).toBeLessThan(50);

  await app.search.fill('7');
  await expect(app.button(/^Reply, 7 days/)).toBeInViewport();
});

test('Today becomes Yesterday overnight', async ({ app, page }) => {
  await page.clock.install();
  await openHistoryWith(app, saved('hello'));
  await expect(app.heading('Today')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(app.heading('Yesterday')).toBeVisible();
});

test('a starred line is copied from the list', async ({ app }) => {
  const session = starred(saved('hello'));
  await openHistoryWith(app, session);
  await app.chip('Favourites').click();
  await app.tap('Copy');
  expect(await app.clipboard()).toBe(session.suggestions[0].text);
});

test('a swipe that is cancelled keeps the row, which can then be renamed', async ({
  app,
  page,
}) => {
  await openHistoryWith(app, saved('hello'));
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

test('a double tap on Delete opens nothing beneath it', async ({ app, page }) => {
  await openHistoryWith(app, ...[...'abcdefgh'].map(letter => saved(letter)));
  await app.swipe(app.sessions.first());
  const confirm = app.dialog.getByRole('button', { name: 'Delete' });
  await confirm.hover();
  await page.clock.pauseAt(Date.now() + 1000);
  await doubleTap(app, confirm);
  await page.clock.resume();
  await expect(app.sessions).toHaveCount(7);
  await expect(app.button('Back')).toBeHidden();
});

test('a damaged record is reported, left alone and hides nothing', async ({ app, page }) => {
  await writeStored(page, { [`v1:session:${randomUUID()}`]: '{"title":"half a rec' });
  await openHistoryWith(app, saved('hello'));
  await expect(app.text("1 saved item couldn't be opened")).toBeVisible();
  await expect(app.sessions).toHaveCount(1);
  expect(await rowsInStorage(page, 'wingline')).toContain('{"title":"half a rec');
});

test('a blank that was left open is filled in History', async ({ app }) => {
  await app.replyTo('Tom');
  await app.openLatestSession();
  await expect(app.cards.first().getByRole('checkbox', { name: 'I sent this' })).toBeDisabled();
  await app.field(/your job/).pressSequentially('potter');
  await app.openLatestSession();
  await app.tap('Copy', app.cards.first());
  expect(await app.clipboard()).toContain("I'm a potter.");
});

test('a chat that is moved in History takes no facts to its new match', async ({ app }) => {
  const [sam, noor] = [person('Sam'), person('Noor')];
  await openHistoryWith(
    app,
    sam,
    noor,
    savedChat(sam, [them('hello')], { facts: ['Plays drums'] })
  );
  await app.sessions.click();
  await app.tap(/^For Sam/);
  await app.chip(/^Noor/).click();
  await expect(app.dialog).toBeHidden();
  await app.openMatch('Noor');
  await expect(app.group('Them: hello')).toBeVisible();
  await expect(app.text('Plays drums')).toBeHidden();
});
