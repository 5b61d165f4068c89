import type { Caution, Message } from '@wingline/contracts';

import { EXPLICIT, INSULT, THREAT } from './abuse';
import { phrases, plainChat, states } from './phrases';
import { hasSaidNo } from './rejections';
import { looksLikeScam } from './scams';
import { DISOWNED_OR_REPORTED, REPORTED } from './stance';

// Counted in their messages. A request for money, by contrast, never expires.
const CRUDE_WITHIN = 3;

const APOLOGY = phrases(
  'sorry|apologi[sz]e|perdon|lo siento|desolee?|pardon|tut mir leid|desculpa'
);

// A no disowns "nudes", but not an insult that follows it.
const isCrude = (text: string) =>
  states(EXPLICIT, text, DISOWNED_OR_REPORTED) ||
  [INSULT, THREAT].some(pattern => states(pattern, text, REPORTED));

function wasCrude(theirLines: readonly string[]): boolean {
  const latest = theirLines.findLast(text => isCrude(text) || APOLOGY.test(text));
  return latest !== undefined && isCrude(latest);
}

/** The plain cases. The model's verdict can add one that these phrases miss. */
export function findCaution(messages: readonly Message[]): Caution | undefined {
  const chat = plainChat(messages);
  const theirs = chat.filter(({ sender }) => sender === 'them').map(({ text }) => text);
  if (theirs.some(looksLikeScam)) return 'scam';
  if (hasSaidNo(chat)) return 'declined';
  return wasCrude(theirs.slice(-CRUDE_WITHIN)) ? 'crude' : undefined;
}
