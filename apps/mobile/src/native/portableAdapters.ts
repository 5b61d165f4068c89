import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { trigger } from 'react-native-haptic-feedback';

import type { Device } from './device';

type PortableAdapters = Pick<
  Device,
  'keyValue' | 'network' | 'copyText' | 'readClipboard' | 'hapticTap'
>;

/** The adapters whose libraries run under every React Native renderer. */
export function createPortableAdapters(): PortableAdapters {
  // Left on, reachability polls a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // A named store writes in transactions and stays out of iCloud.
    keyValue: createAsyncStorage('wingline'),
    network: {
      subscribe: listener =>
        NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    },
    copyText: text => Clipboard.setString(text),
    readClipboard: () => Clipboard.getString(),
    hapticTap: () => trigger('impactLight'),
  };
}
