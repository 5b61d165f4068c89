import { fitChat, type Message } from '@wingline/contracts';
import { distance } from 'fastest-levenshtein';

import type { Label } from './labels';

const LEAST_CHARACTER_MATCH = 0.9;

export interface Score {
  expected: number;
  recovered: number;
  rightSender: number;
  /** Undefined when the image has no text message to end on. */
  rightLast?: boolean;
  rightVerdict: boolean;
  missed: Message[];
  /** Messages that were read but match no label. */
  extra: Message[];
}

/** Case, accents and punctuation count. Emoji and the kind of quote or space do not. */
const comparable = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

function matches(a: Message, b: Message): boolean {
  const [one, other] = [comparable(a.text), comparable(b.text)];
  return 1 - distance(one, other) / Math.max(one.length, other.length) >= LEAST_CHARACTER_MATCH;
}

const hasWords = ({ text }: Message) => /[\p{L}\p{N}]/u.test(text);

type Pair = [labelled: Label['messages'][number], read: Message];

/** The most matches that keep both lists in order. */
function pairUp(labelled: Label['messages'], read: Message[]): Pair[] {
  let above: Pair[][] = [];
  for (const label of labelled) {
    const row: Pair[][] = [];
    for (const [index, message] of read.entries()) {
      const paired: Pair[] = matches(label, message)
        ? [...(above[index - 1] ?? []), [label, message]]
        : [];
      row.push(
        [above[index] ?? [], row[index - 1] ?? [], paired].reduce((a, b) =>
          b.length > a.length ? b : a
        )
      );
    }
    above = row;
  }
  return above.at(-1) ?? [];
}

/** A message that is partly hidden need not be read, and one reading of it is no error. */
export function scoreReading(label: Label, reading: Message[]): Score {
  const labelled = fitChat(label.messages.filter(hasWords)).messages;
  const read = reading.filter(hasWords);
  const pairs = pairUp(labelled, read);
  const whole = pairs.filter(([message]) => !message.cutOff);
  const unpaired = labelled.filter(message => !pairs.some(pair => pair[0] === message));
  const isPartOfCutOff = (index: number) =>
    (index === 0 && unpaired[0] === labelled[0] && labelled[0]?.cutOff) ||
    (index === read.length - 1 && unpaired.at(-1) === labelled.at(-1) && labelled.at(-1)?.cutOff);
  const [last, lastRead] = [labelled.at(-1), read.at(-1)];
  return {
    expected: labelled.filter(message => !message.cutOff).length,
    recovered: whole.length,
    rightSender: whole.filter(([a, b]) => a.sender === b.sender).length,
    rightLast: last && last.sender === lastRead?.sender && matches(last, lastRead),
    rightVerdict: label.isChat === reading.length > 0,
    missed: unpaired.filter(message => !message.cutOff),
    extra: read.filter(
      (message, index) => !pairs.some(pair => pair[1] === message) && !isPartOfCutOff(index)
    ),
  };
}
