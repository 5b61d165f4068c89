import {
  appendFile,
  copyFile,
  exists,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// Pickers speak in percent-encoded URIs, which the file library does not decode.
export const pathOf = (fileUri: string) => decodeURIComponent(fileUri.replace(/^file:\/\//, ''));

export const uriOf = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export async function namesIn(folder: string): Promise<string[]> {
  return (await exists(folder)) ? readdir(folder) : [];
}

/** Removes a file, or a folder with all it holds. */
export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // A missing file rejects with a different code on each platform.
    if (await exists(path)) throw error;
  }
}

export async function writeBase64(path: string, base64: string): Promise<void> {
  // In two steps, because on iOS only appending tells a full disk from a missing folder.
  await writeFile(path, '');
  try {
    await appendFile(path, base64, 'base64');
  } catch (error) {
    await removeIfPresent(path);
    throw error;
  }
}

/** The path of a picked or shared file. One that is not on our own disk is copied into `folder`. */
export async function localPathOf(uri: string, folder: string): Promise<string> {
  if (uri.startsWith('file:')) return pathOf(uri);
  const path = `${folder}/copy`;
  if (uri.startsWith('data:')) await writeBase64(path, uri.slice(uri.indexOf(',') + 1));
  else await copyFile(uri, path);
  return path;
}
