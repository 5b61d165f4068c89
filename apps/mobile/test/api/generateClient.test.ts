import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { createGenerateClient } from '../../src/api';

const ANSWER = { suggestions: ['one', 'two'], transcript: null, requestId: 'request' };
const NOTHING = { ...ANSWER, suggestions: [] };
const lines = (...values) => values.map(value => `${JSON.stringify(value)}\n`).join('');

async function ask(status, body) {
  const server = createServer((_, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const generate = createGenerateClient(`http://127.0.0.1:${server.address().port}`);
  return generate({ kind: 'reply' }, { signal: new AbortController().signal });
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
  [429, lines({ retryAfter: 40 }), { reason: 'rateLimited', retryAfter: 40 }],
  [413, '', { reason: 'tooLarge' }],
  [502, '<html>Bad gateway</html>', { reason: 'server' }],
])('fails on %i %j', async (status, body, failure) => {
  await expect(ask(status, body)).rejects.toMatchObject(failure);
});
