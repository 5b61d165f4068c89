import { countChatCharacters, isBlank, messageSchema, type Message } from '@wingline/contracts';
import { z } from 'zod';

import type { Reading } from '../screenshots/reader';

const NOTHING: Reading = { found: 'nothing' };
// People repeat themselves too, and a short "😂" many times, but not for this long.
const LEAST_LOOP = { messages: 6, characters: 120 };
const MOST_REAL_REPEATS = 24;

const sender = z.string().trim().toLowerCase().pipe(messageSchema.shape.sender);
const chatSchema = z.array(messageSchema.extend({ sender }));

function toChat(written: readonly Message[]): Reading {
  const messages = written.filter(({ text }) => !isBlank(text));
  return messages.length ? { found: 'chat', messages } : NOTHING;
}

function isLoop(repeats: readonly Message[], period: number): boolean {
  if (repeats.length < Math.max(period, LEAST_LOOP.messages)) return false;
  return (
    repeats.length > MOST_REAL_REPEATS || countChatCharacters(repeats) >= LEAST_LOOP.characters
  );
}

/** What a finished key of a model's answer says the screenshots hold, if it says. */
export function toReading(key: string, value: unknown): Reading | undefined {
  if (key === 'shows') return String(value).toLowerCase() === 'other' ? NOTHING : undefined;
  if (key === 'profile' && typeof value === 'string') {
    const text = value.trim();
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
    if (isLoop(chat.slice(lastNew + 1), period)) return toChat(chat.slice(0, lastNew + 1));
  }
  return undefined;
}
