import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { openDatabase } from '../database';
import type { Logger } from '../logger';
import type { CreateCounter } from './hourly-count';

export interface Counters {
  createCounter: CreateCounter;
  close(): Promise<void>;
}

const PURGE_EVERY_MS = 5 * 60_000;
const PURGE_BATCH = 5000;

// The library's own purge keeps IDs an hour longer, in one statement that a large table times out.
async function purgeExpired(pool: pg.Pool) {
  let deleted;
  do {
    ({ rowCount: deleted } = await pool.query(
      `DELETE FROM rate_limits WHERE key = ANY (ARRAY (
         SELECT key FROM rate_limits WHERE expire <= $1 LIMIT $2 FOR UPDATE SKIP LOCKED))`,
      [Date.now(), PURGE_BATCH]
    ));
  } while (deleted === PURGE_BATCH);
}

/** Counts that every server process on this database shares. */
export async function openPostgresCounters(url: string, logger: Logger): Promise<Counters> {
  const pool = await openDatabase(url, logger);
  const purge = () =>
    purgeExpired(pool).catch((cause: unknown) => logger.warn({ cause }, 'could not purge counts'));
  await purge();
  const timer = setInterval(purge, PURGE_EVERY_MS).unref();

  return {
    createCounter: options =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    close() {
      clearInterval(timer);
      return pool.end();
    },
  };
}
