import { sample } from './support/app';
import { expect, test } from './support/fixtures';
import { answerNextWith } from './support/seeding';

const GOAL = { prompt: 'A life goal of mine', text: 'To travel the world' };
const REWRITE = 'Take every night train in Europe.';

async function openProfile(app) {
  await app.open('Profile bio');
  await app.tap('My profile');
}

async function restart(app) {
  await app.page.reload();
  await openProfile(app);
}

const reviewNextAs = (app, entry, fields = {}) =>
  answerNextWith(app, {
    suggestions: ['Say where.'],
    review: {
      entries: [
        { ...entry, fault: 'Too general', reason: 'Anyone could say it.', rewrite: REWRITE },
      ],
      ...{ photoNotes: [], wordsOnly: false, facts: ['Loves night trains'], ...fields },
    },
  });

test.beforeEach(({ app }) => openProfile(app));

test('screenshots fill it once, and say that only the words were read', async ({ app }) => {
  await app.chooseFiles('Review from screenshots', sample('landscape.png'));
  await expect(app.text("Couldn't find a profile in this image")).toBeVisible();
  for (const count of [2, 3]) {
    await app.chooseFiles('Review from screenshots', sample('profile.png'));
    await expect.poll(() => app.requests.length).toBe(count);
    await expect(app.button("Review what's here")).toBeEnabled();
    await expect(app.cards).toHaveCount(3);
  }
  await expect(app.text(/Only the words were read/)).toBeVisible();
});

test('a misreading is corrected, and the advice and photo notes stay', async ({ app }) => {
  await reviewNextAs(
    app,
    { ...GOAL, text: 'To travel the worid' },
    { photoNotes: ['Lead with 2.'] }
  );
  await app.chooseFiles('Review from screenshots', sample('profile.png'));
  await app.tap(/^Edit A life goal/);
  await app.field('Your answer').fill(GOAL.text);
  await app.answer('Save');
  await expect(app.cards).toContainText(REWRITE);

  await reviewNextAs(app, GOAL, { facts: ['Wants to travel'] });
  await app.tap("Review what's here");
  await expect(app.text(/Wants to travel/)).toBeVisible();
  expect(app.requests[1].entries).toEqual([GOAL]);
  await expect(app.text('Lead with 2.')).toBeVisible();
});

test('a paste survives a restart, as does Undo, and About me waits for consent', async ({
  app,
}) => {
  await app.tap('Paste my profile');
  await app.field('Your profile').fill(GOAL.text);
  await app.answer('Close');
  await restart(app);
  await app.tap('Paste my profile');
  await reviewNextAs(app, GOAL, { entries: [] });
  await app.answer('Review it');
  await expect(app.group('Change this first')).toContainText('Say where.');
  await app.tap('Paste my profile');
  await reviewNextAs(app, GOAL);
  await app.answer('Review it');
  await app.tap('Use this');
  await expect(app.button('Undo')).toBeVisible();
  expect(await app.clipboard()).toBe(REWRITE);

  await restart(app);
  await app.tap('Undo');
  await app.tap('Two more');
  await expect(app.button('Use this')).toHaveCount(3);
  await app.tap('Add them');
  await expect(app.button('Add them')).toBeHidden();
  await app.tap("Review what's here");
  await expect
    .poll(() => app.requests)
    .toMatchObject([
      { profileText: GOAL.text },
      { profileText: GOAL.text, aboutMe: '' },
      { currentAnswer: GOAL.text, aboutMe: '' },
      { entries: [GOAL], aboutMe: 'Loves night trains' },
    ]);
});

test('five questions write entries that can be reworded', async ({ app }) => {
  await app.tap('Start from five questions');
  await app.field('What did you do last weekend?').fill('night train to Vienna');
  await reviewNextAs(app, { ...GOAL, text: '' });
  await app.answer('Write my profile');
  expect(app.requests[0].interview).toEqual([
    { prompt: 'What did you do last weekend?', text: 'night train to Vienna' },
  ]);
  await app.tap(/^Edit A life goal/);
  await expect(app.field('Your answer')).toHaveValue(REWRITE);
});

test('each app has its own entries and lengths, and a typed prompt is not lost unasked', async ({
  app,
}) => {
  await app.chip('Bumble').click();
  await app.tap('Add a bio or an answer');
  await app.field('Prompt').fill('I geek out on');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.field('Your answer').fill('m'.repeat(161));
  await expect(app.text('1 character too long')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Prompt').clear();
  await app.answer('Save');
  await expect(app.cards).toHaveAccessibleName('Bio');
  await app.chip('Tinder').click();
  await expect(app.cards).toHaveCount(0);
});

test('Retry reviews the app that it was asked for', async ({ app, page }) => {
  await page.route('**/generate', route => route.abort(), { times: 1 });
  await app.chooseFiles('Review from screenshots', sample('profile.png'));
  await expect(app.button('Retry')).toBeVisible();
  await app.chip('Tinder').click();
  await reviewNextAs(app, GOAL);
  await app.tap('Retry');
  await expect(app.cards).toHaveCount(1);
  await expect(app.chip('Hinge')).toBeChecked();
});

test('the bio form improves a bio without interests, and takes a pasted list', async ({ app }) => {
  await app.tap('Back');
  await app.tap('Start from a bio or prompt');
  await app.field('A bio to improve').fill('I write Node.js');
  await app.field('A profile prompt to answer').fill('I geek out on');
  await expect(app.button('Generate')).toBeEnabled();
  await app.field('Interests').fill('Hobbies: sea swimming, AC/DC, and chess.');
  await app.field('Interests').pressSequentially('jazz,tea');
  await app.generate();
  expect(app.requests[0]).toMatchObject({
    currentBio: 'I write Node.js',
    profilePrompt: 'I geek out on',
    interests: ['sea swimming', 'AC/DC', 'chess', 'jazz', 'tea'],
  });
});
