import { LIMITS, takeCharacters } from '@wingline/contracts';

import type { Arrived } from '../calls';
import { matchIdsIn, recognise } from '../matches';
import {
  choicesOf,
  describeBatch,
  isUnread,
  linesOf,
  readingIn,
  UNTOUCHED,
  wasReported,
  type BatchDetails,
  type Card,
  type Choices,
} from '../sessions';
import type { Match, Session } from '../storage';
import type { Ask, ResultsState } from './resultsState';

interface ShownSet {
  /** Null is a place whose card is still being written. */
  cards: (Card | null)[];
  /** Undefined until the first card. */
  batch: BatchDetails | undefined;
  /** Undefined while a new set arrives. */
  number: number | undefined;
  /** What the next request will ask for, unless the user changes it. */
  choices: Choices;
}

export interface ResultsView extends ShownSet {
  /** With as much as has been read of its screenshots. */
  session: Session;
}

/** The question alone, without a first sentence that may name the match. */
export const bareQuestion = (question: string) =>
  question.split(/(?<=[.!。])\s+/).at(-1) ?? question;

function withAnswerAsIntent(choices: Choices, { question, answer }: BatchDetails): Choices {
  if (!question || !answer.trim()) return choices;
  const intent = [`${bareQuestion(question)} ${answer.trim()}`, choices.intent]
    .filter(Boolean)
    .join('. ');
  return { ...choices, intent: takeCharacters(intent, LIMITS.intentChars) };
}

/** Whether a screenshot, as far as it is read, could be of the wrong person or of someone under 18. */
function isInDoubt(seen: Session, matches: readonly Match[]): boolean {
  const marked = matches.filter(({ underage }) => underage);
  if (isUnread(seen)) return marked.length > 0;
  const chosen = matches.filter(({ id }) => id === seen.matchId);
  return recognise(seen, chosen).is === 'unsure' || matchIdsIn(recognise(seen, marked)).length > 0;
}

function arrivingSet(
  { marks, answer }: ResultsState,
  { choices }: Ask,
  arrived: Arrived
): ShownSet {
  const cards = Array.from({ length: LIMITS.suggestions }, (_, position) => {
    const text = arrived.suggestions[position];
    return text ? { id: text, position, text, meaning: null, ...UNTOUCHED, ...marks[text] } : null;
  });
  const batch = cards[0] ? { ...describeBatch(choices, arrived), answer } : undefined;
  return { cards, batch, number: undefined, choices };
}

function keptSet({ call, shownBatch, refused }: ResultsState, session: Session): ShownSet {
  // A tone or goal that failed to arrive is still wanted, until the user turns to another set.
  const failed = call.status === 'failed' && !call.ask.replaces && shownBatch === null;
  const wanted = failed && { tone: call.ask.choices.tone, goal: call.ask.choices.goal };
  const batch =
    session.batches.find(({ number }) => number === shownBatch) ?? session.batches.at(-1);
  if (!batch || refused) {
    const { tone, goal } = wanted || session;
    return {
      cards: [],
      batch: undefined,
      number: undefined,
      choices: { tone, goal, intent: null, ownMessage: null },
    };
  }

  const cards: ShownSet['cards'] = linesOf(session, batch.number);
  const place = call.status === 'running' ? call.ask.replaces : undefined;
  if (place?.batch === batch.number && !cards.some(card => card?.position === place.position)) {
    cards.splice(place.position, 0, null);
  }
  const choices = { ...withAnswerAsIntent(choicesOf(batch), batch), ...wanted };
  return { cards, batch, number: batch.number, choices };
}

/** What Results draws. */
export function viewOf(
  state: ResultsState,
  session: Session,
  matches: readonly Match[]
): ResultsView {
  const { call, shownBatch } = state;
  if (call.status !== 'running' || call.ask.replaces || shownBatch !== null) {
    return { ...keptSet(state, session), session };
  }

  const seen = isUnread(session) ? { ...session, ...readingIn(call.arrived) } : session;
  const isHeld = isUnread(session) && isInDoubt(seen, matches);
  const suggestions = call.arrived.suggestions.filter(text => !isHeld && !wasReported(seen, text));
  return { ...arrivingSet(state, call.ask, { ...call.arrived, suggestions }), session: seen };
}
