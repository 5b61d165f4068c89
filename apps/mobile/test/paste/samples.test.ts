import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { samplesIn } from '../../../../evals/paste/samples';
import { readPaste, readPlainLines } from '../../src/paste';

const fixture = name => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

test.each(Object.entries(JSON.parse(fixture('expected.json'))))(
  'reads %s',
  async (name, messages) => {
    expect(await readPaste(fixture(name))).toMatchObject({
      messages,
      namesAreGuessed: name === 'names-only.txt',
    });
  }
);

test.each(samplesIn('tuning'))('reads $title', async ({ paste, messages, heading }) => {
  expect(await readPaste(paste)).toMatchObject({ messages, heading });
});

test.each([
  [
    'hinge-screen-text.txt',
    'Nadia',
    "9:41|Nadia|Chat|Profile|Sun, Jan 3 7:02 PM|You liked Nadia's photo.|Sent|Double tap to like a message|Send a message",
  ],
  ['imessage-screen-text.txt', null, 'iMessage|Today 7:02 PM|Delivered'],
  ['imessage-exporter.txt', null, 'Tapbacks:|Loved by Nadia'],
  ['line.txt', null, '2027/01/04(Mon)|2027/01/05(Tue)'],
  ['whatsapp-ios-crlf.txt', null, '[04.01.27, 18:10:02] Alex: image omitted'],
])('says what it left out of %s', async (name, heading, lines) => {
  expect(await readPaste(fixture(name))).toMatchObject({ heading, leftOut: lines.split('|') });
});

test('plain lines undo every guess', () => {
  expect(readPlainLines('Today 7:02 PM\r\n\r\n Me: hi \nDelivered')).toEqual({
    messages: ['Today 7:02 PM', 'Me: hi', 'Delivered'].map(text => ({ speaker: null, text })),
    leftOut: [],
    heading: null,
    namesAreGuessed: false,
  });
});

test.each(['Paris: lovely\nRome: hot', 'Paris\nso lovely\nRome\ntoo hot\nParis\nit is then'])(
  'the names guessed in %j can be refused',
  async paste => {
    expect((await readPaste(paste)).namesAreGuessed).toBe(true);
    expect(await readPaste(paste, { names: false })).toEqual(readPlainLines(paste));
  }
);

test.each(['telegram.txt', 'hinge-screen-text.txt'])(
  'refusing names changes nothing in %s',
  async name => {
    expect(await readPaste(fixture(name), { names: false })).toEqual(
      await readPaste(fixture(name))
    );
  }
);
