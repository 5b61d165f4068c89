import type { ReadMessage } from '../vocabulary';
import { align, weave } from './alignment';
import { findOverlap } from './find-overlap';
import { betterReading, type Line, type RowTraits } from './lines';
import { readWording, wordingIn } from './wording';

export interface MergeRules<Row> {
  traitsOf(row: Row): RowTraits;
  /** One row for a message that was seen twice. */
  combine(kept: Row, seen: Row): Row;
}

/** What is known of where a part belongs. With neither, one that overlaps nothing goes last. */
export interface PartPlace<Row extends ReadMessage> {
  /** The part's row at `index` is this line. */
  anchor?: { line: Line<Row>; index: number };
  /** If the part overlaps nothing, it goes before this line. */
  before?: Line<Row>;
}

const TWINS_REMEMBERED = 8;

export const READING_RULES = {
  traitsOf: ({ doubtful }: ReadMessage): RowTraits => ({ doubtful }),
  combine: betterReading,
};

export function toStretch<Row extends ReadMessage>(rows: readonly Row[], rules: MergeRules<Row>) {
  const stretch: Line<Row>[] = [];
  for (const row of rows) {
    stretch.push({ row, traits: rules.traitsOf(row), sideless: false, stretch });
  }
  const shown = stretch.filter(line => !line.traits.unconfirmed);
  if (shown.length > 1 && shown.every(line => line.row.sender === 'them')) {
    for (const line of shown) line.sideless = true;
  }
  return stretch;
}

/**
 * Builds one chat out of parts that arrive in any order. The chat is a list of stretches with
 * unknown gaps between them. A part that overlaps several joins them, in the order that it shows.
 */
export function createChatMerger<Row extends ReadMessage>(
  known: readonly (readonly Row[])[] = [],
  rules: MergeRules<Row> = READING_RULES
) {
  const stretches = known.map(rows => toStretch(rows, rules));
  const twins = new Map<string, Line<Row>[]>();
  let isIndexed = false;

  const isInChat = (line: Line<Row>) => line.stretch.length > 0;
  const twinsOf = ({ row }: Line<Row>) => twins.get(wordingIn(row).key)?.filter(isInChat) ?? [];

  function remember(line: Line<Row>) {
    const { formerText } = line.traits;
    for (const { key } of [wordingIn(line.row), ...(formerText ? [readWording(formerText)] : [])]) {
      const others = twins.get(key)?.filter(twin => twin !== line && isInChat(twin)) ?? [];
      twins.set(key, [...others.slice(1 - TWINS_REMEMBERED), line]);
    }
  }

  function replace(line: Line<Row>, row: Row) {
    Object.assign(line, { row, traits: rules.traitsOf(row) });
    if (isIndexed) remember(line);
  }

  /** Makes `line` the first of a stretch, and returns that stretch's place. */
  function splitAt(line: Line<Row>): number {
    const [place, at] = [stretches.lastIndexOf(line.stretch), line.stretch.lastIndexOf(line)];
    if (at === 0) return place;
    const rest = line.stretch.splice(at);
    for (const moved of rest) moved.stretch = rest;
    stretches.splice(place + 1, 0, rest);
    return place + 1;
  }

  /** Leaves a gap where the line was. */
  function remove(line: Line<Row>) {
    const place = splitAt(line);
    line.stretch.shift();
    if (line.stretch.length === 0) stretches.splice(place, 1);
    line.stretch = [];
  }

  /** Merges a part in, and returns the line that its last row became. */
  function add(rows: readonly Row[], { anchor, before }: PartPlace<Row> = {}) {
    if (rows.length === 0) return undefined;
    if (!isIndexed) for (const stretch of stretches) stretch.forEach(remember);
    isIndexed = true;

    const part = toStretch(rows, rules);
    const search = {
      stretches,
      joined: part,
      unplaced: new Set(part),
      enclosed: new Set<Line<Row>[]>(),
      twinsOf,
    };
    let lastLine = part.at(-1);
    stretches.splice(before ? splitAt(before) : stretches.length, 0, part);

    const anchored = anchor && part[anchor.index];
    let overlap = anchored ? align(anchor.line, anchored) : findOverlap(search);
    for (; overlap; overlap = findOverlap(search)) {
      const theirs = stretches.lastIndexOf(overlap.first.kept.stretch);
      const ours = stretches.lastIndexOf(search.joined);
      const isFirstOverlap = search.unplaced.size === rows.length;
      if (!isFirstOverlap && Math.abs(theirs - ours) < rows.length) {
        const between = stretches.slice(Math.min(theirs, ours) + 1, Math.max(theirs, ours));
        for (const stretch of between) search.enclosed.add(stretch);
      }
      const takesTheirPlace = isFirstOverlap || theirs < ours;
      search.joined = stretches[takesTheirPlace ? theirs : ours] = weave(overlap);
      stretches.splice(takesTheirPlace ? ours : theirs, 1);
      for (const { kept, seen } of overlap.pairs) {
        if (lastLine === seen) lastLine = kept;
        search.unplaced.delete(seen);
        seen.stretch = [];
        kept.sideless &&= seen.sideless;
        replace(kept, rules.combine(kept.row, seen.row));
      }
    }
    search.unplaced.forEach(remember);
    return lastLine;
  }

  return { stretches: stretches as readonly (readonly Line<Row>[])[], add, replace, remove };
}
