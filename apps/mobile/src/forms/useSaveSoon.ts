import { duration } from '@wingline/design';
import { useEffect, useState } from 'react';

function createSaver() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waiting: (() => unknown) | undefined;

  function flush() {
    const save = waiting;
    waiting = undefined;
    save?.();
  }

  function soon(save: () => unknown) {
    waiting = save;
    clearTimeout(timer);
    timer = setTimeout(flush, duration.base);
  }
  return { soon, flush };
}

/** Runs the latest save when typing pauses, or when the component goes. */
export function useSaveSoon() {
  const [saver] = useState(createSaver);
  useEffect(() => saver.flush, [saver]);
  return saver;
}
