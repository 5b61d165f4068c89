import { contains, grow, mirrored, sharesRow } from '../geometry';
import { countLetters, offCentre, type Page } from '../page';
import { findField, findHeader } from './bars';
import { findBlocks, isGrey, LEAN, runsIn, type Block } from './blocks';
import { isFainter, isLegible, isSmaller, typeOf, type Run, type Type } from './runs';
import { CLOCK, isStamp, isWordy } from './wording';

export type Thread = ReturnType<typeof findThread>; // What scrolls between a page's bars.

const BODY = { largest: 5.6, faintest: 0.6 }; // Beyond these, type is a heading or a hint.
const LEAST_IN_BUBBLES = 1 / 8; // Of all lines. Fewer short words in bubbles are buttons.
const SHORTEST_SCREEN = 170; // A shorter image is a crop.

/** The type that people's words are set in: the darkest that much of the text in bubbles has. */
function bodyType(blocks: Block[]): Type {
  const all = runsIn(blocks).filter(r => isLegible(r) && countLetters(r.text) > 1 && !isStamp(r));
  const isCard = (b: Block) => b.size > BODY.largest || isSmaller(b.runs[0] ?? b, b, 'far');
  const sided = runsIn(blocks.filter(b => b.isBubble && offCentre(b) > LEAN.any && !isCard(b)));
  const usual = all.filter(run => sided.includes(run) && run.strength > BODY.faintest);
  const runs = usual.some(isWordy) || usual.length > all.length * LEAST_IN_BUBBLES ? usual : all;
  return typeOf(runs.filter(a => !runs.some(b => isWordy(b) && isFainter(a, b, 'far'))));
}

/** Times come before the words, a receipt is on the left, or the clock is alone on the right. */
function isRightToLeft(blocks: Block[], { icons, lines }: Page, clock?: Run): boolean {
  const timeLeads = ({ runs: [a, b] }: Block) =>
    a && b && CLOCK.test(a.text) && isWordy(b) && sharesRow(a, b) && isSmaller(a, b);
  if (blocks.filter(timeLeads).length > 1) return true;
  const receipt = blocks.findLast(b => !b.isBubble && /^(?:Sent|Read|Delivered)\b/.test(b.text));
  const sent = receipt && receipt.right < 50 && blocks[blocks.indexOf(receipt) - 1];
  if (sent && !isGrey(sent) && Math.abs(sent.left - receipt.left) < sent.size) return true;
  if (!clock || clock.left < 50 + LEAN.clear) return false;
  const row = [...icons, ...lines].filter(b => sharesRow(b, clock) && !contains(grow(clock, 2), b));
  return row.length > 0 && row.every(box => box.right < 50);
}

export function findThread(page: Page) {
  const all = findBlocks(page);
  const [body, header] = [bodyType(all), findHeader(all, page)];
  const isWhole = !!page.keyboardTop || (header.top > 0 && page.height > SHORTEST_SCREEN);
  const bars = { ...header, ...findField(all, body, page, isWhole), isWhole };
  const blocks = all.filter(b => b.runs.every(r => r.bottom > bars.top && r.top < bars.bottom));
  const thread = { ...page, ...bars, all, body, blocks };
  if (!isRightToLeft(blocks, page, bars.clock)) return thread;
  return { ...thread, blocks: mirrored(blocks, 100), figures: mirrored(page.figures, 100) };
}
