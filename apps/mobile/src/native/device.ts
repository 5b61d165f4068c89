import type { ComponentType } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import type { ImageFolder, KeyValueStore } from './persistence';
import type { PhotoSource } from './photos';

export interface Documents {
  /** Lets the user choose where a file goes, and leaves no copy behind. False if cancelled. */
  save(fileName: string, text: string): Promise<boolean>;
  /** The text of a file the user picks, leaving no copy behind. Null if cancelled. */
  open(): Promise<string | null>;
}

/** `unavailable` means that the phone has no passcode, so there is nothing to ask for. */
export type UnlockResult = 'unlocked' | 'denied' | 'unavailable';

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. */
  unlock(): Promise<UnlockResult>;
  hideInAppSwitcher(hidden: boolean): void;
}

export interface SharedContent {
  text: string | null;
  /** Readable by `PhotoSource`. */
  imageUris: string[];
}

export interface ShareInbox {
  /** Delivers each share once, including the one that launched the app. Returns a stop function. */
  subscribe(listener: (shared: SharedContent) => void): () => void;
}

export interface Network {
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface GradientProps {
  /** Left to right. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
}

/** Everything the app needs from the device it runs on. The entry point hands it in. */
export interface Device {
  appVersion: string;
  keyValue: KeyValueStore;
  imageFolder: ImageFolder;
  photos: PhotoSource;
  documents: Documents;
  lock: DeviceLock;
  shareInbox: ShareInbox;
  network: Network;
  copyText(text: string): void;
  readClipboard(): Promise<string>;
  hapticTap(): void;
  /** Makes the system's own bars and pickers match the app. */
  setAppearance(appearance: 'system' | 'dark' | 'light'): void;
  Gradient: ComponentType<GradientProps>;
  /** The text field that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
