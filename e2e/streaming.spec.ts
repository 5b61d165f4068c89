import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { rowsShown, SAMS_CHAT, sendScreenshot, them } from './support/reading';
import { CARDS, READERS } from './support/scripted-server';

const coach = { note: 'They asked for your verdict.', interest: 'keen', tipId: 'short-answers' };

const ANSWERS = {
  'a chat': { ...SAMS_CHAT, coach },
  'a long, doubtful last message': {
    ...SAMS_CHAT,
    messages: [{ ...them('and then the amp caught fire, '.repeat(6)), doubtful: true }],
  },
  'a warning': {
    ...SAMS_CHAT,
    caution: 'controlling',
    reason: '“prove it” asks for proof.',
    coach,
  },
  Spanish: {
    match: { name: 'Lucía', app: 'Tinder' },
    messages: [them('me has pillado con las manos en la masa')],
    suggestions: [
      'pues exijo una prueba. qué pan es?',
      'acepto sobornos con mantequilla',
      'y el queso?',
    ],
    translation: {
      language: 'es',
      lastMessage: 'You caught me with my hands in the dough',
      suggestions: [
        'Then I demand evidence. What bread is it?',
        'I accept bribes with butter',
        'And the cheese?',
      ],
    },
  },
  Chinese: {
    messages: [them('周末有空吗')],
    suggestions: ['有空啊，周六下午一起去爬山怎么样', '看是谁约了', '你想去哪'],
    translation: {
      language: 'zh',
      lastMessage: 'Are you free at the weekend?',
      suggestions: [
        'I am. How about going hiking together on Saturday afternoon?',
        'Depends who is asking',
        'Where to?',
      ],
    },
  },
};

/** How far down the screen each Copy button lies, whatever motion is under way. */
const placesOf = app =>
  app.button('Copy').evaluateAll(buttons => {
    const top = element => (element ? element.offsetTop + top(element.offsetParent) : 0);
    return buttons.map(top);
  });

for (const reader of READERS) {
  test.describe(`read by ${reader}`, () => {
    for (const width of [390, 320]) {
      test(`no card moves as the rest arrives, at ${width} px`, async ({ app, page, server }) => {
        await page.setViewportSize({ width, height: 844 });
        for (const [kind, answer] of Object.entries(ANSWERS)) {
          await app.goTo('Home');
          await sendScreenshot(app);
          const stream = await server.begin(answer, reader);
          await expect(app.cards).toHaveCount(1);
          const [first] = await placesOf(app);
          stream.otherCards();
          await expect(app.cards).toHaveCount(3);
          const [, ...others] = await placesOf(app);
          stream.finish();
          await expect(app.button('Regenerate')).toBeEnabled();
          expect(await placesOf(app), kind).toEqual([first, ...others]);
        }
      });
    }

    test('a card stays in its place, and is saved, when the connection drops', async ({
      app,
      server,
    }) => {
      await sendScreenshot(app);
      const stream = await server.begin(SAMS_CHAT, reader);
      await expect(app.cards).toHaveCount(1);
      const places = await placesOf(app);
      stream.cut();
      await expect(app.text('Only 1 of 3')).toBeVisible();
      expect(await placesOf(app)).toEqual(places);
      await app.openLatestSession();
      await expect(app.lines).toHaveText([CARDS[0]]);
    });

    test('copying the first card and leaving still saves all three', async ({ app, server }) => {
      await sendScreenshot(app);
      const stream = await server.begin(SAMS_CHAT, reader);
      await app.tap('Copy');
      await app.goTo('Matches');
      stream.finish();
      await expect(app.text('Did you send this to Sam?')).toBeVisible();
      expect(await app.clipboard()).toBe(CARDS[0]);
      await app.openLatestSession();
      await expect(app.lines).toHaveText(CARDS);
    });
  });
}

test('cards are withdrawn when their stream ends refused', async ({ app, page, server }) => {
  await sendScreenshot(app);
  const stream = await server.begin();
  await expect(app.cards).toHaveCount(1);
  stream.finish({
    ...SAMS_CHAT,
    suggestions: [],
    refused: true,
    underage: true,
    reason: 'They are in year 10.',
  });
  await expect(app.text("This request can't be helped with")).toBeVisible();
  await expect(app.text('They are in year 10.')).toBeVisible();
  await expect(app.cards).toHaveCount(0);
  expect(String(await rowsInStorage(page, 'wingline'))).not.toMatch(/Lexington|loud, in/);
});

test('the box opens with the first card, and its text outlasts going back', async ({
  app,
  server,
}) => {
  const box = app.field('What you want to say');
  await app.typeReply('how was the gig?');
  await app.tap('Generate');
  await expect(box).not.toBeEditable();
  const stream = await server.begin();
  await box.fill('too loud for me');
  await app.tap('Back');
  stream.cut();
  await app.openLatestSession();
  await expect(app.text('too loud for me')).toBeVisible();
  await app.tap('Reuse input');
  await app.tap('Generate');
  await expect(box).toHaveValue('too loud for me');
});

test('Next while cards arrive stays with the match, and asks about no unfinished reply', async ({
  app,
  server,
}) => {
  await app.typeReply('how was the gig?');
  await app.createMatch('Sam', '');
  await app.tap('Generate');
  const stream = await server.begin();
  await expect(app.cards).toHaveCount(1);
  await app.copy('and the encore?');
  await app.tap('Next');
  await app.tap('Paste', app.dialog);
  await expect(app.button('For Sam, Change')).toBeVisible();

  stream.finish();
  await expect(app.group('Them: how was the gig?')).toBeVisible();
  expect(await rowsShown(app)).toEqual([them('and the encore?')]);
});

test('a meaning shows under their message and each card, and Copy takes the original', async ({
  app,
  server,
}) => {
  const { suggestions, translation } = ANSWERS.Spanish;
  await sendScreenshot(app);
  await server.answer(ANSWERS.Spanish);
  await expect(app.cards.getByTestId('meaning')).toHaveText(translation.suggestions);
  await expect(app.text(translation.lastMessage)).toBeVisible();
  await app.tap('Copy', app.cards.nth(1));
  expect(await app.clipboard()).toBe(suggestions[1]);
});

test('a doubtful last message is pointed out, and What I read folds when new cards come', async ({
  app,
  server,
}) => {
  await sendScreenshot(app);
  await server.answer({ messages: [{ ...them('love to come ...N0T'), doubtful: true }] });
  await expect(app.text('The last message may be misread')).toBeVisible();
  await app.tap('What I read');
  await expect(app.text(/^May be misread$/)).toBeVisible();
  await app.field('Message 1').fill('love to come... NOT');
  await app.tap('Add message');
  await app.page.keyboard.type('kidding');

  await app.tap('Regenerate');
  await server.answer();
  await expect(app.group('Them: kidding')).toBeVisible();
  await expect(app.text(/may be misread/i)).toBeHidden();
  await expect(app.field('Message 1')).toBeHidden();
  expect(app.requests[1].messages).toEqual(['love to come... NOT', 'kidding'].map(them));
});
