import { enclose, overlaps, sharesRow } from '../geometry';
import { countLetters, offCentre } from '../page';
import { hasTwin, LEAN, wordingOf, type Block } from './blocks';
import { isFainter, isSmaller, isSure, LONGEST_SCRAP, type Run, type Type } from './runs';
import type { Thread } from './thread';
import { isSentence, isStamp, isWordy, NAME, NOTICE } from './wording';

/** A time, ticks, a sender's name or a quoted line: whatever is not set in the messages' type. */
function isSmallPrint(run: Run, block: Block, body: Type): boolean {
  const [isSmall, isFaint] = [isSmaller(run, body), isFainter(run, body)];
  const isOddSize = isSmaller(run, body, 'far') || isSmaller(body, run, 'far');
  if (!isSure(run) && (isOddSize || (run.text.length <= 2 && isWordy(block)))) return true;
  if (!block.isBubble) return isSmall || isFainter(run, body, 'far') || isStamp(run);
  const [first, next] = block.runs;
  const isName = run === first && next && NAME.test(run.text) && !sharesRow(run, next);
  if (isName) return isFainter(run, next, 'slightly') || isSmaller(run, next);
  const isScrap = countLetters(run.text) <= LONGEST_SCRAP && (/\d/.test(run.text) || !isSure(run));
  return isStamp(run) || isScrap ? isSmall || isFaint : isSmall && (isFaint || isOddSize);
}

/** The blocks that may be something a person wrote, each cut down to those words. */
export function findSpeech({ blocks, body, figures }: Thread): Block[] {
  const isCaption = (b: Block) => isSmaller(b, body, 'slightly') || offCentre(b) < LEAN.any;
  const texts = blocks
    .filter(b => (isWordy(b) && isSure(b)) || !figures.some(f => f.hasWaveform && overlaps(f, b)))
    .map(b => ({ ...b, ...wordingOf(b.runs.filter(run => !isSmallPrint(run, b, body))) }))
    .filter(block => /[\p{L}\d?!)]/u.test(block.text))
    .filter(block => !(isFainter(block, body) && isCaption(block)));
  return texts.filter(block => {
    const others = texts.filter(other => other !== block && isWordy(other));
    const isTwin = hasTwin(block, others);
    const isPersonal = isTwin && !isFainter(block, body) && offCentre(block) > LEAN.centred;
    const isHeading = isSmaller(body, block, 'much') && !(isTwin && block.isBubble);
    if (isHeading || (NOTICE.test(block.text) && !isPersonal)) return false;
    if (block.isBubble && isSentence(block)) return isTwin || !isSmaller(block, body);
    // Messages take turns, so what stands side by side is chips, tabs or an avatar.
    if (others.some(other => isSure(other) && sharesRow(block, enclose(other.runs)))) return false;
    if (!block.isBubble) return isSure(block) && (isTwin || isSentence(block));
    const word = isSure(block) ? /\p{Ll}|\p{L}{3}|[?!]|\d\S\d/u : /\p{L}{3}|\?/u;
    return isTwin || word.test(block.text);
  });
}
