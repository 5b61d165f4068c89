import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { LIMITS } from '@wingline/contracts';

import type { App } from './app';

interface ListenOptions {
  /** Every interface when undefined. */
  host: string | undefined;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
  /** The settings to name if the address cannot be used. */
  setBy?: string;
}

export interface Listener {
  url: string;
  /** Stops accepting connections, and gives the requests in flight `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
}

const TIMEOUTS = {
  headersTimeout: 10_000,
  connectionsCheckingInterval: 1000,
  // Only a backstop: readBody answers a slow body sooner, and in our own format.
  requestTimeout: 2 * LIMITS.clientTimeoutMs,
  // Longer than a load balancer's usual 60 s, so it never reuses a connection as we close it.
  keepAliveTimeout: 65_000,
};
// Node's default of 511 drops part of a burst, which then waits a second to connect again.
const BACKLOG = 4096;
const DRAIN_CHECK_MS = 100;

function createServer(tls: ListenOptions['tls']): http.Server {
  if (!tls) return http.createServer(TIMEOUTS);
  try {
    return https.createServer({ ...TIMEOUTS, ...tls, handshakeTimeout: TIMEOUTS.headersTimeout });
  } catch (cause) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be a matching PEM pair.', { cause });
  }
}

export async function listen(app: App, options: ListenOptions): Promise<Listener> {
  const { host, port, tls, setBy = 'HOST and PORT' } = options;
  const server = createServer(tls);
  let unanswered = 0;
  server.on('request', (_request, response) => {
    unanswered += 1;
    response.on('close', () => (unanswered -= 1));
    if (!server.listening) response.setHeader('Connection', 'close');
  });
  server.on('request', getRequestListener(app.fetch));
  server.listen({ host, port, backlog: BACKLOG });
  await once(server, 'listening').catch((cause: Error) => {
    throw new Error(`Check ${setBy}: ${cause.message}`, { cause });
  });

  const bound = server.address() as AddressInfo;
  const address = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return {
    url: `${tls ? 'https' : 'http'}://${address}:${bound.port}`,
    async close(graceMs = LIMITS.clientTimeoutMs) {
      const giveUpAt = Date.now() + graceMs;
      // close() alone would wait for each kept-alive connection to time out.
      const timer = setInterval(() => {
        if (!unanswered || Date.now() > giveUpAt) server.closeAllConnections();
      }, DRAIN_CHECK_MS);
      await new Promise(resolve => server.close(resolve));
      clearInterval(timer);
    },
  };
}
