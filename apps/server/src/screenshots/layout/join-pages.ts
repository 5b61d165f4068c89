import { countOverlap, type Message } from '@wingline/contracts';

/** One row of text on a screen. */
export interface Row extends Message {
  startsMessage: boolean;
}

/** Of the characters that two pages would share. A row cut by an edge may be misread. */
const LEAST_AGREEMENT = 0.5;

const isSameRow = (a: Row | undefined, b: Row) => a !== undefined && countOverlap([a], [b]) === 1;

/** The row of `earlier` at which `later` begins, which is its length when they share nothing. */
function findSeam(earlier: Row[], later: Row[]): number {
  let best = { seam: earlier.length, matches: 0 };
  for (let seam = earlier.length - 1; seam >= 0; seam -= 1) {
    const shared = later.slice(0, earlier.length - seam);
    const matches = shared.filter((row, index) => isSameRow(earlier[seam + index], row)).length;
    if (matches > best.matches && matches >= (earlier.length - seam) * LEAST_AGREEMENT)
      best = { seam, matches };
  }
  return best.seam;
}

function joinRows(earlier: Row[], later: Row[]): Row[] {
  const seam = findSeam(earlier, later);
  // Each page gives the half of the overlap that is further from its own edge.
  const half = Math.ceil((earlier.length - seam) / 2);
  return [...earlier.slice(0, seam + half), ...later.slice(half)];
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
