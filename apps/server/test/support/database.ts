import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { readEnvironment } from '../../src/environment';

export const databaseUrl = readEnvironment().DATABASE_URL;

/** An empty schema of the caller's own, and an address that leads to it. */
export async function createSchema() {
  if (!databaseUrl) throw new Error('DATABASE_URL is not set.');
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c search_path=${name}`);

  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(`CREATE SCHEMA ${name}`);

  return {
    url: url.href,
    query: async (text: string, values?: unknown[]) => (await client.query(text, values)).rows,
    async drop() {
      await client.query(`DROP SCHEMA ${name} CASCADE`);
      await client.end();
    },
  };
}
