import { diffArrays } from 'diff';

import type { ReadMessage } from '../vocabulary';
import { EXACT_LINE, type Line, weigh } from './lines';

/** Two lines that are one message, and where each is in its stretch. */
export interface Pair<Row extends ReadMessage> {
  kept: Line<Row>;
  seen: Line<Row>;
  keptAt: number;
  seenAt: number;
  evidence: number;
}

export interface Alignment<Row extends ReadMessage> {
  /** In the chat's order. */
  pairs: Pair<Row>[];
  first: Pair<Row>;
  last: Pair<Row>;
  /** The evidence against: lines that both stretches should show and only one does. */
  doubt: number;
}

/** How many lines are searched for the next pair once two stretches stop agreeing. */
const LOOKAHEAD = 8;

const countSure = (lines: Line[]) =>
  lines.filter(({ traits }) => !traits.doubtful && !traits.unconfirmed).length;

const wasSentInstead = (line: Line, marked: Line) =>
  marked.traits.unconfirmed && line.row.sender === marked.row.sender && countSure([line]) === 1;

/** How many lines of each list come before the first that they share. */
function linesBeforePair(kept: Line[], seen: Line[]): [number, number] | null {
  const skipped: [number, number] = [0, 0];
  const comparator = (a: Line, b: Line) => weigh(a, b) !== null;
  for (const { added, removed, count } of diffArrays(kept, seen, { comparator })) {
    if (!added && !removed) return skipped;
    skipped[removed ? 0 : 1] += count;
  }
  return null;
}

/** Pairs lines from `start` onward (1) or backward (-1), until a stretch ends or they part ways. */
function follow<Row extends ReadMessage>(start: Pair<Row>, step: 1 | -1) {
  const pairs: Pair<Row>[] = [];
  const ahead = ({ stretch }: Line, at: number) =>
    step > 0
      ? stretch.slice(at, at + LOOKAHEAD)
      : stretch.slice(Math.max(0, at + 1 - LOOKAHEAD), at + 1).reverse();
  let [keptAt, seenAt, doubt] = [start.keptAt + step, start.seenAt + step, 0];

  for (;;) {
    const [kept, seen] = [start.kept.stretch[keptAt], start.seen.stretch[seenAt]];
    if (!kept || !seen) return { pairs, doubt };
    const evidence = weigh(kept, seen);
    if (evidence === null) {
      const [keptAhead, seenAhead] = [ahead(kept, keptAt), ahead(seen, seenAt)];
      const skipped = linesBeforePair(keptAhead, seenAhead);
      const isReplaced = wasSentInstead(seen, kept) || wasSentInstead(kept, seen);
      if (skipped && (!isReplaced || skipped.includes(0))) {
        const unpaired = [...keptAhead.slice(0, skipped[0]), ...seenAhead.slice(0, skipped[1])];
        doubt += EXACT_LINE * countSure(unpaired);
        keptAt += step * skipped[0];
        seenAt += step * skipped[1];
        continue;
      }
      if (!isReplaced) {
        doubt += 2 * EXACT_LINE * Math.min(countSure(keptAhead), countSure(seenAhead));
        return { pairs, doubt };
      }
    }
    pairs.push({ kept, seen, keptAt, seenAt, evidence: evidence ?? 0 });
    keptAt += step;
    seenAt += step;
  }
}

/** Lines up two stretches, supposing that `kept` and `seen` are one message. */
export function align<Row extends ReadMessage>(kept: Line<Row>, seen: Line<Row>): Alignment<Row> {
  const [keptAt, seenAt] = [kept.stretch.lastIndexOf(kept), seen.stretch.lastIndexOf(seen)];
  const start = { kept, seen, keptAt, seenAt, evidence: weigh(kept, seen) ?? 0 };
  const [back, on] = [follow(start, -1), follow(start, 1)];
  return {
    first: back.pairs.at(-1) ?? start,
    last: on.pairs.at(-1) ?? start,
    pairs: [...back.pairs.reverse(), start, ...on.pairs],
    doubt: back.doubt + on.doubt,
  };
}

/**
 * Makes one stretch of two, with the kept line of each pair and every unpaired line. It reuses the
 * array that starts earlier, so adding to the end of a long chat copies nothing.
 */
export function weave<Row extends ReadMessage>({ pairs, first, last }: Alignment<Row>) {
  const [kept, seen] = [first.kept.stretch, first.seen.stretch];
  const keptLeads = first.keptAt >= first.seenAt;
  const pieces = [keptLeads ? seen.slice(0, first.seenAt) : kept.slice(0, first.keptAt)];
  let previous = first;
  for (const pair of pairs) {
    pieces.push(kept.slice(previous.keptAt + 1, pair.keptAt));
    pieces.push(seen.slice(previous.seenAt + 1, pair.seenAt), [pair.kept]);
    previous = pair;
  }
  const [keptEnd, seenEnd] = [kept.slice(last.keptAt + 1), seen.slice(last.seenAt + 1)];
  // New lines go last, unless they belong to a round from which the chat has moved on.
  const isEarlier =
    keptEnd.length > seenEnd.length + LOOKAHEAD / 2 ||
    (seenEnd[0]?.traits.unconfirmed && countSure(keptEnd) > 0);
  pieces.push(...(isEarlier ? [seenEnd, keptEnd] : [keptEnd, seenEnd]));

  const woven = keptLeads ? kept : seen;
  woven.length = Math.max(first.keptAt, first.seenAt);
  for (const line of pieces.flat()) {
    line.stretch = woven;
    woven.push(line);
  }
  return woven;
}
