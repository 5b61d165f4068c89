import { createHmac, randomBytes } from 'node:crypto';

import { LIMIT_NAMES, LIMITS, type LimitName } from '@wingline/contracts';

import type { Settings } from '../config';
import type { Logger } from '../logger';
import { ServiceError } from '../service-error';
import { createHourlyCount, type Charge, type CreateCounter } from './hourly-count';

interface Caller {
  installId: string;
  address: string;
}

/** Neither refund rejects. */
interface Grant {
  granted: true;
  /** What the install has left. */
  remaining: number;
  /** Gives the generation back to the install and its address. */
  refundCaller(failure: { isOutage: boolean }): Promise<void>;
  refundTotal(): Promise<void>;
}

interface Denial {
  granted: false;
  limit: LimitName;
  retryAfter: number;
}

/** Both methods reject with `unavailable` when the counts cannot be reached. */
export interface Limiter {
  /** Takes one generation from every limit, or from none. */
  take(caller: Caller): Promise<Grant | Denial>;
  check(): Promise<void>;
}

type LimitSettings = Pick<
  Settings,
  'ADDRESS_HASH_KEY' | 'ADDRESS_LIMIT_PER_HOUR' | 'TOTAL_LIMIT_PER_HOUR'
>;
type Keys = Record<LimitName, string>;

const EVERYONE = 'all';
const MIN_REFUNDS_PER_ADDRESS = 600;

export function createLimiter(
  createCounter: CreateCounter,
  settings: LimitSettings,
  logger: Logger
): Limiter {
  const hourly = (name: string, most: number) => createHourlyCount(createCounter, name, most);
  const counts = {
    address: hourly('address', settings.ADDRESS_LIMIT_PER_HOUR),
    install: hourly('install', LIMITS.generationsPerHour),
    total: hourly('total', settings.TOTAL_LIMIT_PER_HOUR),
    refunds: hourly('refunds', Math.max(settings.ADDRESS_LIMIT_PER_HOUR, MIN_REFUNDS_PER_ADDRESS)),
  };
  // A fixed or stored default would let whoever reads the table try every IPv4 address.
  const hashKey = settings.ADDRESS_HASH_KEY ?? randomBytes(32);

  function failClosed(cause: unknown): never {
    throw new ServiceError('unavailable', 'The service is unavailable. Try again shortly.', {
      retryAfter: 5,
      hint: 'Check PostgreSQL and DATABASE_URL.',
      cause,
    });
  }

  const logLostRefund = (cause: unknown) => logger.warn({ cause }, 'could not give a count back');

  async function giveBack(...charges: (Charge | undefined)[]) {
    await Promise.all(charges.map(charge => charge?.undo().catch(logLostRefund)));
  }

  /** Of several spent limits, names the one closest to the user and gives the longest wait. */
  async function deny(keys: Keys, reached: LimitName, seconds: number): Promise<Denial> {
    const waits = await Promise.all(
      LIMIT_NAMES.map(name => (name === reached ? seconds : counts[name].secondsToWait(keys[name])))
    ).catch(failClosed);
    const limit = LIMIT_NAMES.find((_, index) => waits[index]) ?? reached;
    return { granted: false, limit, retryAfter: Math.max(...waits) };
  }

  async function take({ installId, address }: Caller): Promise<Grant | Denial> {
    const keys: Keys = {
      address: createHmac('sha256', hashKey).update(address).digest('base64url'),
      install: installId,
      total: EVERYONE,
    };
    const charges: Partial<Record<LimitName, Charge>> = {};

    // The address goes first, so that one over its limit cannot fill the table with invented IDs.
    // The total goes last, so that a request refused by another limit never touches it.
    for (const limit of ['address', 'install', 'total'] as const) {
      const charge = await counts[limit].charge(keys[limit]).catch((cause: unknown) => {
        void giveBack(...Object.values(charges));
        return failClosed(cause);
      });
      charges[limit] = charge;
      if (charge.isOver) {
        await giveBack(...Object.values(charges));
        return deny(keys, limit, charge.secondsLeft);
      }
    }

    return {
      granted: true,
      remaining: charges.install?.remaining ?? 0,
      async refundCaller({ isOutage }) {
        // Outside an outage refunds run out, or one address's failures could use up the total.
        const refund = isOutage
          ? undefined
          : await counts.refunds.charge(keys.address).catch(logLostRefund);
        await giveBack(charges.install, refund?.isOver ? undefined : charges.address);
      },
      refundTotal: () => giveBack(charges.total),
    };
  }

  async function check() {
    await counts.total.secondsToWait(EVERYONE).catch(failClosed);
  }

  return { take, check };
}
