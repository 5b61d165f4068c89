import type { Sender } from '@wingline/contracts';

import { sharesRow } from '../geometry';
import { textOf } from '../page';
import { isStamp } from './app-wording';
import type { Block } from './blocks';
import { senderOf, type Placed } from './sides';
import type { Thread } from './thread';

export interface Turn extends Pick<Block, 'runs'> {
  sender: Sender;
}

type SidedBlock = Placed & Turn;

/** Of the text between the bars. Forms and profiles have bubble shapes too, but say more outside. */
const LEAST_SHARE_IN_MESSAGES = 0.5;
const SHORTEST_LONE_MESSAGE_WORDS = 4;
/** In font sizes. */
const ALIGNED = 0.5;

const textLeft = (block: Block) => Math.min(...block.runs.map(run => run.left));
const textRight = (block: Block) => Math.max(...block.runs.map(run => run.right));

function linesUp(a: SidedBlock, b: SidedBlock): boolean {
  const edge = a.sender === 'me' ? textRight : textLeft;
  return a !== b && a.sender === b.sender && Math.abs(edge(a) - edge(b)) < a.size * ALIGNED;
}

/** Where a sender has bubbles, bare text counts only if it stands just where a bubble's would. */
function fitsItsSide(block: SidedBlock, all: SidedBlock[]): boolean {
  const bubbles = all.filter(other => other.isBubble && other.sender === block.sender);
  if (block.isBubble) return true;
  const sameSide = all.filter(other => other.sender === block.sender);
  if (bubbles.length > sameSide.length / 3) return bubbles.some(bubble => linesUp(block, bubble));
  return (
    sameSide.length < 3 || block.runs.length > 1 || sameSide.some(other => linesUp(block, other))
  );
}

function isConversation(turns: SidedBlock[], speech: Placed[], thread: Thread): boolean {
  const bubbles = turns.filter(turn => turn.isBubble);
  const replies = turns.filter(
    (turn, index) => index > 0 && turns[index - 1]?.sender !== turn.sender
  ).length;
  if (thread.hasComposer) return bubbles.length > 0 || replies > 0;
  const shareOf = (blocks: Block[]) => textOf(blocks).length / textOf(speech).length;
  if (shareOf(turns) < LEAST_SHARE_IN_MESSAGES) return false;
  if (shareOf(bubbles) < LEAST_SHARE_IN_MESSAGES) return replies >= 3;
  const hasStamp = thread.blocks.some(block => block.runs.some(run => isStamp(run.text)));
  return (
    replies > 0 ||
    hasStamp ||
    bubbles.some(({ text }) => text.split(' ').length >= SHORTEST_LONE_MESSAGE_WORDS)
  );
}

/** Reads the usual layout, with their messages on the left and the user's on the right. */
export function readSidedChat(thread: Thread, speech: Placed[], peers: Placed[]): Turn[] {
  // Messages take turns, so what stands side by side is chips, tabs or a list row and its button.
  const rivals = (block: Block, other: Block) =>
    other !== block &&
    sharesRow(block, other) &&
    other.text.length > block.text.length / 4 &&
    other.text.length > 2;
  const turns = speech
    .filter(block => !speech.some(other => rivals(block, other)))
    .flatMap(block => {
      const sender = senderOf(block, peers);
      return sender ? [{ ...block, sender }] : [];
    })
    .filter((block, _, all) => fitsItsSide(block, all));
  return isConversation(turns, speech, thread) ? turns : [];
}
