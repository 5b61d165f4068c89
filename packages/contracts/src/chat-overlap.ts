import { createChatMerger } from './overlap/chat-merger';
import { LIKENESS, likenessOf } from './overlap/likeness';
import { readWording } from './overlap/wording';
import type { Message } from './vocabulary';

export { createChatMerger, type MergeRules, type PartPlace } from './overlap/chat-merger';
export { betterReading, isFullerText, type Line as PlacedLine } from './overlap/lines';
export { overlapsClearly } from './overlap/recognise';
export { foldWords, isDecisiveWord } from './overlap/wording';

/**
 * Joins parts of one chat in the order that their overlaps show, or else in the order given. A
 * message seen twice appears once, in its better reading. One that was said twice stays twice.
 */
export function joinChats<Row extends Message>(...parts: (readonly Row[])[]): Row[] {
  const chat = createChatMerger<Row>();
  for (const part of parts) chat.add(part);
  return chat.stretches.flatMap(stretch => stretch.map(line => line.row));
}

/** Allows for misreads, typos, shorthand and a few words more or less, but no word for another. */
export const isSameMessage = (a: string, b: string): boolean =>
  likenessOf(readWording(a), readWording(b)) >= LIKENESS.close;
