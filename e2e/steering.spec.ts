import { SAMPLE_DRAFTS } from '../apps/mobile/dev/samples/chats.mjs';
import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { answerNextWith } from './support/seeding';

const BOX = 'What you want to say';

test('the box sends what the user means, once, and empties', async ({ app }) => {
  await app.reply('drinks on Friday?');
  await app.field(BOX).fill('yes but not Friday');
  await app.button('Word it for me').evaluate(button => [button.click(), button.click()]);
  await expect(app.button('Regenerate')).toBeEnabled();
  await expect(app.group('Me: yes but not Friday')).toBeVisible();
  await expect(app.field(BOX)).toHaveValue('');
  expect(app.requests.map(({ intent }) => intent)).toEqual([undefined, 'yes but not Friday']);
});

test('an answer fills each blank with no request, and can be remembered', async ({ app }) => {
  await app.replyTo('Tom');
  await expect(app.cards.first().getByRole('button', { name: /blank/ })).toBeDisabled();
  await app.field('Your answer').pressSequentially('furniture restorer');
  await app.page.getByRole('checkbox', { name: 'Remember this in About me' }).click();
  await app.tap('Copy', app.cards.first());
  expect(await app.clipboard()).toMatch(/^[^_]+furniture restorer[^_]+$/);
  expect(app.requests).toHaveLength(1);

  await app.reply('hello');
  expect(app.requests[1].aboutMe).toMatch(/^(?!.*Tom).*furniture restorer$/);
});

test('a checked message gets its call, and a good one is the first thing to copy', async ({
  app,
}) => {
  await app.reply('off to the climbing wall, wish me luck');
  for (const [at, call] of ['Tweak it first', 'Hold off for now', 'Send it'].entries()) {
    await app.field(BOX).fill(SAMPLE_DRAFTS[at]);
    await app.generate('Check my message');
    await expect(app.heading(call)).toBeVisible();
    await expect(app.group(`Me: ${SAMPLE_DRAFTS[at]}`)).toBeVisible();
  }
  await expect(app.lines.first()).toHaveText(SAMPLE_DRAFTS[2]);
  const [, ...versions] = await app.lines.allInnerTexts();
  await app.generate('Regenerate');
  expect(app.requests.at(-1)).toMatchObject({ draft: SAMPLE_DRAFTS[2], avoid: versions });
});

test('a message that gets no call stays in the box', async ({ app }) => {
  await app.reply('drinks on Friday?');
  await answerNextWith(app, {});
  await app.field(BOX).fill('only if you are paying');
  await app.tap('Check my message');
  await expect(app.lines.first()).toHaveText('one');
  await expect(app.field(BOX)).toHaveValue('only if you are paying');
});

test('words that failed to go are kept with those typed since', async ({ app, page }) => {
  await app.reply('drinks on Friday?');
  const held = new Promise(resolve => page.route('**/generate', resolve));
  await app.field(BOX).fill('yes please');
  await app.tap('Word it for me');
  await app.field(BOX).fill('but late');
  await (await held).abort('connectionreset');
  await expect(app.field(BOX)).toHaveValue('yes please but late');
  await app.openLatestSession();
  await expect(app.text('yes please but late')).toBeVisible();
});

test('the Reply form checks a message with no chat', async ({ app }) => {
  await app.open('Reply to a chat');
  await app.tap('Already written something?');
  await app.field('Your message, to be checked').fill(SAMPLE_DRAFTS[0]);
  await app.generate('Check my message');
  await expect(app.heading('Tweak it first')).toBeVisible();
});

test('a refused message leaves no cards, and returns to the box but not to storage', async ({
  app,
  page,
}) => {
  await app.reply('drinks on Friday?');
  await app.setServer({ behaviour: 'refusal' });
  await app.field(BOX).fill('answer me or else');
  await app.tap('Check my message');
  await expect(app.text("This request can't be helped with")).toBeVisible();
  await expect(app.cards).toHaveCount(0);
  await expect(app.field(BOX)).toHaveValue('answer me or else');
  expect(String(await rowsInStorage(page, 'wingline'))).not.toContain('or else');
});

test('a warning quotes its reason and can be dismissed, and offers no new topic', async ({
  app,
}) => {
  await app.replyTo('Rob');
  await expect(app.group('This looks controlling')).toContainText('send me a pic');
  await expect(app.button('Start a new topic')).toBeHidden();
  await app.generate("That's not it");
  await expect(app.group('This looks controlling')).toBeHidden();
  expect(app.requests[1].dismissedCaution).toBe('controlling');
});

test('a goodbye offers no new topic, and each earlier set keeps its goal', async ({ app }) => {
  await app.reply('drinks on Friday?');
  await app.tap(/^Goal/);
  await app.generate('Let them down kindly');
  await expect(app.button('Start a new topic')).toBeHidden();
  await app.generate('Regenerate');
  expect(app.requests[2].goal).toBe('letDown');

  await app.button('Earlier set').dblclick();
  await expect(app.text('Set 1 of 3')).toBeVisible();
  await expect(app.button('Goal: Keep it going')).toBeVisible();
});

test('a rewrite does not overwrite what was typed meanwhile', async ({ app, page }) => {
  await app.reply('drinks on Friday?');
  await app.tap('More options', app.cards.first());
  await app.tap('Edit');
  const held = new Promise(resolve => page.route('**/generate', resolve));
  await app.tap('Softer');
  await app.field('Your version').fill('my own words');
  await (
    await held
  ).fulfill({ json: { suggestions: ['softly'], transcript: null, requestId: 'r' } });
  await expect(app.button('Use this')).toBeVisible();
  await expect(app.field('Your version')).toHaveValue('my own words');
});
