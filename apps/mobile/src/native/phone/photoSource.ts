import type { PhotoSource } from '../photos';
import { openPhoto } from './openPhoto';
import { pickFromFiles, pickFromGallery } from './photoPickers';
import { sweepTemporaryFiles } from './temporaryFiles';

export function createPhotoSource(): PhotoSource {
  return {
    pick: (origin, limit) => (origin === 'gallery' ? pickFromGallery(limit) : pickFromFiles(limit)),
    open: openPhoto,
    sweep: sweepTemporaryFiles,
  };
}
