import { createHash } from 'node:crypto';

/** The same seed always gives the same choices. */
export function createRandom(seed: string) {
  let count = 0;
  const next = () =>
    createHash('md5')
      .update(`${seed} ${(count += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(next() * (most - least + 1));
  return {
    between,
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
