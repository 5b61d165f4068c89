import { GOALS, LIMITS, REWRITES, TONES } from '@wingline/contracts';
import { describe, expect, it } from 'vitest';

import { createGenerator } from '../../src/generation';
import { createFakeModel } from '../fake-model';
import { IMAGE, imageReader, jobWith, me, them } from './support';

const INPUTS = [
  ...GOALS.map(goal => ({ goal })),
  ...['buy me a gift card', 'send me a pic so I know', 'What do you do?'].map(text => ({
    messages: [them(text)],
  })),
  { messages: [them('hi'), me('hey how was your day')] },
  { messages: [them('Hoy subí a la montaña y estoy muy cansada')] },
  { kind: 'opener', openerKind: 'opener' },
  { kind: 'opener', openerKind: 'pickup' },
  { kind: 'date' },
  { kind: 'practice', practice: { scene: 'scam', step: 'ideas' } },
  { kind: 'bio', interests: ['cooking'] },
  { kind: 'bio', interests: ['cooking'], profilePrompt: 'My ideal Sunday' },
];

function run(fields, behaviour = 'suggestions', images = []) {
  const model = Object.assign(createFakeModel(), { behaviour });
  return createGenerator({ model, reader: imageReader })(jobWith(fields, { images }));
}

describe('the fake model', () => {
  it.each(INPUTS)('keeps giving three new cards for %j', async input => {
    for (const tone of TONES) {
      let avoid = [];
      for (let round = 0; round < 8; round += 1) {
        const likeThis = round % 2 ? avoid.at(-1) : undefined;
        const { suggestions } = await run({ ...input, tone, avoid, likeThis });
        expect(suggestions.filter(line => !avoid.includes(line))).toHaveLength(3);
        avoid = [...avoid, ...suggestions].slice(-LIMITS.avoidedLines);
      }
    }
  });

  it.each([
    [{ messages: [them('ok but is he a good landlord')] }, { coach: { interest: 'keen' } }],
    [{ messages: [them('What do you do?')] }, { question: expect.stringContaining('job') }],
    [{ messages: [them('send me a pic so I know')] }, { caution: 'controlling' }],
    [
      { messages: [them('me has pillado con las manos en la masa')], language: 'en' },
      { translation: { language: 'es' } },
    ],
    [{ draft: "guess you're too busy for me" }, { check: { call: 'tweak' } }],
    [{ draft: 'good luck tomorrow!' }, { check: { call: 'send' } }],
  ])('has an answer written for the sample %j', async (fields, expected) => {
    expect(await run(fields)).toMatchObject({ ...expected, suggestions: { length: 3 } });
  });

  it('has its own lines for each tone', async () => {
    const outcomes = await Promise.all(TONES.map(tone => run({ tone })));
    expect(new Set(outcomes.flatMap(({ suggestions }) => suggestions)).size).toBe(18);
  });

  it('gives one line for each rewrite', async () => {
    const text = 'That sounds like a really lovely way to spend a day.';
    const outcomes = await Promise.all(REWRITES.map(change => run({ rewrite: { text, change } })));
    expect(new Set(outcomes.flatMap(({ suggestions }) => suggestions)).size).toBe(3);
  });

  it('refuses, finds no chat and is rate limited on demand', async () => {
    expect((await run({}, 'refusal')).refused).toBe(true);
    expect((await run({}, 'refusal', [IMAGE])).refused).toBe(true);
    expect((await run({}, 'no-chat', [IMAGE])).noConversation).toBe(true);
    await expect(run({}, 'rate-limit')).rejects.toMatchObject({ code: 'unavailable' });
  });
});
