import { expect, test } from './support/fixtures';
import { messagesIn } from './support/reading';

const them = text => ({ sender: 'them', text });
const me = text => ({ sender: 'me', text });

async function startChat(app, name, notes, message) {
  await app.typeReply(message);
  await app.createMatch(name, notes);
  await app.generate();
}

async function openMatch(app, name) {
  await app.goTo('History');
  await app.tap('Matches');
  await app.tap(name);
}

async function answerWith(app, message) {
  await app.tap('Continue this chat');
  await app.field('Message 1').fill(message);
  await app.generate();
}

test('three rounds with one match never carry anything of another', async ({ app }) => {
  await startChat(app, 'Bartek', 'keeps bees', 'my hives swarmed today');
  await app.tap('More options', app.cards.first());
  await app.tap('Edit');
  await app.field('Your version').fill('is the queen ok?');
  await app.answer('Save and copy');
  await app.markSent(0);
  app.requests.length = 0;

  await startChat(app, 'Noor', 'climbs on Tuesdays', 'do you climb?');
  const first = await app.markSent(0);
  await answerWith(app, 'ha, we should fix that');
  const second = await app.markSent(1);
  await answerWith(app, 'tuesday then?');

  expect(app.requests[2]).toMatchObject({
    context: 'climbs on Tuesdays',
    messages: [
      them('do you climb?'),
      me(first),
      them('ha, we should fix that'),
      me(second),
      them('tuesday then?'),
    ],
  });
  const sent = JSON.stringify(app.requests);
  for (const secret of ['Bartek', 'bees', 'hives', 'queen', 'Noor', 'Hinge'])
    expect(sent).not.toContain(secret);

  await openMatch(app, 'Noor');
  await expect(app.page.getByRole('group')).toHaveCount(5);
  await app.sessions.last().click();
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.page.getByRole('group')).toHaveCount(3);
  await answerWith(app, 'or wednesday');
  expect(app.requests[3].messages).toEqual([
    them('ha, we should fix that'),
    me(second),
    them('tuesday then?'),
    them('or wednesday'),
  ]);
});

test('a chat continued by screenshot merges the overlap', async ({ app }) => {
  await app.open('Reply to a chat');
  await app.pick('chat.png');
  await app.createMatch('Noor', '');
  await app.generate();
  await app.markSent(0);
  await app.tap('Continue this chat');
  await app.tab('Screenshot').click();
  await app.pick('chat-continued.png');
  await app.generate();
  await app.generate('Regenerate');
  expect(app.requests[2].messages).toEqual([
    ...messagesIn('chat.png'),
    ...messagesIn('chat-continued.png').slice(4),
  ]);
});

test('switching match replaces the notes', async ({ app }) => {
  await app.open('Opener / pickup line');
  await app.createMatch('Bartek', 'keeps bees');
  await app.createMatch('Noor', 'climbs');
  await expect(app.field('Situation')).toHaveValue('climbs');
  await app.tap(/^Who is this/);
  await app.chip('Bartek').click();
  await expect(app.field('Situation')).toHaveValue('keeps bees');
  await app.tap(/^Who is this/);
  await app.answer('No one in particular');
  await expect(app.field('Situation')).toHaveValue('');
});

test('a session assigned later is found by its match', async ({ app }) => {
  await app.reply('first');
  await app.reply('second');
  await app.openLatestSession();
  await app.createMatch('Zoë', '');
  await app.goTo('History');
  await app.search.fill('zoe');
  await expect(app.sessions).toHaveText([/second/]);
  await app.tap('Clear search');
  await app.tap('Filters');
  await app.chip('Zoë').click();
  await app.answer('Show 1 session');
  await expect(app.sessions).toHaveText([/second/]);
});

for (const [answer, left] of [
  ['Delete match only', 1],
  ['Delete match and sessions', 0],
]) {
  test(`${answer} leaves ${left} in History`, async ({ app }) => {
    await startChat(app, 'Noor', '', 'do you climb?');
    await openMatch(app, 'Noor');
    await app.tap('Delete match');
    await app.answer(answer);
    await expect(app.text('No matches yet')).toBeVisible();
    await app.goTo('History');
    await expect(app.sessions).toHaveCount(left);
  });
}

test('moving a form or a session to another match takes nothing of the first along', async ({
  app,
}) => {
  await startChat(app, 'Bartek', 'keeps bees', 'my hives swarmed today');
  await app.tap('Back');
  await app.tap(/^Who is this/);
  await app.tap('New match');
  await app.field('Name').fill('Noor');
  await app.tap('Save');
  await app.answer('Clear it');
  await expect(app.field('Message 1')).toHaveValue('');

  await app.openLatestSession();
  await app.tap(/^Who is this/);
  await app.chip('Noor').click();
  await expect(app.button('Who is this?, Noor')).toBeVisible();
  await app.tap('Reuse input');
  await expect(app.field('What you know about them')).toHaveValue('');
});

test('rows left behind a screenshot stay as a draft, without the match', async ({ app }) => {
  await app.typeReply('typed first');
  await app.createMatch('Bartek', 'keeps bees');
  await app.tab('Screenshot').click();
  await app.pick('chat.png');
  await app.generate();
  await app.open('Reply to a chat');
  await expect(app.field('Message 1')).toHaveValue('typed first');
  await expect(app.field('What you know about them')).toHaveValue('');
  await expect(app.button('Who is this?, Optional')).toBeVisible();
});
