import { SAMPLE_DRAFTS } from '../../../apps/mobile/dev/samples/chats.mjs';

export const RESULTS_TOURS = {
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
};
