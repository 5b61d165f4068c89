import type { Kind } from '@wingline/contracts';
import type { StoreApi } from 'zustand/vanilla';

import type { Draft, Match, Screenshot, Session, Settings } from './records';

/** What is known to be on the phone. An unchanged record keeps its identity. */
export interface StoredState {
  settings: Settings;
  /** Newest first by `createdAt`. At launch, those of the newest three that have not expired. */
  sessions: readonly Session[];
  history: 'loading' | 'loaded' | 'failed';
  /** Newest first. */
  matches: readonly Match[];
  drafts: Partial<Record<Kind, Draft>>;
  /** Records that could not be read. Their text stays on the phone until Clear all. */
  damagedRecords: number;
}

export type ImportResult =
  | { status: 'imported'; sessions: number; matches: number }
  /** `reason` is a sentence for the user. */
  | { status: 'rejected'; reason: string };

/**
 * The only writer of records and image files. Writes run one at a time; each resolves once it is
 * stored and shown in `state`, or rejects. The store stamps `updatedAt` on every change.
 */
export interface Store {
  state: Pick<StoreApi<StoredState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Reads the rest of history beside the screen and writes, then tidies up. Never rejects. */
  loadHistory(): Promise<void>;
  /** Applies auto-delete. */
  deleteExpired(): Promise<void>;

  updateSettings(change: Partial<Omit<Settings, 'installId'>>): Promise<void>;
  saveDraft(kind: Kind, draft: Draft | null): Promise<void>;

  /** Keeps the screenshots only if the setting is on, and fills in the image fields. */
  createSession(session: Session, screenshots: readonly Screenshot[]): Promise<Session>;
  /** `change` is given the latest record. Null, with nothing written, if the session is gone. */
  updateSession(id: string, change: (session: Session) => Session): Promise<Session | null>;
  /** Stores a new session made from another, with its own image copies. Null if that is gone. */
  branchSession(id: string, branch: (source: Session) => Session): Promise<Session | null>;
  deleteSession(id: string): Promise<void>;
  readScreenshots(session: Session): Promise<Screenshot[]>;
  deleteScreenshots(): Promise<void>;

  createMatch(fields: Pick<Match, 'name' | 'app' | 'notes'>): Promise<Match>;
  updateMatch(id: string, fields: Pick<Match, 'name' | 'app' | 'notes'>): Promise<Match | null>;
  deleteMatch(id: string, sessions: 'keep' | 'delete'): Promise<void>;

  /** Removes sessions, matches, drafts and images. Settings stay. */
  clearAll(): Promise<void>;
  exportHistory(): Promise<string>;
  importHistory(text: string): Promise<ImportResult>;
}
