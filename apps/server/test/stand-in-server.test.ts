import { KINDS, TONES } from '@wingline/contracts';
import { expect, it, onTestFinished } from 'vitest';

import { startStandInServer } from '../dev/stand-in-server';
import { blankImage, countStatuses, post, reply, send, times, toBase64 } from './support/client';

async function start(options = {}) {
  const server = await startStandInServer({ port: 0, reader: { kind: 'model' }, ...options });
  onTestFinished(() => server.close());
  const address = `${server.url}/stand-in`;
  return {
    url: server.url,
    describe: async () => (await fetch(address)).json(),
    set: switches => fetch(address, { method: 'PUT', body: JSON.stringify(switches) }),
  };
}

it('says what it stands in for, and changes only the switch it is given', async () => {
  const server = await start({ reader: undefined });
  const atFirst = {
    model: null,
    database: 'stand-in',
    reader: 'ocr',
    behaviour: 'suggestions',
    delayMs: 0,
  };

  expect(await server.describe()).toEqual(atFirst);
  expect(await (await server.set({ delayMs: 5 })).json()).toEqual({ ...atFirst, delayMs: 5 });
  expect((await server.set({ behaviour: 'sulk' })).status).toBe(400);
});

it('has three suggestions for every kind and tone', async () => {
  const server = await start();
  for (const kind of KINDS) {
    for (const tone of TONES) {
      const { body } = await post(server, reply({ kind, tone, interests: ['cooking'] }));
      expect(body.suggestions, `${kind}, ${tone}`).toHaveLength(3);
    }
  }
});

it.each(['ocr', 'model'])('finds no chat on demand with the %s reader', async kind => {
  const server = await start({ reader: { kind } });
  await server.set({ behaviour: 'no-chat' });
  const imageBase64 = await toBase64(blankImage().jpeg());
  const { body } = await post(server, reply({ messages: undefined, imageBase64 }));

  expect(body).toMatchObject({ suggestions: [], noConversation: true });
});

it('refuses on demand', async () => {
  const server = await start();
  await server.set({ behaviour: 'refusal' });

  expect((await post(server)).body).toMatchObject({ suggestions: [], refused: true });
});

it('asks for a wait of 40 s on demand, and otherwise counts 30 an hour', async () => {
  const server = await start();
  const request = reply();
  await server.set({ behaviour: 'rate-limit' });
  expect(await post(server, request)).toMatchObject({ status: 429, body: { retryAfter: 40 } });

  await server.set({ behaviour: 'suggestions' });
  expect(countStatuses(await times(31, () => post(server, request)))).toEqual({ 200: 30, 429: 1 });
});

it('outwaits a client on demand', async () => {
  const server = await start();
  await server.set({ delayMs: 60_000 });

  await expect(send(server, reply(), {}, AbortSignal.timeout(1000))).rejects.toThrow(/timeout/);
});
