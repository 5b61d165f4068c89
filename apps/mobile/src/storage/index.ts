export { ExportTooLargeError } from './exportFile';
export { openStore } from './openStore';
export type {
  Batch,
  Draft,
  Match,
  Screenshot,
  Session,
  SessionInput,
  Settings,
  Suggestion,
} from './records';
export type { ImportResult, Store, StoredState } from './store';
export type { StoreOptions } from './storeParts';
