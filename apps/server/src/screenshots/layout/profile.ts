import { intoRows } from '../geometry';
import { countLetters, type Page } from '../page';
import { findBlocks } from './blocks';
import type { Run } from './runs';
import { statusBarBottom } from './thread';

// Stricter than for a message, since no bubble vouches for the text and photos are all around.
const LEAST_CONFIDENCE = 0.75;
const FEWEST_LETTERS = 3;

/** The readable paragraphs and labels below the status bar, in reading order. */
export function findParagraphs(page: Page): Run[][] {
  const blocks = findBlocks(page);
  const top = statusBarBottom(blocks, page);
  const isReadable = (run: Run) => run.top >= top && run.confidence >= LEAST_CONFIDENCE;
  return intoRows(blocks)
    .flat()
    .map(block => block.runs.filter(isReadable))
    .filter(runs => runs.some(run => countLetters(run.text) >= FEWEST_LETTERS));
}
