import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { layout, ThemeProvider } from '@wingline/design';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DialogHost } from '../components/frame/DialogHost';
import { ToastHost } from '../components/frame/ToastHost';
import { RootNavigator } from './RootNavigator';
import { LockScreen } from '../screens/LockScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useServices, useStored } from '../state';
import { TroubleScreen } from '../screens/TroubleScreen';
import { useLifeCycle } from './useLifeCycle';

/** The layers of the app, back to front: screens, sheets, dialogs or the lock, then toasts. */
export function Shell() {
  const { appLock, feedback } = useServices();
  const { appearance, acceptedNotice } = useStored(state => state.settings);
  const covered = useStore(appLock.state, state => state.locked || state.away);
  const underSheet = useStore(feedback.state, state => state.openSheets > 0);
  useLifeCycle();

  return (
    <ThemeProvider appearance={appearance}>
      {/* A view that could collapse would detach its children each time aria-hidden changed. */}
      <View collapsable={false} aria-hidden={covered} style={layout.fill}>
        <ErrorBoundary
          onError={feedback.report}
          fallbackRender={({ resetErrorBoundary }) => (
            <TroubleScreen title="Something went wrong" onRetry={resetErrorBoundary} />
          )}
        >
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
