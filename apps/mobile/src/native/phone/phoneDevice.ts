import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Appearance } from 'react-native';
import { getVersion } from 'react-native-device-info';

import type { Device } from '../device';
import { createPortableAdapters } from '../portableAdapters';
import { createDeviceLock } from './deviceLock';
import { createDocuments } from './documents';
import { Gradient } from './Gradient';
import { createImageFolder } from './imageFolder';
import { createPhotoSource } from './photoSource';
import { createShareInbox } from './shareInbox';

export function createPhoneDevice(): Device {
  return {
    ...createPortableAdapters(),
    appVersion: getVersion(),
    imageFolder: createImageFolder(),
    photos: createPhotoSource(),
    documents: createDocuments(),
    lock: createDeviceLock(),
    shareInbox: createShareInbox(),
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    Gradient,
    SheetTextInput: BottomSheetTextInput,
  };
}
