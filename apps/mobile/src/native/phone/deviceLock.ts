import type { DeviceLock, UnlockResult } from '../device';
import AppSwitcher from './specs/NativeAppSwitcher';
import ScreenLock from './specs/NativeScreenLock';

const CERTAIN_RESULTS = ['unlocked', 'cancelled', 'unavailable'] as const;

async function ask(): Promise<UnlockResult> {
  const answer = await ScreenLock.confirmOwner('Unlock Wingline').catch(() => null);
  return CERTAIN_RESULTS.find(result => result === answer) ?? 'failed';
}

export function createDeviceLock(): DeviceLock {
  let asking: Promise<UnlockResult> | null = null;
  return {
    // A second prompt would cancel the first, so a double tap shares one.
    unlock: () => (asking ??= ask().finally(() => (asking = null))),
    hideInAppSwitcher: hidden => AppSwitcher.setPreviewHidden(hidden),
  };
}
