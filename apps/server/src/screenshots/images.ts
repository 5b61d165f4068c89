import { decodedBytes, LIMITS } from '@wingline/contracts';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';

import { ServiceError } from '../service-error';
import type { Pixels } from './scan/raster';

// Room for a 16-megapixel photo from a client that skips the resize.
const MAX_PIXELS = 4096 * 4096;
// An interlaced image is held whole while it is decoded, and 16-bit colour doubles it.
const MAX_PIXEL_BYTES = MAX_PIXELS * 4;
// Nothing that the app sends is larger.
const USUAL_PIXEL_BYTES = LIMITS.imageSide ** 2 * 4;
// Above the app's own quality, so that encoding a second time blurs no text.
const JPEG_QUALITY = 85;
const SMALL_WIDTH = 560;
const ENLARGED = { width: 640, height: 1600 };

// libvips would otherwise keep users' pixels in its cache, and parse formats that we don't accept.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map(name => `VipsForeignLoad${name}`) });

// Shared by every request, since memory is.
const largeImageQueue = pLimit(1);

const pixelBytes = ({ width, height, channels, depth }: Metadata) =>
  width * height * channels * (depth === 'ushort' ? 2 : 1);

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
  const metadata = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new ServiceError('unsupported_media', `${field}: must be a JPEG, PNG or WebP image`);
    });
  if (metadata.width * metadata.height > MAX_PIXELS) {
    throw new ServiceError('too_large', `${field}: must have ${MAX_PIXELS} pixels or fewer`);
  }
  if (pixelBytes(metadata) > MAX_PIXEL_BYTES) {
    throw new ServiceError(
      'too_large',
      `${field}: must decode to ${MAX_PIXEL_BYTES} bytes or fewer`
    );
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
  signal: AbortSignal,
  output: (fitted: Sharp) => Promise<Output>
): Promise<Output> {
  const fitted = sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(LIMITS.imageSide, LIMITS.imageSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  const refuse = () => {
    throw new ServiceError('invalid_request', `${fieldAt(index)}: is damaged or cut short`);
  };
  const decode = () => {
    signal.throwIfAborted();
    return output(fitted).catch(refuse);
  };
  const isLarge = pixelBytes(await fitted.metadata().catch(refuse)) > USUAL_PIXEL_BYTES;
  return isLarge ? largeImageQueue(decode) : decode();
}

/** Encoding afresh drops all metadata. */
export const toCleanJpeg = (image: Buffer, index: number, signal: AbortSignal): Promise<Buffer> =>
  convert(image, index, signal, fitted => fitted.jpeg({ quality: JPEG_QUALITY }).toBuffer());

/** Small screenshots are enlarged, so that text has about the same size in all of them. */
export const toPixels = (image: Buffer, index: number, signal: AbortSignal): Promise<Pixels> =>
  convert(image, index, signal, async fitted => {
    if ((await fitted.metadata()).autoOrient.width < SMALL_WIDTH) {
      fitted.resize({ ...ENLARGED, fit: 'inside', withoutEnlargement: false });
    }
    const { data, info } = await fitted.raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  });
