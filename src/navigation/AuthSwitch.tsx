import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { createQueryClient } from '../api/queryClient';
import { useAuthStore } from '../auth/authStore';
import { restoreSession } from '../auth/session';
import { useNotificationRegistration } from '../notifications/useNotificationRegistration';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import { SyncProvider } from '../sync/SyncProvider';
import { createNavigationTheme } from '../theme/themes';
import { useNativeAppearance } from '../theme/useNativeAppearance';
import { RootNavigator } from './RootNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Chooses the navigator. Each session has its own query client, so no data outlives it. */
export function AuthSwitch({ areFontsLoading }: { areFontsLoading: boolean }): ReactElement | null {
  const authState = useAuthStore();
  const [signInQueryClient] = useState(createQueryClient);
  useNativeAppearance();
  useNotificationRegistration();

  if (authState.status === 'signedIn') {
    return (
      <SyncProvider userId={authState.session.userId} renderError={renderStorageError}>
        {/* The cache is restored while the fonts load. */}
        {!areFontsLoading && (
          <NavigationRoot>
            <RootNavigator />
          </NavigationRoot>
        )}
      </SyncProvider>
    );
  }
  if (areFontsLoading) return null;
  if (authState.status === 'storageError') return renderStorageError(restoreSession);
  return (
    <QueryClientProvider client={signInQueryClient}>
      <NavigationRoot>
        <SignInNavigator />
      </NavigationRoot>
    </QueryClientProvider>
  );
}

function renderStorageError(retry: () => void): ReactElement {
  return (
    <NavigationRoot>
      <StorageErrorScreen onRetry={retry} />
    </NavigationRoot>
  );
}

function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const navigationTheme = createNavigationTheme(useTheme());
  useEffect(() => SplashScreen.hide(), []);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
