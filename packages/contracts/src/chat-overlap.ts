import { distance } from 'fastest-levenshtein';

import { foldText } from './text';
import type { Message } from './vocabulary';

// Two readings of one bubble can differ by a letter, an emoji or punctuation.
const MISREAD_SHARE = 0.08;
// So can "I can make it" and "I can't make it". An overlap shorter than this must be exact.
const CONVINCING_LETTERS = 50;

function comparable({ sender, text }: Message): Message {
  return { sender, text: foldText(text).replace(/[^\p{L}\p{M}\p{N}]|\ufe0f/gu, '') || text };
}

const digitsOf = (text: string) => text.replace(/\D/g, '');

function isSameMessage(a: Message | undefined, b: Message, misreadShare: number): boolean {
  if (a?.sender !== b.sender) return false;
  if (a.text === b.text) return true;
  // "at 7" and "at 8" are different messages, however alike they look.
  if (digitsOf(a.text) !== digitsOf(b.text)) return false;
  return distance(a.text, b.text) <= Math.min(a.text.length, b.text.length) * misreadShare;
}

/** How many messages end `earlier` and also start `later`. */
export function countOverlap(earlier: readonly Message[], later: readonly Message[]): number {
  const most = Math.min(earlier.length, later.length);
  const tail = earlier.slice(earlier.length - most).map(comparable);
  const head = later.slice(0, most).map(comparable);
  let letters = head.reduce((total, line) => total + line.text.length, 0);
  for (let size = most; size > 0; size -= 1) {
    const lines = head.slice(0, size);
    const share = letters >= CONVINCING_LETTERS ? MISREAD_SHARE : 0;
    if (lines.every((line, at) => isSameMessage(tail[most - size + at], line, share))) return size;
    letters -= lines.at(-1)?.text.length ?? 0;
  }
  return 0;
}

/** Joins parts of one chat. A line repeated anywhere but at a seam stays repeated. */
export function joinChats<Row extends Message>(...parts: (readonly Row[])[]): Row[] {
  return parts.reduce<Row[]>(
    (chat, part) => [...chat, ...part.slice(countOverlap(chat, part))],
    []
  );
}
