import {
  LIMITS,
  type GenerationResponse,
  type Goal,
  type Lead,
  type Tone,
} from '@wingline/contracts';

import type { Batch, Session, Suggestion } from '../storage';
import { changeLine } from './lines';

/** What the user asked of a batch. */
export interface Choices {
  tone: Tone;
  goal: Goal | null;
  intent: string | null;
  /** A message of the user's own, to be checked. */
  ownMessage: string | null;
}

export type BatchDetails = Omit<Batch, 'number' | 'createdAt'>;

export const choicesOf = ({ tone, goal, intent, check }: BatchDetails): Choices => ({
  tone,
  goal,
  intent,
  ownMessage: check?.message ?? null,
});

export function describeBatch(
  { tone, goal, intent, ownMessage }: Choices,
  { caution, reason, question, check, translation, coach }: Lead & Pick<GenerationResponse, 'coach'>
): BatchDetails {
  return {
    tone,
    goal,
    intent,
    coach: coach ?? null,
    caution: caution ?? null,
    reason: reason ?? null,
    question: question ?? null,
    answer: '',
    check: check && ownMessage ? { ...check, message: ownMessage } : null,
    translation: translation
      ? { language: translation.language, lastMessage: translation.lastMessage }
      : null,
  };
}

export const linesOf = (session: Session, batch: number | undefined): Suggestion[] =>
  session.suggestions.filter(line => line.batch === batch).sort((a, b) => a.position - b.position);

const isProtected = (line: Suggestion) => line.favourite || line.edited || line.sent || line.copied;

function oldestDroppableBatch(session: Session): number | undefined {
  return session.batches.find(({ number }) => !linesOf(session, number).some(isProtected))?.number;
}

export function hasRoomForBatch(session: Session): boolean {
  return session.batches.length < LIMITS.batches || oldestDroppableBatch(session) !== undefined;
}

export type NewLine = Omit<Suggestion, 'sessionId' | 'batch'>;

export function addLines(session: Session, batch: number, lines: readonly NewLine[]): Session {
  const added = lines.map(line => ({ ...line, sessionId: session.id, batch }));
  // A line can be copied or sent while its set is still arriving.
  return added.reduce((marked, { id, copied, sent }) => changeLine(marked, id, { copied, sent }), {
    ...session,
    suggestions: [...session.suggestions, ...added],
  });
}

export function addBatch(
  session: Session,
  batch: Omit<Batch, 'number'>,
  lines: readonly NewLine[]
): Session {
  const number = (session.batches.at(-1)?.number ?? 0) + 1;
  const isFull = session.batches.length >= LIMITS.batches;
  const dropped = isFull ? oldestDroppableBatch(session) : undefined;
  const batches = [
    ...session.batches.filter(kept => kept.number !== dropped),
    { ...batch, number },
  ];
  const suggestions = session.suggestions.filter(kept => kept.batch !== dropped);
  const { tone, goal } = batch;
  return addLines({ ...session, tone, goal, batches, suggestions }, number, lines);
}

export const ANSWER_CHARS = 100;

export function withAnswer(session: Session, number: number, answer: string): Session {
  const batches = session.batches.map(batch =>
    batch.number === number ? { ...batch, answer } : batch
  );
  return { ...session, batches };
}
