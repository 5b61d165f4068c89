import type { Box } from '../geometry';
import type { Pixels } from './raster';

/** The least change in brightness between a bezel and its screen. */
const EDGE_STEP = 12;
/** Shares of the image's width or height. */
const WIDEST_BEZEL = 0.4;
const SHORTEST_SCREEN = 0.55;
const BEZEL_ASYMMETRY = 0.02;
/** Height over width. A centred bubble or photo in a cropped image is squatter than any phone. */
const SQUATTEST_SCREEN = 1.3;
/** Pixels. Less than the space between two bubbles, so that a stack of them is no edge. */
const LONGEST_BREAK = 3;

function hasLongEdge({ data, width, height }: Pixels, x: number): boolean {
  const green = (column: number, y: number) => data[(y * width + column) * 3 + 1] ?? 0;
  const shortest = Math.max(height * SHORTEST_SCREEN, Math.abs(width - 2 * x) * SQUATTEST_SCREEN);
  for (let y = 0, start = 0, last = 0; y < height; y += 1) {
    if (Math.abs(green(x - 1, y) - green(x + 1, y)) < EDGE_STEP) continue;
    if (y - last > LONGEST_BREAK) start = y;
    last = y;
    if (last - start > shortest) return true;
  }
  return false;
}

/** The screen within a picture of a phone, or the whole image when it has no bezel. */
export function findScreen(pixels: Pixels): Box {
  const { width, height } = pixels;
  const insets = Array.from({ length: width * WIDEST_BEZEL }, (_, inset) => inset + 1).reverse();
  const rights = insets.filter(inset => hasLongEdge(pixels, width - 1 - inset));
  for (const left of insets) {
    const right = rights.find(inset => Math.abs(inset - left) <= width * BEZEL_ASYMMETRY);
    if (right && hasLongEdge(pixels, left))
      return { left, top: 0, right: width - right, bottom: height };
  }
  return { left: 0, top: 0, right: width, bottom: height };
}
