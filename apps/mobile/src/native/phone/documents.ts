import { appendFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { failedShare } from '../chatFile';
import type { Documents } from '../device';
import { unlessCancelled } from './filePicker';
import { localPathOf, pathOf, removeIfPresent, uriOf } from './files';
import { openChatFile } from './openChatFile';
import { withTemporaryFolder } from './temporaryFiles';

const save: Documents['save'] = (fileName, write) =>
  withTemporaryFolder(async folder => {
    // iOS takes the name from the source file, Android from `fileName`.
    const path = `${folder}/${fileName}`;
    await writeFile(path, '');
    await write(text => appendFile(path, text, 'utf8'));

    const sourceUris = [uriOf(path)];
    const saved = await unlessCancelled(
      saveDocuments({ sourceUris, fileName, mimeType: 'application/json', copy: true })
    );
    if (saved?.[0].error) throw new Error(saved[0].error);
    return saved !== null;
  });

async function withPickedFile<Result>(read: (file: DocumentPickerResponse) => Promise<Result>) {
  // No type filter: mail, chat and cloud apps often lose a file's type on the way.
  const [file] = (await unlessCancelled(pick())) ?? [];
  if (!file) return null;
  try {
    return await read(file);
  } finally {
    // iOS hands over a copy that it made for us. Android lends the original.
    if (Platform.OS === 'ios') await removeIfPresent(pathOf(file.uri));
  }
}

const readText = ({ uri }: DocumentPickerResponse) =>
  withTemporaryFolder(async folder => readFile(await localPathOf(uri, folder), 'utf8'));

export function createDocuments(): Documents {
  return {
    save,
    open: () => withPickedFile(readText),
    openChat: () => withPickedFile(openChatFile).catch(() => failedShare('unreadable')),
  };
}
