import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { readLabels } from '../../../../evals/screenshots/labels';
import { scoreReading } from '../../../../evals/screenshots/score';
import { asUploaded } from '../../../../evals/screenshots/upload';
import { sourceWorker } from '../../dev/source-worker';
import { createScreenshotReader } from '../../src/screenshots';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const DOUBTFUL = 'doubtful-text.png';
const SAMPLES = join(import.meta.dirname, '../../../mobile/dev/samples');

const reader = createScreenshotReader({ kind: 'ocr', worker: sourceWorker });
afterAll(() => reader.close());

const read = (images, subject = 'chat') =>
  reader.read(images, subject, new AbortController().signal);
const fixture = file => asUploaded(join(FIXTURES, file));
const sample = file => asUploaded(join(SAMPLES, file));
const sampleLabels = await readLabels(SAMPLES);

describe.each([
  ['fixture', FIXTURES, (await readLabels(FIXTURES)).filter(({ file }) => file !== DOUBTFUL)],
  ['sample', SAMPLES, sampleLabels],
])('a %s', (_, folder, labels) => {
  it.each(labels)('$file gives its messages and nothing else', async label => {
    const reading = await read(await asUploaded(join(folder, label.file)));
    const score = scoreReading(label, { messages: [], ...reading });
    expect(score).toMatchObject({
      rightOnChatOrNot: true,
      missed: [],
      falseRows: [],
      wrongName: undefined,
      rightName: label.name ? true : undefined,
      rightPlaceholders: score.placeholders,
      rightSender: score.expected,
    });
  });
});

it.each([
  ['oldest', 'chat.png', 'chat-continued.png'],
  ['newest', 'chat-continued.png', 'chat.png'],
])('joins overlapping screenshots picked %s first', async (_, first, second) => {
  const labelled = sampleLabels
    .slice(0, 2)
    .flatMap(label => label.messages.map(({ text }) => text));
  const { messages } = await read([...(await sample(first)), ...(await sample(second))]);
  expect(messages.length).toBeLessThan(labelled.length);
  expect(messages.map(({ text }) => text)).toEqual([...new Set(labelled)]);
});

it.each(['other-script.png', 'other-script-look-alikes.png', 'other-script-short.png'])(
  'gives the cause and no junk for %s',
  async file => {
    expect(await read(await fixture(file))).toEqual({ found: 'nothing', unreadScript: true });
  }
);

it('ends on a message that it can hardly read, and marks it', async () => {
  const { messages } = await read(await fixture(DOUBTFUL));
  expect(messages.slice(-2)).toStrictEqual([
    { sender: 'them', text: 'Sure, I would love to come' },
    { sender: 'them', text: expect.stringContaining('NOT!!'), doubtful: true },
  ]);
});

it('keeps the name and the lone age of a profile', async () => {
  const { name, text } = await read(await fixture('profile-age-chip.png'), 'profile');
  expect(name).toBe('Leonie');
  expect(text.split('\n')).toEqual(expect.arrayContaining(['27', 'Woman', 'Landscape architect']));
});

it('keeps accents', async () => {
  const { messages } = await read(await asUploaded(join(FIXTURES, 'imessage-accents.png')));
  expect(messages).toContainEqual({ sender: 'me', text: '¿Te apetece un café mañana?' });
});

it('reads a profile without its status bar', async () => {
  const { text } = await read(await sample('profile.png'), 'profile');
  expect(text).toMatch(/^Maya, 29\n/);
  expect(text).toContain('Nurse by day, very average potter by night.');
  expect(text).toContain('Hiking\nPottery\nLive music');
});

it('finds no profile in a landscape', async () => {
  expect(await read(await sample('landscape.png'), 'profile')).toEqual({ found: 'nothing' });
});

it.each([
  ['one pixel', { width: 1, height: 1, channels: 3, background: 'white' }],
  ['a sliver', { width: 2, height: 3000, channels: 3, background: 'black' }],
  ['a transparent image', { width: 300, height: 600, channels: 4, background: '#0000' }],
  [
    'grey noise',
    { width: 600, height: 600, channels: 1, noise: { type: 'gaussian', mean: 128, sigma: 40 } },
  ],
])('finds nothing in %s', async (_, create) => {
  expect(await read([await sharp({ create }).png().toBuffer()])).toEqual({ found: 'nothing' });
});
