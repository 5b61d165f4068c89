import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';

import { settingsSchema } from '../src/config';
import { createGenerator } from '../src/generation';
import { createApp } from '../src/http/app';
import { listen, type Listener } from '../src/http/listen';
import { createLimiter } from '../src/limits/limiter';
import { openPostgresCounters, type Counters } from '../src/limits/postgres-counters';
import { createLogger, type Logger } from '../src/logger';
import { createMetrics } from '../src/metrics';
import { createOpenAiModel } from '../src/model/openai-model';
import { createScreenshotReader, type ScreenshotReaderOptions } from '../src/screenshots';
import { ServiceError } from '../src/service-error';
import { createFakeModel } from '../test/fake-model';
import { sourceWorker } from './source-worker';
import { switchesSchema, switchGenerator, switchLimiter, type Switches } from './switches';

export const devSettingsSchema = settingsSchema
  .partial({ DATABASE_URL: true, MODEL_BASE_URL: true, MODEL_NAME: true })
  .refine(
    settings => !settings.MODEL_BASE_URL || settings.MODEL_NAME,
    'MODEL_NAME must be set with MODEL_BASE_URL'
  );

interface StandInOptions {
  /** 0 picks a free one. */
  port: number;
  /** A real model's address and name. Without it, suggestions are canned. */
  model?: Parameters<typeof createOpenAiModel>[0];
  reader?: ScreenshotReaderOptions;
  /** For the database, the limits and the deadline. Without DATABASE_URL, counts are in memory. */
  settings?: z.infer<typeof devSettingsSchema>;
  logger?: Logger;
}

const memoryCounters: Counters = {
  createCounter: options => new RateLimiterMemory(options),
  close: async () => {},
};

/** The real HTTP app on loopback, with a stand-in for whatever it is not given. */
export async function startStandInServer({
  port,
  model,
  reader: readerOptions = { kind: 'ocr' },
  settings = devSettingsSchema.parse({}),
  logger = createLogger('silent'),
}: StandInOptions): Promise<Listener> {
  const { DATABASE_URL: databaseUrl, MODEL_DEADLINE_MS: deadlineMs } = settings;
  const counters = databaseUrl ? await openPostgresCounters(databaseUrl, logger) : memoryCounters;
  const reader = createScreenshotReader({ ...readerOptions, worker: sourceWorker });
  const real = model && createOpenAiModel(model, logger);
  void real?.learnDialect();
  const writer = real ?? createFakeModel();
  const switches: Switches = { behaviour: 'suggestions', delayMs: 0 };

  const app = createApp({
    generate: switchGenerator(createGenerator({ model: writer, reader, deadlineMs }), switches),
    limiter: switchLimiter(createLimiter(counters.createCounter, settings, logger), switches),
    metrics: createMetrics(),
    logger,
    settings,
  });

  const describe = () => ({
    model: model?.name ?? null,
    database: databaseUrl ? 'postgres' : 'stand-in',
    reader: readerOptions.kind,
    ...switches,
  });
  app.get('/stand-in', context => context.json(describe()));
  app.put('/stand-in', async context => {
    const change = switchesSchema.partial().safeParse(await context.req.json().catch(() => null));
    if (!change.success) throw new ServiceError('invalid_request', z.prettifyError(change.error));
    Object.assign(switches, change.data);
    return context.json(describe());
  });

  const listener = await listen(app, { host: '127.0.0.1', port });
  return {
    url: listener.url,
    async close() {
      await listener.close(0);
      await Promise.all([reader.close(), counters.close()]);
    },
  };
}
