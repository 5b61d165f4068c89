import { randomUUID } from 'node:crypto';

import { RateLimiterMemory } from 'rate-limiter-flexible';
import { afterEach, expect, it, vi } from 'vitest';

import { createLimiter } from '../../src/limits/limiter';
import { createLogger } from '../../src/logger';
import { times } from '../support/client';

const limiterWith = settings =>
  createLimiter(
    options => new RateLimiterMemory(options),
    { ADDRESS_LIMIT_PER_HOUR: 600, TOTAL_LIMIT_PER_HOUR: 20_000, ...settings },
    createLogger('silent')
  );

const caller = (fields = {}) => ({ installId: randomUUID(), address: randomUUID(), ...fields });

afterEach(() => vi.useRealTimers());

it('spends nothing of the address or the total on an install that is over', async () => {
  const limiter = limiterWith({ ADDRESS_LIMIT_PER_HOUR: 31, TOTAL_LIMIT_PER_HOUR: 31 });
  const greedy = caller();
  await times(30, () => limiter.take(greedy));
  for (let tries = 0; tries < 50; tries += 1) {
    expect(await limiter.take(greedy)).toMatchObject({ granted: false, limit: 'install' });
  }

  expect((await limiter.take(caller({ address: greedy.address }))).granted).toBe(true);
});

it('spends nothing of the install or the total on an address that is over', async () => {
  const limiter = limiterWith({ ADDRESS_LIMIT_PER_HOUR: 1, TOTAL_LIMIT_PER_HOUR: 2 });
  const { installId, address } = caller();
  await limiter.take(caller({ address }));

  expect(await limiter.take({ installId, address })).toMatchObject({ limit: 'address' });
  expect(await limiter.take(caller({ installId }))).toMatchObject({ remaining: 29 });
});

it('spends nothing of the install or the address when the total is over', async () => {
  const limiter = limiterWith({ ADDRESS_LIMIT_PER_HOUR: 1, TOTAL_LIMIT_PER_HOUR: 1 });
  const first = await limiter.take(caller());
  const second = caller();

  expect(await limiter.take(second)).toMatchObject({ limit: 'total' });
  await first.refundTotal();
  expect(await limiter.take(second)).toMatchObject({ remaining: 29 });
});

it('names the install when it is spent too, and gives the longer wait', async () => {
  vi.useFakeTimers();
  const limiter = limiterWith({ ADDRESS_LIMIT_PER_HOUR: 31 });
  const greedy = caller();
  const neighbour = caller({ address: greedy.address });
  await limiter.take(neighbour);
  vi.advanceTimersByTime(600_000);
  await times(30, () => limiter.take(greedy));

  expect(await limiter.take(greedy)).toMatchObject({ limit: 'install', retryAfter: 3600 });
  expect(await limiter.take(neighbour)).toMatchObject({ limit: 'address', retryAfter: 3000 });
});

it('does not carry a refund into the next hour', async () => {
  vi.useFakeTimers();
  const limiter = limiterWith();
  const someone = caller();
  const taken = await limiter.take(someone);
  vi.advanceTimersByTime(3_600_001);
  await taken.refundCaller({ isOutage: true });

  expect(await limiter.take(someone)).toMatchObject({ remaining: 29 });
});

it('stops an address that provokes failures without end, sparing the install', async () => {
  const limiter = limiterWith({ ADDRESS_LIMIT_PER_HOUR: 10 });
  const someone = caller();
  for (let failures = 0; failures < 610; failures += 1) {
    await (await limiter.take(someone)).refundCaller({ isOutage: false });
  }

  expect(await limiter.take(someone)).toMatchObject({ limit: 'address' });
  expect(await limiter.take({ ...someone, address: 'elsewhere' })).toMatchObject({ remaining: 29 });
});
