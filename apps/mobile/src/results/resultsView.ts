import { LIMITS, takeCharacters, type ReadMessage } from '@wingline/contracts';

import {
  choicesOf,
  describeBatch,
  linesOf,
  UNTOUCHED,
  wasReported,
  type BatchDetails,
  type Card,
  type Choices,
} from '../sessions';
import type { Session, SessionInput } from '../storage';
import type { ResultsState } from './resultsState';

export interface ResultsView {
  /** Null is a place whose card is still being written. */
  cards: (Card | null)[];
  /** Undefined until the first card. */
  batch: BatchDetails | undefined;
  /** Undefined while a new set arrives. */
  number: number | undefined;
  /** What the next request will ask for, unless the user changes it. */
  choices: Choices;
  messages: readonly ReadMessage[];
  theirName: string | null;
}

/** The question alone, without a first sentence that may name the match. */
export const bareQuestion = (question: string) =>
  question.split(/(?<=[.!。])\s+/).at(-1) ?? question;

export function withAnswerAsIntent(
  choices: Choices,
  question: string | null,
  answer: string
): Choices {
  if (!question || !answer.trim()) return choices;
  const intent = [`${bareQuestion(question)} ${answer.trim()}`, choices.intent]
    .filter(Boolean)
    .join('. ');
  return { ...choices, intent: takeCharacters(intent, LIMITS.intentChars) };
}

export function viewOf(
  state: ResultsState,
  input: SessionInput,
  session: Session | undefined
): ResultsView {
  const { call, marks, corrections } = state;
  const arrived = call.status === 'running' ? call.arrived : undefined;
  const ask = call.status === 'idle' ? undefined : call.ask;
  const about = {
    messages: corrections?.now.messages ?? arrived?.messages ?? (session ?? input).messages,
    theirName: arrived?.match?.name ?? (session ?? input).theirName,
  };

  if (ask && arrived && !ask.replaces) {
    const texts = arrived.suggestions.filter(text => !wasReported(session, text));
    const cards = Array.from({ length: LIMITS.suggestions }, (_, position) => {
      const text = texts[position];
      return text
        ? { id: text, position, text, meaning: null, ...UNTOUCHED, ...marks[text] }
        : null;
    });
    const batch = texts[0]
      ? { ...describeBatch(ask.choices, arrived), answer: state.answer ?? '' }
      : undefined;
    return { ...about, cards, batch, number: undefined, choices: ask.choices };
  }

  const saved =
    session?.batches.find(({ number }) => number === state.shownBatch) ?? session?.batches.at(-1);
  if (!session || !saved) {
    const choices = {
      tone: input.tone,
      goal: input.goal,
      intent: null,
      ownMessage: input.ownMessage,
    };
    return { ...about, cards: [], batch: undefined, number: undefined, choices };
  }

  const batch = state.answer === null ? saved : { ...saved, answer: state.answer };
  const cards: ResultsView['cards'] = linesOf(session, saved.number);
  if (arrived && ask?.replaces?.batch === saved.number)
    cards.splice(ask.replaces.position, 0, null);
  const standing = withAnswerAsIntent(choicesOf(saved), batch.question, batch.answer);
  // A tone or goal that failed to arrive is still what the user wants.
  const choices = ask ? { ...standing, tone: ask.choices.tone, goal: ask.choices.goal } : standing;
  return { ...about, cards, batch, number: saved.number, choices };
}
