import { enclose, gapDown, intoRows, sharesRow, widthOf } from '../geometry';
import { offCentre, type Page } from '../page';
import { hasTwin, isGrey, runsIn, type Block } from './blocks';
import { isFainter, type Run, type Type } from './runs';
import { BAR_LABEL, HINT, isClock, isSentence, isStamp, isWordy, NAME, nameIn } from './wording';

export const BAR = 11; // The height of one bar, and the width of the button at each of its ends.
const BARS = 42; // The height of all the bars at one end of the screen.
const CORNER = { left: 13, right: 80 }; // Past these are a back arrow, and a field's buttons.
const NARROWEST_FIELD = 45; // Buttons can take the rest of its row.

const isMessage = (b: Block, all: Block[]) => b.isBubble && isWordy(b) && hasTwin(b, all);

/** The title stands above the tabs and the first message, and under a clock or by a back arrow. */
export function findHeader(all: Block[], { icons }: Page) {
  const [row] = intoRows(runsIn(all).filter(run => run.text.length > 2 && run.top < 3 * BAR));
  const clock = row?.find(run => isClock(run) && (run.isOnPage || run.left < CORNER.left));
  const from = clock?.bottom ?? -1;
  const first = all.find(b => b.top > from && (isMessage(b, all) || (b.isBubble && isSentence(b))));
  const above = runsIn(all.slice(0, first && all.indexOf(first)));
  const runs = above.filter(run => run.top >= from && run.bottom < from + BARS);
  const labels = runs.filter(run => BAR_LABEL.test(run.text) && run.isOnPage);
  const arrow = icons.find(i => i.right < CORNER.left && widthOf(i) < BAR / 2 && i.top < 2 * BAR);
  const title = runs
    .filter(run => clock ?? (arrow && gapDown(arrow, run) < BAR))
    .filter(run => run.top < (labels[1]?.bottom ?? Infinity) && offCentre(run) < 50 - CORNER.left)
    .find(r => nameIn(r) && (r.isOnPage || r.surface.top < from || offCentre(r) < r.size));
  const top = Math.max(...[clock, title, ...labels].map(run => run?.bottom ?? 0));
  // The app's own question or offer may follow: a sentence with a button beside it.
  const near = all.filter(block => top > 0 && block.bottom > top && block.top < top + 2 * BAR);
  const button = near.find(b => b.isBubble && b.right > CORNER.right && NAME.test(b.text));
  const banner = button && near.find(b => isSentence(b) && sharesRow(enclose(b.runs), button));
  return { clock, name: title && nameIn(title), top: banner ? button.bottom : top };
}

/** The field for writing has a grey hint, or "Send", or is like no bubble and ends in a button. */
export function findField(all: Block[], body: Type, page: Page, isWhole: boolean) {
  const [floor, end] = [page.keyboardTop ?? page.height, (page.keyboardTop ?? Infinity) - BAR];
  const last = all.findLast(block => isMessage(block, all) && !isFainter(block, body));
  const low = all.filter(b => b.bottom > Math.max(floor - BARS - 2 * BAR, last?.bottom ?? 0));
  const hint = runsIn(low).findLast(r => isFainter(r, body) && r.left < 50 && HINT.test(r.text));
  const labels = runsIn(all).filter(run => run.right > CORNER.right && run.top > floor - BARS);
  const send = labels.find(r => /^send$/i.test(r.text) && (r.isOnPage || runsIn(low).includes(r)));
  const buttons = [...page.icons, ...labels.filter(run => run.isOnPage && !isStamp(run))];
  const isTyped = (run: Run) => widthOf(run.surface) > NARROWEST_FIELD && (isWhole || run.isOnPage);
  const unsent = low
    .filter(b => b.bottom > floor - BARS && (b.isBubble || (isWhole && b.top < end)))
    .filter(b => b.left < 50 && (isGrey(b) || b.right < 100 - BAR) && b.runs.some(isTyped))
    .findLast(b => buttons.some(button => button.left > CORNER.right && sharesRow(button, b)));
  const field = send ? runsIn(all.filter(b => sharesRow(b, send))) : hint ? [hint] : unsent?.runs;
  const hasField = !!(hint ?? send ?? (unsent && page.keyboardTop));
  return { bottom: (field ? enclose(field).top : end) - body.size / 2, hasField };
}
