import type { Line } from './lines';

export interface PastedMessage {
  /** Null where the paste does not say who wrote it. */
  speaker: string | null;
  text: string;
}

/** The start of a message. */
export interface Heading {
  kind: 'heading';
  speaker: string;
  /** The part of the message that shares the heading's line. */
  text: string;
  /** Nobody would type this by chance, so one is enough to recognise the format. */
  certain: boolean;
  /** How many lines it takes, where that is more than one. */
  span?: number;
}

/** Lines that the app wrote. After an `aside` the same person carries on; after a `notice`, not. */
interface AppLines {
  kind: 'notice' | 'aside';
  span?: number;
}

export type Cue = Heading | AppLines;

export const NOTICE: Cue = { kind: 'notice' };
export const ASIDE: Cue = { kind: 'aside' };

/** A message that may still hold the app's own words. */
export interface Draft {
  speaker: string;
  /** The heading's own text, which may be empty, and then each later line. */
  lines: string[];
  first: Line;
  last: Line;
}

/** One way in which an app lays a chat out as text. */
export interface Format {
  /** Null for a line that belongs to the message before it. */
  cueAt(text: string, index: number, lines: readonly Line[]): Cue | null;
  /** What the person wrote, or nothing if the app wrote it all. */
  typedText(draft: Draft): string;
}

/** Some formats must first learn, from a sample of the paste, who speaks or how dates look. */
export type FormatFor = (sample: readonly Line[]) => Format;
