import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { createGenerator } from '../src/generation';
import type { Generate } from '../src/generation/generator';
import type { Limiter } from '../src/limits/limiter';
import { createScreenshotReader } from '../src/screenshots';
import { createFakeModel } from '../test/fake-model';

export const switchesSchema = z.strictObject({
  behaviour: z.enum(['suggestions', 'no-chat', 'refusal', 'rate-limit']),
  delayMs: z.int().min(0).max(120_000),
});
export type Switches = z.infer<typeof switchesSchema>;

const RETRY_AFTER_SECONDS = 40;

/** The 429 comes from here, since a 429 from a model is an outage. */
export function switchLimiter(limiter: Limiter, switches: Switches): Limiter {
  return {
    ...limiter,
    take: async caller =>
      switches.behaviour === 'rate-limit'
        ? { granted: false, limit: 'install', retryAfter: RETRY_AFTER_SECONDS }
        : limiter.take(caller),
  };
}

/** Makes the switches work whichever model and reader are behind `generate`. */
export function switchGenerator(generate: Generate, switches: Switches): Generate {
  // This reader passes every image on, so the fake model has the last word.
  const reader = createScreenshotReader({ kind: 'model' });

  return async job => {
    const { behaviour, delayMs } = switches;
    if (delayMs) await sleep(delayMs, undefined, { signal: job.signal });
    const isForced = behaviour === 'refusal' || (behaviour === 'no-chat' && job.images.length > 0);
    if (!isForced) return generate(job);
    const model = createFakeModel();
    model.behaviour = behaviour;
    return createGenerator({ model, reader })(job);
  };
}
