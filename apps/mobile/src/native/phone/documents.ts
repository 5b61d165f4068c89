import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';

import type { Documents } from '../device';
import { fetchPickedFile, unlessCancelled } from './filePicker';
import { pathOf, uriOf } from './files';
import { makeTemporaryFolder, sweepTemporaryFiles } from './temporaryFiles';

async function saveText(fileName: string, text: string): Promise<boolean> {
  // iOS takes the name from the source file, Android from `fileName`.
  const path = `${await makeTemporaryFolder()}/${fileName}`;
  await writeFile(path, text, 'utf8');
  const saved = await unlessCancelled(
    saveDocuments({ sourceUris: [uriOf(path)], fileName, mimeType: 'application/json', copy: true })
  );
  if (saved?.[0].error) throw new Error(saved[0].error);
  return saved !== null;
}

async function openText(): Promise<string | null> {
  // No type filter: mail and chat apps often lose a JSON file's type on the way.
  const picked = await unlessCancelled(pick());
  return picked && readFile(pathOf(await fetchPickedFile(picked[0].uri)), 'utf8');
}

export function createDocuments(): Documents {
  return {
    save: (fileName, text) => saveText(fileName, text).finally(sweepTemporaryFiles),
    open: () => openText().finally(sweepTemporaryFiles),
  };
}
