import { foldText, type ReadMessage } from '@wingline/contracts';

import { enclose, gapDown, intoRows, sharesRow, widthOf } from '../geometry';
import { textOf } from '../page';
import { median, perCharacter } from '../statistics';
import { LINE_GAP, runsIn } from './blocks';
import { isFainter, isSmaller, isSure, typeOf, type Run } from './runs';
import type { Thread } from './thread';
import { isStamp } from './wording';

const isInBubble = ({ isOnPage, surface }: Run) => !isOnPage && widthOf(surface) < 85;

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
const wrapsInto = (line: Run, next: Run) =>
  gapDown(line, next) < next.size * LINE_GAP &&
  (sharesRow(line, next) || isInBubble(line) || line.right + widthOf(next.words[0] ?? next) > 90);

/** Reads the layout in which every message is on the left, under its sender's name. */
export function readNamedChat({ blocks, body, name = '', hasField }: Thread): ReadMessage[] {
  const prose = blocks.filter(block => !isStamp(block));
  const column = median(perCharacter(prose, block => block.left));
  const runs = runsIn(blocks).filter(run => run.text.length > 1 && run.right > column);
  const rows = intoRows(runs).filter(row => enclose(row).left < column + 8);
  const speakers = rows.map(row => speakerOn(row, foldText(name)));
  const turns = speakers.filter(Boolean);
  const people = [...new Set(turns)];
  // With nowhere to write in sight, only names that keep recurring tell a chat from a list.
  if (turns.length < Math.max(1, people.length) * (hasField ? 1 : 1.5)) return [];

  const untitled = people.filter(person => !foldText(name).includes(person));
  const own = name && untitled.length === 1 ? untitled[0] : 'me';
  const messages: ReadMessage[] = [];
  // What comes before the first name is from the other of the two.
  let [speaker, previous]: [string?, Run?] = [people[1]];
  for (const [at, row] of rows.entries()) {
    speaker = speakers[at] || speaker;
    const sender = speaker === own ? 'me' : 'them';
    for (const run of speakers[at] ? [] : row.filter(part => !isSmaller(part, body))) {
      const wrapped = previous && wrapsInto(previous, run) && messages.at(-1);
      if (wrapped) wrapped.text += ` ${run.text}`;
      else messages.push({ sender, text: run.text, doubtful: !isSure(run) });
      previous = run;
    }
  }
  return messages;
}
