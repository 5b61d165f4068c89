import { decodedBytes, LIMITS } from '@wingline/contracts';
import sharp, { type Sharp } from 'sharp';

import { ServiceError } from '../service-error';
import type { Pixels } from './scan/raster';

// Room for a 16-megapixel photo from a client that skips the resize.
const MAX_PIXELS = 4096 * 4096;
// Above the app's own quality, so that encoding a second time blurs no text.
const JPEG_QUALITY = 85;
const SMALL_WIDTH = 560;
const ENLARGED = { width: 640, height: 1600 };

// libvips would otherwise keep users' pixels in its cache, and parse formats that we don't accept.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map(name => `VipsForeignLoad${name}`) });

const fieldAt = (index: number) => (index === 0 ? 'imageBase64' : `moreImagesBase64.${index - 1}`);

async function decodeImage(base64: string, field: string): Promise<Buffer> {
  const unwrapped = base64.replace(/[\r\n]/g, '');
  if (decodedBytes(unwrapped) > LIMITS.imageBytes) {
    throw new ServiceError('too_large', `${field}: must be ${LIMITS.imageBytes} bytes or fewer`);
  }
  // Node skips what isn't base64, so a short result means that some of the text wasn't.
  const image = Buffer.from(unwrapped, 'base64');
  if (image.length === 0 || image.length !== decodedBytes(unwrapped)) {
    throw new ServiceError('invalid_request', `${field}: must be base64, with no data: prefix`);
  }
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new ServiceError('unsupported_media', `${field}: must be a JPEG, PNG or WebP image`);
    });
  if (width * height > MAX_PIXELS) {
    throw new ServiceError('too_large', `${field}: must have ${MAX_PIXELS} pixels or fewer`);
  }
  return image;
}

/** Checks the uploads from their headers alone, so it is cheap enough to run before the limiter. */
export async function decodeImages(base64: string[]): Promise<Buffer[]> {
  const images: Buffer[] = [];
  for (const [index, text] of base64.entries())
    images.push(await decodeImage(text, fieldAt(index)));
  return images;
}

/** Hands the image to `output` upright, opaque and within the size rule. */
async function convert<Output>(
  image: Buffer,
  index: number,
  output: (fitted: Sharp) => Promise<Output>
): Promise<Output> {
  const fitted = sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(LIMITS.imageSide, LIMITS.imageSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return output(fitted).catch(() => {
    throw new ServiceError('invalid_request', `${fieldAt(index)}: is damaged or cut short`);
  });
}

/** Encoding afresh drops all metadata. */
export const toCleanJpeg = (image: Buffer, index: number): Promise<Buffer> =>
  convert(image, index, fitted => fitted.jpeg({ quality: JPEG_QUALITY }).toBuffer());

/** Small screenshots are enlarged, so that text has about the same size in all of them. */
export const toPixels = (image: Buffer, index: number): Promise<Pixels> =>
  convert(image, index, async fitted => {
    if ((await fitted.metadata()).autoOrient.width < SMALL_WIDTH) {
      fitted.resize({ ...ENLARGED, fit: 'inside', withoutEnlargement: false });
    }
    const { data, info } = await fitted.raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  });
