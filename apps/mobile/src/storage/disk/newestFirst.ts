import { type Dated, oldestFirst } from '../records/fields';

/** A list kept in order as it changes, since sorting thousands of records would drop frames. */
export function createNewestFirst<Item extends Dated>() {
  const items: Item[] = [];
  let snapshot: readonly Item[] | null = null;

  function placeOf(item: Item): number {
    let [low, high] = [0, items.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (oldestFirst(items[middle] as Item, item) > 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return {
    add(item: Item) {
      items.splice(placeOf(item), 0, item);
      snapshot = null;
    },
    /** `item` must be in the list. */
    remove(item: Item) {
      items.splice(placeOf(item), 1);
      snapshot = null;
    },
    /** The same array until the list changes. */
    list: (): readonly Item[] => (snapshot ??= items.slice()),
  };
}
