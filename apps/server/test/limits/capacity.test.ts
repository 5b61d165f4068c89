import { expect, it } from 'vitest';

import { createGate, startApp, suggestThree } from '../support/app';
import { countStatuses, openUpload, post, reply, times } from '../support/client';

const MEGABYTE = 1024 * 1024;
const bytesInFlight = app => async () => (await app.metrics()).wingline_bytes_in_flight;

it('answers 503 at the cap on work, at no charge, until a place is free', async () => {
  const app = await startApp({ MAX_REQUESTS_IN_FLIGHT: '2' });
  const gate = createGate();
  app.generate = job => gate.opened.then(() => suggestThree(job));
  const working = times(2, () => post(app));
  await expect.poll(() => app.jobs.length).toBe(2);

  const request = reply();
  const { status, headers, body } = await post(app, request);
  expect([status, body.error.code, headers.get('Retry-After')]).toEqual([503, 'busy', '2']);

  gate.open();
  expect(countStatuses(await working)).toEqual({ 200: 2 });
  expect((await post(app, request)).body.remaining).toBe(29);
});

it('answers 503 to an upload at the cap on bytes, and still serves a typed chat', async () => {
  const app = await startApp({ MAX_MEGABYTES_IN_FLIGHT: '16' });
  const gate = createGate();
  const padded = megabytes => JSON.stringify(reply()).padEnd(megabytes * MEGABYTE);
  app.generate = job => gate.opened.then(() => suggestThree(job));
  const working = times(2, () => post(app, padded(6)));
  await expect.poll(() => app.jobs.length).toBe(2);

  app.generate = suggestThree;
  expect((await post(app, padded(1 / 16))).body).toMatchObject({ error: { code: 'busy' } });
  expect((await post(app)).status).toBe(200);

  gate.open();
  await working;
  expect((await post(app, padded(8))).status).toBe(200);
});

it('holds nothing for bytes that are only promised', async () => {
  const app = await startApp({ MAX_REQUESTS_IN_FLIGHT: '1', MAX_MEGABYTES_IN_FLIGHT: '16' });
  await times(10, () => openUpload(app, { 'Content-Length': 8 * MEGABYTE }).upload.write('{'));
  await expect.poll(bytesInFlight(app)).toBe(10);

  expect((await post(app)).status).toBe(200);
});

it('lets go of an upload that is abandoned', async () => {
  const app = await startApp();
  const { upload } = openUpload(app);
  upload.write(Buffer.alloc(MEGABYTE));
  await expect.poll(bytesInFlight(app)).toBe(MEGABYTE);

  upload.destroy();
  await expect.poll(bytesInFlight(app)).toBe(0);
  expect(app.log).toMatchObject([{ outcome: 'client_left' }]);
});
