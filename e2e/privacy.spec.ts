import { rowsInStorage, writeStored } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { person, restartWith, savedChat, starred, them } from './support/seeding';

test('Welcome shows an example above the notice, and sends nothing', async ({
  freshApp: app,
  page,
}) => {
  await page.goto(app.url);
  const example = await app.group('An example').boundingBox();
  const notice = await app.heading(/^Suggestions are written by AI/).boundingBox();
  expect(example.y).toBeLessThan(notice.y);
  await expect(app.text(/a screenshot sends it at once/)).toBeVisible();
  await expect(app.button(/./)).toHaveText(['Accept']);
  expect(app.requests).toEqual([]);
});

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

test('auto-delete asks first, takes the matches that the app made and spares favourites', async ({
  app,
  page,
}) => {
  const [made, added] = [person('Bartek', { madeByApp: true, age: 8 }), person('Noor', { age: 8 })];
  await restartWith(
    app,
    ...[made, savedChat(made, [them('hives')], { age: 8, facts: ['Sells honey'] })],
    ...[added, savedChat(added, [them('ferrets')], { age: 8, facts: ['Climbs'] })],
    savedChat(null, [them('new')], { age: 1 }),
    starred(savedChat(null, [them('loved')], { age: 9 }))
  );
  await app.open('Settings');
  await app.chip('7 days').click();
  await app.answer('Turn on auto-delete');
  await app.goTo('History');
  await expect(app.sessions).toHaveText([/new/, /loved/]);
  await app.goTo('Matches');
  await expect(app.matches).toHaveText([/NoorNo messages yet/]);
  expect(String(await rowsInStorage(page, 'wingline'))).not.toMatch(
    /Bartek|hives|honey|ferrets|Climbs/
  );
});

test('Clear all leaves no chat, match, draft, practice or profile', async ({ app, page }) => {
  const match = person('secret', { madeByApp: true });
  await restartWith(app, match, starred(savedChat(match, [them('secret')])));
  await app.typeReply('secret');
  await app.open('Profile bio');
  await app.tap('My profile');
  await app.tap('Paste my profile');
  await app.field('Your profile').fill('secret');
  await app.answer('Close');
  await app.goTo('Tips');
  await app.tap('Practice');
  await app.tap(/^A first message/);
  await app.tap('Start');
  await app.field('Your reply').fill('secret');

  const secrets = async () =>
    (await rowsInStorage(page, 'wingline')).filter(row => row.includes('secret'));
  await app.open('Settings');
  expect(await secrets()).toHaveLength(5);
  await app.tap('Clear all history');
  await app.answer('Clear all');
  await expect.poll(secrets).toEqual([]);
});

test('a double tap on Clear all does not confirm it', async ({ app, page }) => {
  const match = person('Noor');
  await restartWith(app, match, savedChat(match, [them('Hello')]));
  await app.open('Settings');
  await app.tap('Clear all history');
  const confirm = await app.button('Clear all', app.dialog).boundingBox();
  await app.answer('Cancel');
  await app.button('Clear all history').hover();

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.button('Clear all history').dispatchEvent('click');
  await expect(app.dialog).toBeAttached();
  await page.mouse.click(confirm.x + confirm.width / 2, confirm.y + confirm.height / 2);
  await page.clock.resume();
  await app.answer('Cancel');
  await app.goTo('History');
  await expect(app.sessions).toHaveCount(1);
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

test('damaged settings leave the lock on', async ({ app, page }) => {
  await writeStored(page, { 'v1:settings': '{"acceptedNotice":true,"appLo' });
  await page.reload();
  await expect(app.button('Settings')).toBeVisible();
  await app.setUnlocking('Fails');
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await expect(app.text("Couldn't confirm that it's you.")).toBeVisible();
  await expect(app.button('Settings')).toBeHidden();
});
