import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';

import type { Logger } from './logger';

// The same path from src/ and from dist/.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

const POOL_SIZE = 10;
/** Also bounds the wait for a free connection. */
const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 3000;

// PostgreSQL gives up before we do, so a query we stopped waiting for does not count later.
// Every request updates the overall count's row: waiting for the disk would put them in one queue.
const SESSION_SETTINGS = `
  SET statement_timeout = ${QUERY_TIMEOUT_MS - 500};
  SET synchronous_commit = off`;

async function migrate(connection: pg.ClientConfig, logger: Logger) {
  const client = new pg.Client(connection);
  await client.connect();
  try {
    const { rows } = await client.query<{ name: string }>('SELECT current_schema() AS name');
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'wingline_migrations',
      migrationsSchema: rows[0]?.name,
      singleTransaction: true,
      // Servers that start together take turns.
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
    for (const { name } of applied) logger.info({ migration: name }, 'migrated');
  } finally {
    await client.end();
  }
}

/** Brings the schema up to date and returns a pool that reconnects by itself. */
export async function openDatabase(url: string, logger: Logger): Promise<pg.Pool> {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    application_name: 'wingline',
  };
  await migrate(connection, logger).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Could not prepare the database at DATABASE_URL: ${reason}`, { cause });
  });

  const pool = new pg.Pool({
    ...connection,
    max: POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
    onConnect: client => client.query(SESSION_SETTINGS),
  });
  pool.on('error', cause => logger.warn({ cause }, 'lost an idle database connection'));
  return pool;
}
