import { enclose, gapDown, widthOf } from '../geometry';
import { chromaOf, colourDistance, type Page } from '../page';
import { hasClock, isComposerHint } from './app-wording';
import { findBlocks, type Block } from './blocks';

/** A page's text, sorted by where it stands between the bars. */
export interface Thread {
  page: Page;
  header: Block[];
  blocks: Block[];
  hasComposer: boolean;
}

// Bars keep their height however tall the screen is, so these are shares of its width.
const STATUS_BAR = 0.13;
const TITLE_BAR = 0.17;
const TOP_BEZEL = 0.3;
const COMPOSER_ZONE = { aboveKeyboard: 0.42, aboveBottom: 0.55 };
const NARROWEST_FIELD = 0.4;
const SEND_BUTTON_FROM = 0.8;
const ALIGNED = 0.012;
const ALIKE_COLOURS = 10;
const PALEST_COLOURED_BUBBLE = 20;
/** In font sizes. A bubble fits its text, and a field has room to spare. */
const FIELD_SLACK = 6;

/** Two bubbles from one sender: the same colour, and flush on one side. */
export const areTwins = (a: Block, b: Block, { width }: Page) =>
  a !== b &&
  a.isBubble &&
  b.isBubble &&
  colourDistance(a.ground, b.ground) < ALIKE_COLOURS &&
  Math.min(Math.abs(a.left - b.left), Math.abs(a.right - b.right)) < width * ALIGNED;

const shortSide = (page: Page) => Math.min(page.width, page.height);

function findHeader(blocks: Block[], page: Page): Block[] {
  const unit = shortSide(page);
  const runs = blocks.flatMap(block => block.runs);
  const firstRow = runs.filter(run =>
    runs.every(other => other.bottom > run.top || other.text.length < 3)
  );
  const clock = firstRow.find(
    run => hasClock(run.text) && run.top < unit * (TOP_BEZEL + STATUS_BAR)
  );
  const end = (clock?.bottom ?? 0) + unit * TITLE_BAR;
  const isMessage = (block: Block) =>
    blocks.some(other => other.bottom > end && areTwins(block, other, page));
  return blocks.filter(block => enclose(block.runs).bottom < end && !isMessage(block));
}

function isDraft(block: Block, blocks: Block[], page: Page): boolean {
  const text = enclose(block.runs);
  const isSendButton = (icon: Page['icons'][number]) =>
    icon.left > Math.max(text.right, page.width * SEND_BUTTON_FROM) && gapDown(icon, text) < 0;
  if (!page.icons.some(isSendButton)) return false;
  if (!block.isBubble) return text.left < page.width / 2;
  if (widthOf(block) < page.width * NARROWEST_FIELD) return false;
  const hasSlack = block.right - text.right > block.size * FIELD_SLACK;
  const isAlone = !blocks.some(other => areTwins(block, other, page));
  return (
    hasSlack ||
    (isAlone &&
      (chromaOf(block.ground) < PALEST_COLOURED_BUBBLE ||
        blocks.some(
          other => other.isBubble && other.right > block.right && other.bottom < block.top
        )))
  );
}

function findComposer(blocks: Block[], page: Page): Block | undefined {
  const { keyboardTop, height } = page;
  const zoneTop = keyboardTop
    ? keyboardTop - shortSide(page) * COMPOSER_ZONE.aboveKeyboard
    : height - shortSide(page) * COMPOSER_ZONE.aboveBottom;
  const low = blocks.filter(block => block.bottom > zoneTop);
  const isLast = (block: Block) =>
    !low.some(
      below =>
        below.top >= block.bottom &&
        blocks.some(above => above.bottom <= block.top && areTwins(above, below, page))
    );
  const hint = low.findLast(
    block => block.runs.some(run => isComposerHint(run.text)) && isLast(block)
  );
  return (
    hint ??
    low.findLast(block => block.text.length > 3 && isDraft(block, blocks, page) && isLast(block))
  );
}

export function findThread(page: Page): Thread {
  const all = findBlocks(page);
  const header = findHeader(all, page);
  const rest = all.filter(block => !header.includes(block));
  const composer = findComposer(rest, page);
  const blocks = rest.filter(block => !composer || enclose(block.runs).bottom <= composer.top);
  return {
    page,
    header,
    blocks,
    hasComposer: composer !== undefined && composer.runs.some(run => isComposerHint(run.text)),
  };
}
