import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { DeviceLock, UnlockResult } from '../device';
import AppSwitcher from './specs/NativeAppSwitcher';

// The item exists only to make the system ask. It encrypts nothing, so it can be replaced
// whenever a change of passcode or fingerprints has destroyed it.
const GUARDED_ITEM = {
  service: 'app.wingline.lock',
  // Biometrics or passcode. Unlike the option that names both, it is valid on Android 9 and 10.
  accessControl: ACCESS_CONTROL.USER_PRESENCE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  // The one guarded Android storage that can be written without a prompt.
  storage: STORAGE_TYPE.RSA,
  authenticationPrompt: { title: 'Unlock Wingline' },
};

const BROKEN_ITEM_CODES = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
  ERROR_CODE.INTERNAL_ERROR,
];

const hasCode = (error: unknown, ...codes: ERROR_CODE[]) =>
  codes.some(code => code === (error as { code?: unknown } | null)?.code);

// Before Android 11 the library can ask only for biometrics.
const canAsk = async () =>
  (await isPasscodeAuthAvailable()) || Boolean(await getSupportedBiometryType());

async function readGuardedItem(): Promise<boolean> {
  try {
    if (await getGenericPassword(GUARDED_ITEM)) return true;
  } catch (error) {
    if (!hasCode(error, ...BROKEN_ITEM_CODES)) throw error;
  }
  // Writing alone would reuse Android's invalidated key.
  await resetGenericPassword(GUARDED_ITEM);
  await setGenericPassword('wingline', 'lock', GUARDED_ITEM);
  return Boolean(await getGenericPassword(GUARDED_ITEM));
}

async function unlock(): Promise<UnlockResult> {
  try {
    if (!(await canAsk())) return 'unavailable';
    return (await readGuardedItem()) ? 'unlocked' : 'denied';
  } catch (error) {
    // A failed attempt and an unusable item can share this code, so the next try starts afresh.
    if (hasCode(error, ERROR_CODE.AUTH_ERROR)) {
      await resetGenericPassword(GUARDED_ITEM).catch(() => false);
    }
    return 'denied';
  }
}

export function createDeviceLock(): DeviceLock {
  return { unlock, hideInAppSwitcher: hidden => AppSwitcher.setPreviewHidden(hidden) };
}
