import { decodedBytes, LIMITS } from '@wingline/contracts';

import { IMAGE_TOO_LARGE } from '../calls';
import type { PhotoSource } from '../native';
import type { Screenshot } from '../storage';
import { planBands } from './bands';

// Leaves room in a request for everything that is not an image.
const IMAGE_SHARE_OF_REQUEST = 0.95;

type Prepared = { screenshot: Screenshot } | { problem: string };

async function prepare(photos: PhotoSource, uri: string, earlier: string[]): Promise<Prepared> {
  const photo = await photos.open(uri);
  const bands = planBands(photo.width, photo.height);
  if (earlier.length + bands.length > LIMITS.imagePieces) {
    return { problem: 'That capture is too long. Crop it to the latest messages.' };
  }

  const screenshot: Screenshot = [];
  for (const band of bands) {
    screenshot.push(
      await photo.toJpeg({ band, maxSide: LIMITS.imageSide, quality: LIMITS.imageQuality })
    );
  }
  const sent = [...earlier, ...screenshot].reduce((total, piece) => total + piece.length, 0);
  const tooLarge =
    sent > LIMITS.requestBytes * IMAGE_SHARE_OF_REQUEST ||
    screenshot.some(piece => decodedBytes(piece) > LIMITS.imageBytes);
  return tooLarge ? { problem: IMAGE_TOO_LARGE } : { screenshot };
}

/** Resizes picked images for upload. One that can't be used doesn't stop the others. */
export async function prepareScreenshots(
  photos: PhotoSource,
  uris: readonly string[],
  existing: readonly Screenshot[]
): Promise<{ added: Screenshot[]; problem: string | null }> {
  const added: Screenshot[] = [];
  const room = LIMITS.screenshots - existing.length;
  let problem = uris.length > room ? `Only ${LIMITS.screenshots} screenshots fit at once` : null;

  for (const uri of uris.slice(0, room)) {
    const prepared = await prepare(photos, uri, [...existing, ...added].flat()).catch(() => ({
      problem: "Couldn't open that file. Choose a JPEG, PNG or WebP image.",
    }));
    if ('problem' in prepared) problem = prepared.problem;
    else added.push(prepared.screenshot);
  }
  return { added, problem };
}
