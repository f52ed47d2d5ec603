import 'react-native-get-random-values';
import './locales/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './api/queryClient';
import { ErrorBoundary } from './components/shared/ErrorBoundary';
import { ToastHost } from './components/shared/ToastHost';
import { fontSources } from './constants/fonts';
import { startConnectivityTracking } from './context/connectivity';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/SessionContext';
import { ThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { receiveLink } from './services/links';

void SplashScreen.preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => startConnectivityTracking(), []);
  useEffect(() => services.subscribeToLinks(receiveLink), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary>
                <QueryClientProvider client={signedOutQueryClient}>
                  <SessionProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</SessionProvider>
                </QueryClientProvider>
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
