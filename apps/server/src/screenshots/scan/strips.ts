import {
  contains,
  enclose,
  gapAcross,
  gapDown,
  grow,
  heightOf,
  sharesRow,
  widthOf,
  type Box,
} from '../geometry';
import type { Colour } from '../page';
import type { Mark } from './marks';
import { medianColour, rimOf, type Raster } from './raster';

/** A run of letter-like marks on one plain colour, which may turn out to be a line of text. */
export interface Strip extends Box {
  ground: Colour;
  sharpness: number;
}

const LETTER_PIXELS = { shortest: 8, tallest: 72 };
/** Far more than a screen of small print has: the image is noise or a busy photo. */
const MOST_LETTERS = 4000;
/** In letter heights. */
const WIDEST_SPACE = 0.85;
const PUNCTUATION_REACH = { across: 0.5, down: 0.15 };
const TALLEST_PUNCTUATION = 0.5;
const MOST_HEIGHT_RATIO = 2.3;
const LEAST_SHARPNESS_RATIO = 0.35;
/** This `share` of the pixels at this `distance` lie within `tolerance` × sharpness of one luma. */
const AROUND_LETTER = { distance: 1, tolerance: 0.25, share: 0.65 };
const AROUND_STRIP = { distance: 2, tolerance: 0.13, share: 0.8 };
/** Edge pixels for each pixel of perimeter. Letters have many, as every stroke has two sides. */
const OUTLINE_THICKNESS = 4;
/** Pixels. Wider than a letter's stroke and narrower than a bubble's padding. */
const OUTLINE_CLEARANCE = 8;

const ratio = (a: number, b: number) => Math.min(a, b) / Math.max(a, b);

function isOutline(mark: Mark, letters: Mark[]): boolean {
  if (mark.edgePixels > 2 * (widthOf(mark) + heightOf(mark)) * OUTLINE_THICKNESS) return false;
  const inside = {
    ...mark,
    left: mark.left + OUTLINE_CLEARANCE,
    right: mark.right - OUTLINE_CLEARANCE,
  };
  return letters.some(
    letter => contains(inside, letter) && heightOf(letter) < heightOf(mark) - 2 * OUTLINE_CLEARANCE
  );
}

function onPlainGround(raster: Raster, mark: Mark | Strip, around: typeof AROUND_LETTER): Strip[] {
  const rim = rimOf(raster, grow(mark, around.distance));
  const ground = medianColour(raster, rim);
  const plain = rim.filter(
    at => Math.abs((raster.luma[at] ?? 0) - ground[0]) < mark.sharpness * around.tolerance
  );
  return plain.length >= rim.length * around.share
    ? [{ ...enclose([mark]), sharpness: mark.sharpness, ground }]
    : [];
}

const continues = (strip: Strip, letter: Strip) =>
  sharesRow(strip, letter) &&
  gapAcross(strip, letter) < Math.max(heightOf(strip), heightOf(letter)) * WIDEST_SPACE &&
  ratio(heightOf(strip), heightOf(letter)) > 1 / MOST_HEIGHT_RATIO &&
  ratio(strip.sharpness, letter.sharpness) > LEAST_SHARPNESS_RATIO &&
  Math.abs(strip.ground[0] - letter.ground[0]) < strip.sharpness * AROUND_LETTER.tolerance;

const punctuates = (strip: Strip, speck: Mark) =>
  heightOf(speck) <= heightOf(strip) * TALLEST_PUNCTUATION &&
  gapDown(strip, speck) < heightOf(strip) * PUNCTUATION_REACH.down &&
  gapAcross(strip, speck) < heightOf(strip) * PUNCTUATION_REACH.across &&
  widthOf(speck) < heightOf(strip) &&
  speck.sharpness > strip.sharpness * LEAST_SHARPNESS_RATIO;

function chain(letters: Strip[]): Strip[] {
  const strips: Strip[] = [];
  for (const letter of letters) {
    const strip = strips.find(candidate => continues(candidate, letter));
    if (!strip) strips.push(letter);
    else
      Object.assign(strip, enclose([strip, letter]), {
        sharpness: Math.max(strip.sharpness, letter.sharpness),
      });
  }
  return strips;
}

export function findLetters(raster: Raster, marks: Mark[]): Strip[] {
  const sized = marks
    .filter(
      mark => heightOf(mark) >= LETTER_PIXELS.shortest && heightOf(mark) <= LETTER_PIXELS.tallest
    )
    .sort((a, b) => b.sharpness - a.sharpness)
    .slice(0, MOST_LETTERS);
  return sized
    .filter(mark => !isOutline(mark, sized))
    .flatMap(mark => onPlainGround(raster, mark, AROUND_LETTER));
}

export function findStrips(raster: Raster, letters: Strip[], marks: Mark[]): Strip[] {
  const fromLeft = (a: Box, b: Box) => a.left - b.left;
  // A second pass joins what began with a mark too small to lead, such as an opening quote.
  const strips = chain(chain(letters.map(letter => ({ ...letter })).sort(fromLeft)));
  for (const speck of marks
    .filter(mark => heightOf(mark) < 2 * LETTER_PIXELS.shortest)
    .sort(fromLeft)) {
    const strip = strips.find(candidate => punctuates(candidate, speck));
    if (strip) Object.assign(strip, enclose([strip, speck]));
  }
  return strips
    .filter(strip => !strips.some(other => other !== strip && contains(other, strip)))
    .flatMap(strip => onPlainGround(raster, strip, AROUND_STRIP));
}
