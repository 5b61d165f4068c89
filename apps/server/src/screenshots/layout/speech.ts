import { contains, enclose, gapDown, overlaps, sharesRow } from '../geometry';
import { countLetters, offCentre, textOf } from '../page';
import { areTwins, isCut, runsIn, wordingOf, type Block } from './blocks';
import { isPhoto } from './pictures';
import { isFainter, isLegible, isSmaller, isSure, type Run, type Type } from './runs';
import type { Thread } from './thread';
import { isSentence, isStamp, isWordy, NAME, NOTICE, VOICE_NOTE_LENGTH } from './wording';

/** A time, ticks, a sender's name or a quoted line: whatever is not set in the messages' type. */
function isSmallPrint(run: Run, block: Block, body: Type): boolean {
  const [first = run, next] = block.runs;
  const isWaveform = run.confidence < 0.3 && VOICE_NOTE_LENGTH.test(block.text);
  if (isWaveform || (!isSure(run) && run.text.length <= 2 && isWordy(block))) return true;
  const wraps = run !== first && isSentence(first) && Math.abs(run.left - first.left) < 1;
  if (wraps && !isStamp(run) && !isFainter(run, body)) return false;
  if (isSmaller(run, body, 0.72) || isSmaller(body, run, 0.66)) return true;
  if (!block.isBubble) return isSmaller(run, body) || isFainter(run, body, 0.7) || isStamp(run);
  const isName = run === first && next && NAME.test(run.text) && !sharesRow(run, next);
  if (isName) return isFainter(run, next, 0.92) || isSmaller(run, next);
  const [isSmall, isFaint] = [isSmaller(run, body), isFainter(run, body)];
  const isScrap = countLetters(run.text) < 8 && (/\d/.test(run.text) || !isLegible(run));
  return isStamp(run) || isScrap ? isSmall || isFaint : isSmall && isFaint;
}

/** A quoted message or a link's preview: a panel that the bubble's own colour wraps around. */
function isQuotedIn(block: Block, outer: Block): boolean {
  const insets = [block.left - outer.left, outer.right - block.right];
  const isInset = insets.every(inset => inset > outer.size / 8 && inset < outer.size);
  return isInset && gapDown(block, outer) < 0.2 && block.size < outer.size;
}

/** The blocks that may be something a person wrote, each cut down to those words. */
export function findSpeech({ blocks, body, figures }: Thread): Block[] {
  const isHeading = (run: Run) => isSmaller(body, run, 0.8) && isWordy(run) && isSure(run);
  const texts = blocks
    .filter(b => !b.runs.slice(1).some(isHeading) || blocks.some(other => areTwins(b, other)))
    .map(b => ({ ...b, ...wordingOf(b.runs.filter(run => !isSmallPrint(run, b, body))) }))
    .filter(block => /[\p{L}\d?!)]/u.test(block.text))
    .filter(block => !(isFainter(block, body) && isSmaller(block, body, 0.93)));
  return texts.filter(block => {
    const others = texts.filter(other => other !== block && isWordy(other));
    const hasTwin = others.some(other => areTwins(block, other));
    const isPersonal = hasTwin && !isFainter(block, body) && offCentre(block) > 1;
    if (NOTICE.test(block.text) && !isPersonal) return false;
    if (others.some(other => isQuotedIn(block, other))) return false;
    if (block.isBubble && isSentence(block)) return hasTwin || !isSmaller(block, body, 0.85);
    // Messages take turns, so what stands side by side is chips, tabs or an avatar.
    const [text, below] = [enclose(block.runs), block.bottom + 2];
    if (others.some(other => sharesRow(text, enclose(other.runs)) && isSure(other))) return false;
    if (!block.isBubble) return isSure(block) && (hasTwin || isSentence(block));
    const word = block.confidence > 0.8 ? /\p{Ll}|\p{L}{3}|\?|\d\S\d/u : /\p{L}{3}|\?/u;
    const isInPhoto = figures.some(f => isPhoto(f) && contains(f, { ...text, bottom: below }));
    return hasTwin || (word.test(block.text) && block.confidence > 0.3 && !isInPhoto);
  });
}

/** Whether most words read as no language does, as "3aBTpa" comes of Cyrillic. */
function areJunk(blocks: Block[], fewestWords: number): boolean {
  const words = runsIn(blocks).flatMap(run => (isStamp(run) ? [] : run.words));
  const junk = words.filter(word => !isLegible(word) || /\p{Ll}\p{Lu}|\p{L}\d/u.test(word.text));
  return junk.length >= fewestWords && textOf(junk).length > textOf(words).length * 0.45;
}

/** The text in a script that no installed language has. */
export function findUnread({ blocks, body, figures }: Thread): Block[] {
  const texts = blocks
    .filter(b => isWordy(b) && !isCut(b) && !isFainter(b, body) && !VOICE_NOTE_LENGTH.test(b.text))
    .filter(block => !figures.some(figure => figure.variety > 0.5 && overlaps(figure, block)));
  const isClear = (block: Block) => isSentence(block) && block.confidence > 0.9;
  if (texts.length > 1 && areJunk(texts, 2)) return blocks.filter(block => !isClear(block));
  return texts.filter(b => b.isBubble && b.confidence < 0.45 && b.size > 3 && areJunk([b], 4));
}
