import { createStore } from 'zustand/vanilla';

import type { SharedContent, UnlockResult } from '../../src/native';

export interface PhoneConditions {
  unlockResult: UnlockResult;
  photosDenied: boolean;
  diskFull: boolean;
  /** The latest thing that another app shared. */
  shared: SharedContent | null;
}

/** What a real phone would decide for itself. The dev panel changes it. */
export const createSimulatedPhone = () =>
  createStore<PhoneConditions>(() => ({
    unlockResult: 'unlocked',
    photosDenied: false,
    diskFull: false,
    shared: null,
  }));

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
