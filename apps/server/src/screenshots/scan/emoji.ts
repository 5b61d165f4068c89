import { heightOf, widthOf, type Box } from '../geometry';
import { chromaOf, type Colour } from '../page';
import { mean, median, sum } from '../statistics';
import type { Strip } from './letters';
import { spansOf, type Span } from './patches';
import type { Raster } from './raster';

/** More colour than JPEG smears around plain text. */
const STRAY_CHROMA = 36;
/** How much less blue than its ground a yellow face has. */
const YELLOW = 54;
/** Shares of the line's height. An emoji's `rim` is the least colour in any of its columns. */
const EMOJI = { rim: 0.12, narrowest: 0.45, widest: 1.35 };
const SOLID_EMOJI = { fill: 0.6, narrowest: 0.72, widest: 1.12 };
const THICKEST_STROKE = 0.36;
const MARGIN_PIXELS = 2;

/** Black or white text only pales the ground's colour. Any other hue is stray. */
function strayChroma(blue: number, red: number, ground: Colour): number {
  const along = (blue * ground[1] + red * ground[2]) / (chromaOf(ground) ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.sqrt((blue - ground[1] * share) ** 2 + (red - ground[2] * share) ** 2);
}

/** Yellow, solid colour, or the only colour in a line of plain words. */
function colouredSpans(raster: Raster, area: Box, ground: Colour): Span[] {
  const shares = Array.from({ length: widthOf(area) }, (_, x) => {
    let stray = 0;
    for (let y = area.top; y < area.bottom; y += 1) {
      const at = y * raster.width + area.left + x;
      if (strayChroma(raster.blue[at] ?? 0, raster.red[at] ?? 0, ground) > STRAY_CHROMA) stray += 1;
    }
    return stray / heightOf(area);
  });
  const spans = spansOf(shares.map(share => share > EMOJI.rim));
  const lengthOf = ([start, end]: Span) => (end - start) / heightOf(area);
  const middleRow = Math.floor((area.top + area.bottom) / 2) * raster.width + area.left;
  const isYellow = ([start, end]: Span) =>
    median(raster.blue.subarray(middleRow + start, middleRow + end)) <
    Math.min(0, ground[1]) - YELLOW;
  const isSolid = (span: Span) =>
    isYellow(span) ||
    (mean(shares.slice(...span)) > SOLID_EMOJI.fill &&
      lengthOf(span) > SOLID_EMOJI.narrowest &&
      lengthOf(span) < SOLID_EMOJI.widest);
  const otherColour = sum(spans.filter(span => !isSolid(span)).map(lengthOf));
  const hasColouredWords =
    otherColour > Math.min(2 * EMOJI.widest, lengthOf([0, widthOf(area)]) / 2);
  return spans.filter(
    span =>
      lengthOf(span) > EMOJI.narrowest &&
      (isSolid(span) || (!hasColouredWords && lengthOf(span) < EMOJI.widest))
  );
}

/** A skull or a black heart has no colour, but is thicker than any letter's stroke. */
function thickSpans({ luma, width }: Raster, area: Box, { ground, sharpness }: Strip): Span[] {
  // For each column, the side of the largest square of ink that ends in it.
  const thickest = new Uint8Array(widthOf(area));
  let above = new Uint8Array(widthOf(area));
  for (let y = area.top; y < area.bottom; y += 1) {
    const row = new Uint8Array(above.length);
    for (let x = 0; x < row.length; x += 1) {
      if (Math.abs((luma[y * width + area.left + x] ?? 0) - ground[0]) < sharpness / 2) continue;
      const side = 1 + Math.min(row[x - 1] ?? 0, above[x] ?? 0, above[x - 1] ?? 0);
      row[x] = side;
      thickest[x] = Math.max(thickest[x] ?? 0, side);
    }
    above = row;
  }
  return spansOf(Array.from(thickest, Boolean)).filter(
    ([start, end]) =>
      end - start < heightOf(area) * EMOJI.widest &&
      Math.max(...thickest.subarray(start, end)) > heightOf(area) * THICKEST_STROKE
  );
}

/** The columns of the area, from its left, that emoji take up. */
export function findEmoji(raster: Raster, area: Box, strip: Strip): Span[] {
  const coloured = colouredSpans(raster, area, strip.ground);
  const spans = [...coloured, ...thickSpans(raster, area, strip)].sort((a, b) => a[0] - b[0]);
  // No word fits in a narrow gap after an emoji, so what is there is part of one.
  return spans.map(([start, end], at) => {
    const next = spans[at + 1]?.[0] ?? end;
    const last = next - end < heightOf(area) * EMOJI.narrowest ? Math.max(next, end) : end;
    return [Math.max(0, start - MARGIN_PIXELS), last + MARGIN_PIXELS];
  });
}
