import { Button, EmptyState, useColors } from '@wingline/design';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAndroidBack } from '../components/frame/useAndroidBack';
import { UNLOCK_FAILED } from '../settings';
import { useServices } from '../state';

const leaveApp = () => BackHandler.exitApp();

/** Covers the app while it is locked or out of view. What is under it keeps its state. */
export function LockScreen() {
  const { appLock, feedback } = useServices();
  const { locked, away } = useStore(appLock.state);
  const [denied, setDenied] = useState(false);
  const asked = useRef(false);
  useAndroidBack(leaveApp);

  const unlock = useCallback(() => {
    asked.current = true;
    Keyboard.dismiss();
    void appLock.unlock().then(result => {
      setDenied(result === 'failed');
      if (result === 'unavailable')
        feedback.warn('App lock is paused until you set a passcode or fingerprint.');
    });
  }, [appLock, feedback]);

  useEffect(() => {
    if (locked && !away && !asked.current) unlock();
  }, [away, locked, unlock]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useColors().background }]}>
      <EmptyState
        icon="lock-closed"
        title={locked ? 'Wingline is locked' : 'Wingline'}
        detail={denied ? UNLOCK_FAILED : undefined}
      >
        {locked && <Button large label="Unlock" onPress={unlock} />}
      </EmptyState>
    </View>
  );
}
