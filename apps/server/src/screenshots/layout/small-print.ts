import { enclose, gapAcross, intoRows, sharesRow, widthOf } from '../geometry';
import { confidenceOf, textOf } from '../page';
import { ratio } from '../statistics';
import { couldBeClock, couldBeName, isNotice, isStamp } from './app-wording';
import { usualSize, type Block } from './blocks';
import type { Run } from './runs';

/** A message read with less confidence is left out. */
const LEAST_CONFIDENCE = 0.6;
/** Shares of the size of the messages' text. */
export const SIZE = { least: 0.72, smallPrint: 0.88, most: 1.45 };
/** Ratios between two runs. */
const FAINT = 0.8;
const SAME_INK = 0.87;
const SAME_SIZE = 0.85;
const SLIGHTLY_SMALLER = 0.93;
const CAPITALISED_WORDS = /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)+$/u;
/** Of all the text. With less, the bubbles may be only buttons or captions. */
const LEAST_SHARE_IN_BUBBLES = 0.15;
/** In characters. */
const LONGEST_INITIALS = 2;
const LONGEST_SCRAP = 4;
/** In font sizes. */
const SHORTEST_FULL_LINE = 9;

export const isLegible = (runs: Run[]) =>
  confidenceOf(runs.flatMap(run => run.words)) >= LEAST_CONFIDENCE;

/** The size of the text that people wrote, which most of a chat's characters share. */
export function bodySize(blocks: Block[]): number {
  const prose = (from: Block[]) =>
    from
      .flatMap(block => block.runs)
      .filter(
        run =>
          isLegible([run]) &&
          run.text.length > LONGEST_INITIALS &&
          !isStamp(run.text) &&
          !isNotice(run.text)
      );
  const [all, inBubbles] = [prose(blocks), prose(blocks.filter(block => block.isBubble))];
  return usualSize(
    textOf(inBubbles).length > textOf(all).length * LEAST_SHARE_IN_BUBBLES ? inBubbles : all
  );
}

/** True unless the run is the whole message, or carries on from the one before it. */
function standsApart(run: Run, { runs }: Block): boolean {
  const before = runs[runs.indexOf(run) - 1];
  if (!before) return runs.length > 1 && !runs.every(other => isStamp(other.text));
  if (sharesRow(before, run)) return gapAcross(before, run) > run.size;
  return (
    run.left > enclose(runs).left + run.size ||
    before.right - run.left < run.size * SHORTEST_FULL_LINE
  );
}

function isSmallPrint(run: Run, block: Block, body: number): boolean {
  if (run.size < body * SIZE.least || run.size > body * SIZE.most) return true;
  const isSmall = run.size < body * SIZE.smallPrint;
  const isFaint = block.runs.some(other => run.contrast < other.contrast * FAINT);
  if (isStamp(run.text)) return !block.isBubble || isSmall || isFaint || standsApart(run, block);
  return (
    (isSmall && (isFaint || couldBeClock(run.text))) ||
    (!isLegible([run]) && (isSmall || isFaint || run.text.length <= LONGEST_SCRAP))
  );
}

/** A short first row that is styled apart from the rest, or that opens other bubbles too. */
function findName(runs: Run[], others: Block[]): Run | undefined {
  const [[name, ...beside] = [], [next] = []] = intoRows(runs);
  if (!name || !next || beside.length > 0 || !couldBeName(name.text)) return undefined;
  const isStyledApart =
    ratio(name.contrast, next.contrast) < SAME_INK || ratio(name.size, next.size) < SAME_SIZE;
  const recurs = others.some(
    ({ runs: [first, second] }) =>
      first?.text === name.text &&
      second?.text !== next.text &&
      !(second && sharesRow(first, second))
  );
  const endsEarly =
    widthOf(name) + widthOf(next.words[0] ?? next) <
    Math.max(...[...runs, ...others.flatMap(other => other.runs)].map(widthOf)) - name.size;
  const isFullName = CAPITALISED_WORDS.test(name.text) && name.size < next.size * SLIGHTLY_SMALLER;
  return (isStyledApart && !/ \p{Ll}/u.test(name.text)) || ((recurs || isFullName) && endsEarly)
    ? name
    : undefined;
}

/** Leaves out the senders' names, the times and the receipts. */
export function withoutSmallPrint(blocks: Block[], body: number, onPage: Block[]): Block[] {
  const parts = blocks.map(block => {
    const large = block.runs.filter(run => !isSmallPrint(run, block, body));
    const others = onPage.filter(other => other !== block);
    return { block, large, name: findName(large, others)?.text };
  });
  // A name known from one bubble is still a name above a photo, where no text follows it.
  const names = new Set(parts.map(part => part.name));
  return parts.map(({ block, large }) => {
    const runs = large.filter((run, index) => index > 0 || !names.has(run.text));
    return {
      ...block,
      ...(block.isBubble ? {} : enclose(runs)),
      runs,
      text: textOf(runs),
      size: usualSize(runs),
    };
  });
}
