import { enclose, gapAcross, gapDown, heightOf, intoRows, sharesRow, widthOf } from '../geometry';
import { colourDistance, confidenceOf, countLetters, textOf } from '../page';
import { ratio } from '../statistics';
import { couldBeName, isNotice, isStamp } from './app-wording';
import { usualSize, type Block } from './blocks';
import type { Run } from './runs';
import { areTwins, type Thread } from './thread';

/** A message read with less confidence is left out. */
const LEAST_CONFIDENCE = 0.6;
/** A script with no model reads badly on the whole, though a line of it can pass for Latin. */
const LEAST_PAGE_CONFIDENCE = 0.72;
/** Shares of the size of the messages' text. */
export const SIZE = { least: 0.72, smallPrint: 0.88, most: 1.45 };
/** Ratios between two runs. */
const FAINT = 0.8;
const SAME_INK = 0.87;
const SAME_SIZE = 0.85;
const LEAST_SHARE_IN_BUBBLES = 0.15;
const LONGEST_SCRAP = 4;

/** In font sizes. */
const LABEL_GAP = 1.2;
const SHORTEST_FULL_LINE = 9;
const QUOTE_GAP = 0.3;
const QUOTE_INSET = { least: 0.12, most: 1.5 };
const LABEL_INDENT = 2;
const MOST_SPARE_HEIGHT = 4.5;
/** Shares of the screen's width. */
const AVATAR_COLUMN = 0.18;
const AVATAR = { initials: 2, aspect: 1.15 };
const PANEL_TINT = 5;

export const isLegible = (runs: Run[]) =>
  confidenceOf(runs.flatMap(run => run.words)) >= LEAST_CONFIDENCE;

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

/** True unless the run is the whole message, or carries on from the one before it. */
function standsApart(run: Run, { runs }: Block): boolean {
  const before = runs[runs.indexOf(run) - 1];
  if (!before) return runs.length > 1 && !runs.every(other => isStamp(other.text));
  if (sharesRow(before, run)) return gapAcross(before, run) > run.size;
  return (
    run.left > enclose(runs).left + run.size ||
    before.right - run.left < run.size * SHORTEST_FULL_LINE
  );
}

function isSmallPrint(run: Run, block: Block, body: number): boolean {
  if (run.size < body * SIZE.least || run.size > body * SIZE.most) return true;
  const isSmall = run.size < body * SIZE.smallPrint;
  const isFaint = block.runs.some(other => run.contrast < other.contrast * FAINT);
  if (isStamp(run.text)) return !block.isBubble || isSmall || isFaint || standsApart(run, block);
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

/** Bubbles never lie over one another, but the patches of colour behind a map's labels do. */
const arePatches = (a: Block, b: Block) =>
  [a, b].every(
    block =>
      block.isBubble &&
      couldBeName(block.text) &&
      isLegible(block.runs) &&
      !isStamp(block.text) &&
      block.text.length > LONGEST_SCRAP
  ) &&
  colourDistance(a.ground, b.ground) > PANEL_TINT &&
  sharesRow(a, b) &&
  gapAcross(enclose(a.runs), enclose(b.runs)) < 0;

const isAvatar = (block: Block, width: number) =>
  countLetters(block.text) <= AVATAR.initials &&
  (block.right < width * AVATAR_COLUMN || block.left > width * (1 - AVATAR_COLUMN)) &&
  (!block.isBubble ||
    (widthOf(block) < heightOf(block) * AVATAR.aspect && !/\p{L}\p{Ll}/u.test(block.text)));

/** A quoted message or a link's preview: a panel that the bubble's own colour wraps around. */
const isInset = (block: Block, outer: Block) =>
  block.isBubble &&
  outer.isBubble &&
  colourDistance(block.ground, outer.ground) > PANEL_TINT &&
  gapDown(block, outer) < outer.size * QUOTE_GAP &&
  [block.left - outer.left, outer.right - block.right].every(
    inset => inset > outer.size * QUOTE_INSET.least && inset < outer.size * QUOTE_INSET.most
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
          body * LABEL_INDENT
    )
  );
}

/** The blocks that may be something a person wrote, each cut down to that text. */
export function findSpeech({ blocks, header, page }: Thread): Block[] {
  const body = bodySize(blocks);
  const hasTwin = (block: Block) =>
    blocks.some(
      other =>
        !isAvatar(other, page.width) &&
        gapDown(block, other) > -body &&
        areTwins(block, other, page)
    );
  const trimmed = blocks
    .filter(block => !blocks.some(other => arePatches(block, other)))
    .filter(block => hasTwin(block) || !(isNotice(block.text) || isInPicture(block)))
    .map(block =>
      withoutSmallPrint(
        block,
        body,
        [...header, ...blocks].filter(other => other !== block)
      )
    );
  const phrases = trimmed.flatMap(block => block.runs).filter(run => run.words.length > 1);
  if (phrases.length > 1 && confidenceOf(phrases.flatMap(run => run.words)) < LEAST_PAGE_CONFIDENCE)
    return [];

  const texts = trimmed.filter(
    block => isLegible(block.runs) && (hasTwin(block) || !isAvatar(block, page.width))
  );
  const bubbles = texts.filter(block => block.isBubble);
  return texts.filter(
    block => !isLabel(block, bubbles, body) && !bubbles.some(outer => isInset(block, outer))
  );
}
