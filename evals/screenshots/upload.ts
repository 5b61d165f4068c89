import { LIMITS } from '@wingline/contracts';
import sharp from 'sharp';

import { planBands } from '../../apps/mobile/src/forms/bands';

/** The JPEGs that the app would send for this file: one, or the pieces of a tall capture. */
export async function asUploaded(file: string): Promise<Buffer[]> {
  const { width, height } = (await sharp(file).metadata()).autoOrient;
  return Promise.all(
    planBands(width, height).map(band =>
      sharp(file, { autoOrient: true })
        .extract({ left: 0, top: 0, width, height, ...band })
        .resize(LIMITS.imageSide, LIMITS.imageSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: LIMITS.imageQuality * 100 })
        .toBuffer()
    )
  );
}
