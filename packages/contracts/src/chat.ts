import { findMinorAge } from './ages';
import { LIMITS } from './limits';
import { countCharacters, fitsIn, isBlank, takeCharacters } from './text';
import type { Message, Sender } from './vocabulary';

export function countChatCharacters(messages: readonly { text: string }[]): number {
  return messages.reduce((total, message) => total + countCharacters(message.text), 0);
}

export function chatFits(messages: readonly { text: string }[]): boolean {
  const lineBreaks = Math.max(0, messages.length - 1);
  return fitsIn(messages.map(({ text }) => text).join('\n'), LIMITS.chatChars + lineBreaks);
}

/** Splits a long message into rows within the limit, between words where there are any. */
export function splitLongText(text: string): string[] {
  const rows: string[] = [];
  let rest = text.trim();
  while (rest) {
    const head = takeCharacters(rest, LIMITS.messageChars) || rest.slice(0, LIMITS.messageChars);
    const lastSpace = Math.max(head.lastIndexOf(' '), head.lastIndexOf('\n'));
    const cutsAWord = head.length < rest.length && lastSpace > head.length / 2;
    const end = cutsAWord ? lastSpace : head.length;
    rows.push(rest.slice(0, end).trimEnd());
    rest = rest.slice(end).trimStart();
  }
  return rows.filter(row => !isBlank(row));
}

interface FittedChat<Row> {
  messages: Row[];
  /** Older messages that were left out, wholly or in part. */
  leftOut: number;
}

function keepNewest<Row extends Message>(chat: readonly Row[], room: number): FittedChat<Row> {
  const newestFirst: Row[] = [];
  let leftOut = chat.length;
  for (const message of [...chat].reverse()) {
    for (const text of splitLongText(message.text).reverse()) {
      room -= countCharacters(text);
      if (room < 0) return { messages: newestFirst.reverse(), leftOut };
      newestFirst.push({ ...message, text });
    }
    leftOut -= 1;
  }
  return { messages: newestFirst.reverse(), leftOut };
}

/**
 * Brings a chat within the caps: long messages become several rows and the newest are kept. So is
 * a stated age under 18, however far back, since cutting it would get the chat answered.
 */
export function fitChat<Row extends Message>(chat: readonly Row[]): FittedChat<Row> {
  const newest = keepNewest(chat, LIMITS.chatChars);
  const isCut = newest.leftOut > 0 && findMinorAge(newest.messages).length === 0;
  const age = isCut
    ? findMinorAge(chat).flatMap(row => keepNewest([row], LIMITS.chatChars / 2).messages)
    : [];
  if (age.length === 0) return newest;
  const rest = keepNewest(chat, LIMITS.chatChars - countChatCharacters(age));
  return { messages: [...age, ...rest.messages], leftOut: Math.max(0, rest.leftOut - age.length) };
}

export const senderLabel = (sender: Sender) => (sender === 'me' ? 'Me' : 'Them');

/** One message per line, for display. */
export function toTranscript(messages: readonly Message[]): string {
  return messages
    .map(({ sender, text }) => `${senderLabel(sender)}: ${text.replace(/\s+/g, ' ')}`)
    .join('\n');
}
