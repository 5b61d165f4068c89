import type { ReadMessage, Sender } from '@wingline/contracts';

import { middleOf, widthOf, type Box } from '../geometry';
import { offCentre, textOf } from '../page';
import { isGrey, LEAN, shareColour, type Block } from './blocks';
import { findPictures } from './pictures';
import { isSmaller, isSure } from './runs';
import type { Thread } from './thread';
import { isStamp, isWordy, NOTICE } from './wording';

const WIDEST_MARGIN = { them: 24, me: 11 }; // Their side may leave room for an avatar.
const TAIL = 3; // By this much, a bubble may stick out of its column.
const WIDEST_CENTRED = 80; // A message that is wider leans to one side.
const LEAST_SPEECH = 0.4; // The share of a chat's full-size text that is in its messages.

const margin = (box: Box, side: Sender) => (side === 'me' ? 100 - box.right : box.left);
const nearer = (box: Box): Sender => (middleOf(box) > 50 ? 'me' : 'them');
const fits = (box: Box, side: Sender) => margin(box, side) < WIDEST_MARGIN[side];
const isAtSide = (box: Box) => margin(box, nearer(box)) < WIDEST_MARGIN.them;
const isFlush = (a: Box, b: Box, on: Sender) => Math.abs(margin(a, on) - margin(b, on)) < TAIL;

/** A short message shows its side by where it sits. A wide one is like those in edge and colour. */
function withSender(block: Block, speech: Block[]) {
  const leaning = speech.filter(b => b.isBubble && isWordy(b) && offCentre(b) > LEAN.slight);
  function likeness(side: Sender) {
    const peers = leaning.filter(peer => nearer(peer) === side);
    const hasEdge = peers[0] ? peers.some(peer => isFlush(peer, block, side)) : fits(block, side);
    return Number(hasEdge) + Number(peers.some(peer => shareColour(peer, block)));
  }
  const pull = offCentre(block) > LEAN.clear ? 0 : likeness('me') - likeness('them');
  const isBehindAvatar = isGrey(block) && fits(block, 'them') && !fits(block, 'me');
  const sender = pull > 0 ? 'me' : pull < 0 || isBehindAvatar ? 'them' : nearer(block);
  return { ...block, sender, doubtful: !isSure(block) || block.isCut || likeness(sender) === 0 };
}

/** Forms and profiles have bubble shapes too, but those span the screen or hold little text. */
function isConversation(messages: Block[], { blocks, body, hasField }: Thread): boolean {
  const sided = messages.filter(b => offCentre(b) > LEAN.centred || widthOf(b) < WIDEST_CENTRED);
  if (hasField) return sided.length > 0;
  const facing = (a: Block) => sided.filter(b => Math.abs(a.left - b.left) > WIDEST_MARGIN.them);
  const turns = sided.filter(block => block.isBubble || facing(block).length > 1);
  const isInThread = (block: Block) => blocks.some(isStamp) || offCentre(block) > LEAN.slight;
  const isCard = (block: Block) => isSmaller(body, block, 'much') && isInThread(block);
  const prose = blocks.filter(b => !isSmaller(b, body) && !isCard(b) && !NOTICE.test(b.text));
  return turns.some(isSure) && textOf(turns).length > textOf(prose).length * LEAST_SPEECH;
}

/** Reads the usual layout, with their messages on the left and the user's on the right. */
export function readSidedChat(thread: Thread, speech: Block[]): ReadMessage[] {
  const sided = speech.filter(b => isAtSide(b) && (b.isBubble || offCentre(b) > LEAN.centred));
  const messages = sided.map(block => withSender(block, sided));
  if (!isConversation(messages, thread)) return [];
  const pictures = findPictures(thread, messages, box => {
    const peers = messages.filter(message => message.sender === nearer(box));
    return peers[0] ? peers.some(peer => isFlush(peer, box, peer.sender)) : isAtSide(box);
  }).map(picture => ({ ...picture, sender: nearer(picture), doubtful: false }));
  const rows = [...messages, ...pictures].sort((a, b) => a.top - b.top);
  return rows.map(m => ({ sender: m.sender, text: m.text, ...(m.doubtful && { doubtful: true }) }));
}
