import type { ComponentType } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import type { ImageFolder, KeyValueStore } from './persistence';
import type { PhotoSource } from './photos';

export interface Documents {
  /**
   * Has `write` build a file in slices, then lets the user choose where it goes. False if cancelled.
   * Each `append` must be awaited and must end on a whole character. No copy is left behind.
   */
  save(
    fileName: string,
    write: (append: (text: string) => Promise<void>) => Promise<void>
  ): Promise<boolean>;
  /** The text of a file the user picks, leaving no copy behind. Null if cancelled. */
  open(): Promise<string | null>;
  /** The same for an exported chat, as a .txt or a .zip. A failure arrives as `problem`. */
  openChat(): Promise<SharedContent | null>;
}

/** `unavailable` means only that the phone has no screen lock, so there is nothing to ask for. */
export type UnlockResult = 'unlocked' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. */
  unlock(): Promise<UnlockResult>;
  hideInAppSwitcher(hidden: boolean): void;
}

/** Holds text, or images, or a problem. */
export interface SharedContent {
  /** May come from a link that anyone can write, so it is shown before it is sent. */
  text: string | null;
  /** Readable by `PhotoSource`, also after a sweep. Never from a link. */
  imageUris: string[];
  /** `tooLarge` is past `LIMITS.chatFileBytes`. */
  problem?: 'tooLarge' | 'unreadable';
}

export interface ShareInbox {
  /**
   * Delivers each share once, including the one that launched the app. Shares wait, in order,
   * while nothing is subscribed. Returns a stop function.
   */
  subscribe(listener: (shared: SharedContent) => void): () => void;
}

interface Network {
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
  /** Empty if the clipboard holds no text. */
  readClipboard(): Promise<string>;
  /** Opens the system's share sheet. Closing it unused is no error. */
  shareText(text: string): Promise<void>;
  hapticTap(): void;
  /** The language that the user put first on the phone, as a tag such as `pt-BR`. */
  language(): string;
  /** Whether this error, or one of its causes, says that the disk is full. */
  isDiskFull(error: unknown): boolean;
  /** Writes to the device's own log, so the error must hold none of the user's text. */
  reportError(error: Error): void;
  /** Makes the system's own bars and pickers match the app, now and from the next launch on. */
  setAppearance(appearance: 'system' | 'dark' | 'light'): void;
  Gradient: ComponentType<GradientProps>;
  /** The text field that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
