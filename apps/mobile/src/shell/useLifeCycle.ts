import { duration } from '@wingline/design';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices, useStored } from '../state';

/** The work that follows launch, and each return to the app. */
export function useLifeCycle(): void {
  const { device, store, connection, appLock, feedback, sweepPhotos } = useServices();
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
    const subscription = AppState.addEventListener('change', status => {
      appLock.onAppState(status);
      if (status === 'active') void feedback.saved(store.deleteExpired());
    });
    return () => subscription.remove();
  }, [appLock, feedback, store]);
}
