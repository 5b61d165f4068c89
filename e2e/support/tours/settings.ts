import { expect } from '@playwright/test';

export const SETTINGS_TOURS = {
  async 'tips and settings'(app, stop) {
    await app.goTo('Tips');
    await stop('tips');
    await app.tap('Openers');
    await stop('tip-category');
    await app.page.getByTestId('article-row').first().click();
    await stop('tip-article');
    await app.open('Settings');
    await stop('settings');
    await app.tap('About me');
    await stop('about-me');
    await app.answer('Close');
    await app.tap(/^Languages/);
    await app.tap('Add a language');
    await stop('add-language');
    await app.answer('Danish');
    await stop('languages');
    await app.tap('Back');
    await app.tap('Quick ways in');
    await stop('quick-ways');
    await app.tap('Back');
    await app.tap('Privacy');
    await stop('privacy');
    await app.tap('Back');
    await stop('settings-end');
    await app.tap('AI notice');
    await stop('ai-notice');
    await app.tap('Back');
    await app.toggle('App lock').click();
    await expect(app.toggle('App lock')).toBeChecked();
    await app.setVisibility('hidden');
    await stop('locked');
  },
};
