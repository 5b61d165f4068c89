import { fitChat, PLACEHOLDERS, type Message, type ReadMessage } from '@wingline/contracts';
import { distance } from 'fastest-levenshtein';

import type { Label } from './labels';

/** Shares of a message's characters. */
const RECOVERED = 0.9;
const MISREAD = 0.5;

export interface Transcript {
  messages: ReadMessage[];
  name?: string;
  unreadScript?: boolean;
}

type Labelled = Label['messages'][number];
type Pair = [labelled: Labelled, read: ReadMessage];

const isPlaceholder = ({ text }: Message) => Object.values<string>(PLACEHOLDERS).includes(text);
const hasWords = (message: Message) => !isPlaceholder(message);
export const isAttachment = (message: Message) =>
  isPlaceholder(message) && message.text !== PLACEHOLDERS.emoji;

/** Case, accents and punctuation count. Emoji among words and the kind of quote or space do not. */
function comparable<Row extends Message>(message: Row): Row {
  const text = message.text
    .replace(/\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{RI}|\u200d|\ufe0f/gu, '')
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  return { ...message, text: text || PLACEHOLDERS.emoji };
}

const likeness = (a: Message, b: Message) =>
  1 - distance(a.text, b.text) / Math.max(a.text.length, b.text.length);

/** The best matches that keep both lists in order. */
function pairUp(labelled: Labelled[], read: ReadMessage[]): Pair[] {
  const none = { pairs: [] as Pair[], worth: 0 };
  let above: (typeof none)[] = [];
  for (const label of labelled) {
    const row: typeof above = [];
    for (const [index, message] of read.entries()) {
      const options = [above[index] ?? none, row[index - 1] ?? none];
      const { pairs, worth } = above[index - 1] ?? none;
      const alike = likeness(label, message);
      if (alike >= MISREAD)
        options.push({ pairs: [...pairs, [label, message]], worth: worth + alike });
      row.push(options.reduce((a, b) => (b.worth > a.worth ? b : a)));
    }
    above = row;
  }
  return above.at(-1)?.pairs ?? [];
}

/** A message that is partly hidden need not be read, and one reading of it is no error. */
export function scoreReading(label: Label, { messages, name, unreadScript }: Transcript) {
  // Naming the cause is the right answer to a chat that has no Latin letters.
  const isExcused =
    unreadScript && label.isChat && !label.messages.some(({ text }) => /[a-z]/i.test(text));
  const labelled: Labelled[] = isExcused ? [] : fitChat(label.messages).messages.map(comparable);
  const read = messages.map(comparable);
  const pairs = pairUp(labelled, read);
  const right = pairs.filter(pair => !pair[0].cutOff && likeness(...pair) >= RECOVERED);
  const worded = right.filter(([message]) => hasWords(message));
  const expected = labelled.filter(message => !message.cutOff);
  const isPaired = (message?: Message) => pairs.some(pair => pair.some(half => half === message));
  const isCutOff = (message: Message) =>
    [0, -1].some(
      end => read.at(end) === message && labelled.at(end)?.cutOff && !isPaired(labelled.at(end))
    );
  const endsRight = (counts: (message: Message) => boolean) => {
    const [last, lastRead] = [labelled.findLast(counts), read.findLast(counts)];
    if (!last || last.cutOff) return undefined;
    return last.sender === lastRead?.sender && likeness(last, lastRead) >= RECOVERED;
  };
  return {
    rows: read.length,
    expected: expected.filter(hasWords).length,
    recovered: worded.length,
    rightSender: worded.filter(([a, b]) => a.sender === b.sender).length,
    needlessDoubts: worded.filter(([, message]) => message.doubtful).length,
    placeholders: expected.filter(isPlaceholder).length,
    rightPlaceholders: right.filter(([a, b]) => isPlaceholder(a) && a.sender === b.sender).length,
    // Each of these is undefined where the label has nothing to check it by.
    rightLast: endsRight(() => true),
    rightLastWords: endsRight(hasWords),
    rightName: label.name ? name === label.name : undefined,
    wrongName: label.name === undefined || name === label.name ? undefined : name,
    rightOnChatOrNot: Boolean(isExcused) || label.isChat === read.length > 0,
    missed: expected.filter(message => !right.some(pair => pair[0] === message)),
    misread: pairs.filter(pair => !pair[0].cutOff && !right.includes(pair)).map(pair => pair[1]),
    /** Rows that are like nothing that was sent. */
    falseRows: read.filter(message => !isPaired(message) && !isCutOff(message)),
  };
}

export type Score = ReturnType<typeof scoreReading>;
