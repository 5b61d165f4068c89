import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { InlineThinkingFilter } from '../../src/model/inline-thinking';
import { createOpenAiModel } from '../../src/model/openai-model';
import { ANSWER, inTurn, PROMPT, says, sendChunk, startUpstream } from './mock-upstream';

async function call(options, prompt) {
  const { ask, calls } = await startUpstream(options);
  return { text: await ask(prompt), ...calls[0] };
}

afterEach(() => vi.unstubAllEnvs());

describe('a request', () => {
  it('is a strict, unstored stream with the fixed text first', async () => {
    const { text, url, body, headers } = await call({ apiKey: 'key' });

    expect(text).toBe(ANSWER);
    expect(url).toBe('/v1/chat/completions');
    expect(headers.authorization).toBe('Bearer key');
    expect(body).toEqual({
      model: 'small',
      stream: true,
      store: false,
      temperature: 0.8,
      max_tokens: 300,
      reasoning_effort: 'none',
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: PROMPT.schema },
      },
      messages: [
        { role: 'system', content: PROMPT.instructions },
        { role: 'user', content: 'chat' },
      ],
    });
  });

  it('carries images as JPEG data URLs', async () => {
    const { body } = await call({}, { images: [Buffer.from('abc')] });

    expect(body.messages.at(-1).content).toEqual([
      { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,YWJj' } },
      { type: 'text', text: 'chat' },
    ]);
  });

  it('lets the operator drop, rename and add fields, but not turn streaming off', async () => {
    const { body } = await call({
      temperature: null,
      maxTokensField: 'max_completion_tokens',
      extraBody: { thinking: { type: 'enabled' }, stream: false, store: null },
    });
    expect(body).toMatchObject({
      max_completion_tokens: 300,
      thinking: { type: 'enabled' },
      stream: true,
    });
    for (const field of ['temperature', 'max_tokens', 'store', 'reasoning_effort']) {
      expect(body).not.toHaveProperty(field);
    }

    const unlimited = await call({ temperature: 0, maxTokensField: 'none' });
    expect(unlimited.body.temperature).toBe(0);
    expect(Object.keys(unlimited.body).join()).not.toMatch(/max_|none/);
  });

  it('takes nothing from OPENAI_* variables, and has no key when none is set', async () => {
    for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
      vi.stubEnv(`OPENAI_${name}`, 'from-the-environment');
    }
    const { headers } = await call();

    expect(headers).not.toHaveProperty('authorization');
    expect(JSON.stringify(headers)).not.toContain('from-the-environment');
  });

  it('has no default address', () => {
    expect(() => createOpenAiModel({ baseUrl: '', name: 'small' })).toThrow('base URL');
  });
});

describe('thinking', () => {
  it('is left out, as are usage chunks and a missing last blank line', async () => {
    const onCall = response => {
      sendChunk(response, { reasoning_content: '{hm' });
      sendChunk(response, { content: ANSWER });
      response.end('data: {"usage":{}}\r\n\r\ndata: {"choices":[{"finish_reason":"stop"}]}');
    };

    expect((await call({ onCall })).text).toBe(ANSWER);
  });

  it.each([
    [`<think>maybe {"verdict":"ok"}</think>\n${ANSWER}`, ANSWER],
    [`\n[THINK]a[/THINK] <thought>{b}</thought>${ANSWER}`, ANSWER],
    [`maybe {"verdict":"ok"}? No.</think>\n\`\`\`${ANSWER}`, `\`\`\`${ANSWER}`],
    [`<thinking>hm</thinking>Here: ${ANSWER}`, `Here: ${ANSWER}`],
    [`Sure [as asked]: ${ANSWER}`, `Sure [as asked]: ${ANSWER}`],
    ['{"say":"what is </think>?"}', '{"say":"what is </think>?"}'],
    ['<think>maybe {"verdict":"ok"}', ''],
  ])('is cut from %j wherever the pieces split', (written, answer) => {
    const splits = fc.array(fc.nat(written.length)).map(cuts => [0, ...cuts.sort((a, b) => a - b)]);
    const keepsTheAnswer = cuts => {
      const filter = new InlineThinkingFilter();
      const kept = cuts.map((cut, index) => filter.push(written.slice(cut, cuts[index + 1])));
      expect(kept.join('') + filter.finish()).toBe(answer);
    };

    fc.assert(fc.property(splits, keepsTheAnswer), { seed: 1 });
  });

  it('is not suspected of one line that introduces the answer', () => {
    const filter = new InlineThinkingFilter();
    expect(['Here you', ' go:\n', '{"a'].map(piece => filter.push(piece)).join('')).toBe(
      'Here you go:\n{"a'
    );
  });

  it.each(['', '<think>hm', 'Perhaps {"verdict":"ok"} or'])(
    'that the probe did not see, and that fills the cap with %j, is given room',
    async thought => {
      const onCall = inTurn(says(thought, 'length'), says(`<think>hm</think>${ANSWER}`));
      const { ask, calls } = await startUpstream({ onCall });

      expect(await ask()).toBe(ANSWER);
      expect(calls.map(({ body }) => body.max_tokens)).toEqual([300, 4396]);
    }
  );
});
