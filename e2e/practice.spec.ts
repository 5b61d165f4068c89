import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { answerNextWith, bubblesOn, person, restartWith, savedChat, them } from './support/seeding';

async function openScene(app) {
  await app.goTo('Tips');
  await app.tap('Practice');
  await app.tap(/^One-word answers/);
}

async function say(app, line) {
  await app.field('Your reply').fill(line);
  await app.tap('Send');
}

test('eight turns with hints end in feedback, and touch no real match', async ({ app, page }) => {
  const noor = person('Noor', { notes: 'climbs' });
  await restartWith(app, noor, savedChat(noor, [them('ferrets!')]));
  await openScene(app);
  await expect(app.text('Robin is an AI')).toBeVisible();
  await expect(app.text(/Up to 9 of your 30/)).toBeVisible();
  await app.tap('Start');
  for (let turn = 1; turn <= 8; turn += 1) {
    await say(app, `what was the best bit of day ${turn}?`);
    await expect(page.getByRole('note')).toHaveCount(turn);
  }
  await expect(app.group('What worked')).toBeVisible();
  await expect(app.group('One thing to try').getByRole('button')).toBeVisible();
  expect(app.requests).toHaveLength(9);
  expect(JSON.stringify(app.requests)).not.toMatch(/climbs|ferrets/);

  await app.tap('Try it again');
  await expect(app.text(/Up to 9 of your 30/)).toBeVisible();
  await app.goTo('History');
  await expect(app.sessions).toHaveCount(1);
  await app.goTo('Matches');
  await expect(app.matches).toHaveCount(1);
});

test('a scene and its unsent line survive the limit, a restart and a lost connection', async ({
  app,
  page,
}) => {
  await openScene(app);
  await app.tap('Start');
  await say(app, 'do anything fun?');
  await expect(app.text('1 of 8')).toBeVisible();
  await app.setServer({ behaviour: 'rate-limit' });
  await say(app, 'what colour?');
  await expect(app.text(/try again in \d+ s/)).toBeVisible();
  await expect(app.button('Send')).toBeDisabled();

  await app.setServer({ behaviour: 'suggestions' });
  await page.reload();
  await openScene(app);
  await expect(app.field('Your reply')).toHaveValue('what colour?');
  await page.route('**/generate', route => route.abort(), { times: 1 });
  await app.tap('Send');
  await expect(app.button('Retry')).toBeVisible();
  await app.field('Your reply').fill('which colour?');
  await app.tap('Retry');
  await expect(app.text('2 of 8')).toBeVisible();
  await expect(bubblesOn(app)).toHaveCount(6);
  await expect(app.group('Me: which colour?')).toBeVisible();
  await expect(app.field('Your reply')).toHaveValue('');

  await answerNextWith(app, { suggestions: ['an example, and no notes'] });
  await app.tap('Finish');
  await expect(app.group('One thing to try')).toContainText('an example');
});

test('a refused line costs no turn and is not stored, but stays in the box', async ({
  app,
  page,
}) => {
  await openScene(app);
  await app.tap('Start');
  await app.setServer({ behaviour: 'refusal' });
  await say(app, 'something vile');
  await expect(app.text("This request can't be helped with")).toBeVisible();
  await expect(app.field('Your reply')).toHaveValue('something vile');
  await expect(app.text('0 of 8')).toBeVisible();
  expect(String(await rowsInStorage(page, 'wingline'))).not.toContain('vile');
});

test('Stuck fills the box with an idea, and starting over asks first', async ({ app }) => {
  await openScene(app);
  await app.tap('Start');
  await app.tap('Stuck');
  await app.group('Ideas').getByRole('button').first().click();
  await app.tap('Send');
  await app.tap('Start over');
  await app.answer('Cancel');
  await expect(app.text('1 of 8')).toBeVisible();
  await app.tap('Start over');
  await app.answer('Start over');
  await app.tap('Start');
  await expect(bubblesOn(app)).toHaveText(['how was your weekend', 'fine']);
});
