import { pipeline } from 'node:stream';
import { inspect } from 'node:util';

import { describe, expect, it } from 'vitest';

import { ModelRefusal, TransientModelError } from '../../src/model/model';
import { ModelUnreachable } from '../../src/model/upstream-error';
import {
  fails,
  failsWith,
  PROMPT,
  says,
  sendChunk,
  sendEvent,
  startUpstream,
} from './mock-upstream';

const SECRET = 'upstream-secret';
const HALF = '{"say":"Which tra';

const stalls = response => sendChunk(response, { content: HALF });
const failsMidway = error => response => {
  stalls(response);
  sendEvent(response, { error, choices: [{ delta: {}, finish_reason: 'error' }] });
  response.end();
};
const floods = (status, text) => response =>
  pipeline(
    function* () {
      for (;;) yield text.repeat(1000);
    },
    response.writeHead(status),
    () => {}
  );

async function failureOf(onCall, prompt) {
  const { ask, calls } = await startUpstream({ onCall });
  return { error: await ask(prompt).catch(error => error), calls };
}

describe('a failing model server', () => {
  const redirects = response => response.writeHead(307, { location: '/elsewhere' }).end();

  it.each([
    ['400', fails(400, SECRET), 'model_failed', false, 'MODEL_TEMPERATURE'],
    ['401', fails(401, SECRET), 'model_failed', false, 'MODEL_API_KEY'],
    ['403', fails(403, SECRET), 'model_failed', false, 'MODEL_API_KEY'],
    ['a bad key as 400', fails(400, 'API key not valid'), 'model_failed', false, 'MODEL_API_KEY'],
    ['a ban', fails(403, 'Suspended: usage policy'), 'model_failed', false, 'MODEL_API_KEY'],
    ['404', fails(404, SECRET), 'model_failed', false, 'MODEL_NAME'],
    ['a redirect', redirects, 'model_failed', false, 'MODEL_BASE_URL'],
    ['429', fails(429, SECRET), 'unavailable', false, 'quota'],
    ['500', fails(500, SECRET), 'model_failed', true, '500'],
    ['a broken filter', fails(500, 'moderation is down'), 'model_failed', true, '500'],
    ['a reset', each => each.socket.resetAndDestroy(), 'model_failed', true, 'MODEL_BASE_URL'],
    ['a web page', each => each.end(`<p>${SECRET}`), 'model_failed', true, 'stream'],
    ['a broken event', each => each.end(`data: {${SECRET}\n\n`), 'model_failed', true, 'broke'],
    ['502 midway', failsMidway({ code: 502, message: SECRET }), 'model_failed', true, '502'],
    ['400 midway', failsMidway({ status_code: 400 }), 'model_failed', true, 'broke'],
  ])('%s gives our own error', async (_, fault, code, isTransient, hint) => {
    const { error, calls } = await failureOf(fault);

    expect(error).toMatchObject({ code, details: { hint: expect.stringContaining(hint) } });
    expect(error instanceof TransientModelError).toBe(isTransient);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(SECRET);
    expect(calls).toHaveLength(1);
  });

  it('that is not listening is told apart, with the cause kept', async () => {
    const { ask, stop } = await startUpstream();
    stop();
    const error = await ask().catch(failure => failure);

    expect(error).toBeInstanceOf(ModelUnreachable);
    expect(JSON.stringify(error.cause)).toContain('ECONNREFUSED');
  });

  it.each([
    [500, 'image input is not supported - hint: you may need to provide the mmproj'],
    [400, 'Invalid content type. image_url is only supported by certain models.'],
  ])('names the reader setting when images get a %i', async (status, message) => {
    const { error } = await failureOf(fails(status, message), { images: [Buffer.from('abc')] });

    expect(error.code).toBe('screenshots_unavailable');
    expect(error.details.hint).toContain('SCREENSHOT_READER');
  });

  it.each([
    ['error', floods(500, 'x')],
    ['line', floods(200, 'data: x')],
    ['event', floods(200, 'data: xxxxxxxx\n')],
    ['thought', floods(200, 'data: {"choices":[{"delta":{"content":"<think>"}}]}\n\n')],
  ])('is hung up on in an endless %s', async (_, flood) => {
    const { error, calls } = await failureOf(flood);

    expect(error.code).toBe('model_failed');
    await calls[0].closed;
  });

  it('hands over what it wrote before it failed', async () => {
    const { model } = await startUpstream({ onCall: failsMidway({ code: 502 }) });
    const pieces = model.stream(PROMPT, new AbortController().signal);

    expect((await pieces.next()).value).toBe(HALF);
    await expect(pieces.next()).rejects.toThrow(TransientModelError);
  });
});

describe('the provider’s own block', () => {
  it.each([
    ['a refusal field', response => sendChunk(response, { refusal: 'No.' })],
    ['a filtered answer', says('', 'content_filter')],
    ['a filtered answer with a reason', says(HALF, 'content_filter: PROHIBITED_CONTENT')],
    ['a filtered prompt', failsWith(400, { error: { code: 'content_filter' } })],
    ['a policy code', failsWith(400, [{ error: { code: 'content_policy_violation' } }])],
    ['a flagged prompt', fails(400, 'Invalid prompt: your prompt was flagged.')],
    ['a risk', fails(400, 'Content Exists Risk')],
    ['moderation', failsWith(403, { error: { metadata: { reasons: ['x'], flagged_input: 'y' } } })],
    ['an error midway', failsMidway({ message: 'Output blocked by content filtering policy' })],
    ['moderation midway', failsMidway({ code: 403, message: 'This model requires moderation.' })],
  ])('is a refusal: %s', async (_, block) => {
    const { error, calls } = await failureOf(block);

    expect(error).toBeInstanceOf(ModelRefusal);
    expect(calls).toHaveLength(1);
  });

  it('is not mistaken in an error that quotes the chat', async () => {
    const input = 'I work in content moderation';
    const { error } = await failureOf(fails(400, `Cannot parse "${input}"`), { input });

    expect(error.code).toBe('model_failed');
  });

  it('is not missed in an error that quotes the chat', async () => {
    const input = 'I got suspended from school';
    const { error } = await failureOf(fails(403, `Your input was flagged: ${input}`), { input });

    expect(error).toBeInstanceOf(ModelRefusal);
  });
});

describe('a call that stalls', () => {
  it.each(['the signal', 'leaving the loop'])('is cancelled by %s', async way => {
    const { model, calls } = await startUpstream({ onCall: stalls });
    const client = new AbortController();
    const pieces = model.stream(PROMPT, client.signal);
    expect((await pieces.next()).value).toBe(HALF);

    if (way === 'the signal') {
      const next = pieces.next();
      client.abort();
      await expect(next).rejects.toBe(client.signal.reason);
    } else {
      await pieces.return();
    }
    await calls[0].closed;
  });
});
