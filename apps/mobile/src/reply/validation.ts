import { countChatCharacters, LIMITS, type Message } from '@wingline/contracts';

import { countOf } from '../sessions';
import { toMessages } from '../forms';
import type { Draft } from '../storage';

/** Why these rows can't be sent, or null. `earlier` is the chat that they continue. */
export function rowsProblem(rows: readonly Message[], earlier: readonly Message[] = []) {
  const messages = toMessages(rows);
  if (messages.length + earlier.length === 0) return 'Add at least one message';
  const excess = countChatCharacters(messages) - LIMITS.chatChars;
  return excess > 0
    ? `The chat is ${countOf(excess, 'character')} over the limit. Remove older messages.`
    : null;
}

export function replyProblem(draft: Draft, screenshots: number, earlier: readonly Message[]) {
  if (draft.inputMode === 'screenshot') return screenshots ? null : 'Add a screenshot of the chat';
  if (draft.pendingText.trim()) return 'Add the pasted text to the chat, or clear it';
  return rowsProblem(draft.messages, earlier);
}

export function endsWithMe(rows: readonly Message[]): boolean {
  return rows.findLast(row => row.text.trim())?.sender === 'me';
}
