import { PLACEHOLDERS } from '@wingline/contracts';

import { gapDown, heightOf, overlaps, sharesRow, widthOf, type Box } from '../geometry';
import { offCentre, type Figure } from '../page';
import { isSure } from './runs';
import type { Thread } from './thread';
import { isStamp, isWordy, VOICE_NOTE_LENGTH } from './wording';

export const isPhoto = (figure: Figure) =>
  Math.min(widthOf(figure), heightOf(figure)) > 19 && figure.variety > 0.35 && figure.fill > 0.5;

function placeholderFor(figure: Figure, { blocks }: Thread): string | false {
  const inside = blocks.filter(block => overlaps(figure, block));
  const words = inside.filter(block => isSure(block) && isWordy(block) && !isStamp(block));
  // Words over its lower edge make it a card from a profile, which nobody sent.
  if (isPhoto(figure))
    return words.every(text => text.bottom < figure.bottom - 2) && PLACEHOLDERS.photo;
  if (words.length > 0 || heightOf(figure) < 7 || heightOf(figure) > 22) return false;
  if (widthOf(figure) <= 40) return figure.isColourful && PLACEHOLDERS.emoji;
  return inside.some(block => VOICE_NOTE_LENGTH.test(block.text)) && PLACEHOLDERS.voiceNote;
}

/** Messages with no words: shapes that stand where a bubble would, on a row of their own. */
export function findPictures(thread: Thread, messages: Box[], isInColumn: (box: Box) => boolean) {
  // A whole screen ends in a field and its buttons, even if it has no hint to be known by.
  const bottom = Math.min(thread.bottom, thread.isWhole ? thread.height - 14 : Infinity);
  const pictures = thread.figures
    .filter(box => box.top > thread.top && box.bottom < bottom && isInColumn(box))
    .filter(figure => messages.every(message => gapDown(figure, message) > -1))
    .map(figure => ({ ...figure, text: placeholderFor(figure, thread) || '' }))
    .filter(picture => picture.text);
  // Of two on one row, the outer one is an avatar or a button.
  return pictures.filter(a => !pictures.some(b => sharesRow(a, b) && offCentre(b) < offCentre(a)));
}
