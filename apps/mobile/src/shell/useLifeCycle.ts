import { duration } from '@wingline/design';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices, useStored } from '../state';

const MINUTE_MS = 60_000;

/** The work that follows launch, and each return to the app. */
export function useLifeCycle(): void {
  const { device, store, connection, appLock, feedback, sweepPhotos, clock, now } = useServices();
  const { appLock: lockIsOn, appearance } = useStored(state => state.settings);

  useEffect(() => {
    // Home needs only the newest sessions, so the rest waits until it has been drawn.
    const timer = setTimeout(() => {
      void sweepPhotos();
      void store.loadHistory();
    }, duration.base);
    return () => clearTimeout(timer);
  }, [store, sweepPhotos]);

  useEffect(
    () => device.network.subscribe(online => connection.setState({ online })),
    [device, connection]
  );

  useEffect(() => device.lock.hideInAppSwitcher(lockIsOn), [device, lockIsOn]);
  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  useEffect(() => {
    const tick = () => clock.setState({ now: now() });
    const timer = setInterval(tick, MINUTE_MS);
    const subscription = AppState.addEventListener('change', status => {
      appLock.onAppState(status);
      if (status !== 'active') return;
      tick();
      void feedback.saved(store.deleteExpired());
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [appLock, clock, feedback, now, store]);
}
