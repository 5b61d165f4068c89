import { foldText } from '@wingline/contracts';

import { enclose, gapDown, intoRows, widthOf } from '../geometry';
import { textOf } from '../page';
import { median, perCharacter } from '../statistics';
import { beforeMoment, couldBeName, isStamp } from './app-wording';
import type { Block } from './blocks';
import type { Run } from './runs';
import type { Turn } from './sided-chat';
import { bodySize, isLegible, SIZE } from './small-print';
import type { Thread } from './thread';

/** In font sizes. */
const ALIGNED = 0.6;
const WRAPPED_LINE_GAP = 0.9;
const RIGHT_MARGIN = 2.5;
const LEAST_SHARE_OF_BARE_TEXT = 0.7;
/** With nowhere to write in sight, only names that keep recurring tell a chat from a list. */
const LEAST_TURNS_EACH = 1.5;
const OWN_NAME = /^(?:me|you)$/;

const asName = (text = '') => foldText(text).replace(/[^\p{L}]/gu, '');

/** The name on a row that holds a name and a time. */
function timedName([first, ...rest]: Run[], body: number): string | undefined {
  if (!first || !isLegible([first])) return undefined;
  const end = (rest.at(-1) ?? first).words.at(-1);
  const endsSmall = end !== undefined && end.size < body * SIZE.smallPrint;
  const isTimeApart =
    rest.length > 0 &&
    ((endsSmall && first.size > body * SIZE.smallPrint) || isStamp(textOf(rest)));
  const name = isTimeApart ? first.text : endsSmall && beforeMoment(first.text)?.trim();
  return name && couldBeName(name) ? asName(name) || undefined : undefined;
}

/** The rows that start where most of the text does, without the avatars to their left. */
function mainColumn(runs: Run[], body: number): Run[][] {
  const column = median(perCharacter(runs, run => run.left));
  return intoRows(runs.filter(run => run.left > column - body * ALIGNED)).filter(
    row => enclose(row).left < column + body * ALIGNED
  );
}

/** A row wraps when the next row's first word would not have fitted on it. */
function wrapsInto(row: Run[], next: Run, width: number): boolean {
  const above = enclose(row);
  const needed = widthOf(next.words[0] ?? next) + next.size * RIGHT_MARGIN;
  return (
    row.length > 0 &&
    gapDown(above, next) < next.size * WRAPPED_LINE_GAP &&
    above.right + needed > width
  );
}

/** The user is "Me", or the one of two people who is not in the title. */
function ownName(people: string[], titles: string[]): string | undefined {
  const untitled = people.filter(name => !titles.some(title => title.includes(name)));
  return (
    people.find(name => OWN_NAME.test(name)) ??
    (people.length === 2 && untitled.length === 1 ? untitled[0] : undefined)
  );
}

const titlesOf = (header: Block[]) =>
  header.flatMap(block => block.runs).map(run => asName(run.text));

/** Where every bubble is on the left, the names above them say which are the user's. */
export function withNamedSenders(turns: Turn[], { blocks, header }: Thread): Turn[] {
  if (turns.some(turn => turn.sender === 'me')) return turns;
  const body = bodySize(blocks);
  const bare = blocks.filter(block => !block.isBubble).flatMap(block => block.runs);
  const labels = intoRows(bare).flatMap(row => {
    const name = timedName(row, body);
    return name ? [{ name, top: enclose(row).top }] : [];
  });
  const own = ownName([...new Set(labels.map(label => label.name))], titlesOf(header));
  return turns.map(turn => {
    const speaker = labels.findLast(label => label.top < enclose(turn.runs).top)?.name;
    return own && speaker === own ? { ...turn, sender: 'me' } : turn;
  });
}

/** Reads the layout with no bubbles, where every message is on the left under its sender's name. */
export function readNamedChat({ blocks, header, hasComposer, page }: Thread): Turn[] {
  const bare = blocks.filter(block => !block.isBubble);
  if (textOf(bare).length < textOf(blocks).length * LEAST_SHARE_OF_BARE_TEXT) return [];
  const body = bodySize(bare);
  const rows = mainColumn(
    blocks.flatMap(block => block.runs),
    body
  );

  const titles = titlesOf(header);
  const timed = rows.map(row => timedName(row, body));
  const known = [...timed, ...titles, 'me'].filter(Boolean);
  const speakers = rows.map(
    (row, index) => timed[index] ?? known.find(name => name === asName(row[0]?.text))
  );
  const named = speakers.filter(name => name !== undefined);
  const people = [...new Set(named)];
  if (named.length === 0 || (!hasComposer && named.length < people.length * LEAST_TURNS_EACH))
    return [];

  const own = ownName(people, titles);
  const turns: Turn[] = [];
  // What comes before the first name is from the other of the two.
  let speaker = people[1];
  let previous: Run[] = [];
  for (const [index, row] of rows.entries()) {
    const runs = speakers[index] ? [] : row.filter(run => run.size > body * SIZE.smallPrint);
    speaker = speakers[index] ?? speaker;
    if (runs[0] && wrapsInto(previous, runs[0], page.width)) turns.at(-1)?.runs.push(...runs);
    else if (runs[0])
      turns.push({ sender: own && speaker === own ? 'me' : 'them', runs: [...runs] });
    previous = runs;
  }
  return turns.filter(turn => isLegible(turn.runs));
}
