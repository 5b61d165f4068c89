import type { Sender } from '@wingline/contracts';

import { enclose, gapAcross, gapDown, heightOf, widthOf, type Box } from '../geometry';
import { colourDistance, type Page } from '../page';
import type { Block } from './blocks';

/** A block with the room on each side of it, as shares of the screen's width. */
export interface Placed extends Block {
  margins: Record<Sender, number>;
  avatarSide?: Sender;
}

/** Room for an avatar. */
const WIDEST_MARGIN = 0.24;
const CLEAR_LEAN = 0.16;
const SLIGHT_LEAN = 0.06;
const CENTRED = 0.02;
const CARD_MARGIN = 0.12;
const ALIGNED = 0.02;
const SMALLEST_AVATAR = 0.07;
const ALIKE_COLOURS = 12;
/** In font sizes. */
const SAME_COLUMN = 0.15;

const touches = (a: Box, b: Box) => gapAcross(a, b) <= 0 && gapDown(a, b) <= 0;

export function place(block: Block, { width, icons }: Page): Placed {
  const beside = icons.filter(icon => gapDown(icon, block) < 0 && gapAcross(icon, block) > 0);
  // A photo often falls into several shapes.
  const avatar = beside
    .map(icon => enclose(beside.filter(other => touches(icon, other))))
    .find(picture => Math.min(widthOf(picture), heightOf(picture)) > width * SMALLEST_AVATAR);
  return {
    ...block,
    margins: { them: block.left / width, me: 1 - block.right / width },
    avatarSide: avatar && (avatar.left < block.left ? 'them' : 'me'),
  };
}

const leanOf = ({ margins }: Placed) => Math.abs(margins.me - margins.them);
const nearerSide = ({ margins }: Placed): Sender => (margins.me < margins.them ? 'me' : 'them');
const isAtSide = (block: Placed) => block.margins[nearerSide(block)] < WIDEST_MARGIN;

export const leansClearly = (block: Placed) => isAtSide(block) && leanOf(block) > CLEAR_LEAN;
export const spansScreen = ({ margins }: Placed) =>
  Math.max(margins.me, margins.them) < CARD_MARGIN;
export const isCentred = (block: Placed) => leanOf(block) <= CENTRED;

const FULL_LIKENESS = 2;

/** A point each for being flush on that side and for the same colour, which bare text lacks. */
export function likeness(a: Placed, b: Placed, side: Sender): number {
  const isFlush = Math.abs(a.margins[side] - b.margins[side]) < ALIGNED;
  return (
    Number(isFlush) +
    Number(a.isBubble ? colourDistance(a.ground, b.ground) < ALIKE_COLOURS : isFlush)
  );
}

function pull(block: Placed, peers: Placed[], side: Sender): number {
  const onSide = peers.filter(
    peer => leansClearly(peer) && nearerSide(peer) === side && peer.isBubble === block.isBubble
  );
  return Math.max(0, ...onSide.map(peer => likeness(block, peer, side)));
}

/** A short text in a wide bubble that was not found starts where the longer ones do. */
function sideOfColumn(block: Placed, peers: Placed[]): Sender | undefined {
  const longer = peers.find(
    peer =>
      leansClearly(peer) &&
      Math.abs(enclose(peer.runs).left - block.left) < block.size * SAME_COLUMN &&
      colourDistance(peer.ground, block.ground) < ALIKE_COLOURS
  );
  return longer && !block.isBubble ? nearerSide(longer) : undefined;
}

/**
 * A short message shows its side by where it sits. A wide one takes the side of the short ones
 * whose colour and edge it shares. Text in the middle that is like neither has no sender.
 */
export function senderOf(block: Placed, peers: Placed[]): Sender | undefined {
  if (!isAtSide(block)) return sideOfColumn(block, peers);
  if (leansClearly(block)) return nearerSide(block);
  const [toMe, toThem] = [pull(block, peers, 'me'), pull(block, peers, 'them')];
  const likelier = toMe === toThem ? undefined : toMe > toThem ? 'me' : 'them';
  if (likelier && Math.max(toMe, toThem) === FULL_LIKENESS) return likelier;
  if (block.avatarSide) return block.avatarSide;
  if (leanOf(block) > SLIGHT_LEAN) return nearerSide(block);
  return likelier ?? (isCentred(block) ? undefined : nearerSide(block));
}
