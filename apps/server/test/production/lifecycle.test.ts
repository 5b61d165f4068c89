import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { blankImage, post, reply, STREAMED, toBase64 } from '../support/client';
import { SUGGESTIONS } from '../support/completions';
import { databaseUrl } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';
import { answerWell, useDeployment } from '../support/deployment';
import { makeTemporaryFolder, readMetrics } from '../support/server-process';

async function createCertificate() {
  const cwd = await makeTemporaryFolder();
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const command =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem ' +
    '-subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', command.split(' '), { cwd, stdio: 'ignore' });
  return { TLS_CERT_FILE: join(cwd, 'cert.pem'), TLS_KEY_FILE: join(cwd, 'key.pem') };
}

describe.skipIf(!databaseUrl)('starting and stopping', () => {
  const deploy = useDeployment();

  it('starts on loopback with five settings, and has no stand-in or metrics', async () => {
    const server = await (await deploy()).start();

    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    expect(server.metricsUrl).toBeUndefined();
    expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
    expect((await fetch(`${server.url}/stand-in`)).status).toBe(404);
  });

  it('probes the model at launch, and starts though it is down', async () => {
    const { start, model } = await deploy();
    await expect.poll((await start()).output).toMatch(/store: false.*probed the model/);

    model.stop();
    await expect.poll((await start()).output).toMatch(/MODEL_BASE_URL.*could not probe/);
  });

  it('says why it cannot start', async () => {
    const { start, schema, model } = await deploy();
    const proxy = await startDatabaseProxy(schema.url);
    proxy.set('down');
    const notPem = import.meta.filename;

    for (const [settings, reason] of [
      [{ MODEL_NAME: '' }, 'MODEL_NAME is not set'],
      [{ ADDRESS_HASH_KEY: '' }, 'ADDRESS_HASH_KEY is not set'],
      [{ TRUST_PROXY: undefined }, 'TLS_KEY_FILE, or TRUST_PROXY'],
      [{ TLS_CERT_FILE: notPem, TLS_KEY_FILE: notPem }, 'matching PEM pair'],
      [{ DATABASE_URL: proxy.url }, 'database at DATABASE_URL'],
      [{ PORT: new URL(model.url).port }, 'HOST and PORT: .*EADDRINUSE'],
      [{ METRICS_PORT: new URL(model.url).port }, 'METRICS_PORT: .*EADDRINUSE'],
    ]) {
      await expect(start(settings)).rejects.toThrow(new RegExp(`^Exit code 1: .*${reason}`, 's'));
    }
  });

  it('serves HTTPS itself, where a forwarded address is not believed', async () => {
    const tls = await createCertificate();
    const { start } = await deploy();
    const settings = { HOST: '127.0.0.1', TRUST_PROXY: undefined, ADDRESS_LIMIT_PER_HOUR: '1' };
    const server = await start({ ...tls, ...settings });

    async function statusFrom(address) {
      const sent = request(`${server.url}/generate`, {
        method: 'POST',
        ca: readFileSync(tls.TLS_CERT_FILE),
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': address },
      });
      const [response] = await once(sent.end(JSON.stringify(reply())), 'response');
      return response.resume().statusCode;
    }

    expect(await statusFrom('192.0.2.1')).toBe(200);
    expect(await statusFrom('192.0.2.2')).toBe(429);
    await expect(post({ url: server.url.replace('https', 'http') })).rejects.toThrow();
  });

  it('finds its OCR worker once built', async () => {
    const { start, model } = await deploy();
    const server = await start({ SCREENSHOT_READER: 'ocr', OCR_LANGUAGES: 'eng' });
    const imageBase64 = await toBase64(blankImage(300, 600).png());

    expect((await post(server, reply({ imageBase64 }))).body.noConversation).toBe(true);
    expect(model.prompts).toEqual([]);
  });

  it('serves metrics on their own port only', async () => {
    const server = await (await deploy()).start({ METRICS_PORT: '0' });
    await post(server);

    expect(await readMetrics(server.metricsUrl)).toMatchObject({
      'wingline_requests_total{kind="reply",outcome="suggestions"}': 1,
      wingline_requests_in_flight: 0,
      process_resident_memory_bytes: expect.any(Number),
    });
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  it('finishes the requests in flight on SIGTERM, and takes no new ones', async () => {
    const { start, model } = await deploy();
    const server = await start();
    const waiting = [];
    model.respond = response => waiting.push(response);
    const answers = Promise.all([post(server), post(server, reply(), STREAMED)]);
    await expect.poll(() => waiting.length).toBe(2);

    const exitCode = server.stop();
    await expect.poll(server.output).toContain('stopping');
    await expect(post(server)).rejects.toThrow();
    waiting.forEach(answerWell);

    for (const { body } of await answers) expect(body.suggestions).toEqual(SUGGESTIONS);
    expect(await exitCode).toBe(0);
  });
});
