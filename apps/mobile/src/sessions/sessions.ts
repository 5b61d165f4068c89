import {
  LIMITS,
  takeCharacters,
  toTranscript,
  type GenerationResponse,
  type Message,
  type Tone,
} from '@wingline/contracts';
import { format } from 'date-fns/format';

import type { Session, SessionInput, Suggestion } from '../storage';
import { inputOf } from '../forms/drafts';
import { kindLabel } from './labels';

export function titleFor(input: SessionInput, createdAt: Date): string {
  const source =
    input.kind === 'opener'
      ? input.context
      : input.messages.findLast(message => message.sender === 'them')?.text;
  const title = takeCharacters(source?.replace(/\s+/g, ' ').trim() ?? '', LIMITS.titleChars);
  return title.trimEnd() || `${kindLabel(input)} · ${format(createdAt, 'd MMM')}`;
}

/** A session with no batch yet. */
export function startSession(input: SessionInput, id: string, now: Date): Session {
  const read = input.profileText ?? toTranscript(input.messages);
  return {
    ...inputOf(input),
    id,
    title: titleFor(input, now),
    imageUri: null,
    imageFiles: [],
    transcript: input.inputMode === 'screenshot' ? read : null,
    batches: [],
    suggestions: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Replaces what was read from a screenshot. A title that the user chose stays. */
export function correctMessages(session: Session, messages: Message[]): Session {
  const createdAt = new Date(session.createdAt);
  const corrected = { ...session, messages, transcript: toTranscript(messages) };
  const renamed = session.title !== titleFor(session, createdAt);
  return renamed ? corrected : { ...corrected, title: titleFor(corrected, createdAt) };
}

const isProtected = (line: Suggestion) => line.favourite || line.edited || line.sent;

export const linesOf = (session: Session, batch: number | undefined): Suggestion[] =>
  session.suggestions.filter(line => line.batch === batch);

function oldestDroppableBatch(session: Session): number | undefined {
  return session.batches.find(({ number }) => !linesOf(session, number).some(isProtected))?.number;
}

export function hasRoomForBatch(session: Session): boolean {
  return session.batches.length < LIMITS.batches || oldestDroppableBatch(session) !== undefined;
}

export interface NewBatch extends Pick<GenerationResponse, 'requestId' | 'coach' | 'caution'> {
  tone: Tone;
  lines: Pick<Suggestion, 'id' | 'text'>[];
  createdAt: string;
}

export function addBatch(session: Session, batch: NewBatch): Session {
  const { tone, lines, requestId, coach = null, caution = null, createdAt } = batch;
  const number = (session.batches.at(-1)?.number ?? 0) + 1;
  const isFull = session.batches.length >= LIMITS.batches;
  const dropped = isFull ? oldestDroppableBatch(session) : undefined;
  return {
    ...session,
    tone,
    batches: [
      ...session.batches.filter(kept => kept.number !== dropped),
      { number, tone, coach, caution, createdAt },
    ],
    suggestions: [
      ...session.suggestions.filter(kept => kept.batch !== dropped),
      ...lines.map((line, position) => ({
        ...line,
        ...UNTOUCHED,
        sessionId: session.id,
        batch: number,
        position,
        requestId,
        createdAt,
      })),
    ],
  };
}

export const UNTOUCHED = { favourite: false, edited: false, sent: false };

export type LineChange = Partial<Pick<Suggestion, 'text' | 'requestId' | keyof typeof UNTOUCHED>>;

/** A session has one sent line, so marking another moves the mark. */
export function changeLine(session: Session, id: string, change: LineChange): Session {
  const suggestions = session.suggestions.map(line => {
    if (line.id === id) return { ...line, ...change };
    return change.sent && line.sent ? { ...line, sent: false } : line;
  });
  return { ...session, suggestions };
}
