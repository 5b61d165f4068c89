import { LIMITS } from '@wingline/contracts';

import { ServiceError } from '../service-error';

// Leaves time for the upload and the way back before the app gives up.
export const DEFAULT_DEADLINE_MS = LIMITS.clientTimeoutMs - 3000;

/** Settles when `work` does, the time is up or the client leaves, even if `work` ignores its signal. */
export async function withinDeadline<Result>(
  milliseconds: number,
  client: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  client.throwIfAborted();
  const controller = new AbortController();
  const { signal } = controller;
  const leave = () => controller.abort(client.reason);
  const timer = setTimeout(() => {
    const hint = `No answer within ${milliseconds} ms (MODEL_DEADLINE_MS).`;
    controller.abort(new ServiceError('model_timeout', 'The model took too long.', { hint }));
  }, milliseconds);
  client.addEventListener('abort', leave);

  try {
    return await new Promise<Result>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      work(signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    client.removeEventListener('abort', leave);
  }
}
