import type { ReadMessage } from '../vocabulary';
import { align, type Alignment } from './alignment';
import { EXACT_LINE, type Line, weigh } from './lines';
import { wordingIn } from './wording';

interface Search<Row extends ReadMessage> {
  stretches: Line<Row>[][];
  /** The stretch that holds the new part. */
  joined: Line<Row>[];
  /** The part's lines that have not been found in the chat. Only these count as evidence. */
  unplaced: Set<Line<Row>>;
  /** Stretches that lay between two that the part has joined, and so are likely to be in it. */
  enclosed: Set<Line<Row>[]>;
  /** The chat's latest lines that read exactly as this one does. */
  twinsOf(line: Line<Row>): Line<Row>[];
}

type Lead<Row extends ReadMessage> = [kept: Line<Row>, seen: Line<Row>];

// These bound the work for one part, however long or repetitive the chat is.
const END_LINES = 6;
const RECENT_LINES = 60;
const NEARBY_STRETCHES = 6;
const MOST_LEADS = 200;
const BEYOND_DOUBT = 5 * EXACT_LINE;

const endsOf = <Item>(items: Item[], count: number) =>
  items.length > 2 * count ? [...items.slice(0, count), ...items.slice(-count)] : items;

/** Any overlap takes in an end of the part or an end of a stretch, so only those are tried. */
function exactLeads<Row extends ReadMessage>({ joined, unplaced, twinsOf }: Search<Row>) {
  const ends = endsOf([...unplaced], END_LINES);
  return [...new Set([...ends, ...unplaced])].flatMap(seen =>
    twinsOf(seen)
      .filter(kept => kept.stretch !== joined)
      .filter(kept => ends.includes(seen) || endsOf(kept.stretch, END_LINES).includes(kept))
      .map((kept): Lead<Row> => [kept, seen])
  );
}

/** Lines that are only alike cannot be looked up, so they are sought near the part's place. */
function tolerantLeads<Row extends ReadMessage>({ stretches, joined, unplaced }: Search<Row>) {
  const at = stretches.lastIndexOf(joined);
  const edges = stretches
    .slice(Math.max(0, at - NEARBY_STRETCHES), at + 1 + NEARBY_STRETCHES)
    .flatMap(stretch => (stretch === joined ? [] : endsOf(stretch, 1)));
  const recent = stretches
    .slice(Math.max(0, at - NEARBY_STRETCHES), at)
    .flatMap(stretch => stretch.slice(-RECENT_LINES))
    .slice(-RECENT_LINES);
  const lines = endsOf([...unplaced], MOST_LEADS);
  const leadsTo = (candidates: Line<Row>[]) => (kept: Line<Row>) =>
    candidates.filter(seen => weigh(kept, seen)).map((seen): Lead<Row> => [kept, seen]);
  return [
    ...[...recent.slice(-END_LINES, -1), ...edges].flatMap(leadsTo(lines)),
    ...recent.slice(0, -END_LINES).flatMap(leadsTo(endsOf(lines, 1))),
  ];
}

/** The more places in which lines could agree by chance, the more evidence it takes. */
function evidenceNeeded<Row extends ReadMessage>(
  { first, last, doubt }: Alignment<Row>,
  { stretches, joined, unplaced, enclosed }: Search<Row>
): number {
  const keptAfter = last.kept.stretch.length - 1 - last.keptAt;
  const seenAfter = joined.length - 1 - last.seenAt;
  const offset = stretches.lastIndexOf(first.kept.stretch) - stretches.lastIndexOf(joined);
  const areNew = (from: number, to: number) =>
    to - from <= unplaced.size && joined.slice(from, to).every(line => unplaced.has(line));

  const continuesNeighbour =
    (offset === -1 && keptAfter === 0 && areNew(0, first.seenAt)) ||
    (offset === 1 && first.keptAt === 0 && areNew(last.seenAt + 1, joined.length));
  const fillsGap = enclosed.has(first.kept.stretch) && first.keptAt + keptAfter === 0;
  if (doubt === 0 && (continuesNeighbour || fillsGap)) return EXACT_LINE;

  const meetsEndToEnd = (first.keptAt > 0 && seenAfter > 0) || (first.seenAt > 0 && keptAfter > 0);
  if (doubt === 0 && meetsEndToEnd && Math.min(keptAfter, seenAfter) === 0) {
    return EXACT_LINE + 5 + Math.log2(stretches.length - 1);
  }
  return 2 * EXACT_LINE + 4 * Math.log2(keptAfter + Math.abs(offset));
}

function bestOf<Row extends ReadMessage>(leads: Lead<Row>[], search: Search<Row>) {
  const tried = new Map<Line<Row>, Set<Line<Row>>>();
  let best: { alignment: Alignment<Row>; evidence: number; needed: number } | undefined;
  let isSettled = false;
  for (const [kept, seen] of leads.slice(0, MOST_LEADS)) {
    // Once a long line has placed the part, its "haha" need not be tried against every other.
    if (isSettled && wordingIn(seen.row).weight < EXACT_LINE) continue;
    if (tried.get(seen)?.has(kept) || weigh(kept, seen) === null) continue;
    const alignment = align(kept, seen);
    let evidence = -alignment.doubt;
    for (const pair of alignment.pairs) {
      if (search.unplaced.has(pair.seen)) evidence += pair.evidence;
      // Starting from another of these pairs would find the same, unless lines had to be skipped.
      if (alignment.doubt > 0) continue;
      tried.set(pair.seen, (tried.get(pair.seen) ?? new Set<Line<Row>>()).add(pair.kept));
    }
    if (evidence < (best?.evidence ?? EXACT_LINE)) continue;
    const needed = evidenceNeeded(alignment, search);
    const isBetter = !best || evidence > best.evidence || needed <= best.needed;
    if (evidence < needed || !isBetter) continue;
    best = { alignment, evidence, needed };
    isSettled =
      alignment.doubt === 0 &&
      evidence >= BEYOND_DOUBT &&
      alignment.pairs.some(pair => pair.evidence >= 3 * EXACT_LINE);
  }
  return { alignment: best?.alignment, isSettled };
}

/** The most convincing overlap between the new part and another stretch, if any is convincing. */
export function findOverlap<Row extends ReadMessage>(search: Search<Row>) {
  if (search.stretches.length === 1) return undefined;
  const leads = exactLeads(search);
  const exact = bestOf(leads, search);
  if (exact.isSettled) return exact.alignment;
  return bestOf([...leads, ...tolerantLeads(search)], search).alignment;
}
