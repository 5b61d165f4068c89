import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { countStatuses, post, reply, times } from '../support/client';
import { databaseUrl } from '../support/database';
import { answerWith, useDeployment } from '../support/deployment';

const from = address => ({ 'X-Forwarded-For': address });

describe.skipIf(!databaseUrl)('limits in PostgreSQL', () => {
  const deploy = useDeployment();

  it('passes exactly 30 of 200 across two processes, a restart and a change of case', async () => {
    const { start, model, counts } = await deploy();
    const servers = await times(2, () => start());
    const request = reply();
    const answers = await times(200, n => post(servers[n % 2], request));

    expect(countStatuses(answers)).toEqual({ 200: 30, 429: 170 });
    expect(model.prompts).toHaveLength(30);
    expect(await counts()).toEqual({ address: 30, install: 30, total: 30 });

    await Promise.all(servers.map(server => server.stop()));
    const restarted = await start();
    const shouted = { ...request, installId: request.installId.toUpperCase() };
    expect((await post(restarted, request)).status).toBe(429);
    expect((await post(restarted, shouted)).status).toBe(429);
    expect((await post(restarted)).status).toBe(200);
  });

  it('stops invented IDs and invented addresses at the address limit', async () => {
    const { start, counts } = await deploy();
    const servers = await times(2, () => start({ ADDRESS_LIMIT_PER_HOUR: '5' }));
    const answers = await times(40, n =>
      post(servers[n % 2], reply(), from(`192.0.2.${n}, 203.0.113.7`))
    );

    expect(countStatuses(answers)).toEqual({ 200: 5, 429: 35 });
    expect(await counts()).toEqual({ address: 5, install: 5, total: 5 });
    expect((await post(servers[0], reply(), from('203.0.113.8'))).status).toBe(200);
  });

  it('stops everyone at the overall ceiling', async () => {
    const { start, counts } = await deploy();
    const servers = await times(2, () => start({ TOTAL_LIMIT_PER_HOUR: '7' }));
    const answers = await times(40, n => post(servers[n % 2], reply(), from(`192.0.2.${n}`)));

    expect(countStatuses(answers)).toEqual({ 200: 7, 429: 33 });
    expect(await counts()).toEqual({ address: 7, install: 7, total: 7 });
  });

  it('caps the bill when the model answers nonsense, and charges no user', async () => {
    const { start, model, counts } = await deploy();
    const server = await start({ TOTAL_LIMIT_PER_HOUR: '10' });
    model.respond = answerWith('Nonsense.');
    const answers = [];
    for (let sent = 0; sent < 50; sent += 1) answers.push(await post(server));

    expect(countStatuses(answers)).toEqual({ 502: 10, 429: 40 });
    expect(model.prompts).toHaveLength(20);
    expect(await counts()).toEqual({ address: 0, install: 0, total: 10 });
  });

  it('stores an address only under a keyed hash', async () => {
    const { start, schema } = await deploy();
    const servers = await Promise.all([start(), start(), start({ ADDRESS_HASH_KEY: 'short' })]);
    for (const server of servers) await post(server, reply(), from('203.0.113.7'));
    const rows = await schema.query(`SELECT key FROM rate_limits WHERE key LIKE 'address:%'`);

    expect(rows).toHaveLength(2);
    const unkeyed = createHash('sha256').update('203.0.113.7').digest('base64url');
    for (const text of ['203.0.113.7', unkeyed]) expect(JSON.stringify(rows)).not.toContain(text);
    const warned = servers.map(server => server.output().includes('ADDRESS_HASH_KEY'));
    expect(warned).toEqual([false, false, true]);
  });

  it('starts a new count when the hour is over', async () => {
    const { start, schema } = await deploy();
    const server = await start();
    const request = reply();
    await times(30, () => post(server, request));
    await schema.query('UPDATE rate_limits SET expire = expire - 3600000');

    expect((await post(server, request)).body.remaining).toBe(29);
  });

  it('purges expired rows, however many, and keeps the rest', async () => {
    const { start, schema, counts } = await deploy();
    await post(await start());
    await schema.query(
      `INSERT INTO rate_limits SELECT 'install:' || n, 30, $1 FROM generate_series(1, 12000) n`,
      [Date.now() - 1]
    );
    await start();

    expect(await counts()).toEqual({ address: 1, install: 1, total: 1 });
  });
});
