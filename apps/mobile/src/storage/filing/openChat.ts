import { createChatMerger, type PartPlace, type PlacedLine } from '@wingline/contracts';

import { type Dated, oldestFirst } from '../records/fields';
import type { ChatLine, Match } from '../records/match';
import { CHAT_RULES, editOf, lineOf, type Reading, readingsOf } from './readings';

export type Placed = PlacedLine<ChatLine>;

/** A line of the chat, and one source's reading of it. */
export interface Held {
  line: Placed;
  reading: Reading;
}

export type OpenChat = ReturnType<typeof openChat>;

function toStretches(chat: readonly ChatLine[]): ChatLine[][] {
  const stretches: ChatLine[][] = [];
  for (const line of chat) {
    if (line.gapBefore || stretches.length === 0) stretches.push([]);
    stretches.at(-1)?.push(line);
  }
  return stretches;
}

/** A working copy of a match's chat. Work near its end costs the same however long it is. */
export function openChat(match: Pick<Match, 'chat' | 'filed' | 'removedLines'>) {
  const merger = createChatMerger(toStretches(match.chat), CHAT_RULES);
  const { stretches } = merger;
  const filed = new Map(match.filed.map(session => [session.id, session]));
  /** No source has more lines than this, so a search for them can stop early. */
  const counts = new Map<string, number>();
  const count = (source: string, by: number) => counts.set(source, (counts.get(source) ?? 0) + by);
  for (const { sources } of match.chat) for (const source of sources) count(source, 1);

  /** Visits lines from the newest back, for as long as `visit` returns true. */
  const walkBack = (visit: (line: Placed) => boolean) =>
    stretches.findLast(stretch => stretch.findLast(line => !visit(line)));

  return {
    filed,
    /** The latest session filed from each form. */
    rounds: new Map(match.filed.map(({ id, roundId }) => [roundId, id])),
    removed: new Set(match.removedLines.map(({ source, hash }) => source + hash)),
    lastLine: () => stretches.at(-1)?.at(-1),

    heldBy(source: string): Held[] {
      const held: Held[] = [];
      walkBack(line => {
        const at = line.row.sources.indexOf(source);
        if (at >= 0) held.push({ line, reading: readingsOf(line.row)[at] as Reading });
        return held.length < (counts.get(source) ?? 0);
      });
      counts.set(source, held.length);
      return held.reverse();
    },

    lineAfter: (line: Placed): Placed | undefined =>
      line.stretch[line.stretch.lastIndexOf(line) + 1] ??
      stretches[stretches.lastIndexOf(line.stretch) + 1]?.[0],

    /** The first line of the stretches at the end that come only from later sessions. */
    firstLaterThan(session: Dated): Placed | undefined {
      let first: Placed | undefined;
      walkBack(line => {
        const others = line.row.sources.flatMap(source => filed.get(source) ?? []);
        if (others.some(other => oldestFirst(other, session) <= 0)) return false;
        if (others.length > 0 && line.stretch[0] === line) first = line;
        return true;
      });
      return first;
    },

    /** Merges in rows, and returns the line that the last became. */
    add(rows: ChatLine[], place: PartPlace<ChatLine>) {
      for (const { sources } of rows) for (const source of sources) count(source, 1);
      return merger.add(rows, place);
    },

    /** Takes one source's reading off a line. */
    release({ line, reading }: Held) {
      count(reading.source, -1);
      const others = readingsOf(line.row).filter(({ source }) => source !== reading.source);
      if (others.length > 0) merger.replace(line, lineOf(others, editOf(line.row)));
      else merger.remove(line);
    },

    /** The chat as it is stored, stopping short of `end`. */
    lines(end?: Placed): ChatLine[] {
      const lines: ChatLine[] = [];
      for (const stretch of stretches) {
        for (const line of stretch) {
          if (line === end) return lines;
          const startsStretch = line === stretch[0] && lines.length > 0;
          if (startsStretch !== !!line.row.gapBefore) {
            const { gapBefore, ...row } = line.row;
            merger.replace(line, startsStretch ? { ...row, gapBefore: true } : row);
          }
          lines.push(line.row);
        }
      }
      return lines;
    },
  };
}
