import { expect } from '@playwright/test';

import { SAMPLE_DRAFTS } from '../../apps/mobile/dev/samples/chats.mjs';
import { sample } from './app';

const AWKWARD_CHAT = [
  'Them: هل تحب القهوة العربية أم الشاي بالنعناع؟',
  `Me: ${'ha'.repeat(40)} 👩‍👩‍👧‍👦🏳️‍🌈`,
  `Them: ${'I once missed a flight because of a very good sandwich. '.repeat(3)}`,
].join('\n');

/** Walks through every screen and state, calling `stop` with the name of each. */
export const TOURS = {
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

  async 'history and matches'(app, stop) {
    await app.goTo('History');
    await stop('history-empty');
    await app.open('Opener / pickup line');
    await app.generate();
    await app.typeReply('');
    await app.paste(AWKWARD_CHAT);
    await app.tap(/^Who is this/);
    await stop('new-match');
    await app.answer('Close');
    await app.createMatch('Maximiliana Wolfeschlegelstein', 'Climbs on Tuesdays');
    await app.tap(/^For Maxi/);
    await stop('pick-match');
    await app.answer('Close');
    await app.generate();
    await app.stars.first().click();
    await app.markSent(0);
    await app.goTo('Home');
    await stop('home');
    await app.goTo('History');
    await stop('history');
    await app.swipe(app.sessions.first());
    await stop('delete-session');
    await app.answer('Cancel');
    await app.tap('Filters');
    await stop('filters');
    await app.answer('Close');
    await app.chip('Bios').click();
    await stop('no-results');
    await app.chip('Favourites').click();
    await stop('favourites');
    await app.sessions.click();
    await stop('session');
    await app.tap('Rename');
    await stop('rename');
    await app.answer('Close');
    await app.tap('Continue this chat');
    await stop('continue');
    await app.openMatch('Maximiliana');
    await stop('match-long-name');
    await app.tap('More options');
    await stop('match-menu');
    await app.tap('Delete match');
    await stop('delete-match');
  },

  async 'the states of Results'(app, stop) {
    await app.screenshot('chat.png');
    await stop('results-screenshot');
    await app.generate('Regenerate');
    await app.button('Undo').scrollIntoViewIfNeeded();
    await stop('results-end');
    await app.tap('Next');
    await stop('next');
    await app.answer('Close');
    await app.replyTo('Maya');
    await app.group('Is this the same Maya?').scrollIntoViewIfNeeded();
    await stop('same-name');
    await app.replyTo('Tom');
    await stop('question');
    await app.field('Your answer').fill('furniture restorer');
    await app.page.getByRole('checkbox', { name: /Remember/ }).click();
    await stop('question-answered');
    await app.replyTo('Rob');
    await stop('warning');
    await app.replyTo('Lucía');
    await stop('translation');
    await app.replyTo('Sam');
    await app.field('What you want to say').fill(SAMPLE_DRAFTS[0]);
    await stop('own-words');
    await app.generate('Check my message');
    await stop('check');
  },

  async 'matches and dates'(app, stop) {
    await app.page.clock.install({ time: '2027-03-01T12:00' });
    await app.page.reload();
    await app.goTo('Matches');
    await stop('matches-empty');
    await app.replyTo('Sam');
    await app.page.clock.setSystemTime('2027-03-05T12:00');
    await app.page.reload();
    await app.replyTo('Tom');
    await app.tap('Copy', app.cards.last());
    await app.goTo('Home');
    await app.screenshot('chat.png');
    await app.openMatch('Maya');
    await app.tap('Plan a date');
    await app.field('Place').fill('The dumpling place on Mill Lane');
    await stop('plan-date');
    await app.answer('Save');
    await stop('match');
    await app.tap('Things to ask');
    await expect(app.cards).toHaveCount(3);
    await stop('things-to-ask');
    await app.answer('Close');
    await app.tap('Edit the chat');
    await stop('edit-chat');
    await app.goTo('Matches');
    await stop('matches');
    await app.openMatch('Sam');
    await stop('long-wait');
    await app.goTo('Home');
    await stop('home-date');
    await app.page.clock.setSystemTime('2027-03-06T12:00');
    await app.page.reload();
    await expect(app.group('How did it go with Maya?')).toBeVisible();
    await stop('after-date');
    await app.copy("[09/03, 18:02] Kim: i'm 16 btw\n[09/03, 18:03] Kim: <Media omitted>");
    await app.tap('Paste');
    await app.chip('Neither').click();
    await stop('paste-left-out');
    await app.tap('Generate');
    await expect(app.button('Open Kim')).toBeVisible();
    await stop('underage');
    await app.tap('Open Kim');
    await stop('age-mark');
  },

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
