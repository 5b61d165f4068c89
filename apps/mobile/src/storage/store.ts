import type { Kind, ProfileApp, Scene } from '@wingline/contracts';
import type { StoreApi } from 'zustand/vanilla';

import type { ImageFolder, KeyValueStore } from '../native/persistence';
import type { Practice, Profile } from './records/coaching';
import type { Match } from './records/match';
import type { Draft, Screenshot, Session } from './records/session';
import type { Settings } from './records/settings';

export interface StoreOptions {
  keyValue: KeyValueStore;
  imageFolder: ImageFolder;
  now: () => Date;
  /** A new UUID. */
  newId: () => string;
}

/** What is known to be on the phone. An unchanged record or list keeps its identity. */
export interface SavedRecords {
  settings: Settings;
  /** Newest first by `createdAt`. At launch, those of the newest three that have not expired. */
  sessions: readonly Session[];
  history: 'loading' | 'loaded' | 'failed';
  /** Newest first. Until history has loaded, a long chat holds only its latest lines. */
  matches: readonly Match[];
  drafts: Partial<Record<Kind, Draft>>;
  practices: Partial<Record<Scene, Practice>>;
  profiles: Partial<Record<ProfileApp, Profile>>;
  /** Records that could not be read. Their text stays on the phone until Clear all. */
  damagedRecords: number;
}

export interface ExportHooks {
  /** Is given the file a piece at a time. */
  append(text: string): Promise<void>;
  onProgress?(share: number): void;
}

export interface ImportHooks {
  /** Asked only if the file is good, it holds screenshots, and Keep screenshots is off. */
  keepScreenshots(): Promise<boolean>;
  onProgress?(share: number): void;
}

export type ImportOutcome =
  /** Counts records of every kind. If both are 0, nothing changed. */
  | { status: 'imported'; added: number; updated: number }
  /** `reason` is a sentence for the user. */
  | { status: 'rejected'; reason: string };

/**
 * The only writer of records and image files. Writes run one at a time; each resolves once it is
 * stored and shown in `state`, or rejects. The store stamps `updatedAt` on the user's changes, and
 * files each session under its match.
 */
export interface Store {
  state: Pick<StoreApi<SavedRecords>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Reads the rest of history beside the screen and writes, then tidies up. Never rejects. */
  loadHistory(): Promise<void>;
  /** Applies auto-delete. */
  deleteExpired(): Promise<void>;

  updateSettings(change: Partial<Omit<Settings, 'installId'>>): Promise<void>;
  saveDraft(kind: Kind, draft: Draft | null): Promise<void>;
  /** `change` is given a blank practice if there is none. Null removes it. */
  updatePractice(scene: Scene, change: (practice: Practice) => Practice | null): Promise<void>;
  /** `change` is given a blank profile if there is none. */
  updateProfile(app: ProfileApp, change: (profile: Profile) => Profile): Promise<void>;

  /** Keeps the screenshots only if the setting is on, and fills in the image fields. */
  createSession(session: Session, screenshots: readonly Screenshot[]): Promise<Session>;
  /** `change` is given the latest record. Null, with nothing written, if the session is gone. */
  updateSession(id: string, change: (session: Session) => Session): Promise<Session | null>;
  deleteSession(id: string): Promise<void>;
  readScreenshots(session: Session): Promise<Screenshot[]>;
  deleteScreenshots(): Promise<void>;

  createMatch(
    fields: Pick<Match, 'name'> & Partial<Pick<Match, 'app' | 'notes' | 'madeByApp' | 'underage'>>
  ): Promise<Match>;
  /** `change` is given the latest record, with its whole chat. Null if the match is gone. */
  updateMatch(id: string, change: (match: Match) => Match): Promise<Match | null>;
  /** Moves everything of one match to another, and removes the first. */
  mergeMatches(fromId: string, intoId: string): Promise<void>;
  deleteMatch(id: string, sessions: 'keep' | 'delete'): Promise<void>;

  /** Removes everything but settings. */
  clearAll(): Promise<void>;
  exportHistory(options: ExportHooks): Promise<{ screenshotsLeftOut: number }>;
  importHistory(text: string, options: ImportHooks): Promise<ImportOutcome>;
}
