import { toCleanJpeg } from './images';
import type { ScreenshotReader } from './reader';

/** Leaves the reading to the vision model. */
export function createModelReader(): ScreenshotReader {
  return {
    async read(uploads, _subject, signal) {
      const images: Buffer[] = [];
      // One at a time, since a decoded image is far larger than its upload.
      for (const [index, upload] of uploads.entries()) {
        images.push(await toCleanJpeg(upload, index, signal));
      }
      return { found: 'images', images };
    },
    close: () => Promise.resolve(),
  };
}
