import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';

import { useServices } from '../state';

const TICK_MS = 250;

/** The seconds left. It goes by the clock, since timers stop while the app is in the background. */
export function useCountdown(seconds: number): number {
  const { now } = useServices();
  const [passed, setPassed] = useState(0);
  useEffect(() => {
    if (seconds === 0) return;
    const start = now();
    const tick = () => setPassed(Math.min(seconds, differenceInSeconds(now(), start)));
    const timer = setInterval(tick, TICK_MS);
    return () => {
      clearInterval(timer);
      setPassed(0);
    };
  }, [now, seconds]);
  return Math.max(0, seconds - passed);
}
