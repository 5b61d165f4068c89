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
