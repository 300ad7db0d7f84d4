import { create } from 'zustand';

import type { StoredSession } from '../gateways/tokenStorageGateway';

export type AuthState =
  | { status: 'loading' }
  | { status: 'storageError' }
  | { status: 'signedOut'; isSessionExpired: boolean }
  | { status: 'signedIn'; session: StoredSession };

export const useAuthStore = create<AuthState>(() => ({ status: 'loading' }));

export function setAuthState(state: AuthState): void {
  useAuthStore.setState(state, true);
}

export function getSession(): StoredSession | undefined {
  const state = useAuthStore.getState();
  return state.status === 'signedIn' ? state.session : undefined;
}
