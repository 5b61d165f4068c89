import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import { Platform } from 'react-native';

export const onAndroid = Platform.OS === 'android';

// The space stands for a simulator under a home folder such as "/Users/Sam Lee".
const home = onAndroid ? '/data/user/0/app.wingline' : '/Users/Sam Lee/Application/5F1C';
export const folders = onAndroid
  ? {
      documents: `${home}/files`,
      caches: `${home}/cache`,
      temporary: `${home}/cache`,
      externalCaches: '/storage/emulated/0/Android/data/app.wingline/cache',
    }
  : {
      documents: `${home}/Documents`,
      caches: `${home}/Library/Caches`,
      temporary: `${home}/tmp/`,
      externalCaches: '',
    };

const FOLDER = null;
const entries = new Map();
const roots = Object.values(folders).flatMap(folder => (folder ? posix.resolve(folder) : []));

export const disk = {
  /** Other apps' files that this app has been allowed to read, by `content:` URI. */
  granted: new Map(),
  excludedFromBackup: new Set(),
  undeletable: new Set(),
  full: false,
  /** The paths that JavaScript has read or copied. */
  opened: new Set(),
  reset() {
    disk.full = false;
    disk.opened.clear();
    [entries, disk.granted, disk.excludedFromBackup, disk.undeletable].forEach(set => set.clear());
    roots.forEach(root => entries.set(root, FOLDER));
  },
  mkdir: path => entries.set(posix.resolve(path), FOLDER),
  /** Returns the file's URI. */
  write(path, content) {
    disk.mkdir(posix.dirname(path));
    entries.set(posix.resolve(path), Buffer.from(content));
    return encodeURI(`file://${posix.resolve(path)}`);
  },
  pathOf: uri => (uri.startsWith('file://') ? decodeURI(uri.slice(7)) : uri),
  read(uri) {
    const content = disk.granted.get(uri) ?? entries.get(disk.pathOf(uri));
    if (!content) throw new Error(`ENOENT: ${uri}`);
    return Buffer.from(content);
  },
  remove(path) {
    if (!entries.has(path)) throw new Error(onAndroid ? 'File does not exist' : 'ENOENT');
    if (disk.undeletable.has(path)) throw new Error('EPERM');
    for (const entry of entries.keys()) {
      if (entry === path || entry.startsWith(`${path}/`)) entries.delete(entry);
    }
  },
  /** Every file and folder that a fresh install does not have. */
  contents: () => [...entries.keys()].filter(path => !roots.includes(path)),
  files: () => disk.contents().filter(path => entries.get(path) !== FOLDER),
};

const failure = (code, message, userInfo) => Object.assign(new Error(message), { code, userInfo });

function outOfSpace(method, path) {
  if (onAndroid) return failure('RNFS', 'write failed: ENOSPC (No space left on device)');
  if (method === 'writeFile') {
    return failure('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  }
  return failure('RNFS:0', 'The operation couldn’t be completed. (RNFS error 0.)', {
    ExceptionName: 'NSFileHandleOperationException',
    ExceptionReason: '*** -[NSConcreteFileHandle writeData:]: No space left on device',
  });
}

function writeBase64(method, path, base64, before = Buffer.alloc(0)) {
  if (!entries.has(posix.dirname(path))) throw failure('ENOENT', `ENOENT: ${path}`);
  if (disk.full && base64) throw outOfSpace(method, path);
  disk.write(path, Buffer.concat([before, Buffer.from(base64, 'base64')]));
}

export const ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: folders.documents,
    CachesDirectoryPath: folders.caches,
    TemporaryDirectoryPath: folders.temporary,
    ExternalCachesDirectoryPath: folders.externalCaches,
  }),
  addListener() {},
  removeListeners() {},
  exists: async path => entries.has(posix.resolve(path)),
  async mkdir(path, options) {
    disk.mkdir(path);
    if (options.NSURLIsExcludedFromBackupKey) disk.excludedFromBackup.add(path);
  },
  async readDir(folder) {
    if (!entries.has(posix.resolve(folder))) throw new Error('Folder does not exist');
    return [...entries.keys()]
      .filter(path => posix.dirname(path) === posix.resolve(folder))
      .map(path => ({ path, name: posix.basename(path) }));
  },
  stat: async path => ({ size: disk.read(path).length }),
  async readFile(path) {
    disk.opened.add(path);
    return disk.read(path).toString('base64');
  },
  writeFile: async (path, base64) => writeBase64('writeFile', path, base64),
  appendFile: async (path, base64) => writeBase64('appendFile', path, base64, entries.get(path)),
  copyFile: async (from, to) => ReactNativeFs.writeFile(to, await ReactNativeFs.readFile(from)),
  unlink: async path => disk.remove(path),
};
