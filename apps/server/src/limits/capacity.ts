import type { Settings } from '../config';
import type { Metrics } from '../metrics';
import { ServiceError } from '../service-error';

export type CapacitySettings = Pick<Settings, 'MAX_REQUESTS_IN_FLIGHT' | 'MAX_MEGABYTES_IN_FLIGHT'>;

/** One request's part of this process. Asking for more than is left throws `busy`. */
export interface Share {
  holdBytes(count: number): void;
  startWork(): void;
  release(): void;
}

const RETRY_AFTER_SECONDS = 2;
// Uploads leave some room, so a flood of them does not shut out typed chats.
const UPLOAD_SHARE = 0.75;
const TYPED_BODY_BYTES = 32 * 1024;

export function createCapacity(settings: CapacitySettings, metrics: Metrics): () => Share {
  const maxBytes = settings.MAX_MEGABYTES_IN_FLIGHT * 1024 * 1024;
  const all = { requests: 0, bytes: 0 };

  function refuse(limit: string, setting: keyof CapacitySettings): never {
    metrics.limited.inc({ limit });
    throw new ServiceError('busy', 'The server is busy. Try again shortly.', {
      retryAfter: RETRY_AFTER_SECONDS,
      hint: `${setting} was reached.`,
    });
  }

  return function openShare() {
    const own = { requests: 0, bytes: 0 };

    function add(requests: number, bytes: number) {
      for (const tally of [own, all]) {
        tally.requests += requests;
        tally.bytes += bytes;
      }
      metrics.requestsInFlight.set(all.requests);
      metrics.bytesInFlight.set(all.bytes);
    }

    return {
      holdBytes(count) {
        const room = own.bytes + count > TYPED_BODY_BYTES ? maxBytes * UPLOAD_SHARE : maxBytes;
        if (all.bytes + count > room) refuse('bytes', 'MAX_MEGABYTES_IN_FLIGHT');
        add(0, count);
      },
      startWork() {
        const isFull = all.requests >= settings.MAX_REQUESTS_IN_FLIGHT;
        if (isFull) refuse('requests', 'MAX_REQUESTS_IN_FLIGHT');
        add(1, 0);
      },
      release: () => add(-own.requests, -own.bytes),
    };
  };
}
