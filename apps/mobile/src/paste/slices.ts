// Half a frame, which leaves the other half for touches and drawing.
const SLICE_MS = 8;

export type ForEachSliced = <Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void
) => Promise<void>;

/** A `forEach` that lets the event loop run. Loops that share one also share its time budget. */
export function createSlicedLoop(): ForEachSliced {
  let sliceStart = Date.now();
  return async (items, visit) => {
    let index = 0;
    for (const item of items) {
      visit(item, index++);
      if (Date.now() - sliceStart < SLICE_MS) continue;
      await new Promise<void>(resume => setTimeout(resume, 0));
      sliceStart = Date.now();
    }
  };
}
