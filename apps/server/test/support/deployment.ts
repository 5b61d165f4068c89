import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { PROBE } from '../../src/model/probe';
import {
  contentEvent,
  EVENT_STREAM,
  LAST_EVENTS,
  listenOnLoopback,
  SUGGESTIONS,
  writeAnswer,
} from './completions';
import { createSchema } from './database';
import { buildServer, startProcess } from './server-process';

export const answerWith = content => response =>
  response.writeHead(200, EVENT_STREAM).end(contentEvent(content) + LAST_EVENTS);

export const answerWell = answerWith(writeAnswer(SUGGESTIONS));

async function startModel() {
  const model = { url: '', prompts: [], respond: answerWell };
  const server = createServer(async (request, response) => {
    const prompt = await text(request).catch(() => '');
    if (prompt.includes(PROBE.input)) return answerWell(response);
    model.prompts.push(prompt);
    model.respond(response, prompt);
  });
  server.keepAliveTimeout = 0;
  model.url = `http://127.0.0.1:${await listenOnLoopback(server)}/v1`;
  model.stop = () => server.close().closeAllConnections();
  onTestFinished(model.stop);
  return model;
}

/** Gives each test a schema, a model server and as many built server processes as it starts. */
export function useDeployment() {
  let build;
  beforeAll(async () => {
    build = await buildServer();
  });
  afterAll(() => build?.remove());

  return async function deploy() {
    const schema = await createSchema();
    onTestFinished(schema.drop);
    const model = await startModel();

    async function start(settings = {}) {
      const server = await startProcess(build.entry, {
        DATABASE_URL: schema.url,
        MODEL_BASE_URL: model.url,
        MODEL_NAME: 'test-model',
        TRUST_PROXY: '1',
        ADDRESS_HASH_KEY: 'a key that the servers share',
        ...settings,
      });
      onTestFinished(server.remove);
      return server;
    }

    async function counts() {
      const rows = await schema.query(
        `SELECT split_part(key, ':', 1) AS name, sum(points)::int AS points
         FROM rate_limits WHERE key NOT LIKE 'refunds:%' GROUP BY 1`
      );
      return Object.fromEntries(rows.map(({ name, points }) => [name, points]));
    }

    return { schema, model, start, counts };
  };
}
