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

const STALL_MS = 2500;

/**
 * Once started, ends a model's stream when it goes quiet. It is started when the cards are out,
 * since what follows them is not worth the rest of the deadline.
 */
export function createStallWatch(deadline: AbortSignal) {
  const call = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let giveUp = () => {};

  return {
    signal: call.signal,
    start: () => void (timer ??= setTimeout(() => giveUp(), STALL_MS)),

    async *over(pieces: AsyncIterable<string>): AsyncGenerator<string> {
      const source = pieces[Symbol.asyncIterator]();
      const cancel = () => call.abort(deadline.reason);
      deadline.addEventListener('abort', cancel);
      let next: IteratorResult<string> | undefined;
      try {
        for (;;) {
          next = await new Promise<typeof next>((resolve, reject) => {
            giveUp = () => resolve(undefined);
            source.next().then(resolve, reject);
          });
          if (!next || next.done) return;
          // A model that is stuck often writes white space for ever.
          if (next.value.trim()) timer?.refresh();
          yield next.value;
        }
      } finally {
        clearTimeout(timer);
        deadline.removeEventListener('abort', cancel);
        if (!next?.done) cancel();
      }
    },
  };
}
