import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';

import { namesIn, removeIfPresent } from './files';

// The system and React Native keep live files in the same folders, so only these names go.
const LEFTOVER_NAMES = [
  // The gallery picker on Android, which makes two copies and reports one.
  /^rn_image_picker_lib_temp_/,
  // The cropper: files on Android, a folder on iOS.
  /^ReactNative_cropped_image_/,
  // Where iOS puts what is picked from Files.
  /-Inbox$/,
  // The resizer, the gallery picker on iOS, and our own folders.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$/i,
];

const foldersInUse = new Set<string>();

const newFolderPath = () => `${CachesDirectoryPath}/${uuid()}`;

/** A new folder that lasts until the next sweep. */
export async function makeTemporaryFolder(): Promise<string> {
  const folder = newFolderPath();
  await mkdir(folder);
  return folder;
}

/** Lends `work` a new folder that sweeps leave alone, and removes it afterwards. */
export async function withTemporaryFolder<Result>(work: (folder: string) => Promise<Result>) {
  const folder = newFolderPath();
  foldersInUse.add(folder);
  try {
    await mkdir(folder);
    return await work(folder);
  } finally {
    foldersInUse.delete(folder);
    // The next sweep tries again, and the work's own outcome matters more.
    await removeIfPresent(folder).catch(() => null);
  }
}

async function leftoversIn(folder: string): Promise<string[]> {
  return (await namesIn(folder))
    .filter(name => LEFTOVER_NAMES.some(pattern => pattern.test(name)))
    .map(name => `${folder.replace(/\/$/, '')}/${name}`)
    .filter(path => !foldersInUse.has(path));
}

export async function sweepTemporaryFiles(): Promise<void> {
  // The first two are one folder on Android; the last is absent on iOS.
  const folders = new Set([
    CachesDirectoryPath,
    TemporaryDirectoryPath,
    ExternalCachesDirectoryPath,
  ]);
  await Promise.all(
    [...folders]
      .filter(Boolean)
      .map(async folder => Promise.all((await leftoversIn(folder)).map(removeIfPresent)))
  );
}
