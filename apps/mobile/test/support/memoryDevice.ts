import type {
  Device,
  ImageFolder,
  KeyValueStore,
  SharedContent,
  UnlockResult,
} from '../../src/native';
import { isDiskFull } from '../../src/native/diskFull';
import { createInbox } from '../../src/native/inbox';

/** What storage throws on an Android phone with no room left. */
export const diskFullError = () => new Error('database or disk is full (code 13 SQLITE_FULL)');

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

/** A device without photos or views. `outside` holds what the user does and what the app gave out. */
export function createMemoryDevice() {
  const outside = {
    language: 'en-GB',
    unlockResult: 'unlocked' as UnlockResult,
    clipboard: '',
    agreesToSave: true,
    /** What the next pickers return. Null cancels. */
    pickedText: null as string | null,
    pickedChat: null as SharedContent | null,
    /** Text by file name. */
    savedFiles: new Map<string, string>(),
    sharedOut: [] as string[],
    log: [] as Error[],
  };
  const device = {
    appVersion: '0.0.0',
    keyValue: createMemoryKeyValue(),
    imageFolder: createMemoryImageFolder(),
    documents: {
      async save(fileName, write) {
        const slices: string[] = [];
        await write(async text => void slices.push(text));
        if (outside.agreesToSave) outside.savedFiles.set(fileName, slices.join(''));
        return outside.agreesToSave;
      },
      open: async () => outside.pickedText,
      openChat: async () => outside.pickedChat,
    },
    lock: { unlock: async () => outside.unlockResult, hideInAppSwitcher() {} },
    shareInbox: createInbox(),
    network: { subscribe: () => () => {} },
    copyText: text => void (outside.clipboard = text),
    readClipboard: async () => outside.clipboard,
    shareText: async text => void outside.sharedOut.push(text),
    hapticTap() {},
    language: () => outside.language,
    isDiskFull,
    reportError: error => void outside.log.push(error),
    setAppearance() {},
  } satisfies Omit<Device, 'photos' | 'Gradient' | 'SheetTextInput'>;
  return { ...device, outside };
}
