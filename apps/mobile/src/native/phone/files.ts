import { exists, readdir, unlink } from '@dr.pogodin/react-native-fs';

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
