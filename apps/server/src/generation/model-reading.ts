import { fitChat, LIMITS, messageSchema, takeCharacters, type Message } from '@wingline/contracts';
import { z } from 'zod';

import type { Reading } from '../screenshots/reader';

const NOTHING: Reading = { found: 'nothing' };
// People repeat themselves too, but not for this many messages in a row.
const LEAST_LOOP = 6;

const chatSchema = z.array(messageSchema);

function toChat(written: readonly Message[]): Reading {
  const { messages } = fitChat(written);
  return messages.length ? { found: 'chat', messages } : NOTHING;
}

/** What a finished key of a model's answer says the screenshots hold, if it says. */
export function toReading(key: string, value: unknown): Reading | undefined {
  if (key === 'shows') return value === 'other' ? NOTHING : undefined;
  if (key === 'profile' && typeof value === 'string') {
    const text = takeCharacters(value.trim(), LIMITS.profileTextChars);
    return text ? { found: 'profile', text } : NOTHING;
  }
  const chat = key === 'messages' ? chatSchema.safeParse(value).data : undefined;
  return chat && toChat(chat);
}

/**
 * Small models can reach the last bubble and start over, until they run out of tokens. If the
 * messages so far end in such a loop, this is the chat up to where it first comes round.
 */
export function readingBeforeLoop(soFar: unknown): Reading | undefined {
  const chat = chatSchema.safeParse(soFar).data ?? [];
  for (let period = 1; period <= chat.length / 2; period += 1) {
    const lastNew = chat.findLastIndex(({ text }, at) => text !== chat[at - period]?.text);
    const repeated = chat.length - 1 - lastNew;
    if (repeated >= Math.max(period, LEAST_LOOP)) return toChat(chat.slice(0, lastNew + 1));
  }
  return undefined;
}
