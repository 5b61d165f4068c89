import { LIMITS } from '@wingline/contracts';
import { useRef, useState } from 'react';

import type { PhotoOrigin, PhotoSource, PickResult } from '../native';
import { useServices } from '../state';
import type { Screenshot } from '../storage';
import { prepareScreenshots } from './screenshots';

/** A form's screenshots. They are resized on picking and then live in memory alone. */
export function useScreenshots(prefilled: readonly Screenshot[] = []) {
  const { withPhotos, appLock } = useServices();
  const [items, setItems] = useState(prefilled);
  const [preparing, setPreparing] = useState(false);
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const choosing = useRef(false);

  async function take(photos: PhotoSource, picked: PickResult) {
    setDenied(picked.status === 'denied');
    if (picked.status !== 'picked') return;
    setPreparing(true);
    const prepared = await prepareScreenshots(photos, picked.uris, items);
    setItems(current => [...current, ...prepared.added]);
    setProblem(prepared.problem);
  }

  function add(choose: (photos: PhotoSource) => PickResult | Promise<PickResult>) {
    if (choosing.current) return;
    choosing.current = true;
    setProblem(null);
    withPhotos(async photos => take(photos, await choose(photos)))
      .catch(() => setProblem("Couldn't open your photos. Try again."))
      .finally(() => {
        choosing.current = false;
        setPreparing(false);
      });
  }

  const room = LIMITS.screenshots - items.length;
  return {
    items,
    room,
    preparing,
    denied,
    problem,
    pick: (origin: PhotoOrigin) =>
      add(photos => appLock.runErrand(() => photos.pick(origin, room))),
    addShared: (uris: string[]) => add(() => ({ status: 'picked', uris })),
    clear: () => setItems([]),
    remove(index: number) {
      setItems(items.filter((_, position) => position !== index));
      setProblem(null);
    },
    moveEarlier: (index: number) =>
      setItems([
        ...items.slice(0, index - 1),
        ...items.slice(index - 1, index + 1).reverse(),
        ...items.slice(index + 1),
      ]),
  };
}

export type Screenshots = ReturnType<typeof useScreenshots>;
