import { enclose, gapDown, intoRows, overlaps, sharesRow, widthOf, type Box } from '../geometry';
import { chromaOf, colourDistance, confidenceOf, textOf, type Page } from '../page';
import { median, perCharacter } from '../statistics';
import { runsOf, typeOf, type Run } from './runs';

export type Block = ReturnType<typeof toBlock>; // Text that belongs together, with its bubble.

export const LINE_GAP = 0.8; // In font sizes. Two bubbles' padding takes more.
const PADDING = { least: 0.125, most: 2.4 }; // In font sizes, from a bubble's edge to its text.
const WIDEST_BUBBLE = 96; // Anything wider is a bar.
const FLUSH = 1.2; // Edges this close are in line.
export const LEAN = { any: 0.4, centred: 1.25, slight: 4, clear: 8 }; // From the screen's middle.
const SHADE = { noise: 8, grey: 12, gradient: 45 }; // What each can add to a colour.

const sees = (a: Run, b: Run) => overlaps(a.surface, b) && sharesRow(a.surface, b);

/** Lines that follow each other, lie on one surface, or have only an emoji between them. */
function belongTogether(a: Run, b: Run): boolean {
  const [size, isBeside] = [Math.min(a.size, b.size), sharesRow(a, b)];
  if (colourDistance(a.ground, b.ground) > (isBeside ? SHADE.noise : SHADE.gradient)) return false;
  const follows = Math.abs(a.left - b.left) < 2 * size && gapDown(a, b) < size * LINE_GAP;
  const skipsEmoji = isBeside && overlaps(a.surface, b.surface) && b.left - a.right < 3 * size;
  return follows || skipsEmoji || (!a.isOnPage && sees(a, b) && sees(b, a));
}

export function wordingOf(runs: Run[]) {
  return { runs, text: textOf(runs), confidence: confidenceOf(runs), ...typeOf(runs) };
}

function toBlock(runs: Run[]) {
  const { ground, isOnPage, size } = runs.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  const text = enclose(runs);
  // An emoji can hide the bubble's edge from one line, so most lines decide where the sides are.
  const rows = intoRows(runs).map(row => ({ text: textOf(row), on: row.map(run => run.surface) }));
  const at = (side: keyof Box) => median(perCharacter(rows, r => enclose([text, ...r.on])[side]));
  const bubble = { left: at('left'), top: at('top'), right: at('right'), bottom: at('bottom') };
  const hugs = (side: keyof Box) => Math.abs(text[side] - at(side)) < size * PADDING.most;
  const isFilled = !isOnPage && (hugs('left') || hugs('right'));
  const isOutlined = hugs('left') && hugs('top') && hugs('bottom') && bubble.right < 100 - FLUSH;
  const isBubble = widthOf(bubble) < WIDEST_BUBBLE && (isFilled || isOutlined);
  const isCut = runs.some(run => run.top - run.surface.top < run.size * PADDING.least);
  return { ...(isBubble ? bubble : text), ...wordingOf(runs), ground, isBubble, isCut };
}

export function findBlocks({ lines }: Page): Block[] {
  const groups: Run[][] = [];
  for (const run of intoRows(lines.flatMap(runsOf)).flat()) {
    const group = groups.findLast(runs => runs.some(earlier => belongTogether(earlier, run)));
    if (group) group.push(run);
    else groups.push([run]);
  }
  return groups.map(toBlock);
}

export const runsIn = (blocks: Block[]) => blocks.flatMap(block => block.runs);
export const isGrey = ({ ground }: Block) => chromaOf(ground) < SHADE.grey;
/** A strong colour may be part of a gradient down the screen. */
export const shareColour = ({ ground: a }: Block, { ground: b }: Block) =>
  colourDistance(a, b) < SHADE.noise + Math.min(chromaOf(a), chromaOf(b)) / 2;

/** One sender's messages are twins: they have the same colour and are flush on one side. */
export function hasTwin(a: Block, all: Block[]): boolean {
  const alike = all.filter(b => a !== b && a.isBubble === b.isBubble && shareColour(a, b));
  return alike.some(b => Math.abs(a.left - b.left) < FLUSH || Math.abs(a.right - b.right) < FLUSH);
}
