import { inspect } from 'node:util';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { createGenerator } from '../../src/generation';
import { DEFAULT_DEADLINE_MS } from '../../src/generation/deadline';
import { createOpenAiModel } from '../../src/model/openai-model';
import { answer, IMAGE, imageReader, jobWith, LINES, OTHER_LINES } from '../generation/support';
import { fails, says, sendChunk, startUpstream } from './mock-upstream';

const SECRET = 'upstream-secret';
const HALF = `{"verdict":"ok","suggestions":["${LINES[0]}","Which tra`;

const hangs = () => {};
const resets = response => response.socket.resetAndDestroy();
const stalls = response => sendChunk(response, { content: HALF });

async function start(answers, job = {}) {
  const { baseUrl, calls } = await startUpstream(...answers);
  const model = createOpenAiModel({ baseUrl, name: 'small' });
  const streamed = [];
  const onSuggestion = line => streamed.push(line.suggestion);
  const timers = vi.spyOn(globalThis, 'setTimeout');
  const generate = createGenerator({ model, reader: imageReader });
  const settled = generate(jobWith({}, { onSuggestion, ...job })).catch(error => error);
  const [passDeadline] = timers.mock.calls.find(([, delay]) => delay === DEFAULT_DEADLINE_MS);
  return { settled, calls, streamed, passDeadline };
}

afterEach(() => vi.restoreAllMocks());

describe('an answer in the wrong wrapping', () => {
  it.each([
    ['a code fence', `\`\`\`json\n${answer()}\n\`\`\``],
    ['prose around it', `Sure [as asked]! Here you go: ${answer()} Good luck {friend}.`],
    ['thinking before it', `<think>maybe {"verdict":"refuse"}</think>\n${answer()}`],
    ['thinking with no opening tag', `maybe {"verdict":"refuse"}? No.</think>\n${answer()}`],
    ['a list in the prose before it', `Here is the ["funny"] set: ${answer()}`],
    ['no verdict', JSON.stringify({ suggestions: LINES })],
    ['a bare list', JSON.stringify(LINES, null, 2)],
  ])('is read in one call: %s', async (_, text) => {
    const { settled, calls } = await start([says(text)]);
    expect((await settled).suggestions).toEqual(LINES);
    expect(calls).toHaveLength(1);
  });
});

describe('a failing model server', () => {
  it.each([
    ['400', fails(400, SECRET), 'model_failed', 1, 'MODEL_TEMPERATURE'],
    ['401', fails(401, SECRET), 'model_failed', 1, 'MODEL_API_KEY'],
    ['404', fails(404, SECRET), 'model_failed', 1, 'MODEL_NAME'],
    ['429', fails(429, SECRET), 'unavailable', 1, 'quota'],
    ['500', fails(500, SECRET), 'model_failed', 2, '500'],
    ['a reset', resets, 'model_failed', 2, 'MODEL_BASE_URL'],
    ['prose', says(`Dating is hard, ${SECRET}.`), 'model_failed', 2, 'schema'],
    ['a web page', response => response.end(`<p>${SECRET}`), 'model_failed', 2, 'stream'],
    [
      'a broken event',
      response => response.end(`data: {${SECRET}\n\n`),
      'model_failed',
      2,
      'broke',
    ],
  ])('%s gives our own error', async (_, fault, code, tries, hint) => {
    const { settled, calls } = await start([fault]);
    const error = await settled;
    expect(error).toMatchObject({ code, details: { hint: expect.stringContaining(hint) } });
    expect(inspect(error, { depth: null })).not.toContain(SECRET);
    expect(calls).toHaveLength(tries);
  });

  it.each([
    ['a 500', fails(500, 'oops')],
    ['a reset', resets],
    ['prose', says('Be yourself.')],
  ])('is tried again after %s', async (_, fault) => {
    const { settled } = await start([fault, says(answer())]);
    expect((await settled).suggestions).toEqual(LINES);
  });

  it.each([
    ['out of tokens', says(HALF, 'length')],
    ['closed early', response => stalls(response).then(() => response.end())],
  ])('keeps the whole lines of half an answer: %s', async (_, half) => {
    const { settled, streamed } = await start([half, says(answer(OTHER_LINES))]);
    const { suggestions } = await settled;
    expect(suggestions).toEqual([LINES[0], ...OTHER_LINES.slice(0, 2)]);
    expect(streamed).toEqual(suggestions);
  });

  it('returns what the first try gave when the retry fails', async () => {
    const { settled } = await start([says(HALF, 'length'), fails(429, 'quota')]);
    expect((await settled).suggestions).toEqual([LINES[0]]);
  });

  it.each([
    [500, 'image input is not supported - hint: you may need to provide the mmproj'],
    [400, 'Invalid content type. image_url is only supported by certain models.'],
  ])('names the reader setting when images get a %i', async (status, message) => {
    const { settled, calls } = await start([fails(status, message)], { images: [IMAGE] });
    const error = await settled;
    expect(error.code).toBe('screenshots_unavailable');
    expect(error.details.hint).toContain('SCREENSHOT_READER');
    expect(calls).toHaveLength(1);
  });
});

describe('the provider’s own refusal', () => {
  it.each([
    ['a refusal field', response => sendChunk(response, { refusal: 'No.' })],
    ['a content filter', says('', 'content_filter')],
    [
      'a filtered prompt',
      response => response.writeHead(400).end('{"error":{"code":"content_filter"}}'),
    ],
    ['prose', says("I'm sorry, but I can't help with that.")],
  ])('is a refusal: %s', async (_, refusal) => {
    const { settled, calls } = await start([refusal]);
    expect(await settled).toEqual({ suggestions: [], transcript: null, refused: true });
    expect(calls).toHaveLength(1);
  });
});

describe('a model that hangs', () => {
  it('is cancelled at the deadline, which both tries share', async () => {
    const { settled, calls, passDeadline } = await start([fails(500, 'oops'), hangs]);
    await expect.poll(() => calls.length).toBe(2);
    passDeadline();
    expect((await settled).code).toBe('model_timeout');
    await calls[1].closed;
  });

  it('has its first card streamed at once and kept at the deadline', async () => {
    const { settled, calls, streamed, passDeadline } = await start([stalls]);
    await expect.poll(() => streamed).toEqual([LINES[0]]);
    passDeadline();
    expect((await settled).suggestions).toEqual([LINES[0]]);
    await calls[0].closed;
    expect(calls).toHaveLength(1);
  });

  it('is cancelled when the client leaves', async () => {
    const client = new AbortController();
    const { settled, calls, streamed } = await start([stalls], { signal: client.signal });
    await expect.poll(() => streamed.length).toBe(1);
    client.abort();
    expect(await settled).toBe(client.signal.reason);
    await calls[0].closed;
    expect(calls).toHaveLength(1);
  });
});
