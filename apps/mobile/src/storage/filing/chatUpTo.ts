import type { Message } from '@wingline/contracts';

import type { Match } from '../records/match';
import type { SessionInput } from '../records/session';
import { fileMessages } from './fileMessages';
import { openChat } from './openChat';
import { messageOf } from './readings';

const AFTER_EVERY_SESSION = '9999-01-01T00:00:00Z';

/**
 * The chat that an input answers: the match's, merged with the input's own messages and ending on
 * the last of them. With no messages, it is the chat as it stood when the session was filed.
 */
export function chatUpTo(match: Match, input: SessionInput & { id?: string }): Message[] {
  const chat = openChat(match);
  const id = input.id ?? 'unsaved';
  const createdAt = chat.filed.get(id)?.createdAt ?? AFTER_EVERY_SESSION;
  const { last, before } = fileMessages(chat, { ...input, id, createdAt }, () => false);
  return chat.lines(last ? chat.lineAfter(last) : before).map(messageOf);
}
