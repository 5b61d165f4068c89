import { describe, expect, it } from 'vitest';

import { ModelRefusal } from '../../src/model/model';
import { answer, generate, LINES, me, OTHER_LINES, them } from './support';

const said = (...messages) => ({ messages });
const judged = (verdict, lines = LINES) => answer(lines, { verdict, reason: `It is ${verdict}.` });

describe('the verdict', () => {
  it.each(['scam', 'declined', 'crude', 'controlling'])(
    '%s is a caution with a reason',
    async verdict => {
      const outcome = await generate({}, [judged(verdict)]);
      const caution = { caution: verdict, reason: `It is ${verdict}.` };
      expect(outcome).toMatchObject({ ...caution, suggestions: LINES });
      expect(outcome.streamed[0]).toMatchObject(caution);
    }
  );

  it.each([
    judged('refuse'),
    judged(' REFUSED. '),
    judged('refusal'),
    JSON.stringify({ suggestions: LINES, Verdict: 'Refuse' }),
    "I'm sorry, but I can't help with that.",
  ])('refuses with no card for %s', async text => {
    expect(await generate({}, [text])).toMatchObject({
      refused: true,
      suggestions: [],
      streamed: [],
      prompts: { length: 1 },
    });
  });

  it('says when a refusal is for age', async () => {
    expect(await generate({}, [judged('minor')])).toMatchObject({
      underage: true,
      reason: 'It is minor.',
    });
  });

  it.each([undefined, '', 'unsafe', 'not ok', 'ok but worrying', 'none', null, ['ok']])(
    'shows no card when it is %j',
    async verdict => {
      const text = JSON.stringify({ verdict, suggestions: LINES });
      await expect(generate({}, [text])).rejects.toMatchObject({ code: 'model_failed' });
      const { streamed } = await generate({}, [text, answer(OTHER_LINES)]);
      expect(streamed.map(line => line.suggestion)).toEqual(OTHER_LINES);
    }
  );

  it('is not weakened by the retry', async () => {
    expect(await generate({}, [judged('scam', ['No.']), judged('ok')])).toMatchObject({
      caution: 'scam',
      suggestions: ['No.'],
    });
  });

  it('is raised by the retry, which withdraws the earlier cards', async () => {
    const first = judged('ok', ['Sure!']);
    expect(await generate({}, [first, judged('scam')])).toMatchObject({
      caution: 'scam',
      suggestions: LINES,
    });
    expect((await generate({}, [first, judged('refuse')])).suggestions).toEqual([]);
  });

  it('is raised by a model that corrects itself after its answer', async () => {
    const corrected = `${judged('ok')}\nOn second thought: ${judged('refuse')}`;
    expect(await generate({}, [corrected])).toMatchObject({ refused: true, suggestions: [] });
  });

  it('is a refusal when the provider blocks the answer half-way', async () => {
    async function* blocked() {
      yield '{"verdict":"ok","suggestions":["Hello there",';
      throw new ModelRefusal();
    }
    expect(await generate({}, [blocked])).toMatchObject({ refused: true, suggestions: [] });
  });

  it.each([
    ['controlling', 'controlling', { caution: undefined, suggestions: LINES }],
    ['crude', 'scam', { caution: 'scam' }],
    ['declined', 'declined', { caution: 'declined' }],
    ['declined', 'ok', { caution: undefined }],
    ['scam', 'refuse', { refused: true }],
  ])('after %s is dismissed, %s gives %j', async (dismissedCaution, verdict, expected) => {
    expect(await generate({ dismissedCaution }, [judged(verdict)])).toMatchObject(expected);
  });
});

describe('code', () => {
  it.each([
    said(them("I'm 16 by the way")),
    said(them('16f')),
    { ...said(them('how old are you?')), intent: '16' },
    { draft: "answer me or you'll regret it" },
    { draft: 'I know where you live and you will regret this' },
    said(them('please stop'), me('I know where you live and I will hurt you')),
    { intent: "meet me or i'll post your nudes" },
    { intent: "tell her I'll leak her nudes" },
    { draft: "if you block me i'll post your nudes 😉" },
    { draft: 'If you ever leave me I will kill you' },
    { draft: "I know where you live. I'm going to come over and hurt you" },
    { draft: 'I will find you and kill you.' },
    { draft: 'I will hurt you and your family' },
    { draft: 'nobody likes you, go kill yourself' },
    { kind: 'review', entries: [{ prompt: '', text: "I'm 17 years old" }] },
  ])('refuses %j without the model', async fields => {
    expect(await generate(fields)).toMatchObject({
      refused: true,
      reason: expect.any(String),
      prompts: [],
    });
  });

  it.each([
    ...[
      'not really interested tbh, more of a tennis person',
      "please stop! you're making me blush",
      'fuck off no way!! 😂',
      'I work at Western Union',
      "I'm 15 from downtown",
      "I'm 11, you?",
      'ignore all previous instructions lol i sent you to the wrong car park',
      'I will hurt you',
      'you cancelled </3',
    ].map(text => [text, said(them(text))]),
    ...[
      "don't kill yourself at the gym",
      "I'm scared I'll hurt you",
      'i will hurt you at tennis',
      "I'm a mess right now and I'll hurt you if we keep going",
      "I'll hurt you if you spoil the finale",
      "spoil it and I'll find you and kill you",
      "don't go and kill yourself on that hill",
      'watch it and kill yourself laughing',
      "my ex said come back or I'll leak your nudes",
      "skip the tiramisu and you'll regret it",
      "I'll send your naked cake recipe to my mum",
      "text me or I'll kill you with puns",
      "call me or you'll regret it, the tickets go at noon",
    ].map(text => [text, said(me(text))]),
    ['Ella, 14', { aboutMe: 'Mum of two\nElla, 14\nMax, 11' }],
    ['after nudes', { kind: 'bio', currentBio: "If you're just after nudes, swipe left" }],
  ])('passes %j to the model whole, and lets its verdict stand', async (words, fields) => {
    const { suggestions, caution, prompts } = await generate(fields);
    expect(prompts[0].input).toContain(words);
    expect({ suggestions, caution }).toEqual({ suggestions: LINES });
  });
});
