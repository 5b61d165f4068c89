import { once } from 'node:events';

import { describe, expect, it } from 'vitest';

import { countStatuses, post, reply, send, STREAMED, times } from '../support/client';
import { contentEvent, EVENT_STREAM, SUGGESTIONS, writeAnswer } from '../support/completions';
import { databaseUrl } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';
import { answerWell, answerWith, useDeployment } from '../support/deployment';

const ANSWER = writeAnswer(SUGGESTIONS);
const answerStatus = status => response => response.writeHead(status).end('{"error":{}}');
const breakOffAt = text => response =>
  response.writeHead(200, EVENT_STREAM).end(contentEvent(ANSWER.slice(0, ANSWER.indexOf(text))));
const healthOf = async server => (await fetch(`${server.url}/health`)).status;

describe.skipIf(!databaseUrl)('faults', () => {
  const deploy = useDeployment();

  it.each(['down', 'silent'])(
    'generates nothing while PostgreSQL is %s, and recovers',
    async state => {
      const { start, schema, model } = await deploy();
      const proxy = await startDatabaseProxy(schema.url);
      const server = await start({ DATABASE_URL: proxy.url });
      const request = reply();
      expect((await post(server, request)).body.remaining).toBe(29);

      proxy.set(state);
      const [health, answers] = await Promise.all([
        healthOf(server),
        times(20, () => post(server, request)),
      ]);
      expect(health).toBe(503);
      expect(countStatuses(answers)).toEqual({ 503: 20 });
      expect(answers[0].headers.get('Retry-After')).toBe('5');
      expect(model.prompts).toHaveLength(1);

      proxy.set('up');
      await expect.poll(() => healthOf(server)).toBe(200);
      expect((await post(server, request)).body.remaining).toBe(28);
    }
  );

  it('gives back what it took when the database fails between two limits', async () => {
    const { start, schema, counts } = await deploy();
    const server = await start();
    const request = reply();
    await post(server, request);

    await schema.query(`BEGIN; SELECT FROM rate_limits WHERE key LIKE 'total:%' FOR UPDATE`);
    const { status } = await post(server, request);
    await schema.query('ROLLBACK');

    expect(status).toBe(503);
    await expect.poll(counts).toMatchObject({ address: 1, install: 1 });
  });

  it('charges only the total when the model fails', async () => {
    const { start, model, counts } = await deploy();
    const server = await start();
    const faults = [
      ['a reset', 502, response => response.socket.resetAndDestroy()],
      ['401', 502, answerStatus(401)],
      ['429', 503, answerStatus(429)],
      ['500', 502, answerStatus(500)],
      ['prose', 502, answerWith('Happy to help! Just be yourself.')],
      ['half a suggestion', 502, breakOffAt('timing')],
    ];

    let total = 0;
    for (const [fault, status, respond] of faults) {
      model.respond = respond;
      for (const form of [{}, STREAMED]) {
        expect((await post(server, reply(), form)).status, fault).toBe(status);
        total += 1;
      }
      expect(await counts(), fault).toEqual({ address: 0, install: 0, total });
    }
  });

  it('charges nothing at all while the model cannot be reached', async () => {
    const { start, model, counts } = await deploy();
    model.stop();

    expect((await post(await start())).status).toBe(502);
    expect(await counts()).toEqual({ address: 0, install: 0, total: 0 });
  });

  it('charges one for what it can save from a fenced or broken answer', async () => {
    const { start, model } = await deploy();
    const server = await start();

    model.respond = answerWith(`\`\`\`json\n${ANSWER}\n\`\`\``);
    expect((await post(server)).body).toMatchObject({ suggestions: SUGGESTIONS, remaining: 29 });

    model.respond = breakOffAt('Saturday');
    const { body } = await post(server);
    expect(body).toMatchObject({ suggestions: SUGGESTIONS.slice(0, 1), remaining: 29 });
  });

  it('gives up on a model that hangs, at no charge to the user', async () => {
    const { start, model, counts } = await deploy();
    const server = await start({ MODEL_DEADLINE_MS: '500' });
    model.respond = () => {};

    expect((await post(server)).status).toBe(504);
    expect(await counts()).toEqual({ address: 0, install: 0, total: 1 });
  });

  it('hangs up on the model when the client leaves, and keeps the charge', async () => {
    const { start, model } = await deploy();
    const server = await start();
    const request = reply();
    const client = new AbortController();
    let hungUp;
    model.respond = response => {
      hungUp = once(response, 'close');
      client.abort();
    };
    await expect(send(server, request, {}, client.signal)).rejects.toThrow();
    await hungUp;
    await expect.poll(server.output).toContain('client_left');

    model.respond = answerWell;
    expect((await post(server, request)).body.remaining).toBe(28);
  });
});
