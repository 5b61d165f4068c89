import { PLACEHOLDERS } from '@wingline/contracts';

import { contains, gapDown, heightOf, overlaps, sharesRow, widthOf, type Box } from '../geometry';
import { offCentre, type Figure } from '../page';
import { BAR } from './bars';
import { isSure } from './runs';
import type { Thread } from './thread';
import { isStamp, isWordy } from './wording';

const PHOTO = { side: 19, variety: 0.35, fill: 0.5 }; // Larger than an emoji, busier than a bubble.
const EMOJI = { shortest: 7, tallest: 22, widest: 40, fill: 0.6 }; // A reaction is shorter.

function placeholderFor(figure: Figure, { blocks }: Thread, messages: Box[]): string | false {
  const [width, height] = [widthOf(figure), heightOf(figure)];
  const words = blocks.filter(b => overlaps(figure, b) && isSure(b) && isWordy(b) && !isStamp(b));
  const isLikedCard = words.some(comment => comment.bottom > figure.bottom - comment.size / 2);
  const isBusy = figure.variety > PHOTO.variety && figure.fill > PHOTO.fill;
  if (isBusy && Math.min(width, height) > PHOTO.side) return !isLikedCard && PLACEHOLDERS.photo;
  if (words.length > 0 || height < EMOJI.shortest || height > EMOJI.tallest) return false;
  if (figure.hasWaveform) return PLACEHOLDERS.voiceNote;
  // After the last message, a grey shape is a scroll button or the dots of someone typing.
  const isGreyEmoji = figure.fill > EMOJI.fill && messages.some(({ top }) => top > figure.top);
  return width <= EMOJI.widest && (figure.isColourful || isGreyEmoji) && PLACEHOLDERS.emoji;
}

/** Messages with no words: shapes that stand where a bubble would, on a row of their own. */
export function findPictures(thread: Thread, messages: Box[], isInColumn: (box: Box) => boolean) {
  const { top, bottom, height, clock, isWhole } = thread;
  const pictures = thread.figures
    .filter(box => box.top > top && box.bottom < bottom && isInColumn(box))
    // A header keeps its avatar when the name is blotted out, and an empty field its buttons.
    .filter(box => box.top > (clock?.bottom ?? 0) + BAR && !(isWhole && box.top > height - 2 * BAR))
    .filter(figure => messages.every(message => gapDown(figure, message) > -1))
    .map(figure => ({ ...figure, text: placeholderFor(figure, thread, messages) || '' }))
    .filter((a, _, all) => a.text && !all.some(b => b !== a && b.text && contains(b, a)));
  // Of two on one row, the outer one is an avatar or a button.
  return pictures.filter(a => !pictures.some(b => sharesRow(a, b) && offCentre(b) < offCentre(a)));
}
