import { reportKey, type Session, type Suggestion } from '../storage';

export const UNTOUCHED = { favourite: false, edited: false, sent: false, copied: false };

/** A suggestion as it is shown, whether or not it has been saved yet. */
export type Card = Pick<
  Suggestion,
  'id' | 'position' | 'text' | 'meaning' | keyof typeof UNTOUCHED
>;

export type LineChange = Partial<Pick<Suggestion, 'text' | 'meaning' | keyof typeof UNTOUCHED>>;

/** A meaning describes the words as they were written, so an edit drops it. */
export const rewordedTo = (text: string): LineChange => ({ text, edited: true, meaning: null });

/** A session has one sent line, so marking another moves the mark. */
export function changeLine(session: Session, id: string, change: LineChange): Session {
  const suggestions = session.suggestions.map(line => {
    if (line.id === id) return { ...line, ...change };
    return change.sent && line.sent ? { ...line, sent: false } : line;
  });
  const copiedLineId = change.copied ? id : session.copiedLineId;
  const isAnswered = change.sent || suggestions.some(line => line.sent && line.id === copiedLineId);
  return { ...session, suggestions, copiedLineId: isAnswered ? null : copiedLineId };
}

export const wasReported = (session: Session | undefined, text: string): boolean =>
  !!session?.reported.length && session.reported.includes(reportKey(text));

/** Removes every copy of the line, keeping only what it takes to know it again. */
export function removeReported(session: Session, text: string): Session {
  const marked = { ...session, reported: [...session.reported, reportKey(text)] };
  const suggestions = session.suggestions.filter(line => !wasReported(marked, line.text));
  const copiedLineId = suggestions.find(line => line.id === session.copiedLineId)?.id ?? null;
  return { ...marked, suggestions, copiedLineId };
}
