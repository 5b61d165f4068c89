import type { Line } from './lines';
import type { Stamp } from './stamps';

/** Where a message came from, which decides what an app may have added to it. */
export type Source = 'log' | 'table' | 'window' | 'labels' | 'plain';

/** The start of a message. */
export interface Heading {
  source: Source;
  /** Null where the person above carries on. */
  speaker: string | null;
  /** The part of the message that shares the heading's line. */
  text: string;
  stamp?: Stamp;
  /** The heading's shape, less the name. */
  mark?: string;
  /** How many lines it takes, where that is more than one. */
  span?: number;
}

/** The app wrote an `aside` or a `notice`. After an aside, the same person carries on. */
export type Cue = Heading | 'aside' | 'notice';

/** How one paste is laid out. */
export interface Layout {
  /** Null for a line that belongs to the message above it. */
  cueOf(line: Line): Cue | null;
  /** The name at the top of the screen or file. */
  title: string | null;
  namesAreGuessed: boolean;
}
