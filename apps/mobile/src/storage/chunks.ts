const RECORDS_PER_FRAME = 25;

/** Works through a long list a little at a time, letting the screen draw in between. */
export async function inChunks<Item>(
  items: readonly Item[],
  work: (chunk: Item[]) => unknown,
  size = RECORDS_PER_FRAME
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await new Promise<void>(resolve => setTimeout(resolve, 0));
    await work(items.slice(start, start + size));
  }
}
