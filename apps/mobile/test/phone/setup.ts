import { NativeModules } from 'react-native';

import { disk, ReactNativeFs } from './fakes/disk';
import { ImageLoader, ImageResizer, RNCImageEditor } from './fakes/images';
import { AppSwitcher, RNKeychainManager, security } from './fakes/keychain';
import { Networking, requests } from './fakes/networking';
import { ImagePicker, pickers, RNDocumentPicker } from './fakes/pickers';
import { system } from './fakes/system';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// These stand in for native code only, so each library's own JavaScript still runs.
Object.assign(NativeModules, {
  AppSwitcher,
  ImageLoader,
  ImagePicker,
  ImageResizer,
  Networking,
  ReactNativeFs,
  RNCImageEditor,
  RNDocumentPicker,
  RNKeychainManager,
});

// React Native's XMLHttpRequest, URLSearchParams and AbortController differ from Node's.
jest.requireActual('react-native/Libraries/Core/setUpXHR');

beforeEach(() => {
  [disk, pickers, security, system].forEach(fake => fake.reset());
  requests.length = 0;
});
