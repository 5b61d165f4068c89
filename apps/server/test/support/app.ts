import { RateLimiterMemory } from 'rate-limiter-flexible';
import { onTestFinished } from 'vitest';

import { devSettingsSchema } from '../../dev/stand-in-server';
import { createApp, createMetricsApp } from '../../src/http/app';
import { listen } from '../../src/http/listen';
import { createLimiter } from '../../src/limits/limiter';
import { createLogger } from '../../src/logger';
import { createMetrics } from '../../src/metrics';
import { SUGGESTIONS } from './completions';
import { readMetrics } from './server-process';

export async function suggestThree({ onModelCall, onSuggestion }) {
  onModelCall();
  for (const suggestion of SUGGESTIONS) onSuggestion?.({ suggestion });
  return { suggestions: SUGGESTIONS, transcript: null };
}

export const failWith = error => async job => {
  job.onModelCall();
  throw error;
};

/** Lets a test hold work at one point until it has looked. */
export function createGate() {
  let open;
  const opened = new Promise(resolve => (open = resolve));
  return { open, opened };
}

/** The HTTP app in this process, around a generator that the test can replace. */
export async function startApp(environment = {}) {
  const settings = devSettingsSchema.parse(environment);
  const app = { generate: suggestThree, jobs: [], log: [] };
  const logger = createLogger('info', { write: line => app.log.push(JSON.parse(line)) });
  const limiter = createLimiter(options => new RateLimiterMemory(options), settings, logger);
  const metrics = createMetrics();
  const generate = job => {
    app.jobs.push(job);
    return app.generate(job);
  };

  const loopback = { host: '127.0.0.1', port: 0 };
  const api = await listen(createApp({ generate, limiter, logger, metrics, settings }), loopback);
  const monitoring = await listen(createMetricsApp(metrics), loopback);
  onTestFinished(() => Promise.all([api.close(0), monitoring.close(0)]));
  return Object.assign(app, { url: api.url, metrics: () => readMetrics(monitoring.url) });
}
