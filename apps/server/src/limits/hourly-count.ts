import type { RateLimiterAbstract } from 'rate-limiter-flexible';

export type CreateCounter = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

export interface Charge {
  isOver: boolean;
  remaining: number;
  /** Until this key's hour ends. */
  secondsLeft: number;
  undo(): Promise<void>;
}

const HOUR_SECONDS = 3600;

const toSeconds = (milliseconds: number) => Math.max(1, Math.ceil(milliseconds / 1000));

/** Counts up to `most` for each key, in an hour that starts at the key's first charge. */
export function createHourlyCount(createCounter: CreateCounter, name: string, most: number) {
  const counter = createCounter({ keyPrefix: name, points: most, duration: HOUR_SECONDS });

  return {
    async charge(key: string): Promise<Charge> {
      // The same atomic increment as consume(), which reports "over the limit" as a rejection.
      const { consumedPoints, remainingPoints, msBeforeNext } = await counter.penalty(key);
      const endsAt = Date.now() + msBeforeNext;
      return {
        isOver: consumedPoints > most,
        remaining: remainingPoints,
        secondsLeft: toSeconds(msBeforeNext),
        async undo() {
          // Once its hour is over, a refund would add to the next one.
          if (Date.now() < endsAt) await counter.reward(key);
        },
      };
    },

    /** Zero while the key has any left. Writes nothing. */
    async secondsToWait(key: string): Promise<number> {
      const count = await counter.get(key);
      return count && count.consumedPoints >= most ? toSeconds(count.msBeforeNext) : 0;
    },
  };
}
