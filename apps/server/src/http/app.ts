import helmet from 'helmet';
import { Hono } from 'hono';
import { requestId } from 'hono/request-id';

import type { Metrics } from '../metrics';
import { ServiceError, toServiceError } from '../service-error';
import { openAnswer, type NodeEnvironment } from './answer';
import { createGenerateRoute, type Services } from './generate-route';

export type App = Hono<NodeEnvironment>;

const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } },
  // The operator's other hosts are not ours to speak for.
  strictTransportSecurity: { includeSubDomains: false },
});

export function createApp(services: Services): App {
  const app: App = new Hono();

  // With a header name, it would take an ID from the client, and so put a client's text in the log.
  app.use(requestId({ headerName: '' }));

  // Set on Node's response, since a streamed answer sends its headers before the handler returns.
  app.use((context, next) => {
    const { incoming, outgoing } = context.env;
    setSecurityHeaders(incoming, outgoing, () => {});
    outgoing.setHeader('Cache-Control', 'no-store, no-transform');
    outgoing.setHeader('X-Request-Id', context.get('requestId'));
    return next();
  });

  app.post('/generate', createGenerateRoute(services));

  app.get('/health', async context => {
    await services.limiter.check();
    return context.json({ status: 'ok' });
  });

  app.notFound(context =>
    openAnswer(context).fail(new ServiceError('not_found', 'The API is POST /generate.'))
  );

  app.onError((cause, context) => {
    services.logger.error({ requestId: context.get('requestId'), cause }, 'request failed');
    return openAnswer(context).fail(toServiceError(cause));
  });

  return app;
}

/** Served on a port of its own, away from the public one. */
export function createMetricsApp({ registry }: Metrics): App {
  const app: App = new Hono();
  app.get('/metrics', async context =>
    context.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType })
  );
  return app;
}
