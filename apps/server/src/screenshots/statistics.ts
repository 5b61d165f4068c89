export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const quantile = (values: ArrayLike<number>, share: number) =>
  new Float32Array(values).sort()[Math.floor(values.length * share)] ?? 0;

export const median = (values: ArrayLike<number>) => quantile(values, 0.5);

/** One value for each character, so that long texts outweigh short ones. */
export const perCharacter = <Item extends { text: string }>(
  items: Item[],
  measure: (item: Item) => number
) => items.flatMap(item => Array<number>(item.text.length).fill(measure(item)));

export const mean = (values: number[]) => (values.length ? sum(values) / values.length : 0);

/** The smaller over the larger. */
export const ratio = (a: number, b: number) => Math.min(a, b) / Math.max(a, b);
