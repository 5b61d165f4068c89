import { LIMITS } from '@wingline/contracts';
import { Buffer } from 'buffer';

import type { SharedContent } from './device';
import { isZip, listZip, unzipEntry } from './zip';

export const failedShare = (problem: NonNullable<SharedContent['problem']>): SharedContent => ({
  text: null,
  imageUris: [],
  problem,
});

const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** WhatsApp calls the chat `_chat.txt` on an iPhone. On Android it is "WhatsApp Chat with…". */
export const isNamedAsChat = (name: string) => /^_chat\.txt$|whatsapp/i.test(name);

function fromText(bytes: Uint8Array): SharedContent {
  // Trimming also drops a byte order mark.
  const text = Buffer.from(bytes).toString('utf8').trim();
  return text && !text.includes('\0') ? { text, imageUris: [] } : failedShare('unreadable');
}

function fromZip(zip: Uint8Array, zipName: string): SharedContent {
  // Hidden files are a Mac's notes on the others.
  const texts = listZip(zip).filter(({ name }) => /^[^.].*\.txt$/i.test(baseName(name)));
  // Android translates the name, even the word WhatsApp, but gives the archive the same one.
  const namesake = `${zipName.replace(/\.zip$/i, '')}.txt`;
  const [chat] =
    [
      texts.filter(({ name }) => baseName(name) === namesake),
      texts.filter(({ name }) => isNamedAsChat(baseName(name))),
      texts,
    ].find(candidates => candidates.length === 1) ?? [];

  if (!chat) return failedShare('unreadable');
  if (chat.originalSize > LIMITS.chatFileBytes) return failedShare('tooLarge');
  return fromText(unzipEntry(zip, chat));
}

/** The text of an exported chat, from a .txt or a .zip. A file past the limit is never read. */
export async function readChatFile(
  { name, size }: { name: string; size: number },
  readBytes: () => Promise<Uint8Array>
): Promise<SharedContent> {
  if (size > LIMITS.chatFileBytes) return failedShare('tooLarge');
  try {
    const bytes = await readBytes();
    // By content, since a file often loses its extension on the way.
    return isZip(bytes) ? fromZip(bytes, name) : fromText(bytes);
  } catch {
    return failedShare('unreadable');
  }
}
