import {
  contains,
  enclose,
  gapAcross,
  gapDown,
  grow,
  heightOf,
  overlaps,
  sharesRow,
  widthOf,
  type Box,
} from '../geometry';
import { quantile, ratio } from '../statistics';
import { AROUND_LETTER, AROUND_LINE, LETTER_PIXELS, onPlainGround, type Strip } from './letters';
import type { Mark } from './marks';
import type { Raster } from './raster';
import { textBandsOf } from './text-bands';

/** In line heights. */
const SPACE = { narrowest: 0.25, usual: 0.5, widest: 0.9 };
const PUNCTUATION = { tallest: 0.5, reachAcross: 0.5, reachDown: 0.15 };
const LOWER_BASELINE = 0.08;
const SHORTEST_WORD = 1.3;
const SHORTEST_CAPTION = 4;
/** A descender makes a line up to this many times taller. */
const MOST_GROWTH = 1.45;
/** Between a line and its next letter. */
const LEAST_RATIO = {
  height: 0.43,
  sharpness: 0.35,
  sharpnessOfNewWord: 0.72,
  sharpnessOfLowerWord: 0.82,
};
/** Of the text's sharpness. A larger change in the colour behind it is another surface. */
const GROUND_TOLERANCE = 0.25;
/** Pixels by which a mark may miss another and still hold it, or touch it. */
const SLACK = { holding: 2, touching: 3 };
/** Of the width of an outline. A line of text also surrounds an emoji, but is far longer. */
const LEAST_OUTLINED = 1 / 3;
/** A mark this much taller than most letters may be a descender touching the line below. */
const TWO_LINES = { times: 1.6, mostLetters: 0.8 };

const fromLeft = (a: Box, b: Box) => a.left - b.left;

function continues(strip: Strip, letter: Strip): boolean {
  if (!sharesRow(strip, letter)) return false;
  const height = Math.max(heightOf(strip), heightOf(letter));
  const gap = gapAcross(strip, letter) / height;
  // A faint time after the message reads well only on its own.
  const hangsLower = letter.bottom - strip.bottom > height * LOWER_BASELINE;
  const faintest = hangsLower ? LEAST_RATIO.sharpnessOfLowerWord : LEAST_RATIO.sharpnessOfNewWord;
  const isFaintWord = gap > SPACE.narrowest && letter.sharpness < strip.sharpness * faintest;
  return (
    gap < SPACE.widest &&
    !isFaintWord &&
    heightOf(enclose([strip, letter])) < height * MOST_GROWTH &&
    ratio(heightOf(strip), heightOf(letter)) > LEAST_RATIO.height &&
    ratio(strip.sharpness, letter.sharpness) > LEAST_RATIO.sharpness &&
    Math.abs(strip.ground[0] - letter.ground[0]) < strip.sharpness * GROUND_TOLERANCE
  );
}

const punctuates = (strip: Strip, speck: Mark) =>
  gapDown(strip, speck) < heightOf(strip) * PUNCTUATION.reachDown &&
  gapAcross(strip, speck) < heightOf(strip) * PUNCTUATION.reachAcross &&
  heightOf(speck) <= heightOf(strip) * PUNCTUATION.tallest &&
  widthOf(speck) < heightOf(strip) &&
  speck.sharpness > strip.sharpness * LEAST_RATIO.sharpness;

function chain(letters: Strip[]): Strip[] {
  const strips: Strip[] = [];
  for (const letter of letters.toSorted(fromLeft)) {
    const strip = strips.find(candidate => continues(candidate, letter));
    if (strip) {
      Object.assign(strip, enclose([strip, letter]));
      strip.sharpness = Math.max(strip.sharpness, letter.sharpness);
    } else {
      strips.push({ ...letter });
    }
  }
  return strips;
}

/**
 * Gives each line that runs into a tall mark its own slice of it. Joined whole, an emoji that
 * touches the line above would stretch its line over both.
 */
function slicesOf(tall: Strip, strips: Strip[]): Strip[] {
  const beside = strips.filter(
    strip =>
      sharesRow(strip, tall) &&
      gapAcross(strip, tall) < heightOf(strip) * SPACE.usual &&
      ratio(strip.sharpness, tall.sharpness) > LEAST_RATIO.sharpness &&
      !contains(grow(tall, SLACK.holding), strip)
  );
  const touchesNextLine = strips.some(
    strip => isLong(strip) && !sharesRow(strip, tall) && overlaps(grow(strip, SLACK.touching), tall)
  );
  const isLargeType =
    !touchesNextLine && beside.some(strip => heightOf(tall) < heightOf(strip) * MOST_GROWTH);
  return isLargeType
    ? [tall]
    : beside
        .filter(strip => widthOf(strip) > heightOf(strip))
        .map(({ top, bottom }) => ({ ...tall, top, bottom }));
}

/** A long line has proved itself, so it may lie on a photo. */
const isLong = (strip: Strip) => widthOf(strip) > heightOf(strip) * SHORTEST_CAPTION;

/** Of two strips in one place the outer is kept, unless it is only a faint outline. */
function yieldsTo(strip: Strip, other: Strip): boolean {
  const [outer, inner] = widthOf(other) > widthOf(strip) ? [other, strip] : [strip, other];
  if (!contains(grow(outer, heightOf(inner) * SPACE.narrowest), inner)) return false;
  const isFaint = outer.sharpness < inner.sharpness * LEAST_RATIO.sharpnessOfNewWord;
  const surrounds = contains(outer, grow(inner, heightOf(inner) * SPACE.narrowest));
  const fits =
    widthOf(inner) > heightOf(inner) * SHORTEST_WORD &&
    widthOf(inner) > widthOf(outer) * LEAST_OUTLINED;
  return strip === (isFaint && surrounds && fits ? outer : inner);
}

/** Adds dots, commas and accents, but not the small letters of the line above or below. */
function addPunctuation(strips: Strip[], marks: Mark[]) {
  const words = strips.filter(strip => widthOf(strip) > heightOf(strip) * SHORTEST_WORD);
  const specks = marks
    .filter(mark => heightOf(mark) < 2 * LETTER_PIXELS.shortest)
    .filter(mark => !words.some(strip => contains(strip, mark)))
    .sort(fromLeft);
  // There and back, so that a row of dots is followed from either end of a line.
  for (const speck of [...specks, ...specks.toReversed()]) {
    const near = strips.filter(candidate => punctuates(candidate, speck));
    const [nearest] = near.sort((a, b) => gapDown(a, speck) - gapDown(b, speck));
    if (nearest) Object.assign(nearest, enclose([nearest, speck]));
  }
}

/** Joins letters into lines. */
export function findStrips(raster: Raster, letters: Strip[], marks: Mark[]): Strip[] {
  const sharpest = quantile(
    letters.map(letter => letter.sharpness),
    TWO_LINES.mostLetters
  );
  const heights = letters
    .filter(letter => letter.sharpness > sharpest * LEAST_RATIO.sharpness)
    .map(heightOf);
  const tallest = quantile(heights, TWO_LINES.mostLetters) * TWO_LINES.times;
  const parts = chain(letters.filter(letter => heightOf(letter) <= tallest));
  const tall = letters.filter(letter => heightOf(letter) > tallest);
  const slices = tall.map(letter => slicesOf(letter, parts));
  // Avatars and outlines stay out of the lines beside them.
  const apart = tall.filter((_, at) => slices[at]?.length === 0);
  const strips = chain(chain([...parts, ...slices.flat()]));
  addPunctuation(strips, marks);
  return [...strips, ...chain(apart)]
    .filter(strip => heightOf(strip) <= tallest || widthOf(strip) > heightOf(strip) * SHORTEST_WORD)
    .flatMap(strip => textBandsOf(raster, strip))
    .flatMap(strip => onPlainGround(raster, strip, isLong(strip) ? AROUND_LETTER : AROUND_LINE))
    .filter((strip, _, all) => !all.some(other => other !== strip && yieldsTo(strip, other)));
}
