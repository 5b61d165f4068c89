import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';

const MESSAGE = 'how was the gig?';

test('a connection that drops before any card ends in an error with Retry', async ({
  app,
  page,
}) => {
  await page.route('**/generate', route => route.fulfill({ body: '{"suggestion":"my ea' }), {
    times: 1,
  });
  await app.typeReply(MESSAGE);
  await app.tap('Generate');
  await expect(app.text('The connection dropped')).toBeVisible();
  await expect(page.getByTestId('device-log')).toContainText('GenerationFailure');
  await expect(page.getByTestId('device-log')).not.toContainText(MESSAGE);
  await app.generate('Retry');
  await expect(app.cards).toHaveCount(3);
});

test('a busy server is not asked again until its wait is over', async ({ app, page }) => {
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await app.reply(MESSAGE);
  const json = { error: { code: 'busy', message: 'Busy.' }, retryAfter: 8 };
  await page.route('**/generate', route => route.fulfill({ status: 503, json }), { times: 1 });
  await app.tap('Regenerate');
  await expect(app.text('Wingline is busy — try again in 8 s')).toBeVisible();
  for (const control of [app.button('Retry'), app.button('Regenerate'), app.chip('Funny')]) {
    await expect(control).toBeDisabled();
  }
  await page.clock.setFixedTime(now + 8000);
  await app.generate('Retry');
});

test('a line reported offline is gone, also after a restart', async ({ app, page, context }) => {
  await app.reply(MESSAGE);
  const [, ...others] = await app.lines.allInnerTexts();
  await context.setOffline(true);
  await app.tap('More options', app.cards.first());
  await app.tap('Report');
  await app.answer('Something else');
  await expect(app.lines).toHaveText(others);

  await context.setOffline(false);
  await page.reload();
  await app.openLatestSession();
  await expect(app.lines).toHaveText(others);
});

test('after 30 s the request times out and the input is kept', async ({ app, page }) => {
  await app.setServer({ delayMs: 60_000 });
  await app.typeReply(MESSAGE);
  await page.clock.install();
  await Promise.all([page.waitForRequest('**/generate'), app.tap('Generate')]);
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await page.clock.fastForward(30_000);
  await expect(app.text('Taking too long — retry')).toBeVisible();
  await app.tap('Edit input');
  await expect(app.field('Message 1')).toHaveValue(MESSAGE);
});

test('a failed regeneration leaves the earlier cards beside the error', async ({ app, page }) => {
  await app.reply(MESSAGE);
  const earlier = await app.lines.allInnerTexts();
  await page.route('**/generate', route => route.abort('connectionreset'), { times: 1 });
  await app.tap('Regenerate');
  await expect(app.text('The connection dropped')).toBeVisible();
  await expect(app.lines).toHaveText(earlier);
  await app.generate('Retry');
  await expect(app.lines).not.toHaveText(earlier);
});

test('a failed save is shown, and saving again keeps the cards and the star', async ({ app }) => {
  await app.typeReply(MESSAGE);
  await app.usePanel('Disk full');
  await app.generate();
  await expect(app.text("Couldn't save to History")).toBeVisible();
  await app.stars.nth(2).click();

  await app.usePanel('Disk full');
  await app.tap('Save again');
  await app.openLatestSession();
  await expect(app.stars.nth(2)).toBeChecked();
});

test('a late response does not bring back a deleted session', async ({ app, page }) => {
  await app.reply(MESSAGE);
  const held = new Promise(resolve => page.route('**/generate', resolve));
  await app.tap('Regenerate');
  const route = await held;
  await app.openLatestSession();
  await app.tap('Delete');
  await app.answer('Delete');

  await route.fulfill({ json: { suggestions: ['too late'], transcript: null, requestId: 'r' } });
  await expect(app.text(/Nothing saved yet/)).toBeVisible();
  await page.reload();
  expect(String(await rowsInStorage(page, 'wingline'))).not.toContain(MESSAGE);
});
