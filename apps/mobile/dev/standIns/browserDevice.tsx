import { TextInput, View } from 'react-native';

import { version } from '../../package.json';
import type { Device, GradientProps } from '../../src/native';
import { isDiskFull } from '../../src/native/diskFull';
import { createPortableAdapters } from '../../src/native/portableAdapters';
import { browserDocuments, createBrowserImageFolder, writeToDisk } from './browserFiles';
import { createBrowserPhotos } from './browserPhotos';
import { createSimulatedPhone } from './simulatedPhone';

// Long enough to see the lock screen, as a real prompt would be.
const UNLOCK_MS = 600;

function Gradient({ colors, style }: GradientProps) {
  return (
    <View style={style}>
      <div style={{ flex: 1, background: `linear-gradient(to right, ${colors.join(', ')})` }} />
    </View>
  );
}

export function createBrowserDevice() {
  const phone = createSimulatedPhone();
  const { keyValue, ...portable } = createPortableAdapters();

  const device: Device = {
    ...portable,
    appVersion: version,
    keyValue: {
      getAllKeys: () => keyValue.getAllKeys(),
      getMany: keys => keyValue.getMany(keys),
      removeMany: keys => keyValue.removeMany(keys),
      setMany: entries => writeToDisk(phone, () => keyValue.setMany(entries)),
    },
    imageFolder: createBrowserImageFolder(phone),
    photos: createBrowserPhotos(phone),
    documents: browserDocuments,
    lock: {
      unlock: () =>
        new Promise(resolve => setTimeout(() => resolve(phone.getState().unlockResult), UNLOCK_MS)),
      // A browser has no app switcher.
      hideInAppSwitcher: () => undefined,
    },
    shareInbox: phone.inbox,
    shareText: async text => phone.setState({ sharedOut: text }),
    language: () => phone.getState().language || navigator.language,
    isDiskFull,
    reportError: error => phone.setState(({ log }) => ({ log: [...log, error] })),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    Gradient,
    SheetTextInput: TextInput,
  };
  return { device, phone };
}
