import { TextInput, View } from 'react-native';

import { version } from '../../package.json';
import type { Device, GradientProps } from '../../src/native';
import { createPortableAdapters } from '../../src/native/portableAdapters';
import { browserDocuments, createBrowserImageFolder } from './browserFiles';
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
      setMany: entries =>
        phone.getState().diskFull
          ? Promise.reject(new Error('Disk full'))
          : keyValue.setMany(entries),
    },
    imageFolder: createBrowserImageFolder(),
    photos: createBrowserPhotos(phone),
    documents: browserDocuments,
    lock: {
      unlock: () =>
        new Promise(resolve => setTimeout(() => resolve(phone.getState().unlockResult), UNLOCK_MS)),
      // A browser has no app switcher.
      hideInAppSwitcher: () => undefined,
    },
    shareInbox: {
      subscribe: listener =>
        phone.subscribe(
          ({ shared }, before) => shared && shared !== before.shared && listener(shared)
        ),
    },
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    Gradient,
    SheetTextInput: TextInput,
  };
  return { device, phone };
}
