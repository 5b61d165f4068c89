import type { ImageFolder, KeyValueStore } from '../../src/native';

// The limit of SQLite before Android 12.
function withinLimit(keys: string[]) {
  if (keys.length > 999) throw new Error('too many SQL variables');
  return keys;
}

/** `rows` is what is stored, for a test to look at or damage. */
export function createMemoryKeyValue(initial: Record<string, string> = {}) {
  const rows = new Map(Object.entries(initial));
  const keyValue: KeyValueStore = {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(withinLimit(keys).map(key => [key, rows.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(([key, text]) => rows.set(key, text)),
    removeMany: async keys => withinLimit(keys).forEach(key => rows.delete(key)),
  };
  return { ...keyValue, rows };
}

/** `files` holds base64 by file name. */
export function createMemoryImageFolder(initial: Record<string, string> = {}) {
  const files = new Map(Object.entries(initial));
  const imageFolder: ImageFolder = {
    list: async () => [...files.keys()],
    write: async (name, base64) => void files.set(name, base64),
    read: async name => files.get(name) ?? null,
    remove: async name => void files.delete(name),
  };
  return { ...imageFolder, files };
}
