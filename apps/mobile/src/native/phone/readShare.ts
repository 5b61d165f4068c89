import { failedShare, isNamedAsChat } from '../chatFile';
import type { SharedContent } from '../device';
import { openChatFile } from './openChatFile';
import { textInLink } from './shareLink';
import type { IncomingShare, SharedFile } from './specs/NativeIncomingShares';

/** The manifest offers Wingline in the share sheet for these, and for images. */
const CHAT_TYPES = ['text/plain', 'application/zip', 'application/x-zip-compressed'];

const isImage = ({ type }: SharedFile) => type?.startsWith('image/');

const mayBeChat = ({ name, type }: SharedFile) =>
  /\.(txt|zip)$/i.test(name ?? '') || CHAT_TYPES.includes(type ?? '');

/** A sender must not be able to name a file that only Wingline can read, or a web address. */
function isSendersOwn({ uri, granted }: SharedFile): boolean {
  if (!granted) return false;
  if (uri.startsWith('data:')) return true;
  const provider = /^content:\/\/(?:\d+@)?([\w.-]+)\//.exec(uri)?.[1];
  return provider !== undefined && !provider.startsWith('app.wingline.');
}

/** Decides what a share is. Text beside a file is only its caption. Null for a link with no text. */
export async function readShare({
  link,
  text,
  files = [],
}: IncomingShare): Promise<SharedContent | null> {
  if (link) {
    const linked = textInLink(link);
    return linked ? { text: linked, imageUris: [] } : null;
  }
  if (files.length === 0) {
    return text?.trim() ? { text: text.trim(), imageUris: [] } : failedShare('unreadable');
  }
  if (!files.every(isSendersOwn)) return failedShare('unreadable');
  // Images beside anything else are a chat's attachments, and must not be sent as screenshots.
  if (files.every(isImage)) return { text: null, imageUris: files.map(file => file.uri) };

  const candidates = files.filter(mayBeChat);
  const chat = candidates.find(({ name }) => isNamedAsChat(name ?? '')) ?? candidates[0];
  return chat ? openChatFile(chat) : failedShare('unreadable');
}
