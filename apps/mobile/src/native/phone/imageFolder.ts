import { DocumentDirectoryPath, exists, mkdir, readFile } from '@dr.pogodin/react-native-fs';

import type { ImageFolder } from '../persistence';
import { namesIn, removeIfPresent, writeBase64 } from './files';

export function createImageFolder(): ImageFolder {
  const folder = `${DocumentDirectoryPath}/screenshots`;
  const pathTo = (name: string) => `${folder}/${name}`;

  return {
    list: () => namesIn(folder),
    async write(name, base64) {
      // Android's backups are switched off in the manifest.
      await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
      await writeBase64(pathTo(name), base64);
    },
    read: async name => ((await exists(pathTo(name))) ? readFile(pathTo(name), 'base64') : null),
    remove: name => removeIfPresent(pathTo(name)),
  };
}
