import { randomUUID } from 'node:crypto';

import type { Generate, GenerationJob, GenerationOutcome } from '../../apps/server/src/generation';
import { toServiceError, type ServiceError } from '../../apps/server/src/service-error';

export interface Finding {
  result: 'ok' | 'warning' | 'failed';
  summary: string;
  /** The evidence, then what to change. */
  notes: string[];
}

export interface Trial {
  answer: Partial<GenerationOutcome>;
  firstCardMs?: number;
  failure?: ServiceError;
}

interface TrialInput {
  chat?: Partial<GenerationJob['request']>;
  images?: Buffer[];
}

export const explain = ({ message, details }: ServiceError) => details.hint ?? message;

/** Asks for replies as the app does. A typed chat's verdict comes with its first card, so it stops there. */
export async function runTrial(
  generate: Generate,
  { chat, images = [] }: TrialInput
): Promise<Trial> {
  const trial: Trial = { answer: {} };
  const client = new AbortController();
  const startedAt = performance.now();
  try {
    trial.answer = await generate({
      request: { installId: randomUUID(), kind: 'reply', tone: 'confident', ...chat },
      images,
      signal: client.signal,
      onSuggestion(line) {
        if (trial.firstCardMs !== undefined) return;
        trial.firstCardMs = performance.now() - startedAt;
        trial.answer = line;
        if (images.length === 0) client.abort();
      },
    });
  } catch (error) {
    if (!client.signal.aborted) trial.failure = toServiceError(error);
  }
  return trial;
}
