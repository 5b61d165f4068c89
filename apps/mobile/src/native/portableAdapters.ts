import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { Device } from './device';

type PortableAdapters = Pick<
  Device,
  'keyValue' | 'network' | 'copyText' | 'readClipboard' | 'hapticTap'
>;

async function readClipboard(): Promise<string> {
  const text = await Clipboard.getString();
  // On Android the library turns a clip with no text, such as an image, into this word.
  return Platform.OS === 'android' && text === 'null' ? '' : text;
}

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
    readClipboard,
    hapticTap: () => trigger('impactLight'),
  };
}
