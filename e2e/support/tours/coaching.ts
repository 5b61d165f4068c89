import { expect } from '@playwright/test';

import { sample } from '../app';

export const COACHING_TOURS = {
  async 'practice and my profile'(app, stop) {
    await app.goTo('Tips');
    await app.tap('Practice');
    await stop('scenes');
    await app.tap(/^One-word answers/);
    await stop('practice-intro');
    await app.tap('Start');
    for (const line of ['do anything fun?', 'brave. what colour, and how much ended up on you']) {
      await app.field('Your reply').fill(line);
      await app.tap('Send');
      await expect(app.button('Stuck')).toBeEnabled();
    }
    await stop('practice');
    await app.tap('Stuck');
    await expect(app.button('Stuck')).toBeEnabled();
    await stop('practice-stuck');
    await app.tap('Finish');
    await expect(app.button('Try it again')).toBeVisible();
    await stop('practice-feedback');
    await app.open('Profile bio');
    await app.tap('My profile');
    await stop('profile-empty');
    await app.tap('Start from five questions');
    await stop('profile-questions');
    await app.answer('Close');
    await app.chooseFiles('Review from screenshots', sample('profile.png'));
    await expect(app.cards).toHaveCount(3);
    await stop('profile');
    await app.button('Paste my profile').scrollIntoViewIfNeeded();
    await stop('profile-end');
    await app.tap(/^Edit I geek out/);
    await stop('profile-entry');
  },
};
