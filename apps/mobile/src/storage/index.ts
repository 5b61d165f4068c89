export { RECENT_SESSIONS } from './disk/launchHint';
export { chatUpTo } from './filing/chatUpTo';
export { editChat, withEdit } from './filing/chatEdits';
export { editFacts, factsOf } from './filing/facts';
export { openStore } from './openStore';
export { blankProfile } from './records/coaching';
export type { Practice, Profile } from './records/coaching';
export { BY_USER, withoutNotes } from './records/match';
export type { Match, PlannedDate } from './records/match';
export { inputSchema, reportKey, wordingOf } from './records/session';
export type {
  Batch,
  Draft,
  Screenshot,
  Session,
  SessionInput,
  Suggestion,
} from './records/session';
export type { Settings } from './records/settings';
export type { Store, SavedRecords, StoreOptions } from './store';
