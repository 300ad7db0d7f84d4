import * as SecureStore from 'expo-secure-store';

export interface StoredSession {
  token: string;
  userId: string;
}

export interface TokenStorageGateway {
  /** Resolves to null if nothing is stored. Rejects if the storage cannot be read. */
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
}

export const SESSION_STORAGE_KEY = 'vitrine.session';

export function createTokenStorageGateway(): TokenStorageGateway {
  // The default, WHEN_UNLOCKED, hides the token from background tasks on a locked iPhone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  return {
    async loadSession() {
      const json = await SecureStore.getItemAsync(SESSION_STORAGE_KEY, options);
      return json === null ? null : (JSON.parse(json) as StoredSession);
    },
    saveSession: (session) =>
      SecureStore.setItemAsync(SESSION_STORAGE_KEY, JSON.stringify(session), options),
    deleteSession: () => SecureStore.deleteItemAsync(SESSION_STORAGE_KEY, options),
  };
}
