import { createStore } from 'zustand/vanilla';

import type { DeviceLock, UnlockResult } from '../native';

const ERRAND_GRACE_MS = 60_000;

interface AppLockOptions {
  lock: DeviceLock;
  isOn: () => boolean;
  now: () => Date;
}

export function createAppLock({ lock, isOn, now }: AppLockOptions) {
  const state = createStore(() => ({ locked: isOn(), away: false }));
  let errands = 0;
  let leftOnErrandAt: number | null = null;

  /** A picker or passcode prompt sends an Android app to the background, which is not leaving. */
  async function runErrand<Result>(errand: () => Promise<Result>): Promise<Result> {
    errands += 1;
    try {
      return await errand();
    } finally {
      errands -= 1;
    }
  }

  function onAppState(status: string): void {
    let locks = false;
    if (status === 'background') {
      if (errands > 0) leftOnErrandAt ??= now().getTime();
      else locks = true;
    } else if (status === 'active' && leftOnErrandAt !== null) {
      locks = now().getTime() - leftOnErrandAt > ERRAND_GRACE_MS;
      leftOnErrandAt = null;
    }
    state.setState(({ locked }) => ({
      locked: isOn() && (locked || locks),
      away: isOn() && status !== 'active',
    }));
  }

  async function unlock(): Promise<UnlockResult> {
    const result = await runErrand(() => lock.unlock());
    // With no passcode on the phone there is nothing to check, and history must still open.
    if (result === 'unlocked' || result === 'unavailable') state.setState({ locked: false });
    return result;
  }

  return { state, runErrand, onAppState, unlock };
}
