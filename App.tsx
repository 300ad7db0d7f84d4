import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { subscribeToDeviceState } from './src/api/deviceState';
import { useAuthStore } from './src/auth/authStore';
import { configureSession, restoreSession } from './src/auth/session';
import { ConfirmationDialog } from './src/components/ConfirmationDialog';
import { DialogBackground } from './src/components/Dialog';
import { SnackbarHost } from './src/components/SnackbarHost';
import { GatewaysContext, type Gateways } from './src/gateways/gateways';
import { i18n } from './src/i18n';
import { AuthSwitch } from './src/navigation/AuthSwitch';
import { runBackgroundCheck } from './src/notifications/alertCheck';
import { AppThemeProvider } from './src/theme/AppThemeProvider';
import { fontAssets } from './src/theme/typography';

interface AppOptions {
  apiUrl: string;
  gateways: Gateways;
}

/** Returns the root component. The entry point supplies everything that differs by environment. */
export function createApp({ apiUrl, gateways }: AppOptions): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  configureSession(apiUrl, gateways.tokenStorage);
  gateways.push.defineBackgroundCheck((token) => runBackgroundCheck(gateways.push, token));
  subscribeToDeviceState();
  void restoreSession();

  return function App(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isSessionLoading = useAuthStore((state) => state.status === 'loading');
    if (isSessionLoading) return null;

    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <GatewaysContext value={gateways}>
              <I18nextProvider i18n={i18n}>
                <AppThemeProvider>
                  <DialogBackground>
                    <AuthSwitch areFontsLoading={!areFontsLoaded && !fontError} />
                  </DialogBackground>
                  <SnackbarHost />
                  <ConfirmationDialog />
                </AppThemeProvider>
              </I18nextProvider>
            </GatewaysContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
