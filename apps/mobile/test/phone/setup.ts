// The fakes stand in for native code only, so each library's own JavaScript still runs.
import { NativeModules } from 'react-native';

import { disk, ReactNativeFs } from './fakes/disk';
import { ImageLoader, ImageResizer, RNCImageEditor } from './fakes/images';
import { AppSwitcher, RNKeychainManager, security } from './fakes/keychain';
import { Networking, requests } from './fakes/networking';
import { ImagePicker, pickers, RNDocumentPicker } from './fakes/pickers';
import { system } from './fakes/system';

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
