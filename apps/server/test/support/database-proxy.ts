import { connect, createServer } from 'node:net';

import pg from 'pg';
import { onTestFinished } from 'vitest';

import { listenOnLoopback } from './completions';

/** Stands between a server and PostgreSQL, so that an outage touches no one else's database. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = 'up';

  function forward(from, to) {
    sockets.add(from);
    from.on('data', chunk => state === 'up' && to.write(chunk));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.destroy();
    });
  }

  const proxy = createServer({ noDelay: true }, client => {
    if (state === 'down') return client.resetAndDestroy();
    const database = connect(target);
    forward(client, database);
    forward(database, client);
  });

  /** `down` resets every connection. `silent` keeps them open and passes nothing on. */
  function set(next) {
    state = next;
    if (state === 'down') for (const socket of sockets) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', await listenOnLoopback(proxy));
  onTestFinished(() => {
    set('down');
    proxy.close();
  });
  return { url: url.href, set };
}
