import { isBlank, type Message } from '@wingline/contracts';

import { overlongChatProblem } from '../sessions';
import type { Draft } from '../storage';

interface Available {
  screenshots: number;
  /** Messages in the match's stored chat. */
  remembered: number;
}

/** Why this reply can't be sent yet, or null. */
export function replyProblem(draft: Draft, { screenshots, remembered }: Available): string | null {
  const checksOwn = Boolean(draft.ownMessage?.trim());
  if (draft.inputMode === 'screenshot')
    return screenshots || checksOwn ? null : 'Add a screenshot of the chat';
  if (draft.pendingText.trim()) return 'Add the pasted text to the chat, or clear it';
  if (draft.mySpeaker === null && draft.messages.some(row => row.speaker))
    return 'Say which one is you';
  const isEmpty = !remembered && !checksOwn && draft.messages.every(row => isBlank(row.text));
  return isEmpty ? 'Add at least one message' : overlongChatProblem(draft.messages);
}

export function endsWithMe(rows: readonly Message[]): boolean {
  return rows.findLast(row => row.text.trim())?.sender === 'me';
}
