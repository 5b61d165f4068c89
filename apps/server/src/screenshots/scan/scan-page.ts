import { contains, enclose, grow, heightOf, scaled, widthOf, type Box } from '../geometry';
import { colourDistance, confidenceOf, countLetters, textOf, type Line, type Page } from '../page';
import { median, perCharacter, quantile } from '../statistics';
import { findScreen } from './device-frame';
import { backdropAt, findFigures, isAvatarOrEmoji } from './figures';
import { liftInk, type Ink } from './ink';
import { findKeyboardTop } from './keyboard';
import { findLetters } from './letters';
import { densityOf, findMarks, type Mark } from './marks';
import type { LinesReader } from './polyglot';
import { shrink, toRaster, type Pixels, type Raster } from './raster';
import { findStrips } from './strips';
import { createSurfaceFinder } from './surfaces';

/** These bound the time that one image can take. `length` is in line heights. */
const MOST_TEXT = { lines: 90, length: 1200 };
const FAINTEST_TEXT = 32;
/** Width over height. Narrower strips are icons, tails and scraps of photos. */
const NARROWEST_TEXT = 0.5;
/** Pixels. */
const LARGE = { imageWidth: 800, letterHeight: 28 };
const BADGE_RIM = 7;
const USUAL_LETTER_HEIGHT = 24;
/** What is read with doubt and is this weak or tall, in font sizes, is a seam, doodle or avatar. */
const NO_TEXT = { confidence: 0.8, strength: 0.35, height: 1.8 };
const PAGE_COLOUR = 5;
/** Emoji, ticks and text too small to read. Lengths are in font sizes. */
const ORNAMENT = {
  tallest: 1.55,
  smallestPale: 0.8,
  shortestWide: 0.5,
  sharpness: 60,
  density: 0.4,
};
/** Shares of the screen's width. */
const ICON_SIDE = { least: 0.018, most: 0.2 };
const MOST_LETTERS_IN_ICON = 2;

type ReadLine = Omit<Line, 'surface' | 'isOnPage'>;

function mostProminent<Item extends Ink>(inks: Item[]): Item[] {
  const prominence = (ink: Ink) => widthOf(ink) * ink.contrast;
  let length = 0;
  return inks
    .toSorted((a, b) => prominence(b) - prominence(a))
    .slice(0, MOST_TEXT.lines)
    .filter(ink => (length += widthOf(ink) / heightOf(ink)) <= MOST_TEXT.length);
}

function isOrnament(mark: Mark, fontSize: number): boolean {
  const [width, height] = [widthOf(mark) / fontSize, heightOf(mark) / fontSize];
  if (height > ORNAMENT.tallest) return false;
  if (mark.sharpness < ORNAMENT.sharpness)
    return Math.min(width, height) > ORNAMENT.smallestPale && width < ORNAMENT.tallest;
  return (
    width < ORNAMENT.tallest ||
    (height > ORNAMENT.shortestWide && densityOf(mark) > ORNAMENT.density)
  );
}

const isText = (line: ReadLine, fontSize: number) =>
  confidenceOf(line.words) > NO_TEXT.confidence ||
  (heightOf(line) < fontSize * NO_TEXT.height &&
    line.words.some(word => word.strength > NO_TEXT.strength));

function findIcons(marks: Mark[], lines: ReadLine[], { width }: Raster): Box[] {
  const writing = lines.filter(line => countLetters(textOf(line.words)) > MOST_LETTERS_IN_ICON);
  const fits = (side: number) => side > width * ICON_SIDE.least && side < width * ICON_SIDE.most;
  return marks.filter(
    mark =>
      fits(widthOf(mark)) && fits(heightOf(mark)) && !writing.some(line => contains(line, mark))
  );
}

/** A cropped screenshot arrives at full resolution, with letters too large to be known as such. */
function atUsualScale(raster: Raster) {
  const marks = findMarks(raster);
  const letters = findLetters(raster, marks);
  const sharpLetters = letters.filter(letter => letter.sharpness > ORNAMENT.sharpness);
  const height = quantile(sharpLetters.map(heightOf), 0.85);
  if (raster.width > LARGE.imageWidth && height > LARGE.letterHeight)
    return atUsualScale(shrink(raster, Math.max(USUAL_LETTER_HEIGHT / height, 0.5)));
  return { raster, marks, letters, keyboardTop: findKeyboardTop(sharpLetters, raster.width) };
}

export async function scanPage(pixels: Pixels, readLines: LinesReader): Promise<Page> {
  const { raster, marks, letters, keyboardTop } = atUsualScale(
    toRaster(pixels, findScreen(pixels))
  );
  const isWhole = (strip: Box) =>
    strip.top > 1 && strip.bottom < (keyboardTop ?? raster.height - 1);
  const figures = findFigures(raster);
  // Scraps of these would join the line beside them.
  const badges = figures
    .filter(figure => isAvatarOrEmoji(figure, raster))
    .map(box => grow(box, BADGE_RIM));
  const isClear = (mark: Box) => !badges.some(badge => contains(badge, mark));
  const candidates = findStrips(raster, letters.filter(isClear), marks.filter(isClear))
    .filter(strip => isWhole(strip) && widthOf(strip) > heightOf(strip) * NARROWEST_TEXT)
    .map(strip => ({ ...liftInk(raster, strip), ground: strip.ground }))
    .filter(ink => ink.contrast >= FAINTEST_TEXT);
  const inks = mostProminent(candidates);
  const readings = await readLines(inks);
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
        colour => colourDistance(colour, line.ground) < PAGE_COLOUR
      ),
    })),
    figures: figures.map(figure => scaled(figure, scale)),
    icons: findIcons(marks, lines, raster).map(icon => scaled(icon, scale)),
  };
}
