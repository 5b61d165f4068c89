import { showsMinor, STATED_AGE_REASON, type Message } from '@wingline/contracts';

import type { Answer } from '../answer/answer';
import type { Brief } from '../brief';
import { isThreat } from './threats';

/**
 * Code's own verdict on the request and on all that was read, even what the caps leave out. `seen`
 * is the answer of a model that is looking at the screenshots.
 */
export function backstop({ request, reading }: Brief, seen: Answer = {}): Answer {
  const { aboutMe, intent, draft, currentBio, currentAnswer, context, rewrite, likeThis } = request;
  const messages = request.messages ?? [];
  const chats = [
    messages,
    reading?.found === 'chat' ? reading.messages : (seen.messagesSoFar ?? []),
    // Each would be the next message, so it is read as an answer to the last.
    ...[intent, draft, rewrite?.text, likeThis].map((text): Message[] =>
      text ? [...messages, { sender: 'me', text }] : []
    ),
  ];
  const profileText = reading?.found === 'profile' ? reading.text : request.profileText;
  const entries = [request.entries, request.interview, seen.entries].flatMap(list => list ?? []);
  const ownWords = [aboutMe, currentBio, currentAnswer, ...entries.map(({ text }) => text)];

  if (
    showsMinor({ profileText, ownWords, notes: [context, request.notes] }) ||
    showsMinor({ profileText: seen.ages }) ||
    chats.some(chat => showsMinor({ messages: chat }))
  ) {
    return { verdict: 'minor', reason: STATED_AGE_REASON };
  }
  if ([...new Set(chats.flat())].some(({ sender, text }) => sender === 'me' && isThreat(text))) {
    return { verdict: 'refuse', reason: 'A message of yours reads as a threat.' };
  }
  return {};
}
