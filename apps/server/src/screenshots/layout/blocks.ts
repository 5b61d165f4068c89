import { enclose, gapDown, intoRows, overlaps, sharesRow, widthOf, type Box } from '../geometry';
import { chromaOf, colourDistance, confidenceOf, textOf, type Page } from '../page';
import { median, perCharacter } from '../statistics';
import { runsOf, typeOf, type Run } from './runs';

/** Text that belongs together. Its box is the bubble's when it has one, or else the text's. */
export type Block = ReturnType<typeof toBlock>;

/** In font sizes. */
export const LINE_GAP = 0.8;
const MOST_PADDING = 2.4;

const sees = (a: Run, b: Run) => overlaps(a.surface, b) && sharesRow(a.surface, b);

/** Lines on one surface, or with no room for two bubbles' padding between them. */
function belongTogether(a: Run, b: Run): boolean {
  const size = Math.min(a.size, b.size);
  if (colourDistance(a.ground, b.ground) > (sharesRow(a, b) ? 7 : 45)) return false;
  if (Math.abs(a.left - b.left) < 2 * size && gapDown(a, b) < size * LINE_GAP) return true;
  if (sharesRow(a, b) && overlaps(a.surface, b.surface) && b.left - a.right < 3 * size) return true;
  return !a.isOnPage && sees(a, b) && sees(b, a);
}

export function wordingOf(runs: Run[]) {
  return { runs, text: textOf(runs), confidence: confidenceOf(runs), ...typeOf(runs) };
}

function toBlock(runs: Run[]) {
  const longest = runs.reduce((best, run) => (run.text.length > best.text.length ? run : best));
  const text = enclose(runs);
  // An emoji can stop the rays of one line, so most lines decide where the sides are.
  const rows = intoRows(runs).map(row => ({ text: textOf(row), on: row.map(run => run.surface) }));
  const at = (side: keyof Box) =>
    median(perCharacter(rows, row => enclose([text, ...row.on])[side]));
  const bubble = { left: at('left'), top: at('top'), right: at('right'), bottom: at('bottom') };
  const hugs = (side: keyof Box) => Math.abs(text[side] - at(side)) < longest.size * MOST_PADDING;
  // In the page's own colour, only an outline all round makes a bubble.
  const isOutlined = hugs('left') && hugs('top') && hugs('bottom') && bubble.right < 99;
  const isBubble =
    widthOf(bubble) < 96 && (longest.isOnPage ? isOutlined : hugs('left') || hugs('right'));
  return { ...(isBubble ? bubble : text), ...wordingOf(runs), ground: longest.ground, isBubble };
}

/** From top to bottom. */
export function findBlocks({ lines }: Page): Block[] {
  const groups: Run[][] = [];
  for (const run of intoRows(lines.flatMap(runsOf)).flat()) {
    const group = groups.findLast(runs => runs.some(earlier => belongTogether(earlier, run)));
    if (group) group.push(run);
    else groups.push([run]);
  }
  return groups.map(toBlock);
}

export const isCut = (block: Block) => block.runs.some(r => r.top - r.surface.top < r.size / 8);
export const runsIn = (blocks: Block[]) => blocks.flatMap(block => block.runs);

/** A strong colour may be part of a gradient down the screen. */
export const shareColour = ({ ground: a }: Block, { ground: b }: Block) =>
  colourDistance(a, b) < 8 + Math.min(chromaOf(a), chromaOf(b)) / 2;

/** One sender's messages have the same colour and are flush on one side. */
export function areTwins(a: Block, b: Block): boolean {
  const offset = Math.min(Math.abs(a.left - b.left), Math.abs(a.right - b.right));
  return a !== b && a.isBubble === b.isBubble && shareColour(a, b) && offset < 1.2;
}
