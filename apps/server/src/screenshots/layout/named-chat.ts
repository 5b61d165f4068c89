import { foldText } from '@wingline/contracts';

import { intoRows } from '../geometry';
import { textOf } from '../page';
import { median, perCharacter } from '../statistics';
import { beforeMoment } from './app-wording';
import type { Run } from './runs';
import type { Turn } from './sided-chat';
import { bodySize, couldBeName, isLegible } from './speech';
import type { Thread } from './thread';

/** In font sizes. */
const ALIGNED = 0.6;
const WRAPPED_LINE_PITCH = 1.55;
const SMALLEST_TEXT = 0.8;
const OWN_NAME = /^(?:me|you)$/;

const asName = (text: string) => foldText(text).replace(/[^\p{L}]/gu, '');
const baselineOf = (run: Run) =>
  Math.min(...run.words.filter(word => /\w/.test(word.text)).map(word => word.bottom), run.bottom);

/** The name on a row that holds a name and a time, or just "Me". */
function speakerOf(row: Run[], body: number): string | undefined {
  const text = textOf(row);
  if (text === 'ME') return 'me';
  const name = beforeMoment(text)?.trim();
  const stamp = row.at(-1)?.words.at(-1);
  const isSetApart = row.length > 1 || (stamp !== undefined && stamp.size < body * 0.88);
  return name && couldBeName(name) && isSetApart ? asName(name) || undefined : undefined;
}

/** Reads the layout with no bubbles, where every message is on the left under its sender's name. */
export function readNamedChat({ blocks, header, hasComposer }: Thread): Turn[] {
  const bare = blocks.filter(block => !block.isBubble);
  if (textOf(bare).length < textOf(blocks).length * 0.7) return [];
  const body = bodySize(bare);
  const runs = blocks.flatMap(block => block.runs);
  const column = median(perCharacter(runs, run => run.left));
  const inColumn = (run?: Run) => run !== undefined && Math.abs(run.left - column) < body * ALIGNED;
  const rows = intoRows(runs.filter(run => run.left > column || inColumn(run))).filter(([first]) =>
    inColumn(first)
  );

  const titles = header.flatMap(block => block.runs).map(run => asName(run.text));
  const isTitle = (name: string) => titles.some(title => title.includes(name));
  const timed = rows.map(row => speakerOf(row, body));
  const known = [...timed, ...titles];
  const speakers = rows.map(
    (row, index) => timed[index] ?? known.find(name => name && name === asName(row[0]?.text ?? ''))
  );
  const named = speakers.filter(name => name !== undefined);
  const people = [...new Set(named)];
  // An inbox looks the same, but names each person once and has nowhere to write.
  if (people.length === named.length && !hasComposer) return [];
  const own =
    people.find(name => OWN_NAME.test(name)) ??
    (people.length === 2 && people.some(isTitle) ? people.find(name => !isTitle(name)) : undefined);

  const turns: Turn[] = [];
  let speaker = people.length === 2 ? people[1] : undefined;
  let previous: Run | undefined;
  for (const [index, row] of rows.entries()) {
    const text = speakers[index] ? [] : row.filter(run => run.size > body * SMALLEST_TEXT);
    const [first] = text;
    speaker = speakers[index] ?? speaker;
    if (first && previous && baselineOf(first) - baselineOf(previous) < body * WRAPPED_LINE_PITCH)
      turns.at(-1)?.runs.push(...text);
    else if (first) turns.push({ sender: own && speaker === own ? 'me' : 'them', runs: text });
    previous = first;
  }
  return named.length > 0 ? turns.filter(turn => isLegible(turn.runs)) : [];
}
