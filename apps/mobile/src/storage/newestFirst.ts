interface Dated {
  id: string;
  createdAt: string;
}

/** A list kept in order as it changes, since sorting thousands of records would drop frames. */
export function createNewestFirst<Item extends Dated>() {
  const items: Item[] = [];
  let snapshot: readonly Item[] | null = null;

  function placeOf({ id, createdAt }: Item): number {
    const time = Date.parse(createdAt);
    let [low, high] = [0, items.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const other = items[middle] as Item;
      const lead = Date.parse(other.createdAt) - time;
      if (lead > 0 || (lead === 0 && other.id > id)) low = middle + 1;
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
