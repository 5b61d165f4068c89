import { readFileSync } from 'node:fs';

import { sample } from './app';

const labels = JSON.parse(readFileSync(sample('labels.json'), 'utf8'));

export const messagesIn = file => labels.find(label => label.file === file).messages;

/** The editable rows on screen, as messages. */
export async function rowsShown(app) {
  while (await app.button(/earlier messages?$/).isVisible()) await app.tap(/earlier messages?$/);
  const senders = await app.button(/switch the sender/).allInnerTexts();
  const texts = await app.field(/^Message \d+$/).evaluateAll(rows => rows.map(row => row.value));
  return texts.map((text, index) => ({
    sender: senders[index].startsWith('Me') ? 'me' : 'them',
    text,
  }));
}

export const them = text => ({ sender: 'them', text });
export const me = text => ({ sender: 'me', text });

/** What a reader finds in two screenshots of different people. */
export const SAMS_CHAT = {
  match: { name: 'Sam', app: 'Hinge', facts: ['Plays drums'] },
  messages: [
    them('our band is playing the Lexington on Friday'),
    me('I will bring earplugs and a banner'),
    them('so how was the gig, honestly?'),
  ],
};
export const NOORS_CHAT = {
  match: { name: 'Noor', app: 'Bumble' },
  messages: [them('my sourdough starter exploded overnight')],
};

/** Picks a screenshot with the Screenshot button, without waiting for the answer. */
export const sendScreenshot = app => app.chooseFiles('Screenshot', sample('chat.png'));
