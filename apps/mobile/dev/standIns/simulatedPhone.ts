import { createStore } from 'zustand/vanilla';

import type { UnlockResult } from '../../src/native';
import { createInbox } from '../../src/native/inbox';

interface PhoneState {
  unlockResult: UnlockResult;
  /** Empty for the browser's own. */
  language: string;
  photosDenied: boolean;
  diskFull: boolean;
  /** The latest text that the app gave to the share sheet. */
  sharedOut: string | null;
  log: Error[];
}

/** What a real phone would decide or show for itself. The dev panel changes and shows it. */
export const createSimulatedPhone = () => ({
  ...createStore<PhoneState>(() => ({
    unlockResult: 'unlocked',
    language: '',
    photosDenied: false,
    diskFull: false,
    sharedOut: null,
    log: [],
  })),
  inbox: createInbox(),
});

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
