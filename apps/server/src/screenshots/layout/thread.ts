import { enclose, gapDown, widthOf } from '../geometry';
import { chromaOf, colourDistance, countLetters, type Page } from '../page';
import { couldBeName, hasClock, isComposerHint, isSendLabel } from './app-wording';
import { findBlocks, type Block } from './blocks';

/** A page's text, sorted by where it stands between the bars. */
export interface Thread {
  page: Page;
  header: Block[];
  blocks: Block[];
  hasComposer: boolean;
}

// Bars keep their height however tall the screen is, so these are shares of its width.
const LOWEST_CLOCK = 0.45;
const TITLE_BAR = 0.17;
const TALL_TITLE = 0.1;
const COMPOSER_ZONE = { aboveKeyboard: 0.42, aboveBottom: 0.55 };
const NARROWEST_FIELD = 0.4;
const SEND_BUTTON_FROM = 0.8;
const FIELD_TEXT_BY = 0.45;
const ALIGNED = 0.012;
const MOST_LETTERS_IN_ICON = 2;
const LONGEST_TOOL_LABEL = 4;
const ALIKE_COLOURS = 10;
const PALEST_COLOURED_BUBBLE = 20;
/** In font sizes. A bubble fits its text, and a field has room to spare. */
const FIELD_SLACK = 4;

/** Two bubbles from one sender: the same colour, and flush on one side. */
export const areTwins = (a: Block, b: Block, { width }: Page) =>
  a !== b &&
  a.isBubble &&
  b.isBubble &&
  colourDistance(a.ground, b.ground) < ALIKE_COLOURS &&
  Math.min(Math.abs(a.left - b.left), Math.abs(a.right - b.right)) < width * ALIGNED;

const isWordy = ({ text }: { text: string }) => countLetters(text) > MOST_LETTERS_IN_ICON;
const shortSide = (page: Page) => Math.min(page.width, page.height);

/** Known by a clock in the first row of text. Zero when there is none. */
export function statusBarBottom(blocks: Block[], page: Page): number {
  const runs = blocks.flatMap(block => block.runs).filter(isWordy);
  const firstRow = runs.filter(run => runs.every(other => other.bottom > run.top));
  return (
    firstRow.find(run => hasClock(run.text) && run.top < shortSide(page) * LOWEST_CLOCK)?.bottom ??
    0
  );
}

function findHeader(blocks: Block[], page: Page): Block[] {
  const end = statusBarBottom(blocks, page) + shortSide(page) * TITLE_BAR;
  const tallEnd = end + shortSide(page) * TALL_TITLE;
  // A coloured bar can pass for a bubble that the top edge cut, but for the room beside its title.
  const isBar = (block: Block) =>
    block.isBubble && block.top === 0 && block.bottom < tallEnd && hasSlack(block);
  const firstMessage = blocks.find(
    block =>
      isWordy(block) &&
      !isBar(block) &&
      blocks.some(other => other.bottom > end && areTwins(block, other, page))
  );
  return blocks.filter(block => {
    if (block.top >= (firstMessage?.top ?? end)) return false;
    // The clock may be unread or the title tall, so a short bare line gets more room.
    const isBareLine = !block.isBubble && block.runs.length === 1 && couldBeName(block.text);
    return isBar(block) || enclose(block.runs).bottom < (isBareLine ? tallEnd : end);
  });
}

const hasSlack = (block: Block) =>
  block.right - enclose(block.runs).right > block.size * FIELD_SLACK;

function hasSendButton(block: Block, { width, icons }: Page): boolean {
  const text = enclose(block.runs);
  const from = Math.max(text.right, width * SEND_BUTTON_FROM);
  return (
    text.left <= width * FIELD_TEXT_BY &&
    icons.some(icon => icon.left > from && gapDown(icon, text) < 0)
  );
}

function isDraft(block: Block, blocks: Block[], page: Page): boolean {
  if (!hasSendButton(block, page)) return false;
  // Several words in one row are the keyboard's suggestions.
  if (!block.isBubble)
    return !blocks.some(other => other !== block && isWordy(other) && gapDown(other, block) < 0);
  const endsShort = blocks.some(
    other => other.isBubble && isWordy(other) && other.right > block.right + block.size
  );
  return (
    widthOf(block) > page.width * NARROWEST_FIELD &&
    (endsShort || chromaOf(block.ground) < PALEST_COLOURED_BUBBLE)
  );
}

/** The field for writing, known by its hint or by the send button beside what was typed in it. */
function findComposer(blocks: Block[], page: Page) {
  const zoneTop = page.keyboardTop
    ? page.keyboardTop - shortSide(page) * COMPOSER_ZONE.aboveKeyboard
    : page.height - shortSide(page) * COMPOSER_ZONE.aboveBottom;
  const isMessage = (block: Block) =>
    isWordy(block) &&
    blocks.some(
      above =>
        above.top < block.top &&
        areTwins(above, block, page) &&
        (hasSlack(above) || !hasSlack(block))
    );
  const lastMessage = blocks.findLast(isMessage);
  const low = blocks.filter(block => block.bottom > zoneTop && block.top > (lastMessage?.top ?? 0));
  const hint = low.findLast(block => block.runs.some(run => isComposerHint(run.text)));
  const field = hint ?? low.findLast(block => isWordy(block) && isDraft(block, blocks, page));
  if (!field) return undefined;
  const row = low.filter(block => gapDown(block, enclose(field.runs)) < 0);
  // A "Message" button or setting has the same words, but is centred or has more text below.
  const isLowest =
    page.keyboardTop !== undefined ||
    !low.some(block => block.top > field.bottom && countLetters(block.text) > LONGEST_TOOL_LABEL);
  const { left, right } = enclose(field.runs);
  const leanLeft = page.width - right - left;
  const isInPlace =
    leanLeft > field.size ||
    hasSendButton(field, page) ||
    (isSendLabel(field.text) && -leanLeft > field.size);
  const isCertain = field === hint && isLowest && isInPlace;
  return { top: enclose(row.flatMap(block => block.runs)).top, isCertain };
}

export function findThread(page: Page): Thread {
  const all = findBlocks(page);
  const header = findHeader(all, page);
  const rest = all.filter(block => !header.includes(block));
  const composer = findComposer(rest, page);
  const blocks = rest.filter(block => !composer || enclose(block.runs).bottom <= composer.top);
  return { page, header, blocks, hasComposer: composer?.isCertain ?? false };
}
