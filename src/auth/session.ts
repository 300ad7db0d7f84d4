import { apiClient, configureApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import type { SignInResult } from '../api/schema';
import type { TokenStorageGateway } from '../gateways/tokenStorageGateway';
import { getDeviceDefaults } from '../i18n/deviceDefaults';
import { applyUserPreferences, usePreferencesStore } from '../store/preferencesStore';
import { getSession, setAuthState, type SignOutReason } from './authStore';

let tokenStorage: TokenStorageGateway;

export function configureSession(apiUrl: string, gateway: TokenStorageGateway): void {
  tokenStorage = gateway;
  configureApiClient({
    apiUrl,
    getToken: () => getSession()?.token,
    onUnauthorized: (error) =>
      void endSession({
        isSessionExpired: true,
        isAccountDeleted: getErrorCode(error) === 'ACCOUNT_DELETED',
      }),
  });
}

export async function restoreSession(): Promise<void> {
  try {
    const session = await tokenStorage.loadSession();
    setAuthState(
      session ? { status: 'signedIn', session } : { status: 'signedOut', isSessionExpired: false },
    );
  } catch {
    setAuthState({ status: 'storageError' });
  }
}

export async function requestSignInCode(email: string): Promise<void> {
  await apiClient.post('/auth/code', { email, locale: usePreferencesStore.getState().locale });
}

export async function verifySignInCode(email: string, code: string): Promise<void> {
  const { data } = await apiClient.post<SignInResult>('/auth/verify', {
    email,
    code,
    ...getDeviceDefaults(),
  });
  const session = { token: data.token, userId: data.user.id };
  await tokenStorage.saveSession(session);
  applyUserPreferences(data.user);
  setAuthState({ status: 'signedIn', session });
}

/** Revokes the token on the server, then ends the session whether or not the server answers. */
export async function revokeSession(): Promise<void> {
  const revocation = apiClient.post('/auth/logout').catch(() => undefined);
  await endSession({ isSessionExpired: false });
  await revocation;
}

export async function endSession(reason: SignOutReason): Promise<void> {
  setAuthState({ status: 'signedOut', ...reason });
  await tokenStorage.deleteSession();
}
