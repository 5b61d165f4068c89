import { useSyncExternalStore } from 'react';

import { useOnline, useServices } from '../state';
import type { Call } from './call';

const TICK_MS = 250;

function tick(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}
const still = () => () => undefined;

/** Seconds until the server takes a request. By the clock, as timers stop in the background. */
export function useWait(call: Call<unknown>): number {
  const { now } = useServices();
  const retryAt = call.status === 'failed' && call.failure.details.retryAfter ? call.retryAt : 0;
  return useSyncExternalStore(retryAt ? tick : still, () =>
    Math.max(0, Math.ceil((retryAt - now().getTime()) / 1000))
  );
}

/** Whether another request can be made now. */
export function useCanAsk(call: Call<unknown>): boolean {
  const online = useOnline();
  return useWait(call) === 0 && online && call.status !== 'running';
}
