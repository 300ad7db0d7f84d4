import { create } from 'zustand';

import type { StoredSession } from '../gateways/tokenStorageGateway';

export interface SignOutReason {
  isSessionExpired: boolean;
  isAccountDeleted?: boolean;
}

export type AuthState =
  | { status: 'loading' }
  | { status: 'storageError' }
  | ({ status: 'signedOut' } & SignOutReason)
  | { status: 'signedIn'; session: StoredSession };

export const useAuthStore = create<AuthState>(() => ({ status: 'loading' }));

export function setAuthState(state: AuthState): void {
  useAuthStore.setState(state, true);
}

export function getSession(): StoredSession | undefined {
  const state = useAuthStore.getState();
  return state.status === 'signedIn' ? state.session : undefined;
}
