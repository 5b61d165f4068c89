import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { GenerateClient } from '../api';
import type { Device, PhotoSource } from '../native';
import { openStore } from '../storage';
import { createAppLock } from './appLock';
import { createFeedback } from './feedback';

interface ServicesOptions {
  device: Device;
  generate: GenerateClient;
  /** The AI provider that the notice names. */
  providerName: string;
  now: () => Date;
  newId: () => string;
}

interface Connection {
  online: boolean;
  /** What the server last said was left of this hour's generations, and when. */
  allowance: { remaining: number; at: Date } | null;
}

export async function createServices(options: ServicesOptions) {
  const { device, now, newId } = options;
  const store = await openStore({ ...device, now, newId });
  const photoQueue = pLimit(1);

  /** Runs photo work alone, then deletes the copies it made. The next sweep retries a failed one. */
  const withPhotos = <Result>(work: (photos: PhotoSource) => Promise<Result>) =>
    photoQueue(() => work(device.photos).finally(() => device.photos.sweep().catch(() => null)));

  return {
    ...options,
    store,
    withPhotos,
    sweepPhotos: () => withPhotos(() => Promise.resolve()),
    feedback: createFeedback(device),
    /** The time to the minute, for what is drawn from it. */
    clock: createStore(() => ({ now: now() })),
    connection: createStore<Connection>(() => ({ online: true, allowance: null })),
    appLock: createAppLock({
      lock: device.lock,
      isOn: () => store.state.getState().settings.appLock,
      now,
    }),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
