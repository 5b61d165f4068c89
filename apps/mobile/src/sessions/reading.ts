import { fitsIn, LIMITS, type GenerationResponse } from '@wingline/contracts';

import type { SessionInput } from '../storage';
import { overlongChatProblem, toMessages } from './rows';

/** What a screenshot held. */
export type WhatWasRead = Pick<SessionInput, 'messages' | 'profileText'>;

/** Whether its screenshots have yet to give their words. A cut answer can leave it so. */
export const isUnread = ({ inputMode, messages, profileText }: SessionInput) =>
  inputMode === 'screenshot' && messages.length === 0 && profileText === null;

export function readingIn({
  messages = [],
  profileText,
  match,
}: Pick<GenerationResponse, 'messages' | 'profileText' | 'match'>) {
  return { messages, profileText: profileText ?? null, theirName: match?.name ?? null };
}

/** Why what the user has made of the reading can't be sent, or null. */
export function readingProblem({ messages, profileText }: WhatWasRead): string | null {
  if (profileText !== null)
    return fitsIn(profileText, LIMITS.profileTextChars) ? null : 'Shorten their profile';
  return messages.some(row => row.text.trim())
    ? overlongChatProblem(messages)
    : 'Add at least one message';
}

export const tidyReading = (read: WhatWasRead): WhatWasRead => ({
  ...read,
  messages: toMessages(read.messages),
});
