import { randomBytes } from 'node:crypto';

import { act, render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { name as appName } from '../../app.json';

Object.assign(NativeModules, {
  RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
});

// Node has these and a phone does not.
for (const name of ['crypto', 'Buffer', 'TextDecoder', 'structuredClone']) {
  Object.defineProperty(globalThis, name, { value: undefined, writable: true });
}
delete Intl.Segmenter;

// Without it, get-random-values takes Jest for a remote debugger.
globalThis.nativeCallSyncHook = () => {};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [, provideRoot] = registerComponent.mock.calls.find(([name]) => name === appName);
const Root = provideRoot();

/** Mounts what index.js registers. Storage carries over from an earlier launch. */
export async function launchApp() {
  render(<Root />);
  await act(async () => {});
}
