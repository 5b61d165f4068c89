import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';

import type { Metrics } from '../metrics';
import { ServiceError } from '../service-error';
import { openAnswer } from './answer';
import { createGenerateRoute, toServiceError, type Services } from './generate-route';

export type App = Hono<{ Bindings: HttpBindings }>;

export function createApp(services: Services): App {
  const app: App = new Hono();

  app.post('/generate', createGenerateRoute(services));

  app.get('/health', async context => {
    await services.limiter.check();
    return context.json({ status: 'ok' });
  });

  app.notFound(context =>
    openAnswer(context).fail(new ServiceError('not_found', 'The API is POST /generate.'))
  );

  app.onError((cause, context) => {
    if (!(cause instanceof ServiceError)) services.logger.error({ cause }, 'request failed');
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
