/** In pixels. `right` and `bottom` lie just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Box) => box.right - box.left;
export const heightOf = (box: Box) => box.bottom - box.top;
export const middleOf = (box: Box) => (box.left + box.right) / 2;

/** Negative when the two overlap. */
export const gapAcross = (a: Box, b: Box) => Math.max(a.left, b.left) - Math.min(a.right, b.right);
export const gapDown = (a: Box, b: Box) => Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);

export const overlaps = (a: Box, b: Box) => gapAcross(a, b) < 0 && gapDown(a, b) < 0;

export const sharesRow = (a: Box, b: Box) =>
  -gapDown(a, b) > Math.min(heightOf(a), heightOf(b)) / 2;

export const contains = (outer: Box, inner: Box) =>
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  outer.right >= inner.right &&
  outer.bottom >= inner.bottom;

export const grow = (box: Box, by: number): Box => ({
  left: box.left - by,
  top: box.top - by,
  right: box.right + by,
  bottom: box.bottom + by,
});

export const scaled = <Item extends Box>(box: Item, by: number): Item => ({
  ...box,
  left: box.left * by,
  top: box.top * by,
  right: box.right * by,
  bottom: box.bottom * by,
});

export const clip = (box: Box, { width, height }: { width: number; height: number }): Box => ({
  left: Math.max(0, box.left),
  top: Math.max(0, box.top),
  right: Math.min(width, box.right),
  bottom: Math.min(height, box.bottom),
});

export const enclose = (boxes: Box[]): Box => ({
  left: Math.min(...boxes.map(box => box.left)),
  top: Math.min(...boxes.map(box => box.top)),
  right: Math.max(...boxes.map(box => box.right)),
  bottom: Math.max(...boxes.map(box => box.bottom)),
});

/** Rows from top to bottom, each from left to right. */
export function intoRows<Item extends Box>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const item of items.toSorted((a, b) => a.top - b.top)) {
    const row = rows.findLast(([first]) => first && sharesRow(first, item));
    if (row) row.push(item);
    else rows.push([item]);
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

export const mirrored = <Item extends Box>(boxes: Item[], width: number): Item[] =>
  boxes.map(box => ({ ...box, left: width - box.right, right: width - box.left }));
