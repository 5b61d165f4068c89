import { enclose, gapAcross, gapDown, heightOf, sharesRow, widthOf } from '../geometry';
import { confidenceOf, textOf } from '../page';
import { countLetters, isNotice, isStamp } from './app-wording';
import { usualSize, type Block } from './blocks';
import type { Run } from './runs';
import { areTwins, type Thread } from './thread';

/** A message read with less confidence is left out. */
const LEAST_CONFIDENCE = 0.6;
/** Shares of the size of the messages' text. */
const SIZE = { least: 0.72, smallPrint: 0.88, most: 1.45 };
const FAINT = 0.78;
const LONGEST_NAME_WORDS = 3;
/** In font sizes. */
const LABEL_GAP = 1.2;
const QUOTE_GAP = 0.3;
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
  return usualSize(prose(blocks.filter(block => block.isBubble))) || usualSize(prose(blocks));
}

/** Leaves out the sender's name, the time and the receipt. */
function withoutSmallPrint(block: Block, body: number): Block {
  const strongest = Math.max(...block.runs.map(run => run.contrast));
  const runs = block.runs.filter((run, index, all) => {
    const isSmall = run.size < body * SIZE.smallPrint;
    const isFaint = run.contrast < strongest * FAINT;
    if (run.size < body * SIZE.least || run.size > body * SIZE.most) return false;
    if (isStamp(run.text)) return block.isBubble && !isSmall && !isFaint;
    const next = all[index + 1];
    if (index === 0 && next && !isStamp(next.text))
      return !(couldBeName(run.text) && (isSmall || isFaint));
    return all.length === 1 || (!(isSmall && isFaint) && (isLegible([run]) || run.text.length > 5));
  });
  return {
    ...block,
    ...(block.isBubble ? {} : enclose(runs)),
    runs,
    text: textOf(runs),
    size: usualSize(runs),
  };
}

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
export function findSpeech({ blocks, page }: Thread): Block[] {
  const body = bodySize(blocks);
  const texts = blocks
    .map(block => withoutSmallPrint(block, body))
    .filter(block => isLegible(block.runs) && !isAvatar(block, page.width));
  const bubbles = texts.filter(block => block.isBubble);
  return texts
    .filter(block => !isLabel(block, bubbles, body))
    .filter(block => !bubbles.some(outer => isInset(block, outer)))
    .filter(block => !isNotice(block.text) || bubbles.some(other => areTwins(block, other, page)));
}
