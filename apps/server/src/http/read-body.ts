import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';

import { LIMITS } from '@wingline/contracts';

import { ServiceError } from '../service-error';

// A poor connection keeps this pace; one that only holds a place does not.
const PACE = { bytes: 8 * 1024, everyMs: 5000 };
// The app must hear of a slow upload before it gives up by itself.
const LONGEST_UPLOAD_MS = LIMITS.clientTimeoutMs - PACE.everyMs;

function checkSize(bytes: number) {
  if (bytes <= LIMITS.requestBytes) return;
  throw new ServiceError('too_large', `body: must be ${LIMITS.requestBytes} bytes or fewer`);
}

function checkFormat({ headers }: IncomingMessage) {
  if (!/^application\/json\s*(;|$)/i.test(headers['content-type'] ?? '')) {
    throw new ServiceError('unsupported_media', 'Content-Type: must be application/json');
  }
  if ((headers['content-encoding'] ?? 'identity') !== 'identity') {
    throw new ServiceError('unsupported_media', 'Content-Encoding: must not be set');
  }
}

/**
 * Reads a body within the size and time limits. `holdBytes` hears of bytes as they arrive, not as
 * they are declared, and stops the read by throwing.
 */
export async function readBody(
  incoming: IncomingMessage,
  holdBytes: (count: number) => void
): Promise<Buffer> {
  const mostBytes = Number(incoming.headers['content-length'] ?? LIMITS.requestBytes);
  checkSize(mostBytes);
  checkFormat(incoming);

  return new Promise((resolve, reject) => {
    // One growing buffer: a list of one-byte chunks would take a hundred times the body's size.
    let body = Buffer.alloc(0);
    let size = 0;
    let sizeAtLastCheck = 0;
    let waitedMs = 0;

    function append(chunk: Buffer) {
      const needed = size + chunk.length;
      try {
        checkSize(needed);
        holdBytes(chunk.length);
      } catch (error) {
        return settle(error);
      }
      if (needed > body.length) body = Buffer.concat([body], Math.min(needed * 2, mostBytes));
      size += chunk.copy(body, size);
    }

    function checkPace() {
      waitedMs += PACE.everyMs;
      if (size - sizeAtLastCheck < PACE.bytes || waitedMs >= LONGEST_UPLOAD_MS) {
        settle(new ServiceError('request_timeout', 'body: arrived too slowly'));
      }
      sizeAtLastCheck = size;
    }

    function settle(error: unknown) {
      clearInterval(timer);
      stopWatching();
      incoming.off('data', append);
      if (error) reject(error);
      else resolve(body.subarray(0, size));
    }

    const timer = setInterval(checkPace, PACE.everyMs);
    const stopWatching = finished(incoming, cause =>
      settle(cause && new ServiceError('invalid_request', 'body: was cut short', { cause }))
    );
    incoming.on('data', append);
  });
}
