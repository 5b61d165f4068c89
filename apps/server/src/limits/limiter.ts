import { createHmac, randomBytes } from 'node:crypto';

import { LIMITS } from '@wingline/contracts';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Settings } from '../config';
import type { Logger } from '../logger';
import { ServiceError } from '../service-error';

export interface Caller {
  installId: string;
  address: string;
}

export type LimitName = 'address' | 'install' | 'total';

export type Verdict =
  /** `remaining` is the install's. `refund` never rejects. */
  | { granted: true; remaining: number; refund(): Promise<void> }
  | { granted: false; limit: LimitName; retryAfter: number };

/** Both methods reject with `unavailable` when the counts cannot be reached. */
export interface Limiter {
  /** Takes one generation from every limit, or from none. */
  take(caller: Caller): Promise<Verdict>;
  check(): Promise<void>;
}

export type LimitSettings = Pick<
  Settings,
  'ADDRESS_HASH_KEY' | 'ADDRESS_LIMIT_PER_HOUR' | 'TOTAL_LIMIT_PER_HOUR'
>;

export type CreateCounter = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

const HOUR_SECONDS = 3600;
const EVERYONE = 'all';
const MIN_REFUNDS_PER_ADDRESS = 600;

async function charge(counter: RateLimiterAbstract, key: string) {
  // The same atomic increment as consume(), which reports "over the limit" as a rejection.
  const { consumedPoints, remainingPoints, msBeforeNext } = await counter.penalty(key);
  const endsAt = Date.now() + msBeforeNext;
  return {
    isOver: consumedPoints > counter.points,
    remaining: remainingPoints,
    retryAfter: Math.max(1, Math.ceil(msBeforeNext / 1000)),
    async undo() {
      // Once its hour is over, a refund would add to the next one.
      if (Date.now() < endsAt) await counter.reward(key);
    },
  };
}

type Charge = Awaited<ReturnType<typeof charge>>;

export function createLimiter(
  createCounter: CreateCounter,
  settings: LimitSettings,
  logger: Logger
): Limiter {
  const hourly = (keyPrefix: string, points: number) =>
    createCounter({ keyPrefix, points, duration: HOUR_SECONDS });
  const counters = {
    address: hourly('address', settings.ADDRESS_LIMIT_PER_HOUR),
    install: hourly('install', LIMITS.generationsPerHour),
    total: hourly('total', settings.TOTAL_LIMIT_PER_HOUR),
    refunds: hourly('refunds', Math.max(settings.ADDRESS_LIMIT_PER_HOUR, MIN_REFUNDS_PER_ADDRESS)),
  };
  // A fixed or stored default would let whoever reads the table try every IPv4 address.
  const hashKey = settings.ADDRESS_HASH_KEY ?? randomBytes(32);

  function failClosed(cause: unknown): never {
    logger.error({ cause }, 'the database did not answer');
    throw new ServiceError('unavailable', 'The service is unavailable. Try again shortly.', {
      retryAfter: 5,
      hint: 'Check PostgreSQL and DATABASE_URL.',
    });
  }

  const logLostRefund = (cause: unknown) => logger.warn({ cause }, 'could not give a count back');

  async function giveBack(charges: Charge[]) {
    await Promise.all(charges.map(({ undo }) => undo().catch(logLostRefund)));
  }

  async function take({ installId, address }: Caller): Promise<Verdict> {
    const keys = {
      address: createHmac('sha256', hashKey).update(address).digest('base64url'),
      install: installId,
      total: EVERYONE,
    };
    const charges: Charge[] = [];

    // The address goes first, so that one over its limit cannot fill the table with invented IDs.
    // The total goes last, so that a request refused by another limit never touches it.
    for (const limit of ['address', 'install', 'total'] as const) {
      const taken = await charge(counters[limit], keys[limit]).catch((cause: unknown) => {
        void giveBack(charges);
        return failClosed(cause);
      });
      charges.push(taken);
      if (taken.isOver) {
        await giveBack(charges);
        return { granted: false, limit, retryAfter: taken.retryAfter };
      }
    }

    const [, install] = charges as [Charge, Charge, Charge];
    return {
      granted: true,
      remaining: install.remaining,
      async refund() {
        // A failed model call can still be billed, so an address cannot provoke them without end.
        const refunds = await charge(counters.refunds, keys.address).catch(logLostRefund);
        if (refunds) await giveBack(refunds.isOver ? [install] : charges);
      },
    };
  }

  async function check() {
    await counters.total.get(EVERYONE).catch(failClosed);
  }

  return { take, check };
}
