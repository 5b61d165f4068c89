import { contains, enclose, grow, heightOf, scaled, widthOf, type Box } from '../geometry';
import { colourDistance, confidenceOf, type Figure, type Page, type Word } from '../page';
import { median, perCharacter, quantile } from '../statistics';
import { findScreen } from './device-frame';
import { backdropAt, findFigures, isAvatarOrEmoji } from './figures';
import { liftInk, type Ink } from './ink';
import { findKeyboardTop } from './keyboard';
import { findLetters } from './letters';
import { findMarks, isSharp } from './marks';
import { findIcons, isOrnament } from './ornaments';
import type { LinesReader } from './polyglot';
import { shrink, toRaster, type Pixels, type Raster } from './raster';
import { mendLookAlikes } from './spelling';
import { findStrips } from './strips';
import { createSurfaceFinder } from './surfaces';

/** Pixels. Past both, the image is a crop that the app did not scale down. */
const LARGE = { imageWidth: 800, letterHeight: 28 };
const USUAL_LETTER_HEIGHT = 24;
/** The quantile of the letters' heights that capitals and ascenders reach. */
const TALL_LETTERS = 0.85;
/** In one step. The letters are measured again after it. */
const MOST_SHRINKING = 0.5;
/** Pixels around an avatar or a large emoji that still belong to it. */
const BADGE_RIM = 7;
/** Width over height. Narrower strips are icons, tails and scraps of photos. */
const NARROWEST_TEXT = 0.5;
/** In luma, from the ground. */
const FAINTEST_TEXT = 32;
/** These bound the time that one image can take. `length` is in line heights. */
const MOST_TEXT = { lines: 90, length: 1200 };
/** What is read with doubt and is this weak or tall, in font sizes, is a seam, doodle or avatar. */
const NO_TEXT = { confidence: 0.8, strength: 0.35, height: 1.8 };
/** JPEG moves the page's own colour by up to this much. */
const PAGE_COLOUR_NOISE = 5;

/** The marks and letters, at a scale that the scanner's sizes in pixels hold for. */
function survey(raster: Raster) {
  const marks = findMarks(raster);
  const letters = findLetters(raster, marks);
  const sharpLetters = letters.filter(isSharp);
  const height = quantile(sharpLetters.map(heightOf), TALL_LETTERS);
  if (raster.width > LARGE.imageWidth && height > LARGE.letterHeight)
    return survey(shrink(raster, Math.max(USUAL_LETTER_HEIGHT / height, MOST_SHRINKING)));
  return { raster, marks, letters, keyboardTop: findKeyboardTop(sharpLetters, raster.width) };
}

function mostProminent<Item extends Ink>(inks: Item[]): Item[] {
  const prominence = (ink: Ink) => widthOf(ink) * ink.contrast;
  let length = 0;
  return inks
    .toSorted((a, b) => prominence(b) - prominence(a))
    .slice(0, MOST_TEXT.lines)
    .filter(ink => (length += widthOf(ink) / heightOf(ink)) <= MOST_TEXT.length);
}

/** The ink of each line that is worth reading. */
function findInks(
  { raster, marks, letters, keyboardTop }: ReturnType<typeof survey>,
  figures: Figure[]
) {
  // Scraps of these would join the line beside them.
  const badges = figures
    .filter(figure => isAvatarOrEmoji(figure, raster))
    .map(box => grow(box, BADGE_RIM));
  const isClear = (mark: Box) => !badges.some(badge => contains(badge, mark));
  const isWhole = (strip: Box) =>
    strip.top > 1 && strip.bottom < (keyboardTop ?? raster.height - 1);
  return mostProminent(
    findStrips(raster, letters.filter(isClear), marks.filter(isClear))
      .filter(strip => isWhole(strip) && widthOf(strip) > heightOf(strip) * NARROWEST_TEXT)
      .map(strip => ({ ...liftInk(raster, strip), ground: strip.ground }))
      .filter(ink => ink.contrast >= FAINTEST_TEXT)
  );
}

const isText = (line: Box & { words: Word[] }, fontSize: number) =>
  confidenceOf(line.words) > NO_TEXT.confidence ||
  (heightOf(line) < fontSize * NO_TEXT.height &&
    line.words.some(word => word.strength > NO_TEXT.strength));

export async function scanPage(pixels: Pixels, readLines: LinesReader): Promise<Page> {
  const seen = survey(toRaster(pixels, findScreen(pixels)));
  const { raster, marks, keyboardTop } = seen;
  const figures = findFigures(raster);
  const inks = findInks(seen, figures);
  const readings = (await readLines(inks)).map(mendLookAlikes);
  const fontSize = median(perCharacter(readings.flat(), word => word.size));
  const lines = inks
    .map((ink, index) => ({ ...enclose([ink]), ground: ink.ground, words: readings[index] ?? [] }))
    .filter(line => isText(line, fontSize));

  const ornaments = marks.filter(mark => isOrnament(mark, fontSize));
  const surfaceOf = createSurfaceFinder(raster, [...lines, ...ornaments]);
  const scale = 100 / raster.width;
  return {
    height: raster.height * scale,
    keyboardTop: keyboardTop && keyboardTop * scale,
    lines: lines.map(line => ({
      ...scaled(line, scale),
      words: line.words.map(word => ({ ...scaled(word, scale), size: word.size * scale })),
      surface: scaled(surfaceOf(line, line.ground), scale),
      isOnPage: backdropAt(raster, (line.top + line.bottom) / 2).every(
        colour => colourDistance(colour, line.ground) < PAGE_COLOUR_NOISE
      ),
    })),
    figures: figures.map(figure => scaled(figure, scale)),
    icons: findIcons(marks, lines, raster.width).map(icon => scaled(icon, scale)),
  };
}
