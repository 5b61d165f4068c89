import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { EVENT_STREAM, listenOnLoopback } from '../support/completions';

export function sendChunk(response, delta, finish_reason = null) {
  if (!response.headersSent) response.writeHead(200, EVENT_STREAM);
  const event = `data: ${JSON.stringify({ choices: [{ delta, finish_reason }] })}\n\n`;
  return new Promise(resolve => response.write(event, resolve));
}

export const says =
  (text, finishReason = 'stop') =>
  response => {
    for (const content of text.match(/.{1,7}/gsu) ?? []) sendChunk(response, { content });
    sendChunk(response, {}, finishReason);
    response.end('data: [DONE]\n\n');
  };

export const fails = (status, message) => response =>
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify({ error: { message } }));

/** A model server on loopback that gives each call the next answer, then the last one again. */
export async function startUpstream(...answers) {
  const calls = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    calls.push({ url, headers, closed: once(response, 'close'), body: await json(request) });
    (answers[calls.length - 1] ?? answers.at(-1))(response);
  });
  const port = await listenOnLoopback(server);
  onTestFinished(() => server.close().closeAllConnections());
  return { calls, baseUrl: `http://127.0.0.1:${port}/v1` };
}
