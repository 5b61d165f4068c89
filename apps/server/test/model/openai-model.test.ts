import { afterEach, describe, expect, it, vi } from 'vitest';

import { createOpenAiModel } from '../../src/model/openai-model';
import { says, sendChunk, startUpstream } from './mock-upstream';

const PROMPT = {
  instructions: 'rules',
  examples: [{ input: 'question', answer: 'answer' }],
  images: [],
  input: 'chat',
  schema: { type: 'object' },
  maxTokens: 300,
};

async function call(options = {}, prompt = PROMPT, answer = says('héllo 👋 there')) {
  const { baseUrl, calls } = await startUpstream(answer);
  const model = createOpenAiModel({ baseUrl, name: 'small', ...options });
  let text = '';
  for await (const piece of model.stream(prompt, new AbortController().signal)) text += piece;
  return { text, ...calls[0] };
}

afterEach(() => vi.unstubAllEnvs());

describe('the OpenAI-compatible adapter', () => {
  it('streams a strict, unstored completion with the fixed text first', async () => {
    const { text, url, body, headers } = await call({ apiKey: 'key' });
    expect(text).toBe('héllo 👋 there');
    expect(url).toBe('/v1/chat/completions');
    expect(headers.authorization).toBe('Bearer key');
    expect(body).toEqual({
      model: 'small',
      stream: true,
      store: false,
      temperature: expect.any(Number),
      max_tokens: 300,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: PROMPT.schema },
      },
      messages: [
        { role: 'system', content: 'rules' },
        { role: 'user', content: 'question' },
        { role: 'assistant', content: 'answer' },
        { role: 'user', content: 'chat' },
      ],
    });
  });

  it('sends images as JPEG data URLs', async () => {
    const { body } = await call({}, { ...PROMPT, images: [Buffer.from('abc')] });
    expect(body.messages.at(-1).content).toEqual([
      { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,YWJj' } },
      { type: 'text', text: 'chat' },
    ]);
  });

  it('lets the operator drop, rename and add fields, but not turn streaming off', async () => {
    const { body } = await call({
      temperature: null,
      maxTokensField: 'max_completion_tokens',
      extraBody: { reasoning_effort: 'none', stream: false, store: null },
    });
    expect(body).toMatchObject({
      max_completion_tokens: 300,
      reasoning_effort: 'none',
      stream: true,
    });
    for (const field of ['temperature', 'max_tokens', 'store'])
      expect(body).not.toHaveProperty(field);

    const unlimited = await call({ temperature: 0, maxTokensField: 'none' });
    expect(unlimited.body.temperature).toBe(0);
    expect(Object.keys(unlimited.body).join()).not.toMatch(/max_|none/);
  });

  it('takes nothing from OPENAI_* variables, and sends no key when it has none', async () => {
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

  it('reads content alone, past thinking and usage chunks', async () => {
    const { text } = await call({}, PROMPT, response => {
      sendChunk(response, { reasoning_content: 'hmm' });
      sendChunk(response, { content: 'done' }, 'stop');
      response.end('data: {"usage":{}}\n\ndata: [DONE]\n\n');
    });
    expect(text).toBe('done');
  });
});
