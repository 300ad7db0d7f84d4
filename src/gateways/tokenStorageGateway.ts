import AsyncStorage from '@react-native-async-storage/async-storage';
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
/** The iOS keychain outlives an uninstall. This marker does not, so a new install is signed out. */
const INSTALL_MARKER_KEY = 'vitrine/v1/installMarker';

export function createTokenStorageGateway(): TokenStorageGateway {
  // The default, WHEN_UNLOCKED, hides the token from background tasks on a locked iPhone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  return {
    async loadSession() {
      const json = await SecureStore.getItemAsync(SESSION_STORAGE_KEY, options);
      if (json === null || (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) return null;
      return JSON.parse(json) as StoredSession;
    },
    async saveSession(session) {
      await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
      await SecureStore.setItemAsync(SESSION_STORAGE_KEY, JSON.stringify(session), options);
    },
    deleteSession: () => SecureStore.deleteItemAsync(SESSION_STORAGE_KEY, options),
  };
}
