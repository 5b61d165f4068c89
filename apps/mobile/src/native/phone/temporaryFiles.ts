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
  // The resizer, the gallery picker on iOS, the document picker's folders and our own.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$/i,
];

/** A new folder that `sweepTemporaryFiles` finds if the app dies before removing it. */
export async function makeTemporaryFolder(): Promise<string> {
  const folder = `${CachesDirectoryPath}/${uuid()}`;
  await mkdir(folder);
  return folder;
}

async function leftoversIn(folder: string): Promise<string[]> {
  return (await namesIn(folder))
    .filter(name => LEFTOVER_NAMES.some(pattern => pattern.test(name)))
    .map(name => `${folder.replace(/\/$/, '')}/${name}`);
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
