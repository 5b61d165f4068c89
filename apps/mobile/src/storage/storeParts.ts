import type { ImageFolder, KeyValueStore } from '../native';
import type { KeptImages } from './keptImages';
import type { LaunchHint } from './launchHint';
import type { Mirror } from './mirror';
import type { RecordReader } from './recordReader';
import type { RecordWriter } from './recordWriter';

export interface StoreOptions {
  keyValue: KeyValueStore;
  imageFolder: ImageFolder;
  now: () => Date;
  /** A new UUID. */
  newId: () => string;
}

/** What the store's operations are built from. */
export interface StoreParts extends StoreOptions {
  mirror: Mirror;
  hint: LaunchHint;
  reader: RecordReader;
  writer: RecordWriter;
  images: KeptImages;
  /** Runs `task` once every task before it has ended. */
  inTurn: <Result>(task: () => Promise<Result>) => Promise<Result>;
}
