import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { layout, ThemeProvider, useScheme } from '@wingline/design';
import { StatusBar, View } from 'react-native';
import { useStore } from 'zustand';

import { DialogHost } from '../components/frame/DialogHost';
import { ToastHost } from '../components/frame/ToastHost';
import { RootNavigator } from './RootNavigator';
import { LockScreen } from '../screens/LockScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useServices, useStored } from '../state';
import { ErrorBoundary } from './ErrorBoundary';
import { useLifeCycle } from './useLifeCycle';

function ThemedStatusBar() {
  return <StatusBar barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'} />;
}

/** The layers of the app, back to front: screens, sheets, dialogs or the lock, then toasts. */
export function Shell() {
  const { appLock, feedback } = useServices();
  const { appearance, acceptedNotice } = useStored(state => state.settings);
  const covered = useStore(appLock.state, state => state.locked || state.away);
  const underSheet = useStore(feedback.state, state => state.openSheets > 0);
  useLifeCycle();

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      {/* A view that could collapse would detach its children each time aria-hidden changed. */}
      <View collapsable={false} aria-hidden={covered} style={layout.fill}>
        <ErrorBoundary>
          <BottomSheetModalProvider>
            <View collapsable={false} aria-hidden={underSheet} style={layout.fill}>
              {acceptedNotice ? <RootNavigator /> : <WelcomeScreen />}
            </View>
          </BottomSheetModalProvider>
        </ErrorBoundary>
      </View>
      {covered ? <LockScreen /> : <DialogHost />}
      <ToastHost />
    </ThemeProvider>
  );
}
