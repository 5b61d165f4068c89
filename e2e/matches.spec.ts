import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { bubblesOn, doubleTap, me, person, restartWith, savedChat, them } from './support/seeding';

const [noor, bartek] = [person('Noor', { notes: 'climbs' }), person('Bartek', { notes: 'bees' })];

async function fromMenu(app, name) {
  await app.tap('More options');
  await app.tap(name, app.dialog);
}

async function typeNext(app, message) {
  await fromMenu(app, 'Type a message');
  await app.field('Message 1').fill(message);
  await app.generate();
}

test('a request carries all that is known of its match, and nothing of another', async ({
  app,
}) => {
  await restartWith(
    app,
    ...[noor, savedChat(noor, [them('do you climb?')], { copied: 'badly', facts: ['Vet'] })],
    ...[bartek, savedChat(bartek, [them('my hives swarmed')], { facts: ['Sells honey'] })]
  );
  await app.openMatch('Noor');
  await app.tap('Yes');
  await typeNext(app, 'tuesday then?');
  expect(app.requests[0]).toMatchObject({
    notes: 'climbs',
    facts: ['Vet'],
    messages: [them('do you climb?'), me('badly'), them('tuesday then?')],
  });
  expect(JSON.stringify(app.requests)).not.toMatch(/Bartek|bees|hives|honey|Noor|Hinge/);
});

test('"Did you send this?" takes one answer per tap, and moves the turn', async ({ app }) => {
  await restartWith(
    app,
    ...[noor, savedChat(noor, [them('do you climb?')], { copied: 'badly', age: 1 })],
    ...[bartek, savedChat(bartek, [them('my hives swarmed')], { copied: 'is the queen ok?' })]
  );
  await app.goTo('Matches');
  await expect(app.text('Did you send this to Bartek?')).toBeVisible();
  await app.page.clock.pauseAt(Date.now() + 1000);
  await doubleTap(app, app.button('No'));
  await app.page.clock.resume();
  await expect(app.text('Did you send this to Noor?')).toBeVisible();
  await app.tap('Changed it');
  await app.field('Your message').fill('only stairs');
  await app.answer('Save');

  await app.page.reload();
  await app.goTo('Matches');
  await expect(app.matches).toHaveText([/Bartek.*my hives swarmed/, /Noor.*You: only stairs/]);
  await expect(app.heading('Waiting on them')).toBeVisible();
  await expect(app.group('Did you send this?')).toBeHidden();
});

test('a long wait offers one follow-up, then letting go, and a new message undoes that', async ({
  app,
  page,
}) => {
  await restartWith(app, noor, savedChat(noor, [them('wish me luck'), me('well?')], { age: 4 }));
  await app.goTo('Matches');
  await app.tap(/One light follow-up/);
  await app.generate('Write a follow-up');
  expect(app.requests[0]).toMatchObject({ goal: 'revive', messages: [{}, me('well?')] });
  await app.markSent(0);

  await page.clock.install({ time: Date.now() + 4 * 86_400_000 });
  await page.reload();
  await app.openMatch('Time to let it go?');
  await app.tap('Let it go');
  await app.goTo('Matches');
  await expect(app.matches).toHaveCount(0);
  await app.tap('Archived (1)');
  await app.matches.click();
  await typeNext(app, 'sorry, lost my phone on the wall');
  await app.goTo('Matches');
  await expect(app.heading('Your turn')).toBeVisible();
});

test('namesakes are told apart by their last line, and merge only when asked', async ({ app }) => {
  const [first, second] = [person('Sam', { notes: 'tall' }), person('Sam', { notes: 'sings' })];
  await restartWith(
    app,
    ...[first, savedChat(first, [them('shall we move to whatsapp')], { age: 1 })],
    ...[second, savedChat(second, [them('hello again')]), bartek]
  );
  await app.openMatch('hello again');
  await fromMenu(app, 'Merge with another match');
  await expect(app.chip(/./)).toHaveText([/Sam.*shall we move/s, /Bartek/]);
  await app.chip('Sam').click();
  await app.answer('Merge');
  await expect(bubblesOn(app)).toHaveText(['shall we move to whatsapp', 'hello again']);
  await expect(app.text('sings tall')).toBeVisible();
  await expect(app.sessions).toHaveCount(2);
});

test('a saved chat moves to another match, without the facts noted of the first', async ({
  app,
}) => {
  await restartWith(app, noor, bartek, savedChat(noor, [them('hives!')], { facts: ['Has hives'] }));
  await app.openLatestSession();
  await app.tap(/^For Noor/);
  await app.chip('Bartek').click();
  await app.openMatch('Bartek');
  await expect(bubblesOn(app)).toHaveText(['hives!']);
  await expect(app.button('Has hives')).toBeHidden();
  await app.openMatch('Noor');
  await expect(app.text('Nothing yet.')).toBeVisible();
  await expect(app.button('Has hives')).toBeHidden();
});

for (const [answer, left] of [
  ['Delete, but keep History', 1],
  ['Delete everything', 0],
] as const) {
  test(`"${answer}" takes the match's text out of an open form`, async ({ app, page }) => {
    await app.typeReply('do you climb?');
    await app.createMatch('Noor', 'keeps ferrets');
    await app.generate();
    await app.tap(/^Noor, /);
    await fromMenu(app, 'Delete match');
    await app.answer(answer);
    await app.tap('Reply to a chat');
    await app.tab('Type').click();
    await expect(app.field('Message 1')).toHaveValue('');
    await app.goTo('History');
    await expect(app.sessions).toHaveCount(left);
    const stored = await rowsInStorage(page, 'wingline');
    expect(stored.filter(row => /do you climb|ferrets/.test(row))).toHaveLength(left);
  });
}
