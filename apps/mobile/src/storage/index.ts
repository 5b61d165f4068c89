export { ExportTooLargeError, holdsScreenshots } from './exportFile';
export { RECENT_SESSIONS } from './launchHint';
export { openStore } from './openStore';
export { inputSchema } from './records';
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
