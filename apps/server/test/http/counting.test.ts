import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { UnusableAnswer } from '../../src/generation';
import { ServiceError } from '../../src/service-error';
import { failWith, startApp, suggestThree } from '../support/app';
import { countStatuses, openUpload, post, reply, send, STREAMED, times } from '../support/client';

describe('what counts toward the hour', () => {
  it('turns the 31st away with the wait in the body and a header', async () => {
    const app = await startApp();
    const request = reply();
    await times(30, () => post(app, request));
    const { status, headers, body } = await post(app, request, STREAMED);

    expect(status).toBe(429);
    expect(body.limit).toBe('install');
    expect(body.retryAfter).toBeGreaterThan(3000);
    expect(body.retryAfter).toBeLessThanOrEqual(3600);
    expect(headers.get('Retry-After')).toBe(String(body.retryAfter));
    expect(app.jobs).toHaveLength(30);
  });

  it.each([
    [502, new ServiceError('model_failed', 'Broke.'), 29],
    [503, new ServiceError('unavailable', 'Away.'), 29],
    [500, new TypeError('A bug.'), 29],
    [400, new ServiceError('invalid_request', 'imageBase64: is damaged'), 28],
  ])('after a %i (%s), the next answer has %i left', async (status, error, remaining) => {
    const app = await startApp();
    const request = reply();
    app.generate = failWith(error);
    expect((await post(app, request)).status).toBe(status);

    app.generate = suggestThree;
    expect((await post(app, request)).body.remaining).toBe(remaining);
  });

  it('cancels the work and keeps the charge when the client leaves', async () => {
    const app = await startApp();
    const request = reply();
    const client = new AbortController();
    app.generate = ({ signal }) => {
      client.abort();
      return new Promise((_, reject) => (signal.onabort = () => reject(signal.reason)));
    };
    await expect(send(app, request, {}, client.signal)).rejects.toThrow();
    await expect.poll(() => app.log).toMatchObject([{ outcome: 'client_left' }]);

    app.generate = suggestThree;
    expect((await post(app, request)).body.remaining).toBe(28);
  });

  it('gives a shared address its hour back, however long an outage lasts', async () => {
    const app = await startApp({ ADDRESS_LIMIT_PER_HOUR: '50' });
    app.generate = failWith(new ServiceError('unavailable', 'Away.'));
    for (let round = 0; round < 14; round += 1) {
      expect(countStatuses(await times(50, () => post(app)))).toEqual({ 503: 50 });
    }

    app.generate = suggestThree;
    expect((await post(app)).status).toBe(200);
  });

  it('stops an address that keeps provoking useless answers before it spends the total', async () => {
    const app = await startApp({ ADDRESS_LIMIT_PER_HOUR: '50' });
    app.generate = failWith(new UnusableAnswer('too_long', 'Too long.'));
    for (let round = 0; round < 13; round += 1) await times(50, () => post(app));
    expect(await post(app)).toMatchObject({ status: 429, body: { limit: 'address' } });
  });

  it('counts toward the total what reached the model, and nothing else', async () => {
    const app = await startApp({ TOTAL_LIMIT_PER_HOUR: '1' });
    app.generate = async () => ({ suggestions: [], transcript: null, refused: true });
    expect((await post(app)).body.remaining).toBe(29);

    app.generate = failWith(new ServiceError('model_failed', 'Broke.'));
    expect((await post(app)).status).toBe(502);
    expect(await post(app)).toMatchObject({ status: 429, body: { limit: 'total' } });
  });
});

it('counts a slow upload toward the deadline', async () => {
  const app = await startApp();
  const { upload, answer } = openUpload(app);
  upload.write(' ');
  await expect.poll(app.metrics).toMatchObject({ wingline_bytes_in_flight: 1 });
  await sleep(110);
  upload.end(JSON.stringify(reply()));
  await answer;

  expect(app.jobs[0].spentMs).toBeGreaterThan(100);
});
