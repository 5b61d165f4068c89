import { PLACEHOLDERS, type ReadMessage } from '../vocabulary';
import { EMOJI, isPieceOf, LIKENESS, likenessOf } from './likeness';
import { readWording, wordingIn } from './wording';

/** How a row came to be known, which says how far its words can be trusted. */
export interface RowTraits {
  doubtful?: boolean;
  /** Typed or pasted, so perhaps from memory. */
  typed?: boolean;
  /** Said to have been sent, and not yet seen in the chat. */
  unconfirmed?: boolean;
  /** What it read before the user changed it. */
  formerText?: string;
}

/** A row in its place. A stretch is a list of lines known to follow one another. */
export interface Line<Row extends ReadMessage = ReadMessage> {
  row: Row;
  traits: RowTraits;
  /** It came among rows that were all "them", as plain pasted lines do, so it may be the user's. */
  sideless: boolean;
  stretch: Line<Row>[];
}

// Evidence that two lines are one message is counted in letters that agree.
export const EXACT_LINE = 12;
const MOST_LETTERS = 40;
const REWORDED_SHARE = 0.6;

function isCutFrom(piece: Line, whole: Line): boolean {
  if (piece.traits.typed && whole.traits.typed) return false;
  const { stretch, traits } = piece;
  const least = traits.doubtful ? LIKENESS.swapped : LIKENESS.close;
  const shows = (side: 'start' | 'end', edge?: Line) =>
    (edge === piece || traits.doubtful === true) &&
    isPieceOf(wordingIn(piece.row), wordingIn(whole.row), side, least);
  const foot = stretch.findLast(line => !line.traits.unconfirmed);
  return shows('end', stretch[0]) || shows('start', foot);
}

const formerLikeness = ({ traits }: Line, other: Line) =>
  traits.formerText ? likenessOf(readWording(traits.formerText), wordingIn(other.row)) : 0;

/** The evidence that two lines are one message: 0 if only their place could show it, null if not. */
export function weigh(a: Line, b: Line): number | null {
  const [first, second] = [wordingIn(a.row), wordingIn(b.row)];
  const letters = Math.min(first.weight, second.weight, MOST_LETTERS);
  const doubtful = a.traits.doubtful || b.traits.doubtful;
  const sameSide = a.row.sender === b.row.sender;
  if (!sameSide && !doubtful) {
    if (first.key !== second.key) return null;
    if (a.sideless || b.sideless) return letters;
    return letters >= EXACT_LINE || a.traits.formerText ? 0 : null;
  }
  // The user can send the same line twice.
  if (a.traits.unconfirmed && b.traits.unconfirmed) return first.key === second.key ? 0 : null;

  const likeness = Math.max(likenessOf(first, second), formerLikeness(a, b), formerLikeness(b, a));
  const unconfirmed = a.traits.unconfirmed || b.traits.unconfirmed;
  const oneIsLoose = unconfirmed || !a.traits.typed !== !b.traits.typed;
  if (likeness >= LIKENESS.close) {
    return letters + (sameSide && (oneIsLoose || likeness === LIKENESS.same) ? EXACT_LINE : 0);
  }
  if (isCutFrom(a, b) || isCutFrom(b, a)) return letters;
  if (likeness === LIKENESS.different) return null;
  if (likeness === LIKENESS.swapped && !unconfirmed) return doubtful ? 0 : null;
  return oneIsLoose ? letters * REWORDED_SHARE : 0;
}

/** Whether `text` shows what `other` lacks: the rest of a cut bubble, or the emoji itself. */
export function isFullerText(text: string, other: string): boolean {
  if (text === other) return false;
  const [whole, piece] = [readWording(text), readWording(other)];
  if (isPieceOf(piece, whole, 'start') || isPieceOf(piece, whole, 'end')) {
    return whole.key.includes(piece.key) || likenessOf(piece, whole) < LIKENESS.close;
  }
  const detail = (of: string) => (EMOJI.test(of) ? 2 : Number(of.includes(PLACEHOLDERS.emoji)));
  return detail(text) > detail(other) && likenessOf(whole, piece) === LIKENESS.same;
}

/** Of two readings of one message, the whole one, then the sure one, then the first. */
export function betterReading<Row extends ReadMessage>(first: Row, second: Row): Row {
  const [sure, unsure] = first.doubtful && !second.doubtful ? [second, first] : [first, second];
  if (first.sender === second.sender) return isFullerText(unsure.text, sure.text) ? unsure : sure;
  // Rows start as "them", so "me" is a side that someone chose.
  return !unsure.doubtful && unsure.sender === 'me' ? unsure : sure;
}
