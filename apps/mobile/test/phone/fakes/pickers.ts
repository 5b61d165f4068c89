import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import { disk, folders, onAndroid } from './disk';
import { nativeUuid } from './images';

/** What happens in the next system picker. With no files chosen, the person cancels. */
export const pickers = {
  reset() {
    Object.assign(pickers, { chosen: [], failure: null, agreesToSave: true, saved: [] });
  },
};

const cancelled = () => Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

function copyFromGallery(content) {
  if (!onAndroid) return disk.write(`${folders.temporary}${nativeUuid()}.jpg`, content);
  const copy = () =>
    disk.write(`${folders.caches}/rn_image_picker_lib_temp_${nativeUuid()}.png`, content);
  // Android makes a second copy and never reports it.
  copy();
  return copy();
}

export const ImagePicker = {
  launchImageLibrary(_options, respond) {
    if (pickers.failure) respond({ errorCode: pickers.failure });
    else if (pickers.chosen.length === 0) respond({ didCancel: true });
    else respond({ assets: pickers.chosen.map(content => ({ uri: copyFromGallery(content) })) });
  },
};

function offerFile(content, index) {
  if (!onAndroid) return disk.write(`${folders.temporary}app.wingline-Inbox/a ${index}`, content);
  const uri = `content://com.android.providers.downloads.documents/document/${index}`;
  disk.granted.set(uri, content);
  return uri;
}

export const RNDocumentPicker = {
  async pick({ allowMultiSelection }) {
    if (pickers.failure) throw new Error(pickers.failure);
    if (pickers.chosen.length === 0) throw cancelled();
    return pickers.chosen.slice(0, allowMultiSelection ? undefined : 1).map((content, index) => ({
      uri: offerFile(content, index),
      name: `a ${index}`,
      size: Buffer.from(content).length,
    }));
  },
  saveDocument: async options => options,
  async writeDocuments({ sourceUris: [source], fileName }) {
    if (!pickers.agreesToSave) throw cancelled();
    if (pickers.failure) return [{ error: pickers.failure }];
    const name = onAndroid ? fileName : posix.basename(disk.pathOf(source));
    pickers.saved.push({ name, text: disk.read(source).toString() });
    return [{ name, error: null }];
  },
};
