import { enclose, gapAcross, gapDown, heightOf, sharesRow, widthOf } from '../geometry';
import { colourDistance, confidenceOf, countLetters } from '../page';
import { couldBeName, couldBeReaction, isFileName, isNotice, isStamp } from './app-wording';
import type { Block } from './blocks';
import { bodySize, isLegible, SIZE, withoutSmallPrint } from './small-print';
import { areTwins, type Thread } from './thread';

/** A script with no model reads badly on the whole, though a line of it can pass for Latin. */
const LEAST_PAGE_CONFIDENCE = 0.72;
/** In font sizes. */
const LABEL_GAP = 1.2;
const LABEL_INDENT = 2;
const QUOTE_GAP = 0.3;
const QUOTE_INSET = { least: 0.12, most: 1.5 };
const REACTION_GAP = 0.4;
const MOST_SPARE_HEIGHT = 4.5;
/** `column` is a share of the screen's width. */
const AVATAR = { column: 0.18, initials: 2, aspect: 1.15 };
/** Colours further apart than this are two surfaces. */
const PANEL_TINT = 5;
const SHORTEST_CAPTION = 5;
/** The size of fewer words than this is too rough to go by. */
const FEWEST_CARD_WORDS = 4;

/** Text on a plain part of a picture has far more room around it than a bubble gives. */
const isInPicture = (block: Block) =>
  heightOf(block) - heightOf(enclose(block.runs)) > block.size * MOST_SPARE_HEIGHT;

/** A notice or a shared card is shaped like a bubble, but is not set in the messages' type. */
const isCard = ({ isBubble, runs, size, text }: Block, body: number) =>
  isBubble &&
  text.split(' ').length >= FEWEST_CARD_WORDS &&
  (size > body * SIZE.most || runs.every(run => run.size < body * SIZE.smallPrint));

/** A small count that hangs from a message. */
const reactsTo = (block: Block, message: Block) =>
  couldBeReaction(block.text) &&
  block.size < message.size * SIZE.smallPrint &&
  gapAcross(block, message) < 0 &&
  gapDown(block, message) < message.size * REACTION_GAP;

/** Bubbles never lie over one another, but the patches of colour behind words in a picture do. */
const arePatches = (a: Block, b: Block) =>
  [a, b].every(
    block =>
      block.isBubble &&
      couldBeName(block.text) &&
      isLegible(block.runs) &&
      !isStamp(block.text) &&
      block.text.length >= SHORTEST_CAPTION
  ) &&
  colourDistance(a.ground, b.ground) > PANEL_TINT &&
  sharesRow(a, b) &&
  gapAcross(enclose(a.runs), enclose(b.runs)) < 0;

const isAvatar = (block: Block, width: number) =>
  countLetters(block.text) <= AVATAR.initials &&
  (block.right < width * AVATAR.column || block.left > width * (1 - AVATAR.column)) &&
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
  const candidates = blocks
    .filter(block => !blocks.some(other => arePatches(block, other) || reactsTo(block, other)))
    .filter(
      block =>
        hasTwin(block) || !(isNotice(block.text) || isInPicture(block) || isCard(block, body))
    );
  const trimmed = withoutSmallPrint(candidates, body, [...header, ...blocks]);
  const phrases = trimmed.flatMap(block => block.runs).filter(run => run.words.length > 1);
  if (phrases.length > 1 && confidenceOf(phrases.flatMap(run => run.words)) < LEAST_PAGE_CONFIDENCE)
    return [];

  const texts = trimmed.filter(
    block =>
      isLegible(block.runs) &&
      !isFileName(block.text) &&
      (hasTwin(block) || !isAvatar(block, page.width))
  );
  const bubbles = texts.filter(block => block.isBubble);
  return texts.filter(
    block => !isLabel(block, bubbles, body) && !bubbles.some(outer => isInset(block, outer))
  );
}
