import { NativeModules } from 'react-native';

import { RNAsyncStorage, rows } from './fakes/database';
import { disk, ReactNativeFs } from './fakes/disk';
import { ImageLoader, ImageResizer, RNCImageEditor } from './fakes/images';
import { Networking, requests } from './fakes/networking';
import { ImagePicker, pickers, RNDocumentPicker } from './fakes/pickers';
import { AppSwitcher, ScreenLock, security } from './fakes/screenLock';
import { IncomingShares } from './fakes/shares';
import { system, systemModules } from './fakes/system';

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
  ...systemModules,
  AppSwitcher,
  ImageLoader,
  ImagePicker,
  ImageResizer,
  IncomingShares,
  Networking,
  ReactNativeFs,
  RNAsyncStorage,
  RNCImageEditor,
  RNDocumentPicker,
  ScreenLock,
});

// React Native's XMLHttpRequest, URLSearchParams and AbortController differ from Node's.
jest.requireActual('react-native/Libraries/Core/setUpXHR');

beforeEach(() => {
  [disk, pickers, security, system].forEach(fake => fake.reset());
  rows.clear();
  requests.length = 0;
});
