import type { ReadMessage, Sender } from '@wingline/contracts';

import { middleOf, widthOf, type Box } from '../geometry';
import { chromaOf, offCentre, textOf } from '../page';
import { isCut, runsIn, shareColour, type Block } from './blocks';
import { findPictures } from './pictures';
import { isSmaller, isSure } from './runs';
import type { Thread } from './thread';
import { isStamp, isWordy } from './wording';

/** Their side may leave room for an avatar. */
const USUAL_MARGIN = { them: 24, me: 11 };
/** From the middle of the screen to the middle of a message. */
const LEAN = { centred: 1.25, slight: 4, clear: 8 };

const margin = (box: Box, side: Sender) => (side === 'me' ? 100 - box.right : box.left);
const nearer = (box: Box): Sender => (middleOf(box) > 50 ? 'me' : 'them');
const isAtSide = (box: Box) => margin(box, nearer(box)) < USUAL_MARGIN.them;
const isFlush = (a: Box, b: Box, side: Sender) => Math.abs(margin(a, side) - margin(b, side)) < 3;

/** A short message shows its side by where it sits. A wide one is like those in edge and colour. */
function withSender(block: Block, speech: Block[]) {
  const leaning = speech.filter(b => b.isBubble && isWordy(b) && offCentre(b) > LEAN.slight);
  function likeness(side: Sender) {
    const peers = leaning.filter(peer => nearer(peer) === side);
    if (peers.length === 0) return Number(margin(block, side) < USUAL_MARGIN[side]);
    const hasEdge = peers.some(peer => isFlush(peer, block, side));
    return Number(hasEdge) + Number(peers.some(peer => shareColour(peer, block)));
  }
  const pull = offCentre(block) > LEAN.clear ? 0 : likeness('me') - likeness('them');
  const isBehindAvatar = block.right < 89 && block.left < 20 && chromaOf(block.ground) < 12;
  const sender = pull > 0 ? 'me' : pull < 0 || isBehindAvatar ? 'them' : nearer(block);
  return { ...block, sender, doubtful: !isSure(block) || isCut(block) || likeness(sender) === 0 };
}

/** Forms and profiles have bubble shapes too, but those span the screen or hold little text. */
function isConversation(messages: Block[], { blocks, body, hasField }: Thread): boolean {
  const sided = messages.filter(block => offCentre(block) > LEAN.centred || widthOf(block) < 80);
  if (hasField) return sided.length > 0;
  const isAnswered = (a: Block) => sided.filter(b => Math.abs(a.left - b.left) > 25).length > 1;
  const turns = sided.filter(block => block.isBubble || isAnswered(block));
  const isCard = (block: Block) => isSmaller(body, block, 0.8) && offCentre(block) > LEAN.slight;
  const prose = blocks.filter(block => !isSmaller(block, body) && !isCard(block));
  if (textOf(turns).length <= textOf(prose).length * 0.4) return false;
  if (new Set(turns.map(nearer)).size > 1) return true;
  return turns.some(block => block.text.split(' ').length > 2) || runsIn(blocks).some(isStamp);
}

/** Reads the usual layout, with their messages on the left and the user's on the right. */
export function readSidedChat(thread: Thread, speech: Block[]): ReadMessage[] {
  const messages = speech
    .filter(block => isAtSide(block) && (block.isBubble || offCentre(block) > LEAN.centred))
    .map((block, _, all) => withSender(block, all));
  if (!isConversation(messages, thread)) return [];
  const pictures = findPictures(thread, messages, box => {
    const peers = messages.filter(message => message.sender === nearer(box));
    return peers.length > 0 ? peers.some(peer => isFlush(peer, box, peer.sender)) : isAtSide(box);
  }).map(picture => ({ ...picture, sender: nearer(picture) }));
  return [...messages, ...pictures].sort((a, b) => a.top - b.top);
}
