import { LIMITS } from '@wingline/contracts';

import type { Band } from '../native/photos';

// Heights in widths. The tallest phone screens stay whole; a scrolling capture is cut.
const TALLEST_WHOLE = 2.6;
const PIECE_HEIGHT = 2;
const PIECE_OVERLAP = 0.15;

/** Overlapping bands that cover a tall capture, or one `undefined` for the whole image. */
export function planBands(width: number, height: number): (Band | undefined)[] {
  if (height <= Math.max(width * TALLEST_WHOLE, LIMITS.imageSide)) return [undefined];
  const bandHeight = Math.max(width * PIECE_HEIGHT, LIMITS.imageSide);
  const steps = Math.ceil((height - bandHeight) / (bandHeight * (1 - PIECE_OVERLAP)));
  return Array.from({ length: steps + 1 }, (_, index) => ({
    top: Math.round((index * (height - bandHeight)) / steps),
    height: bandHeight,
  }));
}
