import { contains, enclose, heightOf, widthOf, type Box } from '../geometry';
import { confidenceOf, countLetters, textOf, type Page } from '../page';
import { median, perCharacter } from '../statistics';
import { findScreen } from './device-frame';
import { liftInk, type Ink } from './ink';
import { findKeyboardTop } from './keyboard';
import { findLetters } from './letters';
import { densityOf, findMarks, type Mark } from './marks';
import type { LinesReader } from './polyglot';
import { toRaster, type Pixels } from './raster';
import { findStrips } from './strips';
import { createSurfaceFinder } from './surfaces';

/** These bound the time that one image can take. `length` is in line heights. */
const MOST_TEXT = { lines: 90, length: 1200 };
const FAINTEST_TEXT = 32;
/** Width over height. Narrower strips are icons, tails and scraps of photos. */
const NARROWEST_TEXT = 0.6;
const LEAST_CONFIDENCE = 0.3;
/** Emoji, ticks and text too small to read. Lengths are in font sizes. */
const ORNAMENT = {
  tallest: 1.55,
  smallestPale: 0.8,
  shortestWide: 0.5,
  sharpness: 60,
  density: 0.4,
};
/** Shares of the screen's width. */
const ICON_SIDE = { least: 0.025, most: 0.2 };

const MOST_LETTERS_IN_ICON = 2;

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

export async function scanPage(pixels: Pixels, readLines: LinesReader): Promise<Page> {
  const raster = toRaster(pixels, findScreen(pixels));
  const { width, height } = raster;
  const marks = findMarks(raster);
  const letters = findLetters(raster, marks);
  const keyboardTop = findKeyboardTop(
    letters.filter(letter => letter.sharpness > ORNAMENT.sharpness),
    width
  );

  const isWhole = (strip: Box) => strip.top > 1 && strip.bottom < (keyboardTop ?? height - 1);
  const candidates = findStrips(raster, letters, marks)
    .filter(strip => isWhole(strip) && widthOf(strip) > heightOf(strip) * NARROWEST_TEXT)
    .map(strip => ({ ...liftInk(raster, strip), ground: strip.ground }))
    .filter(ink => ink.contrast >= FAINTEST_TEXT);
  const inks = mostProminent(candidates);
  const readings = await readLines(inks);
  const lines = inks
    .map((ink, index) => ({ ...enclose([ink]), ground: ink.ground, words: readings[index] ?? [] }))
    .filter(
      line => confidenceOf(line.words) >= LEAST_CONFIDENCE && countLetters(textOf(line.words)) > 0
    );

  const fontSize = median(
    perCharacter(
      lines.flatMap(line => line.words),
      word => word.size
    )
  );
  const ornaments = marks.filter(mark => isOrnament(mark, fontSize));
  const surfaceOf = createSurfaceFinder(raster, [...lines, ...ornaments]);
  const isIconSide = (side: number) =>
    side > width * ICON_SIDE.least && side < width * ICON_SIDE.most;
  const isWriting = (mark: Mark) =>
    lines.some(
      line => contains(line, mark) && countLetters(textOf(line.words)) > MOST_LETTERS_IN_ICON
    );
  return {
    width,
    height,
    keyboardTop,
    lines: lines.map(line => ({ ...line, surface: surfaceOf(line, line.ground) })),
    icons: marks.filter(
      mark => isIconSide(widthOf(mark)) && isIconSide(heightOf(mark)) && !isWriting(mark)
    ),
  };
}
