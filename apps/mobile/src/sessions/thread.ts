import { countOverlap, toTranscript, type Message } from '@wingline/contracts';

import type { Session, SessionInput } from '../storage';

/** One exchange of a chat, however many sessions it took to find the right words. */
interface Round {
  input: SessionInput;
  sessions: Session[];
}

const sentIn = ({ sessions }: Round): Message[] =>
  sessions
    .flatMap(session => session.suggestions.filter(line => line.sent))
    .map(({ text }) => ({ sender: 'me', text }));

/** The same form sent again: unchanged, or retyped before any line from it was sent. */
function isRetake(round: Round, { roundId, messages }: SessionInput): boolean {
  if (roundId === null || roundId !== round.input.roundId) return false;
  const abandoned = round.input.inputMode === 'text' && sentIn(round).length === 0;
  return abandoned || toTranscript(messages) === toTranscript(round.input.messages);
}

function toRounds(sessions: readonly Session[]): Round[] {
  const rounds: Round[] = [];
  for (const session of sessions) {
    const retaken = rounds.findLast(round => isRetake(round, session));
    const round = retaken ?? { input: session, sessions: [] };
    if (!retaken) rounds.push(round);
    round.input = session;
    round.sessions.push(session);
  }
  return rounds;
}

/** Adds an input to a chat whose last lines, `sent`, were only marked as sent. */
function extend(chat: Message[], sent: Message[], input: SessionInput): Message[] {
  const { messages } = input;
  const whole = [...chat, ...sent];
  const overlap = countOverlap(whole, messages);
  if (overlap > 0 || sent.length === 0) return [...whole, ...messages.slice(overlap)];

  const repeated = countOverlap(chat, messages);
  const rest = messages.slice(repeated);
  const wasReworded = repeated > 0 && rest[0]?.sender === 'me';
  if (wasReworded) return [...chat, ...rest];
  // People do answer "haha" twice running.
  const saidAgain = repeated === 1 && input.continuesChat && input.inputMode === 'text';
  return [...whole, ...(saidAgain ? messages : rest)];
}

function joinRounds(rounds: readonly Round[]): Message[] {
  let chat: Message[] = [];
  let sent: Message[] = [];
  for (const round of rounds) {
    chat = extend(chat, sent, round.input);
    sent = sentIn(round);
  }
  return [...chat, ...sent];
}

/** A match's sessions, oldest first. */
export function sessionsWith(sessions: readonly Session[], matchId: string | null): Session[] {
  return matchId ? sessions.filter(session => session.matchId === matchId).reverse() : [];
}

/** The chat that some sessions, oldest first, add up to: their messages and the lines sent. */
export const threadOf = (sessions: readonly Session[]): Message[] => joinRounds(toRounds(sessions));

/** The chat that an input answers. A round asked again never sees what came after it. */
export function chatFor(history: readonly Session[], input: SessionInput & { id?: string }) {
  if (!input.continuesChat) return input.messages;
  const rounds = toRounds(sessionsWith(history, input.matchId));
  const place = rounds.findLastIndex(round =>
    input.id ? round.sessions.some(({ id }) => id === input.id) : isRetake(round, input)
  );
  return joinRounds([...(place < 0 ? rounds : rounds.slice(0, place)), { input, sessions: [] }]);
}
