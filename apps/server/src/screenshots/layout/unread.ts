import { overlaps } from '../geometry';
import { textOf } from '../page';
import { runsIn, wordingOf, type Block } from './blocks';
import { CONFIDENCE, isFainter, isLegible, isSmaller, type Run } from './runs';
import type { Thread } from './thread';
import { isSentence, isStamp, isWordy } from './wording';

const MOST_JUNK = 0.45; // The share of letters that blur alone can spoil.
const FEWEST_JUNK_WORDS = { all: 2, one: 4 }; // In all messages, or in one. Emoji can give fewer.
const TEXTURE = { variety: 0.5, size: 9 }; // Anything busier or larger is a picture, not writing.

/** Whether the words read as no language does, as "3aBTpa" comes of Cyrillic. */
function areJunk(runs: Run[], scope: keyof typeof FEWEST_JUNK_WORDS): boolean {
  const words = runs.flatMap(run => (isStamp(run) ? [] : run.words));
  const junk = words.filter(word => !isLegible(word) || /\p{Ll}\p{Lu}|\p{L}\d/u.test(word.text));
  if (junk.length < FEWEST_JUNK_WORDS[scope]) return false;
  return textOf(junk).length > textOf(words).length * MOST_JUNK || !isLegible(wordingOf(runs));
}

/** The text in a script that no installed language has: a whole chat, or single messages. */
export function findUnread({ blocks, body, figures }: Thread): Block[] {
  const pictures = figures.filter(shape => shape.variety > TEXTURE.variety || shape.hasWaveform);
  const texts = blocks
    .filter(b => isWordy(b) && !b.isCut && !isFainter(b, body) && b.size < TEXTURE.size)
    .filter(block => !isSmaller(block, body, 'far') && !pictures.some(p => overlaps(p, block)));
  const isClear = (block: Block) => isSentence(block) && block.confidence > CONFIDENCE.certain;
  if (texts[1] && areJunk(runsIn(texts), 'all')) return blocks.filter(b => !isClear(b));
  return texts.filter(b => b.isBubble && b.confidence < CONFIDENCE.junk && areJunk(b.runs, 'one'));
}
