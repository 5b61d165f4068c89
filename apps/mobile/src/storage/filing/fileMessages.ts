import type { Message } from '@wingline/contracts';
import { diffArrays } from 'diff';

import { type Dated, oldestFirst } from '../records/fields';
import type { Basis } from '../records/match';
import type { SessionInput } from '../records/session';
import type { Held, OpenChat, Placed } from './openChat';
import { hashOf, isIdentical, lineOf } from './readings';

type Input = SessionInput & Dated;

export const isSent = ({ reading }: Held) => reading.basis === 'sent';

/** Which of `held` each message repeats exactly, by the message's index. */
function findRepeats(held: readonly Held[], messages: Message[]): Map<number, Held> {
  const repeats = new Map<number, Held>();
  const readings: Message[] = held.map(({ reading }) => reading);
  let [from, to] = [0, 0];
  for (const step of diffArrays(readings, messages, { comparator: isIdentical })) {
    if (step.removed) from += step.count;
    else if (step.added) to += step.count;
    else step.value.forEach(() => repeats.set(to++, held[from++] as Held));
  }
  return repeats;
}

function basisOf({ inputMode, messages }: Input, index: number, isCorrection: boolean): Basis {
  if (messages[index]?.doubtful) return 'doubtful';
  if (inputMode !== 'screenshot') return 'typed';
  if (isCorrection) return 'corrected';
  return index === 0 || index === messages.length - 1 ? 'edge' : 'read';
}

/**
 * Puts a session's messages in the chat, in place of any that it put there before. Returns its last
 * message's line, and the line before which anything else of it belongs.
 */
export function fileMessages(chat: OpenChat, input: Input, wasCopiedFrom: (id: string) => boolean) {
  const { id, messages, roundId, basedOn } = input;
  const own = chat.heldBy(id);
  const attempt = chat.filed.get((roundId && chat.rounds.get(roundId)) ?? '');
  const baseId = own.length > 0 ? id : (attempt?.id ?? basedOn ?? id);
  const base = baseId === id ? own : chat.heldBy(baseId);
  const baseMessages = base.filter(held => !isSent(held));
  const repeats = findRepeats(baseMessages, messages);

  const isRetake = attempt && attempt.id !== basedOn && oldestFirst(attempt, input) < 0;
  // Rows that are typed again are a correction, unless a reply to them was taken.
  const wasOnlyTyped = base.every(({ reading }) => reading.basis === 'typed');
  const takesOver =
    baseId === id || (isRetake && messages.length > 0 && wasOnlyTyped && !wasCopiedFrom(baseId));
  const baseEnd = takesOver ? base.at(-1) : undefined;
  const before = baseEnd
    ? (own.find(isSent)?.line ?? chat.lineAfter(baseEnd.line))
    : chat.firstLaterThan(input);
  const repeated = new Set(repeats.values());
  if (takesOver)
    baseMessages
      .filter(held => !repeated.has(held))
      .reverse()
      .forEach(chat.release);

  const wasRemoved = (message: Message) =>
    chat.removed.size > 0 &&
    [id, baseId, basedOn].some(source => chat.removed.has(source + hashOf(message)));
  const wanted = [...messages.entries()].filter(([at, row]) => repeats.has(at) || !wasRemoved(row));
  if (baseId === id && wanted.length === repeats.size) {
    return { last: [...repeated].at(-1)?.line, before };
  }

  let anchor: { line: Placed; index: number } | undefined;
  const [[firstAt, first] = []] = repeats;
  // One short line that two different inputs share does not show where they meet. And once a form
  // has been answered, an input that does not start with all of the last is the next round.
  const startsWithBase = firstAt === 0 && repeats.size === baseMessages.length;
  const isNextRound = baseId !== basedOn && base.some(isSent) && !startsWithBase;
  const isMostlyRepeated = 2 * repeats.size > Math.min(baseMessages.length, messages.length);
  const isRepeat = !isNextRound && (isMostlyRepeated || first === baseMessages[firstAt ?? 0]);
  if (first && (baseId === id || isRepeat)) {
    anchor = { line: first.line, index: wanted.findIndex(([at]) => at === firstAt) };
  }
  const isCorrection = baseId === id && baseMessages.length > 0;
  const rows = wanted.map(([at, { sender, text }]) =>
    lineOf([{ sender, text, source: id, basis: basisOf(input, at, isCorrection) }])
  );
  return { last: chat.add(rows, { anchor, before }), before };
}
