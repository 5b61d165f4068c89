import { clip, grow, heightOf, widthOf, type Box } from '../geometry';
import { quantile } from '../statistics';
import { findEmoji } from './emoji';
import type { Raster } from './raster';
import type { Strip } from './letters';

/** A strip without its colours: how far each pixel is from the ground, towards the text's luma. */
export interface Ink extends Box {
  depths: Uint8ClampedArray;
  contrast: number;
  /** The contrast that black or white text would have. */
  fullContrast: number;
}

/** The share of a strip's pixels that are surely in the middle of a stroke. */
const DARKEST_SHARE = 0.03;
/** Of a word's rows. JPEG overshoots in the very darkest. */
const TRUE_INK_QUANTILE = 0.6;
/** Shares of the height of "?" or "!", from its top, between which lies the gap above the dot. */
const DOT_GAP = { from: 0.6, to: 0.9 };
/** Of the line's contrast. */
const FAINTEST_WORD = 0.4;
/** In line heights. */
const WORD_LENGTH = 2;
const NARROWEST_SPACE = 0.24;
const SOFT_EDGE_PIXELS = 2;

/** Light on dark comes out the same as dark on light, and emoji are left blank. */
export function liftInk(raster: Raster, strip: Strip): Ink {
  const area = clip(grow(strip, 1), raster);
  const width = widthOf(area);
  const emoji = findEmoji(raster, area, strip);
  const offsets = new Int16Array(width * heightOf(area));
  for (let y = 0; y < heightOf(area); y += 1) {
    const from = (area.top + y) * raster.width + area.left;
    const row = raster.luma.subarray(from, from + width).map(luma => luma - strip.ground[0]);
    for (const [start, end] of emoji) row.fill(0, start, end);
    offsets.set(row, y * width);
  }
  const sorted = offsets.toSorted();
  const extreme = Math.floor(sorted.length * DARKEST_SHARE);
  const [darker, lighter] = [-(sorted[extreme] ?? 0), sorted.at(-1 - extreme) ?? 0];
  const depths = new Uint8ClampedArray(darker > lighter ? offsets.map(offset => -offset) : offsets);
  const fullContrast = darker > lighter ? strip.ground[0] : 255 - strip.ground[0];
  return { ...area, depths, contrast: Math.max(darker, lighter), fullContrast };
}

/**
 * The rows that hold ink between two columns of the page, and how strong that ink is.
 * `standsOnDots` means that a blank row runs above the foot of every character, as in "?!".
 */
export function measureInk(ink: Ink, left: number, right: number) {
  const width = widthOf(ink);
  const peaks = Array.from({ length: heightOf(ink) }, (_, y) =>
    Math.max(0, ...ink.depths.subarray(y * width + left - ink.left, y * width + right - ink.left))
  );
  const contrast = Math.max(...peaks);
  const isInked = (peak: number) => peak >= contrast / 2;
  const [first, end] = [peaks.findIndex(isInked), peaks.findLastIndex(isInked) + 1];
  const rows = peaks.slice(first, end);
  return {
    top: ink.top + first,
    bottom: ink.top + end,
    strength: quantile(rows.filter(isInked), TRUE_INK_QUANTILE) / ink.fullContrast,
    standsOnDots: !rows.slice(rows.length * DOT_GAP.from, rows.length * DOT_GAP.to).every(isInked),
  };
}

/** Each column of the ink in turn, and those in the spaces between words twice. */
export function withWideSpaces(ink: Ink): number[] {
  const width = widthOf(ink);
  const isInked = new Uint8Array(width);
  ink.depths.forEach((depth, at) => {
    if (depth > ink.contrast * FAINTEST_WORD) isInked[at % width] = 1;
  });
  return [...isInked.keys()].flatMap(x => {
    const gap = isInked.indexOf(1, x) - isInked.lastIndexOf(1, x) - 1;
    return gap > heightOf(ink) * NARROWEST_SPACE ? [x, x] : [x];
  });
}

/** The contrast around each column, so that a faint link is as black as the words before it. */
export function localContrasts(ink: Ink): number[] {
  const width = widthOf(ink);
  const reach = heightOf(ink) * WORD_LENGTH;
  const peaks = new Uint8Array(width);
  ink.depths.forEach((depth, at) => (peaks[at % width] = Math.max(peaks[at % width] ?? 0, depth)));
  // The end of a line looks back instead, or what an emoji left there would be made black.
  const lastStart = width - reach - heightOf(ink);
  return Array.from(peaks, (_, x) => {
    const start = Math.max(0, Math.min(x - SOFT_EDGE_PIXELS, lastStart));
    const ahead = Math.max(...peaks.subarray(start, x + reach));
    return Math.min(ink.contrast, Math.max(ahead, ink.contrast * FAINTEST_WORD));
  });
}
