import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { readLabels } from '../../../../evals/screenshots/labels';
import { scoreReading } from '../../../../evals/screenshots/score';
import { asUploaded } from '../../../../evals/screenshots/upload';
import { sourceWorker } from '../../dev/source-worker';
import { createScreenshotReader } from '../../src/screenshots';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const OTHER_SCRIPT = 'other-script.png';
const SAMPLES = join(import.meta.dirname, '../../../mobile/dev/samples');

const reader = createScreenshotReader({ kind: 'ocr', worker: sourceWorker });
afterAll(() => reader.close());

const read = (images, subject = 'chat') =>
  reader.read(images, subject, new AbortController().signal);
const sample = file => asUploaded(join(SAMPLES, file));
const sampleLabels = await readLabels(SAMPLES);

describe.each([
  ['fixture', FIXTURES, (await readLabels(FIXTURES)).filter(({ file }) => file !== OTHER_SCRIPT)],
  ['sample', SAMPLES, sampleLabels],
])('a %s', (_, folder, labels) => {
  it.each(labels)('$file gives its messages and nothing else', async label => {
    const { messages = [] } = await read(await asUploaded(join(folder, label.file)));
    const score = scoreReading(label, messages);
    expect(score).toMatchObject({
      rightVerdict: true,
      missed: [],
      extra: [],
      rightSender: score.expected,
    });
  });
});

it('joins overlapping screenshots without repeating a message', async () => {
  const labelled = sampleLabels
    .slice(0, 2)
    .flatMap(label => label.messages.map(({ text }) => text));
  const { messages } = await read([
    ...(await sample('chat.png')),
    ...(await sample('chat-continued.png')),
  ]);
  expect(messages.length).toBeLessThan(labelled.length);
  expect(messages.map(({ text }) => text)).toEqual([...new Set(labelled)]);
});

it('passes on nothing from a script that it has no model for', async () => {
  expect(await read(await asUploaded(join(FIXTURES, OTHER_SCRIPT)))).toEqual({ found: 'nothing' });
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
