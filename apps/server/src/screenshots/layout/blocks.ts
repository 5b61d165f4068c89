import {
  enclose,
  gapAcross,
  gapDown,
  heightOf,
  intoRows,
  sharesRow,
  widthOf,
  type Box,
} from '../geometry';
import { colourDistance, textOf, type Colour, type Page } from '../page';
import { median, perCharacter } from '../statistics';
import { runsOf, type Run } from './runs';

/** Text that belongs together. Its box is the bubble's when it has one, or else the text's. */
export interface Block extends Box {
  runs: Run[];
  text: string;
  size: number;
  ground: Colour;
  isBubble: boolean;
}

/** In font sizes. */
const BLANK_LINE_GAP = 2.4;
const LINE_GAP = 0.85;
const TIGHT_LINE_GAP = 0.65;
const WORD_GAP = 2.5;
const SAME_WALL = 0.2;
const MOST_PADDING = { across: 2.2, down: 2.6 };
/** Shares of the screen's width. */
const SCREEN_EDGE = 0.006;
const WIDEST_BUBBLE = 0.93;
const SAME_SIZE = 0.8;
const SAME_SURFACE_COLOUR = 45;
const SAME_FILL = 4;

function cluster(runs: Run[], belongTogether: (a: Run, b: Run) => boolean): Run[][] {
  let groups: Run[][] = [];
  for (const run of runs) {
    const joined = groups.filter(group => group.some(member => belongTogether(member, run)));
    groups = [...groups.filter(group => !joined.includes(group)), [...joined.flat(), run]];
  }
  return groups.map(group => intoRows(group).flat());
}

const sees = (from: Run, other: Run) =>
  gapAcross(from.surface, other) < 0 && -gapDown(from.surface, other) > heightOf(other) / 2;

const shareWalls = (a: Run, b: Run) =>
  colourDistance(a.ground, b.ground) < SAME_FILL &&
  Math.abs(a.surface.left - b.surface.left) < a.size * SAME_WALL &&
  Math.abs(a.surface.right - b.surface.right) < a.size * SAME_WALL;

function onOneSurface(a: Run, b: Run): boolean {
  if (colourDistance(a.ground, b.ground) > SAME_SURFACE_COLOUR) return false;
  const gap = gapDown(a, b) / Math.max(a.size, b.size);
  const isFlush = Math.abs(a.left - b.left) < a.size;
  // Lines this close are in one bubble even if a gloss or noise stopped the rays between them.
  if (isFlush && gap < LINE_GAP && shareWalls(a, b)) return true;
  const isNextLine = isFlush && gap < TIGHT_LINE_GAP;
  return isNextLine ? sees(a, b) || sees(b, a) : gap < BLANK_LINE_GAP && sees(a, b) && sees(b, a);
}

function inOneParagraph(a: Run, b: Run): boolean {
  const size = Math.max(a.size, b.size);
  if (Math.min(a.size, b.size) < size * SAME_SIZE) return false;
  return sharesRow(a, b)
    ? gapAcross(a, b) < size * WORD_GAP
    : gapAcross(a, b) < 0 && gapDown(a, b) < size * LINE_GAP;
}

export const usualSize = (runs: Run[]) => median(perCharacter(runs, run => run.size));

function bubbleAround(runs: Run[], { width }: Page): Box | undefined {
  const text = enclose(runs);
  const side = (name: keyof Box) => median(perCharacter(runs, run => run.surface[name]));
  const bubble = enclose([
    text,
    { left: side('left'), top: side('top'), right: side('right'), bottom: side('bottom') },
  ]);
  const size = usualSize(runs);
  const isClosed =
    Math.min(bubble.left, width - bubble.right) > width * SCREEN_EDGE &&
    widthOf(bubble) < width * WIDEST_BUBBLE;
  const hugsText =
    Math.min(text.left - bubble.left, bubble.right - text.right) < size * MOST_PADDING.across &&
    Math.min(text.top - bubble.top, bubble.bottom - text.bottom) < size * MOST_PADDING.down;
  return isClosed && hugsText ? bubble : undefined;
}

function toBlock(runs: Run[], bubble?: Box): Block {
  const longest = runs.reduce((best, run) => (run.text.length > best.text.length ? run : best));
  return {
    ...(bubble ?? enclose(runs)),
    runs,
    text: textOf(runs),
    size: usualSize(runs),
    ground: longest.ground,
    isBubble: bubble !== undefined,
  };
}

/** From top to bottom. */
export function findBlocks(page: Page): Block[] {
  return cluster(page.lines.flatMap(runsOf), onOneSurface)
    .flatMap(runs => {
      const bubble = bubbleAround(runs, page);
      return bubble
        ? [toBlock(runs, bubble)]
        : cluster(runs, inOneParagraph).map(paragraph => toBlock(paragraph));
    })
    .sort((a, b) => enclose(a.runs).top - enclose(b.runs).top);
}
