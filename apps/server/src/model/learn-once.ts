import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const PAUSE = { stepMs: 1000, mostMs: 30_000 };

/**
 * Keeps what `probe` finds for the life of the process. Callers share one run of it, and a run
 * that fails is repeated on demand, after a pause that grows.
 */
export function learnOnce<Fact>(probe: () => Promise<Fact>, patienceMs: number) {
  let fact: Fact | undefined;
  let run: Promise<Fact> | undefined;
  let patience: Promise<unknown> | undefined;
  let failures = 0;
  let repeatAt = Infinity;

  function learn(): Promise<Fact> {
    if (run && Date.now() < repeatAt) return run;
    repeatAt = Infinity;
    run = probe();
    const settled = run.then(
      found => (fact = found),
      () => (repeatAt = Date.now() + Math.min(failures++ * PAUSE.stepMs, PAUSE.mostMs))
    );
    patience = Promise.race([settled, sleep(patienceMs, undefined, { ref: false })]);
    return run;
  }

  return {
    learn,
    known: () => fact,
    /** Undefined if the run fails, or once it has taken `patienceMs`. It then goes on by itself. */
    async soon(signal: AbortSignal): Promise<Fact | undefined> {
      if (fact !== undefined) return fact;
      void learn();
      if (!signal.aborted) await Promise.race([patience, once(signal, 'abort')]);
      signal.throwIfAborted();
      return fact;
    },
  };
}
