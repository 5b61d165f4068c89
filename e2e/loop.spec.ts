import { expect, test } from './support/fixtures';
import { me, NOORS_CHAT, rowsShown, SAMS_CHAT, sendScreenshot, them } from './support/reading';
import { CARDS } from './support/scripted-server';
import { doubleTap } from './support/seeding';

async function screenshotOf(answer, app, server) {
  await sendScreenshot(app);
  await server.answer(answer);
  await expect(app.button('Regenerate').or(app.button('Go back'))).toBeEnabled();
}

/** Counts the presses that the page receives, and each pick in the system's picker. */
async function countTaps(page, act) {
  let picks = 0;
  const onPick = () => (picks += 1);
  page.on('filechooser', onPick);
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    window.addEventListener('pointerdown', window.countTap, true);
  });
  await act();
  page.off('filechooser', onPick);
  return picks + (await page.evaluate(() => window.taps));
}

const STARTS = {
  Home: app => app.goTo('Home'),
  'a match': app => app.openMatch('Sam'),
  'Next on Results': app => app.tap('Next'),
};

for (const [place, goThere] of Object.entries(STARTS)) {
  test(`from ${place}, a screenshot or a paste is a copied reply in three taps`, async ({
    app,
    page,
    server,
  }) => {
    await screenshotOf(SAMS_CHAT, app, server);
    const fromPaste = async () => {
      await app.tap('Paste');
      await expect(app.field('Message 1')).toHaveValue('encore next week?');
      expect(app.requests).toHaveLength(2);
      await app.tap('Generate');
    };

    for (const send of [sendScreenshot, fromPaste]) {
      await goThere(app);
      await app.copy('encore next week?');
      const taps = await countTaps(page, async () => {
        await send(app);
        await server.answer({ ...SAMS_CHAT, suggestions: [send.name] });
        await app.tap('Copy', app.cards.filter({ hasText: send.name }));
      });
      expect([taps, await app.clipboard()]).toEqual([3, send.name]);
    }
  });
}

test('a new name makes a match, and Undo takes it away', async ({ app, server }) => {
  await screenshotOf(SAMS_CHAT, app, server);
  await expect(app.heading('Sam')).toBeVisible();
  await expect(app.text('Saved Sam as a new match')).toBeVisible();
  await expect(app.button(/^Redo/)).toBeHidden();
  await app.tap('Undo');
  await app.goTo('Matches');
  await expect(app.matches).toHaveCount(0);
});

test('a chat that carries on is filed by itself, and can be redone with memory', async ({
  app,
  server,
}) => {
  await screenshotOf(SAMS_CHAT, app, server);
  await app.goTo('Home');
  await screenshotOf({ messages: [...SAMS_CHAT.messages, them('be brutal')] }, app, server);
  await expect(app.text('Added to your chat with Sam')).toBeVisible();

  await app.tap('Redo with what I remember of Sam');
  await server.answer();
  await expect(app.button('Regenerate')).toBeEnabled();
  await expect(app.button(/^Redo/)).toBeHidden();
  expect(app.requests.map(({ facts }) => facts)).toEqual([undefined, undefined, ['Plays drums']]);
});

test('a second Sam is asked about, and can be someone new', async ({ app, server }) => {
  await screenshotOf(SAMS_CHAT, app, server);
  await app.goTo('Home');
  await screenshotOf({ ...NOORS_CHAT, match: { name: 'Sam' } }, app, server);
  await expect(app.heading('Is this the same Sam?')).toBeInViewport();
  await app.button('Sam, someone new').dblclick();
  await app.goTo('Matches');
  await expect(app.matches).toHaveCount(2);
});

test("someone else's screenshot under a match asks first, and is redone without that match", async ({
  app,
  server,
}) => {
  await screenshotOf(SAMS_CHAT, app, server);
  await app.openMatch('Sam');
  await sendScreenshot(app);
  await server.answer(NOORS_CHAT);
  await app.answer("No, it's Noor");
  await expect(app.cards).toHaveCount(0);
  await server.answer({ suggestions: ['rest in yeast'] });
  await expect(app.text('Saved Noor as a new match')).toBeVisible();
  await expect(app.button('Earlier set')).toBeHidden();
  expect(JSON.stringify(app.requests[2])).not.toMatch(/Lexington|drums|loud, in/);
});

test('cards say whose memory they drew on once the chat is taken from that match', async ({
  app,
  server,
}) => {
  await screenshotOf(SAMS_CHAT, app, server);
  await app.openMatch('Sam');
  await screenshotOf({ messages: NOORS_CHAT.messages }, app, server);
  await doubleTap(app, app.button('Undo'));
  await expect(app.text('These were written with what I remember of Sam')).toBeVisible();
  await app.tap('Redo for this chat alone');
  await server.answer();
  expect(JSON.stringify(app.requests[2])).not.toMatch(/Lexington|drums|loud, in/);
});

test('an age mark stops the next screenshot until the user says that it was misread', async ({
  app,
  server,
}) => {
  await screenshotOf(SAMS_CHAT, app, server);
  await app.goTo('Home');
  await screenshotOf(
    { match: { name: 'Sam' }, suggestions: [], refused: true, underage: true },
    app,
    server
  );
  await app.tap(/^It's Sam · Hinge/);
  await expect(app.button(/^It's Sam/)).toBeHidden();

  await app.goTo('Home');
  await screenshotOf(SAMS_CHAT, app, server);
  await expect(app.text('An earlier chat with Sam gave an age under 18.')).toBeVisible();
  await expect(app.cards).toHaveCount(0);
  await app.tap('Open Sam');
  await app.tap('That was misread');
  await app.answer(/both adults/);
  await app.tap('Back');
  await app.tap('Retry');
  await server.answer(SAMS_CHAT);
  await expect(app.cards).toHaveCount(3);
});

test('their typed answer follows the line that was copied, with or without a match', async ({
  app,
  server,
}) => {
  await screenshotOf({ messages: NOORS_CHAT.messages }, app, server);
  await app.tap('Copy', app.cards.first());
  await app.tap('Next');
  await app.tap('Type their answer');
  await expect.poll(() => rowsShown(app)).toEqual([...NOORS_CHAT.messages, me(CARDS[0]), them('')]);

  await app.goTo('Home');
  await screenshotOf(SAMS_CHAT, app, server);
  await app.tap('Copy', app.cards.first());
  await app.tap('Next');
  await app.tap('Type their answer');
  await app.tap('Yes');
  await app.field('Message 1').fill('good answer');
  await app.tap('Generate');
  await server.answer();
  expect(app.requests[2].messages).toEqual([
    ...SAMS_CHAT.messages,
    me(CARDS[0]),
    them('good answer'),
  ]);
});
