import { heightOf, widthOf, type Box } from '../geometry';
import { findPatches } from './patches';
import type { Raster } from './raster';

/** A connected patch of sharp edges: a letter, a word, an emoji, an icon or an outline. */
export interface Mark extends Box {
  /** The strongest step in colour within it. */
  sharpness: number;
  edgePixels: number;
}

/** Steps in colour. Below the first is JPEG noise, and below the second a pale bubble's edge. */
const FAINTEST_EDGE = 22;
const SHARP_EDGE = 60;
// JPEG rings around strong edges, so an edge counts only beside ones of similar strength.
const SHARE_OF_NEARBY_EDGE = 0.33;
/** Pixels. Nearby means within one tile of this side. */
const TILE = 4;

export const isSharp = ({ sharpness }: Pick<Mark, 'sharpness'>) => sharpness > SHARP_EDGE;

/** High for text, low for the outline of something. */
export const densityOf = (mark: Mark) => mark.edgePixels / (widthOf(mark) * heightOf(mark));

function edgeStrengths({ width, height, luma, blue, red }: Raster): Uint8ClampedArray {
  const strengths = new Uint8ClampedArray(width * height);
  for (const plane of [luma, blue, red]) {
    for (let y = 1; y < height - 1; y += 1) {
      for (let at = y * width + 1; at < (y + 1) * width - 1; at += 1) {
        const across = Math.abs((plane[at + 1] ?? 0) - (plane[at - 1] ?? 0));
        const down = Math.abs((plane[at + width] ?? 0) - (plane[at - width] ?? 0));
        strengths[at] = Math.max(strengths[at] ?? 0, across, down);
      }
    }
  }
  return strengths;
}

function clearWeakEdges(strengths: Uint8ClampedArray, { width, height }: Raster) {
  const columns = Math.ceil(width / TILE) + 2;
  const peaks = new Uint8Array(columns * (Math.ceil(height / TILE) + 2));
  const tileOf = (at: number) =>
    (Math.floor(at / width / TILE) + 1) * columns + Math.floor((at % width) / TILE) + 1;
  const rowPeak = (tile: number) =>
    Math.max(peaks[tile - 1] ?? 0, peaks[tile] ?? 0, peaks[tile + 1] ?? 0);
  for (let at = 0; at < strengths.length; at += 1) {
    const strength = strengths[at] ?? 0;
    if (strength < FAINTEST_EDGE) strengths[at] = 0;
    else peaks[tileOf(at)] = Math.max(peaks[tileOf(at)] ?? 0, strength);
  }
  for (let at = 0; at < strengths.length; at += 1) {
    const strength = strengths[at];
    if (!strength) continue;
    const tile = tileOf(at);
    const nearby = Math.max(rowPeak(tile - columns), rowPeak(tile), rowPeak(tile + columns));
    if (strength < nearby * SHARE_OF_NEARBY_EDGE) strengths[at] = 0;
  }
}

export function findMarks(raster: Raster): Mark[] {
  const edges = edgeStrengths(raster);
  clearWeakEdges(edges, raster);
  return findPatches(edges, raster.width).map(({ peak, area, ...box }) => ({
    ...box,
    sharpness: peak,
    edgePixels: area,
  }));
}
