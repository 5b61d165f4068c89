import type { Box } from '../geometry';

interface Patch extends Box {
  /** Its highest value. */
  peak: number;
  /** How many cells it has. */
  area: number;
}

/** The connected patches of cells above zero. It clears the grid as it goes. */
export function findPatches(grid: Uint8ClampedArray, width: number): Patch[] {
  const patches: Patch[] = [];
  for (let start = 0; start < grid.length; start += 1) {
    if (!grid[start]) continue;
    const top = Math.floor(start / width);
    const patch = { left: width, top, right: 0, bottom: 0, peak: 0, area: 0 };
    const pending = [start];
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
      const value = grid[at];
      if (!value) continue;
      grid[at] = 0;
      patch.left = Math.min(patch.left, at % width);
      patch.right = Math.max(patch.right, (at % width) + 1);
      patch.bottom = Math.max(patch.bottom, Math.floor(at / width) + 1);
      patch.peak = Math.max(patch.peak, value);
      patch.area += 1;
      pending.push(at - 1, at + 1, at - width, at + width);
    }
    patches.push(patch);
  }
  return patches;
}

export type Span = [start: number, end: number];

/** The unbroken stretches of true cells in one row or column. */
export function spansOf(cells: boolean[]): Span[] {
  const spans: Span[] = [];
  for (let x = 0, start = 0; x <= cells.length; x += 1) {
    if (cells[x]) continue;
    if (x > start) spans.push([start, x]);
    start = x + 1;
  }
  return spans;
}
