const AWKWARD_CHAT = [
  'Them: هل تحب القهوة العربية أم الشاي بالنعناع؟',
  `Me: ${'ha'.repeat(40)} 👩‍👩‍👧‍👦🏳️‍🌈`,
  `Them: ${'I once missed a flight because of a very good sandwich. '.repeat(3)}`,
].join('\n');

export const HISTORY_TOURS = {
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
};
