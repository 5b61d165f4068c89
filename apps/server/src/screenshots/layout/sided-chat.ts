import type { Sender } from '@wingline/contracts';

import { enclose, gapAcross, sharesRow } from '../geometry';
import { textOf } from '../page';
import { couldBeName, isStamp } from './app-wording';
import type { Block } from './blocks';
import { isCentred, leansClearly, likeness, senderOf, spansScreen, type Placed } from './sides';

import type { Thread } from './thread';

export interface Turn extends Pick<Block, 'runs'> {
  sender: Sender;
}

type SidedBlock = Placed & Turn;

/** Forms and profiles have bubble shapes too, but most of their text is elsewhere. */
const LEAST_SHARE_IN_MESSAGES = 0.5;
/** Of one sender's texts. */
const LEAST_SHARE_IN_BUBBLES = 1 / 3;
const FEWEST_BARE_REPLIES = 3;
const SHORTEST_LONE_MESSAGE_WORDS = 4;
/** Less text than this beside a message is a reaction or a scrap. */
const NEIGHBOUR = { shortest: 2, share: 0.25 };
/** In font sizes. */
const ALIGNED = 0.5;

function linesUp(a: SidedBlock, b: SidedBlock): boolean {
  const offset = (edge: 'left' | 'right') =>
    Math.abs(enclose(a.runs)[edge] - enclose(b.runs)[edge]);
  return (
    a !== b &&
    Math.min(offset('left'), offset(a.sender === 'me' ? 'right' : 'left')) < a.size * ALIGNED
  );
}

/** One sender's messages look alike, which a button or a word in a picture does not. */
function fitsItsSide(block: SidedBlock, all: SidedBlock[]): boolean {
  const side = all.filter(other => other.sender === block.sender);
  const bubbles = side.filter(other => other.isBubble);
  if (block.isBubble) {
    const alike = (bubble: SidedBlock) =>
      bubbles.filter(other => likeness(bubble, other, block.sender) > 0);
    const [typical = []] = bubbles.map(alike).sort((a, b) => textOf(b).length - textOf(a).length);
    return alike(block).some(other => typical.includes(other));
  }
  // A bubble too faint to find still has its text where the others have theirs.
  if (bubbles.length > side.length * LEAST_SHARE_IN_BUBBLES)
    return bubbles.some(bubble => linesUp(block, bubble));
  if (!all.some(other => other.isBubble)) return true;
  return side.some(other => !couldBeName(other.text) && (other === block || linesUp(block, other)));
}

const countReplies = (turns: Turn[]) =>
  turns.slice(1).filter((turn, index) => turns[index]?.sender !== turn.sender).length;

const isSentence = ({ text }: Block) => text.split(' ').length >= SHORTEST_LONE_MESSAGE_WORDS;

function isConversation(turns: SidedBlock[], speech: Placed[], thread: Thread): boolean {
  const bubbles = turns.filter(turn => turn.isBubble);
  const clearReplies = countReplies(turns.filter(leansClearly));
  if (thread.hasComposer) return bubbles.length > 0 || clearReplies > 0 || turns.some(isSentence);

  const holdMostText = (blocks: Block[]) =>
    textOf(blocks).length >= textOf(speech).length * LEAST_SHARE_IN_MESSAGES;
  if (clearReplies >= FEWEST_BARE_REPLIES) return holdMostText(turns);
  const sided = bubbles.filter(bubble => !isCentred(bubble) || bubble.avatarSide === bubble.sender);
  if (countReplies(sided) > 0) return holdMostText(bubbles);
  // With one side alone, cards as wide as the screen prove nothing.
  const narrow = bubbles.filter(bubble => !isCentred(bubble) && !spansScreen(bubble));
  const hasStamp = thread.blocks.some(block => block.runs.some(run => isStamp(run.text)));
  return holdMostText(narrow) && (hasStamp || narrow.some(isSentence));
}

/** Messages take turns, so what stands side by side is chips, tabs or a list row and its button. */
function isCrowdedBy(block: Block, other: Block, { hasComposer }: Thread): boolean {
  if (hasComposer && block.isBubble && !other.isBubble) return false;
  const [text, otherText] = [enclose(block.runs), enclose(other.runs)];
  return (
    gapAcross(text, otherText) > 0 &&
    sharesRow(text, otherText) &&
    other.text.length > Math.max(NEIGHBOUR.shortest, block.text.length * NEIGHBOUR.share)
  );
}

/** Reads the usual layout, with their messages on the left and the user's on the right. */
export function readSidedChat(thread: Thread, speech: Placed[], peers: Placed[]): Turn[] {
  const turns = speech
    .filter(block => !speech.some(other => isCrowdedBy(block, other, thread)))
    .flatMap(block => {
      const sender = senderOf(block, peers);
      return sender ? [{ ...block, sender }] : [];
    })
    .filter((block, _, all) => fitsItsSide(block, all));
  return isConversation(turns, speech, thread) ? turns : [];
}
