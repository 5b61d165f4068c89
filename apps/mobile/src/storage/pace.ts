const SLICE_MS = 12;

export type Pace = () => Promise<void>;

/** Long work awaits this between steps. It lets the screen draw whenever a slice of time is up. */
export function createPace(): Pace {
  // A slice ends when its timer fires, which is when the screen has had its turn.
  let slice: { start: number; end: Promise<void> } | null = null;
  return async () => {
    slice ??= {
      start: Date.now(),
      end: new Promise(resolve =>
        setTimeout(() => {
          slice = null;
          resolve();
        }, 0)
      ),
    };
    if (Date.now() - slice.start >= SLICE_MS) await slice.end;
  };
}

export function* chunksOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
