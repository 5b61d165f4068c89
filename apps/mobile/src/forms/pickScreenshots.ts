import { LIMITS } from '@wingline/contracts';

import type { PhotoOrigin, PhotoSource, PickResult } from '../native';
import type { Services } from '../state';
import type { Screenshot } from '../storage';
import { prepareScreenshots } from './screenshots';

export const PHOTOS_DENIED =
  "To allow photos, open your phone's Settings, choose Wingline and turn on Photos.";

interface Picked {
  added: Screenshot[];
  problem: string | null;
  denied?: boolean;
}

interface PickOptions {
  existing?: readonly Screenshot[];
  onPreparing?: () => void;
}

/** Screenshots ready to send, from a picker or from the URIs that another app shared. */
export function pickScreenshots(
  { withPhotos, appLock, feedback }: Services,
  from: PhotoOrigin | string[],
  { existing = [], onPreparing }: PickOptions = {}
): Promise<Picked> {
  async function pick(photos: PhotoSource): Promise<Picked> {
    const picked: PickResult = Array.isArray(from)
      ? { status: 'picked', uris: from }
      : await appLock.runErrand(() => photos.pick(from, LIMITS.screenshots - existing.length));
    if (picked.status !== 'picked')
      return { added: [], problem: null, denied: picked.status === 'denied' };
    onPreparing?.();
    return prepareScreenshots(photos, picked.uris, existing);
  }

  return withPhotos(pick).catch((error: unknown) => {
    feedback.report(error);
    return { added: [], problem: "Couldn't open your photos. Try again." };
  });
}
