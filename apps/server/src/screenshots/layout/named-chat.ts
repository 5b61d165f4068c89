import { foldText, type ReadMessage } from '@wingline/contracts';

import { gapDown, intoRows, sharesRow, widthOf } from '../geometry';
import { offCentre, textOf } from '../page';
import { median, perCharacter } from '../statistics';
import { LEAN, LINE_GAP, runsIn } from './blocks';
import { isFainter, isSmaller, isSure, typeOf, type Run } from './runs';
import type { Thread } from './thread';
import { isStamp } from './wording';

const WRAPS_AT = 90; // Text that is in no bubble runs up to here.
const TURNS_EACH = 1.5; // With no field in sight, only names that recur tell a chat from a list.
const isInBubble = ({ isOnPage, surface }: Run) => !isOnPage && widthOf(surface) < WRAPS_AT;

/** The name on a row that holds nothing else but a grey time. With no time, it must be known. */
function speakerOn(row: Run[], title: string): string {
  const words = row.flatMap(run => (isInBubble(run) ? [] : run.words));
  const timeAt = [1, 2, 3].find(at => {
    const [name, time] = [words.slice(0, at), words.slice(at)];
    return isStamp({ text: textOf(time) }) && isFainter(typeOf(time), typeOf(name));
  });
  const text = foldText(textOf(words.slice(0, timeAt)));
  return timeAt || text === 'me' || `${title} `.startsWith(`${text} `) ? text : '';
}

/** A line wraps when the next one's first word would not have fitted on it. */
const wrapsInto = (a: Run, b: Run) =>
  gapDown(a, b) < b.size * LINE_GAP &&
  (sharesRow(a, b) || isInBubble(a) || a.right + widthOf(b.words[0] ?? b) > WRAPS_AT);

/** Reads the layout in which every message is on the left, under its sender's name. */
export function readNamedChat({ blocks, body, name = '', hasField }: Thread): ReadMessage[] {
  const column = median(perCharacter(blocks, block => block.left));
  const runs = runsIn(blocks.filter(block => !isStamp(block) || offCentre(block) > LEAN.centred));
  const rows = intoRows(runs.filter(run => run.text.length > 1 && run.right > column));
  const speakers = rows.map(row => speakerOn(row, foldText(name)));
  const turns = speakers.filter(Boolean);
  const people = [...new Set(turns)];
  if (turns.length < Math.max(1, people.length) * (hasField ? 1 : TURNS_EACH)) return [];

  const untitled = people.filter(person => !foldText(name).includes(person));
  const own = name && untitled.length === 1 ? untitled[0] : 'me';
  const messages: ReadMessage[] = [];
  let [speaker, previous]: [string?, Run?] = [people[1]]; // The other spoke before the first name.
  for (const [at, row] of rows.entries()) {
    speaker = speakers[at] || speaker;
    const sender = speaker === own ? 'me' : 'them';
    for (const run of speakers[at] ? [] : row.filter(part => !isSmaller(part, body))) {
      const wrapped = previous && wrapsInto(previous, run) && messages.at(-1);
      if (wrapped) wrapped.text += ` ${run.text}`;
      else messages.push({ sender, text: run.text, ...(!isSure(run) && { doubtful: true }) });
      previous = run;
    }
  }
  return messages;
}
