import type { KeptImages } from '../disk/keptImages';
import type { LaunchHint } from '../disk/launchHint';
import type { Mirror } from '../disk/mirror';
import type { RecordReader } from '../disk/recordReader';
import type { RecordWriter } from '../disk/recordWriter';
import type { Pace } from '../pace';
import type { StoreOptions } from '../store';

/** What the store's operations are built from. */
export interface StoreParts extends StoreOptions {
  mirror: Mirror;
  hint: LaunchHint;
  reader: RecordReader;
  writer: RecordWriter;
  images: KeptImages;
  pace: Pace;
  /** The IDs of matches known to agree with their sessions. */
  reconciled: Set<string>;
  /** Matches removed since launch: the ID of the one that each was merged into, or null if deleted. */
  successors: Map<string, string | null>;
  /** Runs `task` once every task before it has ended. */
  inTurn: <Result>(task: () => Promise<Result>) => Promise<Result>;
}
