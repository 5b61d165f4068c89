import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Documents, ImageFolder } from '../../src/native';
import { readChatFile } from '../../src/native/chatFile';
import type { SimulatedPhone } from './simulatedPhone';

export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export const readBrowserChat = (file: File) =>
  readChatFile(file, async () => new Uint8Array(await file.arrayBuffer()));

export const browserDocuments: Documents = {
  async save(fileName, write) {
    const slices: Blob[] = [];
    await write(async text => void slices.push(new Blob([text])));
    const href = URL.createObjectURL(new Blob(slices, { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return true;
  },
  async open() {
    const [file] = await chooseFiles('.json');
    return file ? file.text() : null;
  },
  async openChat() {
    const [file] = await chooseFiles('.txt,.zip');
    return file ? readBrowserChat(file) : null;
  },
};

/** Fails as a browser that is out of space does, also when the dev panel says that it is. */
export async function writeToDisk(phone: SimulatedPhone, write: () => Promise<void>) {
  const outOfSpace = () => new DOMException('The disk is full.', 'QuotaExceededError');
  if (phone.getState().diskFull) throw outOfSpace();
  // The storage library keeps only an error's message, and Chromium's quota error has none.
  await write().catch((error: Error) => Promise.reject(error.message ? error : outOfSpace()));
}

export function createBrowserImageFolder(phone: SimulatedPhone): ImageFolder {
  const files = createAsyncStorage('wingline-images');
  return {
    list: () => files.getAllKeys(),
    write: (name, base64) => writeToDisk(phone, () => files.setItem(name, base64)),
    read: name => files.getItem(name),
    remove: name => files.removeItem(name),
  };
}
