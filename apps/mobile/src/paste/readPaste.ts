import { typedLines } from './appText';
import type { Heading, Layout } from './layout';
import { linesOf, withShape, type Line } from './lines';
import { createSlicedLoop, type ForEachSliced } from './slices';
import { stampedLayout } from './stampedLayout';
import { unstampedLayout } from './unstampedLayout';

interface PastedMessage {
  /** Null where the paste does not say who wrote it. */
  speaker: string | null;
  text: string;
}

export interface Paste {
  messages: PastedMessage[];
  /** The lines that were taken for the app's, in order, bar the headings of kept messages. */
  leftOut: string[];
  /** The other person's name, where a screen's header or an export's title gives it. */
  heading: string | null;
  /** The speakers come only from `Word:` labels or lone lines, so they may not be names. */
  namesAreGuessed: boolean;
}

// A message is cleaned in one go, so a longer one is cut into rows to keep the screen responsive.
const MOST_LINES_IN_A_ROW = 500;

/** The messages in a pasted chat. With `names: false`, guessed names stay part of the text. */
export async function readPaste(text: string, { names = true } = {}): Promise<Paste> {
  const forEach = createSlicedLoop();
  const isFenced = /[\r\n]```$/.test(text.trimEnd().slice(-4));
  const lines: Line[] = [];
  const fence: string[] = [];
  await forEach(linesOf(text), line => {
    // A Markdown fence comes along when a chat is copied out of a note or a post.
    if (lines.length === 0 && /^```\w{0,12}$/.test(line.text) && isFenced) fence.push(line.text);
    else if (line.text) lines.push(withShape(line, lines.length));
  });
  const closing = fence.length > 0 ? lines.splice(-1).map(line => line.text) : [];

  const layout = (await stampedLayout(lines, forEach)) ?? unstampedLayout(lines, names);
  const { messages, leftOut } = await sortLines(lines, layout, forEach);
  const { title: heading, namesAreGuessed } = layout;
  return { messages, leftOut: fence.concat(leftOut, closing), heading, namesAreGuessed };
}

/** Every line that is not blank as its own row, with nothing left out. */
export function readPlainLines(text: string): Paste {
  const lines = Array.from(linesOf(text), line => line.text).filter(Boolean);
  const messages = lines.map(line => ({ speaker: null, text: line }));
  return { messages, leftOut: [], heading: null, namesAreGuessed: false };
}

/** Each line ends up in a message, as a kept message's heading, or left out. */
async function sortLines(lines: readonly Line[], layout: Layout, forEach: ForEachSliced) {
  const messages: PastedMessage[] = [];
  const leftOut: string[] = [];
  let heading: Heading | null = null;
  let headingLines: Line[] = [];
  let body: Line[] = [];
  let nextUnread = 0;

  const finishMessage = () => {
    const typed = heading ? typedLines(body, heading) : [];
    // A plain row has a second line only where its bubble wrapped.
    const gapAbove = (line: Line) =>
      heading?.source === 'plain' ? ' ' : '\n'.repeat(line.blanksAbove + 1);
    const text = body
      .map((line, n) => (typed[n] ? gapAbove(line) + typed[n] : ''))
      .join('')
      .trim();
    if (text) messages.push({ speaker: heading?.speaker || null, text });
    const sharesLine = Boolean(heading?.text) && headingLines.length > 0;
    const dropped = text
      ? body.filter((_, n) => !typed[n])
      : headingLines.concat(body.slice(sharesLine ? 1 : 0));
    for (const line of dropped) leftOut.push(line.text);
    [headingLines, body] = [[], []];
  };

  await forEach(lines, (line, index) => {
    if (index < nextUnread) return;
    const cue = layout.cueOf(line);
    const fillsHeading = typeof cue === 'object' && cue?.speaker === null && body.length === 0;
    if (cue ? !fillsHeading : body.length === MOST_LINES_IN_A_ROW) finishMessage();
    if (typeof cue === 'string') {
      leftOut.push(line.text);
      if (cue === 'notice') heading = null;
    } else if (cue) {
      nextUnread = index + (cue.span ?? 1);
      heading = { ...cue, speaker: cue.speaker ?? heading?.speaker ?? null };
      headingLines.push(...lines.slice(index, nextUnread));
      if (cue.text) body.push({ ...line, text: cue.text });
    } else if (heading) body.push(line);
    else messages.push({ speaker: null, text: line.text });
  });
  finishMessage();
  return { messages, leftOut };
}
