import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { createOpenAiModel } from '../../src/model/openai-model';
import { PROBE } from '../../src/model/probe';
import { EVENT_STREAM, listenOnLoopback } from '../support/completions';

export const PROMPT = {
  instructions: 'Write JSON.',
  images: [],
  input: 'chat',
  schema: { type: 'object' },
  maxTokens: 300,
};
export const ANSWER = '{"say":"héllo 👋 there"}';

export function sendEvent(response, event) {
  if (!response.headersSent) response.writeHead(200, EVENT_STREAM);
  return new Promise(resolve => response.write(`data: ${JSON.stringify(event)}\n\n`, resolve));
}

export const sendChunk = (response, delta, finish_reason = null) =>
  sendEvent(response, { choices: [{ delta, finish_reason }] });

export const says =
  (text, finishReason = 'stop') =>
  response => {
    for (const content of text.match(/.{1,7}/gsu) ?? []) sendChunk(response, { content });
    sendChunk(response, {}, finishReason);
    response.end('data: [DONE]\n\n');
  };

export const failsWith = (status, body) => response =>
  response
    .writeHead(status, { 'content-type': 'application/json', 'retry-after-ms': '1' })
    .end(JSON.stringify(body));

export const fails = (status, message) => failsWith(status, { error: { message } });

/** Gives each call the next answer, then the last one again. */
export const inTurn =
  (...answers) =>
  (...call) =>
    (answers.length > 1 ? answers.shift() : answers[0])(...call);

/** A model server on loopback, and a model that speaks to it. It keeps probes apart from calls. */
export async function startUpstream({
  onCall = says(ANSWER),
  onProbe = says('{}'),
  ...options
} = {}) {
  const upstream = { calls: [], probes: [], onCall, onProbe };
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const call = { url, headers, closed: once(response, 'close'), body: await json(request) };
    const isProbe = call.body.messages[0].content === PROBE.instructions;
    (isProbe ? upstream.probes : upstream.calls).push(call);
    (isProbe ? upstream.onProbe : upstream.onCall)(response, call.body);
  });
  const baseUrl = `http://127.0.0.1:${await listenOnLoopback(server)}/v1`;
  const stop = () => server.close().closeAllConnections();
  onTestFinished(stop);
  const model = createOpenAiModel({ baseUrl, name: 'small', ...options });

  async function ask(fields = {}, signal = new AbortController().signal) {
    let text = '';
    for await (const piece of model.stream({ ...PROMPT, ...fields }, signal)) text += piece;
    return text;
  }

  return Object.assign(upstream, { baseUrl, model, ask, stop });
}

export const imagesIn = body =>
  [body.messages.at(-1).content]
    .flat()
    .filter(part => part.type === 'image_url')
    .map(part => Buffer.from(part.image_url.url.split(',')[1], 'base64'));
