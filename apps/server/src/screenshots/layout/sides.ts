import type { Sender } from '@wingline/contracts';

import { colourDistance } from '../page';
import type { Block } from './blocks';

/** A block with the room on each side of it, as shares of the screen's width. */
export interface Placed extends Block {
  margins: Record<Sender, number>;
}

/** Room for an avatar. */
const WIDEST_MARGIN = 0.24;
const CLEAR_LEAN = 0.16;
const CENTRED = 0.02;
const ALIGNED = 0.02;
const ALIKE_COLOURS = 12;

export const place = (block: Block, width: number): Placed => ({
  ...block,
  margins: { them: block.left / width, me: 1 - block.right / width },
});

const leanOf = ({ margins }: Placed) => Math.abs(margins.me - margins.them);
const nearerSide = ({ margins }: Placed): Sender => (margins.me < margins.them ? 'me' : 'them');
const isAtSide = (block: Placed) => block.margins[nearerSide(block)] < WIDEST_MARGIN;

export const leansClearly = (block: Placed) => isAtSide(block) && leanOf(block) > CLEAR_LEAN;

function likeness(block: Placed, peers: Placed[], side: Sender): number {
  const scores = peers
    .filter(
      peer => leansClearly(peer) && nearerSide(peer) === side && peer.isBubble === block.isBubble
    )
    .map(
      peer =>
        Number(Math.abs(peer.margins[side] - block.margins[side]) < ALIGNED) +
        Number(block.isBubble && colourDistance(peer.ground, block.ground) < ALIKE_COLOURS)
    );
  return Math.max(0, ...scores);
}

/**
 * A short message shows its side by where it sits. A wide one takes the side of the short ones
 * whose colour and edge it shares. Text in the middle that is like neither has no sender.
 */
export function senderOf(block: Placed, peers: Placed[]): Sender | undefined {
  if (!isAtSide(block)) return undefined;
  if (leansClearly(block)) return nearerSide(block);
  const forMe = likeness(block, peers, 'me') - likeness(block, peers, 'them');
  if (forMe !== 0) return forMe > 0 ? 'me' : 'them';
  return leanOf(block) > CENTRED ? nearerSide(block) : undefined;
}
