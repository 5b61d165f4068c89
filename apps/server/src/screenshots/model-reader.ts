import { convertImages } from './images';
import type { ScreenshotReader } from './reader';

// Above the app's own quality, so that encoding a second time blurs no text.
const JPEG_QUALITY = 85;

/** Leaves the reading to the vision model. Encoding afresh drops all metadata. */
export function createModelReader(): ScreenshotReader {
  return {
    async read(images, _subject, signal) {
      const jpegs = await convertImages(images, signal, image =>
        image.jpeg({ quality: JPEG_QUALITY }).toBuffer()
      );
      return { found: 'images', images: jpegs };
    },
    close: () => Promise.resolve(),
  };
}
