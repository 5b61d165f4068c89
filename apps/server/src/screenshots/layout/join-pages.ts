import { countOverlap, type Message } from '@wingline/contracts';

import { textOf } from '../page';

/** One row of text on a screen. */
export interface Row extends Message {
  startsMessage: boolean;
}

/** Rows in an overlap may differ, as when an edge cuts one, if this much text agrees for each. */
const CHARACTERS_PER_DIFFERENCE = 6;

/** How well the pages agree if `later` begins at this row of `earlier`. */
function overlapAt(start: number, earlier: Row[], later: Row[]) {
  const tail = earlier.slice(start);
  const shared = tail.filter(
    (row, index) => countOverlap([row], later.slice(index, index + 1)) === 1
  );
  const characters = textOf(shared).length;
  const differences = tail.length - shared.length;
  const holds =
    differences <= shared.length + 1 && characters >= differences * CHARACTERS_PER_DIFFERENCE;
  return {
    start,
    strength: holds ? characters : 0,
    rows: tail.findLastIndex(row => shared.includes(row)) + 1,
  };
}

/** Changes page after the last row that both show. */
function joinRows(earlier: Row[], later: Row[]): Row[] {
  const [best] = [...earlier.keys()]
    .slice(-later.length - 1)
    .map(start => overlapAt(start, earlier, later))
    .sort((a, b) => b.strength - a.strength);
  if (!best?.strength) return [...earlier, ...later];
  return [...earlier.slice(0, best.start + best.rows), ...later.slice(best.rows)];
}

/** Pages are matched row by row, so a bubble cut by an edge comes out once and whole. */
export function joinPages(pages: Row[][]): Message[] {
  const messages: Message[] = [];
  for (const { sender, text, startsMessage } of pages.reduce(joinRows, [])) {
    const current = messages.at(-1);
    if (current && !startsMessage) current.text += ` ${text}`;
    else messages.push({ sender, text });
  }
  return messages;
}
