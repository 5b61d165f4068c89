import { collectDefaultMetrics } from 'prom-client';

import { parseSettings, productionSchema, toModelOptions, toReaderOptions } from './config';
import { readEnvironment } from './environment';
import { createGenerator } from './generation';
import { createApp, createMetricsApp } from './http/app';
import { listen, type Listener } from './http/listen';
import { runUntilSignalled } from './lifecycle';
import { createLimiter } from './limits/limiter';
import { openPostgresCounters } from './limits/postgres-counters';
import { createLogger } from './logger';
import { createMetrics } from './metrics';
import { createOpenAiModel } from './model/openai-model';
import { createScreenshotReader } from './screenshots';

await runUntilSignalled(async () => {
  const settings = parseSettings(productionSchema, readEnvironment());
  const logger = createLogger(settings.LOG_LEVEL);
  // Node's own report would print the error's message and fields, which can hold a user's text.
  process.on('uncaughtException', cause => {
    logger.fatal({ cause }, 'crashed');
    process.exit(1);
  });
  if (settings.ADDRESS_HASH_KEY.length < 16) {
    logger.warn('ADDRESS_HASH_KEY is short enough to guess. Make one with: openssl rand -hex 32');
  }

  const counters = await openPostgresCounters(settings.DATABASE_URL, logger);
  const limiter = createLimiter(counters.createCounter, settings, logger);
  const model = createOpenAiModel(toModelOptions(settings), logger);
  // Not awaited: a model that is down must not keep the server from starting.
  void model.learnDialect();
  const reader = createScreenshotReader({
    ...toReaderOptions(settings),
    // The build writes the worker beside this file.
    worker: { filename: new URL('ocr-worker.js', import.meta.url).href, execArgv: [] },
  });
  const generate = createGenerator({ model, reader, deadlineMs: settings.MODEL_DEADLINE_MS });
  const metrics = createMetrics();

  let monitoring: Listener | undefined;
  if (settings.METRICS_PORT !== undefined) {
    collectDefaultMetrics({ register: metrics.registry });
    monitoring = await listen(createMetricsApp(metrics), {
      host: settings.METRICS_HOST,
      port: settings.METRICS_PORT,
      setBy: 'METRICS_HOST and METRICS_PORT',
    });
  }

  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const tls = cert && key && { cert, key };
  const api = await listen(createApp({ generate, limiter, logger, metrics, settings }), {
    // Plain HTTP believes forwarded addresses, so it stays on this machine unless told otherwise.
    host: settings.HOST ?? (tls ? undefined : '127.0.0.1'),
    port: settings.PORT,
    tls,
  });
  logger.info({ url: api.url, metricsUrl: monitoring?.url }, 'listening');

  return async () => {
    logger.info('stopping');
    await api.close();
    await Promise.all([monitoring?.close(), reader.close(), counters.close()]);
    logger.info('stopped');
  };
});
