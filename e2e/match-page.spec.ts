import { expect, test } from './support/fixtures';
import { rowsShown } from './support/reading';
import {
  answerNextWith,
  bubblesOn,
  me,
  person,
  restartWith,
  savedChat,
  them,
} from './support/seeding';

const noor = person('Noor');
const CHAT = [
  them('the neighbours have asked me to stop practising'),
  me('tough crowd. dumplings to recover?'),
  them('yes please, I know just the place'),
];

test('facts are changed, stay removed, and go with their saved chat', async ({ app }) => {
  const facts = ['Bike mechanic', 'Learning cello', 'Sister visiting Friday'];
  await restartWith(app, noor, savedChat(noor, CHAT, { facts, age: 1 }));
  await app.openMatch('Noor');
  await app.tap('Learning cello');
  await app.field('Fact').fill('Plays the viola');
  await app.answer('Save');
  await app.tap('Sister visiting Friday');
  await app.answer('Forget this');

  const match = { name: 'Noor', facts: ['Her sister visits on Friday', 'Hates coriander'] };
  await answerNextWith(app, { messages: CHAT, match });
  await app.screenshot('chat.png');
  expect(app.requests[0].facts).toEqual(['Bike mechanic', 'Plays the viola']);
  await app.openMatch('Noor');
  const shown = app.button(/mechanic|cello|viola|sister|coriander/i);
  await expect(shown).toHaveText(['Bike mechanic', 'Plays the viola', 'Hates coriander']);

  await app.sessions.last().click();
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(shown).toHaveText(['Plays the viola', 'Hates coriander']);
});

test('the chat is edited, and a share that lands meanwhile loses nothing', async ({ app }) => {
  await restartWith(app, noor, savedChat(noor, [them('Delivered'), ...CHAT], { age: 1 }));
  await app.openMatch('Noor');
  await app.tap('Edit the chat');
  await app.tap('Remove message 1');

  await answerNextWith(app, { messages: [...CHAT, them('thursday?')], match: { name: 'Noor' } });
  await app.usePanel('Share a chat screenshot');
  await expect(app.button('Regenerate')).toBeEnabled();
  await app.tap('Back');
  await expect.poll(() => rowsShown(app)).toEqual([...CHAT, them('thursday?')]);

  await app.field('Message 4').fill('friday?');
  await app.tap('Add message');
  await app.field('Message 5').fill('done');
  await app.tap(/switch the sender of message 5/);
  await app.tap('Back');
  await expect(app.group('Me: done')).toBeVisible();
  await app.page.reload();
  await app.openMatch('You: done');
  await expect(bubblesOn(app)).toHaveText([...CHAT.map(({ text }) => text), 'friday?', 'done']);
});

test('the age mark is lifted only by confirming that both are adults', async ({ app }) => {
  await restartWith(app, person('Kim', { underage: true }));
  await app.openMatch('Seems to be under 18');
  await app.tap('That was misread');
  await app.answer('Cancel');
  await expect(app.button(/^(Screenshot|Paste|Plan a date)$/)).toHaveCount(0);
  await app.tap('That was misread');
  await app.answer('It was misread, and we are both adults');
  await expect(app.button(/^(Screenshot|Paste|Plan a date)$/)).toHaveCount(3);
});

test('a date shows on its day, goes to a friend, and is asked about once', async ({
  app,
  page,
}) => {
  async function wakeUp(time) {
    await page.clock.setSystemTime(time);
    await app.setVisibility('visible');
  }
  await page.clock.install({ time: '2031-03-03T12:00' });
  await restartWith(app, noor, savedChat(noor, CHAT));
  await app.openMatch('Noor');
  await app.tap('Plan a date');
  await app.chip('Tue 4').click();
  await app.field('Time').fill('half seven');
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Time').fill('19.30');
  await app.field('Place').fill('Mill Lane');
  await app.answer('Save');
  await app.tap('Tell a friend');
  await expect(page.getByTestId('share-sheet')).toHaveText(
    /Noor, from Hinge.*Mill Lane.*Tuesday 4 March, 7:30 pm.*check in by 10:30 pm/s
  );

  await app.goTo('Home');
  await expect(app.button(/with Noor$/)).toBeHidden();
  await wakeUp('2031-03-04T08:00');
  await expect(app.button('Tonight, 7:30 pm with Noor')).toBeVisible();
  await wakeUp('2031-03-05T08:00');
  await page.context().setOffline(true);
  await expect(app.button('Not for me')).toBeDisabled();
  await page.context().setOffline(false);
  await page.route('**/generate', route => route.abort(), { times: 1 });
  await app.tap("I'd go again");
  await expect(app.button('Retry')).toBeVisible();
  await app.tap('Back');
  await app.generate('Not for me');
  expect(app.requests[1]).toMatchObject({ goal: 'letDown', messages: CHAT });
  expect(JSON.stringify(app.requests)).not.toContain('Mill Lane');
  await app.goTo('Home');
  await expect(app.group('How did it go with Noor?')).toBeHidden();
});

test('date ideas add up, and can be read again offline', async ({ app, page }) => {
  await restartWith(app, noor, savedChat(noor, CHAT, { facts: ['Learning cello'] }));
  await app.openMatch('Noor');
  await answerNextWith(app, { suggestions: ['a recital', 'a ride', 'a market'] });
  await app.tap('Date ideas');
  await expect(app.cards).toHaveCount(3);
  await app.tap('Three more');
  await expect(app.cards).toHaveCount(6);
  expect(app.requests[1]).toMatchObject({
    dateHelp: 'ideas',
    facts: ['Learning cello'],
    avoid: ['a recital', 'a ride', 'a market'],
  });
  await app.answer('Close');
  await page.context().setOffline(true);
  await app.tap('Date ideas');
  await expect(app.cards).toHaveCount(6);
});

test('date ideas that are refused for age mark the match', async ({ app }) => {
  await restartWith(app, noor, savedChat(noor, CHAT));
  await app.openMatch('Noor');
  await answerNextWith(app, { suggestions: [], refused: true, underage: true });
  await app.tap('Date ideas');
  await expect(app.dialog).toContainText("This request can't be helped with");
  await app.answer('Close');
  await expect(app.button('That was misread')).toBeVisible();
});
