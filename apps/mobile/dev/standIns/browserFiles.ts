import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Documents, ImageFolder } from '../../src/native';

export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export const browserDocuments: Documents = {
  save(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve(true);
  },
  async open() {
    const [file] = await chooseFiles('.json');
    return file ? file.text() : null;
  },
};

export function createBrowserImageFolder(): ImageFolder {
  const files = createAsyncStorage('wingline-images');
  return {
    list: () => files.getAllKeys(),
    write: (name, base64) => files.setItem(name, base64),
    read: name => files.getItem(name),
    remove: name => files.removeItem(name),
  };
}
