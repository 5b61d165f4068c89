/** Each call is one transaction. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Kept screenshots, by file name, in a private folder that is left out of backups. */
export interface ImageFolder {
  list(): Promise<string[]>;
  write(name: string, base64: string): Promise<void>;
  /** Null if there is no such file. */
  read(name: string): Promise<string | null>;
  /** Succeeds if the file is already gone. */
  remove(name: string): Promise<void>;
}
