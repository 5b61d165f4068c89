import { clip, grow, heightOf, widthOf, type Box } from '../geometry';
import { chromaOf, type Colour } from '../page';
import { mean, median, sum } from '../statistics';
import type { Raster } from './raster';
import type { Strip } from './letters';

/** A strip without its colours: how far each pixel is from the ground, towards the text's luma. */
export interface Ink extends Box {
  depths: Uint8ClampedArray;
  contrast: number;
}

const DARKEST_SHARE = 0.03;
const FAINTEST_WORD = 0.4;
/** In line heights. */
const WORD_LENGTH = 2;
const NARROWEST_SPACE = 0.24;
const SOFT_EDGE_PIXELS = 2;
const STRAY_CHROMA = 40;
/** Shares of the line's height, apart from `margin`, which is in pixels. */
const EMOJI = {
  rim: 0.12,
  narrowest: 0.55,
  widest: 1.35,
  fill: 0.33,
  solidFill: 0.6,
  round: 1.1,
  margin: 2,
};

/** Black or white text only pales the ground's colour. Any other hue is stray. */
function strayChroma(blue: number, red: number, ground: Colour): number {
  const along = (blue * ground[1] + red * ground[2]) / (chromaOf(ground) ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.sqrt((blue - ground[1] * share) ** 2 + (red - ground[2] * share) ** 2);
}

/** Runs of columns that are solid colour, which coloured letters are too thin to be. */
function emojiColumns(raster: Raster, area: Box, ground: Colour): [number, number][] {
  const shares = Array.from({ length: widthOf(area) }, (_, x) => {
    let stray = 0;
    for (let y = area.top; y < area.bottom; y += 1) {
      const at = y * raster.width + area.left + x;
      if (strayChroma(raster.blue[at] ?? 0, raster.red[at] ?? 0, ground) > STRAY_CHROMA) stray += 1;
    }
    return stray / heightOf(area);
  });
  const runs: [number, number][] = [];
  for (let x = 0, start = 0; x <= shares.length; x += 1) {
    if ((shares[x] ?? 0) > EMOJI.rim) continue;
    if (x > start) runs.push([start, x]);
    start = x + 1;
  }
  const lengthOf = ([start, end]: [number, number]) => (end - start) / heightOf(area);
  const fillOf = (run: [number, number]) => mean(shares.slice(...run));
  const middleRow = Math.floor((area.top + area.bottom) / 2) * raster.width + area.left;
  const isYellow = ([start, end]: [number, number]) =>
    median(raster.blue.subarray(middleRow + start, middleRow + end)) < -STRAY_CHROMA;
  const isSolid = (run: [number, number]) =>
    fillOf(run) > EMOJI.solidFill && (isYellow(run) || lengthOf(run) < EMOJI.round);
  const hasColouredWords = sum(runs.filter(run => !isSolid(run)).map(lengthOf)) > EMOJI.widest;
  return runs
    .filter(run => lengthOf(run) > EMOJI.narrowest)
    .filter(
      run =>
        isSolid(run) ||
        (!hasColouredWords && widthOf(area) > 2 * heightOf(area) && fillOf(run) > EMOJI.fill)
    )
    .map(([start, end]) => [Math.max(0, start - EMOJI.margin), end + EMOJI.margin]);
}

/** Light on dark comes out the same as dark on light, and emoji are left blank. */
export function liftInk(raster: Raster, strip: Strip): Ink {
  const area = clip(grow(strip, 1), raster);
  const width = widthOf(area);
  const emoji = emojiColumns(raster, area, strip.ground);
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
  return { ...area, depths, contrast: Math.max(darker, lighter) };
}

/** The rows that hold ink between two columns of the page, and how strong that ink is. */
export function measureInk(ink: Ink, left: number, right: number) {
  const width = widthOf(ink);
  const peaks = Array.from({ length: heightOf(ink) }, (_, y) =>
    Math.max(0, ...ink.depths.subarray(y * width + left - ink.left, y * width + right - ink.left))
  );
  const contrast = Math.max(...peaks);
  const isInked = (peak: number) => peak >= contrast / 2;
  return {
    top: ink.top + peaks.findIndex(isInked),
    bottom: ink.top + peaks.findLastIndex(isInked) + 1,
    contrast,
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
