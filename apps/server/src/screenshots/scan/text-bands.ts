import { heightOf, widthOf } from '../geometry';
import type { Strip } from './letters';
import { spansOf } from './patches';
import type { Raster } from './raster';

/** Width over height. A shorter strip has too few letters to go by. */
const SHORTEST_STRIP = 2.5;
/** Of the strokes in the busiest row. */
const BUSY_SHARE = 0.3;
const THINNEST_BAND_PIXELS = 7;
/** In heights of the band: room for accents above it and descenders below. */
const ROOM = { above: 0.8, below: 0.55 };

/**
 * Cuts a strip that an emoji or an icon has stretched back to its lines of text. Each line has a
 * band, as high as a small x, in which every row crosses many strokes.
 */
export function textBandsOf({ luma, width }: Raster, strip: Strip): Strip[] {
  if (widthOf(strip) < heightOf(strip) * SHORTEST_STRIP) return [strip];
  const isInk = (at: number) => Math.abs((luma[at] ?? 0) - strip.ground[0]) > strip.sharpness / 2;
  const strokes = Array.from({ length: heightOf(strip) }, (_, y) => {
    const start = (strip.top + y) * width + strip.left;
    let count = 0;
    for (let at = start; at < start + widthOf(strip); at += 1)
      count += Number(isInk(at) && !isInk(at - 1));
    return count;
  });
  const busiest = Math.max(...strokes);
  const bands = spansOf(strokes.map(count => count > busiest * BUSY_SHARE))
    .filter(([start, end]) => end - start >= THINNEST_BAND_PIXELS)
    .map(([start, end]) => ({
      ...strip,
      top: strip.top + Math.max(0, Math.floor(start - (end - start) * ROOM.above)),
      bottom: Math.min(strip.bottom, strip.top + Math.ceil(end + (end - start) * ROOM.below)),
    }));
  return bands.length > 0 ? bands : [strip];
}
