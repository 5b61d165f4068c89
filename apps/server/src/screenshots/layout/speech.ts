import { enclose, gapAcross, gapDown, heightOf, intoRows, sharesRow, widthOf } from '../geometry';
import { confidenceOf, countLetters, textOf } from '../page';
import { ratio } from '../statistics';
import { isNotice, isStamp } from './app-wording';
import { usualSize, type Block } from './blocks';
import type { Run } from './runs';
import { areTwins, type Thread } from './thread';

/** A message read with less confidence is left out. */
const LEAST_CONFIDENCE = 0.6;
/** Shares of the size of the messages' text. */
export const SIZE = { least: 0.72, smallPrint: 0.88, most: 1.45 };
/** Ratios between two runs. */
const FAINT = 0.8;
const SAME_INK = 0.87;
const SAME_SIZE = 0.85;
const LEAST_SHARE_IN_BUBBLES = 0.15;
const LONGEST_SCRAP = 4;
const LONGEST_NAME_WORDS = 3;
/** In font sizes. */
const LABEL_GAP = 1.2;
const QUOTE_GAP = 0.3;
const MOST_SPARE_HEIGHT = 4.5;
/** Shares of the screen's width. */
const AVATAR_COLUMN = 0.18;

export const isLegible = (runs: Run[]) =>
  confidenceOf(runs.flatMap(run => run.words)) >= LEAST_CONFIDENCE;

export const couldBeName = (text: string) =>
  text.split(' ').length <= LONGEST_NAME_WORDS && !/[?!,]/.test(text);

/** The size of the text that people wrote, which most of a chat's characters share. */
export function bodySize(blocks: Block[]): number {
  const prose = (from: Block[]) =>
    from
      .flatMap(block => block.runs)
      .filter(
        run => isLegible([run]) && run.text.length > 2 && !isStamp(run.text) && !isNotice(run.text)
      );
  const [all, inBubbles] = [prose(blocks), prose(blocks.filter(block => block.isBubble))];
  return usualSize(
    textOf(inBubbles).length > textOf(all).length * LEAST_SHARE_IN_BUBBLES ? inBubbles : all
  );
}

function isSmallPrint(run: Run, block: Block, body: number): boolean {
  if (run.size < body * SIZE.least || run.size > body * SIZE.most) return true;
  const isSmall = run.size < body * SIZE.smallPrint;
  const isFaint = block.runs.some(other => run.contrast < other.contrast * FAINT);
  if (isStamp(run.text)) return !block.isBubble || isSmall || isFaint;
  return (
    (isSmall && isFaint) ||
    (!isLegible([run]) && (isSmall || isFaint || run.text.length <= LONGEST_SCRAP))
  );
}

/** A short first row that is styled apart from the rest, or that opens other bubbles too. */
function findName(runs: Run[], others: Block[]): Run | undefined {
  const [[name, ...beside] = [], [next] = []] = intoRows(runs);
  if (!name || !next || beside.length > 0 || !couldBeName(name.text)) return undefined;
  const isStyledApart =
    ratio(name.contrast, next.contrast) < SAME_INK || ratio(name.size, next.size) < SAME_SIZE;
  const recurs = others.some(
    ({ runs: [first, second] }) =>
      first?.text === name.text &&
      second?.text !== next.text &&
      !(second && sharesRow(first, second))
  );
  const endsEarly =
    widthOf(name) + widthOf(next.words[0] ?? next) <
    Math.max(...[...runs, ...others.flatMap(other => other.runs)].map(widthOf)) - name.size;
  return (isStyledApart && !/ \p{Ll}/u.test(name.text)) || (recurs && endsEarly) ? name : undefined;
}

/** Leaves out the sender's name, the time and the receipt. */
function withoutSmallPrint(block: Block, body: number, others: Block[]): Block {
  const large = block.runs.filter(run => !isSmallPrint(run, block, body));
  const name = findName(large, others);
  const runs = large.filter(run => run !== name);
  return {
    ...block,
    ...(block.isBubble ? {} : enclose(runs)),
    runs,
    text: textOf(runs),
    size: usualSize(runs),
  };
}

/** Text on a plain part of a picture has far more room around it than a bubble gives. */
const isInPicture = (block: Block) =>
  heightOf(block) - heightOf(enclose(block.runs)) > block.size * MOST_SPARE_HEIGHT;

const isAvatar = (block: Block, width: number) =>
  countLetters(block.text) <= 2 &&
  (block.right < width * AVATAR_COLUMN || block.left > width * (1 - AVATAR_COLUMN)) &&
  (!block.isBubble ||
    (widthOf(block) < heightOf(block) * 1.15 && !/\p{L}\p{Ll}/u.test(block.text)));

/** A quoted message or a link's preview: a panel that the bubble's own colour wraps around. */
const isInset = (block: Block, outer: Block) =>
  block.isBubble &&
  outer.isBubble &&
  gapDown(block, outer) < outer.size * QUOTE_GAP &&
  [block.left - outer.left, outer.right - block.right].every(
    inset => inset > 3 && inset < outer.size * 1.5
  );

function isLabel(block: Block, bubbles: Block[], body: number): boolean {
  if (block.isBubble) return false;
  if (block.size < body * SIZE.smallPrint) return true;
  return (
    couldBeName(block.text) &&
    bubbles.some(
      bubble =>
        gapAcross(block, bubble) < 0 &&
        gapDown(block, bubble) < body * LABEL_GAP &&
        Math.min(Math.abs(block.left - bubble.left), Math.abs(block.right - bubble.right)) <
          body * 2
    )
  );
}

/** The blocks that may be something a person wrote, each cut down to that text. */
export function findSpeech({ blocks, header, page }: Thread): Block[] {
  const body = bodySize(blocks);
  const hasTwin = (block: Block) =>
    blocks.some(other => gapDown(block, other) > -body && areTwins(block, other, page));
  const texts = blocks
    .filter(block => hasTwin(block) || !(isNotice(block.text) || isInPicture(block)))
    .map(block =>
      withoutSmallPrint(
        block,
        body,
        [...header, ...blocks].filter(other => other !== block)
      )
    )
    .filter(block => isLegible(block.runs) && !isAvatar(block, page.width));
  const bubbles = texts.filter(block => block.isBubble);
  return texts.filter(
    block => !isLabel(block, bubbles, body) && !bubbles.some(outer => isInset(block, outer))
  );
}
