import {
  SESSION_STORAGE_KEY,
  type StoredSession,
  type TokenStorageGateway,
} from '../../src/gateways/tokenStorageGateway';

export function createBrowserTokenStorageGateway(): TokenStorageGateway {
  return {
    loadSession: async () =>
      JSON.parse(localStorage.getItem(SESSION_STORAGE_KEY) ?? 'null') as StoredSession | null,
    saveSession: async (session) =>
      localStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)),
    deleteSession: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
  };
}
