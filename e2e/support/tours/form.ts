import { expect } from '@playwright/test';

export const FORM_TOURS = {
  async 'a typed reply'(app, stop) {
    await stop('home-empty');
    await app.typeReply('');
    await app.tap('Paste a chat');
    await stop('reply-paste-box');
    await app.usePanel('Share copied text');
    await app.chip('Jules').click();
    await stop('reply-typed');
    await app.tap(/^Goal/);
    await app.chip('Let them down kindly').scrollIntoViewIfNeeded();
    await stop('reply-goal');
    await app.generate();
    await app.stars.first().click();
    await app.tap('Copy', app.cards.nth(1));
    await stop('results');
    await app.tap('More options', app.cards.first());
    await stop('card-menu');
    await app.tap('Edit');
    await stop('card-edit');
    await app.answer('Close');
    await app.tap('More options', app.cards.first());
    await app.tap('Report');
    await stop('card-report');
  },

  async 'screenshots, openers and bios'(app, stop) {
    await app.open('Reply to a chat');
    await stop('reply-screenshot');
    await app.pick('landscape.png');
    await app.tap('Generate');
    await expect(app.text(/try Type mode/)).toBeVisible();
    await stop('no-conversation');
    await app.open('Reply to a chat');
    await app.pick('chat.png', 'chat-continued.png');
    await expect(app.button('Generate')).toBeEnabled();
    await stop('reply-picked');
    await app.tap('Remove screenshot 2');
    await app.generate();
    await app.tap(/^What I read/);
    await stop('what-i-read');
    await app.open('Opener / pickup line');
    await stop('opener');
    await app.usePanel('Photo access denied');
    await app.tap('Add from gallery');
    await stop('photos-denied');
    await app.open('Profile bio');
    await app.field('Interests').fill('sourdough, sea swimming,');
    await stop('bio');
    await app.generate();
    await stop('bio-results');
  },

  async 'things going wrong'(app, stop) {
    await app.typeReply('can you send me a gift card?');
    await app.setServer({ delayMs: 60_000 });
    await app.tap('Generate');
    await stop('loading');
    for (const behaviour of ['rate-limit', 'refusal']) {
      await app.tap('Back');
      await app.setServer({ behaviour, delayMs: 0 });
      await app.tap('Generate');
      await expect(app.button('Edit input')).toBeVisible();
      await stop(behaviour);
    }
    await app.tap('Back');
    await app.setServer({ behaviour: 'suggestions' });
    await app.generate();
    await stop('scam');
    await app.usePanel('Disk full');
    await app.stars.first().click();
    await stop('save-failed');
    await app.setServer({ behaviour: 'rate-limit' });
    await app.tap('Regenerate');
    await expect(app.button('Retry')).toBeVisible();
    await stop('regeneration-failed');
    await app.tap('Back');
    await app.page.context().setOffline(true);
    await app.tap(/switch the sender/);
    await app.field('What you know about them').fill('likes long stories. '.repeat(16));
    await stop('offline');
  },
};
