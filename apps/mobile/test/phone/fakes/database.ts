import { disk, onAndroid } from './disk';

/** What the key-value store holds. */
export const rows = new Map();

const FULL = onAndroid
  ? 'database or disk is full (code 13 SQLITE_FULL)'
  : 'Error code: 13, message: database or disk is full';

export const sqliteError = message =>
  Object.assign(new Error(message), {
    code: 'AsyncStorageError',
    userInfo: { type: 'SqliteException' },
  });

export const RNAsyncStorage = {
  getKeys: async () => [...rows.keys()],
  getValues: async (_, keys) => keys.map(key => ({ key, value: rows.get(key) ?? null })),
  async setValues(_, entries) {
    if (disk.full) throw sqliteError(FULL);
    entries.forEach(({ key, value }) => rows.set(key, value));
    return entries;
  },
  removeValues: async (_, keys) => keys.forEach(key => rows.delete(key)),
};
