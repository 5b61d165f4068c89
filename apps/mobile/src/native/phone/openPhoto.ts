import ImageResizer from '@bam.tech/react-native-image-resizer';
import { readFile } from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';

import type { Band, JpegOptions, OpenPhoto } from '../photos';
import { localPathOf, removeIfPresent, uriOf } from './files';
import { makeTemporaryFolder } from './temporaryFiles';

async function encode(uri: string, { maxSide, quality }: JpegOptions): Promise<string> {
  const rotation = 0;
  const outputFolder = undefined;
  const keepMetadata = false;
  const { path } = await ImageResizer.createResizedImage(
    uri,
    maxSide,
    maxSide,
    'JPEG',
    Math.round(quality * 100),
    rotation,
    outputFolder,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true }
  );
  return readFile(path, 'base64').finally(() => removeIfPresent(path));
}

function crop(uri: string, width: number, { top, height }: Band) {
  return ImageEditor.cropImage(uri, {
    offset: { x: 0, y: top },
    size: { width, height },
    // Android carries the orientation over only to a JPEG, along with GPS tags that `encode` drops.
    format: 'jpeg',
    quality: 1,
  });
}

export async function openPhoto(source: string): Promise<OpenPhoto> {
  // Read from a copy: another app's grant can lapse, and the resizer then crashes.
  const uri = uriOf(await localPathOf(source, await makeTemporaryFolder()));
  // This reads the header, so a tall image is not scaled; local files never enter the disk cache.
  const { width, height } = await Image.getSize(uri);
  // iOS measures a file that is not an image as 0 by 0.
  if (!(width > 0 && height > 0)) throw new Error('The file is not an image.');

  return {
    width,
    height,
    async toJpeg(options) {
      if (!options.band) return encode(uri, options);
      const piece = await crop(uri, width, options.band);
      return encode(piece.uri, options).finally(() => removeIfPresent(piece.path));
    },
  };
}
