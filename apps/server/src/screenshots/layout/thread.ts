import { contains, enclose, gapDown, grow, intoRows, sharesRow, widthOf } from '../geometry';
import { chromaOf, offCentre, type Page } from '../page';
import { areTwins, findBlocks, runsIn, type Block } from './blocks';
import { isFainter, isLegible, isSmaller, typeOf, type Run, type Type } from './runs';
import { BAR_LABEL, CLOCK, HINT, isClock, isSentence, isStamp, isWordy, nameIn } from './wording';

/** A page, sorted into its bars and what scrolls between them. */
export type Thread = ReturnType<typeof findThread>;

/** The height of one bar, and of all those at one end of the screen. */
const [BAR, BARS_ZONE] = [11, 42];
/** Larger type is a heading, or a card from a profile. */
const LARGEST_BODY = 5.6;

/** The type that people's words are set in: the darkest that much of the text in bubbles has. */
function bodyType(blocks: Block[]): Type {
  const all = runsIn(blocks).filter(run => isLegible(run) && isWordy(run) && !isStamp(run));
  const sided = blocks.filter(b => b.isBubble && b.strength > 0.6 && offCentre(b) > 0.4);
  const usual = runsIn(sided).filter(run => all.includes(run) && run.size < LARGEST_BODY);
  const runs = usual.length > all.length / 8 ? usual : all;
  return typeOf(runs.filter(run => !runs.some(other => isFainter(run, other, 0.75))));
}

const isMessage = (block: Block, all: Block[]) =>
  block.isBubble && isWordy(block) && all.some(other => areTwins(block, other));

/** The title stands above the first message, and under a clock or by a back arrow. */
function findHeader(all: Block[], { icons }: Page) {
  const [row] = intoRows(runsIn(all).filter(run => run.text.length > 2 && run.top < 3 * BAR));
  const clock = row?.find(run => isClock(run) && (run.isOnPage || run.left < 12));
  const from = clock?.bottom ?? -1;
  const first = all.find(b => b.top > from && (isMessage(b, all) || (b.isBubble && isSentence(b))));
  const above = runsIn(all.slice(0, first && all.indexOf(first)));
  const runs = above.filter(run => run.top >= from && run.bottom < from + BARS_ZONE);
  const arrow = icons.find(icon => icon.right < 13 && widthOf(icon) < 6 && icon.top < 2 * BAR);
  const title = runs
    .filter(run => clock ?? (arrow && gapDown(arrow, run) < BAR))
    .find(run => nameIn(run) && offCentre(run) < (run.isOnPage || run.surface.top < from ? 36 : 3));
  const parts = [clock, title, ...runs.filter(run => BAR_LABEL.test(run.text) && run.isOnPage)];
  return { clock, name: title && nameIn(title), top: Math.max(...parts.map(r => r?.bottom ?? 0)) };
}

/** The field for writing has a grey hint, or else is like no bubble and has a button at its end. */
function findField(all: Block[], body: Type, page: Page, isWhole: boolean) {
  const floor = page.keyboardTop ?? page.height;
  const last = all.findLast(block => isMessage(block, all));
  const low = all.filter(b => b.bottom > Math.max(floor - BARS_ZONE - 2 * BAR, last?.bottom ?? 0));
  const isHint = (run: Run) => isFainter(run, body) && run.left < 40 && HINT.test(run.text);
  const hint = runsIn(low).findLast(isHint);
  // A keyboard has a bar of suggestions above its keys.
  const end = (page.keyboardTop ?? Infinity) - BAR;
  const buttons = [...page.icons, ...runsIn(low).filter(run => run.isOnPage && !isStamp(run))];
  const isTyped = ({ surface, ground, left }: Run) =>
    widthOf(surface) > 45 && left < 50 && (chromaOf(ground) < 12 || surface.right < 90);
  const draft = low
    .filter(b => b.bottom > floor - BARS_ZONE && (b.isBubble || (isWhole && b.top < end)))
    .filter(block => block.runs.some(run => isTyped(run) && (isWhole || run.isOnPage)))
    .findLast(block => buttons.some(button => button.left > 80 && sharesRow(button, block)));
  const bottom = hint?.top ?? (draft ? enclose(draft.runs).top : end);
  return { bottom: bottom - 2, hasField: !!(hint ?? (draft && page.keyboardTop)) };
}

/** A right-to-left interface has times before the words, or its clock alone on the right. */
function isMirrored(blocks: Block[], { icons, lines }: Page, clock?: Run): boolean {
  const timeLeads = ({ runs: [a, b] }: Block) =>
    a && b && CLOCK.test(a.text) && isWordy(b) && sharesRow(a, b) && isSmaller(a, b);
  if (blocks.filter(timeLeads).length > 1) return true;
  if (!clock || clock.left < 65) return false;
  const row = [...icons, ...lines].filter(b => sharesRow(b, clock) && !contains(grow(clock, 2), b));
  return row.length > 0 && row.every(box => box.right < 50);
}

export function findThread(page: Page) {
  const all = findBlocks(page);
  const [body, header] = [bodyType(all), findHeader(all, page)];
  const isWhole = !!page.keyboardTop || (!!header.clock && page.height > 170);
  const bars = { ...header, ...findField(all, body, page, isWhole), isWhole };
  const blocks = all.filter(b => b.runs.every(r => r.bottom > bars.top && r.top < bars.bottom));
  return { ...page, ...bars, all, blocks, body, isMirrored: isMirrored(blocks, page, bars.clock) };
}
