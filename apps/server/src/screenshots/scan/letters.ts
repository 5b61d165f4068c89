import { contains, enclose, grow, heightOf, widthOf, type Box } from '../geometry';
import type { Colour } from '../page';
import { densityOf, type Mark } from './marks';
import { medianColour, rimOf, type Raster } from './raster';

/** One or more letter-like marks on a plain colour, which may turn out to be text. */
export interface Strip extends Box {
  ground: Colour;
  sharpness: number;
}

export const LETTER_PIXELS = { shortest: 8, tallest: 72 };
/** Far more than a screen of small print has. It bounds the work on noise or a busy photo. */
const MOST_LETTERS = 4000;
/** Low enough for the outer edge of a large "O". */
const LEAST_DENSITY = 0.18;
/** A faint mark this long is a divider or a bubble's shadow. */
const RULE = { sharpness: 70, aspect: 9 };
/** This `share` of the pixels at this `distance` lie within `tolerance` × sharpness of one luma. */
export const AROUND_LETTER = { distance: 1, tolerance: 0.25, share: 0.65 };
export const AROUND_LINE = { distance: 2, tolerance: 0.18, share: 0.75 };
/** Edge pixels for each pixel of perimeter. Letters have many, as every stroke has two sides. */
const OUTLINE_THICKNESS = 5;
/** Pixels. Wider than a letter's stroke and narrower than a bubble's padding. */
const OUTLINE_CLEARANCE = 8;
/** Of the width inside an outline. A bold word holds marks too, but only the insides of an "o". */
const LEAST_CONTENT = 0.25;

const isRule = (mark: Mark) =>
  mark.sharpness < RULE.sharpness && widthOf(mark) > heightOf(mark) * RULE.aspect;

function isOutline(mark: Mark, others: Mark[]): boolean {
  if (mark.edgePixels > 2 * (widthOf(mark) + heightOf(mark)) * OUTLINE_THICKNESS) return false;
  const inside = grow(mark, -OUTLINE_CLEARANCE);
  if (heightOf(inside) < LETTER_PIXELS.shortest) return false;
  const content = enclose(others.filter(other => contains(inside, other)));
  return widthOf(content) > widthOf(inside) * LEAST_CONTENT;
}

/** Empty for a scrap of a photo, or of the edge between two colours. */
export function onPlainGround(raster: Raster, mark: Mark | Strip, around = AROUND_LETTER): Strip[] {
  const { sharpness } = mark;
  const rim = rimOf(raster, grow(mark, around.distance));
  const ground = medianColour(raster, rim);
  const plain = rim.filter(
    at => Math.abs((raster.luma[at] ?? 0) - ground[0]) < sharpness * around.tolerance
  );
  return plain.length >= rim.length * around.share
    ? [{ ...enclose([mark]), sharpness, ground }]
    : [];
}

export function findLetters(raster: Raster, marks: Mark[]): Strip[] {
  const sized = marks
    .filter(
      mark =>
        heightOf(mark) >= LETTER_PIXELS.shortest &&
        heightOf(mark) <= LETTER_PIXELS.tallest &&
        densityOf(mark) >= LEAST_DENSITY
    )
    .sort((a, b) => b.sharpness - a.sharpness)
    .slice(0, MOST_LETTERS);
  return sized
    .filter(mark => !isRule(mark) && !isOutline(mark, sized))
    .flatMap(mark => onPlainGround(raster, mark));
}
