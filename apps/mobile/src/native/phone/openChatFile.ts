import { readFile, stat } from '@dr.pogodin/react-native-fs';
import { LIMITS } from '@wingline/contracts';
import { Buffer } from 'buffer';

import { failedShare, readChatFile } from '../chatFile';
import type { SharedContent } from '../device';
import { localPathOf } from './files';
import type { SharedFile } from './specs/NativeIncomingShares';
import { withTemporaryFolder } from './temporaryFiles';

/** Reads a picked or shared export of a chat. */
export async function openChatFile(
  file: Pick<SharedFile, 'uri' | 'name' | 'size'>
): Promise<SharedContent> {
  if ((file.size ?? 0) > LIMITS.chatFileBytes) return failedShare('tooLarge');
  return withTemporaryFolder(async folder => {
    const path = await localPathOf(file.uri, folder);
    // The other app need not say how large its file is, so the copy is measured too.
    const { size } = await stat(path);
    return readChatFile({ name: file.name ?? '', size }, async () =>
      Buffer.from(await readFile(path, 'base64'), 'base64')
    );
  }).catch(() => failedShare('unreadable'));
}
