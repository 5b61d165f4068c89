import {
  countChatCharacters,
  LIMITS,
  splitLongText,
  type Message,
  type ReadMessage,
} from '@wingline/contracts';

import { countOf } from './labels';

export const EMPTY_ROW: Message = { sender: 'them', text: '' };

export const flipSender = <Row extends Message>(row: Row): Row => ({
  ...row,
  sender: row.sender === 'me' ? 'them' : 'me',
});

/** Rows as they are kept: none empty, none over the limit. */
export function toMessages(rows: readonly ReadMessage[]): ReadMessage[] {
  return rows.flatMap(({ sender, text: whole, doubtful }) =>
    splitLongText(whole).map(text => ({ sender, text, ...(doubtful && { doubtful }) }))
  );
}

/** Why these rows are too long to send, or null. */
export function overlongChatProblem(rows: readonly Message[]): string | null {
  // Counting characters is slow, and text has no more of them than its length.
  if (rows.reduce((total, row) => total + row.text.length, 0) <= LIMITS.chatChars) return null;
  const excess = countChatCharacters(toMessages(rows)) - LIMITS.chatChars;
  return excess > 0
    ? `The chat is ${countOf(excess, 'character')} over the limit. Remove older messages.`
    : null;
}
