import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createTokenStorageGateway } from '../../src/gateways/tokenStorageGateway';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => values.delete(key)),
  };
});

const session = { token: 'token-1', userId: 'user-1' };
const gateway = createTokenStorageGateway();

test('a saved session loads unchanged', async () => {
  await gateway.saveSession(session);
  expect(await gateway.loadSession()).toEqual(session);
});

test('a deleted session loads as null', async () => {
  await gateway.saveSession(session);
  await gateway.deleteSession();
  expect(await gateway.loadSession()).toBeNull();
});

test('the token is readable while the phone is locked', async () => {
  await gateway.saveSession(session);
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('a session that the keychain kept from an earlier install loads as null', async () => {
  await gateway.saveSession(session);
  await AsyncStorage.clear();
  expect(await gateway.loadSession()).toBeNull();
});

test('a failed read of the install marker is an error, not a sign-out', async () => {
  await gateway.saveSession(session);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(gateway.loadSession()).rejects.toThrow('disk I/O error');
});
