import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Appearance, Share } from 'react-native';
import { getVersion } from 'react-native-device-info';

import type { Device } from '../device';
import { isDiskFull } from '../diskFull';
import { createPortableAdapters } from '../portableAdapters';
import { createDeviceLock } from './deviceLock';
import { createDocuments } from './documents';
import { Gradient } from './Gradient';
import { createImageFolder } from './imageFolder';
import { createPhotoSource } from './photoSource';
import { createShareInbox } from './shareInbox';
import UserPreferences from './specs/NativeUserPreferences';

// Android adds regional choices, such as the week's first day, as in `en-US-u-fw-mon`.
const TAG_EXTENSIONS = /-[a-z]-.*/i;

export function createPhoneDevice(): Device {
  return {
    ...createPortableAdapters(),
    appVersion: getVersion(),
    imageFolder: createImageFolder(),
    photos: createPhotoSource(),
    documents: createDocuments(),
    lock: createDeviceLock(),
    shareInbox: createShareInbox(),
    async shareText(message) {
      await Share.share({ message });
    },
    language: () => UserPreferences.getLanguage().replace(TAG_EXTENSIONS, ''),
    isDiskFull,
    // eslint-disable-next-line no-console -- React Native's console is logcat and the iOS system log.
    reportError: error => console.error(error),
    setAppearance(appearance) {
      UserPreferences.rememberAppearance(appearance);
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
    Gradient,
    SheetTextInput: BottomSheetTextInput,
  };
}
