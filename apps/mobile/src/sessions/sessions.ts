import { LIMITS, takeCharacters, toTranscript } from '@wingline/contracts';
import { format } from 'date-fns/format';

import { inputSchema, type Session, type SessionInput } from '../storage';
import { kindLabel } from './labels';

/** The input alone, out of a draft or a session. */
export const inputOf = (source: SessionInput): SessionInput => inputSchema.parse(source);

/** The text whose start is the title, on one line. */
export function titleSource(input: SessionInput): string {
  const source =
    input.kind === 'opener'
      ? input.context
      : input.messages.findLast(message => message.sender === 'them')?.text;
  return source?.replace(/\s+/g, ' ').trim() ?? '';
}

function titleFor(input: SessionInput, createdAt: Date): string {
  const title = takeCharacters(titleSource(input), LIMITS.titleChars);
  return title.trimEnd() || `${kindLabel(input)} · ${format(createdAt, 'd MMM')}`;
}

const transcriptOf = ({ inputMode, profileText, messages }: SessionInput) =>
  inputMode === 'screenshot' ? (profileText ?? toTranscript(messages)) : null;

/** A session with no batch yet. */
export function startSession(input: SessionInput, id: string, now: Date): Session {
  return {
    ...inputOf(input),
    id,
    title: titleFor(input, now),
    imageUri: null,
    imageFiles: [],
    transcript: transcriptOf(input),
    batches: [],
    suggestions: [],
    sourceHash: '',
    facts: [],
    reported: [],
    dismissedCaution: null,
    pendingText: '',
    copiedLineId: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export const isRenamed = (session: Session) =>
  session.title !== titleFor(session, new Date(session.createdAt));

/** A title that the user chose stays. What was noted of a match does not follow it to another. */
export function withInput(session: Session, change: Partial<SessionInput>): Session {
  const next = { ...session, ...change };
  const title = isRenamed(session) ? session.title : titleFor(next, new Date(session.createdAt));
  const hasMoved = session.matchId !== null && session.matchId !== next.matchId;
  return { ...next, title, transcript: transcriptOf(next), facts: hasMoved ? [] : session.facts };
}

/** Newest first. */
export const sessionsWith = (sessions: readonly Session[], matchId: string): Session[] =>
  sessions.filter(session => session.matchId === matchId);
