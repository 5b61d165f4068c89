import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { layout, ThemeProvider } from '@wingline/design';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Startup, type AppProps } from './shell/Startup';

export function App(props: AppProps) {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <Startup {...props} />
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
