import { contains, heightOf, widthOf, type Box } from '../geometry';
import { countLetters, textOf, type Line } from '../page';
import { densityOf, isSharp, type Mark } from './marks';

/** In font sizes. */
const EMOJI_SIDE = { least: 0.8, most: 1.55 };
/** Text too small to read is taller, in font sizes, and denser than a bubble's edge. */
const SMALL_PRINT = { height: 0.5, density: 0.4 };
/** Shares of the screen's width. */
const ICON_SIDE = { least: 0.018, most: 0.2 };
const MOST_LETTERS_IN_ICON = 2;

/** Emoji, ticks and small print: what lies in a bubble and must not be taken for its edge. */
export function isOrnament(mark: Mark, fontSize: number): boolean {
  const [width, height] = [widthOf(mark) / fontSize, heightOf(mark) / fontSize];
  if (height > EMOJI_SIDE.most) return false;
  if (width < EMOJI_SIDE.most) return isSharp(mark) || Math.min(width, height) > EMOJI_SIDE.least;
  return isSharp(mark) && height > SMALL_PRINT.height && densityOf(mark) > SMALL_PRINT.density;
}

/** The marks of about a button's size that are no part of a word. */
export function findIcons(marks: Mark[], lines: (Box & Pick<Line, 'words'>)[], width: number) {
  const writing = lines.filter(line => countLetters(textOf(line.words)) > MOST_LETTERS_IN_ICON);
  const fits = (side: number) => side > width * ICON_SIDE.least && side < width * ICON_SIDE.most;
  return marks
    .filter(mark => fits(widthOf(mark)) && fits(heightOf(mark)))
    .filter(mark => !writing.some(line => contains(line, mark)));
}
