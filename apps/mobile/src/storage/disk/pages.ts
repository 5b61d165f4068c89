import type { Pace } from '../pace';
import type { Entry } from '../records/entries';
import { matchListsSchema } from '../records/match';

type Page = Entry<'page'>;

const LISTS = matchListsSchema.keyof().options;

// In characters of JSON. A launch reads each match's own row, and a new round rewrites one page.
const LATEST_CHARS = 1500;
const PAGE_CHARS = 30_000;

const sizeOf = (item: unknown) => JSON.stringify(item).length;

function startOfLatest(items: readonly unknown[]): number {
  let start = items.length;
  for (let size = 0; start > 0 && size < LATEST_CHARS; size += sizeOf(items[start])) start -= 1;
  return start;
}

/**
 * Splits a match into its own row, which has the latest items of each list, and pages of the rest.
 * A page of `stored` whose items are unchanged is returned as it is.
 */
export async function toPages(match: Entry<'match'>, stored: readonly Page[], pace: Pace) {
  const record = { ...match.record };
  const runs: (Page | Record<string, unknown[]>)[] = [];
  const taken = new Set<number>();

  for (const list of LISTS) {
    const items: readonly unknown[] = match.record[list];
    const end = startOfLatest(items);
    Object.assign(record, { [list]: items.slice(end) });
    const ofList = stored.filter(page => page.record[list].length > 0);
    const byFirstItem = new Map<unknown, Page>(ofList.map(page => [page.record[list][0], page]));

    let [open, size] = [[] as unknown[], Infinity];
    for (let at = 0; at < end;) {
      const page = byFirstItem.get(items[at]);
      const held: readonly unknown[] = page?.record[list] ?? [];
      // The last page is filled up before another is started.
      const fits = page === ofList.at(-1) ? at + held.length === end : at + held.length <= end;
      if (page && fits && held.every((item, offset) => item === items[at + offset])) {
        runs.push(page);
        taken.add(page.record.number);
        [at, size] = [at + held.length, Infinity];
        continue;
      }
      if (size >= PAGE_CHARS) {
        [open, size] = [[], 0];
        runs.push({ [list]: open });
        await pace();
      }
      open.push(items[at]);
      size += sizeOf(items[at++]);
    }
  }

  let number = 0;
  const pages = runs.map((run): Page => {
    if ('type' in run) return run as Page;
    do number += 1;
    while (taken.has(number));
    const lists = { ...matchListsSchema.parse({}), ...run };
    return { type: 'page', record: { ...lists, matchId: record.id, number } };
  });
  return { head: { ...match, record, pages: pages.map(page => page.record.number) }, pages };
}

/** The whole match, from its own row and its pages in order. */
export function fromPages(head: Entry<'match'>, pages: readonly Page[]): Entry<'match'> {
  const record = { ...head.record };
  for (const list of LISTS) {
    const items = [...pages, head].flatMap((part): unknown[] => part.record[list]);
    Object.assign(record, { [list]: items });
  }
  return { ...head, record, partial: false };
}
