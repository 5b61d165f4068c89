import { countChatCharacters, countOverlap, type Message } from '@wingline/contracts';

import type { Session, SessionInput } from '../storage';

type Round = Pick<SessionInput, 'messages' | 'continuesChat'> &
  Partial<Pick<Session, 'suggestions'>>;

// People do say "haha" twice. They don't repeat this much, word for word.
const DISTINCTIVE_CHARS = 25;

/** Whether lines that match earlier ones were supplied twice, rather than said twice. */
const wereSuppliedTwice = (round: Round, lines: Message[]) =>
  !round.continuesChat || countChatCharacters(lines) >= DISTINCTIVE_CHARS;

function extend(thread: Message[], endsWithSentLine: boolean, round: Round): Message[] {
  const { messages } = round;
  const overlap = countOverlap(thread, messages);
  if (overlap > 0 || !endsWithSentLine) return [...thread, ...messages.slice(overlap)];

  // The marked line may have been reworded before it was sent, or be missing from these messages.
  const beforeSent = thread.slice(0, -1);
  const repeated = countOverlap(beforeSent, messages);
  const rest = messages.slice(repeated);
  if (repeated > 0 && rest[0]?.sender === 'me') return [...beforeSent, ...rest];
  return [...thread, ...(wereSuppliedTwice(round, messages.slice(0, repeated)) ? rest : messages)];
}

/** The chat that some rounds, oldest first, add up to: their messages and the lines sent. */
export function threadOf(rounds: readonly Round[]): Message[] {
  const inputsSeen = new Set<string>();
  let thread: Message[] = [];
  let lastSent: Message | null = null;

  for (const round of rounds) {
    const input = JSON.stringify(round.messages);
    if (!inputsSeen.has(input) || !wereSuppliedTwice(round, round.messages)) {
      thread = extend(thread, thread.at(-1) === lastSent, round);
    }
    inputsSeen.add(input);

    const sent = round.suggestions?.find(line => line.sent);
    if (sent) {
      lastSent = { sender: 'me', text: sent.text };
      thread.push(lastSent);
    }
  }
  return thread;
}

/** A match's sessions, oldest first. */
export function roundsWith(sessions: readonly Session[], matchId: string | null): Session[] {
  return matchId ? sessions.filter(session => session.matchId === matchId).reverse() : [];
}

/** The chat that an input answers: its own messages, after the rounds that it continues. */
export function chatFor(sessions: readonly Session[], input: SessionInput | Session): Message[] {
  if (!input.continuesChat) return input.messages;
  const { messages, continuesChat } = input;
  const rounds = roundsWith(sessions, input.matchId);
  // A round asked again is answered from where it first stood, not from what came after it.
  const firstAsked = rounds.findIndex(
    round =>
      ('id' in input && round.id === input.id) ||
      (wereSuppliedTwice(input, messages) &&
        JSON.stringify(round.messages) === JSON.stringify(messages))
  );
  const earlier = firstAsked < 0 ? rounds : rounds.slice(0, firstAsked);
  return threadOf([...earlier, { messages, continuesChat }]);
}
