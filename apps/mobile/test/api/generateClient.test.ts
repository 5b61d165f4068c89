import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { createGenerateClient } from '../../src/api';
import { withoutText } from '../../src/state/withoutText';

const ANSWER = { suggestions: ['one', 'two'], transcript: null, requestId: 'request' };
const NOTHING = { ...ANSWER, suggestions: [] };
const lines = (...values) => values.map(value => `${JSON.stringify(value)}\n`).join('');

async function ask(status, body, onLines?) {
  const server = createServer((_, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const generate = createGenerateClient(`http://127.0.0.1:${server.address().port}`);
  return generate({ kind: 'reply' }, { signal: new AbortController().signal, onLines });
}

it.each([
  ['a stream', lines({ suggestion: 'one' }, { suggestion: 'two' }, ANSWER)],
  ['plain JSON', JSON.stringify(ANSWER, null, 2)],
  ['an answer from a newer server', lines({ ...ANSWER, caution: 'new-kind', extra: 1 })],
])('reads %s', async (_, body) => {
  expect(await ask(200, body)).toEqual(ANSWER);
});

it.each([
  [200, lines({ ...NOTHING, refused: true }), { reason: 'refused' }],
  [200, lines({ ...NOTHING, noConversation: true }), { reason: 'noConversation' }],
  [200, lines({ suggestion: 'one' }), { reason: 'connection' }],
  [
    200,
    lines({ suggestion: 'one' }, { error: { code: 'model_timeout', message: '' } }),
    { reason: 'timeout' },
  ],
  [200, '<html>Sign in to the hotel network</html>', { reason: 'connection' }],
  [429, lines({ retryAfter: 40 }), { reason: 'rateLimited', details: { retryAfter: 40 } }],
  [429, 'Too many requests', { reason: 'rateLimited', details: { retryAfter: 60 } }],
  [
    503,
    lines({ error: { code: 'busy', message: '' }, retryAfter: 5 }),
    { reason: 'busy', details: { retryAfter: 5 } },
  ],
  [413, '', { reason: 'tooLarge' }],
  [502, '<html>Bad gateway</html>', { reason: 'server' }],
])('fails on %i %j', async (status, body, failure) => {
  await expect(ask(status, body)).rejects.toMatchObject(failure);
});

it('passes on cards that came in one packet with the fault that ended them', async () => {
  let shown = [];
  const body = lines({ suggestion: 'one' }, { error: { code: 'model_failed', message: '' } });
  await expect(ask(200, body, arrived => (shown = arrived))).rejects.toThrow('server');
  expect(shown).toEqual([{ suggestion: 'one' }]);
});

it("logs a fault's status, code and request ID, but not the server's words", async () => {
  const body = lines({
    error: { code: 'model_failed', message: 'see you at 7' },
    requestId: 'r-1',
  });
  const logged = inspect(await ask(502, body).catch(withoutText));
  expect(logged).toContain('HTTP 502 model_failed r-1');
  expect(logged).not.toContain('see you');
});

it('keeps the cause of a failed connection without the request', async () => {
  const request = { messages: [{ sender: 'them', text: 'see you at 7' }] };
  const generate = createGenerateClient('http://127.0.0.1:1');
  const failure = await generate(request, { signal: new AbortController().signal }).catch(
    error => error
  );
  expect(failure).toMatchObject({ reason: 'connection', cause: { code: 'ECONNREFUSED' } });
  expect(inspect(failure, { depth: null })).not.toContain('see you');
});
