import { LIMITS } from '@wingline/contracts';
import { useRef, useState } from 'react';

import type { PhotoOrigin } from '../native';
import { useServices } from '../state';
import type { Screenshot } from '../storage';
import { pickScreenshots } from './pickScreenshots';

/** A form's screenshots. They are resized on picking and then live in memory alone. */
export function useScreenshots(prefilled: readonly Screenshot[] = [], wasDenied = false) {
  const services = useServices();
  const [items, setItems] = useState(prefilled);
  const [preparing, setPreparing] = useState(false);
  const [denied, setDenied] = useState(wasDenied);
  const [problem, setProblem] = useState<string | null>(null);
  const choosing = useRef(false);

  async function pick(origin: PhotoOrigin) {
    if (choosing.current) return;
    choosing.current = true;
    const onPreparing = () => setPreparing(true);
    const picked = await pickScreenshots(services, origin, { existing: items, onPreparing });
    choosing.current = false;
    setPreparing(false);
    setItems(current => [...current, ...picked.added]);
    setProblem(picked.problem);
    setDenied(Boolean(picked.denied));
  }

  return {
    items,
    room: LIMITS.screenshots - items.length,
    preparing,
    denied,
    problem,
    pick: (origin: PhotoOrigin) => void pick(origin),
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
