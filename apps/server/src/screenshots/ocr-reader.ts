import { availableParallelism } from 'node:os';

import { LIMITS } from '@wingline/contracts';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { ServiceError } from '../service-error';
import { toPixels } from './images';
import type { Language } from './languages';
import { readChat, readProfile } from './layout';
import type { Page } from './page';
import type { ScreenshotReader } from './reader';
import type { Pixels } from './scan/raster';

const THREADS = Math.min(2, availableParallelism());
/** Any more, and the last in line would leave the model too little of the deadline. */
const MOST_WAITING_IMAGES = 2 * LIMITS.imagePieces;
/** A small heap is collected often, which frees the pixels and engines that it points to. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 256 };
const IDLE_THREAD_MS = 60_000;
const RETRY_AFTER_SECONDS = 10;

type ScanPool = Pick<Piscina<Pixels, Page>, 'run' | 'destroy'>;

/** The file that a thread runs, and the options that Node needs to load it. */
export interface OcrWorker {
  filename: string;
  execArgv: string[];
}

export function createScanPool(worker: OcrWorker, languages: Language[]): ScanPool {
  return new Piscina<Pixels, Page>({
    ...worker,
    workerData: languages,
    minThreads: 1,
    maxThreads: THREADS,
    idleTimeout: IDLE_THREAD_MS,
    resourceLimits: HEAP_LIMITS,
  });
}

/** Reads on this server, so any text-only model will do and no image is sent on. */
export function createOcrReader(pool: ScanPool): ScreenshotReader {
  // Images wait here still compressed, and are decoded only once a thread is free.
  const queue = pLimit(THREADS);

  async function scan(image: Buffer, index: number, signal: AbortSignal): Promise<Page> {
    signal.throwIfAborted();
    const pixels = await toPixels(image, index, signal);
    return pool.run(pixels, { signal }).catch(() => {
      signal.throwIfAborted();
      throw new ServiceError('unavailable', 'The screenshot could not be read. Try again.', {
        hint: 'An OCR worker failed: check free memory and the files in OCR_LANGUAGE_DIR.',
      });
    });
  }

  return {
    async read(images, subject, signal) {
      if (queue.activeCount + queue.pendingCount + images.length > MOST_WAITING_IMAGES) {
        throw new ServiceError('busy', 'Too many screenshots are being read. Try again shortly.', {
          retryAfter: RETRY_AFTER_SECONDS,
        });
      }
      const pages = await queue.map(images, (image, index) => scan(image, index, signal));
      return subject === 'profile' ? readProfile(pages) : readChat(pages);
    },
    close: () => pool.destroy(),
  };
}
