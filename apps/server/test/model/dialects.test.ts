import { LIMITS } from '@wingline/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { times } from '../support/client';
import { IMITATIONS } from './imitations';
import { ANSWER, fails, imagesIn, inTurn, says, startUpstream } from './mock-upstream';

const start = (name, options) =>
  startUpstream({ onCall: IMITATIONS[name], onProbe: IMITATIONS[name], ...options });

function fieldsOf({ body: { model, messages, stream, response_format, ...fields } }) {
  return { ...fields, format: response_format?.type };
}

const BEST = {
  max_tokens: 300,
  reasoning_effort: 'none',
  store: false,
  format: 'json_schema',
  temperature: 0.8,
};
const WITH_ROOM = 300 + 4096;
const LEARNED = {
  OpenAI: { reasoning_effort: undefined },
  'OpenAI, reasoning': {
    max_tokens: undefined,
    max_completion_tokens: WITH_ROOM,
    reasoning_effort: 'minimal',
    temperature: undefined,
  },
  Gemini: { max_tokens: WITH_ROOM, reasoning_effort: 'minimal', store: undefined },
  Mistral: { max_tokens: WITH_ROOM, reasoning_effort: undefined, store: undefined },
  Anthropic: { temperature: undefined },
  DeepSeek: {
    max_tokens: WITH_ROOM,
    reasoning_effort: 'minimal',
    format: 'json_object',
    thinking: { type: 'disabled' },
  },
  Groq: { max_tokens: WITH_ROOM, reasoning_effort: 'low', format: 'json_object' },
  OpenRouter: { reasoning: { enabled: false } },
  Ollama: {},
  'llama.cpp': { chat_template_kwargs: { enable_thinking: false } },
};

describe.each(Object.keys(IMITATIONS))('an imitation of %s', name => {
  it('accepts the first request, which holds every field that it takes', async () => {
    const { ask, calls } = await start(name);

    expect(await ask({ instructions: 'Be kind.' })).toBe(ANSWER);
    expect(calls.map(fieldsOf)).toEqual([{ ...BEST, ...LEARNED[name] }]);
  });

  it('answers while the probe is failing, unstored if it can be', async () => {
    const { ask, calls } = await start(name, { onProbe: fails(503, 'Overloaded') });

    expect(await ask()).toBe(ANSWER);
    expect(calls.at(-1).body.store).toBe({ ...BEST, ...LEARNED[name] }.store);
  });
});

describe('the probe', () => {
  it('runs once, for first requests that come together and for later ones', async () => {
    const { ask, probes } = await startUpstream();
    await times(20, () => ask());
    await ask();

    expect(probes).toHaveLength(1);
  });

  it.each([400, 401, 404, 429, 500, 503])('remembers nothing of a spell of %i', async status => {
    const upstream = await start('Anthropic', { onProbe: fails(status, 'No store today.') });
    await expect(upstream.model.learnDialect()).rejects.toThrow();
    upstream.onProbe = IMITATIONS.Anthropic;
    await upstream.ask();

    expect(upstream.calls.map(fieldsOf)).toEqual([{ ...BEST, ...LEARNED.Anthropic }]);
  });

  it('remembers nothing when the server starts to reject everything halfway', async () => {
    const onProbe = inTurn(fails(400, 'No.'), says('{}'), fails(400, 'Out of credit.'));

    await expect((await startUpstream({ onProbe })).model.learnDialect()).rejects.toThrow();
  });

  it('drops a field on which the server crashes', async () => {
    const onProbe = inTurn(...Array(3).fill(fails(500, 'Unsupported param: store')), says('{}'));
    const { ask, calls } = await startUpstream({ onProbe });
    await ask();

    expect(calls.map(fieldsOf)).toEqual([{ ...BEST, store: undefined }]);
  });

  it('is not repeated for every request while it fails', async () => {
    const { ask, probes } = await startUpstream({ onProbe: fails(401, 'No.') });
    for (let sent = 0; sent < 40; sent += 1) await ask();

    expect(probes.length).toBeLessThan(10);
  });

  it('waits out a rate limit', async () => {
    const { model } = await startUpstream({
      onProbe: inTurn(fails(429, 'Slow down.'), says('{}')),
    });

    expect((await model.learnDialect()).fields).toHaveLength(5);
  });

  it('does not keep a user waiting while it hangs, nor end when one leaves', async () => {
    const waiting = [];
    const { ask, model, probes } = await start('Gemini', { onProbe: each => waiting.push(each) });
    const client = new AbortController();
    const left = ask({}, client.signal).catch(error => error);
    client.abort();

    expect(await left).toBe(client.signal.reason);
    expect(await ask()).toBe(ANSWER);
    waiting.forEach(says('{}'));
    await model.learnDialect();
    expect(probes).toHaveLength(1);
  });

  it.each([
    ['a rejection', fails(400, 'Unknown name "store".')],
    ['a complaint about images', fails(400, 'Too many images.')],
    ['a long thought', says('<think>hm', 'length')],
  ])('learns nothing from %s that a user provokes', async (_, fault) => {
    const upstream = await startUpstream();
    const images = [Buffer.from('one'), Buffer.from('two')];
    await upstream.ask({ images });
    upstream.onCall = fault;
    await expect(upstream.ask({ images })).rejects.toThrow();
    upstream.onCall = says(ANSWER);
    await upstream.ask({ images });

    expect(upstream.calls.at(-1).body).toEqual(upstream.calls[0].body);
  });

  it('leaves a field out of the one prompt that it does not suit, unless it is store', async () => {
    const tooLarge = fails(400, "'max_tokens' is too large for this prompt.");
    const onCall = inTurn(tooLarge, says(ANSWER), fails(400, 'Cannot store this.'));
    const { ask, calls } = await startUpstream({ onCall });

    expect(await ask()).toBe(ANSWER);
    await expect(ask()).rejects.toThrow();
    expect(calls.map(fieldsOf)).toEqual([BEST, { ...BEST, max_tokens: undefined }, BEST]);
  });

  it('never drops what the operator has set', async () => {
    const { ask, calls } = await start('Anthropic', { temperature: 0.5 });

    await expect(ask()).rejects.toHaveProperty(
      'details.hint',
      expect.stringContaining('MODEL_TEMPERATURE')
    );
    expect(new Set(calls.map(call => call.body.temperature))).toEqual(new Set([0.5]));
  });
});

describe('a server that caps images', () => {
  const SHADE = 20;
  const drawPage = page => {
    const background = { r: page * SHADE, g: page * SHADE, b: page * SHADE };
    const create = { width: 64, height: 128, channels: 3, background };
    return sharp({ create }).jpeg().toBuffer();
  };

  async function readPages(sheet) {
    const { data, info } = await sharp(sheet)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pages = [];
    for (let y = 64; y < info.height; y += 128 + 16) {
      for (let x = 32; x < info.width; x += 64 + 16) pages.push(data[y * info.width + x] / SHADE);
    }
    return pages.map(Math.round);
  }

  it.each([
    ['Mistral', 8],
    ['Groq', 5],
    ['Ollama', 1],
  ])('such as %s gets every screenshot, in order, in %i', async (name, most) => {
    const { ask, calls } = await start(name);
    const images = await times(LIMITS.imagePieces, drawPage);
    expect([await ask({ images }), await ask({ images })]).toEqual([ANSWER, ANSWER]);

    const sent = calls.map(({ body }) => imagesIn(body));
    expect(sent.map(sheets => sheets.length)).toEqual([images.length, most, most]);
    expect((await Promise.all(sent[1].map(readPages))).flat()).toEqual([...images.keys()]);
    expect(calls[1].body.messages.at(-1).content.at(-1).text).toMatch(/left to right.*chat$/s);
  });
});

it.each([
  ['Ollama', { type: 'array', minItems: 3, maxItems: 3 }],
  ['Anthropic', { type: 'array' }],
])('gives an imitation of %s a list’s length only if it takes one', async (name, sent) => {
  const { ask, calls } = await start(name);

  await ask({ schema: { type: 'array', minItems: 3, maxItems: 3 } });
  expect(calls.map(({ body }) => body.response_format.json_schema.schema)).toEqual([sent]);
});
