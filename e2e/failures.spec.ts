import { once } from 'node:events';
import { createServer } from 'node:http';

import { readStored } from './support/browser-storage';
import { expect, test } from './support/fixtures';

const MESSAGE = 'how was the gig?';

/** Taps Generate against a server whose answer the test writes a line at a time. */
async function generateByHand(app) {
  const cors = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };
  const server = createServer((request, response) => {
    response.writeHead(200, { ...cors, 'Content-Type': 'application/x-ndjson' });
    if (request.method === 'POST') server.emit('generate', response);
    else response.end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/generate`;
  await app.page.route('**/generate', route => route.continue({ url }), { times: 1 });

  await app.typeReply(MESSAGE);
  const [[response]] = await Promise.all([once(server, 'generate'), app.tap('Generate')]);
  response.write('{"suggestion":"loud, in the best way"}\n');
  await expect(app.lines).toHaveText(['loud, in the best way']);
  const suggestions = ['loud, in the best way', 'my ears say hi', 'you should have come'];
  return {
    cut: () => response.end('{"suggestion":"my ea'),
    finish: () => response.end(JSON.stringify({ suggestions, transcript: null, requestId: 'r' })),
  };
}

test('the first card can be copied while the rest arrive, and the last line saves', async ({
  app,
  page,
}) => {
  const { finish } = await generateByHand(app);
  await expect(page.getByRole('progressbar')).toHaveCount(2);
  await app.tap('Copy');
  expect(await app.clipboard()).toBe('loud, in the best way');
  expect(String(await readStored(page, 'wingline'))).not.toContain('loud, in');

  await app.goTo('History');
  finish();
  await app.sessions.click();
  await expect(app.cards).toHaveCount(3);
});

test('a cut stream is an error with Retry, and saves nothing', async ({ app, page }) => {
  (await generateByHand(app)).cut();
  await expect(app.text('The connection dropped')).toBeVisible();
  expect(String(await readStored(page, 'wingline'))).not.toContain('loud, in');
  await app.generate('Retry');
  await expect(app.cards).toHaveCount(3);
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
  expect(String(await readStored(page, 'wingline'))).not.toContain(MESSAGE);
});
