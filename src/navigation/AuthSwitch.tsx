import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { createQueryClient } from '../api/queryClient';
import { useAuthStore } from '../auth/authStore';
import { restoreSession } from '../auth/session';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import { createNavigationTheme } from '../theme/themes';
import { RootNavigator } from './RootNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Chooses the navigator. Each session gets its own query client, so no data outlives it. */
export function AuthSwitch(): ReactElement {
  const authState = useAuthStore();
  const navigationTheme = createNavigationTheme(useTheme());
  const sessionKey = authState.status === 'signedIn' ? authState.session.token : authState.status;

  return (
    <SessionQueryProvider key={sessionKey}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        {authState.status === 'signedIn' && <RootNavigator />}
        {authState.status === 'signedOut' && <SignInNavigator />}
        {authState.status === 'storageError' && <StorageErrorScreen onRetry={restoreSession} />}
      </NavigationContainer>
    </SessionQueryProvider>
  );
}

function SessionQueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
